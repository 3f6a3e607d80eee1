import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {WrappingRow} from '../../../components/WrappingRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOwner, useParentArea} from '../../../hooks/usePoints';
import type {CachedPoint} from '../../../types/point';

/** The point's type, size, owner and update time. */
export function PointSummary({point}: {point: CachedPoint}) {
  const {formatArea, formatTimeAgo} = useFormatters();
  const owner = useOwner(point.ownerId);
  const parentArea = useParentArea(point);
  const spotLabel = parentArea ? `Spot in ${parentArea.name}` : 'Spot';
  const details = [
    owner?.displayName,
    `updated ${formatTimeAgo(point.updatedAt)}`,
  ];
  return (
    <WrappingRow>
      <Badge
        label={
          point.areaM2 === null
            ? spotLabel
            : `Area · ${formatArea(point.areaM2)}`
        }
      />
      <AppText variant="label" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </WrappingRow>
  );
}
