import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {getSymbolsByLabel, loadMap} from '../../../dev/testing/map';
import {
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  buildField,
  createArea,
  createSpot,
  createUser,
} from '../../../dev/testing/seeding';

async function openSearch() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  await createArea(user, {
    name: 'Long Meadow',
    fields: [buildField('Crop', 'text', 'Winter wheat')],
  });
  await createSpot(user, {name: 'Water trough'});
  const app = await renderApp({backend, user});
  await loadMap();
  await pressButton('Search points and places');
  await screen.findByText('2 points');
  return {backend, ...app};
}

async function enterPlaceText(text) {
  fireEvent.press(screen.getByRole('tab', {name: 'Places'}));
  await enterText('Search places', text);
}

test('offline, a value finds its point, and choosing it opens its sheet', async () => {
  const {device} = await openSearch();
  device.network.setOnline(false);

  await enterText('Search points', 'WHEAT');
  await screen.findByText('1 point');
  expect(screen.getByText(/^Area · .* ha · Oak Farm$/)).toBeOnTheScreen();
  await pressButton(/Crop: Winter wheat/);

  expect(
    await screen.findByRole('heading', {name: 'Long Meadow'}),
  ).toBeOnTheScreen();
});

test('the scopes are remembered after a restart', async () => {
  const {restartApp} = await openSearch();
  fireEvent.press(screen.getByRole('radio', {name: 'Name'}));
  fireEvent.press(screen.getByRole('radio', {name: 'Shared'}));
  await screen.findByText('Nobody shares points with you yet.');

  await restartApp();
  await pressButton('Search points and places');

  expect(await screen.findByRole('radio', {name: 'Name'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Shared'})).toBeChecked();
});

test('choosing a place drops a marker, which the search bar removes', async () => {
  await openSearch();

  await enterPlaceText('münchen');
  await pressButton(/Bavaria, Germany/);
  await waitFor(() =>
    expect(getSymbolsByLabel()['Search result: Munich']).toBe('pin-search'),
  );
  await pressButton('Remove search marker');

  await waitFor(() =>
    expect(getSymbolsByLabel()['Search result: Munich']).toBeUndefined(),
  );
});

test('a slow earlier search does not replace the results of a later one', async () => {
  const {backend} = await openSearch();
  const releaseRequest = backend.switches.holdRequest('GET /places/search');
  await enterPlaceText('tokyo');
  await waitFor(() =>
    expect(backend.switches.countRequests('GET /places/search')).toBe(1),
  );
  await enterText('Search places', 'munich');
  await screen.findByText('Bavaria, Germany');

  releaseRequest();

  await expect(
    screen.findByText('Tokyo, Japan', {}, {timeout: 300}),
  ).rejects.toThrow();
  expect(screen.getByText('Bavaria, Germany')).toBeOnTheScreen();
});

test('a failed search can be retried, and an unknown name finds no places', async () => {
  const {backend} = await openSearch();
  backend.switches.failRequests('GET /places/search', 503);

  await enterPlaceText('xyzzy');
  await pressButton('Retry');

  expect(await screen.findByText('No places found')).toBeOnTheScreen();
});
