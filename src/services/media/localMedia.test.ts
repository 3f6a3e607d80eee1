import {waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createFakeBackend} from '../../../dev/fake-backend';
import {uploadDocument} from '../../../dev/testing/mediaSeeding';
import {
  buildField,
  createArea,
  createGrantee,
  createUser,
} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {createAttachment} from './attachmentFiles';
import {cacheMediaFile} from './mediaCache';

/** Opens the workspace of a viewer who has a downloaded file and a photo in a draft. */
async function setUpLocalMedia() {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  const user = await createGrantee(backend, owner, 'Vera', 'viewer');
  const media = await uploadDocument(owner);
  await createArea(owner, {
    fields: [buildField('Reports', 'file', [media.id])],
  });
  const context = await openTestWorkspace({backend, user});
  const {workspace, device} = context;
  await workspace.pointSync.syncPoints();
  const pickPhoto = () =>
    createAttachment(workspace, device.files.createPickedFile(), 'image');
  const attachment = await pickPhoto();
  await workspace.drafts.saveDraft({id: 'draft', attachments: [attachment]});
  return {
    ...context,
    backend,
    owner,
    user,
    media,
    pickPhoto,
    attachmentPath: attachment.path,
    downloadPath: await cacheMediaFile(workspace, media, {}),
    clearImages: jest.spyOn(Image, 'clearDiskCache').mockClear(),
    hasFile: async path => (await device.files.findFile(path)) !== null,
  };
}

test('a downloaded file opens offline', async () => {
  const {workspace, device, media, downloadPath} = await setUpLocalMedia();
  device.network.setOnline(false);

  expect(await cacheMediaFile(workspace, media, {})).toBe(downloadPath);
});

test('a restart keeps only the picked files that a draft names', async () => {
  const {restartWorkspace, pickPhoto, attachmentPath, hasFile} =
    await setUpLocalMedia();
  const discarded = await pickPhoto();

  await restartWorkspace();

  expect(await hasFile(attachmentPath)).toBe(true);
  expect(await hasFile(discarded.path)).toBe(false);
});

test.each([
  [
    'a revoked share',
    async ({owner, user, workspace}) => {
      await owner.api({method: 'DELETE', url: `/shares/${user.shareId}`});
      await workspace.pointSync.syncPoints();
    },
  ],
  [
    'a rejected refresh',
    async ({backend, workspace}) => {
      backend.switches.failRequests('*', 401, 2);
      await expect(workspace.api({url: '/users/me'})).rejects.toThrow();
    },
  ],
])('%s clears cached media and keeps picked files', async (_, loseAccess) => {
  const context = await setUpLocalMedia();
  const {downloadPath, attachmentPath, clearImages, hasFile} = context;

  await loseAccess(context);

  await waitFor(async () => expect(await hasFile(downloadPath)).toBe(false));
  expect(clearImages).toHaveBeenCalled();
  expect(await hasFile(attachmentPath)).toBe(true);
});

test('signing out clears cached media and picked files', async () => {
  const {runtime, downloadPath, attachmentPath, clearImages, hasFile} =
    await setUpLocalMedia();

  await runtime.signOut();

  await waitFor(async () => expect(await hasFile(attachmentPath)).toBe(false));
  expect(await hasFile(downloadPath)).toBe(false);
  expect(clearImages).toHaveBeenCalled();
});
