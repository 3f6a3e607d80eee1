import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';

async function submitSignIn(email, password) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('signs in and stays signed in after a restart', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const {restartApp} = await renderApp({backend});

  await submitSignIn(` ${user.email.toUpperCase()} `, user.password);
  await screen.findByLabelText('Profile');
  await restartApp();
  await openTab('Profile');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('shows a wrong password beside its field', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  await renderApp({backend});

  await submitSignIn(user.email, 'wrong password');

  expect(
    await screen.findByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
});
