import {createUser} from '../../dev/testing/seeding';
import {API_URL} from '../support/addresses';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {signInAtProvider} from '../support/peopleScreens';

async function submitCredentials(page, buttonName, {email, password}) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await page.getByRole('button', {name: buttonName, exact: true}).click();
}

test('sign in', async ({openApp, demo}) => {
  const page = await openApp();
  await expect(page.getByText('New here?')).toBeVisible();
  await captureState(page, 'auth/sign-in');

  const releaseRequests = await stallRequests(page, '/auth/login');
  await submitCredentials(page, 'Sign in', {...demo.owner, password: 'wrong'});
  await captureState(page, 'auth/sign-in-busy');

  releaseRequests();
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureState(page, 'auth/sign-in-rejected');

  await goOffline(page);
  await submitCredentials(page, 'Sign in', demo.owner);
  await expect(page.getByText(/offline/i)).toBeVisible();
  await captureState(page, 'auth/sign-in-offline');
});

test('sign in after the session expired', async ({openApp, demo}) => {
  const rejection = {status: 401, code: 'token_invalid'};
  const page = await openApp(demo.owner, {
    beforeLoad: newPage => failRequests(newPage, '/.+', rejection),
  });
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await captureState(page, 'auth/sign-in-expired');
});

test('single sign-on', async ({openApp, demo}) => {
  const page = await openApp();
  await signInAtProvider(page, demo.owner.email, 'Continue with Farm ID');
  await captureState(
    page,
    'auth/sso-email-taken',
    page.getByText(/Sign in with its password/),
  );
});

test('single sign-on that the server no longer knows', async ({page}) => {
  await page.goto(`${API_URL}/auth/sso/callback?state=unknown`);
  await captureState(page, 'auth/sso-expired');
});

test('register', async ({openApp, demo}) => {
  const page = await openApp();
  await page.getByRole('button', {name: 'Create an account'}).click();
  await captureState(page, 'auth/register');

  await submitCredentials(page, 'Create account', {
    email: 'oak',
    password: '1',
  });
  await captureState(page, 'auth/register-invalid');

  await submitCredentials(page, 'Create account', demo.owner);
  await expect(page.getByText(/already/)).toBeVisible();
  await captureState(page, 'auth/register-email-taken');
});

test('profile setup', async ({openApp}) => {
  const page = await openApp(await createUser(server, null));
  const continueButton = page.getByRole('button', {name: 'Continue'});
  await expect(continueButton).toBeVisible();
  await captureState(page, 'auth/profile-setup');

  await continueButton.click();
  await captureState(page, 'auth/profile-setup-invalid');

  await failRequests(page, 'PATCH /users/me');
  await page.getByRole('textbox', {name: 'Display name'}).fill('Hill Farm');
  await continueButton.click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'auth/profile-setup-error');
});
