import {
  addMember,
  deleteGroup,
  fetchGroups,
  removeMember,
  renameGroup,
} from '../../../src/services/api/groups';
import {fetchPoint} from '../../../src/services/api/points';
import {
  createArea,
  createFriend,
  createGroup,
  createUser,
} from '../../testing/seeding';
import {server} from './server';

let owner, member, group;

beforeEach(async () => {
  owner = await createUser(server, 'Oak Farm');
  member = await createFriend(server, owner, 'Ben');
  group = await createGroup(owner, 'Harvest', [member], 'editor');
});

test('a member sees the group with its owner, members and role', async () => {
  await renameGroup(owner.api, group.id, ' Drilling ');

  expect(await fetchGroups(member.api)).toMatchObject([
    {
      name: 'Drilling',
      owner: {id: owner.id},
      members: [{id: member.id}],
      role: 'editor',
    },
  ]);
});

test('only the owner changes the group, and adds only friends', async () => {
  const stranger = await createUser(server, 'Cal');

  await expect(deleteGroup(member.api, group.id)).rejects.toMatchObject({
    status: 403,
  });
  await expect(deleteGroup(stranger.api, group.id)).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    addMember(owner.api, group.id, stranger.id),
  ).rejects.toMatchObject({status: 422});
});

test.each([
  ['leaving', () => removeMember(member.api, group.id, member.id)],
  ['deleting', () => deleteGroup(owner.api, group.id)],
])('%s the group ends its role', async (_name, endMembership) => {
  const {id} = await createArea(owner);
  expect((await fetchPoint(member.api, id)).role).toBe('editor');

  await endMembership();

  await expect(fetchPoint(member.api, id)).rejects.toMatchObject({status: 404});
});

test('a list continues at its cursor', async () => {
  const secondGroup = await createGroup(owner, 'Fencing');

  const {nextCursor} = await owner.api({url: '/groups', params: {limit: 1}});

  expect(
    await owner.api({url: '/groups', params: {cursor: nextCursor}}),
  ).toEqual({items: [secondGroup], nextCursor: null});
});
