import type {Context, Hono} from 'hono';
import type {Account, AccountUpdate, UserSummary} from '../../../src/types/api';
import {requireFound} from '../errors';
import {checkMediaSelection} from '../mediaReferences';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {parseText} from '../validation';

export interface UserRecord {
  id: string;
  email: string;
  password: string | null;
  resetCode?: string;
  displayName: string | null;
  bio: string;
  avatarMediaId: string | null;
  createdAt: string;
}

export function getCaller(state: State, context: Context): UserRecord {
  return requireFound(state.users.get(getCallerId(state, context)));
}

export function serializeAccount({
  password,
  resetCode,
  ...user
}: UserRecord): Account {
  return {...user, hasPassword: password !== null};
}

/** Returns null for a deleted account. */
export function findUserSummary(
  state: State,
  userId: string | null,
): UserSummary | null {
  const user = state.users.get(userId ?? '');
  if (!user) {
    return null;
  }
  const {id, displayName, avatarMediaId} = user;
  return {id, displayName: displayName ?? '', avatarMediaId};
}

export function getUserSummary(state: State, userId: string): UserSummary {
  return requireFound(findUserSummary(state, userId));
}

export function addUserRoutes(app: Hono, state: State): void {
  app.get('/users/me', context =>
    context.json(serializeAccount(getCaller(state, context))),
  );

  app.patch('/users/me', async context => {
    const user = getCaller(state, context);
    const changes = await context.req.json<AccountUpdate>();
    const {displayName, bio, avatarMediaId} = changes;
    checkMediaSelection(state, user.id, {
      errorPath: 'avatarMediaId',
      mediaIds: avatarMediaId ? [avatarMediaId] : [],
      allowedKinds: ['image'],
      pointId: null,
    });
    Object.assign(user, changes, {
      displayName:
        typeof displayName === 'string'
          ? parseText('displayName', displayName, 1, 40)
          : user.displayName,
      bio: parseText('bio', bio ?? user.bio, 0, 200),
    });
    return context.json(serializeAccount(user));
  });
}
