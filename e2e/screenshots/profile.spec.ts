import {uploadDocument} from '../../dev/testing/mediaSeeding';
import {buildField, createArea, createUser} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {goOffline} from '../support/network';
import {openProfile, pressButtons} from '../support/peopleScreens';
import {getButton, openPointSheet} from '../support/pointScreens';

test('profile', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page);
  await expect(page.getByText('1 request')).toBeVisible();
  await captureState(page, 'profile/profile');

  await pressButtons(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureState(page, 'profile/sign-out');

  await pressButtons(page, 'Cancel', 'Edit profile');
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

  await captureState(
    page,
    'profile/settings-account',
    getButton(page, 'Delete account'),
  );

  await pressButtons(page, 'Sign out other devices');
  await captureState(page, 'profile/sign-out-others');

  await pressButtons(page, 'Cancel', 'About Hedgerow');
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

test('storage', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  const report = await uploadDocument(owner);
  const fields = [buildField('Reports', 'file', [report.id])];
  const area = await createArea(owner, {fields});
  const page = await openApp(owner);
  await openPointSheet(page, area.name);
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: /^Open /}).dispatchEvent('click');
  await download;

  await openProfile(page, 'Settings');
  const clearButton = getButton(page, 'Clear photos and files');
  await captureState(page, 'profile/settings-storage', clearButton);

  await clearButton.click();
  await captureState(page, 'profile/settings-storage-clear');
});

test('password reset', async ({openApp, demo}) => {
  const page = await openApp();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(demo.owner.email);
  await pressButtons(page, 'Forgot password?');
  await captureState(page, 'auth/forgot-password');

  await pressButtons(page, 'Send code');
  await page.getByRole('textbox', {name: 'Code'}).fill('00000000');
  await page.getByRole('textbox', {name: 'New password'}).fill('long enough');
  await pressButtons(page, 'Set password and sign in');
  await expect(page.getByText(/code is wrong/)).toBeVisible();
  await captureState(page, 'auth/reset-password-rejected');
});
