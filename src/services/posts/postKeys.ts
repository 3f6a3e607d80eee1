const LISTS = ['posts', 'list'] as const;
const DETAILS = ['posts', 'detail'] as const;
const COMMENTS = ['posts', 'comments'] as const;

/** The query keys of posts, shared by the hooks and the post cache. */
export const postKeys = {
  lists: LISTS,
  feed: [...LISTS, 'feed'] as const,
  pointPosts: (pointId: string) => [...LISTS, pointId] as const,
  details: DETAILS,
  detail: (postId: string) => [...DETAILS, postId] as const,
  allComments: COMMENTS,
  comments: (postId: string) => [...COMMENTS, postId] as const,
};
