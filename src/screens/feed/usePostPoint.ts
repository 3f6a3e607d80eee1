import {useShowPoint} from '../../hooks/useMap';
import {usePoint} from '../../hooks/usePoints';
import {useWorkspace} from '../../hooks/useWorkspace';
import {ApiError} from '../../services/api/apiError';
import {showErrorToast} from '../../services/toast';
import type {Post} from '../../types/post';

/** The current name of a post's point, and the jump to it on the map. */
export function usePostPoint({pointId, pointName}: Post) {
  const {pointSync} = useWorkspace();
  const point = usePoint(pointId);
  const showPoint = useShowPoint();

  async function showOnMap(): Promise<void> {
    if (showPoint(pointId)) {
      return;
    }
    // A post can arrive before the sync that brings its new spot.
    await pointSync.syncPoints();
    if (!showPoint(pointId)) {
      showErrorToast(
        pointSync.store.getState().error ??
          new ApiError('not_found', `pointId=${pointId} is not visible.`),
      );
    }
  }

  return {pointName: point?.name ?? pointName, showOnMap};
}
