import {useMutation} from '@tanstack/react-query';
import {deleteCachedPoint, savePointChanges} from '../services/pointWrites';
import type {PointUpdate} from '../types/api';
import {useWorkspace} from './useWorkspace';

/** Rejects with PointConflictError when `version` is outdated. */
export function useUpdatePoint(pointId: string) {
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: (changes: PointUpdate) =>
      savePointChanges(workspace, pointId, changes),
  });
}

export function useDeletePoint(pointId: string) {
  const workspace = useWorkspace();
  return useMutation({mutationFn: () => deleteCachedPoint(workspace, pointId)});
}
