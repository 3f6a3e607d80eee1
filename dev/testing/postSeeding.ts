import {randomUUID} from 'node:crypto';
import {createComment, createPost} from '../../src/services/api/posts';
import type {PostCreate} from '../../src/types/post';
import {uploadPhoto} from './mediaSeeding';
import type {TestUser} from './seeding';

/** Returns the body of a post with one photo, on a new spot unless `values` has a `pointId`. */
export async function buildPost(
  author: TestUser,
  values: Partial<PostCreate> = {},
): Promise<PostCreate> {
  return {
    id: randomUUID(),
    caption: 'Blocked drain',
    mediaIds: values.mediaIds ?? [(await uploadPhoto(author)).id],
    ...(values.pointId ? {} : {newSpot: {lat: 52.001, lng: 5.001}}),
    ...values,
  };
}

export async function seedPost(
  author: TestUser,
  values: Partial<PostCreate> = {},
) {
  return createPost(author.api, await buildPost(author, values));
}

export function seedComment(author: TestUser, postId: string, body: string) {
  return createComment(author.api, postId, {id: randomUUID(), body});
}
