import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {openMediaSheet} from '../../../dev/testing/mediaScreens';
import {pressButton} from '../../../dev/testing/renderApp';

function listImages() {
  return screen.UNSAFE_queryAllByType(Image);
}

function listOriginalIds() {
  return listImages().flatMap(
    ({props}) => /media\/([\w-]+)$/.exec(props.source.uri)?.[1] ?? [],
  );
}

test('only the photo that is open loads its original', async () => {
  const {photoIds} = await openMediaSheet('viewer');
  await screen.findByRole('button', {name: 'Photo 2 of 2'});
  expect(listOriginalIds()).toEqual([]);

  await pressButton('Photo 2 of 2');

  await waitFor(() => expect(listOriginalIds()).toEqual([photoIds[1]]));
});

test('a thumbnail that failed offline loads again when the network returns', async () => {
  const {device} = await openMediaSheet('viewer');
  device.network.setOnline(false);
  await screen.findByText(/Offline/);
  const imageCount = listImages().length;
  listImages()[0].props.onError();
  await waitFor(() => expect(listImages()).toHaveLength(imageCount - 1));

  device.network.setOnline(true);

  await waitFor(() => expect(listImages()).toHaveLength(imageCount));
});

test('a thumbnail that failed online loads again by itself', async () => {
  await openMediaSheet('viewer');
  await screen.findByRole('button', {name: 'Photo 2 of 2'});
  const imageCount = listImages().length;

  listImages()[0].props.onError();

  await waitFor(() => expect(listImages()).toHaveLength(imageCount - 1));
  await waitFor(() => expect(listImages()).toHaveLength(imageCount));
});

test('a video plays with the access token, and again after a failure', async () => {
  const {runtime, videoId} = await openMediaSheet('viewer');
  await pressButton('Video 1 of 1');
  await pressButton('Play video');
  fireEvent(await screen.findByLabelText('Video player'), 'error');

  await pressButton('Retry');

  const {accessToken} = runtime.sessions.getSession();
  expect((await screen.findByLabelText('Video player')).props).toMatchObject({
    uri: expect.stringContaining(`/media/${videoId}`),
    headers: {Authorization: `Bearer ${accessToken}`},
  });
});

test('a file is downloaded and opened under its name', async () => {
  const {device} = await openMediaSheet('viewer');

  await pressButton('Open report.pdf, 1 kB');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^cache\/.*\/report\.pdf$/),
    ),
  );
});
