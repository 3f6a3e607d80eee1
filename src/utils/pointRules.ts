import type {FieldType, Point, Role} from '../types/api';
import {normalizeText} from './text';
import {createStringSchema, findTextError} from './validation';

export const MAX_POINT_NAME_LENGTH = 80;
export const MAX_FIELD_COUNT = 200;
const MAX_LABEL_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 6;

export interface FieldKind {
  label: string;
  type: FieldType;
}

export function canEditPoint(role: Role): boolean {
  return role !== 'viewer';
}

/** Labels are equal when their keys are: case is ignored, accents are not. */
export function getLabelKey(label: string): string {
  return normalizeText(label).toUpperCase().toLowerCase();
}

export function findLabelError(
  label: string,
  otherFields: FieldKind[],
): string | undefined {
  const key = getLabelKey(label);
  if (otherFields.some(field => getLabelKey(field.label) === key)) {
    return 'This point already has an item with that label.';
  }
  return findTextError(label, {
    maxLength: MAX_LABEL_LENGTH,
    requiredMessage: 'Enter a label.',
  });
}

export function createLabelSchema(otherFields: FieldKind[]) {
  return createStringSchema(label => findLabelError(label, otherFields));
}

/** Returns the distinct labels and types of `points`, most used first. */
export function rankFieldKinds(points: Pick<Point, 'fields'>[]): FieldKind[] {
  const usages = new Map<string, {kind: FieldKind; count: number}>();
  for (const {label, type} of points.flatMap(point => point.fields)) {
    const usage = usages.get(label) ?? {kind: {label, type}, count: 0};
    usage.count += 1;
    usages.set(label, usage);
  }
  return [...usages.values()]
    .sort((first, second) => second.count - first.count)
    .map(usage => usage.kind);
}

/** Returns the first kinds that match `typedLabel` and that the point lacks. */
export function filterSuggestions(
  kinds: FieldKind[],
  existingFields: FieldKind[],
  typedLabel: string,
): FieldKind[] {
  const existingKeys = new Set(
    existingFields.map(field => getLabelKey(field.label)),
  );
  const typedKey = getLabelKey(typedLabel);
  return kinds
    .filter(({label}) => {
      const key = getLabelKey(label);
      return key.includes(typedKey) && !existingKeys.has(key);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the field with the label and type of `kind`. */
export function findFieldOfKind<Field extends FieldKind>(
  fields: Field[],
  kind: FieldKind,
): Field | undefined {
  const key = getLabelKey(kind.label);
  return fields.find(
    ({label, type}) => type === kind.type && getLabelKey(label) === key,
  );
}
