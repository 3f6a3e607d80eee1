import type {Hono} from 'hono';
import type {Schemas} from '../../../src/types/api';
import {getGranteeIds} from '../access';
import {createValidationError} from '../errors';
import {selectPage} from '../pagination';
import {removePoint} from '../pointStorage';
import {findFriendship, listFriendships} from '../relationships';
import type {State} from '../state';
import {authenticateRequest, getCallerId, revokeTokenFamilies} from '../tokens';
import {removeAuthoredContent} from './comments';
import {removeFriendship, serializeFriendship} from './friendships';
import {listVisibleGroups, removeGroup} from './groups';
import {listShares} from './shares';
import {redeemSsoCode} from './sso';
import {getCaller, getUserSummary, type UserRecord} from './users';

function buildSearchKey(text: string): string {
  return text.trim().normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

function listOwnPoints(state: State, userId: string) {
  return [...state.points.values()]
    .map(record => record.point)
    .filter(point => point.ownerId === userId);
}

function computeStats(state: State, userId: string): Schemas['AccountStats'] {
  const granteeIds = listShares(state, userId).flatMap(share =>
    getGranteeIds(state, share),
  );
  return {
    pointCount: listOwnPoints(state, userId).length,
    sharedWithCount: new Set(granteeIds).size,
  };
}

function checkReauthentication(
  state: State,
  user: UserRecord,
  {sso, password}: Schemas['AccountDeletion'],
): void {
  if (sso) {
    const attempt = redeemSsoCode(state, sso);
    if (!attempt?.isReauthentication || attempt.email !== user.email) {
      throw createValidationError('sso', 'Sign in again with this account.');
    }
  } else if (!password || password !== user.password) {
    throw createValidationError('password', 'This is not your password.');
  }
}

export function addAccountRoutes(app: Hono, state: State): void {
  app.get('/users/search', context => {
    const userId = getCallerId(state, context);
    const searchKey = buildSearchKey(context.req.query('q') ?? '');
    const items = [...state.users.values()]
      .filter(({id, displayName}) => id !== userId && displayName !== null)
      .filter(user => buildSearchKey(user.displayName!).includes(searchKey))
      .map(({id, bio}): Schemas['UserSearchResult'] => {
        const friendship = findFriendship(state, userId, id);
        return {
          ...getUserSummary(state, id),
          bio,
          friendship: friendship
            ? serializeFriendship(state, friendship, userId)
            : null,
        };
      });
    return context.json(selectPage(context, items));
  });

  app.get('/users/me/stats', context =>
    context.json(computeStats(state, getCallerId(state, context))),
  );

  app.post('/auth/logout-others', context => {
    const family = authenticateRequest(state, context);
    revokeTokenFamilies(state, family.userId, family.id);
    return context.body(null, 204);
  });

  app.post('/users/me/deletion', async context => {
    const user = getCaller(state, context);
    const body = await context.req.json<Schemas['AccountDeletion']>();
    checkReauthentication(state, user, body);
    revokeTokenFamilies(state, user.id);
    listOwnPoints(state, user.id).forEach(point => removePoint(state, point));
    for (const friendship of listFriendships(state, user.id)) {
      removeFriendship(state, friendship);
    }
    for (const group of listVisibleGroups(state, user.id)) {
      removeGroup(state, group);
    }
    if (!body.keepPosts) {
      removeAuthoredContent(state, user.id);
    }
    state.users.delete(user.id);
    return context.body(null, 204);
  });
}
