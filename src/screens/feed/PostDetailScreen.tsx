import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {Screen, ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {usePost} from '../../hooks/usePosts';
import type {AppScreenProps} from '../../types/navigation';
import {PostThread} from './detail/PostThread';
import {PostSkeleton} from './PostSkeleton';

export function PostDetailScreen({
  route,
  navigation,
}: AppScreenProps<'PostDetail'>) {
  const query = usePost(route.params.postId);
  const header = <DetailHeader title="Post" />;
  if (query.data) {
    return (
      <Screen header={header}>
        <PostThread post={query.data} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <QueryContent query={query} skeleton={<PostSkeleton cardCount={1} />}>
        {() => (
          <EmptyState
            icon="hide-image"
            title="Post not available"
            message="It was deleted or is no longer shared with you."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
