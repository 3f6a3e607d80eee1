import {screen, waitFor} from '@testing-library/react-native';
import {openAuthSessionAsync} from 'expo-web-browser';
import {createFakeBackend} from '../../../dev/fake-backend';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';
import {answerProviderPage} from '../../../dev/testing/singleSignOn';

jest.mock('expo-web-browser');

const SSO_BUTTON = 'Continue with single sign-on';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

async function submitSignIn(email, password) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('signs in and stays signed in after a restart', async () => {
  const {restartApp} = await renderApp({backend});

  await submitSignIn(` ${user.email.toUpperCase()} `, user.password);
  await screen.findByLabelText('Profile');
  await restartApp();
  await openTab('Profile');

  expect(await screen.findByText('Oak Farm')).toBeOnTheScreen();
});

test('shows a wrong password beside its field', async () => {
  await renderApp({backend});

  await submitSignIn(user.email, 'wrong password');

  expect(
    await screen.findByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
});

test('only the mailed code resets a forgotten password', async () => {
  await renderApp({backend});
  await enterText('E-mail', user.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await enterText('New password', 'another long one');

  await enterText('Code', '00000000');
  await pressButton('Set password and sign in');
  await screen.findByText('This code is wrong or has expired.');
  await enterText('Code', backend.state.users.get(user.id).resetCode);
  await pressButton('Set password and sign in');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('a reset whose response was lost signs in on Retry', async () => {
  await renderApp({backend});
  await enterText('E-mail', user.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await enterText('New password', 'another long one');
  await enterText('Code', backend.state.users.get(user.id).resetCode);
  backend.switches.failRequests(
    'POST /auth/password-reset/confirm',
    'lostResponse',
  );

  await pressButton('Set password and sign in');
  await pressButton('Retry');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('single sign-on is hidden unless the server has a provider', async () => {
  await renderApp({backend});

  await submitSignIn(user.email, 'wrong password');
  await screen.findByText(/don't match/);

  expect(backend.switches.countRequests('GET /auth/providers')).toBe(1);
  expect(screen.queryByText(SSO_BUTTON)).toBeNull();
});

test('a first single sign-on leads to Profile setup', async () => {
  answerProviderPage(backend, 'crew@farm.example');
  await renderApp({backend});

  await pressButton(SSO_BUTTON);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('single sign-on does not open a password account with the same e-mail', async () => {
  answerProviderPage(backend, user.email);
  await renderApp({backend});

  await pressButton(SSO_BUTTON);

  expect(
    await screen.findByText(/Sign in with its password/),
  ).toBeOnTheScreen();
});

test.each([
  [{type: 'cancel'}, []],
  [{type: 'success', url: 'hedgerow://sso?error=cancelled'}, []],
  [
    {type: 'success', url: 'hedgerow://sso?error=failed'},
    ["Single sign-on didn't finish. Try again."],
  ],
  [
    {type: 'success', url: 'hedgerow://sso?error=expired'},
    ['The sign-in page was open too long. Try again.'],
  ],
])('the browser result %j shows the errors %j', async (result, messages) => {
  answerProviderPage(backend, 'crew@farm.example');
  openAuthSessionAsync.mockClear().mockResolvedValue(result);
  await renderApp({backend});

  await pressButton(SSO_BUTTON);
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', {name: SSO_BUTTON, busy: false});

  await waitFor(() =>
    expect(
      screen.queryAllByRole('alert').map(({props}) => props.children),
    ).toEqual(messages),
  );
});
