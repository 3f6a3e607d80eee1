import {useMutation, useQuery} from '@tanstack/react-query';
import {showErrorToast} from '../services/toast';
import {buildQueryKey} from './queryKeys';

/** Files on the phone that can be downloaded again. */
export interface ClearableStorage {
  name: string;
  measureBytes(): Promise<number>;
  clearFiles(): Promise<void>;
}

export function useStorageUsage(storage: ClearableStorage) {
  const size = useQuery({
    queryKey: buildQueryKey('storageUsage', storage.name),
    queryFn: () => storage.measureBytes(),
    gcTime: 0,
  });
  const clearing = useMutation({
    mutationFn: () => storage.clearFiles(),
    onError: error => showErrorToast(error),
    onSettled: () => size.refetch(),
  });
  return {size, clearing};
}
