import type {Hono} from 'hono';
import {createHash, randomUUID} from 'node:crypto';
import type {Schemas} from '../../../src/types/api';
import {HttpError, requireFound} from '../errors';
import type {State} from '../state';
import {addUser, findUserByEmail, startSession} from './auth';

export type SsoAttempt = Schemas['SsoStart'] & {
  email?: string;
};

/** Returns the attempt that `proof` completes, and makes its code unusable. */
export function redeemSsoCode(state: State, proof: Schemas['SsoProof']) {
  const attempt = state.ssoAttempts.get(proof.code);
  const hash = createHash('sha256').update(proof.codeVerifier);
  if (!attempt?.email || attempt.codeChallenge !== hash.digest('base64url')) {
    return undefined;
  }
  state.ssoAttempts.delete(proof.code);
  return {...attempt, email: attempt.email};
}

export function addSsoRoutes(app: Hono, state: State): void {
  app.get('/auth/providers', context =>
    context.json<Schemas['AuthProviders']>({sso: state.ssoProvider}),
  );

  app.post('/auth/sso/start', async context => {
    requireFound(state.ssoProvider);
    const code = randomUUID();
    state.ssoAttempts.set(code, await context.req.json());
    return context.json<Schemas['SsoAuthorization']>({
      authorizationUrl: new URL(`/dev/sso/${code}`, context.req.url).href,
    });
  });

  // The provider's page: it signs in as `email` at once.
  app.get('/dev/sso/:code', context => {
    const code = context.req.param('code');
    const attempt = requireFound(state.ssoAttempts.get(code));
    attempt.email = context.req.query('email') ?? 'sso@farm.example';
    return context.redirect(`${attempt.redirectUri}?code=${code}`);
  });

  app.post('/auth/sso/exchange', async context => {
    const attempt = redeemSsoCode(state, await context.req.json());
    if (!attempt) {
      throw new HttpError(401, 'invalid_credentials', 'The code is not valid.');
    }
    const user = findUserByEmail(state, attempt.email);
    const isLinked = user?.password === null;
    return context.json(
      startSession(
        state,
        isLinked ? user : addUser(state, attempt.email, null),
      ),
    );
  });
}
