import {useQuery} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useRef} from 'react';
import {ignoreNotFound} from '../services/api/apiError';
import {
  addMember,
  createGroup,
  deleteGroup,
  fetchGroups,
  removeMember,
  renameGroup,
} from '../services/api/groups';
import type {Schemas} from '../types/api';
import {buildQueryKey} from './queryKeys';
import {usePeopleAction, usePeopleMutation} from './usePeopleMutation';
import {useWorkspace} from './useWorkspace';

/** Returns the groups that the user owns or belongs to. */
export function useGroups() {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('groups'),
    queryFn: () => fetchGroups(api),
    meta: {isPersisted: true},
  });
}

/** Creates one group. A retry repeats the first request, and a changed name follows as a rename. */
export function useCreateGroup() {
  const firstRequest = useRef<Schemas['GroupCreate']>(null);
  return usePeopleMutation(async (api, name: string) => {
    firstRequest.current ??= {id: randomUUID(), name};
    const group = await createGroup(api, firstRequest.current);
    return group.name === name ? group : renameGroup(api, group.id, name);
  });
}

export function useRenameGroup(groupId: string) {
  return usePeopleMutation((api, name: string) =>
    renameGroup(api, groupId, name),
  );
}

export function useDeleteGroup(groupId: string, onDeleted: () => void) {
  return usePeopleAction(api =>
    deleteGroup(api, groupId).catch(ignoreNotFound).then(onDeleted),
  );
}

export function useAddMembers(groupId: string) {
  return usePeopleMutation((api, userIds: string[]) =>
    Promise.all(userIds.map(userId => addMember(api, groupId, userId))),
  );
}

/** Removes a member. With the user's own id, leaves the group. */
export function useRemoveMember(groupId: string, onRemoved?: () => void) {
  return usePeopleAction((api, userId: string) =>
    removeMember(api, groupId, userId).catch(ignoreNotFound).then(onRemoved),
  );
}
