import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeBackend} from '../fake-backend';
import {pressButton, renderApp} from './renderApp';
import {createArea, createGrantee, createUser, type TestUser} from './seeding';
import {createTestDevice, type TestDevice} from './testDevice';

export const INSIDE_AREA = {lat: 52.001, lng: 5.001};

/** An owner with one area, an editor and a viewer, on a new fake backend. */
export async function createPostTeam() {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  const editor = await createGrantee(backend, owner, 'North Crew', 'editor');
  const viewer = await createGrantee(backend, owner, 'Vera', 'viewer');
  const {id: pointId} = await createArea(owner);

  /** Starts the app of `user`, who stands inside the area, and waits for the point sync. */
  async function openApp(user: TestUser, hasLocationPermission = false) {
    const device = createTestDevice(backend);
    device.location.position = INSIDE_AREA;
    if (hasLocationPermission) {
      device.location.permission = 'precise';
    }
    const app = await renderApp({backend, user, device});
    const workspace = await app.runtime.getWorkspace(user.id);
    await workspace.pointSync.syncPoints();
    return {...app, workspace};
  }

  return {backend, owner, editor, viewer, pointId, openApp};
}

export async function addPhotos(device: TestDevice, photoCount = 1) {
  device.pickers.pickMedia.mockResolvedValueOnce(
    Array.from({length: photoCount}, (_, index) =>
      device.files.createPickedFile({fileName: `${index + 1}.jpg`}),
    ),
  );
  await pressButton('Add photo or video');
  await pressButton('Choose from library');
  await screen.findByRole('button', {name: `Photo 1 of ${photoCount}`});
}

export async function chooseNewSpot(name = 'New spot here') {
  fireEvent.press(await screen.findByRole('radio', {name: new RegExp(name)}));
  await screen.findByRole('radio', {name: new RegExp(name), checked: true});
}
