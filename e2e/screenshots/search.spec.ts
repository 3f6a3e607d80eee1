import {buildField, createArea, createUser} from '../../dev/testing/seeding';
import {captureState, captureWithText} from '../support/captureState';
import {server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';

async function openSearch(page) {
  await page.getByRole('button', {name: 'Search points and places'}).click();
  return page.getByRole('textbox', {name: /^Search/});
}

test('point search', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  const input = await openSearch(page);
  await captureWithText(page, 'Ash Ground', 'search/points');

  await input.fill('gate');
  await captureWithText(page, 'Notes: ', 'search/points-matches');

  await input.fill('vineyard');
  await captureWithText(page, 'No points found', 'search/points-none');

  await input.fill('52.41, 4.97');
  await captureWithText(page, 'Go to', 'search/coordinates');

  await goOffline(page);
  await input.fill('meadow');
  await captureWithText(page, /^Offline/, 'search/points-offline');

  await page.getByRole('button', {name: /^Long Meadow/}).click();
  await captureWithText(page, 'Soil moisture', 'search/point-chosen');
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
  await captureWithText(page, 'will be listed here', 'search/points-empty');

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
  await captureWithText(page, 'Notes: ', 'search/points-long-text');
});

test('place search', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  const input = await openSearch(page);
  await page.getByRole('tab', {name: 'Places'}).click();
  await captureWithText(page, 'Find a town', 'search/places');

  const releaseRequests = await stallRequests(page, '/places/search');
  await input.fill('bir');
  await captureState(page, 'search/places-loading');
  releaseRequests();

  await input.fill('xyzzy');
  await captureWithText(page, 'No places found', 'search/places-none');

  const stopFailing = await failRequests(page, '/places/search');
  await input.fill('york');
  await captureWithText(page, 'Retry', 'search/places-error');
  await stopFailing();

  await input.fill('san');
  await captureWithText(page, 'Santiago', 'search/places-matches');

  await page
    .getByRole('button', {name: /^Santiago/})
    .first()
    .click();
  await captureWithText(page, 'Santiago', 'search/place-chosen');

  await goOffline(page);
  await openSearch(page);
  await page.getByRole('tab', {name: 'Places'}).click();
  await input.fill('leeds');
  await captureWithText(page, 'No connection', 'search/places-offline');
});
