import {randomUUID} from 'node:crypto';
import {
  logIn,
  logOutOtherDevices,
  refreshTokens,
} from '../../../src/services/api/auth';
import {fetchFriendships} from '../../../src/services/api/friendships';
import {
  deleteAccount,
  fetchAccount,
  fetchAccountStats,
  searchUsers,
} from '../../../src/services/api/users';
import {
  createArea,
  createGrantee,
  createGroup,
  createUser,
} from '../../testing/seeding';
import {publicApi, server} from './server';

let user;

beforeEach(async () => {
  user = await createUser(server, 'Oak Farm');
});

test('search ignores case and accents, and shows no e-mail', async () => {
  const suffix = randomUUID().slice(0, 8);
  const {id, displayName} = await createUser(server, `Château ${suffix}`);

  expect((await searchUsers(user.api, `CHATEAU ${suffix}`)).items).toEqual([
    {id, displayName, avatarMediaId: null, bio: '', friendship: null},
  ]);
});

test('stats count a person with two grants once', async () => {
  await createArea(user);
  const ben = await createGrantee(server, user, 'Ben', 'viewer');
  await createGroup(user, 'Harvest', [ben], 'editor');

  expect(await fetchAccountStats(user.api)).toEqual({
    pointCount: 1,
    sharedWithCount: 1,
  });
});

test('signing out other devices keeps only the caller signed in', async () => {
  const {email, password} = user;
  const {refreshToken} = await logIn(publicApi, {email, password});

  await logOutOtherDevices(user.api);

  await expect(refreshTokens(publicApi, refreshToken)).rejects.toMatchObject({
    code: 'token_invalid',
  });
  await expect(fetchAccount(user.api)).resolves.toMatchObject({email});
});

test('deletion needs the password, and ends the friendships', async () => {
  const ben = await createGrantee(server, user, 'Ben', 'viewer');

  await expect(
    deleteAccount(user.api, {password: 'wrong', keepPosts: true}),
  ).rejects.toMatchObject({
    status: 422,
    fieldErrors: {password: expect.any(String)},
  });
  await deleteAccount(user.api, {password: user.password, keepPosts: true});
  expect(await fetchFriendships(ben.api)).toEqual([]);
});

test("a deleted account's refresh token answers account_deleted", async () => {
  const {email, password} = user;
  const {refreshToken} = await logIn(publicApi, {email, password});

  await deleteAccount(user.api, {password, keepPosts: true});

  await expect(refreshTokens(publicApi, refreshToken)).rejects.toMatchObject({
    status: 401,
    code: 'account_deleted',
  });
});
