import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {loadMap, listPolygons, tapMap} from '../../../dev/testing/map';
import {pressChoice, renderProfile} from '../../../dev/testing/profileScreens';
import {
  chooseMenuAction,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createArea,
  createFriend,
  createGrantee,
  createGroup,
  createSpot,
  createUser,
} from '../../../dev/testing/seeding';
import {fetchShares} from '../../services/api/shares';

let backend, user;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
});

function openShareSettings(...buttonNames) {
  return renderProfile({backend, user}, 'Share settings', ...buttonNames);
}

test('shares all points, as viewer by default, and says how many', async () => {
  await Promise.all([createArea(user), createSpot(user)]);
  const ben = await createFriend(backend, user, 'Ben');
  const group = await createGroup(user, 'Harvest');
  await openShareSettings('Choose people');
  await screen.findByText('All 2 of your points');

  await pressChoice('checkbox', /Harvest/);
  await pressChoice('checkbox', /Ben/);
  await pressButton('Share');
  await screen.findByText('These friends and groups can see your map.');

  expect(await fetchShares(user.api)).toMatchObject([
    {granteeGroupId: group.id, role: 'viewer', pointId: null},
    {granteeUserId: ben.id, role: 'viewer', pointId: null},
  ]);
});

test('from a point, shares only that point', async () => {
  const area = await createArea(user);
  await createFriend(backend, user, 'Ben');
  await renderApp({backend, user});
  await loadMap();
  await waitFor(() => expect(listPolygons()).toHaveLength(1));
  tapMap({lat: 52.001, lng: 5.001});

  await chooseMenuAction('More actions', 'Share');
  await pressButton('Choose people');
  await pressChoice('radio', /Only this point/);
  await pressChoice('radio', /Editor/);
  await pressChoice('checkbox', /Ben/);
  await pressButton('Share');
  await screen.findByText('These friends and groups can see “Long Meadow”.');

  expect(await fetchShares(user.api)).toMatchObject([
    {role: 'editor', pointId: area.id},
  ]);
});

test('offline, a new share is blocked with a message and keeps its choices', async () => {
  await createFriend(backend, user, 'Ben');
  const {device} = await openShareSettings('Choose people');
  await pressChoice('checkbox', /Ben/);

  device.network.setOnline(false);
  await pressButton('Share');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: /Ben/})).toBeChecked();
});

test('changes the role of a share', async () => {
  await createGrantee(backend, user, 'Ben', 'viewer');

  await openShareSettings(/Ben/, 'Make editor');

  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});

test('stops sharing after confirmation', async () => {
  await createGrantee(backend, user, 'Ben', 'viewer');
  await openShareSettings(/Ben/, 'Stop sharing');
  await screen.findByText('Stop sharing with Ben?');

  await pressButton('Stop sharing');

  expect(await screen.findByText('Not shared yet')).toBeOnTheScreen();
});
