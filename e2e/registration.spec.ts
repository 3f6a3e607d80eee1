import {randomUUID} from 'node:crypto';
import {createArea, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {goOffline, goOnline} from './support/network';

test('a new user registers, sets up a profile and reaches the map', async ({
  openApp,
}) => {
  const page = await openApp();

  await page.getByRole('button', {name: 'Create an account'}).click();
  await page
    .getByRole('textbox', {name: 'E-mail'})
    .fill(`${randomUUID()}@farm.example`);
  await page.getByRole('textbox', {name: 'Password'}).fill('long enough');
  await page.getByRole('button', {name: 'Create account'}).click();
  await page.getByRole('textbox', {name: 'Display name'}).fill('Hill Farm');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
});

test('an offline restart keeps the session, and the app syncs on reconnecting', async ({
  openApp,
}) => {
  const user = await createUser(server, 'Hill Farm');
  const page = await openApp(user);
  await goOffline(page);
  await createArea(user, {name: 'Long Meadow'});

  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('img', {name: 'Long Meadow'})).toBeVisible();
});
