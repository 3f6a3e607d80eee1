import type {Formatters} from '../../../utils/formatting';
import {hasStoredValue, type PointChange} from '../../../utils/pointHistory';
import {formatFieldValue, formatMediaCount} from '../fields/fieldTypes';

export interface ChangeDescription {
  title: string;
  oldText: string | null;
  newText: string | null;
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

  function formatSize(areaM2: number | null): string | null {
    return areaM2 === null ? null : formatters.formatArea(areaM2);
  }

  switch (kind) {
    case 'created':
      return {title: 'Created', oldText: null, newText: newValue};
    case 'renamed':
      return {title: 'Renamed', oldText: oldValue, newText: newValue};
    case 'geometry_changed':
      return {
        title: change.newAreaM2 === null ? 'Moved' : 'Boundary changed',
        oldText: formatSize(change.oldAreaM2),
        newText: formatSize(change.newAreaM2),
      };
    case 'field_added':
      return {
        title: `${label} added`,
        oldText: null,
        newText: newValue && formatValue(newValue),
      };
    case 'field_renamed':
      return {title: 'Item renamed', oldText: oldValue, newText: newValue};
    case 'field_changed':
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
