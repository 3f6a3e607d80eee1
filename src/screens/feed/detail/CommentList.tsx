import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SectionTitle} from '../../../components/Card';
import {SkeletonRows} from '../../../components/Skeleton';
import {useComments} from '../../../hooks/useComments';
import {useIsOnline} from '../../../hooks/useRuntime';
import {spacing} from '../../../styles/theme';
import type {Post} from '../../../types/post';
import {CommentRow} from './CommentRow';

export function CommentList({post}: {post: Post}) {
  const query = useComments(post.id);
  const isOnline = useIsOnline();
  const comments = query.data ?? (post.commentCount === 0 ? [] : undefined);
  return (
    <View style={styles.list}>
      <SectionTitle title="Comments" />
      {query.hasNextPage && (
        <Button
          label="Show earlier comments"
          variant="text"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {(isOnline || !comments) && (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      )}
      {!comments && !query.error && (
        <SkeletonRows rowCount={Math.min(post.commentCount, 3)} />
      )}
      {comments?.length === 0 && (
        <AppText color="textSecondary">
          No comments yet. Write the first one below.
        </AppText>
      )}
      {comments?.map(comment => (
        <CommentRow key={comment.id} comment={comment} post={post} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.md}});
