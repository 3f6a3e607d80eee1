import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {LocalImage} from '../../components/media/LocalImage';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {usePoint} from '../../hooks/usePoints';
import {useDiscardDraft} from '../../hooks/useDiscardDraft';
import {spacing} from '../../styles/theme';
import type {Draft} from '../../types/draft';
import {
  describeDraft,
  getDraftCoverPath,
  getDraftPointId,
} from '../../utils/draftSummary';
import {RowThumbnail} from '../feed/RowThumbnail';

export function DraftRow({draft}: {draft: Draft}) {
  const navigation = useNavigation();
  const {confirmAction} = useDialogs();
  const {formatTimeAgo} = useFormatters();
  const discardDraft = useDiscardDraft();
  const point = usePoint(getDraftPointId(draft));
  const {title, status} = describeDraft(draft, point);
  const coverPath = getDraftCoverPath(draft);

  function openDraft(): void {
    if (draft.kind === 'post') {
      navigation.navigate('NewPost', {draftId: draft.id});
    } else {
      navigation.navigate('PointEditor', {pointId: draft.id});
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this draft?',
      message:
        draft.kind === 'post'
          ? 'Its photos and caption will be lost.'
          : 'Your unsent changes will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardDraft(draft);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={title}
          subtitle={`${status} · ${formatTimeAgo(draft.updatedAt)}`}
          hasChevron={false}
          leading={
            <RowThumbnail>
              {coverPath ? (
                <LocalImage path={coverPath} />
              ) : (
                <Icon
                  name={draft.kind === 'post' ? 'add-a-photo' : 'edit'}
                  color="primary"
                />
              )}
            </RowThumbnail>
          }
          onPress={openDraft}
        />
      </View>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        accessibilityLabel={`Discard draft: ${title}`}
        onPress={confirmDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  summary: {flex: 1},
});
