import type {Context} from 'hono';
import {jwtDecode} from 'jwt-decode';
import {randomUUID} from 'node:crypto';
import type {Tokens} from '../../src/types/api';
import {HttpError} from './errors';
import type {State} from './state';

/** The tokens that descend from one sign-in. */
export interface TokenFamily {
  id: string;
  userId: string;
}

export interface RefreshTokenRecord {
  userId: string;
  familyId: string;
  isUsed: boolean;
  isSuperseded: boolean;
}

function createTokenError() {
  return new HttpError(401, 'token_invalid', 'The token is not valid.');
}

function encodeSegment(claims: object): string {
  return Buffer.from(JSON.stringify(claims)).toString('base64url');
}

function issueTokens(
  state: State,
  {id: familyId, userId}: TokenFamily,
): Tokens {
  const exp = Math.floor(Date.now() / 1000) + state.accessTokenLifetimeSec;
  const claims = {sid: familyId, jti: randomUUID(), exp};
  const refreshToken = randomUUID();
  state.refreshTokens.set(refreshToken, {
    userId,
    familyId,
    isUsed: false,
    isSuperseded: false,
  });
  return {
    accessToken: `${encodeSegment({alg: 'none'})}.${encodeSegment(claims)}.`,
    refreshToken,
  };
}

export function startTokenFamily(state: State, userId: string): Tokens {
  const id = randomUUID();
  state.tokenFamilies.set(id, {id, userId});
  return issueTokens(state, {id, userId});
}

/** A token may be retried until one of its successors is used. Later reuse revokes the family. */
export function rotateRefreshToken(state: State, token: string): Tokens {
  const record = state.refreshTokens.get(token);
  if (record && !state.users.has(record.userId)) {
    throw new HttpError(401, 'account_deleted', 'The account is deleted.');
  }
  if (record?.isSuperseded) {
    revokeTokenFamily(state, record.familyId);
  }
  if (!record || !state.tokenFamilies.has(record.familyId)) {
    throw createTokenError();
  }
  if (!record.isUsed) {
    record.isUsed = true;
    for (const other of state.refreshTokens.values()) {
      other.isSuperseded ||=
        other.familyId === record.familyId && other !== record;
    }
  }
  return issueTokens(state, {id: record.familyId, userId: record.userId});
}

export function revokeTokenFamily(state: State, familyId: string): void {
  state.tokenFamilies.delete(familyId);
  for (const subscriber of state.eventSubscribers) {
    if (subscriber.family.id === familyId) {
      subscriber.closeSocket();
    }
  }
}

export function revokeTokenFamilies(
  state: State,
  userId: string,
  keptFamilyId?: string,
): void {
  for (const family of state.tokenFamilies.values()) {
    if (family.userId === userId && family.id !== keptFamilyId) {
      revokeTokenFamily(state, family.id);
    }
  }
}

export function findTokenFamily(state: State, accessToken: string) {
  try {
    const {sid, exp} = jwtDecode<{sid: string; exp: number}>(accessToken);
    return exp * 1000 > Date.now() ? state.tokenFamilies.get(sid) : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the token family of the request's bearer token, or answers 401. */
export function authenticateRequest(state: State, context: Context) {
  const header = context.req.header('Authorization') ?? '';
  const family = findTokenFamily(state, header.replace(/^Bearer /, ''));
  if (!family) {
    throw createTokenError();
  }
  return family;
}

export function getCallerId(state: State, context: Context): string {
  return authenticateRequest(state, context).userId;
}
