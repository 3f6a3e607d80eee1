import type {Point, PointDetail, PointUpdate} from '../types/api';
import {ApiError, hasErrorCode, ignoreNotFound} from './api/apiError';
import {deletePoint, fetchPoint, updatePoint} from './api/points';
import type {Workspace} from './workspace';

/** A version conflict, with the point as it is now. */
export class PointConflictError extends ApiError {
  constructor(readonly currentPoint: PointDetail) {
    super('version_conflict', `The version is ${currentPoint.version}.`, 409);
  }
}

/** Saves `changes` and caches the result. A refusal brings the cache up to date. */
export async function savePointChanges(
  {api, pointCache, pointSync}: Workspace,
  pointId: string,
  changes: PointUpdate,
): Promise<PointDetail> {
  try {
    const point = await updatePoint(api, pointId, changes);
    await pointCache.storePoint(point);
    return point;
  } catch (error) {
    if (hasErrorCode(error, 'version_conflict')) {
      const currentPoint = await fetchPoint(api, pointId);
      await pointCache.storePoint(currentPoint);
      throw new PointConflictError(currentPoint);
    }
    if (hasErrorCode(error, 'not_found', 'forbidden')) {
      void pointSync.syncPoints();
    }
    throw error;
  }
}

/** Renames `point` over any other edit. Rejects with PointConflictError only over another rename. */
export async function renamePoint(
  workspace: Workspace,
  point: Point,
  name: string,
): Promise<void> {
  try {
    await savePointChanges(workspace, point.id, {version: point.version, name});
  } catch (error) {
    if (!(error instanceof PointConflictError)) {
      throw error;
    }
    const {version, name: currentName} = error.currentPoint;
    if (currentName === point.name) {
      await savePointChanges(workspace, point.id, {version, name});
    } else if (currentName !== name) {
      throw error;
    }
  }
}

export async function deleteCachedPoint(
  {api, pointCache, drafts}: Workspace,
  pointId: string,
): Promise<void> {
  await deletePoint(api, pointId).catch(ignoreNotFound);
  await drafts.deleteDraft(pointId);
  await pointCache.removePoint(pointId);
}
