import {createFakeBackend} from '../../../dev/fake-backend';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {createAttachment} from './attachmentFiles';
import {uploadAttachment} from './attachmentUpload';

const OVERSIZE_PHOTO = new Uint8Array(20 * 1024 * 1024 + 1);

async function setUpPhoto(content = 'original photo') {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const {workspace, device} = await openTestWorkspace({backend, user});
  const services = {...workspace, compression: device.compression};
  const pickedFile = device.files.createPickedFile({content});
  const firstState = await createAttachment(services, pickedFile, 'image');
  let attachment = firstState;
  return {
    backend,
    device,
    firstId: firstState.id,
    countUploads: () => backend.switches.countRequests('POST /media'),
    /** Uploads the state that the previous call left, as a form does. */
    uploadPhoto: () =>
      uploadAttachment(services, attachment, {
        signal: new AbortController().signal,
        onProgress: () => undefined,
        onChange: newState => (attachment = newState),
      }),
  };
}

test('the limit applies to the compressed photo, which is compressed once', async () => {
  const {backend, device, uploadPhoto} = await setUpPhoto(OVERSIZE_PHOTO);
  const {uri} = device.files.createPickedFile({content: 'small'});
  device.compression.compressImage.mockResolvedValue(uri);
  backend.switches.failRequests('POST /media', 'unreachable');
  await expect(uploadPhoto()).rejects.toMatchObject({code: 'unreachable'});

  const {id} = await uploadPhoto();

  expect(backend.state.media.get(id).media.sizeBytes).toBe(5);
  expect(device.compression.compressImage).toHaveBeenCalledTimes(1);
});

test('a photo that stays oversize is not sent', async () => {
  const {uploadPhoto, countUploads} = await setUpPhoto(OVERSIZE_PHOTO);

  await expect(uploadPhoto()).rejects.toMatchObject({
    reason: 'This is over the limit of 20 MB.',
  });
  expect(countUploads()).toBe(0);
});

test('the original is sent when compression fails', async () => {
  const {device, uploadPhoto} = await setUpPhoto();
  device.compression.compressImage.mockRejectedValue(new Error('No decoder.'));

  expect(await uploadPhoto()).toMatchObject({sizeBytes: 14, isUploaded: true});
});

test('an upload whose response was lost is not sent again', async () => {
  const {backend, firstId, uploadPhoto, countUploads} = await setUpPhoto();
  backend.switches.failRequests('POST /media', 'lostResponse');
  await expect(uploadPhoto()).rejects.toMatchObject({code: 'unreachable'});

  expect(await uploadPhoto()).toMatchObject({id: firstId, isUploaded: true});
  expect(countUploads()).toBe(1);
});

test('an expired upload is sent again with a new id', async () => {
  const {backend, firstId, uploadPhoto, countUploads} = await setUpPhoto();
  await uploadPhoto();
  backend.state.media.clear();

  const {id} = await uploadPhoto();

  expect(id).not.toBe(firstId);
  expect([...backend.state.media.keys()]).toEqual([id]);
  expect(countUploads()).toBe(2);
});

test('an upload that expired after a lost response gets a new id', async () => {
  const {backend, firstId, uploadPhoto} = await setUpPhoto();
  backend.switches.failRequests('POST /media', 'lostResponse');
  await expect(uploadPhoto()).rejects.toMatchObject({code: 'unreachable'});
  backend.state.media.clear();

  const {id} = await uploadPhoto();

  expect(id).not.toBe(firstId);
  expect(backend.state.media.has(id)).toBe(true);
});
