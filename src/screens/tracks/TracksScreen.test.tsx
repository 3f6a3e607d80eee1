import {screen, waitFor} from '@testing-library/react-native';
import {Polyline} from 'react-native-maps';
import {createFakeBackend} from '../../../dev/fake-backend';
import {loadMap} from '../../../dev/testing/map';
import {
  chooseMenuAction,
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';
import {
  createServerTrack,
  emitWalk,
  readServerTracks,
} from '../../../dev/testing/tracks';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

async function renderTracks() {
  const app = await renderApp({backend, user});
  await openTab('Tracks');
  return app;
}

test('a failed first load offers Retry, then the empty state', async () => {
  backend.switches.failRequests('GET /tracks', 503);
  await renderTracks();

  await pressButton('Retry');

  expect(await screen.findByText('No tracks')).toBeVisible();
});

test("another phone's track shows its route and is shared as GPX", async () => {
  await createServerTrack(user, {name: 'Dyke/walk', distanceM: 300});
  const {device} = await renderTracks();

  await pressButton(/^Dyke\/walk/);
  await screen.findByLabelText('Average: 36 km/h');
  await pressButton('Share as GPX');

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  const [path] = device.sharing.shareFile.mock.lastCall;
  expect(path).toMatch(/\/Dyke_walk\.gpx$/);
  expect(await device.files.readText(path)).toContain('<trkpt');
  await loadMap();
  const [line] = await waitFor(() => screen.UNSAFE_getAllByType(Polyline));
  expect(line.props.coordinates).toHaveLength(31);
});

test('a rename reaches the list and the server', async () => {
  await createServerTrack(user, {name: 'Dyke walk'});
  await renderTracks();

  await chooseMenuAction('Options for Dyke walk', 'Rename');
  await enterText('Name', 'North hedge');
  await pressButton('Save');

  await screen.findByText('North hedge');
  expect(await readServerTracks(user)).toMatchObject([{name: 'North hedge'}]);
});

test('a confirmed delete empties the list and the server', async () => {
  await createServerTrack(user, {name: 'Dyke walk'});
  await renderTracks();

  await chooseMenuAction('Options for Dyke walk', 'Delete');
  await pressButton('Delete');

  await screen.findByText('No tracks');
  expect(await readServerTracks(user)).toEqual([]);
});

test('a track saved offline uploads by itself after reconnecting', async () => {
  const {device, runtime} = await renderTracks();
  const {recorder} = (await runtime.getWorkspace(user.id)).tracking;
  device.network.setOnline(false);
  device.location.permission = 'precise';
  await recorder.startTrack('Morning');
  await emitWalk(device.location, 100);
  await recorder.saveTrack('Row check');
  await screen.findByText('On this phone');

  device.network.setOnline(true);

  await screen.findByText('Backed up');
  expect(await readServerTracks(user)).toMatchObject([{pointCount: 11}]);
});
