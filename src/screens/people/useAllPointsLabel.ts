import {useFormatters} from '../../hooks/useFormatters';
import {useOwnPointTotals} from '../../hooks/useOwnPointTotals';

/** Returns the scope of a whole-map share with its count, such as "all 42 of your points". */
export function useAllPointsLabel(): string {
  const {formatNumber} = useFormatters();
  const pointCount = useOwnPointTotals()?.pointCount;
  if (pointCount === undefined) {
    return 'all your points';
  }
  return pointCount > 1
    ? `all ${formatNumber(pointCount)} of your points`
    : `all your points (${pointCount} so far)`;
}
