import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../../dev/fake-backend';
import {
  getSymbolsByLabel,
  loadMap,
  panMap,
  tapMap,
} from '../../../../dev/testing/map';
import {openAreaSheet} from '../../../../dev/testing/pointScreens';
import {
  chooseMenuAction,
  enterText,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {createSpot, createUser} from '../../../../dev/testing/seeding';
import {fetchPoint} from '../../../services/api/points';

const TRIANGLE = [
  [5, 52],
  [5.002, 52],
  [5.002, 52.002],
];

const GATE_VIEW = [4.999, 51.99999, 5.001, 52.00001];
const SELF_INTERSECTING_RING = [
  [5, 52],
  [5.002, 52.002],
  [5.002, 52],
  [5, 52.002],
];

async function moveCrosshair([lng, lat]) {
  panMap([lng - 0.003, lat - 0.00001, lng + 0.003, lat + 0.00001]);
  await screen.findByRole('button', {name: 'Undo'});
}

async function startSketch(method) {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const app = await renderApp({backend, user});
  await loadMap();
  await pressButton('Add to your map');
  await pressButton(method);
  const fetchPoints = async () =>
    (await user.api({url: `/owners/${user.id}/points`})).points;
  return {...app, backend, user, fetchPoints};
}

async function drawCorners(positions) {
  const context = await startSketch('Draw an area');
  for (const position of positions) {
    await moveCrosshair(position);
    await pressButton('Add corner');
  }
  return context;
}

async function editBoundary() {
  const context = await openAreaSheet('owner');
  await chooseMenuAction('More actions', 'Edit boundary');
  await screen.findByText('Edit area');
  return context;
}

async function submitName(name) {
  await enterText('Name', name);
  await screen.findByDisplayValue(name);
  await pressButton('Save');
}

test('a self-crossing outline is explained before saving', async () => {
  const {backend} = await drawCorners(SELF_INTERSECTING_RING);

  await pressButton('Done');

  expect(await screen.findByText(/crosses itself/)).toBeOnTheScreen();
  expect(backend.switches.countRequests('POST /points')).toBe(0);
});

test('Undo returns from a crossing to drawing', async () => {
  await drawCorners(SELF_INTERSECTING_RING);
  await pressButton('Done');
  await screen.findByText(/crosses itself/);

  await pressButton('Undo');

  expect(await screen.findByText(/on each corner/)).toBeOnTheScreen();
});

test('a slow save does not close a later sketch', async () => {
  const {backend} = await startSketch('Place a spot');
  const releaseRequest = backend.switches.holdRequest('POST /points');
  panMap(GATE_VIEW);
  await pressButton('Save spot here');
  await submitName('Gate');
  await pressButton('Cancel');
  await pressButton('Close');
  await pressButton('Draw');

  releaseRequest();

  await screen.findByText('Saved');
  expect(screen.getByText('New area')).toBeOnTheScreen();
});

test('the layers open during a sketch', async () => {
  await startSketch('Draw an area');
  await screen.findByText('New area');

  await pressButton('Layers');

  expect(await screen.findByText('Satellite')).toBeOnTheScreen();
});

test('a retry after a lost response creates one area, with the latest name', async () => {
  const {backend, fetchPoints} = await drawCorners(TRIANGLE);
  backend.switches.failRequests('POST /points', 'lostResponse');
  await pressButton('Done');
  await submitName('Top');
  await screen.findByText(/Couldn't reach/);

  await submitName('Top Field');

  await screen.findByText('Saved');
  expect(await fetchPoints()).toMatchObject([{name: 'Top Field'}]);
});

test('an unsaved outline survives a restart', async () => {
  const {restartApp} = await drawCorners(TRIANGLE);

  await restartApp();
  await loadMap();
  await moveCrosshair(TRIANGLE[0]);

  await waitFor(() => expect(getSymbolsByLabel()).toHaveProperty(['Corner 3']));
});

test('a walked boundary becomes an area', async () => {
  const {device, fetchPoints} = await startSketch('Walk a boundary');
  device.location.position = null;
  await pressButton('Start');
  await screen.findByText(/Waiting for a good GPS signal/);
  const startedAt = Date.now();

  await device.location.emitFixes(
    TRIANGLE.map(([lng, lat], index) => ({
      lat,
      lng,
      accuracyM: 4,
      timestamp: startedAt + index * 10_000,
    })),
  );
  await pressButton('Done');
  await submitName('Top Field');

  await screen.findByText('Saved');
  const [{geometry}] = await fetchPoints();
  expect(geometry.coordinates).toEqual([[...TRIANGLE, TRIANGLE[0]]]);
});

test('a spot keeps the crosshair position from before it was named', async () => {
  const {fetchPoints} = await startSketch('Place a spot');
  panMap(GATE_VIEW);

  await pressButton('Save spot here');
  await screen.findByText('Name this spot');
  panMap([5, 52, 5.002, 52.002]);
  await submitName('Gate');

  await screen.findByText('Saved');
  expect(await fetchPoints()).toMatchObject([
    {geometry: {coordinates: [5, 52]}},
  ]);
});

test('a new point is drawn although Mine was hidden', async () => {
  const {runtime, user} = await startSketch('Place a spot');
  const {mapSettingsStore} = await runtime.getWorkspace(user.id);
  mapSettingsStore.setState({hiddenOwnerIds: [user.id]});
  panMap(GATE_VIEW);

  await pressButton('Save spot here');
  await submitName('Gate');

  await waitFor(() => expect(getSymbolsByLabel()).toHaveProperty(['Gate']));
});

test("a moved corner is saved over someone's edit of an item", async () => {
  const {owner, area, saveAsOwner} = await editBoundary();
  await saveAsOwner({Crop: 'Oats'});

  await moveCrosshair([5.002, 52.002]);
  await pressButton('Move corner');
  await moveCrosshair([5.003, 52.003]);
  await pressButton('Place corner');
  await pressButton('Done');

  await screen.findByText('Saved');
  const {geometry, fields} = await fetchPoint(owner.api, area.id);
  expect(geometry.coordinates[0][2]).toEqual([5.003, 52.003]);
  expect(fields[0].value).toBe('Oats');
});

test('a removed corner is saved', async () => {
  const {owner, area} = await editBoundary();

  await moveCrosshair([5, 52.002]);
  await pressButton('Remove corner');
  await pressButton('Done');

  await screen.findByText('Saved');
  const {geometry} = await fetchPoint(owner.api, area.id);
  expect(geometry.coordinates).toEqual([[...TRIANGLE, TRIANGLE[0]]]);
});

test('a corner is inserted into the nearest edge', async () => {
  const {owner, area} = await editBoundary();

  await moveCrosshair([5.003, 52.001]);
  await pressButton('Add corner');
  await pressButton('Done');

  await screen.findByText('Saved');
  const {geometry} = await fetchPoint(owner.api, area.id);
  expect(geometry.coordinates[0][2]).toEqual([5.003, 52.001]);
});

test('the size follows a held corner', async () => {
  await editBoundary();
  await moveCrosshair([5.002, 52.002]);
  await pressButton('Move corner');
  await screen.findByRole('button', {name: 'Place corner'});

  await moveCrosshair([5.004, 52.004]);

  expect(await screen.findByLabelText('Size: 6.11 ha')).toBeOnTheScreen();
});

test('a spot is moved to the crosshair', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const spot = await createSpot(user);
  const [lng, lat] = spot.geometry.coordinates;
  await renderApp({backend, user});
  await loadMap();
  await waitFor(() => expect(getSymbolsByLabel()).toHaveProperty([spot.name]));
  tapMap({lat, lng});
  await chooseMenuAction('More actions', 'Move spot');
  await screen.findByText('Edit spot');

  panMap([5.099, 52.09999, 5.101, 52.10001]);
  await pressButton('Save spot here');

  await screen.findByText('Saved');
  const {geometry} = await fetchPoint(user.api, spot.id);
  expect(geometry.coordinates).toEqual([5.1, 52.1]);
});
