import type {AuthResult, Schemas} from '../../types/api';
import type {ApiClient} from './client';

export type SsoProof = Schemas['SsoProof'];

export function fetchAuthProviders(api: ApiClient) {
  return api<Schemas['AuthProviders']>({url: '/auth/providers'});
}

export function startSso(api: ApiClient, data: Schemas['SsoStart']) {
  return api<Schemas['SsoAuthorization']>({
    method: 'POST',
    url: '/auth/sso/start',
    data,
  });
}

export function exchangeSsoCode(api: ApiClient, data: SsoProof) {
  return api<AuthResult>({method: 'POST', url: '/auth/sso/exchange', data});
}
