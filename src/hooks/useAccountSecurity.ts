import {useMutation, useQuery} from '@tanstack/react-query';
import {ApiError} from '../services/api/apiError';
import {logOutOtherDevices} from '../services/api/auth';
import {deleteAccount, fetchAccountStats} from '../services/api/users';
import {requestSsoProof} from '../services/session/singleSignOn';
import {buildQueryKey} from './queryKeys';
import {useAccount} from './useAccount';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

export function useSignOutOtherDevices() {
  const {api} = useWorkspace();
  return useMutation({mutationFn: () => logOutOtherDevices(api)});
}

/** Never cached, because the deletion's confirmation quotes these counts. */
export function useAccountStats() {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey('accountStats'),
    queryFn: () => fetchAccountStats(api),
    staleTime: 0,
    gcTime: 0,
  });
}

function convertDeletionError(error: unknown): unknown {
  return error instanceof ApiError && 'sso' in error.fieldErrors
    ? new ApiError('sso_other_account', error.message)
    : error;
}

/** Re-authenticates, by password or else by single sign-on, then deletes the account and its local data. */
export function useDeleteAccount() {
  const runtime = useRuntime();
  const {api, userId} = useWorkspace();
  const {hasPassword} = useAccount();
  return useMutation({
    mutationFn: async (values: {password: string; keepPosts: boolean}) => {
      const sso = hasPassword
        ? undefined
        : await requestSsoProof(runtime.publicApi, {isReauthentication: true});
      if (sso === null) {
        return;
      }
      const body = sso ? {sso, keepPosts: values.keepPosts} : values;
      await deleteAccount(api, body).catch(error => {
        throw convertDeletionError(error);
      });
      await runtime.endSession(userId, 'accountDeleted');
    },
  });
}
