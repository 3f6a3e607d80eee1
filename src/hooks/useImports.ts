import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {hasErrorCode} from '../services/api/apiError';
import type {ApiClient} from '../services/api/client';
import * as importsApi from '../services/api/imports';
import {showErrorToast} from '../services/toast';
import type {ImportDetail, ImportOptions} from '../types/import';
import {buildQueryKey} from './queryKeys';
import {useDelayedValue} from './useDelayedValue';
import {useWorkspace} from './useWorkspace';

const POLL_INTERVAL_MS = 700;
const LIST_POLL_INTERVAL_MS = 2000;
const TYPING_DELAY_MS = 250;
const LIST_KEY = buildQueryKey('imports', 'recent');

function getDetailKey(importId: string) {
  return buildQueryKey('imports', importId);
}

export function useRecentImports() {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: () => importsApi.fetchRecentImports(api),
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.some(({status}) => status === 'processing')
        ? LIST_POLL_INTERVAL_MS
        : false,
    meta: {isPersisted: true},
  });
}

/** Returns an import, and polls while the server works on it. */
export function useImport(importId: string) {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: getDetailKey(importId),
    queryFn: () => importsApi.fetchImport(api, importId),
    refetchInterval: ({state}) =>
      state.data?.status === 'processing' ? POLL_INTERVAL_MS : false,
    staleTime: 0,
  });
}

/** Returns a function that reloads the list of recent imports and each open import. */
function useRefreshImports() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({queryKey: buildQueryKey('imports')});
}

/** Returns a function that shows a response about an import without waiting for a poll. */
export function useStoreImport() {
  const queryClient = useQueryClient();
  return (detail: ImportDetail) => {
    queryClient.setQueryData(getDetailKey(detail.id), detail);
    queryClient.invalidateQueries({queryKey: LIST_KEY});
  };
}

function useImportJob<Body>(
  importId: string,
  startJob: (api: ApiClient, id: string, body: Body) => Promise<ImportDetail>,
) {
  const {api} = useWorkspace();
  const storeImport = useStoreImport();
  const refreshImports = useRefreshImports();
  return useMutation({
    mutationFn: (body: Body) => startJob(api, importId, body),
    onSuccess: storeImport,
    onError(error) {
      if (hasErrorCode(error, 'state_conflict')) {
        refreshImports();
      }
    },
  });
}

export function useReplaceImportOptions(importId: string) {
  return useImportJob<ImportOptions>(importId, importsApi.replaceImportOptions);
}

export function useCommitImport(importId: string) {
  return useImportJob(importId, importsApi.commitImport);
}

export function useUndoImport(importId: string) {
  const {api, pointSync} = useWorkspace();
  const refreshImports = useRefreshImports();
  return useMutation({
    mutationFn: () => importsApi.undoImport(api, importId),
    onSuccess: () => Promise.all([pointSync.syncPoints(), refreshImports()]),
  });
}

export function useDiscardImport(importId: string) {
  const {api} = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => importsApi.discardImport(api, importId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: LIST_KEY}),
    onError: error => showErrorToast(error),
  });
}

export function useCoordinateSystems(text: string, position: [number, number]) {
  const {api} = useWorkspace();
  const delayedText = useDelayedValue(text.trim(), TYPING_DELAY_MS);
  return useQuery({
    queryKey: buildQueryKey('coordinateSystems', delayedText, ...position),
    queryFn: () =>
      importsApi.searchCoordinateSystems(api, delayedText, position),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
