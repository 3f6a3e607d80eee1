import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {OverflowMenu, type MenuAction} from '../../components/OverflowMenu';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {useDeletePost} from '../../hooks/usePosts';
import {useTimeAgo} from '../../hooks/useTimeAgo';
import {spacing} from '../../styles/theme';
import type {Post} from '../../types/post';
import {resolveAuthor} from '../../utils/authors';
import {describeMedia} from '../../utils/postRules';
import {capitalizeText} from '../../utils/text';
import {usePostPoint} from './usePostPoint';

interface PostHeaderProps {
  post: Post;
  onDeleted?(): void;
}

export function PostHeader({post, onDeleted}: PostHeaderProps) {
  const {formatCount} = useFormatters();
  const timeAgo = useTimeAgo(post.createdAt);
  const {confirmAction} = useDialogs();
  const {showOnMap} = usePostPoint(post);
  const deletion = useDeletePost();
  const author = resolveAuthor(post.author);

  async function confirmDeletion(): Promise<void> {
    const media = describeMedia(post.media);
    const comments =
      post.commentCount > 0
        ? ` and ${formatCount(post.commentCount, 'comment')}`
        : '';
    const isConfirmed = await confirmAction({
      title: 'Delete this post?',
      message: `The post, with ${media}${comments}, will be deleted for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(post.id, {onSuccess: onDeleted});
    }
  }

  const actions: MenuAction[] = [
    {label: 'Show on map', icon: 'map', onPress: showOnMap},
  ];
  if (post.canDelete) {
    actions.push({
      label: 'Delete post',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }
  return (
    <View style={styles.row}>
      <Avatar user={author} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {author.displayName}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {capitalizeText(timeAgo)}
        </AppText>
      </View>
      <OverflowMenu accessibilityLabel="Post options" actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  texts: {flex: 1},
});
