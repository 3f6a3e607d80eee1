import type {Schemas} from '../../types/api';
import type {FriendRemovalImpact, Friendship} from '../../types/people';
import type {ApiClient} from './client';
import {fetchAllPages} from './pagination';

export function fetchFriendships(api: ApiClient) {
  return fetchAllPages<Friendship>(api, '/friendships');
}

export function requestFriendship(api: ApiClient, addresseeId: string) {
  return api<Friendship>({
    method: 'POST',
    url: '/friendships',
    data: {addresseeId},
  });
}

export function answerFriendRequest(
  api: ApiClient,
  friendshipId: string,
  status: Schemas['FriendshipUpdate']['status'],
) {
  return api<Friendship>({
    method: 'PATCH',
    url: `/friendships/${friendshipId}`,
    data: {status},
  });
}

export function fetchRemovalImpact(api: ApiClient, friendshipId: string) {
  return api<FriendRemovalImpact>({
    url: `/friendships/${friendshipId}/removal-impact`,
  });
}

export function deleteFriendship(api: ApiClient, friendshipId: string) {
  return api({method: 'DELETE', url: `/friendships/${friendshipId}`});
}
