import {createHash} from 'node:crypto';
import {
  exchangeSsoCode,
  fetchAuthProviders,
  startSso,
} from '../../../src/services/api/sso';
import {publicApi, server} from './server';

const codeVerifier = 'v'.repeat(43);

beforeAll(() => {
  // The development server always has a provider.
  Object.assign(server.state ?? {}, {ssoProvider: {name: 'single sign-on'}});
});

test('a configured provider is listed, and a start returns its page', async () => {
  expect((await fetchAuthProviders(publicApi)).sso).toEqual({
    name: expect.any(String),
  });
  expect(
    await startSso(publicApi, {
      redirectUri: 'hedgerow://sso',
      codeChallenge: createHash('sha256')
        .update(codeVerifier)
        .digest('base64url'),
    }),
  ).toEqual({authorizationUrl: expect.stringMatching(/^http/)});
});

test('an unknown code answers invalid_credentials', async () => {
  await expect(
    exchangeSsoCode(publicApi, {code: 'unknown', codeVerifier}),
  ).rejects.toMatchObject({status: 401, code: 'invalid_credentials'});
});
