import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../../dev/fake-backend';
import {DEFAULT_POSITION} from '../../../../dev/location/SimulatedLocation';
import {offsetPosition} from '../../../../dev/location/walks';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {createSpot, createUser} from '../../../../dev/testing/seeding';
import {createTestDevice} from '../../../../dev/testing/testDevice';
import {toPosition} from '../../../utils/map/mercator';

async function renderMap(locationState = {}) {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const device = createTestDevice(backend);
  Object.assign(device.location, locationState);
  const {runtime} = await renderApp({backend, user, device});
  return {user, device, workspace: await runtime.getWorkspace(user.id)};
}

test('Locate me asks for permission, centres the map and shows the accuracy', async () => {
  const {workspace} = await renderMap();

  await pressButton('Locate me');

  await screen.findByLabelText('Location accuracy: ±4 m');
  await waitFor(() =>
    expect(workspace.mapStore.getState().center).toEqual(DEFAULT_POSITION),
  );
});

test('denied, Locate me links to the settings', async () => {
  const {device} = await renderMap({promptAnswer: 'denied'});

  await pressButton('Locate me');
  await pressButton('Open settings');

  await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
});

test.each([
  [{permission: 'approximate'}, 'Precise location is off'],
  [{isSwitchedOn: false}, 'Location unavailable on this device'],
])('with %j, Track explains and creates no log', async (state, title) => {
  const {workspace} = await renderMap(state);

  await pressButton('Track');

  await screen.findByText(title);
  expect(workspace.tracking.localTracks.getActiveTrack()).toBeNull();
});

test('the point sheet follows the distance and direction to its point', async () => {
  const {user, device, workspace} = await renderMap({permission: 'precise'});
  const coordinates = toPosition(offsetPosition(DEFAULT_POSITION, 0, 240));
  const spot = await createSpot(user, {geometry: {type: 'Point', coordinates}});
  await workspace.pointSync.syncPoints();
  workspace.mapStore.setState({sheet: {type: 'point', pointId: spot.id}});
  await screen.findByRole('button', {name: '240 m east of you'});

  const position = offsetPosition(DEFAULT_POSITION, 30, 280);
  await device.location.emitFixes([device.location.createFix(position)]);

  expect(await screen.findByText('50 m SW')).toBeOnTheScreen();
});
