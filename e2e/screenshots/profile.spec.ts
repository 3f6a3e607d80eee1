import {createUser} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {goOffline} from '../support/network';
import {openProfile, pressButtons} from '../support/peopleScreens';

test('profile', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page);
  await expect(page.getByText('1 request')).toBeVisible();
  await captureState(page, 'profile/profile');

  await pressButtons(page, 'Edit profile');
  await captureState(page, 'profile/editor');

  await goOffline(page);
  await pressButtons(page, 'Save');
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureState(page, 'profile/editor-offline');
});

test('settings', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, 'Settings');
  await captureState(page, 'profile/settings');

  await page.getByText('Photos and files').scrollIntoViewIfNeeded();
  await captureState(page, 'profile/settings-storage');

  await pressButtons(page, 'About Hedgerow');
  await captureState(page, 'profile/about');

  await pressButtons(page, 'Back', 'Change password', 'Save');
  await captureState(page, 'profile/change-password-invalid');

  await pressButtons(page, 'Cancel', 'Delete account');
  await expect(page.getByText('What happens')).toBeVisible();
  await captureState(page, 'profile/delete-account');

  await page.getByRole('textbox', {name: 'Password'}).fill('not sent');
  await pressButtons(page, 'Delete my account');
  await captureState(page, 'profile/delete-account-confirmation');
});

test('password reset', async ({openApp}) => {
  const {email} = await createUser(server, 'Hill Farm');
  const page = await openApp();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await pressButtons(page, 'Forgot password?');
  await captureState(page, 'auth/forgot-password');

  await pressButtons(page, 'Send code');
  await page.getByRole('textbox', {name: 'Code'}).fill('00000000');
  await page.getByRole('textbox', {name: 'New password'}).fill('long enough');
  await pressButtons(page, 'Set password and sign in');
  await expect(page.getByText(/code is wrong/)).toBeVisible();
  await captureState(page, 'auth/reset-password-rejected');
});
