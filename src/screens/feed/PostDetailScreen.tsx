import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {usePost} from '../../hooks/usePosts';
import type {AppScreenProps} from '../../types/navigation';
import {PostThread} from './detail/PostThread';

export function PostDetailScreen({
  route,
  navigation,
}: AppScreenProps<'PostDetail'>) {
  const query = usePost(route.params.postId);
  return (
    <Screen header={<DetailHeader title="Post" />}>
      <QueryContent query={query}>
        {post =>
          post ? (
            <PostThread post={post} />
          ) : (
            <EmptyState
              icon="hide-image"
              title="Post not available"
              message="It was deleted or is no longer shared with you."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
