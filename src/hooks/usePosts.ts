import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useState} from 'react';
import {ignoreNotFound} from '../services/api/apiError';
import type {ApiClient} from '../services/api/client';
import {
  deletePost,
  fetchFeed,
  fetchPointPosts,
  fetchPostAudience,
} from '../services/api/posts';
import {postKeys} from '../services/posts/postKeys';
import {showErrorToast, showToast} from '../services/toast';
import {listItems, type PostPage} from '../utils/postPages';
import {CURSOR_PAGING} from './cursorPaging';
import {buildQueryKey} from './queryKeys';
import {useIsOnline} from './useRuntime';
import {useWorkspace} from './useWorkspace';

function buildFeedQuery(api: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: postKeys.feed,
    queryFn: ({pageParam}) => fetchFeed(api, pageParam),
    meta: {isPersisted: true},
  });
}

/** Keeps the feed cached for offline use while its tab is not open. It causes no render. */
export function useFeedCaching(): void {
  const {api} = useWorkspace();
  useInfiniteQuery({...buildFeedQuery(api), notifyOnChangeProps: []});
}

export function useFeed() {
  const {api} = useWorkspace();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    ...buildFeedQuery(api),
    select: ({pages}) => listItems(pages),
  });

  /** Fetches only the first page again. Offline, every cached page stays. */
  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    if (isOnline) {
      client.setQueryData<InfiniteData<PostPage>>(
        postKeys.feed,
        list => list && {pages: list.pages.slice(0, 1), pageParams: [null]},
      );
    }
    await query.refetch();
    setIsRefreshing(false);
  }

  return {query, isRefreshing, refreshFeed};
}

/** When the point's list cannot be fetched, `posts` are those of the cached feed. */
export function usePointPosts(pointId: string) {
  const {api, postCache} = useWorkspace();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: postKeys.pointPosts(pointId),
    queryFn: ({pageParam}) => fetchPointPosts(api, pointId, pageParam),
  });
  const pages = query.data?.pages;
  const posts = pages
    ? listItems(pages)
    : postCache.listFeedPosts().filter(post => post.pointId === pointId);
  return {query, posts, totalCount: pages?.[0]?.totalCount};
}

/** The data is null when the post was deleted or is no longer shared. */
export function usePost(postId: string) {
  const {postCache} = useWorkspace();
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: () => postCache.refreshPost(postId),
    initialData: () => postCache.findListedPost(postId),
    staleTime: 0,
  });
}

export function useDeletePost() {
  const {api, postCache} = useWorkspace();
  return useMutation({
    mutationFn: (postId: string) =>
      deletePost(api, postId).catch(ignoreNotFound),
    onSuccess(_result, postId) {
      postCache.removePost(postId);
      showToast('Post deleted');
    },
    onError: error => showErrorToast(error),
  });
}

/** Returns the other users who would see a post on `pointId`, or on a new spot when it is null. */
export function usePostAudience(pointId: string | null) {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('postAudience', pointId),
    queryFn: () => fetchPostAudience(api, pointId),
    select: audience => audience.users,
    // An outdated list could name too few people.
    gcTime: 0,
  });
}
