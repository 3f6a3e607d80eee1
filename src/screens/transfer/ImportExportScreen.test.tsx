import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {openTab, pressButton, renderApp} from '../../../dev/testing/renderApp';
import {createArea, createUser} from '../../../dev/testing/seeding';

async function openImportExport() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  await createArea(user, {name: 'Long Meadow'});
  const {device} = await renderApp({backend, user});
  await openTab('Profile');
  await pressButton(/Import and export/);
  return {backend, device};
}

test('an export is downloaded and handed to the share sheet', async () => {
  const {device} = await openImportExport();

  await pressButton(/^KML/);

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  const [path, mime] = device.sharing.shareFile.mock.calls[0];
  expect(path).toMatch(/Hedgerow points \d{4}-\d\d-\d\d\.kml$/);
  expect(mime).toBe('application/vnd.google-earth.kml+xml');
  expect(await device.files.readText(path)).toBe('Long Meadow');
});

test('a failed export shares nothing and offers Retry', async () => {
  const {backend, device} = await openImportExport();
  backend.switches.failRequests('GET /exports/history', 503, 1);

  await pressButton(/^History/);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});

test('offline, import and export are disabled with a reason', async () => {
  const {device} = await openImportExport();

  device.network.setOnline(false);

  await screen.findByText('Offline · connect to import or export');
  expect(screen.getByRole('button', {name: 'Import a file'})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^KML/})).toBeDisabled();
});
