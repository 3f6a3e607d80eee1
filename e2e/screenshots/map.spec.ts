import {buildSpotGeometry} from '../../dev/demo/coordinates';
import {createSpot, createUser} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';

const LONG_NAME =
  'Water trough by the old oak at the far end of the lane past the second cattle gr';

test('map', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  const area = page.getByRole('img', {name: 'Long Meadow', exact: true});
  await expect(area).toBeVisible();
  await captureState(page, 'map/farm');

  await page.getByRole('button', {name: 'Owners'}).click();
  await captureState(page, 'map/owners');
  await page.getByRole('checkbox', {name: 'Lodge Farm'}).click();
  await page.getByRole('button', {name: 'Close'}).click();
  await captureState(page, 'map/owner-hidden');

  await area.hover();
  await page.mouse.wheel(0, -500);
  await expect(page.getByText('Long Meadow')).toBeVisible();
  await captureState(page, 'map/fields');

  await area.click();
  await captureState(page, 'map/selection');

  await goOffline(page);
  await page.reload();
  await expect(area).toBeVisible();
  await captureState(page, 'map/offline');
});

test('map without points', async ({openApp}) => {
  let releaseRequests;
  const page = await openApp(await createUser(server, 'Hill Farm'), {
    async beforeLoad(newPage) {
      releaseRequests = await stallRequests(newPage, '/owners');
    },
  });
  await expect(page.getByText('Loading your map')).toBeVisible();
  await captureState(page, 'map/loading');

  releaseRequests();
  await expect(page.getByText('No points yet')).toBeVisible();
  await captureState(page, 'map/empty');
});

test('map after a failed sync', async ({openApp, demo}) => {
  const page = await openApp(demo.viewer);
  await expect(page.getByRole('img', {name: 'Long Meadow'})).toBeVisible();
  await failRequests(page, '/owners');
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'map/sync-error');
});

test('map with overlapping points', async ({openApp}) => {
  const user = await createUser(server, 'Hill Farm');
  for (const name of ['Gate', LONG_NAME, 'Drain outfall']) {
    await createSpot(user, {name, geometry: buildSpotGeometry([0, -730])});
  }
  const page = await openApp(user);
  await page.getByRole('img', {name: 'Gate'}).click({force: true});
  await expect(page.getByText('3 points here')).toBeVisible();
  await captureState(page, 'map/overlap');
});

test('map with clusters', async ({openApp}) => {
  const user = await createUser(server, 'Hill Orchard');
  for (let index = 0; index < 520; index++) {
    const distance = 700 * (index / 520) ** 1.5;
    const offset = [
      distance * Math.cos(index),
      1.6 * distance * Math.sin(index),
    ];
    await createSpot(user, {geometry: buildSpotGeometry(offset)});
  }
  const page = await openApp(user);
  await expect(page.getByRole('img', {name: /^Group/}).first()).toBeVisible();
  await captureState(page, 'map/clusters');
});
