import {createUser} from '../dev/testing/seeding';
import {readServerTracks} from '../dev/testing/tracks';
import {expect, server, test} from './support/fixtures';
import {getButton} from './support/pointScreens';
import {
  openTracksTab,
  saveTrack,
  setLocationMode,
  simulateWalk,
  startTracking,
} from './support/tracking';

test('acceptance check 10: a walk of about 100 m is logged with its route', async ({
  openApp,
}) => {
  const user = await createUser(server, 'Oak Farm');
  const page = await openApp(user);
  const routeLine = page.getByRole('img', {name: 'Track', exact: true});

  await startTracking(page);
  await simulateWalk(page, {distanceM: 100, bearing: 45, meander: 20});
  await expect(routeLine).toBeVisible();
  await saveTrack(page, 'Row check');
  await getButton(page, 'Back').click();
  await openTracksTab(page);

  const card = page.getByRole('button', {name: /^Row check/});
  await expect(card).toHaveAccessibleName(/ (9[5-9]|100) m .*Backed up/);
  await card.click();
  await expect(routeLine).toBeVisible();
  const [track] = await readServerTracks(user);
  expect(track).toMatchObject({name: 'Row check', state: 'saved'});
  expect(track.distanceM).toBeCloseTo(100, -1);
});

test('acceptance check 11: with location denied, Track links to the settings and creates no log', async ({
  openApp,
}) => {
  const user = await createUser(server, 'Oak Farm');
  const page = await openApp(user);
  await setLocationMode(page, 'denied');

  await getButton(page, 'Track').click();

  await expect(page.getByText('Allow location access')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getButton(page, 'Not now').click();
  await openTracksTab(page);
  await expect(page.getByRole('heading', {name: 'No tracks'})).toBeVisible();
  expect(await readServerTracks(user)).toEqual([]);
});
