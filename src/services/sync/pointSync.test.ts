import {waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {setAppState} from '../../../dev/testing/appState';
import {
  createArea,
  createGrantee,
  createShare,
  createSpot,
  createUser,
} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {deletePoint, updatePoint} from '../api/points';

const PAGE_ROUTE = 'GET /owners/*/points';

function listNames({pointCache}) {
  return pointCache.index
    .listEntries()
    .map(entry => entry.point.name)
    .sort();
}

/** Opens a viewer's workspace that has synced the owner's two points. */
async function openSyncedViewer() {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  const viewer = await createGrantee(backend, owner, 'North Crew', 'viewer');
  const area = await createArea(owner, {name: 'Meadow'});
  const spot = await createSpot(owner, {name: 'Trough'});
  const phone = await openTestWorkspace({backend, user: viewer});
  await phone.workspace.pointSync.syncPoints();
  const revokeShare = () =>
    owner.api({method: 'DELETE', url: `/shares/${viewer.shareId}`});
  return {backend, owner, viewer, area, spot, revokeShare, ...phone};
}

test('a sync applies additions, changes and deletions', async () => {
  const {owner, area, spot, workspace} = await openSyncedViewer();
  await createSpot(owner, {name: 'Gate'});
  await updatePoint(owner.api, area.id, {version: 1, name: 'Pasture'});
  await deletePoint(owner.api, spot.id);

  await workspace.pointSync.syncPoints();

  expect(listNames(workspace)).toEqual(['Gate', 'Pasture']);
});

test('the points survive an offline restart', async () => {
  const {device, restartWorkspace} = await openSyncedViewer();
  device.network.setOnline(false);

  const {workspace} = await restartWorkspace();
  await workspace.pointSync.syncPoints();

  expect(listNames(workspace)).toEqual(['Meadow', 'Trough']);
});

test('an owner whose cursor is unchanged costs no request', async () => {
  const {backend, workspace} = await openSyncedViewer();
  backend.switches.requestLines.length = 0;

  await workspace.pointSync.syncPoints();

  expect(backend.switches.countRequests('GET /owners')).toBe(1);
  expect(backend.switches.countRequests(PAGE_ROUTE)).toBe(0);
});

test('calls during a sync share one rerun', async () => {
  const {backend, workspace} = await openSyncedViewer();
  backend.switches.requestLines.length = 0;

  await Promise.all([1, 2, 3, 4].map(() => workspace.pointSync.syncPoints()));

  expect(backend.switches.countRequests('GET /owners')).toBe(2);
});

test.each([
  ['reconnecting', ({network}, isOn) => network.setOnline(isOn)],
  ['the foreground', (_, isOn) => setAppState(isOn ? 'active' : 'background')],
])('%s triggers a sync', async (_, setState) => {
  const {owner, device, workspace} = await openSyncedViewer();
  setState(device, false);
  await createSpot(owner, {name: 'Gate'});

  setState(device, true);

  await waitFor(() => expect(listNames(workspace)).toContain('Gate'));
});

test('a share of one point raises the role of that point only', async () => {
  const {owner, viewer, area, spot, workspace} = await openSyncedViewer();
  await createShare(owner, viewer, 'editor', spot.id);

  await workspace.pointSync.syncPoints();

  expect(workspace.pointCache.index.getPoint(spot.id).role).toBe('editor');
  expect(workspace.pointCache.index.getPoint(area.id).role).toBe('viewer');
});

test('an owner who stops sharing is purged, and listeners get the ids', async () => {
  const {owner, area, spot, revokeShare, workspace, restartWorkspace} =
    await openSyncedViewer();
  const listener = jest.fn();
  workspace.pointCache.subscribeToRemovals(listener);
  await revokeShare();

  await workspace.pointSync.syncPoints();

  expect(listener.mock.calls[0][0].sort()).toEqual([area.id, spot.id].sort());
  const restarted = (await restartWorkspace()).workspace;
  await restarted.pointCache.loadPoints();
  expect(listNames(restarted)).toEqual([]);
  expect(restarted.pointCache.getOwner(owner.id)).toBeUndefined();
});

test('a reset removes only the points that are not sent again', async () => {
  const {owner, viewer, area, spot, revokeShare, workspace} =
    await openSyncedViewer();
  const listener = jest.fn();
  workspace.pointCache.subscribeToRemovals(listener);
  await createShare(owner, viewer, 'viewer', spot.id);
  await revokeShare();

  await workspace.pointSync.syncPoints();

  expect(listNames(workspace)).toEqual(['Trough']);
  expect(listener.mock.calls).toEqual([[[area.id], {isAccessLost: true}]]);
});

test('a restart completes a reset that stopped between pages', async () => {
  const {backend, owner, viewer, spot, revokeShare, ...phone} =
    await openSyncedViewer();
  const gate = await createSpot(owner, {name: 'Gate'});
  await createShare(owner, viewer, 'viewer', spot.id);
  await createShare(owner, viewer, 'viewer', gate.id);
  await revokeShare();
  backend.state.syncPageSize = 1;
  const releaseFirstPage = backend.switches.holdRequest(PAGE_ROUTE);
  backend.switches.failRequests(PAGE_ROUTE, 'timeout');
  releaseFirstPage();
  await phone.workspace.pointSync.syncPoints();
  expect(listNames(phone.workspace)).toEqual(['Meadow', 'Trough']);

  const {workspace} = await phone.restartWorkspace();
  await workspace.pointSync.syncPoints();

  expect(listNames(workspace)).toEqual(['Gate', 'Trough']);
});

test('a failed sync reports its error and keeps the points', async () => {
  const {backend, workspace} = await openSyncedViewer();
  backend.switches.failRequests('GET /owners', 503);

  await workspace.pointSync.syncPoints();

  expect(workspace.pointSync.store.getState().error.status).toBe(503);
  expect(listNames(workspace)).toEqual(['Meadow', 'Trough']);
});

test('storePoint never replaces a newer version', async () => {
  const {area, workspace} = await openSyncedViewer();

  await workspace.pointCache.storePoint({...area, version: 3, name: 'Third'});
  await workspace.pointCache.storePoint({...area, version: 2, name: 'Second'});

  expect(listNames(workspace)).toEqual(['Third', 'Trough']);
});

test('storePoint never restores a point that a sync has removed', async () => {
  const {owner, area, workspace} = await openSyncedViewer();
  await deletePoint(owner.api, area.id);
  await workspace.pointSync.syncPoints();

  await workspace.pointCache.storePoint(area);

  expect(listNames(workspace)).toEqual(['Trough']);
});

test('a reset after a database restore replaces a newer version', async () => {
  const {backend, area, workspace} = await openSyncedViewer();
  await workspace.pointCache.storePoint({...area, version: 3, name: 'Lost'});
  backend.state.epoch += 1;

  await workspace.pointSync.syncPoints();

  expect(listNames(workspace)).toEqual(['Meadow', 'Trough']);
});

test('nothing that arrives after sign-out is stored', async () => {
  const {backend, owner, area, runtime, workspace} = await openSyncedViewer();
  await createSpot(owner, {name: 'Gate'});
  backend.switches.requestLines.length = 0;
  const releasePage = backend.switches.holdRequest(PAGE_ROUTE);
  const sync = workspace.pointSync.syncPoints();
  await waitFor(() =>
    expect(backend.switches.countRequests(PAGE_ROUTE)).toBe(1),
  );

  await runtime.signOut();
  releasePage();
  await sync;
  await workspace.pointCache.storePoint(area);

  expect(listNames(workspace)).toEqual([]);
  expect(await workspace.database.queryRows('SELECT id FROM points')).toEqual(
    [],
  );
});
