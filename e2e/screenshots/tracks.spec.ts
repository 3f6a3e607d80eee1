import {createUser} from '../../dev/testing/seeding';
import {createServerTrack} from '../../dev/testing/tracks';
import {captureState} from '../support/captureState';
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

/** Waits for `text`, then captures the state. */
async function captureText(page, text, name) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureState(page, `tracks/${name}`);
}

test('location', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await getButton(page, 'Locate me').click();
  await captureText(page, '±4 m', 'located');
  await page.evaluate(() =>
    window.previewLocation.moveTo({lat: 52.2147, lng: -0.6128}),
  );
  await openPointSheet(page, 'Long Meadow');
  await captureText(page, /^\d+ m [NESW]+$/, 'direction');
  await getButton(page, 'Close').click();

  for (const [mode, title, cancelLabel] of [
    ['denied', 'Allow location access', 'Not now'],
    ['approximate', 'Precise location is off', 'Cancel'],
    ['switchedOff', 'Location unavailable on this device', 'OK'],
  ]) {
    await setLocationMode(page, mode);
    await getButton(page, 'Locate me').click();
    await captureText(page, title, `location-${mode}`);
    await getButton(page, cancelLabel).click();
  }
});

test('recording', async ({openApp, demo}) => {
  const page = await openApp(demo.editor);
  await getButton(page, 'Track').click();
  await captureText(page, 'Keep recording in your pocket', 'always');
  await getButton(page, 'Continue').click();
  await simulateWalk(page, {distanceM: 420, bearing: 35, meander: 55});
  await captureText(page, 'Recording', 'recording');
  await goOffline(page);
  await captureText(page, 'saved on this phone', 'recording-offline');
  await getButton(page, 'Show map tools').click();
  await captureText(page, 'Locate me', 'recording-collapsed');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await captureText(page, 'Recording', 'recording-indicator');

  await setLocationMode(page, 'denied');
  await page.getByRole('button', {name: /Show track/}).click();
  await captureText(page, 'Precise location was turned off', 'revoked');
  await getButton(page, 'Discard track').click();
  await captureText(page, 'Discard this track?', 'discard');
  await getButton(page, 'Keep track').click();
  await getButton(page, 'Stop').click();
  await captureText(page, 'Save track', 'name');
});

test('no signal and an interruption', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  await setLocationMode(page, 'noSignal');
  await startTracking(page);
  await captureText(page, 'Waiting for GPS', 'waiting');
  await page.getByText('Location unavailable').waitFor({timeout: 35_000});
  await captureState(page, 'tracks/no-signal');

  await setLocationMode(page, 'allowed');
  await simulateWalk(page, {distanceM: 200, meander: 40});
  // The preview writes SQLite to IndexedDB shortly after each change.
  await page.waitForTimeout(1000);
  await page.reload();
  await captureText(page, 'Recording stopped', 'interrupted');
});

test('nothing to save and a full disk', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  await setLocationMode(page, 'noSignal');
  await startTracking(page);
  await getButton(page, 'Stop').click();
  await captureText(page, 'Nothing to save', 'nothing-to-save');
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
  await captureText(page, 'Free up storage', 'disk-full');
});

test('list and detail', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openTracksTab(page);
  await captureText(page, 'Hedge survey', 'list');
  const releaseRoute = await stallRequests(page, '/tracks/*/points');
  await page.getByText('Hedge survey').click();
  await captureText(page, 'Average', 'detail-loading');
  releaseRoute();
  await page.getByRole('img', {name: 'Finish'}).waitFor();
  await captureState(page, 'tracks/detail');
  await page.getByRole('button', {name: /^Options for Hedge/}).click();
  await page.getByRole('menuitem', {name: 'Rename'}).click();
  await captureText(page, 'Rename track', 'rename');
  await getButton(page, 'Cancel').click();
  await page.getByRole('button', {name: /^Options for Hedge/}).click();
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await captureText(page, 'deleted for good', 'delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await goOffline(page);
  await page.getByText('Spraying').click();
  await captureText(page, 'No connection', 'detail-offline');
});

test('loading, failure and empty list', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  const stopFailing = await failRequests(page, 'GET /tracks');
  const releaseList = await stallRequests(page, 'GET /tracks');
  await openTracksTab(page);
  await captureState(page, 'tracks/list-loading');
  releaseList();
  await captureText(page, "Couldn't load this", 'list-error');
  await stopFailing();
  await getButton(page, 'Retry').click();
  await captureText(page, 'No tracks', 'list-empty');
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
  await captureText(page, 'On this phone', 'list-offline');

  const error = {status: 503, code: 'service_unavailable'};
  await failRequests(page, 'POST /tracks/*/points', error);
  const releaseBatch = await stallRequests(page, 'POST /tracks/*/points');
  await goOnline(page);
  await captureText(page, 'Uploading', 'list-uploading');
  releaseBatch();
  await page.getByText(LONG_NAME).click();
  await captureText(page, 'safe on your phone', 'detail-failed');
});
