import {POINT_ICONS} from '../../components/pointIcons';
import {useFormatters} from '../../hooks/useFormatters';
import {useShowPoint} from '../../hooks/useMap';
import type {PointField} from '../../types/api';
import type {CachedOwner, CachedPoint} from '../../types/point';
import {OwnerSwatch} from '../map/OwnerSwatch';
import {formatFieldValue} from '../point/fields/fieldTypes';
import {ResultRow} from './ResultRow';

interface PointResultRowProps {
  query: string;
  point: CachedPoint;
  /** The field whose value matches, when the name does not. */
  field: PointField | undefined;
  owner: CachedOwner | undefined;
}

export function PointResultRow({
  query,
  point,
  field,
  owner,
}: PointResultRowProps) {
  const formatters = useFormatters();
  const showPoint = useShowPoint();
  const details = [
    point.kind === 'area' ? 'Area' : 'Spot',
    point.areaM2 !== null && formatters.formatArea(point.areaM2),
    owner?.displayName,
  ];
  return (
    <ResultRow
      query={query}
      title={point.name}
      subtitle={details.filter(Boolean).join(' · ')}
      field={
        field && {
          label: field.label,
          value: formatFieldValue(field, formatters),
        }
      }
      leading={
        <OwnerSwatch
          color={owner?.color ?? 'green'}
          icon={POINT_ICONS[point.kind]}
        />
      }
      onPress={() => showPoint(point.id)}
    />
  );
}
