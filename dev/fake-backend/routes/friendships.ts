import type {Context, Hono} from 'hono';
import {randomUUID} from 'node:crypto';
import type {Schemas} from '../../../src/types/api';
import {
  createForbiddenError,
  createValidationError,
  requireFound,
} from '../errors';
import {publishEvent} from '../events';
import {selectPage} from '../pagination';
import {
  findFriendship,
  getParticipantIds,
  listFriendships,
} from '../relationships';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {listMemberGroups, removeMember} from './groups';
import {listDirectShares, removeShare, serializeShare} from './shares';
import {getUserSummary} from './users';

export type FriendshipRecord = Omit<Schemas['Friendship'], 'user'>;

function getOtherUserId(friendship: FriendshipRecord, userId: string): string {
  const {requesterId, addresseeId} = friendship;
  return requesterId === userId ? addresseeId : requesterId;
}

export function serializeFriendship(
  state: State,
  friendship: FriendshipRecord,
  userId: string,
): Schemas['Friendship'] {
  const user = getUserSummary(state, getOtherUserId(friendship, userId));
  return {...friendship, user};
}

function publishChange(state: State, friendship: FriendshipRecord): void {
  publishEvent(state, getParticipantIds(friendship), {
    type: 'friendships_changed',
  });
}

function requireFriendship(state: State, context: Context) {
  const userId = getCallerId(state, context);
  const friendship = requireFound(
    state.friendships.get(context.req.param('id')!),
  );
  requireFound(getParticipantIds(friendship).includes(userId));
  return {userId, friendId: getOtherUserId(friendship, userId), friendship};
}

export function removeFriendship(state: State, friendship: FriendshipRecord) {
  for (const ownerId of getParticipantIds(friendship)) {
    const granteeId = getOtherUserId(friendship, ownerId);
    for (const share of listDirectShares(state, ownerId, granteeId)) {
      removeShare(state, share);
    }
    for (const group of listMemberGroups(state, ownerId, granteeId)) {
      removeMember(state, group, granteeId);
    }
  }
  state.friendships.delete(friendship.id);
  publishChange(state, friendship);
}

function requestFriendship(state: State, userId: string, addresseeId: string) {
  if (addresseeId === userId) {
    throw createValidationError('addresseeId', 'You cannot add yourself.');
  }
  requireFound(state.users.get(addresseeId));
  const existing = findFriendship(state, userId, addresseeId);
  if (existing?.addresseeId === userId) {
    existing.status = 'accepted';
  }
  const friendship = existing ?? {
    id: randomUUID(),
    requesterId: userId,
    addresseeId,
    status: 'pending',
    createdAt: new Date().toISOString(),
  };
  state.friendships.set(friendship.id, friendship);
  publishChange(state, friendship);
  return friendship;
}

export function addFriendshipRoutes(app: Hono, state: State): void {
  app.get('/friendships', context => {
    const userId = getCallerId(state, context);
    const items = listFriendships(state, userId)
      .map(friendship => serializeFriendship(state, friendship, userId))
      .sort((first, second) =>
        first.user.displayName.localeCompare(second.user.displayName),
      );
    return context.json(selectPage(context, items));
  });

  app.post('/friendships', async context => {
    const userId = getCallerId(state, context);
    const body = await context.req.json<Schemas['FriendshipCreate']>();
    const friendship = requestFriendship(state, userId, body.addresseeId);
    return context.json(serializeFriendship(state, friendship, userId), 201);
  });

  app.patch('/friendships/:id', async context => {
    const {userId, friendship} = requireFriendship(state, context);
    const {status} = await context.req.json<Schemas['FriendshipUpdate']>();
    if (friendship.addresseeId !== userId) {
      throw createForbiddenError('answer their own request');
    }
    if (friendship.status !== 'pending' && friendship.status !== status) {
      throw createValidationError('status', 'This request was answered.');
    }
    friendship.status = status;
    publishChange(state, friendship);
    return context.json(serializeFriendship(state, friendship, userId));
  });

  app.get('/friendships/:id/removal-impact', context => {
    const {userId, friendId} = requireFriendship(state, context);
    const listShares = (ownerId: string, granteeId: string) =>
      listDirectShares(state, ownerId, granteeId).map(share =>
        serializeShare(state, share),
      );
    const listGroups = (ownerId: string, memberId: string) =>
      listMemberGroups(state, ownerId, memberId).map(({id, name}) => ({
        id,
        name,
      }));
    return context.json<Schemas['FriendRemovalImpact']>({
      givenShares: listShares(userId, friendId),
      receivedShares: listShares(friendId, userId),
      ownGroups: listGroups(userId, friendId),
      joinedGroups: listGroups(friendId, userId),
    });
  });

  app.delete('/friendships/:id', context => {
    removeFriendship(state, requireFriendship(state, context).friendship);
    return context.body(null, 204);
  });
}
