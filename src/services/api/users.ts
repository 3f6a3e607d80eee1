import type {Account, AccountUpdate, Schemas} from '../../types/api';
import {BULK_REQUEST_TIMEOUT_MS, type ApiClient} from './client';

export function fetchAccount(api: ApiClient, signal?: AbortSignal) {
  return api<Account>({url: '/users/me', signal});
}

export function updateAccount(api: ApiClient, changes: AccountUpdate) {
  return api<Account>({method: 'PATCH', url: '/users/me', data: changes});
}

export function fetchAccountStats(api: ApiClient) {
  return api<Schemas['AccountStats']>({url: '/users/me/stats'});
}

export function deleteAccount(
  api: ApiClient,
  data: Schemas['AccountDeletion'],
) {
  return api({
    method: 'POST',
    url: '/users/me/deletion',
    data,
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
}

export function searchUsers(
  api: ApiClient,
  name: string,
  signal?: AbortSignal,
) {
  return api<Schemas['UserSearchPage']>({
    url: '/users/search',
    params: {q: name},
    signal,
  });
}
