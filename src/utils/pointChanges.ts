import type {Point, PointField, PointUpdate} from '../types/api';

/** What the point editor changes. */
export type PointContent = Pick<Point, 'name' | 'fields'>;
export type PointChanges = Omit<PointUpdate, 'version'>;

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function indexFields(fields: PointField[]): Map<string, PointField> {
  return new Map(fields.map(field => [field.id, field]));
}

/** An absent field is a deleted one. The type of a field never changes. */
export function areFieldsEqual(first?: PointField, second?: PointField) {
  return (
    first?.label === second?.label &&
    areValuesEqual(first?.value, second?.value)
  );
}

/** True when `edited` is not the surviving fields of `base` in order, followed by the new ones. */
export function isOrderChanged(base: PointContent, edited: PointContent) {
  const baseIds = base.fields.map(field => field.id);
  const editedIds = edited.fields.map(field => field.id);
  return !areValuesEqual(editedIds, [
    ...baseIds.filter(id => editedIds.includes(id)),
    ...editedIds.filter(id => !baseIds.includes(id)),
  ]);
}

/** Returns the smallest update that turns `base` into `edited`, or null when they are equal. */
export function diffPointContent(
  base: PointContent,
  edited: PointContent,
): PointChanges | null {
  const baseFields = indexFields(base.fields);
  const editedFields = indexFields(edited.fields);
  const fields = edited.fields.filter(
    field => !areFieldsEqual(field, baseFields.get(field.id)),
  );
  const deletedFieldIds = [...baseFields.keys()].filter(
    id => !editedFields.has(id),
  );
  const changes: PointChanges = {
    ...(edited.name !== base.name && {name: edited.name}),
    ...(fields.length > 0 && {fields}),
    ...(deletedFieldIds.length > 0 && {deletedFieldIds}),
    ...(isOrderChanged(base, edited) && {fieldOrder: [...editedFields.keys()]}),
  };
  return Object.keys(changes).length > 0 ? changes : null;
}
