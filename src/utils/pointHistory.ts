import type {FieldType, Schemas} from '../types/api';
import {
  diffPointContent,
  type PointChanges,
  type PointContent,
} from './pointChanges';
import {getLabelKey} from './pointRules';

export type PointChange = Schemas['PointChange'];

/** History holds no media reference, so only these types have a value to restore. */
const RESTORABLE_TYPES: FieldType[] = ['text', 'number', 'date'];

export function hasStoredValue(type: FieldType | null): boolean {
  return type === null || RESTORABLE_TYPES.includes(type);
}

/** Returns the label that the item of `change` has after the renames in `history`, newest first. */
export function findCurrentLabel(
  change: PointChange,
  history: PointChange[],
): string | null {
  if (change.kind === 'field_deleted') {
    return change.label;
  }
  let {label, version} = change;
  for (const laterChange of [...history].reverse()) {
    if (laterChange.version <= version) {
      continue;
    }
    if (laterChange.kind === 'field_deleted' && laterChange.label === label) {
      break;
    }
    if (
      laterChange.kind === 'field_renamed' &&
      laterChange.oldValue === label
    ) {
      ({label, version} = laterChange);
    }
  }
  return label;
}

/**
 * Returns the update that brings back the value that `change` replaced, or
 * null when it has none, the point holds it now, or an item of another type
 * has its label. A deleted item returns under `newFieldId`.
 */
export function buildRestoreChanges(
  point: PointContent,
  {kind, label, fieldType: type, oldValue}: PointChange,
  newFieldId: string,
): PointChanges | null {
  if (oldValue === null) {
    return null;
  }
  if (kind === 'renamed') {
    return diffPointContent(point, {...point, name: oldValue});
  }
  const isValueChange = kind === 'field_changed' || kind === 'field_deleted';
  if (!isValueChange || !label || !type || !hasStoredValue(type)) {
    return null;
  }
  const field = point.fields.find(
    item => getLabelKey(item.label) === getLabelKey(label),
  );
  if (field && (field.type !== type || field.value === oldValue)) {
    return null;
  }
  return {fields: [{id: newFieldId, label, type, ...field, value: oldValue}]};
}
