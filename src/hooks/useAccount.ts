import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {fetchAccount, updateAccount} from '../services/api/users';
import type {Account, AccountUpdate} from '../types/api';
import {buildQueryKey} from './queryKeys';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

const ACCOUNT_KEY = buildQueryKey('account');

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account as last stored on the phone. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext.');
  }
  return account;
}

/** Brings the stored account up to date with changes from the user's other devices. */
export function useAccountRefresh(): void {
  const {sessions} = useRuntime();
  const {api, userId} = useWorkspace();
  useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({signal}) => {
      const account = await fetchAccount(api, signal);
      await sessions.updateSession(userId, {account});
      return account;
    },
  });
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  const {sessions} = useRuntime();
  const {api, userId} = useWorkspace();
  return useMutation({
    mutationFn: async (changes: AccountUpdate) => {
      const account = await updateAccount(api, changes);
      // A refresh in flight would bring the old values back.
      await queryClient.cancelQueries({queryKey: ACCOUNT_KEY});
      await sessions.updateSession(userId, {account});
    },
  });
}
