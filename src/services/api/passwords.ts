import type {AuthResult, Schemas} from '../../types/api';
import type {ApiClient} from './client';

export function changePassword(
  api: ApiClient,
  data: Schemas['PasswordChange'],
) {
  return api({method: 'POST', url: '/auth/password-change', data});
}

export function requestPasswordReset(api: ApiClient, email: string) {
  return api({method: 'POST', url: '/auth/password-reset', data: {email}});
}

export function confirmPasswordReset(
  api: ApiClient,
  data: Schemas['PasswordResetConfirmation'],
) {
  return api<AuthResult>({
    method: 'POST',
    url: '/auth/password-reset/confirm',
    data,
  });
}
