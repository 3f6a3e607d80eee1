import {updateAccount} from '../../src/services/api/users';
import {
  createFriend,
  createGroup,
  createShare,
  createUser,
  requestFriendship,
} from '../testing/seeding';
import type {Demo} from './demo';

/** Adds groups, a single-point share, and friend requests in both directions. */
export async function seedPeople(demo: Demo) {
  const {server, owner, editor, neighbour} = demo;
  const [driver, contractor, vet, merchant, stranger] = await Promise.all([
    createFriend(server, owner, 'Grain Haulage'),
    createFriend(server, owner, 'Fen Drainage'),
    createUser(server, 'Brook Vets'),
    createUser(server, 'County Seeds'),
    createUser(server, 'Moor Farm'),
  ]);
  await updateAccount(stranger.api, {bio: 'Dairy, two miles upstream'});
  await createGroup(owner, 'Harvest team', [editor, driver], 'editor');
  await createGroup(owner, 'Contractors', [contractor]);
  await createGroup(neighbour, 'River cluster', [owner], 'viewer');
  const {id: pointId} = demo.getPoint('Long Meadow');
  await createShare(owner, contractor, 'editor', pointId);
  await requestFriendship(vet, owner);
  await requestFriendship(owner, merchant);
}
