import {updateAccount} from '../../../src/services/api/users';
import {createUser} from '../../testing/seeding';
import {server} from './server';

test('an update trims text and keeps omitted properties', async () => {
  const user = await createUser(server, 'Oak Farm');

  expect(await updateAccount(user.api, {bio: ' Arable '})).toEqual({
    id: user.id,
    email: user.email,
    displayName: 'Oak Farm',
    bio: 'Arable',
    avatarMediaId: null,
    hasPassword: true,
    createdAt: expect.any(String),
  });
});

test('a display name over 40 characters is a field error', async () => {
  const user = await createUser(server, null);

  await expect(
    updateAccount(user.api, {displayName: 'x'.repeat(41)}),
  ).rejects.toMatchObject({
    status: 422,
    fieldErrors: {displayName: expect.any(String)},
  });
});
