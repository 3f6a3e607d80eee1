import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {LatLng} from '../types/geometry';
import type {CachedOwner, CachedPoint} from '../types/point';
import {toLatLng} from '../utils/map/mercator';
import type {PointIndex} from '../utils/map/pointIndex';
import {useAccount} from './useAccount';
import {useWorkspace} from './useWorkspace';

/** Returns the spatial index in a wrapper that is a new object after each change. */
export function usePointIndex(): {index: PointIndex} {
  return useStore(useWorkspace().pointCache.store, state => state.points);
}

/** Re-renders only when this point changes. */
export function usePoint(pointId: string | null): CachedPoint | undefined {
  return useStore(useWorkspace().pointCache.store, ({points}) =>
    pointId === null ? undefined : points.index.getPoint(pointId),
  );
}

/** True when the point is deleted or no longer shared; false while the cache loads. */
export function useIsPointMissing(pointId: string): boolean {
  return useStore(
    useWorkspace().pointCache.store,
    ({isLoaded, points}) => isLoaded && !points.index.getPoint(pointId),
  );
}

/** Returns every cached point, hidden owners' too, in no particular order. */
export function usePoints(): CachedPoint[] {
  const points = usePointIndex();
  return useMemo(
    () => points.index.listEntries().map(entry => entry.point),
    [points],
  );
}

/** Returns the number of points by owner id. An owner with no points is absent. */
export function usePointCounts(): Record<string, number> {
  const points = usePointIndex();
  return useMemo(() => points.index.getCountsByOwner(), [points]);
}

/** Returns the areas that contain `position`, smallest first. */
export function useAreasAt(position: LatLng | null): CachedPoint[] {
  const points = usePointIndex();
  const {lat, lng} = position ?? {};
  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? []
        : points.index.findAreasAt({lat, lng}),
    [points, lat, lng],
  );
}

/** Returns the smallest area that contains a spot; undefined for an area. */
export function useParentArea(
  point: CachedPoint | undefined,
): CachedPoint | undefined {
  const geometry = point?.geometry;
  return useAreasAt(
    geometry?.type === 'Point' ? toLatLng(geometry.coordinates) : null,
  )[0];
}

/** Returns the signed-in user, then everyone who shares with them, by name. */
export function useOwners(): CachedOwner[] {
  const {id: userId, displayName} = useAccount();
  const owners = useStore(
    useWorkspace().pointCache.store,
    state => state.owners,
  );
  return useMemo(
    () => [
      ...owners
        .filter(owner => owner.id === userId)
        .map(owner => ({...owner, displayName: displayName ?? ''})),
      ...owners
        .filter(owner => owner.id !== userId)
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    ],
    [owners, userId, displayName],
  );
}

export function useOwner(ownerId: string | undefined): CachedOwner | undefined {
  return useOwners().find(owner => owner.id === ownerId);
}

export function usePointSyncStatus() {
  const {pointCache, pointSync} = useWorkspace();
  const {isSyncing, error} = useStore(pointSync.store);
  const isLoaded = useStore(pointCache.store, state => state.isLoaded);
  const hasSynced = useStore(
    pointCache.store,
    ({owners}) =>
      owners.length > 0 &&
      owners.every(owner => owner.syncCursor !== null && !owner.isResetPending),
  );
  return {
    /** True once the points saved on the phone are in memory. */
    isLoaded,
    /** True when every owner's points have arrived at least once. */
    hasSynced,
    isSyncing,
    error,
    syncPoints: () => pointSync.syncPoints(),
  };
}
