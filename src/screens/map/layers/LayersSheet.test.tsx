import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import MapView, {UrlTile} from 'react-native-maps';
import {createFakeBackend} from '../../../../dev/fake-backend';
import {listPolygons, loadMap} from '../../../../dev/testing/map';
import {
  chooseMenuAction,
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {createArea, createUser} from '../../../../dev/testing/seeding';
import {createTestDevice} from '../../../../dev/testing/testDevice';
import {openTestWorkspace} from '../../../../dev/testing/testWorkspace';
import {
  attachTileServer,
  buildTileLayer,
} from '../../../../dev/testing/tileServer';
import {brightMapColors, mapColors} from '../../../styles/mapColors';

const DRONE = buildTileLayer({attribution: '© Oak Farm', maxZoom: 3});
const SOIL = buildTileLayer({
  id: 'soil',
  name: 'Soil types',
  urlTemplate: 'https://soil.example/{z}/{x}/{y}.png',
});

async function openLayersSheet(layers) {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const device = createTestDevice(backend);
  const server = attachTileServer(device);
  const {runtime} = await renderApp({backend, user, device});
  const workspace = await runtime.getWorkspace(user.id);
  workspace.tileSettingsStore.setState({layers});
  await loadMap();
  await pressButton('Layers');
  await screen.findByRole('heading', {name: 'Layers'});
  return {backend, user, device, server, runtime, workspace};
}

function waitForTiles(expectedProps) {
  return waitFor(() =>
    expect(
      screen.UNSAFE_queryAllByType(UrlTile).map(tile => tile.props),
    ).toMatchObject(expectedProps),
  );
}

test('acceptance check 7: the top layer gets opacity 40 and moves below the other', async () => {
  await openLayersSheet([DRONE, SOIL]);
  await waitForTiles([
    {urlTemplate: DRONE.urlTemplate, opacity: 1, zIndex: -1},
    {urlTemplate: SOIL.urlTemplate, opacity: 1, zIndex: -2},
  ]);

  fireEvent(
    screen.getByLabelText('Opacity of Drone survey'),
    'valueChange',
    40,
  );
  await chooseMenuAction('More for Drone survey', 'Move down');

  await waitForTiles([
    {urlTemplate: SOIL.urlTemplate, opacity: 1, zIndex: -1},
    {urlTemplate: DRONE.urlTemplate, opacity: 0.4, zIndex: -2},
  ]);
});

test('a hidden layer leaves the map with its attribution', async () => {
  await openLayersSheet([DRONE]);
  await screen.findByText('© Oak Farm');

  fireEvent(screen.getByLabelText('Show Drone survey'), 'valueChange', false);

  await waitForTiles([]);
  expect(screen.queryByText('© Oak Farm')).toBeNull();
});

test('in the dark theme, outlines are pale only while no layer covers the base map', async () => {
  const {runtime, user, workspace} = await openLayersSheet([DRONE]);
  await createArea(user);
  await workspace.pointSync.syncPoints();
  const waitForOutline = strokeColor =>
    waitFor(() => expect(listPolygons()).toMatchObject([{strokeColor}]));

  runtime.preferencesStore.setState({theme: 'dark'});
  await waitForOutline(mapColors.green);

  fireEvent(screen.getByLabelText('Show Drone survey'), 'valueChange', false);
  await waitForOutline(brightMapColors.green);
});

test('the base map and the layers outlive a sign-out', async () => {
  const {backend, user, device, runtime} = await openLayersSheet([DRONE]);
  fireEvent.press(screen.getByRole('radio', {name: 'Terrain'}));
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe('terrain'),
  );

  await runtime.signOut();
  screen.unmount();
  const {workspace} = await openTestWorkspace({backend, user, device});

  expect(workspace.tileSettingsStore.getState()).toEqual({
    baseMapType: 'terrain',
    layers: [DRONE],
  });
});

test('an unknown placeholder is named, and a corrected template remounts the layer', async () => {
  await openLayersSheet([DRONE]);
  const oldTile = screen.UNSAFE_getByType(UrlTile).instance;
  await chooseMenuAction('More for Drone survey', 'Edit');

  await enterText('Tile address', 'https://new.example/{quadkey}');
  await pressButton('Save');
  await screen.findByText(/\{quadkey\} isn't supported/);
  await enterText('Tile address', 'https://{S}.new.example/{Z}/{X}/{-Y}');
  await pressButton('Save');

  await waitForTiles([
    {urlTemplate: 'https://a.new.example/{z}/{x}/{y}', flipY: true},
  ]);
  expect(screen.UNSAFE_getByType(UrlTile).instance === oldTile).toBe(false);
});

test('a failed preview of an http address suggests https', async () => {
  await openLayersSheet([]);
  await pressButton('Add layer');
  await enterText('Tile address', 'http://tiles.example/{z}/{x}/{y}.png');

  fireEvent(await screen.findByLabelText('Preview tile'), 'error');

  expect(await screen.findByText(/Try https/)).toBeOnTheScreen();
});

test('the cached files replace a failing server until it recovers', async () => {
  const {device, server} = await openLayersSheet([DRONE]);
  const {respond} = server;
  server.respond = async () => ({status: 503});
  const fileTile = {urlTemplate: expect.stringMatching(/^file:.*\{z\}/)};

  device.network.setOnline(false);
  await waitForTiles([fileTile]);
  device.network.setOnline(true);
  await screen.findByText("Couldn't load Drone survey · showing saved tiles");
  await waitForTiles([fileTile]);

  server.respond = respond;
  await chooseMenuAction('More for Drone survey', 'Edit');
  await enterText('Highest zoom', '4');
  await pressButton('Save');
  await waitForTiles([{urlTemplate: DRONE.urlTemplate, maximumZ: 4}]);
});

test('tiles saved offline are counted in Settings, and Clear removes them', async () => {
  const {device, workspace} = await openLayersSheet([DRONE]);
  await pressButton('Save offline');
  await pressButton('Download');
  await screen.findByText(/^\d+ tiles saved for offline use$/);
  workspace.tileSettingsStore.setState({layers: []});

  await openTab('Profile');
  await pressButton(/Settings/);
  await screen.findByText('1 kB');
  await pressButton('Clear map tiles');
  await pressButton('Clear');

  await screen.findByRole('button', {name: 'Clear map tiles', disabled: true});
  await waitFor(async () =>
    expect(await device.files.listFiles('documents')).toEqual([]),
  );
});
