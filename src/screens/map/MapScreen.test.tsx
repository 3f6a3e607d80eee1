import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import {createFakeBackend} from '../../../dev/fake-backend';
import {
  getSymbolsByLabel,
  listPolygons,
  loadMap,
  panMap,
  tapMap,
} from '../../../dev/testing/map';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {
  buildSquare,
  createArea,
  createGrantee,
  createSpot,
  createUser,
} from '../../../dev/testing/seeding';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {mapColors} from '../../styles/mapColors';

const TROUGH_POSITION = {lat: 52.001, lng: 5.001};
const MEADOW_POSITION = {lat: 52.0002, lng: 5.0002};

async function createFarm() {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  await createArea(owner, {name: 'Long Meadow'});
  await createSpot(owner, {name: 'Trough'});
  await createSpot(owner, {
    name: 'Gate',
    geometry: {type: 'Point', coordinates: [5.003, 52.001]},
  });
  return {backend, owner};
}

/** Waits until the map has fitted the farm, which is when an area's name fits. */
async function showFarm(options) {
  const app = await renderApp(options);
  await loadMap();
  await screen.findByText('Long Meadow', {includeHiddenElements: true});
  return app;
}

test('acceptance check 2: Google draws a polygon, a circle and a marker', async () => {
  const {backend, owner} = await createFarm();

  await showFarm({backend, user: owner});

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(listPolygons()).toMatchObject([
    {
      coordinates: buildSquare().coordinates[0].map(
        ([longitude, latitude]) => ({
          latitude,
          longitude,
        }),
      ),
      strokeColor: mapColors.green,
      tappable: false,
    },
  ]);
  expect(getSymbolsByLabel()).toEqual({
    Trough: 'circle-green',
    Gate: 'pin-green',
  });
  const getMarkerProps = label =>
    screen
      .UNSAFE_getAllByType(Marker)
      .find(marker => marker.props.accessibilityLabel === label).props;
  expect(getMarkerProps('Trough')).toMatchObject({
    coordinate: {latitude: 52.001, longitude: 5.001},
    anchor: {x: 0.5, y: 0.5},
    tracksViewChanges: false,
    [Platform.OS === 'ios' ? 'icon' : 'image']: expect.anything(),
  });
  expect(getMarkerProps('Gate').anchor).toEqual({x: 0.5, y: 1});
});

test('a hidden owner stays hidden after a restart', async () => {
  const {backend, owner} = await createFarm();
  const viewer = await createGrantee(backend, owner, 'North Crew', 'viewer');
  await createSpot(viewer, {name: 'Camp'});
  const {restartApp} = await showFarm({backend, user: viewer});

  await pressButton('Owners');
  fireEvent.press(await screen.findByRole('checkbox', {name: /Oak Farm/}));
  await screen.findByRole('checkbox', {name: /Oak Farm/, checked: false});
  await restartApp();
  await loadMap();

  await screen.findByRole('button', {name: 'Owners, 1 hidden'});
  await waitFor(() => expect(getSymbolsByLabel()).toEqual({Camp: 'pin-green'}));
  expect(listPolygons()).toEqual([]);
});

test('opening a sheet re-renders only the selected overlay', async () => {
  const {backend, owner} = await createFarm();
  const device = createTestDevice(backend);
  const overlays = Object.fromEntries(
    Object.entries(device.mapOverlays).map(([name, Overlay]) => [
      name,
      jest.fn(props => <Overlay {...props} />),
    ]),
  );
  const {runtime} = await showFarm({
    backend,
    user: owner,
    device: {...device, mapOverlays: overlays},
  });
  await (await runtime.getWorkspace(owner.id)).pointSync.syncPoints();
  Object.values(overlays).forEach(overlay => overlay.mockClear());

  tapMap(TROUGH_POSITION);

  await screen.findByRole('heading', {name: 'Trough'});
  const renderedProps = Object.values(overlays).flatMap(overlay =>
    overlay.mock.calls.map(([props]) => props),
  );
  expect(renderedProps).toMatchObject([
    {accessibilityLabel: 'Trough', symbol: 'circle-selection'},
  ]);
});

test('a tap on overlapping areas lets the user choose', async () => {
  const {backend, owner} = await createFarm();
  await createArea(owner, {
    name: 'Trial',
    geometry: buildSquare(5, 52, 0.0005),
  });
  await showFarm({backend, user: owner});

  tapMap(MEADOW_POSITION);
  await screen.findByRole('heading', {name: '2 points here'});
  await pressButton(/Trial/);

  await screen.findByRole('heading', {name: 'Trial'});
  expect(listPolygons()).toContainEqual(
    expect.objectContaining({
      accessibilityLabel: 'Trial',
      strokeColor: mapColors.selection,
    }),
  );
});

test('the map mounts only the points near the view, and reopens there', async () => {
  const {backend, owner} = await createFarm();
  const {restartApp} = await showFarm({backend, user: owner});

  panMap([9.99, 49.99, 10.01, 50.01]);
  await waitFor(() => expect(listPolygons()).toEqual([]));
  await restartApp();

  const map = await waitFor(() => screen.UNSAFE_getByType(MapView));
  expect(map.props.initialCamera.center.longitude).toBeCloseTo(10);
});

test('a failed first sync offers Retry, and then the empty state', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Hill Farm');
  backend.switches.failRequests('GET /owners', 503, Infinity);
  await renderApp({backend, user});
  await screen.findByText(/Map not updated/);
  expect(screen.queryByText(/No points yet/)).toBeNull();

  backend.switches.clearRules();
  await pressButton('Retry');

  await screen.findByText('No points yet — create one with a post');
});
