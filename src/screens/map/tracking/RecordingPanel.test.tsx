import {screen, waitFor} from '@testing-library/react-native';
import {Polyline} from 'react-native-maps';
import {createFakeBackend} from '../../../../dev/fake-backend';
import {loadMap} from '../../../../dev/testing/map';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {createUser} from '../../../../dev/testing/seeding';
import {emitWalk, readServerTracks} from '../../../../dev/testing/tracks';

async function startTracking() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const app = await renderApp({backend, user});
  await pressButton('Track');
  await screen.findByText('Keep recording in your pocket');
  expect(app.device.location.hasAlwaysPermission).toBe(false);
  await pressButton('Continue');
  return {...app, user, location: app.device.location};
}

test('a walk is drawn, named and uploaded', async () => {
  const {location, user} = await startTracking();
  await loadMap();

  await emitWalk(location, 100);
  await screen.findByLabelText('Distance: 100 m');
  const [line] = screen.UNSAFE_getAllByType(Polyline);
  expect(line.props.coordinates).toHaveLength(11);
  await pressButton('Stop');
  await enterText('Name', 'Row check');
  await pressButton('Save');

  await screen.findByText('Backed up');
  expect(await readServerTracks(user)).toMatchObject([{name: 'Row check'}]);
  expect(location).toMatchObject({
    hasAlwaysPermission: true,
    isTaskRunning: false,
  });
});

test('killed at the name prompt, the track is there to save at relaunch', async () => {
  const {location, restartApp} = await startTracking();
  await emitWalk(location, 100);
  await pressButton('Stop');
  await screen.findByText('Save track');

  await restartApp();

  await screen.findByLabelText('Distance: 100 m');
  expect(screen.getByRole('button', {name: 'Resume'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
});

test('a revoked permission is reported on other tabs, and Resume asks for it', async () => {
  const {location} = await startTracking();
  await emitWalk(location, 100);
  await openTab('Profile');
  await screen.findByRole('button', {name: /^Recording, 100 m/});

  await location.changePermission('denied');

  await pressButton(/^Paused, Location was turned off/);
  await screen.findByText(/Your track so far is safe/);
  await pressButton('Resume');
  expect(await screen.findByText('Allow location access')).toBeVisible();
});

test('a failed write is reported on other tabs until the track is paused', async () => {
  const {location, runtime, user} = await startTracking();
  const {database} = await runtime.getWorkspace(user.id);
  await database.executeStatement('DROP TABLE local_track_points');
  await openTab('Profile');

  await expect(emitWalk(location, 10)).rejects.toThrow();

  await pressButton(/^Recording, Not being saved/);
  await screen.findByText(/Free up storage/);
  await pressButton('Pause');
  await waitFor(() => expect(screen.queryByText(/Free up storage/)).toBeNull());
});

test('during a sketch, the recording bar says how to get back to the track', async () => {
  await startTracking();
  await pressButton('Add to your map');
  await pressButton('Draw an area');

  await pressButton(/Show track$/);

  expect(await screen.findByText('Finish drawing first')).toBeVisible();
});

test('discarding asks first, then returns to the toolbar', async () => {
  const {location} = await startTracking();
  await emitWalk(location, 100);
  await pressButton('Pause');

  await pressButton('Discard track');
  await screen.findByText(/Your route of 100 m/);
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByText('Paused')).toBeNull());
  expect(screen.getByRole('button', {name: 'Track'})).toBeVisible();
});

test('sign-out counts a track that could not be sent', async () => {
  const {location, device} = await startTracking();
  await emitWalk(location, 100);
  device.network.setOnline(false);

  await openTab('Profile');
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 unsent track will/)).toBeVisible();
});
