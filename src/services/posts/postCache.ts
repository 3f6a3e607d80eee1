import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import type {Post} from '../../types/post';
import {
  listItems,
  omitPosts,
  upsertPost,
  type PostPage,
} from '../../utils/postPages';
import {createSerialQueue} from '../../utils/serialQueue';
import {hasErrorCode} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {fetchPost} from '../api/posts';
import {postKeys} from './postKeys';

type PostList = InfiniteData<PostPage>;

/** Applies a change of one post to the feed, its point's list and its detail query. */
export class PostCache {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly client: QueryClient,
  ) {}

  /** Returns the posts of the loaded feed pages. */
  listFeedPosts(): Post[] {
    return this.listPosts(postKeys.feed);
  }

  findListedPost(postId: string): Post | undefined {
    return this.listPosts(postKeys.lists).find(post => post.id === postId);
  }

  storePost(post: Post): void {
    this.client.setQueriesData({queryKey: postKeys.detail(post.id)}, post);
    for (const key of [postKeys.feed, postKeys.pointPosts(post.pointId)]) {
      this.updateLists(key, pages => upsertPost(pages, post));
    }
  }

  /** Resolves to null when the post is gone. Reads are serial, so the latest one wins. */
  refreshPost(postId: string): Promise<Post | null> {
    return this.enqueue(async () => {
      try {
        const post = await fetchPost(this.api, postId);
        this.storePost(post);
        return post;
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        this.removePost(postId);
        return null;
      }
    });
  }

  removePost(postId: string): void {
    this.removePosts(post => post.id === postId);
  }

  /** Removes the posts and comments of points that were deleted or unshared. */
  removePointPosts(pointIds: string[]): void {
    const removedIds = new Set(pointIds);
    this.removePosts(post => removedIds.has(post.pointId));
  }

  /** Bounds the stored cache: comments are kept only for the posts of the stored feed. */
  pruneComments(): void {
    const postIds = new Set<unknown>(this.listFeedPosts().map(({id}) => id));
    this.client.removeQueries({
      queryKey: postKeys.allComments,
      predicate: query => !postIds.has(query.queryKey.at(-1)),
    });
  }

  private listPosts(queryKey: QueryKey): Post[] {
    return this.client
      .getQueriesData<PostList>({queryKey})
      .flatMap(([, list]) => listItems(list?.pages ?? []));
  }

  private removePosts(isRemoved: (post: Post) => boolean): void {
    const openedPosts = this.client
      .getQueriesData<Post | null>({queryKey: postKeys.details})
      .flatMap(([, post]) => post ?? []);
    const cachedPosts = [...openedPosts, ...this.listPosts(postKeys.lists)];
    for (const {id} of cachedPosts.filter(isRemoved)) {
      this.client.setQueriesData({queryKey: postKeys.detail(id)}, null);
      this.client.removeQueries({queryKey: postKeys.comments(id)});
    }
    this.updateLists(postKeys.lists, pages => omitPosts(pages, isRemoved));
  }

  private updateLists(
    queryKey: QueryKey,
    updatePages: (pages: PostPage[]) => PostPage[],
  ): void {
    for (const query of this.client.getQueryCache().findAll({queryKey})) {
      const {data, dataUpdatedAt, fetchStatus} = query.state;
      const list = data as PostList | undefined;
      // Keeping `dataUpdatedAt` lets an outdated list still count as stale.
      this.client.setQueryData(
        query.queryKey,
        list && {...list, pages: updatePages(list.pages)},
        {updatedAt: dataUpdatedAt},
      );
      if (fetchStatus === 'fetching') {
        void this.restartFetch(query.queryKey);
      }
    }
  }

  /** A fetch that began before a change would replace it with older pages. */
  private async restartFetch(queryKey: QueryKey): Promise<void> {
    await this.client.cancelQueries({queryKey});
    await this.client.invalidateQueries({queryKey});
  }
}
