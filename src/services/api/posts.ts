import type {Page, Schemas} from '../../types/api';
import type {Comment, CommentCreate, Post, PostCreate} from '../../types/post';
import type {ApiClient} from './client';

export const POST_PAGE_SIZE = 20;

export function createPost(api: ApiClient, post: PostCreate) {
  return api<Post>({method: 'POST', url: '/posts', data: post});
}

export function fetchFeed(api: ApiClient, cursor: string | null = null) {
  return api<Page<Post>>({
    url: '/posts',
    params: {cursor, limit: POST_PAGE_SIZE},
  });
}

export function fetchPointPosts(
  api: ApiClient,
  pointId: string,
  cursor: string | null = null,
) {
  return api<Schemas['PointPostPage']>({
    url: `/points/${pointId}/posts`,
    params: {cursor, limit: POST_PAGE_SIZE},
  });
}

export function fetchPost(api: ApiClient, postId: string) {
  return api<Post>({url: `/posts/${postId}`});
}

export function deletePost(api: ApiClient, postId: string) {
  return api({method: 'DELETE', url: `/posts/${postId}`});
}

export function setPostLiked(api: ApiClient, postId: string, isLiked: boolean) {
  return api<Post>({
    method: isLiked ? 'PUT' : 'DELETE',
    url: `/posts/${postId}/like`,
  });
}

/** A null `pointId` asks about a new spot. */
export function fetchPostAudience(api: ApiClient, pointId: string | null) {
  return api<Schemas['PostAudience']>({
    url: '/post-audience',
    params: {pointId},
  });
}

export function fetchComments(
  api: ApiClient,
  postId: string,
  cursor: string | null = null,
) {
  return api<Page<Comment>>({
    url: `/posts/${postId}/comments`,
    params: {cursor},
  });
}

export function createComment(
  api: ApiClient,
  postId: string,
  comment: CommentCreate,
) {
  return api<Comment>({
    method: 'POST',
    url: `/posts/${postId}/comments`,
    data: comment,
  });
}

export function deleteComment(
  api: ApiClient,
  postId: string,
  commentId: string,
) {
  return api({method: 'DELETE', url: `/posts/${postId}/comments/${commentId}`});
}
