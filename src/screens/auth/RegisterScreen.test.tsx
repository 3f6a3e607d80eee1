import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';

async function retryRegistration(backend, email) {
  await renderApp({backend});
  await pressButton('Create an account');
  await enterText('E-mail', email);
  await enterText('Password', 'another long one');
  backend.switches.failRequests('POST /auth/register', 'lostResponse');
  await pressButton('Create account');
  await pressButton('Retry');
}

test('a registration whose response was lost continues on Retry', async () => {
  await retryRegistration(createFakeBackend(), 'crew@farm.example');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test("a retry with another account's e-mail says that it is taken", async () => {
  const backend = createFakeBackend();
  const {email} = await createUser(backend, 'Oak Farm');

  await retryRegistration(backend, email);

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
