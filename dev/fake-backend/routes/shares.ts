import type {Context, Hono} from 'hono';
import type {Schemas} from '../../../src/types/api';
import {getGranteeIds, requirePoint} from '../access';
import {createValidationError, requireFound} from '../errors';
import {publishEvent} from '../events';
import {claimId} from '../idempotency';
import {selectPage} from '../pagination';
import {areFriends} from '../relationships';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {findUserSummary} from './users';

export type ShareRecord = Omit<
  Schemas['Share'],
  'granteeUser' | 'granteeGroup' | 'pointName'
>;

export function serializeShare(
  state: State,
  share: ShareRecord,
): Schemas['Share'] {
  const group = state.groups.get(share.granteeGroupId ?? '');
  return {
    ...share,
    granteeUser: findUserSummary(state, share.granteeUserId),
    granteeGroup: group ? {id: group.id, name: group.name} : null,
    pointName: state.points.get(share.pointId ?? '')?.point.name ?? null,
  };
}

export function listShares(state: State, ownerId: string): ShareRecord[] {
  return [...state.shares.values()].filter(share => share.ownerId === ownerId);
}

export function listDirectShares(
  state: State,
  ownerId: string,
  userId: string,
) {
  return listShares(state, ownerId).filter(
    share => share.granteeUserId === userId,
  );
}

export function publishShareChange(
  state: State,
  ownerId: string,
  granteeIds: string[],
): void {
  publishEvent(state, [ownerId, ...granteeIds], {
    type: 'shares_changed',
    ownerId,
  });
}

export function removeShare(state: State, share: ShareRecord): void {
  state.shares.delete(share.id);
  publishShareChange(state, share.ownerId, getGranteeIds(state, share));
}

/** Replaces the grantee's share of the same points. */
export function saveShare(state: State, share: ShareRecord): void {
  const replacedShare = listShares(state, share.ownerId).find(
    other =>
      other.id !== share.id &&
      other.granteeUserId === share.granteeUserId &&
      other.granteeGroupId === share.granteeGroupId &&
      other.pointId === share.pointId,
  );
  state.shares.delete(replacedShare?.id ?? '');
  state.shares.set(share.id, share);
  publishShareChange(state, share.ownerId, getGranteeIds(state, share));
}

function checkShare(state: State, share: ShareRecord): void {
  const {ownerId, pointId, granteeUserId, granteeGroupId} = share;
  if (pointId) {
    requirePoint(state, ownerId, pointId, 'owner');
  }
  if (granteeGroupId && !granteeUserId) {
    if (state.groups.get(granteeGroupId)?.ownerId !== ownerId) {
      throw createValidationError('granteeGroupId', 'Choose your own group.');
    }
  } else if (
    granteeGroupId ||
    !areFriends(state, ownerId, granteeUserId ?? '')
  ) {
    throw createValidationError('granteeUserId', 'Choose one friend.');
  }
}

function requireShare(state: State, context: Context): ShareRecord {
  const shares = listShares(state, getCallerId(state, context));
  return requireFound(shares.find(({id}) => id === context.req.param('id')));
}

export function addShareRoutes(app: Hono, state: State): void {
  app.get('/shares', context => {
    const userId = getCallerId(state, context);
    const pointId = context.req.query('pointId');
    if (pointId) {
      requirePoint(state, userId, pointId, 'owner');
    }
    const items = listShares(state, userId)
      .filter(share => !pointId || (share.pointId ?? pointId) === pointId)
      .map(share => serializeShare(state, share));
    return context.json(selectPage(context, items));
  });

  app.post('/shares', async context => {
    const ownerId = getCallerId(state, context);
    const body = await context.req.json<Schemas['ShareCreate']>();
    const share: ShareRecord = {
      ownerId,
      role: 'viewer',
      granteeUserId: null,
      granteeGroupId: null,
      pointId: null,
      createdAt: new Date().toISOString(),
      ...body,
    };
    checkShare(state, share);
    const existingShare = claimId(state, state.shares, ownerId, body);
    if (!existingShare) {
      saveShare(state, share);
    }
    return context.json(serializeShare(state, existingShare ?? share), 201);
  });

  app.patch('/shares/:id', async context => {
    const {role} = await context.req.json<Schemas['ShareUpdate']>();
    const share = {...requireShare(state, context), role};
    saveShare(state, share);
    return context.json(serializeShare(state, share));
  });

  app.delete('/shares/:id', context => {
    removeShare(state, requireShare(state, context));
    return context.body(null, 204);
  });
}
