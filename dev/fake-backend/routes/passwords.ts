import type {Hono} from 'hono';
import {randomInt} from 'node:crypto';
import type {Schemas} from '../../../src/types/api';
import {createValidationError} from '../errors';
import type {State} from '../state';
import {authenticateRequest, revokeTokenFamilies} from '../tokens';
import {checkLength} from '../validation';
import {findUserByEmail, startSession} from './auth';
import {getCaller} from './users';

export function addPasswordRoutes(app: Hono, state: State): void {
  app.post('/auth/password-change', async context => {
    const family = authenticateRequest(state, context);
    const user = getCaller(state, context);
    const body = await context.req.json<Schemas['PasswordChange']>();
    checkLength('newPassword', body.newPassword, 8, 128);
    if (
      ![body.currentPassword, body.newPassword].some(
        text => text === user.password,
      )
    ) {
      const message = 'This is not your current password.';
      throw createValidationError('currentPassword', message);
    }
    user.password = body.newPassword;
    revokeTokenFamilies(state, user.id, family.id);
    return context.body(null, 204);
  });

  app.post('/auth/password-reset', async context => {
    const {email} = await context.req.json<Schemas['PasswordResetRequest']>();
    const user = findUserByEmail(state, email);
    if (user?.password) {
      user.resetCode = String(randomInt(10_000_000, 100_000_000));
    }
    return context.body(null, 204);
  });

  app.post('/auth/password-reset/confirm', async context => {
    const body = await context.req.json<Schemas['PasswordResetConfirmation']>();
    checkLength('newPassword', body.newPassword, 8, 128);
    const user = findUserByEmail(state, body.email);
    if (!user || user.resetCode !== body.code) {
      throw createValidationError('code', 'This code is wrong or has expired.');
    }
    user.password = body.newPassword;
    user.resetCode = undefined;
    revokeTokenFamilies(state, user.id);
    return context.json(startSession(state, user));
  });

  // The development server's mail sink has the same route.
  app.get('/dev/mail', context => {
    const user = findUserByEmail(state, context.req.query('to') ?? '');
    return context.json(
      user?.resetCode ? [{body: `Your code is ${user.resetCode}`}] : [],
    );
  });
}
