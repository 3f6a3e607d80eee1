import {randomUUID} from 'node:crypto';
import {waitForResetCode} from '../dev/testing/mail';
import {createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {
  openProfile,
  pressButtons,
  signInAtProvider,
} from './support/peopleScreens';

const SSO_BUTTON = 'Continue with Farm ID';

test('single sign-on creates an account, returns to it and confirms its deletion', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@farm.example`;
  const page = await openApp();

  await signInAtProvider(page, email, SSO_BUTTON);
  await page.getByRole('textbox', {name: 'Display name'}).fill('Hill Farm');
  await pressButtons(page, 'Continue');
  await openProfile(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await pressButtons(page, 'Sign out');

  await signInAtProvider(page, email, SSO_BUTTON);
  await openProfile(page);
  await expect(page.getByRole('heading', {name: 'Hill Farm'})).toBeVisible();

  await pressButtons(page, 'Settings', 'Delete account', 'Delete my account');
  await signInAtProvider(page, email, 'Delete for good');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('a mailed code resets the password and signs out the other phone', async ({
  openApp,
}) => {
  const user = await createUser(server, 'Hill Farm');
  const otherPage = await openApp(user);
  const page = await openApp();

  await page.getByRole('textbox', {name: 'E-mail'}).fill(user.email);
  await pressButtons(page, 'Forgot password?', 'Send code');
  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await waitForResetCode(user));
  await page.getByRole('textbox', {name: 'New password'}).fill('long enough');
  await pressButtons(page, 'Set password and sign in');

  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
  await expect(otherPage.getByText(/You were signed out/)).toBeVisible();
});
