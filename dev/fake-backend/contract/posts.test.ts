import {fetchPoint} from '../../../src/services/api/points';
import {
  createPost,
  deleteComment,
  deletePost,
  fetchComments,
  fetchFeed,
  fetchPointPosts,
  fetchPostAudience,
  setPostLiked,
} from '../../../src/services/api/posts';
import {buildPost, seedComment, seedPost} from '../../testing/postSeeding';
import {createArea, createGrantee, createUser} from '../../testing/seeding';
import {server} from './server';

async function createTeam() {
  const owner = await createUser(server, 'Oak Farm');
  const viewer = await createGrantee(server, owner, 'Vera', 'viewer');
  const {id: pointId} = await createArea(owner);
  return {owner, viewer, pointId, post: await seedPost(owner, {pointId})};
}

test('a viewer reads a post in the feed and on its point', async () => {
  const {owner, viewer, pointId, post} = await createTeam();
  const items = [
    {
      id: post.id,
      authorId: owner.id,
      author: {id: owner.id, displayName: 'Oak Farm', avatarMediaId: null},
      pointId,
      pointName: 'Long Meadow',
      caption: 'Blocked drain',
      mediaIds: post.mediaIds,
      media: [expect.objectContaining({id: post.mediaIds[0], kind: 'image'})],
      createdAt: post.createdAt,
      likeCount: 0,
      commentCount: 0,
      isLiked: false,
      canDelete: false,
    },
  ];

  expect(await fetchFeed(viewer.api)).toEqual({items, nextCursor: null});
  expect(await fetchPointPosts(viewer.api, pointId)).toEqual({
    items,
    nextCursor: null,
    totalCount: 1,
  });
});

test('a repeated create returns the same post and shared spot', async () => {
  const {owner, viewer} = await createTeam();
  const body = await buildPost(viewer, {
    newSpot: {lat: 52, lng: 5, shareWithUserId: owner.id},
  });

  const post = await createPost(viewer.api, body);

  expect(await createPost(viewer.api, body)).toEqual(post);
  expect(await fetchPoint(owner.api, post.pointId)).toMatchObject({
    name: 'Blocked drain',
    role: 'viewer',
  });
});

test('a viewer can neither post nor delete a post', async () => {
  const {viewer, pointId, post} = await createTeam();

  await expect(seedPost(viewer, {pointId})).rejects.toMatchObject({
    status: 403,
  });
  await expect(deletePost(viewer.api, post.id)).rejects.toMatchObject({
    status: 403,
  });
});

test("another user's upload is a field error", async () => {
  const {viewer, post} = await createTeam();

  await expect(
    seedPost(viewer, {mediaIds: post.mediaIds}),
  ).rejects.toMatchObject({
    fieldErrors: {mediaIds: expect.any(String)},
  });
});

test('a like counts once and can be removed', async () => {
  const {viewer, post} = await createTeam();
  await setPostLiked(viewer.api, post.id, true);

  expect(await setPostLiked(viewer.api, post.id, true)).toMatchObject({
    likeCount: 1,
    isLiked: true,
  });
  expect(await setPostLiked(viewer.api, post.id, false)).toMatchObject({
    likeCount: 0,
    isLiked: false,
  });
});

test('comments are listed newest first', async () => {
  const {owner, viewer, post} = await createTeam();
  const first = await seedComment(viewer, post.id, 'Seen it');
  const second = await seedComment(owner, post.id, 'Thanks');

  expect((await fetchComments(owner.api, post.id)).items).toEqual([
    second,
    first,
  ]);
});

test("a viewer cannot delete another user's comment", async () => {
  const {owner, viewer, post} = await createTeam();
  const comment = await seedComment(owner, post.id, 'Thanks');

  await expect(
    deleteComment(viewer.api, post.id, comment.id),
  ).rejects.toMatchObject({status: 403});
});

test('the audience is everyone else who would see the post', async () => {
  const {owner, viewer, pointId} = await createTeam();

  expect(await fetchPostAudience(owner.api, pointId)).toEqual({
    users: [{id: viewer.id, displayName: 'Vera', avatarMediaId: null}],
  });
  expect(await fetchPostAudience(viewer.api, null)).toEqual({users: []});
});

test.each([
  [true, [{author: null, authorId: null}]],
  [false, []],
])(
  'account deletion with keepPosts=%s leaves the comments %j',
  async (keepPosts, expectedComments) => {
    const {owner, viewer, post} = await createTeam();
    await seedComment(viewer, post.id, 'Seen it');

    await viewer.api({
      method: 'POST',
      url: '/users/me/deletion',
      data: {password: viewer.password, keepPosts},
    });

    expect((await fetchComments(owner.api, post.id)).items).toMatchObject(
      expectedComments,
    );
  },
);
