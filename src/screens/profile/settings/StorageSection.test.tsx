import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createFakeBackend} from '../../../../dev/fake-backend';
import {renderProfile} from '../../../../dev/testing/profileScreens';
import {pressButton} from '../../../../dev/testing/renderApp';
import {createUser} from '../../../../dev/testing/seeding';
import {getUserPath} from '../../../services/files/userPaths';

test("photos and files are counted, and Clear keeps a draft's attachment", async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const {runtime} = await renderProfile({backend, user});
  const {files} = runtime.device;
  const attachmentPath = getUserPath('documents', user.id, 'attachments', 'a');
  for (const path of [
    attachmentPath,
    getUserPath('cache', user.id, 'media', 'report.pdf'),
    getUserPath('cache', user.id, 'exports', 'walk.gpx'),
  ]) {
    await files.writeText(path, 'x'.repeat(2000));
  }
  const clearImages = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await pressButton(/Settings/);
  await screen.findByText('4 kB');

  await pressButton('Clear photos and files');
  await pressButton('Clear');

  await screen.findByRole('button', {
    name: 'Clear photos and files',
    disabled: true,
    busy: false,
  });
  expect(await files.listFiles('cache')).toEqual([]);
  expect(clearImages).toHaveBeenCalled();
  expect(await files.findFile(attachmentPath)).not.toBeNull();
});
