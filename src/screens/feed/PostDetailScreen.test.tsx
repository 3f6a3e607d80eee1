import {screen, waitFor} from '@testing-library/react-native';
import {createPostTeam} from '../../../dev/testing/postScreens';
import {seedComment, seedPost} from '../../../dev/testing/postSeeding';
import {
  chooseMenuAction,
  enterText,
  openTab,
  pressButton,
} from '../../../dev/testing/renderApp';
import {deletePost, fetchComments} from '../../services/api/posts';

async function openPost(team, post) {
  const app = await team.openApp(team.viewer);
  await openTab('Feed');
  await pressButton(/^Comment,/);
  await screen.findByLabelText('Comment');
  return {...team, ...app, post};
}

async function openNewPost({refusesSockets = false} = {}) {
  const team = await createPostTeam();
  team.backend.switches.refusesSockets = refusesSockets;
  return openPost(team, await seedPost(team.owner, {pointId: team.pointId}));
}

async function sendComment(text) {
  await enterText('Comment', text);
  await pressButton('Send comment');
}

async function waitForEmptyInput() {
  await waitFor(() =>
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''),
  );
}

test.each([
  ['repeats the same text', 'On my way'],
  ['replaces edited text', 'On my way now'],
])('a retry after a lost response %s', async (_title, retryText) => {
  const {backend, owner, post} = await openNewPost({refusesSockets: true});
  backend.switches.failRequests('POST /posts/*/comments', 'lostResponse');
  await sendComment('On my way');
  await screen.findByRole('button', {name: 'Retry'});

  await sendComment(retryText);

  await waitForEmptyInput();
  expect((await fetchComments(owner.api, post.id)).items).toMatchObject([
    {body: retryText},
  ]);
});

test('a comment that is listed despite a lost response is not replaced by the next one', async () => {
  const {backend, owner, post} = await openNewPost();
  backend.switches.failRequests('POST /posts/*/comments', 'lostResponse');
  await sendComment('On my way');
  await waitForEmptyInput();

  await sendComment('Done');

  await waitForEmptyInput();
  expect((await fetchComments(owner.api, post.id)).items).toHaveLength(2);
});

test('leaving with an unsent comment asks first', async () => {
  await openNewPost();
  await enterText('Comment', 'On my way');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('On my way');
});

test('an offline comment is blocked and stays in the input', async () => {
  const {device} = await openNewPost();
  device.network.setOnline(false);

  await sendComment('On my way');

  await screen.findByText(/You're offline/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('On my way');
});

test('a viewer can delete only their own comment', async () => {
  const {owner, post} = await openNewPost();
  await seedComment(owner, post.id, 'Thanks');
  await sendComment('On my way');
  await screen.findByText('Thanks');

  await chooseMenuAction('Options for the comment by Vera', 'Delete comment');
  await pressButton('Delete');

  await screen.findByRole('button', {name: 'Comment, 1 comment'});
  await waitFor(() =>
    expect(
      screen.queryByRole('button', {name: /Options for the comment/}),
    ).toBeNull(),
  );
});

test('a comment of a deleted account is credited to Former member', async () => {
  const team = await createPostTeam();
  const post = await seedPost(team.owner, {pointId: team.pointId});
  await seedComment(team.editor, post.id, 'Cleared it');
  await team.editor.api({
    method: 'POST',
    url: '/users/me/deletion',
    data: {password: team.editor.password, keepPosts: true},
  });

  await openPost(team, post);

  expect(await screen.findByText(/Former member/)).toBeOnTheScreen();
});

test('an open post that is deleted says so', async () => {
  const {owner, post} = await openNewPost();

  await deletePost(owner.api, post.id);

  expect(await screen.findByText('Post not available')).toBeOnTheScreen();
});

test('deleting my open post returns to the feed', async () => {
  const team = await createPostTeam();
  await openPost(team, await seedPost(team.viewer));

  await chooseMenuAction('Post options', 'Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('No posts')).toBeOnTheScreen();
});
