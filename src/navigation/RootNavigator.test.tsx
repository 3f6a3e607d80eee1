import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../dev/fake-backend';
import {listPolygons, loadMap} from '../../dev/testing/map';
import {
  openAreaEditor,
  openAreaSheet,
  selectDefaultArea,
} from '../../dev/testing/pointScreens';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../dev/testing/renderApp';
import {createUser} from '../../dev/testing/seeding';
import {createTestDevice} from '../../dev/testing/testDevice';
import {storeSession} from '../../dev/testing/testWorkspace';

const SIXTY_DAYS_MS = 60 * 24 * 3600 * 1000;

afterEach(() => jest.restoreAllMocks());

async function signIn({email, password}) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

async function createStoredSession() {
  const backend = createFakeBackend();
  const device = createTestDevice(backend);
  await storeSession(backend, device, await createUser(backend, 'Oak Farm'));
  return {backend, device};
}

test('a secure-store read error is not a sign-out', async () => {
  const {backend, device} = await createStoredSession();
  device.secureStorage.setLocked(true);
  await renderApp({backend, device});
  await screen.findByText("Couldn't open your account");

  device.secureStorage.setLocked(false);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('the error boundary recovers from a failed start', async () => {
  const {backend, device} = await createStoredSession();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest
    .spyOn(device.sqlite, 'openConnection')
    .mockRejectedValueOnce(new Error('Disk I/O error.'));
  await renderApp({backend, device});
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('the map works after 60 days offline', async () => {
  const {device, restartApp} = await openAreaSheet('viewer');
  device.network.setOnline(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SIXTY_DAYS_MS);

  await restartApp();
  await selectDefaultArea();

  expect(screen.getByText('Wheat')).toBeOnTheScreen();
});

test('a draft survives a rejected refresh', async () => {
  const {backend, user} = await openAreaEditor();
  await enterText('Crop', 'Oats');
  backend.switches.failRequests('PATCH /points/*', 401);
  backend.switches.failRequests('POST /auth/refresh', 401);
  await pressButton('Save');
  await screen.findByText(/You were signed out/);

  await signIn(user);
  await selectDefaultArea();
  await pressButton('Edit draft');

  expect(await screen.findByDisplayValue('Oats')).toBeOnTheScreen();
});

test('Sign out counts the unsent drafts', async () => {
  await openAreaEditor();
  await enterText('Crop', 'Oats');
  await screen.findByDisplayValue('Oats');
  await pressButton('Cancel');
  await pressButton('Keep as draft');

  await openTab('Profile');
  await pressButton('Sign out');

  expect(
    await screen.findByText(/1 unsent draft will be lost/),
  ).toBeOnTheScreen();
});

test('after an offline sign-out, the next user sees no point of the first', async () => {
  const {backend, device} = await openAreaSheet('owner');
  device.network.setOnline(false);
  await openTab('Profile');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('New here?');

  device.network.setOnline(true);
  await signIn(await createUser(backend, 'Hill Farm'));
  await loadMap();

  await screen.findByText(/No points yet/);
  expect(listPolygons()).toEqual([]);
});
