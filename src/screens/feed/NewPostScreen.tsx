import {useState} from 'react';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/Screen';
import {FormHeader} from '../../components/ScreenHeader';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useDrafts} from '../../hooks/useDrafts';
import {usePostComposer} from '../../hooks/usePostComposer';
import {showToast} from '../../services/toast';
import type {AppScreenProps} from '../../types/navigation';
import {hasPostContent} from '../../utils/postRules';
import {PointPicker} from '../point/PointPicker';
import {ComposerFields} from './composer/ComposerFields';
import {SendStatus} from './composer/SendStatus';

export function NewPostScreen({route, navigation}: AppScreenProps<'NewPost'>) {
  const params = route.params ?? {};
  const [isBrowsing, setIsBrowsing] = useState(false);
  const drafts = useDrafts();
  const composer = usePostComposer(params, leaveAfterPosting);
  const {draft, choice, isSending} = composer;
  const leaveScreen = useDiscardGuard({
    isDirty: hasPostContent(draft),
    message: draft.sentBody
      ? 'This post may have arrived already. If it has not, its photos and caption will be lost.'
      : 'Your unsent photos and caption will be lost.',
    canKeepDraft: true,
    onDiscard: composer.discardDraft,
  });

  /** Shows the feed, or the list of drafts while more of them wait. */
  function leaveAfterPosting(): void {
    showToast('Posted');
    const hasOtherDrafts = drafts.some(({id}) => id !== draft.id);
    leaveScreen(
      params.draftId && hasOtherDrafts
        ? navigation.goBack
        : () => navigation.popTo('Tabs', {screen: 'FeedTab'}),
    );
  }

  if (isBrowsing) {
    return (
      <PointPicker
        title="Post on"
        onPick={point => {
          choice.choosePoint(point.id);
          setIsBrowsing(false);
        }}
        onCancel={() => setIsBrowsing(false)}
      />
    );
  }

  const header = (
    <>
      <FormHeader
        title="New post"
        action={
          <Button
            label="Post"
            shape="pill"
            isBusy={isSending}
            isDisabled={choice.isLocating || composer.upload.isPicking}
            onPress={composer.submitPost}
          />
        }
      />
      <SendStatus composer={composer} onClose={() => leaveScreen()} />
    </>
  );
  return (
    <ScrollScreen header={header} isLocked={isSending}>
      <ComposerFields
        composer={composer}
        onBrowsePoints={() => setIsBrowsing(true)}
      />
    </ScrollScreen>
  );
}
