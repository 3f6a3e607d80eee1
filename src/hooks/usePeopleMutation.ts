import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ApiClient} from '../services/api/client';
import {showErrorToast} from '../services/toast';
import {buildQueryKey} from './queryKeys';
import {useWorkspace} from './useWorkspace';

const RESOURCES = ['friendships', 'groups', 'shares'];

type SendRequest<Variables, Result> = (
  api: ApiClient,
  variables: Variables,
) => Promise<Result>;

/** A change to friends, groups or shares can alter the other two and the visible points. */
export function useRefetchPeople(): () => Promise<void> {
  const {pointSync} = useWorkspace();
  const queryClient = useQueryClient();
  return async () => {
    pointSync.syncPoints();
    await Promise.all(
      RESOURCES.map(resource =>
        queryClient.invalidateQueries({queryKey: buildQueryKey(resource)}),
      ),
    );
  };
}

/** A change to friends, groups or shares, from a form that shows its own error. */
export function usePeopleMutation<Variables = void, Result = unknown>(
  sendRequest: SendRequest<Variables, Result>,
  onFailure?: (error: unknown, variables: Variables) => void,
) {
  const {api} = useWorkspace();
  const refetchPeople = useRefetchPeople();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refetchPeople,
    onError(error, variables) {
      // The server may have applied the change. The error does not wait for this.
      refetchPeople();
      onFailure?.(error, variables);
    },
  });
}

/** Like usePeopleMutation, for a one-tap action: a failure shows a toast with Retry. */
export function usePeopleAction<Variables = void>(
  sendRequest: SendRequest<Variables, unknown>,
) {
  const mutation = usePeopleMutation(sendRequest, showFailure);
  function showFailure(error: unknown, variables: Variables): void {
    showErrorToast(error, () => mutation.mutate(variables));
  }
  return mutation;
}
