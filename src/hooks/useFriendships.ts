import {useQuery} from '@tanstack/react-query';
import {ignoreNotFound} from '../services/api/apiError';
import {
  answerFriendRequest,
  deleteFriendship,
  fetchFriendships,
  fetchRemovalImpact,
  requestFriendship,
} from '../services/api/friendships';
import {searchUsers} from '../services/api/users';
import type {Friendship} from '../types/people';
import {describeFriendRemoval} from '../utils/people/friendRemoval';
import {groupFriendships} from '../utils/people/friendships';
import {buildQueryKey} from './queryKeys';
import {useDialogs} from './useDialogs';
import {usePeopleAction} from './usePeopleMutation';
import {useWorkspace} from './useWorkspace';

export function useFriendships() {
  const {api, userId} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('friendships'),
    queryFn: () => fetchFriendships(api),
    select: friendships => groupFriendships(friendships, userId),
    meta: {isPersisted: true},
  });
}

export function useUserSearch(text: string) {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('userSearch', text),
    queryFn: ({signal}) => searchUsers(api, text, signal),
    enabled: text !== '',
    staleTime: 0,
    gcTime: 0,
  });
}

export function useSendFriendRequest(addresseeId: string) {
  return usePeopleAction(api => requestFriendship(api, addresseeId));
}

export function useAnswerFriendRequest(friendshipId: string) {
  return usePeopleAction((api, status: 'accepted' | 'declined') =>
    answerFriendRequest(api, friendshipId, status),
  );
}

export function useCancelFriendRequest(friendshipId: string) {
  return usePeopleAction(api =>
    deleteFriendship(api, friendshipId).catch(ignoreNotFound),
  );
}

/** Lists what the removal ends, asks for confirmation, then removes the friend. */
export function useRemoveFriend({id, user}: Friendship, onRemoved: () => void) {
  const {confirmAction} = useDialogs();
  return usePeopleAction(async api => {
    const isConfirmed = await confirmAction({
      title: `Remove ${user.displayName}?`,
      message: describeFriendRemoval(await fetchRemovalImpact(api, id)),
      confirmLabel: 'Remove friend',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteFriendship(api, id).catch(ignoreNotFound);
      onRemoved();
    }
  });
}
