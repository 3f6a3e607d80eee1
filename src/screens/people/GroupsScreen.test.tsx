import {screen} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {pressChoice, renderProfile} from '../../../dev/testing/profileScreens';
import {
  chooseMenuAction,
  enterText,
  pressButton,
} from '../../../dev/testing/renderApp';
import {
  createFriend,
  createGroup,
  createUser,
} from '../../../dev/testing/seeding';
import {fetchGroups} from '../../services/api/groups';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

function openGroups(...buttonNames) {
  return renderProfile({backend, user}, 'Groups', ...buttonNames);
}

test('creates a group with a member and a role', async () => {
  const ben = await createFriend(backend, user, 'Ben');
  await openGroups('New group');

  await enterText('Name', 'Harvest');
  await pressButton('Create group');
  await pressButton('Add members');
  await pressChoice('checkbox', /Ben/);
  await pressButton('Add');
  await pressChoice('radio', /Editor/);
  await screen.findByRole('radio', {name: /Editor/, checked: true});

  expect(await fetchGroups(ben.api)).toMatchObject([
    {name: 'Harvest', role: 'editor', members: [{id: ben.id}]},
  ]);
});

test('a retry with another name after a lost response leaves one group', async () => {
  backend.switches.failRequests('POST /groups', 'lostResponse');
  await openGroups('New group');
  await enterText('Name', 'Harvst');
  await pressButton('Create group');
  await screen.findByText(/Couldn't reach/);

  await enterText('Name', 'Harvest');
  await pressButton('Create group');
  await screen.findByText('Add members');

  expect(await fetchGroups(user.api)).toMatchObject([{name: 'Harvest'}]);
});

test('renames a group', async () => {
  await createGroup(user, 'Harvest');
  await openGroups(/Harvest/);

  await chooseMenuAction('Group actions', 'Rename');
  await enterText('Name', 'Drilling');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Drilling'}),
  ).toBeOnTheScreen();
});

test('deletes a group after confirmation', async () => {
  await createGroup(user, 'Harvest');
  await openGroups(/Harvest/);

  await chooseMenuAction('Group actions', 'Delete');
  await pressButton('Delete group');

  expect(await screen.findByText('No groups')).toBeOnTheScreen();
});

test('removes a member after confirmation', async () => {
  await createGroup(user, 'Harvest', [
    await createFriend(backend, user, 'Ben'),
  ]);
  await openGroups(/Harvest/, 'Remove Ben');

  await pressButton('Remove from group');

  expect(await screen.findByText('0 members')).toBeOnTheScreen();
});

test('a member can leave a group, and cannot manage it', async () => {
  const ben = await createFriend(backend, user, 'Ben');
  await createGroup(ben, 'Cluster', [user], 'viewer');
  await openGroups(/Cluster/);
  await screen.findByText(/Members can view .+'s map/);
  expect(screen.queryByText('Add members')).toBeNull();

  await pressButton('Leave group');
  await screen.findByText('Leave “Cluster”?');
  await pressButton('Leave group');

  expect(await screen.findByText('No groups')).toBeOnTheScreen();
});
