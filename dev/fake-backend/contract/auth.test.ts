import {
  logIn,
  logOut,
  refreshTokens,
  registerAccount,
} from '../../../src/services/api/auth';
import {fetchAccount} from '../../../src/services/api/users';
import {createUser} from '../../testing/seeding';
import {publicApi, server} from './server';

const TOKEN_INVALID = {status: 401, code: 'token_invalid'};
let user;

beforeEach(async () => {
  user = await createUser(server, null);
});

test('login ignores the case and outer spaces of the e-mail', async () => {
  const email = ` ${user.email.toUpperCase()} `;

  const result = await logIn(publicApi, {email, password: user.password});

  expect(result).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: await fetchAccount(user.api),
  });
});

test('a wrong password answers invalid_credentials', async () => {
  await expect(
    logIn(publicApi, {email: user.email, password: 'wrong password'}),
  ).rejects.toMatchObject({status: 401, code: 'invalid_credentials'});
});

test('a registered e-mail answers email_taken', async () => {
  await expect(
    registerAccount(publicApi, {email: user.email, password: user.password}),
  ).rejects.toMatchObject({status: 409, code: 'email_taken'});
});

test('a refresh can be retried until a successor is used', async () => {
  await refreshTokens(publicApi, user.refreshToken);
  const retried = await refreshTokens(publicApi, user.refreshToken);
  const latest = await refreshTokens(publicApi, retried.refreshToken);

  for (const token of [user.refreshToken, latest.refreshToken]) {
    await expect(refreshTokens(publicApi, token)).rejects.toMatchObject(
      TOKEN_INVALID,
    );
  }
});

test('logout revokes the access token', async () => {
  await logOut(publicApi, user.refreshToken);

  await expect(fetchAccount(user.api)).rejects.toMatchObject(TOKEN_INVALID);
});
