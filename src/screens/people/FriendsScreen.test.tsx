import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {pressChoice, renderProfile} from '../../../dev/testing/profileScreens';
import {enterText, openTab, pressButton} from '../../../dev/testing/renderApp';
import {
  createArea,
  createFriend,
  createGrantee,
  createGroup,
  createShare,
  createUser,
  requestFriendship,
} from '../../../dev/testing/seeding';
import {
  deleteFriendship,
  fetchFriendships,
} from '../../services/api/friendships';
import {fetchShares} from '../../services/api/shares';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

function openFriends(...buttonNames) {
  return renderProfile({backend, user}, /Friends/, ...buttonNames);
}

test('sends a request to a person found by name, then cancels it', async () => {
  const ben = await createUser(backend, 'Ben Hill');
  await openFriends();
  await screen.findByText('Add friends to share');

  await enterText('Search by name', ' hill ');
  await pressButton('Add Ben Hill');
  await screen.findByText(/^Request sent/);
  expect(await fetchFriendships(ben.api)).toMatchObject([{status: 'pending'}]);

  await pressButton('Cancel request to Ben Hill');
  await screen.findByRole('button', {name: 'Add Ben Hill'});
  expect(await fetchFriendships(ben.api)).toEqual([]);
});

test('says when nobody has the name', async () => {
  await openFriends();

  await enterText('Search by name', 'Nobody');

  expect(await screen.findByText('No people found')).toBeOnTheScreen();
});

test('a request arrives live, and can be accepted', async () => {
  await renderProfile({backend, user});
  await screen.findByLabelText('Friends: 0');

  await requestFriendship(await createUser(backend, 'Ben'), user);
  await pressButton(/1 request/);
  await pressButton('Accept Ben');

  expect(await screen.findByText('1 friend')).toBeOnTheScreen();
});

test('a failed answer can be retried', async () => {
  await requestFriendship(await createUser(backend, 'Ben'), user);
  backend.switches.failRequests('PATCH /friendships/*', 'timeout');
  await openFriends('Decline Ben');

  await pressButton('Retry');

  expect(await screen.findByText('Add friends to share')).toBeOnTheScreen();
});

test('the list is there after an offline restart', async () => {
  await createGrantee(backend, user, 'Ben', 'editor');
  const {device, restartApp} = await openFriends();
  await screen.findByText('Can edit your map');

  device.network.setOnline(false);
  await restartApp();
  await openTab('Profile');
  await pressButton(/Friends/);

  expect(await screen.findByText('Can edit your map')).toBeOnTheScreen();
});

test("sets a friend's role, and asks before it stops sharing", async () => {
  await createFriend(backend, user, 'Ben');
  await openFriends(/Ben/);

  await pressChoice('radio', /Editor/);
  await screen.findByRole('radio', {name: /Editor/, checked: true});
  expect(await fetchShares(user.api)).toMatchObject([{role: 'editor'}]);

  await pressChoice('radio', 'Not shared');
  await pressButton('Stop sharing');
  await screen.findByRole('radio', {name: 'Not shared', checked: true});
  expect(await fetchShares(user.api)).toEqual([]);
});

test("a friend's screen names the access that a group gives", async () => {
  await createGroup(
    user,
    'Harvest',
    [await createFriend(backend, user, 'Ben')],
    'editor',
  );

  await openFriends(/Ben/);

  expect(
    await screen.findByText(/^Can edit your map through “Harvest”/),
  ).toBeOnTheScreen();
});

test('removing a friend first lists what ends in both directions', async () => {
  const ben = await createGrantee(backend, user, 'Ben', 'viewer');
  await createShare(ben, user, 'editor', (await createArea(ben)).id);
  await createGroup(user, 'Harvest', [ben]);
  await createGroup(ben, 'Cluster', [user]);
  await openFriends(/Ben/, 'Remove friend');

  expect(await screen.findByText(/They lose/)).toHaveTextContent(
    [
      '• They lose viewer access to all your points.',
      '• They leave your group “Harvest”.',
      '• You lose editor access to “Long Meadow”.',
      '• You leave their group “Cluster”.',
    ].join(' '),
  );
  await pressButton('Remove friend');

  expect(await screen.findByText('Add friends to share')).toBeOnTheScreen();
});

test('an open friend screen says when the other person ends the friendship', async () => {
  const ben = await createFriend(backend, user, 'Ben');
  await openFriends(/Ben/);
  await screen.findByText('Shares no points with you');

  await deleteFriendship(ben.api, ben.friendshipId);

  expect(await screen.findByText('No longer friends')).toBeOnTheScreen();
});
