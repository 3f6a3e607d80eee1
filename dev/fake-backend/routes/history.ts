import type {Hono} from 'hono';
import {isDeepStrictEqual} from 'node:util';
import type {Point, PointField, Schemas} from '../../../src/types/api';
import {requirePoint} from '../access';
import {selectPage} from '../pagination';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {findUserSummary} from './users';

type PointChange = Schemas['PointChange'];
type ChangeFields = Pick<PointChange, 'kind'> & Partial<PointChange>;

export interface ChangeRecord extends Omit<PointChange, 'author'> {
  pointId: string;
  authorId: string;
}

function buildFieldChange(
  kind: PointChange['kind'],
  field: PointField,
  ...values: PointField['value'][]
): ChangeFields {
  const [oldValue, newValue] = values.map(value =>
    Array.isArray(value) ? String(value.length) : value,
  );
  return {kind, label: field.label, fieldType: field.type, oldValue, newValue};
}

function getSpotPosition({geometry}: Point) {
  return geometry.type === 'Point' ? geometry.coordinates : null;
}

function* findChanges(oldPoint: Point, point: Point): Generator<ChangeFields> {
  if (point.name !== oldPoint.name) {
    yield {kind: 'renamed', oldValue: oldPoint.name, newValue: point.name};
  }
  if (!isDeepStrictEqual(point.geometry, oldPoint.geometry)) {
    yield {
      kind: 'geometry_changed',
      oldAreaM2: oldPoint.areaM2,
      newAreaM2: point.areaM2,
      oldPosition: getSpotPosition(oldPoint),
      newPosition: getSpotPosition(point),
    };
  }
  for (const field of point.fields) {
    const old = oldPoint.fields.find(({id}) => id === field.id);
    if (!old) {
      yield buildFieldChange('field_added', field, null, field.value);
      continue;
    }
    if (field.label !== old.label) {
      yield buildFieldChange('field_renamed', field, old.label, field.label);
    }
    if (String(field.value) !== String(old.value)) {
      yield buildFieldChange('field_changed', field, old.value, field.value);
    }
  }
  for (const old of oldPoint.fields) {
    if (!point.fields.some(({id}) => id === old.id)) {
      yield buildFieldChange('field_deleted', old, old.value, null);
    }
  }
}

export function recordChanges(
  state: State,
  oldPoint: Point | undefined,
  point: Point,
  authorId: string,
): void {
  const changes: Iterable<ChangeFields> = oldPoint
    ? findChanges(oldPoint, point)
    : [{kind: 'created', newValue: point.name}];
  for (const change of changes) {
    state.pointChanges.push({
      id: state.pointChanges.length + 1,
      pointId: point.id,
      authorId,
      version: point.version,
      changedAt: point.updatedAt,
      label: null,
      fieldType: null,
      oldValue: null,
      newValue: null,
      oldAreaM2: null,
      newAreaM2: null,
      oldPosition: null,
      newPosition: null,
      ...change,
    });
  }
}

export function addHistoryRoutes(app: Hono, state: State): void {
  app.get('/points/:id/history', context => {
    const userId = getCallerId(state, context);
    const requestedId = context.req.param('id');
    requirePoint(state, userId, requestedId, 'editor');
    const changes = state.pointChanges.flatMap(
      ({pointId, authorId, ...change}): PointChange[] =>
        pointId === requestedId
          ? [{...change, author: findUserSummary(state, authorId)}]
          : [],
    );
    return context.json(selectPage(context, changes.reverse()));
  });
}
