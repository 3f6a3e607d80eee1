import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../../../components/Card';
import {AttachmentGrid} from '../../../components/media/AttachmentGrid';
import {TextField} from '../../../components/TextField';
import type {PostComposer} from '../../../hooks/usePostComposer';
import {spacing} from '../../../styles/theme';
import {MAX_POST_MEDIA_COUNT} from '../../../utils/postRules';
import {PostAudience} from './PostAudience';
import {TargetChoice} from './TargetChoice';
import {UnconfirmedPost} from './UnconfirmedPost';

interface ComposerFieldsProps {
  composer: PostComposer;
  onBrowsePoints(): void;
}

export function ComposerFields({
  composer,
  onBrowsePoints,
}: ComposerFieldsProps) {
  const {draft, choice, errors, upload, updateDraft, isSending} = composer;
  if (draft.sentBody && !isSending) {
    return <UnconfirmedPost draft={draft} />;
  }
  return (
    <>
      <View style={styles.media}>
        <SectionTitle title="Photos and videos" />
        <AttachmentGrid
          items={draft.attachments}
          kinds={['image', 'video']}
          maxCount={MAX_POST_MEDIA_COUNT}
          upload={upload}
          error={errors.attachments}
          onChange={attachments => updateDraft({attachments})}
        />
      </View>
      <TextField
        label="Caption"
        placeholder="What do you see?"
        multiline
        value={draft.caption}
        onChangeText={caption => updateDraft({caption})}
        error={errors.caption}
        style={styles.caption}
      />
      <TargetChoice
        choice={choice}
        error={errors.target}
        onBrowsePoints={onBrowsePoints}
      />
      {(choice.point || choice.newSpot) && <PostAudience choice={choice} />}
    </>
  );
}

const styles = StyleSheet.create({
  media: {gap: 6},
  caption: {minHeight: 3 * spacing.xxl},
});
