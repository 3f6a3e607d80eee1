import type {Hono} from 'hono';
import type {Schemas} from '../../../src/types/api';
import {findRole, listGrants} from '../access';
import {requireFound} from '../errors';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {getUserSummary} from './users';

/** Returns what `userId` may sync from `ownerId`, or null when that is nothing. */
function findScope(state: State, userId: string, ownerId: string) {
  const grants = listGrants(state, ownerId, userId);
  if (ownerId !== userId && grants.length === 0) {
    return null;
  }
  const changes = [
    ...[...state.points.values()].map(({point, revision}) => ({
      id: point.id,
      ownerId: point.ownerId,
      revision,
      point,
    })),
    ...[...state.tombstones.values()].map(item => ({...item, point: null})),
  ]
    .filter(item => item.ownerId === ownerId && findRole(state, userId, item))
    .sort((first, second) => first.revision - second.revision);
  const key = [state.epoch, ...grants.map(({id, role}) => id + role)].join();
  return {grants, changes, key, revision: changes.at(-1)?.revision ?? 0};
}

function readSyncPage(
  state: State,
  userId: string,
  ownerId: string,
  cursor: string | undefined,
): Schemas['SyncPage'] {
  const scope = requireFound(findScope(state, userId, ownerId));
  const [cursorKey, cursorRevision] = cursor?.split('@') ?? [scope.key, 0];
  const isReset =
    cursorKey !== scope.key || Number(cursorRevision) > scope.revision;
  const startRevision = isReset ? 0 : Number(cursorRevision);
  const pendingChanges = scope.changes.filter(
    ({point, revision}) =>
      revision > startRevision && (point || (cursor && !isReset)),
  );
  const changes = pendingChanges.slice(0, state.syncPageSize);
  const hasMore = changes.length < pendingChanges.length;
  const role = findRole(state, userId, {id: null, ownerId});
  const pointRoles = scope.grants
    .map(({pointId: id}) => [id, findRole(state, userId, {id, ownerId})])
    .filter(([, pointRole]) => pointRole !== role);
  const endRevision = hasMore ? changes.at(-1)?.revision : scope.revision;
  return {
    points: changes.flatMap(change => change.point ?? []),
    removedIds: changes.flatMap(change => (change.point ? [] : change.id)),
    role,
    pointRoles: Object.fromEntries(pointRoles),
    syncCursor: `${scope.key}@${endRevision}`,
    hasMore,
    isReset,
  };
}

export function addSyncRoutes(app: Hono, state: State): void {
  app.get('/owners', context => {
    const userId = getCallerId(state, context);
    const ownerIds = [...new Set([userId, ...state.users.keys()])];
    const items = ownerIds.flatMap((id): Schemas['Owner'][] => {
      const scope = findScope(state, userId, id);
      const {displayName} = getUserSummary(state, id);
      return scope
        ? [{id, displayName, syncCursor: `${scope.key}@${scope.revision}`}]
        : [];
    });
    return context.json({items});
  });

  app.get('/owners/:id/points', context => {
    const userId = getCallerId(state, context);
    const ownerId = context.req.param('id');
    const cursor = context.req.query('cursor');
    return context.json(readSyncPage(state, userId, ownerId, cursor));
  });
}
