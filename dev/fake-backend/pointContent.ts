import {isMatch} from 'date-fns/isMatch';
import type {
  Point,
  PointCreate,
  PointField,
  PointUpdate,
} from '../../src/types/api';
import {createOutline, measureOutline} from '../../src/utils/sketch/outline';
import {createValidationError} from './errors';
import {parseText} from './validation';

const DECIMAL_PATTERN = /^-?\d{1,18}(\.\d{1,9}0*)?$/;

function measureGeometry(geometry: Point['geometry']): number | null {
  return geometry.type === 'Point'
    ? null
    : measureOutline(createOutline(geometry)).areaM2;
}

function parseValue(path: string, {type, value}: PointField) {
  if (typeof value !== 'string') {
    return value?.length ? value : null;
  }
  const text = parseText(path, value, 0, 10_000);
  if (text === '' || type === 'text') {
    return text || null;
  }
  if (type === 'number' && DECIMAL_PATTERN.test(text)) {
    return text.includes('.') ? text.replace(/\.?0*$/, '') : text;
  }
  if (type === 'date' && isMatch(text, 'yyyy-MM-dd')) {
    return text;
  }
  throw createValidationError(path, `This is not a valid ${type}.`);
}

function mergeFields(
  storedFields: PointField[],
  {fields = [], deletedFieldIds = [], fieldOrder = []}: Partial<PointUpdate>,
): PointField[] {
  const fieldsById = new Map(storedFields.map(field => [field.id, field]));
  deletedFieldIds.forEach(id => fieldsById.delete(id));
  const labelKeys = [...fieldsById.values()]
    .filter(stored => !fields.some(field => field.id === stored.id))
    .map(stored => stored.label.toLowerCase());
  fields.forEach((field, index) => {
    const labelPath = `fields.${index}.label`;
    const label = parseText(labelPath, field.label, 1, 40);
    if (labelKeys.includes(label.toLowerCase())) {
      throw createValidationError(labelPath, 'Another item has this label.');
    }
    labelKeys.push(label.toLowerCase());
    const value = parseValue(`fields.${index}.value`, field);
    fieldsById.set(field.id, {...field, label, value});
  });
  const orderedIds = new Set([...fieldOrder, ...fieldsById.keys()]);
  return [...orderedIds].flatMap(id => fieldsById.get(id) ?? []);
}

export function buildPoint(ownerId: string, body: PointCreate): Point {
  const createdAt = new Date().toISOString();
  return {
    id: body.id,
    ownerId,
    kind: body.geometry.type === 'Point' ? 'spot' : 'area',
    name: parseText('name', body.name, 1, 80),
    geometry: body.geometry,
    areaM2: measureGeometry(body.geometry),
    version: 1,
    createdAt,
    updatedAt: createdAt,
    fields: mergeFields([], {fields: body.fields}),
  };
}

export function applyUpdate(point: Point, body: PointUpdate): Point {
  const geometry = body.geometry ?? point.geometry;
  return {
    ...point,
    name: parseText('name', body.name ?? point.name, 1, 80),
    geometry,
    areaM2: measureGeometry(geometry),
    version: point.version + 1,
    updatedAt: new Date().toISOString(),
    fields: mergeFields(point.fields, body),
  };
}
