import {screen, waitFor} from '@testing-library/react-native';
import {openMediaEditor} from '../../../../dev/testing/mediaScreens';
import {uploadPhoto} from '../../../../dev/testing/mediaSeeding';
import {
  selectDefaultArea,
  submitEditor,
} from '../../../../dev/testing/pointScreens';
import {enterText, pressButton} from '../../../../dev/testing/renderApp';
import {updatePoint} from '../../../services/api/points';

test('when photo 8 of 10 fails, the retry sends 8 to 10', async () => {
  const {backend, device, addPhotos, fetchValue} = await openMediaEditor();
  await addPhotos(10);
  const {uploadFile} = device.files;
  const sentNames = [];
  jest.spyOn(device.files, 'uploadFile').mockImplementation(request => {
    if (sentNames.push(request.parameters.fileName) === 8) {
      backend.switches.failRequests('POST /media', 'unreachable');
    }
    return uploadFile(request);
  });

  await pressButton('Save');
  await screen.findByText("“8.jpg” wasn't sent.");
  await submitEditor('Retry');

  expect(sentNames.slice(8)).toEqual(['8.jpg', '9.jpg', '10.jpg']);
  expect(await fetchValue('Photos')).toHaveLength(12);
  expect(await device.files.listFiles('documents/users')).toEqual([]);
});

test('stopping an upload keeps the form and saves nothing', async () => {
  const {backend, addPhotos} = await openMediaEditor();
  await addPhotos(2);
  const releaseUpload = backend.switches.holdRequest('POST /media');
  await pressButton('Save');
  await screen.findByText('Sending 1 of 2…');

  await pressButton('Stop sending');
  releaseUpload();

  await screen.findByRole('button', {name: 'Remove photo 4'});
  expect(backend.switches.countRequests('PATCH /points/*')).toBe(0);
});

test('a 413 marks the photo and keeps the typed text', async () => {
  const {backend, addPhotos} = await openMediaEditor();
  await enterText('Name', 'Mill Piece');
  await addPhotos(1);
  backend.switches.failRequests('POST /media', 413);

  await pressButton('Save');

  await screen.findByText("“1.jpg” wasn't sent. This is too large to send.");
  expect(screen.getByDisplayValue('Mill Piece')).toBeOnTheScreen();
});

test('an overlong video from the library is refused when picked', async () => {
  const {device} = await openMediaEditor();
  const file = {fileName: 'long.mp4', mime: 'video/mp4', durationSec: 181};
  device.pickers.pickMedia.mockResolvedValueOnce([
    device.files.createPickedFile(file),
  ]);

  await pressButton('Add video to Videos');
  await pressButton('Choose from library');

  expect(await screen.findByText(/long\.mp4.*3 minutes/)).toBeOnTheScreen();
});

test('a denied source offers the other one and Settings', async () => {
  const {device} = await openMediaEditor();
  device.pickers.captureMedia.mockResolvedValueOnce('denied');
  device.pickers.pickMedia.mockResolvedValueOnce('denied');

  await pressButton('Add photo to Photos');
  await pressButton('Take photo');
  await screen.findByText('Camera access is off');
  await pressButton('Choose from library');
  await screen.findByText('Photo access is off');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
  await pressButton('Open settings');

  await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
});

test('values and picked photos return when the app is killed while the camera is open', async () => {
  const {device, addPhotos, restartApp} = await openMediaEditor();
  await enterText('Name', 'Short Meadow');
  await addPhotos(1);
  device.pickers.captureMedia.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Add photo to Photos');
  await pressButton('Take photo');

  await restartApp();
  await selectDefaultArea();
  await pressButton('Edit draft');

  expect(await screen.findByDisplayValue('Short Meadow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove photo 3')).toBeOnTheScreen();
});

test("Overwrite applies my addition and removal, and keeps the other person's photo", async () => {
  const {backend, owner, area, photoIds, addPhotos, fetchValue} =
    await openMediaEditor();
  await addPhotos(1);
  await pressButton('Remove photo 1');
  const theirPhoto = await uploadPhoto(owner);
  await updatePoint(owner.api, area.id, {
    version: area.version,
    fields: [{...area.fields[0], value: [...photoIds, theirPhoto.id]}],
  });

  await pressButton('Save');
  await submitEditor('Overwrite');

  const myPhotoId = [...backend.state.media.keys()].at(-1);
  expect(await fetchValue('Photos')).toEqual([
    photoIds[1],
    theirPhoto.id,
    myPhotoId,
  ]);
});
