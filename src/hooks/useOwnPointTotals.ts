import {useMemo} from 'react';
import {usePoints} from './usePoints';
import {useWorkspace} from './useWorkspace';

/** Counts and measures the cached points that the user owns. */
export function useOwnPointTotals() {
  const {userId} = useWorkspace();
  const points = usePoints();
  return useMemo(() => {
    const ownPoints = points.filter(point => point.ownerId === userId);
    const areas = ownPoints.filter(point => point.kind === 'area');
    return {
      pointCount: ownPoints.length,
      areaCount: areas.length,
      totalAreaM2: areas.reduce((sum, area) => sum + (area.areaM2 ?? 0), 0),
    };
  }, [points, userId]);
}
