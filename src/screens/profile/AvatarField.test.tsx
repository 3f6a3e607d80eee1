import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {uploadPhoto} from '../../../dev/testing/mediaSeeding';
import {
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createUser} from '../../../dev/testing/seeding';
import {fetchAccount, updateAccount} from '../../services/api/users';

async function completeSetup() {
  await enterText('Display name', 'Oak Farm');
  await pressButton('Continue');
  await waitFor(() =>
    expect(screen.queryByText('Continue')).not.toBeOnTheScreen(),
  );
}

test('a picked photo becomes the avatar on save', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, null);
  const {device} = await renderApp({backend, user});
  device.pickers.captureMedia.mockResolvedValueOnce([
    device.files.createPickedFile(),
  ]);

  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', {name: 'Change photo'});
  await completeSetup();

  const {avatarMediaId} = await fetchAccount(user.api);
  expect([...backend.state.media.keys()]).toEqual([avatarMediaId]);
});

test('the avatar can be removed', async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, null);
  await updateAccount(user.api, {avatarMediaId: (await uploadPhoto(user)).id});
  await renderApp({backend, user});

  await pressButton('Remove photo');
  await completeSetup();

  expect(await fetchAccount(user.api)).toMatchObject({avatarMediaId: null});
});
