import {createArea, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {goOffline} from './support/network';

let page;

test.beforeEach(async ({openApp}) => {
  const user = await createUser(server, 'Oak Farm');
  await createArea(user, {name: 'Long Meadow'});
  page = await openApp(user);
  await expect(page.getByRole('img', {name: 'Long Meadow'})).toBeInViewport();
  await page.getByRole('button', {name: 'Search points and places'}).click();
});

test('acceptance check 9: choosing a town moves the map there, with a search marker', async () => {
  await page.getByRole('tab', {name: 'Places'}).click();
  await page.getByRole('textbox', {name: 'Search places'}).fill('München');
  await page.getByRole('button', {name: 'Munich Bavaria, Germany'}).click();

  await expect(
    page.getByRole('img', {name: 'Search result: Munich'}),
  ).toBeInViewport();
  await expect(
    page.getByRole('img', {name: 'Long Meadow'}),
  ).not.toBeInViewport();
});

test('pasted coordinates move the map there, offline too', async () => {
  await goOffline(page);

  await page.getByRole('textbox', {name: 'Search points'}).fill('52.41, 4.97');
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('img', {name: 'Search result: 52.41, 4.97'}),
  ).toBeInViewport();
  await expect(
    page.getByRole('img', {name: 'Long Meadow'}),
  ).not.toBeInViewport();
});
