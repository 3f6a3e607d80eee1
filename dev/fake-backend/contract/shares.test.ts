import {fetchPoint} from '../../../src/services/api/points';
import {changeShareRole, fetchShares} from '../../../src/services/api/shares';
import {
  createArea,
  createFriend,
  createShare,
  createSpot,
  createUser,
} from '../../testing/seeding';
import {server} from './server';

let owner, friend;

beforeEach(async () => {
  owner = await createUser(server, 'Oak Farm');
  friend = await createFriend(server, owner, 'Ben');
});

test("a new share replaces the grantee's share of the same points", async () => {
  await createShare(owner, friend, 'viewer');

  const share = await createShare(owner, friend, 'editor');

  expect(await fetchShares(owner.api)).toEqual([share]);
});

test('a single-point share names its point and covers no other', async () => {
  const [area, spot] = [await createArea(owner), await createSpot(owner)];
  const {id} = await createShare(owner, friend, 'viewer', area.id);

  expect(await changeShareRole(owner.api, id, 'editor')).toMatchObject({
    pointName: 'Long Meadow',
    granteeUser: {displayName: 'Ben'},
    granteeGroup: null,
  });
  expect((await fetchPoint(friend.api, area.id)).role).toBe('editor');
  await expect(fetchPoint(friend.api, spot.id)).rejects.toMatchObject({
    status: 404,
  });
});

test('a share goes only to a friend', async () => {
  const stranger = await createUser(server, 'Cal');

  await expect(createShare(owner, stranger, 'viewer')).rejects.toMatchObject({
    status: 422,
    fieldErrors: {granteeUserId: expect.any(String)},
  });
});
