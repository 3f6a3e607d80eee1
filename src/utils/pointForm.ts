import type {PointField} from '../types/api';
import type {Attachment, MediaItem} from '../types/media';
import {parseDecimalInput} from './decimalInput';
import type {DecimalSeparator} from './formatting';
import {getMediaId, isAttachment, replaceAttachment} from './mediaItems';
import {areValuesEqual, type PointContent} from './pointChanges';
import {findFieldOfKind, MAX_POINT_NAME_LENGTH} from './pointRules';
import {normalizeText} from './text';
import {findTextError} from './validation';

const MAX_TEXT_VALUE_LENGTH = 10_000;

export type FieldDefinition = Omit<PointField, 'value'>;

/** What the user entered for a field: text as typed, or media. */
export type FieldInput = string | MediaItem[];

export interface PointFormValues {
  name: string;
  fields: FieldDefinition[];
  /** By field id. */
  inputs: Record<string, FieldInput>;
}

export interface PointFormErrors {
  name?: string;
  /** By field id. */
  inputs?: Record<string, string>;
}

/** An empty input is '' for every field type. */
export function toMediaItems(input: FieldInput): MediaItem[] {
  return Array.isArray(input) ? input : [];
}

function createFieldInput(
  {type, value}: Pick<PointField, 'type' | 'value'>,
  separator: DecimalSeparator,
): FieldInput {
  return type === 'number' && typeof value === 'string'
    ? value.replace('.', separator)
    : (value ?? '');
}

export function createFormValues(
  {name, fields}: PointContent,
  separator: DecimalSeparator,
): PointFormValues {
  return {
    name,
    fields: fields.map(({id, label, type}) => ({id, label, type})),
    inputs: Object.fromEntries(
      fields.map(field => [field.id, createFieldInput(field, separator)]),
    ),
  };
}

function parseFieldInput(
  {type}: FieldDefinition,
  input: FieldInput,
  separator: DecimalSeparator,
): {value: PointField['value']} | {error: string} {
  if (Array.isArray(input)) {
    return {value: input.length > 0 ? input.map(getMediaId) : null};
  }
  if (type === 'number') {
    return parseDecimalInput(input, separator);
  }
  const error = findTextError(input, {maxLength: MAX_TEXT_VALUE_LENGTH});
  return error ? {error} : {value: normalizeText(input) || null};
}

/** Converts the form to API values. `content` is complete only when `errors` is empty. */
export function parseFormValues(
  values: PointFormValues,
  separator: DecimalSeparator,
): {content: PointContent; errors: PointFormErrors} {
  const errors: PointFormErrors = {};
  const fields: PointField[] = [];
  for (const field of values.fields) {
    const input = values.inputs[field.id] ?? '';
    const result = parseFieldInput(field, input, separator);
    if ('error' in result) {
      errors.inputs = {...errors.inputs, [field.id]: result.error};
    } else {
      fields.push({...field, value: result.value});
    }
  }
  const nameError = findTextError(values.name, {
    maxLength: MAX_POINT_NAME_LENGTH,
    requiredMessage: 'Enter a name.',
  });
  if (nameError) {
    errors.name = nameError;
  }
  return {content: {name: normalizeText(values.name), fields}, errors};
}

/** Converts the server's `fields.<index>.…` paths, which index `sentFields`, to form errors. */
export function convertServerErrors(
  fieldErrors: Record<string, string>,
  sentFields: {id: string}[],
): PointFormErrors {
  const errors: PointFormErrors = {};
  for (const [path, message] of Object.entries(fieldErrors)) {
    const [property, index] = path.split('.');
    const field = property === 'fields' ? sentFields[Number(index)] : undefined;
    if (field) {
      errors.inputs = {...errors.inputs, [field.id]: message};
    } else if (property === 'name') {
      errors.name = message;
    }
  }
  return errors;
}

/** Returns the fields whose input differs from `initialValues`, new ones included. */
export function listEditedFields(
  initialValues: PointFormValues,
  values: PointFormValues,
): FieldDefinition[] {
  return values.fields.filter(
    ({id}) => !areValuesEqual(values.inputs[id], initialValues.inputs[id]),
  );
}

/** Saved media belongs to its point, so only attachments move. They join the target's media. */
export function moveInput(
  input: FieldInput = '',
  targetInput: FieldInput = '',
): FieldInput {
  if (!Array.isArray(input) && !Array.isArray(targetInput)) {
    return input;
  }
  return [
    ...toMediaItems(targetInput),
    ...toMediaItems(input).filter(isAttachment),
  ];
}

/** Enters `fields` of `source` into `target`, in its items of the same label and type or in new ones. */
export function copyFieldInputs(
  fields: FieldDefinition[],
  source: PointFormValues,
  target: PointFormValues,
): PointFormValues {
  const result = {
    ...target,
    fields: [...target.fields],
    inputs: {...target.inputs},
  };
  for (const field of fields) {
    const match = findFieldOfKind(target.fields, field);
    if (!match) {
      result.fields.push(field);
    }
    const {id} = match ?? field;
    result.inputs[id] = moveInput(source.inputs[field.id], target.inputs[id]);
  }
  return result;
}

export function addFormField(
  values: PointFormValues,
  field: FieldDefinition,
): PointFormValues {
  return {
    ...values,
    fields: [...values.fields, field],
    inputs: {...values.inputs, [field.id]: ''},
  };
}

export function renameFormField(
  values: PointFormValues,
  fieldId: string,
  label: string,
): PointFormValues {
  const fields = values.fields.map(field =>
    field.id === fieldId ? {...field, label} : field,
  );
  return {...values, fields};
}

export function removeFormField(
  values: PointFormValues,
  fieldId: string,
): PointFormValues {
  const {[fieldId]: _removed, ...inputs} = values.inputs;
  const fields = values.fields.filter(field => field.id !== fieldId);
  return {...values, fields, inputs};
}

export function listFormAttachments({
  fields,
  inputs,
}: PointFormValues): Attachment[] {
  return fields
    .flatMap(({id}) => toMediaItems(inputs[id] ?? ''))
    .filter(isAttachment);
}

export function replaceFormAttachment(
  values: PointFormValues,
  attachment: Attachment,
): PointFormValues {
  const entries = Object.entries(values.inputs).map(([id, input]) => [
    id,
    Array.isArray(input) ? replaceAttachment(input, attachment) : input,
  ]);
  return {...values, inputs: Object.fromEntries(entries)};
}

/** Names the first invalid input, which may be scrolled out of view, and counts the others. */
export function describeInvalidInputs(
  {fields}: PointFormValues,
  errors: PointFormErrors,
): string {
  const [firstName, ...otherNames] = [
    ...(errors.name ? ['the name'] : []),
    ...fields
      .filter(({id}) => errors.inputs?.[id])
      .map(({label}) => `“${label}”`),
  ];
  return otherNames.length > 0
    ? `${firstName} and ${otherNames.length} more`
    : (firstName ?? 'the items');
}
