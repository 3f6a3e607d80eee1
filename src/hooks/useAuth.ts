import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {logIn, registerAccount} from '../services/api/auth';
import type {SessionState} from '../store/sessionStore';
import type {Credentials} from '../types/api';
import {useRuntime} from './useRuntime';

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessions.store);
}

function useAuthentication(sendCredentials: typeof logIn) {
  const {publicApi, sessions} = useRuntime();
  return useMutation({
    mutationFn: async ({email, password}: Credentials) =>
      sessions.startSession(
        await sendCredentials(publicApi, {email: email.trim(), password}),
      ),
  });
}

export function useSignIn() {
  return useAuthentication(logIn);
}

export function useRegistration() {
  return useAuthentication(registerAccount);
}
