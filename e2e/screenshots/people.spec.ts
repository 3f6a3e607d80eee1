import {
  createFriend,
  createGroup,
  createShare,
  createArea,
  createUser,
  requestFriendship,
} from '../../dev/testing/seeding';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {openProfile, pressButtons} from '../support/peopleScreens';

const LONG_NAME = 'Wolverington-Featherstonehaugh Estates';

async function captureWithText(page, text, name) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  await captureState(page, `people/${name}`);
}

test('friends', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, /^Friends/);
  await captureWithText(page, 'Can edit your map', 'friends');

  await page.getByLabel('Search by name').fill('oo');
  await captureWithText(page, 'Moor Farm', 'friends-search');
  await page.getByLabel('Search by name').fill('zzz');
  await captureWithText(page, 'No people found', 'friends-search-empty');

  await pressButtons(page, 'Clear search', /^Fen Drainage/);
  await captureWithText(page, 'Single points', 'friend');
  await pressButtons(page, 'Remove friend');
  await captureWithText(page, /They lose/, 'friend-removal');

  await pressButtons(page, 'Cancel', 'Back', /^Grain Haulage/);
  await captureWithText(page, /through/, 'friend-in-group');

  await pressButtons(page, 'Back');
  await goOffline(page);
  await pressButtons(page, 'Accept Brook Vets');
  await captureWithText(page, /You're offline/, 'friends-offline');
});

test('groups', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, 'Groups');
  await captureWithText(page, 'Your groups', 'groups');
  await pressButtons(page, 'New group');
  await captureWithText(page, 'Create group', 'group-new');

  await pressButtons(page, 'Cancel', /^Harvest team/);
  await captureWithText(page, 'Access to your map', 'group');
  await pressButtons(page, 'Add members');
  await page.getByRole('checkbox', {name: 'Fen Drainage'}).click();
  await captureState(page, 'people/group-add-members');

  await pressButtons(page, 'Cancel', 'Back', /^River cluster/);
  await captureWithText(page, 'Leave group', 'group-joined');
});

test('share settings', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openProfile(page, 'Share settings');
  await captureWithText(page, 'Single points', 'shares');
  await pressButtons(page, /^Vale Agronomy/);
  await captureWithText(page, 'Make editor', 'share-options');

  await pressButtons(page, 'Cancel', 'Share');
  await page.getByRole('checkbox', {name: 'Contractors'}).click();
  await failRequests(page, 'POST /shares');
  await pressButtons(page, 'Share');
  await captureWithText(page, 'Retry', 'share-new-error');
});

test('share settings of a point', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await page.getByRole('img', {name: 'Long Meadow', exact: true}).click();
  await pressButtons(page, 'More actions');
  await page.getByRole('menuitem', {name: 'Share'}).click();
  await captureWithText(page, 'Only this point', 'shares-point');

  await pressButtons(page, 'Share');
  await captureWithText(page, 'Who', 'share-new-point');
});

test('loading, failed and empty lists', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Hill Farm'));
  const endFailures = await failRequests(page, 'GET /groups');
  const releaseRequests = await stallRequests(page, 'GET /groups');
  await openProfile(page, 'Groups');
  await captureState(page, 'people/groups-loading');

  releaseRequests();
  await captureWithText(page, "Couldn't load this", 'groups-error');
  await endFailures();
  await pressButtons(page, 'Retry');
  await captureWithText(page, 'No groups', 'groups-empty');

  await pressButtons(page, 'Back', /^Friends/);
  await captureWithText(page, 'Add friends to share', 'friends-empty');
  await pressButtons(page, 'Back', 'Share settings');
  await captureWithText(page, 'Not shared yet', 'shares-empty');
  await pressButtons(page, 'Choose people');
  await captureWithText(page, 'Add friends to share', 'share-new-empty');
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
  await captureWithText(page, 'Can view your map', 'friends-long-names');
  await pressButtons(page, 'Back', 'Share settings');
  await captureWithText(page, 'Single points', 'shares-long-names');
});
