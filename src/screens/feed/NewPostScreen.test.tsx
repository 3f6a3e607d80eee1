import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {loadMap, panMap} from '../../../dev/testing/map';
import {
  addPhotos,
  chooseNewSpot,
  createPostTeam,
} from '../../../dev/testing/postScreens';
import {enterText, pressButton} from '../../../dev/testing/renderApp';
import {fetchPoint} from '../../services/api/points';
import {fetchFeed} from '../../services/api/posts';

async function submitPost(user) {
  await pressButton('Post');
  await screen.findByText('Posted');
  return (await fetchFeed(user.api)).items;
}

test('the editable area around the user is preselected, and its audience is named', async () => {
  const {editor, pointId, openApp} = await createPostTeam();
  const {device} = await openApp(editor, true);
  await pressButton('New post');

  await screen.findByRole('radio', {name: /Long Meadow/, checked: true});
  await screen.findByText('Visible to Oak Farm and Vera');
  await addPhotos(device);
  await enterText('Caption', 'Slugs');

  expect(await submitPost(editor)).toMatchObject([{caption: 'Slugs', pointId}]);
  expect(await screen.findByRole('link', {name: 'Slugs'})).toBeOnTheScreen();
});

test("a new spot in another owner's area is private until it is shared", async () => {
  const {owner, viewer, openApp} = await createPostTeam();
  const {device} = await openApp(viewer, true);
  await pressButton('New post');
  await addPhotos(device);
  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  await chooseNewSpot();
  await screen.findByText('Visible to you only');

  fireEvent(
    screen.getByLabelText('Share this spot with Oak Farm'),
    'valueChange',
    true,
  );

  await screen.findByText('Visible to Oak Farm');
  expect(await submitPost(owner)).toMatchObject([{pointName: 'Post spot'}]);
});

test('with location denied, the map centre still takes a new spot', async () => {
  const {owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner);
  device.location.permission = 'denied';
  await loadMap();
  panMap([5.99, 52.99, 6.01, 53.01]);
  await pressButton('New post');
  await addPhotos(device);

  await chooseNewSpot('New spot at the map centre');

  const [post] = await submitPost(owner);
  const {geometry} = await fetchPoint(owner.api, post.pointId);
  expect(geometry.coordinates).toEqual([expect.closeTo(6), expect.closeTo(53)]);
});

test('a post without media or a target is not sent', async () => {
  const {backend, owner, openApp} = await createPostTeam();
  await openApp(owner);
  await pressButton('New post');

  await pressButton('Post');

  await screen.findByText(
    'Not ready to post. Add at least one photo or video.',
  );
  expect(screen.getByText('Choose where this post belongs.')).toBeOnTheScreen();
  expect(backend.switches.countRequests('POST /posts')).toBe(0);
});

/** Opens a post with one photo, and picks a second that the library is still exporting. */
async function startSlowPick() {
  const {owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner, true);
  await pressButton('New post');
  await addPhotos(device);
  let resolvePick;
  device.pickers.pickMedia.mockReturnValueOnce(
    new Promise(resolve => (resolvePick = resolve)),
  );
  await pressButton('Add photo or video');
  await pressButton('Choose from library');
  const file = device.files.createPickedFile({fileName: 'late.jpg'});
  return {owner, finishPick: () => act(async () => resolvePick([file]))};
}

test('Post waits for a picked photo that is still arriving', async () => {
  const {owner, finishPick} = await startSlowPick();
  expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();

  await finishPick();

  await screen.findByRole('button', {name: 'Photo 2 of 2'});
  expect((await submitPost(owner))[0].media).toHaveLength(2);
});

test('a photo that is removed while another arrives stays removed', async () => {
  const {owner, finishPick} = await startSlowPick();
  await pressButton('Remove photo 1');

  await finishPick();

  await screen.findByRole('button', {name: 'Photo 1 of 1'});
  expect(await submitPost(owner)).toMatchObject([
    {media: [{fileName: 'late.jpg'}]},
  ]);
});

test('a double tap on Post sends one post', async () => {
  const {owner, openApp} = await createPostTeam();
  const {device, workspace} = await openApp(owner, true);
  await pressButton('New post');
  await addPhotos(device);
  const button = screen.getByRole('button', {name: 'Post'});

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Posted');
  await waitFor(() => expect(workspace.queries.client.isMutating()).toBe(0));
  expect((await fetchFeed(owner.api)).items).toHaveLength(1);
});

test('a retry after a lost response and a restart makes one post and one spot', async () => {
  const {backend, viewer, openApp} = await createPostTeam();
  const {device, restartApp} = await openApp(viewer);
  await pressButton('New post');
  await addPhotos(device);
  await chooseNewSpot();
  backend.switches.failRequests('POST /posts', 'lostResponse');
  await pressButton('Post');
  await screen.findByText(/It won't be posted twice/);

  await restartApp();
  await pressButton('Review');
  await pressButton(/Not confirmed yet/);

  expect(await submitPost(viewer)).toHaveLength(1);
  const {points} = await viewer.api({url: `/owners/${viewer.id}/points`});
  expect(points).toHaveLength(1);
});

test('when photo 8 of 10 fails, the retry sends photos 8 to 10', async () => {
  const {backend, owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner, true);
  await pressButton('New post');
  await addPhotos(device, 10);
  for (let index = 0; index < 7; index++) {
    backend.switches.holdRequest('POST /media')();
  }
  backend.switches.failRequests('POST /media', 503);
  await pressButton('Post');
  await screen.findByText("“8.jpg” wasn't sent.");

  const [post] = await submitPost(owner);

  expect(backend.switches.countRequests('POST /media')).toBe(8 + 3);
  expect(post.media.map(({fileName}) => parseInt(fileName, 10))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('uploads that expired before the retry are sent again', async () => {
  const {backend, owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner, true);
  await pressButton('New post');
  await addPhotos(device);
  backend.switches.failRequests('POST /posts', 'timeout');
  await pressButton('Post');
  await screen.findByRole('button', {name: 'Retry'});

  backend.state.media.clear();

  expect(await submitPost(owner)).toMatchObject([
    {media: [{fileName: '1.jpg'}]},
  ]);
});
