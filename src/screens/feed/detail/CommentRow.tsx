import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {useAccount} from '../../../hooks/useAccount';
import {useDeleteComment} from '../../../hooks/useComments';
import {useDialogs} from '../../../hooks/useDialogs';
import {useTimeAgo} from '../../../hooks/useTimeAgo';
import {spacing} from '../../../styles/theme';
import type {Comment, Post} from '../../../types/post';
import {resolveAuthor} from '../../../utils/authors';

export function CommentRow({comment, post}: {comment: Comment; post: Post}) {
  const account = useAccount();
  const timeAgo = useTimeAgo(comment.createdAt);
  const {confirmAction} = useDialogs();
  const deletion = useDeleteComment(post.id);
  const author = resolveAuthor(comment.author);
  const isMine = comment.authorId === account.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: `${isMine ? 'Your comment' : `The comment by ${author.displayName}`} will be deleted for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(comment.id);
    }
  }

  return (
    <View style={styles.row}>
      <Avatar user={author} size={36} />
      <View style={styles.texts}>
        <AppText variant="labelStrong">
          {author.displayName}
          <AppText variant="label" color="textSecondary" style={styles.time}>
            {` · ${timeAgo}`}
          </AppText>
        </AppText>
        <AppText selectable>{comment.body}</AppText>
      </View>
      {(isMine || post.canDelete) && (
        <OverflowMenu
          accessibilityLabel={`Options for the comment by ${author.displayName}`}
          actions={[
            {
              label: 'Delete comment',
              icon: 'delete-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1},
  time: {fontWeight: '400'},
});
