import {logIn} from '../../../src/services/api/auth';
import {
  changePassword,
  confirmPasswordReset,
  requestPasswordReset,
} from '../../../src/services/api/passwords';
import {fetchAccount} from '../../../src/services/api/users';
import {waitForResetCode} from '../../testing/mail';
import {createUser} from '../../testing/seeding';
import {publicApi, server} from './server';

const newPassword = 'another long one';
let user;

beforeEach(async () => {
  user = await createUser(server, 'Oak Farm');
});

test('a change needs the current password', async () => {
  await expect(
    changePassword(user.api, {currentPassword: 'wrong', newPassword}),
  ).rejects.toMatchObject({
    status: 422,
    fieldErrors: {currentPassword: expect.any(String)},
  });

  await changePassword(user.api, {currentPassword: user.password, newPassword});

  await expect(
    logIn(publicApi, {email: user.email, password: newPassword}),
  ).resolves.toMatchObject({user: {id: user.id}});
});

test('a change can be repeated', async () => {
  const body = {currentPassword: user.password, newPassword};
  await changePassword(user.api, body);

  await expect(changePassword(user.api, body)).resolves.toBeFalsy();
});

test('a reset code works once, and revokes the earlier tokens', async () => {
  const {email} = user;
  await requestPasswordReset(publicApi, email);
  const body = {email, newPassword, code: await waitForResetCode(user)};

  expect((await confirmPasswordReset(publicApi, body)).user.id).toBe(user.id);

  await expect(confirmPasswordReset(publicApi, body)).rejects.toMatchObject({
    fieldErrors: {code: expect.any(String)},
  });
  await expect(fetchAccount(user.api)).rejects.toMatchObject({status: 401});
});
