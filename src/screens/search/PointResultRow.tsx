import {useFormatters} from '../../hooks/useFormatters';
import {useShowPoint} from '../../hooks/useMap';
import type {PointField} from '../../types/api';
import type {CachedOwner, CachedPoint} from '../../types/point';
import type {Formatters} from '../../utils/formatting';
import {OwnerSwatch} from '../map/OwnerSwatch';
import {ResultRow} from './ResultRow';

function formatValue({type, value}: PointField, formatters: Formatters) {
  const text = String(value);
  if (type === 'date') {
    return formatters.formatCalendarDate(text);
  }
  return type === 'number' ? formatters.formatDecimal(text) : text;
}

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
        field && {label: field.label, value: formatValue(field, formatters)}
      }
      leading={
        <OwnerSwatch
          color={owner?.color ?? 'green'}
          icon={point.kind === 'area' ? 'pentagon' : 'place'}
        />
      }
      onPress={() => showPoint(point.id)}
    />
  );
}
