import {
  createFriend,
  createGroup,
  createShare,
  createArea,
  createUser,
  requestFriendship,
} from '../../dev/testing/seeding';
import {captureState, captureWithText} from '../support/captureState';
import {server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {openProfile, pressButtons} from '../support/peopleScreens';

const LONG_NAME = 'Wolverington-Featherstonehaugh Estates';

test('friends', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, /^Friends/);
  await captureWithText(page, 'Can edit your map', 'people/friends');

  await page.getByLabel('Search by name').fill('oo');
  await captureWithText(page, 'Moor Farm', 'people/friends-search');
  await page.getByLabel('Search by name').fill('zzz');
  await captureWithText(page, 'No people found', 'people/friends-search-empty');

  await pressButtons(page, 'Clear search', /^Fen Drainage/);
  await captureWithText(page, 'Single points', 'people/friend');
  await pressButtons(page, 'Remove friend');
  await captureWithText(page, /They lose/, 'people/friend-removal');

  await pressButtons(page, 'Cancel', 'Back', /^Grain Haulage/);
  await captureWithText(page, /through/, 'people/friend-in-group');

  await pressButtons(page, 'Back');
  await goOffline(page);
  await pressButtons(page, 'Accept Brook Vets');
  await captureWithText(page, /You're offline/, 'people/friends-offline');
});

test('groups', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, 'Groups');
  await captureWithText(page, 'Your groups', 'people/groups');
  await pressButtons(page, 'New group');
  await captureWithText(page, 'Create group', 'people/group-new');

  await pressButtons(page, 'Cancel', /^Harvest team/);
  await captureWithText(page, 'Access to your map', 'people/group');
  await pressButtons(page, 'Add members');
  await page.getByRole('checkbox', {name: 'Fen Drainage'}).click();
  await captureState(page, 'people/group-add-members');

  await pressButtons(page, 'Cancel', 'Back', /^River cluster/);
  await captureWithText(page, 'Leave group', 'people/group-joined');
});

test('share settings', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, 'Share settings');
  await captureWithText(page, 'Single points', 'people/shares');
  await pressButtons(page, /^Vale Agronomy/);
  await captureWithText(page, 'Make editor', 'people/share-options');

  await pressButtons(page, 'Cancel', 'Share');
  await page.getByRole('checkbox', {name: 'Contractors'}).click();
  await failRequests(page, 'POST /shares');
  await pressButtons(page, 'Share');
  await captureWithText(page, 'Retry', 'people/share-new-error');
});

test('share settings of a point', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await page.getByRole('img', {name: 'Long Meadow', exact: true}).click();
  await pressButtons(page, 'More actions');
  await page.getByRole('menuitem', {name: 'Share'}).click();
  await captureWithText(page, 'Only this point', 'people/shares-point');

  await pressButtons(page, 'Share');
  await captureWithText(page, 'Who', 'people/share-new-point');
});

test('loading, failed and empty lists', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Hill Farm'));
  const endFailures = await failRequests(page, 'GET /groups');
  const releaseRequests = await stallRequests(page, 'GET /groups');
  await openProfile(page, 'Groups');
  await captureState(page, 'people/groups-loading');

  releaseRequests();
  await captureWithText(page, "Couldn't load this", 'people/groups-error');
  await endFailures();
  await pressButtons(page, 'Retry');
  await captureWithText(page, 'No groups', 'people/groups-empty');

  await pressButtons(page, 'Back', /^Friends/);
  await captureWithText(page, 'Add friends to share', 'people/friends-empty');
  await pressButtons(page, 'Back', 'Share settings');
  await captureWithText(page, 'Not shared yet', 'people/shares-empty');
  await pressButtons(page, 'Choose people');
  await captureWithText(page, 'Add friends to share', 'people/share-new-empty');
});

test('long names', async ({openApp}) => {
  const user = await createUser(server, 'Hill Farm');
  const friend = await createFriend(server, user, LONG_NAME);
  const area = await createArea(user, {name: `${LONG_NAME} ${LONG_NAME}`});
  await createShare(user, friend, 'editor', area.id);
  await createGroup(user, LONG_NAME, [friend], 'viewer');
  await requestFriendship(user, await createUser(server, LONG_NAME));
  const page = await openApp(user);

  await openProfile(page, /^Friends/);
  await captureWithText(page, 'Can view your map', 'people/friends-long-names');
  await pressButtons(page, 'Back', 'Share settings');
  await captureWithText(page, 'Single points', 'people/shares-long-names');
});
