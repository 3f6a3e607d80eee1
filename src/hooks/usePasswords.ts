import {useMutation} from '@tanstack/react-query';
import {changePassword, requestPasswordReset} from '../services/api/passwords';
import type {Schemas} from '../types/api';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

export function useChangePassword() {
  const {api} = useWorkspace();
  return useMutation({
    mutationFn: (passwords: Schemas['PasswordChange']) =>
      changePassword(api, passwords),
  });
}

export function useRequestPasswordReset() {
  const {publicApi} = useRuntime();
  return useMutation({
    mutationFn: (email: string) => requestPasswordReset(publicApi, email),
  });
}
