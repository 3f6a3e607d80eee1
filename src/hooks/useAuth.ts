import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStore} from 'zustand';
import {isTransientError} from '../services/api/apiError';
import {logIn, registerAccount} from '../services/api/auth';
import type {ApiClient} from '../services/api/client';
import {confirmPasswordReset} from '../services/api/passwords';
import type {SessionState} from '../store/sessionStore';
import type {AuthResult, Credentials} from '../types/api';
import {useRuntime} from './useRuntime';

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessions.store);
}

export function useSignIn() {
  const {publicApi, sessions} = useRuntime();
  return useMutation({
    mutationFn: async (credentials: Credentials) =>
      sessions.startSession(await logIn(publicApi, credentials)),
  });
}

/**
 * Sends a request that sets the password, and starts its session. The server
 * refuses the retry of a request whose response was lost, so that refusal
 * leads to a sign-in with the new password.
 */
function useNewPasswordSignIn<Values extends Credentials>(
  sendRequest: (api: ApiClient, values: Values) => Promise<AuthResult>,
) {
  const {publicApi, sessions} = useRuntime();
  const hasUnconfirmedRequest = useRef(false);

  async function authenticateUser(values: Values): Promise<AuthResult> {
    try {
      return await sendRequest(publicApi, values);
    } catch (error) {
      hasUnconfirmedRequest.current ||= isTransientError(error);
      if (isTransientError(error) || !hasUnconfirmedRequest.current) {
        throw error;
      }
      const {email, password} = values;
      return logIn(publicApi, {email, password}).catch(signInError => {
        throw isTransientError(signInError) ? signInError : error;
      });
    }
  }

  return useMutation({
    mutationFn: async (values: Values) =>
      sessions.startSession(await authenticateUser(values)),
  });
}

export function useRegistration() {
  return useNewPasswordSignIn(registerAccount);
}

export function useConfirmPasswordReset() {
  return useNewPasswordSignIn(
    (api, {email, code, password}: Credentials & {code: string}) =>
      confirmPasswordReset(api, {email, code, newPassword: password}),
  );
}
