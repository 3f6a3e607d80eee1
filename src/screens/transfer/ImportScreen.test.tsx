import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {buildFarmGeoJson} from '../../../dev/testing/importFiles';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';
import {updatePoint} from '../../services/api/points';

async function renderWithFile(content = buildFarmGeoJson()) {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const {device} = await renderApp({backend, user});
  const queueFile = text =>
    device.pickers.pickDocuments.mockResolvedValueOnce([
      device.files.createPickedFile({fileName: 'farm.geojson', content: text}),
    ]);
  queueFile(content);
  const listPoints = () =>
    [...backend.state.points.values()].map(({point}) => point);
  return {backend, user, device, queueFile, listPoints};
}

test('the empty map imports a file after a preview, named by the chosen column', async () => {
  const {listPoints, device} = await renderWithFile();

  await pressButton('Import');
  expect(await screen.findByLabelText('Areas: 2')).toBeVisible();
  expect(screen.getByText('No. 4 · Ditch')).toBeVisible();
  expect(listPoints()).toEqual([]);
  await pressButton(/Change/);
  fireEvent.press(await screen.findByRole('radio', {name: /crop/}));
  await screen.findByText('Change');
  await pressButton('Import 3 points');

  expect(await screen.findByText('Imported 3 points')).toBeVisible();
  expect(listPoints().map(({name}) => name)).toEqual([
    'Wheat',
    'Oats',
    'Grass',
  ]);
  expect(await device.files.listFiles('cache/users')).toEqual([]);
});

test('undo from the recent imports names the points that it kept', async () => {
  const {listPoints, user} = await renderWithFile();
  await openTab('Profile');
  await pressButton(/Import and export/);
  await pressButton('Import a file');
  await pressButton('Import 3 points');
  await screen.findByText('Imported 3 points');
  await updatePoint(user.api, listPoints()[0].id, {
    version: 1,
    name: 'Top Field',
  });
  await pressButton('Back');

  await pressButton('Undo farm.geojson');
  await pressButton('Remove points');

  expect(await screen.findByText('Removed 2 points')).toBeOnTheScreen();
  expect(screen.getByText(/Kept 1 point .*: Top Field\./)).toBeOnTheScreen();
});

test('a missing coordinate system is searched for by country', async () => {
  await renderWithFile(buildFarmGeoJson({crs: null}));
  await pressButton('Import');

  await enterText('Country or code', 'france');
  fireEvent.press(await screen.findByRole('radio', {name: /France/}));
  await pressButton('Continue');

  expect(await screen.findByText(/Placed with EPSG:2154/)).toBeVisible();
});

test('an upload whose response was lost is retried as the same import', async () => {
  const {backend} = await renderWithFile();
  backend.switches.failRequests('POST /imports', 'lostResponse', 1);

  await pressButton('Import');
  await pressButton('Retry');

  await screen.findByText('Import 3 points');
  expect(backend.state.imports.size).toBe(1);
});

test.each([
  ['', 'This file is empty'],
  ['{', 'This file is damaged'],
])('the file %j is explained and can be replaced', async (content, title) => {
  const {queueFile} = await renderWithFile(content);
  await pressButton('Import');
  await screen.findByText(title);

  queueFile(buildFarmGeoJson());
  await pressButton('Choose another file');

  expect(await screen.findByText('Import 3 points')).toBeVisible();
});

test('a failed commit keeps the preview and says why', async () => {
  const {device} = await renderWithFile();
  await pressButton('Import');
  await screen.findByText('Import 3 points');
  device.network.setOnline(false);

  await pressButton('Import 3 points');

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Import 3 points'})).toBeEnabled(),
  );
});
