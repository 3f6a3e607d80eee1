import type {FieldType, PointField} from '../types/api';
import {
  areFieldsEqual,
  areValuesEqual,
  indexFields,
  isOrderChanged,
  type PointContent,
} from './pointChanges';
import {findFieldOfKind} from './pointRules';

type FieldValue = PointField['value'];

/** A name or value that both people changed. `undefined` is a deleted item. */
export interface ValueConflict {
  label: string;
  type: FieldType;
  mine: FieldValue | undefined;
  theirs: FieldValue | undefined;
}

export interface MergeResult {
  merged: PointContent;
  conflicts: ValueConflict[];
}

function toIdList(value: FieldValue | undefined): string[] {
  return Array.isArray(value) ? value : [];
}

/** Applies my additions and removals of media to their list. */
function mergeMediaIds(base: string[], mine: string[], theirs: string[]) {
  const ids = [
    ...theirs.filter(id => mine.includes(id) || !base.includes(id)),
    ...mine.filter(id => !base.includes(id) && !theirs.includes(id)),
  ];
  return ids.length > 0 ? ids : null;
}

/** Gives a field that both people added, with one label and type, their id. */
function adoptTheirIds(
  base: PointContent,
  mine: PointContent,
  theirs: PointContent,
): PointField[] {
  const baseFields = indexFields(base.fields);
  const theirAdditions = theirs.fields.filter(({id}) => !baseFields.has(id));
  return mine.fields.map(field => {
    const theirField = findFieldOfKind(theirAdditions, field);
    return theirField && !baseFields.has(field.id)
      ? {...theirField, value: field.value ?? theirField.value}
      : field;
  });
}

/**
 * Applies the changes from `base` to `mine` on top of `theirs`. My value wins
 * each conflict, and whatever only they changed survives.
 */
export function mergePointContent(
  base: PointContent,
  mine: PointContent,
  theirs: PointContent,
): MergeResult {
  const baseFields = indexFields(base.fields);
  const myFields = indexFields(adoptTheirIds(base, mine, theirs));
  const theirFields = indexFields(theirs.fields);
  const conflicts: ValueConflict[] = [];

  function recordConflict(baseValue: unknown, conflict: ValueConflict): void {
    if (
      !areValuesEqual(conflict.theirs, baseValue) &&
      !areValuesEqual(conflict.theirs, conflict.mine)
    ) {
      conflicts.push(conflict);
    }
  }

  /** Merges the point's name, or a label. `caption` names it in a conflict. */
  function mergeText(
    caption: string,
    texts: {base: string; mine: string; theirs: string},
  ): string {
    const {base: baseText, ...sides} = texts;
    if (sides.mine === baseText) {
      return sides.theirs;
    }
    recordConflict(baseText, {label: caption, type: 'text', ...sides});
    return sides.mine;
  }

  function mergeValue(
    baseValue: FieldValue | undefined,
    {label, type, value: myValue}: PointField,
    theirValue: FieldValue | undefined,
  ): FieldValue {
    if (theirValue !== undefined && areValuesEqual(myValue, baseValue)) {
      return theirValue;
    }
    recordConflict(baseValue, {label, type, mine: myValue, theirs: theirValue});
    return [baseValue, myValue].some(Array.isArray)
      ? mergeMediaIds(
          toIdList(baseValue),
          toIdList(myValue),
          toIdList(theirValue),
        )
      : myValue;
  }

  function mergeField(id: string): PointField | undefined {
    const baseField = baseFields.get(id);
    const myField = myFields.get(id);
    const theirField = theirFields.get(id);
    if (areFieldsEqual(myField, baseField)) {
      return theirField;
    }
    if (!myField) {
      const {label, type, value} = baseField!;
      const sides = {mine: undefined, theirs: theirField?.value};
      recordConflict(value, {label, type, ...sides});
      return undefined;
    }
    const label =
      baseField && theirField
        ? mergeText(`Label of “${baseField.label}”`, {
            base: baseField.label,
            mine: myField.label,
            theirs: theirField.label,
          })
        : myField.label;
    const value = mergeValue(baseField?.value, myField, theirField?.value);
    return {...myField, label, value};
  }

  const name = mergeText('Name', {
    base: base.name,
    mine: mine.name,
    theirs: theirs.name,
  });
  const orderedIds = isOrderChanged(base, mine)
    ? new Set([...myFields.keys(), ...theirFields.keys()])
    : new Set([...theirFields.keys(), ...myFields.keys()]);
  const fields = [...orderedIds].flatMap(id => mergeField(id) ?? []);
  return {merged: {name, fields}, conflicts};
}
