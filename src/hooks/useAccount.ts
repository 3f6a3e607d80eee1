import {useMutation} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {updateAccount} from '../services/api/users';
import type {Account, AccountUpdate} from '../types/api';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account as last stored on the phone. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext.');
  }
  return account;
}

export function useUpdateAccount() {
  const {sessions} = useRuntime();
  const {api, userId} = useWorkspace();
  return useMutation({
    mutationFn: async (changes: AccountUpdate) =>
      sessions.updateSession(userId, {
        account: await updateAccount(api, changes),
      }),
  });
}
