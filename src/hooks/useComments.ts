import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useEffect, useEffectEvent, useRef} from 'react';
import {ignoreNotFound} from '../services/api/apiError';
import {
  createComment,
  deleteComment,
  fetchComments,
} from '../services/api/posts';
import {postKeys} from '../services/posts/postKeys';
import {showErrorToast} from '../services/toast';
import type {Page} from '../types/api';
import type {Comment, CommentCreate} from '../types/post';
import {listItems} from '../utils/postPages';
import {CURSOR_PAGING} from './cursorPaging';
import {useWorkspace} from './useWorkspace';

/** The data is the loaded comments, oldest first. Further pages hold earlier ones. */
export function useComments(postId: string) {
  const {api} = useWorkspace();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: postKeys.comments(postId),
    queryFn: ({pageParam}) => fetchComments(api, postId, pageParam),
    select: ({pages}) => listItems(pages).reverse(),
    staleTime: 0,
    meta: {isPersisted: true},
  });
}

/** Returns a function that shows a saved change at once, then refetches the comments and their count. */
function useCommentCacheUpdate(postId: string) {
  const client = useQueryClient();
  return (commentId: string, newComment?: Comment) => {
    client.setQueryData<InfiniteData<Page<Comment>>>(
      postKeys.comments(postId),
      list =>
        list && {
          ...list,
          pages: list.pages.map((page, index) => ({
            ...page,
            items: [
              ...(newComment && index === 0 ? [newComment] : []),
              ...page.items.filter(({id}) => id !== commentId),
            ],
          })),
        },
    );
    void client.invalidateQueries({queryKey: postKeys.comments(postId)});
    void client.invalidateQueries({queryKey: postKeys.detail(postId)});
  };
}

/**
 * A failed attempt may have been saved: the same text repeats it, and other
 * text replaces it. Once the list shows it, it counts as saved.
 */
export function useCreateComment(
  postId: string,
  onSaved: (body: string) => void,
) {
  const {api} = useWorkspace();
  const comments = useComments(postId).data;
  const updateCache = useCommentCacheUpdate(postId);
  const attempt = useRef<CommentCreate | null>(null);

  function finishAttempt(body: string): void {
    attempt.current = null;
    onSaved(body);
  }

  const creation = useMutation({
    async mutationFn(body: string) {
      if (attempt.current && attempt.current.body !== body) {
        await deleteComment(api, postId, attempt.current.id).catch(
          ignoreNotFound,
        );
        attempt.current = null;
      }
      attempt.current ??= {id: randomUUID(), body};
      const comment = await createComment(api, postId, attempt.current);
      finishAttempt(body);
      updateCache(comment.id, comment);
    },
  });

  const finishListedAttempt = useEffectEvent((listedComments: Comment[]) => {
    const failedAttempt = attempt.current;
    if (
      failedAttempt &&
      listedComments.some(({id}) => id === failedAttempt.id)
    ) {
      finishAttempt(failedAttempt.body);
      creation.reset();
    }
  });
  useEffect(() => {
    if (creation.isError && comments) {
      finishListedAttempt(comments);
    }
  }, [creation.isError, comments]);

  return creation;
}

export function useDeleteComment(postId: string) {
  const {api} = useWorkspace();
  const updateCache = useCommentCacheUpdate(postId);
  return useMutation({
    mutationFn: (commentId: string) =>
      deleteComment(api, postId, commentId).catch(ignoreNotFound),
    onSuccess: (_result, commentId) => updateCache(commentId),
    onError: error => showErrorToast(error),
  });
}
