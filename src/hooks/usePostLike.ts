import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {hasErrorCode} from '../services/api/apiError';
import {setPostLiked} from '../services/api/posts';
import {showErrorToast} from '../services/toast';
import type {Post} from '../types/post';
import {buildQueryKey} from './queryKeys';
import {useWorkspace} from './useWorkspace';

/**
 * Shows the last tap at once and sends the taps one at a time, in order.
 * The cache holds only the server's answers, so a failure needs no rollback.
 */
export function usePostLike(post: Post) {
  const {api, postCache} = useWorkspace();
  const mutationCache = useQueryClient().getMutationCache();
  const mutationKey = buildQueryKey('like', post.id);
  const {mutate} = useMutation({
    mutationKey,
    scope: {id: `like:${post.id}`},
    mutationFn: (isLiked: boolean) => setPostLiked(api, post.id, isLiked),
    onSuccess: savedPost => postCache.storePost(savedPost),
    onError(error) {
      if (hasErrorCode(error, 'not_found')) {
        postCache.removePost(post.id);
      }
      showErrorToast(error);
    },
  });

  function getIsLiked(): boolean {
    const lastTap = mutationCache
      .findAll({mutationKey, status: 'pending'})
      .at(-1);
    return lastTap ? lastTap.state.variables === true : post.isLiked;
  }

  const isLiked = useSyncExternalStore(mutationCache.subscribe, getIsLiked);
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => mutate(!getIsLiked()),
  };
}
