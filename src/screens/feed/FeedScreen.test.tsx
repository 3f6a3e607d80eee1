import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {RefreshControl} from 'react-native';
import {createPostTeam} from '../../../dev/testing/postScreens';
import {seedPost} from '../../../dev/testing/postSeeding';
import {
  chooseMenuAction,
  openTab,
  pressButton,
} from '../../../dev/testing/renderApp';
import {
  deletePost,
  fetchFeed,
  fetchPost,
  POST_PAGE_SIZE,
} from '../../services/api/posts';

async function openFeed(role = 'viewer') {
  const team = await createPostTeam();
  const post = await seedPost(team.owner, {pointId: team.pointId});
  const app = await team.openApp(team[role]);
  await openTab('Feed');
  await screen.findByText('Blocked drain');
  return {...team, ...app, post};
}

function countListedPosts() {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

test('a failed first load offers Retry, and an empty feed says so', async () => {
  const {backend, owner, openApp} = await createPostTeam();
  backend.switches.failRequests('GET /posts', 503, Infinity);
  await openApp(owner);
  await openTab('Feed');
  await screen.findByText("Couldn't load this");
  backend.switches.clearRules();

  await pressButton('Retry');

  expect(await screen.findByText('No posts')).toBeOnTheScreen();
});

test('cards load thumbnails only', async () => {
  const {post} = await openFeed();

  const uris = screen
    .UNSAFE_getAllByType(Image)
    .map(({props}) => props.source.uri);

  expect(uris.filter(uri => uri?.includes('/media/'))).toEqual([
    expect.stringContaining(`/media/${post.mediaIds[0]}/thumbnail`),
  ]);
});

test('the end of the list loads the next page, and a pull returns to the first', async () => {
  const {owner, pointId, openApp} = await createPostTeam();
  for (let index = 0; index <= POST_PAGE_SIZE; index++) {
    await seedPost(owner, {pointId, caption: `Note ${index}`});
  }
  await openApp(owner);
  await openTab('Feed');
  await screen.findByText(`Note ${POST_PAGE_SIZE}`);

  await waitFor(() => {
    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    expect(countListedPosts()).toBe(POST_PAGE_SIZE + 1);
  });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(countListedPosts()).toBe(POST_PAGE_SIZE));
});

test('five quick taps on Like end in the state shown', async () => {
  const {backend, viewer, post, workspace} = await openFeed();
  const releaseRequest = backend.switches.holdRequest('PUT /posts/*/like');

  for (let index = 0; index < 5; index++) {
    await pressButton(index % 2 === 0 ? 'Like, 0 likes' : 'Unlike, 1 like');
  }
  releaseRequest();

  await waitFor(() => expect(workspace.queries.client.isMutating()).toBe(0));
  expect(
    screen.getByRole('button', {name: 'Unlike, 1 like'}),
  ).toBeOnTheScreen();
  expect(await fetchPost(viewer.api, post.id)).toMatchObject({
    isLiked: true,
    likeCount: 1,
  });
});

test('a failed like is reverted with a message', async () => {
  const {backend} = await openFeed();
  backend.switches.failRequests('PUT /posts/*/like', 503);

  await pressButton('Like, 0 likes');

  await screen.findByText(/isn't available right now/);
  expect(
    await screen.findByRole('button', {name: 'Like, 0 likes'}),
  ).toBeOnTheScreen();
});

test('the feed is there after an offline restart, though its tab was never opened', async () => {
  const {owner, viewer, pointId, openApp} = await createPostTeam();
  await seedPost(owner, {pointId});
  const {device, workspace, restartApp} = await openApp(viewer);
  await waitFor(() =>
    expect(workspace.postCache.listFeedPosts()).toHaveLength(1),
  );
  device.network.setOnline(false);

  await restartApp();
  await openTab('Feed');

  expect(await screen.findByText('Blocked drain')).toBeOnTheScreen();
  expect(screen.getByText('Offline · showing saved posts')).toBeOnTheScreen();
});

test('a revoked share removes the cached posts even when the feed cannot be fetched', async () => {
  const {backend, owner, viewer, workspace} = await openFeed();
  backend.switches.failRequests('GET /posts', 503, Infinity);

  await owner.api({method: 'DELETE', url: `/shares/${viewer.shareId}`});
  await workspace.pointSync.syncPoints();

  expect(await screen.findByText('No posts')).toBeOnTheScreen();
});

test("other users' posts appear and disappear live", async () => {
  const {owner, editor, pointId, post} = await openFeed();

  await seedPost(editor, {pointId, caption: 'Gate open'});
  await screen.findByText('Gate open');
  await deletePost(owner.api, post.id);

  await waitFor(() => expect(countListedPosts()).toBe(1));
});

test('only my new post scrolls the feed to the top', async () => {
  const {owner, editor, pointId} = await openFeed('owner');
  const {ref} = screen.UNSAFE_getByType(FlashList).props;
  const otherPost = await seedPost(editor, {pointId, caption: 'Gate open'});
  await screen.findByText('Gate open');
  const scrollToTop = jest.spyOn(ref.current, 'scrollToTop');

  await deletePost(editor.api, otherPost.id);
  await waitFor(() => expect(countListedPosts()).toBe(1));
  expect(scrollToTop).not.toHaveBeenCalled();

  await seedPost(owner, {pointId, caption: 'Gate shut'});
  await waitFor(() => expect(scrollToTop).toHaveBeenCalled());
});

test('the owner deletes a post after a confirmation', async () => {
  const {owner} = await openFeed('owner');

  await chooseMenuAction('Post options', 'Delete post');
  await pressButton('Delete');

  await screen.findByText('No posts');
  expect((await fetchFeed(owner.api)).items).toEqual([]);
});

test("the point chip opens the point's sheet, which lists the post", async () => {
  await openFeed();

  await pressButton('Show Long Meadow on the map');
  fireEvent.press(await screen.findByRole('tab', {name: 'Posts 1'}));

  expect(
    await screen.findByRole('button', {name: /Blocked drain/}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Post'})).toBeNull();
});
