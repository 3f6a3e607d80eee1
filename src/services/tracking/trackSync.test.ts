import {createFakeBackend} from '../../../dev/fake-backend';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {
  createServerTrack,
  emitWalk,
  readServerTracks,
} from '../../../dev/testing/tracks';
import {countVertices} from '../../utils/tracking/route';
import {deleteTrack} from '../api/tracks';

let backend, user, device, recorder, sync, localTracks, serverTracks;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
  const app = await openTestWorkspace({backend, user});
  device = app.device;
  device.location.permission = 'precise';
  ({recorder, sync, localTracks, serverTracks} = app.workspace.tracking);
});

async function recordWalk(distanceM = 100) {
  await recorder.startTrack('Morning');
  await emitWalk(device.location, distanceM);
  return localTracks.getActiveTrack().id;
}

async function saveWalk(distanceM = 100) {
  const trackId = await recordWalk(distanceM);
  await recorder.saveTrack('Row check');
  return trackId;
}

test('a long track goes in batches of 1,000 and resumes after a failed one', async () => {
  const trackId = await saveWalk(25_000);
  backend.switches.holdRequest('POST /tracks/*/points')();
  backend.switches.failRequests('POST /tracks/*/points', 'timeout');

  await sync.uploadTracks();
  expect(localTracks.getTrack(trackId).uploadedCount).toBe(1000);
  await sync.uploadTracks();

  expect(backend.switches.countRequests('POST /tracks/*/points')).toBe(4);
  expect(await readServerTracks(user)).toMatchObject([
    {name: 'Row check', state: 'saved', pointCount: 2501, durationSec: 2500},
  ]);
});

test('an uploaded track drops its points and keeps its route for offline use', async () => {
  const trackId = await saveWalk();

  await sync.uploadTracks();
  device.network.setOnline(false);

  expect(await localTracks.readPoints(trackId, 0, 1)).toEqual([]);
  expect(countVertices(await sync.loadRoute(trackId))).toBe(11);
});

test("one track's failure does not hold back the next", async () => {
  await saveWalk();
  await saveWalk();
  backend.switches.failRequests('POST /tracks', 413);

  await sync.uploadTracks();

  expect(await readServerTracks(user)).toHaveLength(1);
  expect(Object.keys(sync.store.getState().errors)).toHaveLength(1);
});

test('a rename during the last request is not lost', async () => {
  const trackId = await saveWalk();
  const releaseRequest = backend.switches.holdRequest('PATCH /tracks/*');
  sync.uploadTracks();

  await sync.renameTrack(trackId, 'North hedge');
  releaseRequest();
  await sync.waitUntilIdle();

  expect(await readServerTracks(user)).toMatchObject([{name: 'North hedge'}]);
});

test('a track discarded offline loses its uploaded part after reconnecting', async () => {
  await recordWalk();
  await sync.uploadTracks();
  device.network.setOnline(false);
  await recorder.discardTrack();
  await sync.uploadTracks();

  device.network.setOnline(true);
  await sync.uploadTracks();

  expect(await readServerTracks(user)).toEqual([]);
  expect(localTracks.store.getState().tracks).toEqual([]);
});

test.each([
  ['deleted it', trackId => deleteTrack(user.api, trackId)],
  ['lost its points', id => backend.state.tracks.get(id).points.clear()],
])(
  'an unfinished track is uploaded again when the server %s',
  async (_name, changeServer) => {
    const trackId = await recordWalk();
    await sync.uploadTracks();
    await changeServer(trackId);
    await emitWalk(device.location, 100);
    await recorder.saveTrack('Row check');

    for (let attempt = 0; attempt < 3; attempt++) {
      await sync.uploadTracks();
    }

    expect(await readServerTracks(user)).toMatchObject([
      {state: 'saved', pointCount: 21},
    ]);
  },
);

test('a refresh follows every page and drops tracks deleted elsewhere', async () => {
  const tracks = await Promise.all(
    Array.from({length: 52}, () => createServerTrack(user, {distanceM: 10})),
  );
  await sync.refreshTracks();

  await deleteTrack(user.api, tracks[0].id);
  await sync.refreshTracks();

  expect(serverTracks.store.getState().tracks).toHaveLength(51);
  expect(serverTracks.getTrack(tracks[0].id)).toBeUndefined();
});

test('offline, an uploaded track can be neither renamed nor deleted', async () => {
  const trackId = await saveWalk();
  await sync.uploadTracks();
  device.network.setOnline(false);

  const error = {code: 'offline'};
  await expect(sync.renameTrack(trackId, 'Dyke')).rejects.toMatchObject(error);
  await expect(sync.deleteTrack(trackId)).rejects.toMatchObject(error);

  expect(serverTracks.getTrack(trackId).name).toBe('Row check');
});
