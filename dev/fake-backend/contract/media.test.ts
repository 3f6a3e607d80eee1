import {randomUUID} from 'node:crypto';
import {findMedia} from '../../../src/services/api/media';
import {deletePoint} from '../../../src/services/api/points';
import {updateAccount} from '../../../src/services/api/users';
import {uploadDocument, uploadPhoto} from '../../testing/mediaSeeding';
import {
  buildField,
  createGrantee,
  createSpot,
  createUser,
} from '../../testing/seeding';
import {server} from './server';

function createSpotWithPhoto(owner, mediaId) {
  return createSpot(owner, {
    fields: [buildField('Photos', 'image', [mediaId])],
  });
}

test('an upload is described and served back', async () => {
  const user = await createUser(server, 'Oak Farm');

  const media = await uploadDocument(user, 'Bodenprüfung.pdf');

  expect(await findMedia(user.api, media.id)).toEqual({
    id: media.id,
    kind: 'file',
    mime: 'application/pdf',
    fileName: 'Bodenprüfung.pdf',
    sizeBytes: 20,
    width: null,
    height: null,
    durationSec: null,
  });
  expect(await user.api({url: `/media/${media.id}`})).toMatch(/^%PDF/);
});

test('a repeated upload returns the first', async () => {
  const user = await createUser(server, 'Oak Farm');
  const id = randomUUID();

  expect(await uploadPhoto(user, id)).toEqual(await uploadPhoto(user, id));
});

test('a viewer can read a photo only once a shared point refers to it', async () => {
  const owner = await createUser(server, 'Oak Farm');
  const viewer = await createGrantee(server, owner, 'Vera', 'viewer');
  const photo = await uploadPhoto(owner);
  expect(await findMedia(viewer.api, photo.id)).toBeUndefined();

  await createSpotWithPhoto(owner, photo.id);

  expect(await findMedia(viewer.api, photo.id)).toEqual(photo);
});

test('media goes with its last reference, and its id stays used', async () => {
  const owner = await createUser(server, 'Oak Farm');
  const photo = await uploadPhoto(owner);
  const spot = await createSpotWithPhoto(owner, photo.id);

  await deletePoint(owner.api, spot.id);

  expect(await findMedia(owner.api, photo.id)).toBeUndefined();
  await expect(uploadPhoto(owner, photo.id)).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('a photo item refuses a document', async () => {
  const owner = await createUser(server, 'Oak Farm');
  const {id} = await uploadDocument(owner);

  await expect(createSpotWithPhoto(owner, id)).rejects.toMatchObject({
    fieldErrors: {'fields.0.value': "This kind of file can't be added here."},
  });
});

test("an avatar cannot be another user's upload", async () => {
  const {id} = await uploadPhoto(await createUser(server, 'Oak Farm'));
  const user = await createUser(server, 'Vera');

  await expect(
    updateAccount(user.api, {avatarMediaId: id}),
  ).rejects.toMatchObject({fieldErrors: {avatarMediaId: expect.any(String)}});
});
