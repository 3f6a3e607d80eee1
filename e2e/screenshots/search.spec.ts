import {buildField, createArea, createUser} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';

async function openSearch(page) {
  await page.getByRole('button', {name: 'Search points and places'}).click();
  return page.getByRole('textbox', {name: /^Search/});
}

async function captureWithText(page, text, name) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  await captureState(page, `search/${name}`);
}

test('point search', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  const input = await openSearch(page);
  await captureWithText(page, 'Ash Ground', 'points');

  await input.fill('gate');
  await captureWithText(page, 'Notes: ', 'points-matches');

  await input.fill('vineyard');
  await captureWithText(page, 'No points found', 'points-none');

  await input.fill('52.41, 4.97');
  await captureWithText(page, 'Go to', 'coordinates');

  await goOffline(page);
  await input.fill('meadow');
  await captureWithText(page, /^Offline/, 'points-offline');

  await page.getByRole('button', {name: /^Long Meadow/}).click();
  await captureWithText(page, 'Soil moisture', 'point-chosen');
});

test('point search of a new account', async ({openApp}) => {
  const user = await createUser(server, 'Hill Farm');
  let releaseRequests;
  const page = await openApp(user, {
    async beforeLoad(newPage) {
      releaseRequests = await stallRequests(newPage, '/owners');
    },
  });
  const input = await openSearch(page);
  await captureState(page, 'search/points-loading');

  releaseRequests();
  await captureWithText(page, 'will be listed here', 'points-empty');

  await createArea(user, {
    name: 'The long wet meadow below the old mill race, between the railway and the heronry',
    fields: [
      buildField(
        'Notes',
        'text',
        `${'Too wet to drive on. '.repeat(30)}Dig the ditch out in spring.`,
      ),
    ],
  });
  await input.fill('ditch');
  await captureWithText(page, 'Notes: ', 'points-long-text');
});

test('place search', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  const input = await openSearch(page);
  await page.getByRole('tab', {name: 'Places'}).click();
  await captureWithText(page, 'Find a town', 'places');

  const releaseRequests = await stallRequests(page, '/places/search');
  await input.fill('bir');
  await captureState(page, 'search/places-loading');
  releaseRequests();

  await input.fill('xyzzy');
  await captureWithText(page, 'No places found', 'places-none');

  const stopFailing = await failRequests(page, '/places/search');
  await input.fill('york');
  await captureWithText(page, 'Retry', 'places-error');
  await stopFailing();

  await input.fill('san');
  await captureWithText(page, 'Santiago', 'places-matches');

  await page
    .getByRole('button', {name: /^Santiago/})
    .first()
    .click();
  await captureWithText(page, 'Santiago', 'place-chosen');

  await goOffline(page);
  await openSearch(page);
  await page.getByRole('tab', {name: 'Places'}).click();
  await input.fill('leeds');
  await captureWithText(page, 'No connection', 'places-offline');
});
