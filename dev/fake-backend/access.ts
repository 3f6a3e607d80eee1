import type {Role} from '../../src/types/api';
import {createForbiddenError, requireFound} from './errors';
import type {PointRecord} from './pointStorage';
import type {ShareRecord} from './routes/shares';
import type {State} from './state';

const ROLES_BY_RANK: Role[] = ['owner', 'editor', 'viewer'];

export function getGranteeIds(state: State, share: ShareRecord): string[] {
  return share.granteeUserId
    ? [share.granteeUserId]
    : [...(state.groups.get(share.granteeGroupId ?? '')?.memberIds ?? [])];
}

/** Returns the shares of `ownerId` that reach `userId`, directly or through a group. */
export function listGrants(state: State, ownerId: string, userId: string) {
  return [...state.shares.values()].filter(
    share =>
      share.ownerId === ownerId && getGranteeIds(state, share).includes(userId),
  );
}

/** Returns the role on one point of the owner, or on all of them when `id` is null. */
export function findRole(
  state: State,
  userId: string,
  {id, ownerId}: {id: string | null; ownerId: string},
): Role | null {
  if (ownerId === userId) {
    return 'owner';
  }
  const roles: Role[] = listGrants(state, ownerId, userId)
    .filter(share => share.pointId === null || share.pointId === id)
    .map(share => share.role);
  return ROLES_BY_RANK.find(role => roles.includes(role)) ?? null;
}

export function listVisiblePoints(state: State, userId: string): PointRecord[] {
  return [...state.points.values()].filter(({point}) =>
    findRole(state, userId, point),
  );
}

/** Returns everyone who can see the point. */
export function getAudienceIds(
  state: State,
  point: {id: string; ownerId: string},
): string[] {
  return [...state.users.keys()].filter(id => findRole(state, id, point));
}

/** Answers 404 when the point is not visible, and 403 below `minimumRole`. */
export function requirePoint(
  state: State,
  userId: string,
  pointId: string,
  minimumRole: Role = 'viewer',
) {
  const record = requireFound(state.points.get(pointId));
  const role = requireFound(findRole(state, userId, record.point));
  if (ROLES_BY_RANK.indexOf(role) > ROLES_BY_RANK.indexOf(minimumRole)) {
    throw createForbiddenError(`act as ${minimumRole}`);
  }
  return {...record, role};
}
