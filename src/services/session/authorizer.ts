import {jwtDecode} from 'jwt-decode';
import type {Session} from '../../store/sessionStore';
import {ApiError, hasErrorCode} from '../api/apiError';
import {refreshTokens} from '../api/auth';
import type {ApiClient, Authorizer} from '../api/client';
import type {SessionEndReason} from './cleanup';
import type {SessionManager} from './sessionManager';

const EXPIRY_MARGIN_MS = 30_000;

function isAboutToExpire(accessToken: string): boolean {
  const {exp = 0} = jwtDecode(accessToken);
  return exp * 1000 - Date.now() < EXPIRY_MARGIN_MS;
}

interface AuthorizerOptions {
  userId: string;
  sessions: SessionManager;
  publicApi: ApiClient;
  /** Called when the server rejects the current session's tokens. */
  onRejected(reason: SessionEndReason): Promise<void>;
}

/**
 * Creates the authorizer of one user; it never lends another user's token.
 * A task that fails with token_invalid runs once more after a refresh, and
 * concurrent tasks share that refresh.
 */
export function createAuthorizer({
  userId,
  sessions,
  publicApi,
  onRejected,
}: AuthorizerOptions): Authorizer {
  let pendingRefresh: Promise<void> | null = null;

  function getOwnSession(): Session {
    const session = sessions.getSession();
    if (session?.account.id !== userId) {
      throw new ApiError('signed_out', `userId=${userId} is not signed in.`);
    }
    return session;
  }

  function isCurrent(session: Session): boolean {
    return sessions.getSession()?.refreshToken === session.refreshToken;
  }

  async function expireOnRejection<Result>(
    session: Session,
    request: Promise<Result>,
  ): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        await onRejected('accountDeleted');
      } else if (hasErrorCode(error, 'token_invalid') && isCurrent(session)) {
        await onRejected('expired');
      }
      throw error;
    }
  }

  async function rotateTokens(session: Session): Promise<void> {
    const tokens = await expireOnRejection(
      session,
      refreshTokens(publicApi, session.refreshToken),
    );
    if (isCurrent(session)) {
      await sessions.updateSession(userId, tokens);
    }
  }

  async function refreshSession(staleSession: Session): Promise<Session> {
    if (isCurrent(staleSession)) {
      pendingRefresh ??= rotateTokens(staleSession).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return getOwnSession();
  }

  return async task => {
    const session = getOwnSession();
    if (!isAboutToExpire(session.accessToken)) {
      try {
        return await task(session.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'token_invalid')) {
          throw error;
        }
      }
    }
    const refreshedSession = await refreshSession(session);
    return expireOnRejection(
      refreshedSession,
      task(refreshedSession.accessToken),
    );
  };
}
