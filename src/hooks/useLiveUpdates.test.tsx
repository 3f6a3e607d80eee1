import {screen, waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../dev/fake-backend';
import {listPolygons, loadMap} from '../../dev/testing/map';
import {renderApp} from '../../dev/testing/renderApp';
import {createArea, createGrantee, createUser} from '../../dev/testing/seeding';
import {logOutOtherDevices} from '../services/api/auth';
import {deleteShare} from '../services/api/shares';

let backend, owner, viewer;

function waitForAreaCount(areaCount) {
  return waitFor(() => expect(listPolygons()).toHaveLength(areaCount));
}

beforeEach(async () => {
  backend = createFakeBackend();
  owner = await createUser(backend, 'Oak Farm');
  viewer = await createGrantee(backend, owner, 'Ben', 'viewer');
  await createArea(owner);
  await renderApp({backend, user: viewer});
  await loadMap();
  await waitForAreaCount(1);
});

test("a revoked share leaves a connected phone's map at once", async () => {
  await deleteShare(owner.api, viewer.shareId);

  await waitForAreaCount(0);
});

test('a change that was missed arrives when the socket reconnects', async () => {
  backend.state.eventSubscribers.forEach(socket => socket.closeSocket());

  await createArea(owner, {name: 'Top Field'});

  await waitForAreaCount(2);
});

test('a phone that another device signs out returns to Sign-in', async () => {
  await logOutOtherDevices(viewer.api);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
