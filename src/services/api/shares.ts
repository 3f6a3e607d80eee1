import type {Share, ShareCreate, ShareRole} from '../../types/people';
import type {ApiClient} from './client';
import {fetchAllPages} from './pagination';

export function fetchShares(api: ApiClient) {
  return fetchAllPages<Share>(api, '/shares');
}

/** Replaces the grantee's share of the same points, if there is one. */
export function createShare(api: ApiClient, share: ShareCreate) {
  return api<Share>({method: 'POST', url: '/shares', data: share});
}

export function changeShareRole(
  api: ApiClient,
  shareId: string,
  role: ShareRole,
) {
  return api<Share>({method: 'PATCH', url: `/shares/${shareId}`, data: {role}});
}

export function deleteShare(api: ApiClient, shareId: string) {
  return api({method: 'DELETE', url: `/shares/${shareId}`});
}
