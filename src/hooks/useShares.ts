import {useQuery} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {ignoreNotFound} from '../services/api/apiError';
import {
  changeShareRole,
  createShare,
  deleteShare,
  fetchShares,
} from '../services/api/shares';
import type {Grantee, Share, ShareCreate, ShareRole} from '../types/people';
import {buildQueryKey} from './queryKeys';
import {usePeopleAction, usePeopleMutation} from './usePeopleMutation';
import {useWorkspace} from './useWorkspace';

/** Returns the shares of the user's own points. */
export function useShares() {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('shares'),
    queryFn: () => fetchShares(api),
    meta: {isPersisted: true},
  });
}

/** A share replaces the grantee's earlier one, so a retry with new ids adds no duplicate. */
export function useCreateShares() {
  return usePeopleMutation((api, shares: Omit<ShareCreate, 'id'>[]) =>
    Promise.all(
      shares.map(share => createShare(api, {id: randomUUID(), ...share})),
    ),
  );
}

/** Sets the role of `share`, or of a new share of all points. A null role stops sharing. */
export function useSetShareRole(share: Share | Grantee) {
  return usePeopleAction(async (api, role: ShareRole | null) => {
    if ('id' in share) {
      await (role
        ? changeShareRole(api, share.id, role)
        : deleteShare(api, share.id).catch(ignoreNotFound));
    } else if (role) {
      await createShare(api, {id: randomUUID(), ...share, role});
    }
  });
}
