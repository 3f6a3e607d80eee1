import type {Point, Role} from '../../types/api';
import type {CachedPoint} from '../../types/point';
import {buildPointSearchKeys} from '../../utils/search/pointSearch';
import type {SyncPage} from '../api/owners';

const ROLES_BY_RANK: Role[] = ['owner', 'editor', 'viewer'];

/** Builds what the cache stores for a point. Every cached point passes through here once. */
export function toCachedPoint(point: Point, role: Role): CachedPoint {
  // With the spread first, V8 gives each point its own hidden class, which slows every read.
  return {role, searchKeys: buildPointSearchKeys(point), ...point};
}

/** Gives each point of `page` the higher of the owner-wide role and its own. */
export function listPagePoints(page: SyncPage): CachedPoint[] {
  return page.points.map(point => {
    const pointRole = page.pointRoles[point.id];
    const role = ROLES_BY_RANK.find(
      candidate => candidate === page.role || candidate === pointRole,
    );
    return toCachedPoint(point, role ?? 'viewer');
  });
}
