import {useMemo} from 'react';
import {usePoints, usePointSyncStatus} from './usePoints';
import {useWorkspace} from './useWorkspace';

/** Counts and measures the cached points that the user owns. Null until the first of them has synced. */
export function useOwnPointTotals() {
  const {userId} = useWorkspace();
  const points = usePoints();
  const {hasSynced} = usePointSyncStatus();
  return useMemo(() => {
    const ownPoints = points.filter(point => point.ownerId === userId);
    if (!hasSynced && ownPoints.length === 0) {
      return null;
    }
    const areas = ownPoints.filter(point => point.kind === 'area');
    return {
      pointCount: ownPoints.length,
      areaCount: areas.length,
      totalAreaM2: areas.reduce((sum, area) => sum + (area.areaM2 ?? 0), 0),
    };
  }, [points, userId, hasSynced]);
}
