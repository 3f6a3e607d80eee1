import type {Context, Hono} from 'hono';
import type {Schemas} from '../../../src/types/api';
import {
  createForbiddenError,
  createValidationError,
  requireFound,
} from '../errors';
import {publishEvent} from '../events';
import {claimId} from '../idempotency';
import {selectPage} from '../pagination';
import {areFriends} from '../relationships';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {parseText} from '../validation';
import {listShares, publishShareChange, removeShare} from './shares';
import {getUserSummary} from './users';

export interface GroupRecord {
  id: string;
  ownerId: string;
  name: string;
  memberIds: Set<string>;
  createdAt: string;
}

function listGroupShares(state: State, group: GroupRecord) {
  return listShares(state, group.ownerId).filter(
    share => share.granteeGroupId === group.id,
  );
}

function serializeGroup(state: State, group: GroupRecord): Schemas['Group'] {
  const {memberIds, ...fields} = group;
  const share = listGroupShares(state, group).find(({pointId}) => !pointId);
  return {
    ...fields,
    owner: getUserSummary(state, group.ownerId),
    members: [...memberIds].map(id => getUserSummary(state, id)),
    role: share?.role ?? null,
    shareId: share?.id ?? null,
  };
}

export function listVisibleGroups(state: State, userId: string): GroupRecord[] {
  return [...state.groups.values()].filter(
    group => group.ownerId === userId || group.memberIds.has(userId),
  );
}

export function listMemberGroups(
  state: State,
  ownerId: string,
  userId: string,
) {
  return listVisibleGroups(state, userId).filter(
    group => group.ownerId === ownerId,
  );
}

function publishChange(state: State, {ownerId, memberIds}: GroupRecord): void {
  publishEvent(state, [ownerId, ...memberIds], {
    type: 'groups_changed',
    ownerId,
  });
}

export function removeMember(state: State, group: GroupRecord, userId: string) {
  publishChange(state, group);
  group.memberIds.delete(userId);
  publishShareChange(state, group.ownerId, [userId]);
}

export function removeGroup(state: State, group: GroupRecord): void {
  listGroupShares(state, group).forEach(share => removeShare(state, share));
  state.groups.delete(group.id);
  publishChange(state, group);
}

function requireGroup(state: State, context: Context): GroupRecord {
  const groups = listVisibleGroups(state, getCallerId(state, context));
  return requireFound(groups.find(({id}) => id === context.req.param('id')));
}

function requireOwnGroup(state: State, context: Context): GroupRecord {
  const group = requireGroup(state, context);
  if (group.ownerId !== getCallerId(state, context)) {
    throw createForbiddenError("change another owner's group");
  }
  return group;
}

export function addGroupRoutes(app: Hono, state: State): void {
  app.get('/groups', context => {
    const groups = listVisibleGroups(state, getCallerId(state, context));
    const items = groups.map(group => serializeGroup(state, group));
    return context.json(selectPage(context, items));
  });

  app.post('/groups', async context => {
    const ownerId = getCallerId(state, context);
    const body = await context.req.json<Schemas['GroupCreate']>();
    const name = parseText('name', body.name, 1, 40);
    const group = claimId(state, state.groups, ownerId, body) ?? {
      id: body.id,
      ownerId,
      name,
      memberIds: new Set(),
      createdAt: new Date().toISOString(),
    };
    state.groups.set(group.id, group);
    publishChange(state, group);
    return context.json(serializeGroup(state, group), 201);
  });

  app.get('/groups/:id', context =>
    context.json(serializeGroup(state, requireGroup(state, context))),
  );

  app.patch('/groups/:id', async context => {
    const group = requireOwnGroup(state, context);
    const {name} = await context.req.json<Schemas['GroupUpdate']>();
    group.name = parseText('name', name, 1, 40);
    publishChange(state, group);
    return context.json(serializeGroup(state, group));
  });

  app.delete('/groups/:id', context => {
    removeGroup(state, requireOwnGroup(state, context));
    return context.body(null, 204);
  });

  app.put('/groups/:id/members/:userId', context => {
    const group = requireOwnGroup(state, context);
    const memberId = context.req.param('userId');
    if (!areFriends(state, group.ownerId, memberId)) {
      throw createValidationError('userId', 'Only friends can be added.');
    }
    group.memberIds.add(memberId);
    publishChange(state, group);
    publishShareChange(state, group.ownerId, [memberId]);
    return context.body(null, 204);
  });

  app.delete('/groups/:id/members/:userId', context => {
    const memberId = context.req.param('userId');
    const isLeaving = memberId === getCallerId(state, context);
    const group = (isLeaving ? requireGroup : requireOwnGroup)(state, context);
    removeMember(state, group, memberId);
    return context.body(null, 204);
  });
}
