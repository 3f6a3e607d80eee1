import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {setAppState} from '../../../dev/testing/appState';
import {pressChoice, renderProfile} from '../../../dev/testing/profileScreens';
import {enterText, openTab, pressButton} from '../../../dev/testing/renderApp';
import {
  createArea,
  createFriend,
  createShare,
  createSpot,
  createUser,
} from '../../../dev/testing/seeding';
import {fetchAccount, updateAccount} from '../../services/api/users';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

test('counts my own areas, their size and my friends', async () => {
  const ben = await createFriend(backend, user, 'Ben');
  await createShare(ben, user, 'editor');
  await Promise.all([createArea(user), createSpot(user), createArea(ben)]);

  await renderProfile({backend, user});

  for (const label of ['Areas: 1', 'Total: 3.06 ha', 'Friends: 1']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows an edit once it is saved', async () => {
  await renderProfile({backend, user}, 'Edit profile');

  await enterText('Bio', 'Arable by the river');
  await pressButton('Save');

  expect(await screen.findByText('Arable by the river')).toBeOnTheScreen();
  expect((await fetchAccount(user.api)).bio).toBe('Arable by the river');
});

test('asks before it discards an edit', async () => {
  await renderProfile({backend, user}, 'Edit profile');
  await enterText('Display name', 'Elm Farm');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Elm Farm')).toBeOnTheScreen();
});

test("shows another device's edit on return to the foreground", async () => {
  await renderProfile({backend, user});
  setAppState('background');

  await updateAccount(user.api, {displayName: 'Elm Farm'});
  setAppState('active');

  expect(await screen.findByText('Elm Farm')).toBeOnTheScreen();
});

test('the chosen units apply and survive a restart', async () => {
  await createArea(user);
  const {restartApp} = await renderProfile({backend, user}, 'Settings');

  await pressChoice('radio', 'Imperial');
  await restartApp();
  await openTab('Profile');

  expect(await screen.findByLabelText('Total: 7.55 ac')).toBeOnTheScreen();
});

test('changes the password only when the current one is right', async () => {
  await renderProfile({backend, user}, 'Settings', 'Change password');
  await enterText('New password', 'another long one');

  await enterText('Current password', 'wrong');
  await pressButton('Save');
  await screen.findByText('This is not your current password.');
  await enterText('Current password', user.password);
  await pressButton('Save');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(await screen.findByText('About Hedgerow')).toBeOnTheScreen();
});

test('signs out the other devices and stays signed in', async () => {
  const {runtime} = await renderProfile(
    {backend, user},
    'Settings',
    'Sign out other devices',
  );

  await pressButton('Sign them out');
  await screen.findByText('Other devices are signed out');

  await expect(fetchAccount(user.api)).rejects.toMatchObject({status: 401});
  const {api} = await runtime.getWorkspace(user.id);
  await expect(fetchAccount(api)).resolves.toMatchObject({id: user.id});
});
