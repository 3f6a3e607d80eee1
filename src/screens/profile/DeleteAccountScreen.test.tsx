import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {pressChoice, renderProfile} from '../../../dev/testing/profileScreens';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createArea,
  createGrantee,
  createUser,
} from '../../../dev/testing/seeding';
import {answerProviderPage} from '../../../dev/testing/singleSignOn';
import {createTestDevice} from '../../../dev/testing/testDevice';

jest.mock('expo-web-browser');

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

async function submitDeletion(password) {
  await enterText('Password', password);
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('says what is lost, and sends the choice about posts', async () => {
  await createArea(user);
  await createGrantee(backend, user, 'Ben', 'viewer');
  const device = createTestDevice(backend);
  const adapter = jest.spyOn(device.httpDefaults, 'adapter');
  await renderProfile({backend, user, device}, 'Settings', 'Delete account');
  await screen.findByText('Deletes your 1 point');
  await screen.findByText('1 person loses access to your points');

  await pressChoice('radio', 'Delete them');
  await submitDeletion(user.password);
  await screen.findByText('New here?');

  const [request] = adapter.mock.calls.find(
    ([{url}]) => url === '/users/me/deletion',
  );
  expect(JSON.parse(request.data).keepPosts).toBe(false);
  expect(backend.state.users.has(user.id)).toBe(false);
});

test('a wrong password deletes nothing', async () => {
  await renderProfile({backend, user}, 'Settings', 'Delete account');

  await submitDeletion('wrong password');

  expect(
    await screen.findByText('This is not your password.'),
  ).toBeOnTheScreen();
  expect(backend.state.users.has(user.id)).toBe(true);
});

test('local data is erased even when the response is lost', async () => {
  backend.switches.failRequests('POST /users/me/deletion', 'lostResponse');
  const {runtime} = await renderProfile(
    {backend, user},
    'Settings',
    'Delete account',
  );
  const {database} = await runtime.getWorkspace(user.id);
  await database.executeStatement("INSERT INTO drafts VALUES ('id', '{}')");

  await submitDeletion(user.password);
  await screen.findByText('Your account was deleted');

  await waitFor(async () =>
    expect(await database.queryRows('SELECT * FROM drafts')).toEqual([]),
  );
});

test('an account without a password confirms through its provider', async () => {
  answerProviderPage(backend, 'crew@farm.example');
  await renderApp({backend});
  await pressButton('Continue with single sign-on');
  await enterText('Display name', 'Crew');
  await pressButton('Continue');
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Delete account');

  answerProviderPage(backend, 'other@farm.example');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await screen.findByText(/That was a different account/);
  answerProviderPage(backend, 'crew@farm.example');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});
