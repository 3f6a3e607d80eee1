import {FARM_CENTER} from '../../dev/demo/coordinates';
import {
  buildSquare,
  createArea,
  createGrantee,
  createUser,
} from '../../dev/testing/seeding';
import {deletePoint} from '../../src/services/api/points';
import {captureState} from '../support/captureState';
import {server, test} from '../support/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
} from '../support/network';
import {getButton, getTextbox, openPointEditor} from '../support/pointScreens';
import {addPictures, chooseNewSpot} from '../support/postScreens';
import {setLocationMode} from '../support/tracking';

/** Opens the app of an editor who stands in the owner's area. */
async function openEditorApp(openApp) {
  const owner = await createUser(server, 'Oak Farm');
  const editor = await createGrantee(server, owner, 'North Crew', 'editor');
  await createGrantee(server, owner, 'Vale Agronomy', 'viewer');
  const geometry = buildSquare(
    FARM_CENTER.lng - 0.001,
    FARM_CENTER.lat - 0.001,
  );
  const area = await createArea(owner, {geometry});
  const page = await openApp(editor);
  await page.getByRole('img', {name: 'Long Meadow'}).waitFor();
  return {owner, area, page};
}

async function fillPost(page) {
  await addPictures(page, 'Choose from library', ['flood.jpg', 'gate.jpg']);
  await getTextbox(page, 'Caption').fill('The drain by the gate is blocked.');
}

async function keepAsDraft(page) {
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep as draft').click();
}

test('empty composer', async ({openApp}) => {
  const {page} = await openEditorApp(openApp);
  await getButton(page, 'New post').click();
  await captureState(page, 'composer/empty');

  await getButton(page, 'Post').click();
  await captureState(page, 'composer/invalid');

  await setLocationMode(page, 'noSignal');
  await page.getByRole('radio', {name: 'New spot here'}).click();
  await captureState(page, 'composer/locating');

  await getButton(page, 'Choose a point').click();
  await captureState(page, 'composer/point-picker');
});

test('composer of a new user who denies location', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));
  await setLocationMode(page, 'denied');
  await getButton(page, 'New post').click();
  await page.getByRole('radio', {name: 'New spot here'}).click();
  await getButton(page, 'Not now').waitFor();
  await captureState(page, 'composer/location-denied');

  await getButton(page, 'Not now').click();
  await getButton(page, 'Choose a point').click();
  await captureState(page, 'composer/point-picker-empty');
});

test('sending a post', async ({openApp}) => {
  const {page} = await openEditorApp(openApp);
  await setLocationMode(page, 'allowed');
  await getButton(page, 'New post').click();
  await fillPost(page);
  await page.getByText('Visible to Oak Farm and Vale Agronomy').waitFor();
  await captureState(page, 'composer/area');

  await chooseNewSpot(page);
  await page.getByRole('switch').click();
  await page.getByText('Visible to Oak Farm').scrollIntoViewIfNeeded();
  await captureState(page, 'composer/new-spot');

  await failRequests(page, 'POST /posts', {
    status: 503,
    code: 'service_unavailable',
  });
  const releaseUploads = await stallRequests(page, 'POST /media');
  await getButton(page, 'Post').click();
  await captureState(page, 'composer/sending');

  releaseUploads();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'composer/unconfirmed');
});

test('drafts', async ({openApp}) => {
  const {owner, area, page} = await openEditorApp(openApp);
  await setLocationMode(page, 'allowed');
  await goOffline(page);
  await getButton(page, 'New post').click();
  await fillPost(page);
  await getButton(page, 'Post').click();
  await captureState(page, 'composer/offline');

  await getButton(page, 'Close').click();
  // The location dot covers the middle of the area.
  await setLocationMode(page, 'denied');
  await openPointEditor(page, 'Long Meadow');
  await getTextbox(page, 'Name').fill('Long Meadow East');
  await keepAsDraft(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Review').click();
  await captureState(page, 'composer/drafts-offline');

  await getButton(page, 'Back').click();
  await goOnline(page);
  await page.getByText('2 drafts ready to send').waitFor();
  await captureState(page, 'composer/drafts-banner');

  await getButton(page, 'Review').click();
  await captureState(page, 'composer/drafts');

  await deletePoint(owner.api, area.id);
  await page
    .getByRole('button', {name: /blocked.*Needs another point/})
    .click();
  await captureState(page, 'composer/point-lost');

  await getButton(page, 'Cancel').click();
  await captureState(page, 'composer/discard');

  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard draft: Long Meadow').click();
  await getButton(page, 'Discard').click();
  await captureState(page, 'composer/drafts-empty');
});
