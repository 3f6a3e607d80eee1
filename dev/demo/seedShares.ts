import {createFriendship, createShare} from '../testing/seeding';
import type {Demo} from './demo';

export async function seedShares({owner, editor, viewer, neighbour}: Demo) {
  for (const friend of [editor, viewer, neighbour]) {
    await createFriendship(owner, friend);
  }
  await createShare(owner, editor, 'editor');
  await createShare(owner, viewer, 'viewer');
  await createShare(neighbour, owner, 'viewer');
}
