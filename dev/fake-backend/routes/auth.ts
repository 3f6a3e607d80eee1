import type {Hono} from 'hono';
import {randomUUID} from 'node:crypto';
import type {AuthResult, Credentials} from '../../../src/types/api';
import {createValidationError, HttpError} from '../errors';
import type {State} from '../state';
import {
  revokeTokenFamily,
  rotateRefreshToken,
  startTokenFamily,
} from '../tokens';
import {checkLength} from '../validation';
import {serializeAccount, type UserRecord} from './users';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findUserByEmail(state: State, email: string) {
  return [...state.users.values()].find(
    user => user.email === normalizeEmail(email),
  );
}

export function addUser(state: State, email: string, password: string | null) {
  if (!/^\S+@\S+\.\S+$/.test(normalizeEmail(email))) {
    throw createValidationError('email', 'Enter a valid e-mail address.');
  }
  if (findUserByEmail(state, email)) {
    throw new HttpError(409, 'email_taken', 'The e-mail has an account.');
  }
  const user: UserRecord = {
    id: randomUUID(),
    email: normalizeEmail(email),
    password,
    displayName: null,
    bio: '',
    avatarMediaId: null,
    createdAt: new Date().toISOString(),
  };
  state.users.set(user.id, user);
  return user;
}

export function startSession(state: State, user: UserRecord): AuthResult {
  return {...startTokenFamily(state, user.id), user: serializeAccount(user)};
}

export function addAuthRoutes(app: Hono, state: State): void {
  app.post('/auth/register', async context => {
    const {email, password} = await context.req.json<Credentials>();
    checkLength('password', password, 8, 128);
    const user = addUser(state, email, password);
    return context.json(startSession(state, user), 201);
  });

  app.post('/auth/login', async context => {
    const {email, password} = await context.req.json<Credentials>();
    const user = findUserByEmail(state, email);
    if (user?.password !== password) {
      throw new HttpError(401, 'invalid_credentials', 'Wrong credentials.');
    }
    return context.json(startSession(state, user));
  });

  app.post('/auth/refresh', async context => {
    const {refreshToken} = await context.req.json();
    return context.json(rotateRefreshToken(state, refreshToken));
  });

  app.post('/auth/logout', async context => {
    const {refreshToken} = await context.req.json();
    const familyId = state.refreshTokens.get(refreshToken)?.familyId;
    revokeTokenFamily(state, familyId ?? '');
    return context.body(null, 204);
  });
}
