import type {FieldType, Schemas} from '../types/api';
import {
  diffPointContent,
  type PointChanges,
  type PointContent,
} from './pointChanges';
import {findFieldOfKind} from './pointRules';

export type PointChange = Schemas['PointChange'];

/** History holds no media reference, so only these types have a value to restore. */
const RESTORABLE_TYPES: FieldType[] = ['text', 'number', 'date'];

export function hasStoredValue(type: FieldType | null): boolean {
  return type === null || RESTORABLE_TYPES.includes(type);
}

/**
 * Returns the update that brings back the value that `change` replaced, or
 * null when it has none or the point holds it now. A deleted item returns
 * under `newFieldId`.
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
  const field = findFieldOfKind(point.fields, {label, type});
  if (field?.value === oldValue) {
    return null;
  }
  return {fields: [{id: newFieldId, label, type, ...field, value: oldValue}]};
}
