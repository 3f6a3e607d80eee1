import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {useAccount} from '../../hooks/useAccount';
import type {useFeed} from '../../hooks/usePosts';
import {spacing} from '../../styles/theme';
import {useTheme} from '../../styles/themeContext';
import type {Post} from '../../types/post';
import {PostCard} from './PostCard';
import {PostSkeleton} from './PostSkeleton';

interface FeedListProps {
  feed: ReturnType<typeof useFeed>;
  /** Shown while there are no posts to list. */
  placeholder: ReactElement;
}

/** Within this distance from the top, a new post scrolls into view. Further down, nothing moves. */
const POSITION_OPTIONS = {autoscrollToTopThreshold: 80};

export function FeedList({feed, placeholder}: FeedListProps) {
  const {query, isRefreshing, refreshFeed} = feed;
  const posts = query.data ?? [];
  const {colors} = useTheme();
  const account = useAccount();
  const list = useRef<FlashListRef<Post>>(null);
  useScrollToTop(list);

  // Shows the user's new post. An older one that a deletion moves to the top scrolls nothing.
  const [firstPost] = posts;
  const latestPostTime = useRef(0);
  useEffect(() => {
    const postTime = firstPost ? Date.parse(firstPost.createdAt) : 0;
    if (postTime > latestPostTime.current) {
      latestPostTime.current = postTime;
      if (firstPost?.authorId === account.id) {
        list.current?.scrollToTop();
      }
    }
  }, [firstPost, account.id]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  const footer =
    query.isFetchNextPageError && !query.isFetching ? (
      <ErrorBanner error={query.error} onRetry={loadNextPage} />
    ) : (
      query.hasNextPage && <PostSkeleton cardCount={1} />
    );
  return (
    <FlashList
      ref={list}
      data={posts}
      keyExtractor={post => post.id}
      renderItem={({item}) => (
        <View style={styles.item}>
          <PostCard post={item} />
        </View>
      )}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFeed}
          tintColor={colors.primary}
        />
      }
      contentContainerStyle={styles.content}
      ListEmptyComponent={placeholder}
      ListFooterComponent={<View style={styles.item}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  item: {paddingHorizontal: spacing.lg, paddingVertical: 6},
});
