import type {Point} from '../../src/types/api';
import {getAudienceIds} from './access';
import {publishEvent} from './events';
import {recordChanges} from './routes/history';
import type {State} from './state';

export interface PointRecord {
  point: Point;
  revision: number;
  updatedById: string;
}

export interface Tombstone {
  id: string;
  ownerId: string;
  revision: number;
}

function publishPointChange(state: State, point: Point): void {
  publishEvent(state, getAudienceIds(state, point), {
    type: 'points_changed',
    ownerId: point.ownerId,
    pointId: point.id,
  });
}

/** Inserts or replaces a point, with its history, revision and event. */
export function savePoint(state: State, point: Point, authorId: string): void {
  recordChanges(state, state.points.get(point.id)?.point, point, authorId);
  const revision = ++state.lastRevision;
  state.points.set(point.id, {point, revision, updatedById: authorId});
  publishPointChange(state, point);
}

export function removePoint(state: State, point: Point): void {
  const {id, ownerId} = point;
  publishPointChange(state, point);
  state.points.delete(id);
  state.tombstones.set(id, {id, ownerId, revision: ++state.lastRevision});
  for (const share of state.shares.values()) {
    if (share.pointId === id) {
      state.shares.delete(share.id);
    }
  }
}
