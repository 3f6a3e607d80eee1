import {createFakeBackend} from '../../../dev/fake-backend';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {emitWalk} from '../../../dev/testing/tracks';

let app, location, recorder, localTracks;

beforeEach(async () => {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  app = await openTestWorkspace({backend, user});
  location = app.device.location;
  location.permission = 'precise';
  ({recorder, localTracks} = app.workspace.tracking);
});

afterEach(() => jest.restoreAllMocks());

test('killed after 100 fixes, the track is paused at relaunch and resumes in a new segment', async () => {
  await recorder.startTrack('Morning');
  await emitWalk(location, 990);

  const {tracking} = (await app.restartWorkspace()).workspace;
  await tracking.recorder.loadRoute();
  await tracking.recorder.checkRecording();

  expect(tracking.localTracks.getActiveTrack().recording).toMatchObject({
    pauseReason: 'interrupted',
    pointCount: 100,
  });
  await tracking.recorder.resumeTrack();
  await emitWalk(location, 10);
  const {route} = tracking.recorder.store.getState();
  expect(route.map(({vertices}) => vertices.length)).toEqual([100, 2]);
});

test('opening the app leaves a track alone that the task is still feeding', async () => {
  await recorder.startTrack('Morning');
  const {tracking} = (await app.restartWorkspace()).workspace;
  await emitWalk(location, 100);

  await tracking.recorder.checkRecording();

  expect(tracking.localTracks.getActiveTrack().recording.state).toBe(
    'recording',
  );
});

test('a restart by the user starts a segment, even when a fix precedes the check', async () => {
  await recorder.startTrack('Morning');
  await emitWalk(location, 100);
  jest.spyOn(Date, 'now').mockReturnValue(location.lastFixAt + 30_000);
  const {tracking} = (await app.restartWorkspace()).workspace;

  await emitWalk(location, 100);
  await tracking.recorder.checkRecording();

  expect(tracking.localTracks.getActiveTrack().recording.segmentCount).toBe(2);
});

test('a permission revoked without a task error is found by the next check', async () => {
  await recorder.startTrack('Morning');
  location.permission = 'denied';

  await recorder.checkRecording();

  expect(localTracks.getActiveTrack().recording.pauseReason).toBe('permission');
});

test('two starts create one track', async () => {
  await Promise.all([recorder.startTrack('A'), recorder.startTrack('B')]);

  expect(localTracks.store.getState().tracks).toMatchObject([{name: 'A'}]);
});

test('no track is created when the task cannot start', async () => {
  location.permission = 'denied';

  await expect(recorder.startTrack('Morning')).rejects.toThrow('denied');

  expect(localTracks.store.getState().tracks).toEqual([]);
});

test.each(['pauseTrack', 'discardTrack'])('%s stops the task', async name => {
  await recorder.startTrack('Morning');

  await recorder[name]();

  expect(location.isTaskRunning).toBe(false);
});

test('a failed write is reported, and recording continues without a hole in seq', async () => {
  const {database} = app.workspace;
  await recorder.startTrack('Morning');
  await database.executeStatement(
    `CREATE TRIGGER disk_full BEFORE INSERT ON local_track_points WHEN NEW.seq = 2
     BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );

  await expect(emitWalk(location, 30)).rejects.toThrow('disk is full');
  expect(recorder.store.getState().hasWriteFailed).toBe(true);
  await database.executeStatement('DROP TRIGGER disk_full');
  await emitWalk(location, 20);

  const points = await localTracks.readPoints(
    localTracks.getActiveTrack().id,
    0,
    10,
  );
  expect(points.map(point => point.seq)).toEqual([0, 1, 2]);
  expect(recorder.store.getState().hasWriteFailed).toBe(false);
});
