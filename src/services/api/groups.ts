import type {Schemas} from '../../types/api';
import type {Group} from '../../types/people';
import type {ApiClient} from './client';
import {fetchAllPages} from './pagination';

export function fetchGroups(api: ApiClient) {
  return fetchAllPages<Group>(api, '/groups');
}

export function createGroup(api: ApiClient, group: Schemas['GroupCreate']) {
  return api<Group>({method: 'POST', url: '/groups', data: group});
}

export function renameGroup(api: ApiClient, groupId: string, name: string) {
  return api<Group>({method: 'PATCH', url: `/groups/${groupId}`, data: {name}});
}

export function deleteGroup(api: ApiClient, groupId: string) {
  return api({method: 'DELETE', url: `/groups/${groupId}`});
}

export function addMember(api: ApiClient, groupId: string, userId: string) {
  return api({method: 'PUT', url: `/groups/${groupId}/members/${userId}`});
}

export function removeMember(api: ApiClient, groupId: string, userId: string) {
  return api({method: 'DELETE', url: `/groups/${groupId}/members/${userId}`});
}
