import type {Account, AccountUpdate} from '../../types/api';
import type {ApiClient} from './client';

export function fetchAccount(api: ApiClient) {
  return api<Account>({url: '/users/me'});
}

export function updateAccount(api: ApiClient, changes: AccountUpdate) {
  return api<Account>({method: 'PATCH', url: '/users/me', data: changes});
}
