import type {Formatters} from '../../../utils/formatting';
import {toLatLng} from '../../../utils/map/mercator';
import {hasStoredValue, type PointChange} from '../../../utils/pointHistory';
import {formatCoordinates} from '../../../utils/search/parseCoordinates';
import {measureDistance} from '../../../utils/tracking/haversine';
import {formatFieldValue, formatMediaCount} from '../fields/fieldTypes';

export interface ChangeDescription {
  title: string;
  oldText: string | null;
  newText: string | null;
}

function describeGeometryChange(
  {oldPosition, newPosition, oldAreaM2, newAreaM2}: PointChange,
  {formatArea, formatDistance}: Formatters,
): ChangeDescription {
  if (oldPosition && newPosition) {
    const from = toLatLng(oldPosition);
    const to = toLatLng(newPosition);
    return {
      title: `Moved ${formatDistance(measureDistance(from, to))}`,
      oldText: formatCoordinates(from),
      newText: formatCoordinates(to),
    };
  }
  return {
    title: 'Boundary changed',
    oldText: oldAreaM2 === null ? null : formatArea(oldAreaM2),
    newText: newAreaM2 === null ? null : formatArea(newAreaM2),
  };
}

export function describeChange(
  change: PointChange,
  formatters: Formatters,
): ChangeDescription {
  const {kind, label, fieldType, oldValue, newValue} = change;

  function formatValue(value: string | null): string {
    const type = fieldType ?? 'text';
    return hasStoredValue(type)
      ? formatFieldValue({type, value}, formatters)
      : formatMediaCount(type, Number(value), formatters);
  }

  switch (kind) {
    case 'created':
      return {title: 'Created', oldText: null, newText: newValue};
    case 'renamed':
      return {title: 'Renamed', oldText: oldValue, newText: newValue};
    case 'geometry_changed':
      return describeGeometryChange(change, formatters);
    case 'field_added':
      return {
        title: `${label} added`,
        oldText: null,
        newText: newValue && formatValue(newValue),
      };
    case 'field_renamed':
      return {title: 'Item renamed', oldText: oldValue, newText: newValue};
    case 'field_changed':
      // Media values are counts, so equal values do not say how many were replaced.
      if (!hasStoredValue(fieldType) && oldValue === newValue) {
        const prefix = newValue === '1' ? '' : 'One or more of ';
        return {
          title: `${label} changed`,
          oldText: null,
          newText: `${prefix}${formatValue(newValue)} replaced`,
        };
      }
      return {
        title: `${label} changed`,
        oldText: formatValue(oldValue),
        newText: formatValue(newValue),
      };
    case 'field_deleted':
      return {
        title: `${label} deleted`,
        oldText: oldValue && formatValue(oldValue),
        newText: null,
      };
  }
}
