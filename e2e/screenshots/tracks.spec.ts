import {createUser} from '../../dev/testing/seeding';
import {createServerTrack} from '../../dev/testing/tracks';
import {captureState, captureWithText} from '../support/captureState';
import {server, test} from '../support/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
} from '../support/network';
import {getButton, openPointSheet} from '../support/pointScreens';
import {
  openTracksTab,
  saveTrack,
  setLocationMode,
  simulateWalk,
  startTracking,
} from '../support/tracking';

const LONG_NAME =
  'Down the old mill race, round the church and behind the barn';

test('location', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await getButton(page, 'Locate me').click();
  await captureWithText(page, '±4 m', 'tracks/located');
  await page.evaluate(() =>
    window.previewLocation.moveTo({lat: 52.2147, lng: -0.6128}),
  );
  await openPointSheet(page, 'Long Meadow');
  await captureWithText(page, /^\d+ m [NESW]+$/, 'tracks/direction');
  await getButton(page, 'Close').click();

  for (const [mode, title, cancelLabel] of [
    ['denied', 'Allow location access', 'Not now'],
    ['approximate', 'Precise location is off', 'Cancel'],
    ['switchedOff', 'Location unavailable on this device', 'OK'],
  ]) {
    await setLocationMode(page, mode);
    await getButton(page, 'Locate me').click();
    await captureWithText(page, title, `tracks/location-${mode}`);
    await getButton(page, cancelLabel).click();
  }
});

test('recording', async ({openApp, demo}) => {
  const page = await openApp(demo.editor);
  await getButton(page, 'Track').click();
  await captureWithText(page, 'Keep recording in your pocket', 'tracks/always');
  await getButton(page, 'Continue').click();
  await simulateWalk(page, {distanceM: 420, bearing: 35, meander: 55});
  await captureWithText(page, 'Recording', 'tracks/recording');
  await goOffline(page);
  await captureWithText(
    page,
    'saved on this phone',
    'tracks/recording-offline',
  );
  await getButton(page, 'Show map tools').click();
  await captureWithText(page, 'Locate me', 'tracks/recording-collapsed');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await captureWithText(page, 'Recording', 'tracks/recording-indicator');

  await setLocationMode(page, 'denied');
  await page.getByRole('button', {name: /Show track/}).click();
  await captureWithText(
    page,
    'Precise location was turned off',
    'tracks/revoked',
  );
  await getButton(page, 'Discard track').click();
  await captureWithText(page, 'Discard this track?', 'tracks/discard');
  await getButton(page, 'Keep track').click();
  await getButton(page, 'Stop').click();
  await captureWithText(page, 'Save track', 'tracks/name');
});

test('no signal and an interruption', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  await setLocationMode(page, 'noSignal');
  await startTracking(page);
  await captureWithText(page, 'Waiting for GPS', 'tracks/waiting');
  await page.getByText('Location unavailable').waitFor({timeout: 35_000});
  await captureState(page, 'tracks/no-signal');

  await setLocationMode(page, 'allowed');
  await simulateWalk(page, {distanceM: 200, meander: 40});
  // The preview writes SQLite to IndexedDB shortly after each change.
  await page.waitForTimeout(1000);
  await page.reload();
  await captureWithText(page, 'Recording stopped', 'tracks/interrupted');
});

test('nothing to save and a full disk', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  await setLocationMode(page, 'noSignal');
  await startTracking(page);
  await getButton(page, 'Stop').click();
  await captureWithText(page, 'Nothing to save', 'tracks/nothing-to-save');
  await getButton(page, 'Keep track').click();
  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').waitFor();

  await page.evaluate(async () => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    const location = window.previewLocation;
    const fix = location.createFix({lat: 52.2147, lng: -0.6128});
    const delivery = location.emitFixes([fix]).catch(() => undefined);
    location.position = null;
    await delivery;
  });
  await captureWithText(page, 'Free up storage', 'tracks/disk-full');
});

test('list and detail', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openTracksTab(page);
  await captureWithText(page, 'Hedge survey', 'tracks/list');
  const releaseRoute = await stallRequests(page, '/tracks/*/points');
  await page.getByText('Hedge survey').click();
  await captureWithText(page, 'Average', 'tracks/detail-loading');
  releaseRoute();
  await page.getByRole('img', {name: 'Finish'}).waitFor();
  await captureState(page, 'tracks/detail');
  await page.getByRole('button', {name: /^Options for Hedge/}).click();
  await page.getByRole('menuitem', {name: 'Rename'}).click();
  await captureWithText(page, 'Rename track', 'tracks/rename');
  await getButton(page, 'Cancel').click();
  await page.getByRole('button', {name: /^Options for Hedge/}).click();
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await captureWithText(page, 'deleted for good', 'tracks/delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await goOffline(page);
  await page.getByText('Spraying').click();
  await captureWithText(page, 'No connection', 'tracks/detail-offline');
});

test('loading, failure and empty list', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  const stopFailing = await failRequests(page, 'GET /tracks');
  const releaseList = await stallRequests(page, 'GET /tracks');
  await openTracksTab(page);
  await captureState(page, 'tracks/list-loading');
  releaseList();
  await captureWithText(page, "Couldn't load this", 'tracks/list-error');
  await stopFailing();
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'No tracks', 'tracks/list-empty');
});

test('upload states', async ({openApp}) => {
  const user = await createUser(server, 'Oak Farm');
  await createServerTrack(user, {name: 'Dyke walk', state: 'recording'});
  const page = await openApp(user);
  await openTracksTab(page);
  await page.getByText('Dyke walk').waitFor();
  await goOffline(page);
  await page.getByRole('tab', {name: 'Map'}).click();
  await startTracking(page);
  await simulateWalk(page, {distanceM: 640, bearing: 60, meander: 70});
  await saveTrack(page, LONG_NAME);
  await getButton(page, 'Back').click();
  await openTracksTab(page);
  await captureWithText(page, 'On this phone', 'tracks/list-offline');

  const error = {status: 503, code: 'service_unavailable'};
  await failRequests(page, 'POST /tracks/*/points', error);
  const releaseBatch = await stallRequests(page, 'POST /tracks/*/points');
  await goOnline(page);
  await captureWithText(page, 'Uploading', 'tracks/list-uploading');
  releaseBatch();
  await page.getByText(LONG_NAME).click();
  await captureWithText(page, 'safe on your phone', 'tracks/detail-failed');
});
