import {useMutation} from '@tanstack/react-query';
import {
  deleteCachedPoint,
  renamePoint,
  savePointChanges,
} from '../services/pointWrites';
import type {Point, PointUpdate} from '../types/api';
import {useWorkspace} from './useWorkspace';

/** Rejects with PointConflictError when `version` is outdated. */
export function useUpdatePoint(pointId: string) {
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: (changes: PointUpdate) =>
      savePointChanges(workspace, pointId, changes),
  });
}

export function useRenamePoint(point: Point) {
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: (name: string) => renamePoint(workspace, point, name),
  });
}

export function useDeletePoint(pointId: string) {
  const workspace = useWorkspace();
  return useMutation({mutationFn: () => deleteCachedPoint(workspace, pointId)});
}
