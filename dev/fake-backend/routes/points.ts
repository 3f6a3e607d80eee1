import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {Hono} from 'hono';
import type {
  Point,
  PointCreate,
  PointDetail,
  PointUpdate,
} from '../../../src/types/api';
import {listVisiblePoints, requirePoint} from '../access';
import {HttpError} from '../errors';
import {claimId} from '../idempotency';
import {checkFieldMedia} from '../mediaReferences';
import {applyUpdate, buildPoint} from '../pointContent';
import {removePoint, savePoint} from '../pointStorage';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {findUserSummary} from './users';

function findParentAreaId(state: State, userId: string, {geometry}: Point) {
  if (geometry.type !== 'Point') {
    return null;
  }
  const [smallestArea] = listVisiblePoints(state, userId)
    .map(record => record.point)
    .filter(
      area =>
        area.geometry.type !== 'Point' &&
        booleanPointInPolygon(geometry.coordinates, area.geometry),
    )
    .sort((first, second) => first.areaM2! - second.areaM2!);
  return smallestArea?.id ?? null;
}

function getPointDetail(
  state: State,
  userId: string,
  pointId: string,
): PointDetail {
  const {point, role, updatedById} = requirePoint(state, userId, pointId);
  return {
    ...point,
    role,
    parentAreaId: findParentAreaId(state, userId, point),
    updatedBy: findUserSummary(state, updatedById),
  };
}

export function addPointRoutes(app: Hono, state: State): void {
  app.post('/points', async context => {
    const userId = getCallerId(state, context);
    const body = await context.req.json<PointCreate>();
    const point = buildPoint(userId, body);
    checkFieldMedia(state, userId, body.id, body.fields);
    if (!claimId(state, state.points, userId, body)) {
      savePoint(state, point, userId);
    }
    return context.json(getPointDetail(state, userId, body.id), 201);
  });

  app.get('/points/:id', context => {
    const userId = getCallerId(state, context);
    return context.json(getPointDetail(state, userId, context.req.param('id')));
  });

  app.patch('/points/:id', async context => {
    const userId = getCallerId(state, context);
    const pointId = context.req.param('id');
    const body = await context.req.json<PointUpdate>();
    const minimumRole = body.geometry ? 'owner' : 'editor';
    const {point} = requirePoint(state, userId, pointId, minimumRole);
    if (body.version !== point.version) {
      const message = `The stored version is ${point.version}.`;
      throw new HttpError(409, 'version_conflict', message);
    }
    checkFieldMedia(state, userId, pointId, body.fields);
    savePoint(state, applyUpdate(point, body), userId);
    return context.json(getPointDetail(state, userId, pointId));
  });

  app.delete('/points/:id', context => {
    const userId = getCallerId(state, context);
    const pointId = context.req.param('id');
    removePoint(state, requirePoint(state, userId, pointId, 'owner').point);
    return context.body(null, 204);
  });
}
