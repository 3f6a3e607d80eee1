import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {SkeletonRows} from '../../components/Skeleton';
import {usePointPosts} from '../../hooks/usePosts';
import {spacing} from '../../styles/theme';
import type {CachedPoint} from '../../types/point';
import {canEditPoint} from '../../utils/pointRules';
import {PagedTabFooter} from '../point/sheet/PagedTabFooter';
import {TabMessage} from '../point/sheet/TabMessage';
import {PostRow} from './PostRow';

/** The Posts tab of the point sheet. */
export function PointPosts({point}: {point: CachedPoint}) {
  const navigation = useNavigation();
  const {query, posts, totalCount} = usePointPosts(point.id);
  if (totalCount === 0) {
    const message = canEditPoint(point.role)
      ? `Tap Post to add a photo or video to this ${point.kind}.`
      : `Photos and videos posted on this ${point.kind} appear here.`;
    return (
      <TabMessage icon="photo-library" title="No posts" message={message} />
    );
  }
  return (
    <View style={styles.list}>
      {query.isPending && posts.length === 0 && <SkeletonRows rowCount={3} />}
      {posts.map(post => (
        <PostRow
          key={post.id}
          post={post}
          onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
        />
      ))}
      <PagedTabFooter query={query} nextPageLabel="Show earlier posts" />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
