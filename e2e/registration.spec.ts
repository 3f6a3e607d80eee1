import {randomUUID} from 'node:crypto';
import {createUser} from '../dev/testing/seeding';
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

test('a user stays signed in across an offline restart', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Hill Farm'));
  const offlineBanner = page.getByText(/^Offline/).filter({visible: true});

  await goOffline(page);
  await page.reload();
  await page.getByRole('tab', {name: 'Profile'}).click();

  await expect(page.getByText('Hill Farm')).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await goOnline(page);
  expect(
    await page.evaluate(
      u => fetch(u + '/health').then(r => r.status),
      process.env.E2E_API_URL,
    ),
  ).toBe(200);
  await expect(offlineBanner).toHaveCount(0);
});
