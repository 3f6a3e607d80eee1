import {screen, waitFor} from '@testing-library/react-native';
import {loadMap, tapMap} from '../../../dev/testing/map';
import {
  addPhotos,
  chooseNewSpot,
  createPostTeam,
  INSIDE_AREA,
} from '../../../dev/testing/postScreens';
import {enterText, pressButton} from '../../../dev/testing/renderApp';
import {deletePoint, fetchPoint} from '../../services/api/points';
import {fetchFeed} from '../../services/api/posts';

async function composePost(device) {
  await pressButton('New post');
  await addPhotos(device);
  await enterText('Caption', 'Fence down');
}

async function keepAsDraft() {
  await pressButton('Cancel');
  await pressButton('Keep as draft');
}

test('an offline post waits for a tap and keeps its position', async () => {
  const {backend, owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner);
  device.network.setOnline(false);
  await composePost(device);
  await chooseNewSpot();
  await pressButton('Post');
  await screen.findByText(/Offline · not sent/);
  await pressButton('Close');

  device.location.position = {lat: 40, lng: 3};
  device.network.setOnline(true);
  await screen.findByText('1 draft ready to send');
  await pressButton('Review');
  await pressButton(/Post on a new spot/);
  expect(backend.switches.countRequests('POST /media')).toBe(0);
  await pressButton('Post');

  await screen.findByText('Posted');
  const [post] = (await fetchFeed(owner.api)).items;
  const {geometry} = await fetchPoint(owner.api, post.pointId);
  expect(geometry.coordinates).toEqual([INSIDE_AREA.lng, INSIDE_AREA.lat]);
  expect(screen.queryByText(/ready to send/)).toBeNull();
});

test('caption and target return when the app is killed while the camera is open', async () => {
  const {editor, openApp} = await createPostTeam();
  const {device, restartApp} = await openApp(editor, true);
  await pressButton('New post');
  await screen.findByRole('radio', {name: /Long Meadow/});
  await enterText('Caption', 'Fence down');
  device.pickers.captureMedia.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Add photo or video');
  await pressButton('Take photo');

  await restartApp();
  await pressButton('Review');
  await pressButton(/Post on Long Meadow/);

  expect(await screen.findByDisplayValue('Fence down')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Long Meadow/})).toBeChecked();
});

test('a draft whose point was deleted keeps its content and asks for another target', async () => {
  const {owner, editor, pointId, openApp} = await createPostTeam();
  const {device, workspace} = await openApp(editor, true);
  await composePost(device);
  await keepAsDraft();

  await deletePoint(owner.api, pointId);
  await workspace.pointSync.syncPoints();
  await pressButton('Review');
  await pressButton(/Needs another point/);
  await screen.findByText(/Choose another place/);
  await chooseNewSpot();
  await pressButton('Post');

  await screen.findByText('Posted');
  expect((await fetchFeed(editor.api)).items).toMatchObject([
    {caption: 'Fence down', media: [{fileName: '1.jpg'}]},
  ]);
});

test('the banner counts posts and edits, and an edit opens in the editor', async () => {
  const {owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner);
  await composePost(device);
  await keepAsDraft();
  await loadMap();
  tapMap(INSIDE_AREA);
  await pressButton('Edit');
  await enterText('Name', 'Short Meadow');
  await keepAsDraft();

  await screen.findByText('2 drafts ready to send');
  await pressButton('Review');
  await pressButton(/Unsaved changes/);

  expect(await screen.findByDisplayValue('Short Meadow')).toBeOnTheScreen();
});

test('discarding a draft deletes its local files', async () => {
  const {owner, openApp} = await createPostTeam();
  const {device} = await openApp(owner);
  await composePost(device);
  await keepAsDraft();
  await pressButton('Review');

  await pressButton('Discard draft: Fence down');
  await pressButton('Discard');

  await screen.findByText('No drafts');
  await waitFor(async () =>
    expect(await device.files.listFiles('documents/users')).toEqual([]),
  );
});

test('a composer that is closed empty leaves no draft', async () => {
  const {owner, openApp} = await createPostTeam();
  const {workspace} = await openApp(owner, true);
  await pressButton('New post');
  await screen.findByRole('radio', {name: /Long Meadow/});

  await pressButton('Cancel');

  await waitFor(() => expect(workspace.drafts.store.getState()).toEqual({}));
});
