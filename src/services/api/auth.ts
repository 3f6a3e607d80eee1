import type {AuthResult, Credentials, Tokens} from '../../types/api';
import type {ApiClient} from './client';

export function registerAccount(api: ApiClient, credentials: Credentials) {
  return api<AuthResult>({
    method: 'POST',
    url: '/auth/register',
    data: credentials,
  });
}

export function logIn(api: ApiClient, credentials: Credentials) {
  return api<AuthResult>({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
  });
}

export function refreshTokens(api: ApiClient, refreshToken: string) {
  return api<Tokens>({
    method: 'POST',
    url: '/auth/refresh',
    data: {refreshToken},
  });
}

export function logOut(api: ApiClient, refreshToken: string) {
  return api({method: 'POST', url: '/auth/logout', data: {refreshToken}});
}

export function logOutOtherDevices(api: ApiClient) {
  return api({method: 'POST', url: '/auth/logout-others'});
}
