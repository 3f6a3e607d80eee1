import {
  answerFriendRequest,
  deleteFriendship,
  fetchFriendships,
  fetchRemovalImpact,
} from '../../../src/services/api/friendships';
import {fetchGroups} from '../../../src/services/api/groups';
import {fetchShares} from '../../../src/services/api/shares';
import {
  createFriendship,
  createGroup,
  createShare,
  createUser,
  requestFriendship,
} from '../../testing/seeding';
import {server} from './server';

let ann, ben;

beforeEach(async () => {
  ann = await createUser(server, 'Ann');
  ben = await createUser(server, 'Ben');
});

test('a repeated request is one request, which names the other person', async () => {
  const {id} = await requestFriendship(ann, ben);
  await requestFriendship(ann, ben);

  expect(await fetchFriendships(ben.api)).toEqual([
    {
      id,
      requesterId: ann.id,
      addresseeId: ben.id,
      status: 'pending',
      user: {id: ann.id, displayName: 'Ann', avatarMediaId: null},
      createdAt: expect.any(String),
    },
  ]);
});

test('crossed requests become a friendship', async () => {
  await requestFriendship(ann, ben);

  expect(await requestFriendship(ben, ann)).toMatchObject({status: 'accepted'});
});

test('only the addressee answers, and a declined request is not listed', async () => {
  const {id} = await requestFriendship(ann, ben);

  await expect(
    answerFriendRequest(ann.api, id, 'accepted'),
  ).rejects.toMatchObject({status: 403});
  await answerFriendRequest(ben.api, id, 'declined');
  expect(await fetchFriendships(ann.api)).toEqual([]);
});

test('a removal ends the shares and memberships that its impact lists', async () => {
  const {id} = await createFriendship(ann, ben);
  const share = await createShare(ben, ann, 'editor');
  const group = await createGroup(ann, 'Harvest', [ben]);

  expect(await fetchRemovalImpact(ann.api, id)).toEqual({
    givenShares: [],
    receivedShares: [share],
    ownGroups: [{id: group.id, name: 'Harvest'}],
    joinedGroups: [],
  });
  await deleteFriendship(ann.api, id);
  expect(await fetchShares(ben.api)).toEqual([]);
  expect(await fetchGroups(ben.api)).toEqual([]);
});
