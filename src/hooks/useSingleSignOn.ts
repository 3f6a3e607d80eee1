import {useMutation, useQuery} from '@tanstack/react-query';
import {fetchAuthProviders} from '../services/api/sso';
import {logInWithSso} from '../services/session/singleSignOn';
import {buildQueryKey} from './queryKeys';
import {useRuntime} from './useRuntime';

const RETRY_INTERVAL_MS = 5000;

/** Returns the provider's name, or undefined while none is known to be configured. */
export function useSsoProviderName(): string | undefined {
  const {publicApi} = useRuntime();
  return useQuery({
    queryKey: buildQueryKey('authProviders'),
    queryFn: () => fetchAuthProviders(publicApi),
    refetchInterval: ({state}) => (state.data ? false : RETRY_INTERVAL_MS),
  }).data?.sso?.name;
}

export function useSsoSignIn() {
  const {publicApi, sessions} = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const result = await logInWithSso(publicApi);
      if (result) {
        await sessions.startSession(result);
      }
    },
  });
}
