import {useEffect} from 'react';
import {useMapState} from '../../hooks/useMap';
import {usePointIndex, usePointSyncStatus} from '../../hooks/usePoints';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {CameraTarget} from '../../types/geometry';
import {mergeBounds} from '../../utils/map/bounds';
import {MIN_ZOOM} from '../../utils/map/camera';

const WORLD_VIEW: CameraTarget = {center: {lat: 30, lng: 0}, zoom: MIN_ZOOM};

/**
 * Returns the camera's target. Without a saved view, the map fits the user's
 * points, or else the shared ones, once the first sync has delivered any.
 */
export function useCameraTarget(): CameraTarget {
  const {mapStore, userId} = useWorkspace();
  const target = useMapState(state => state.cameraTarget);
  const points = usePointIndex();
  const {hasSynced, isSyncing} = usePointSyncStatus();
  const isAwaitingPoints = isSyncing && !hasSynced;

  useEffect(() => {
    if (target || isAwaitingPoints) {
      return;
    }
    const entries = points.index.listEntries();
    const ownEntries = entries.filter(({point}) => point.ownerId === userId);
    const fitted = ownEntries.length > 0 ? ownEntries : entries;
    if (fitted.length > 0) {
      const bounds = mergeBounds(fitted.map(entry => entry.bounds));
      mapStore.setState({cameraTarget: {bounds}});
    }
  }, [target, isAwaitingPoints, points, userId, mapStore]);

  return target ?? WORLD_VIEW;
}
