import {createFakeBackend} from '../../../dev/fake-backend';
import {revokeTokenFamilies} from '../../../dev/fake-backend/tokens';
import {setAppState} from '../../../dev/testing/appState';
import {createUser} from '../../../dev/testing/seeding';
import {restartProcess} from '../../../dev/testing/testDevice';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {emitWalk, readServerTracks} from '../../../dev/testing/tracks';
import {getDurationMs} from '../../utils/tracking/recording';
import {logIn} from '../api/auth';
import {getRuntime} from '../runtime';
import {defineLocationTask} from './locationTask';
import {clearRecordingOwnerId} from './recordingOwner';

let backend, user, app, location;

beforeEach(async () => {
  backend = createFakeBackend();
  user = await createUser(backend, 'Oak Farm');
  app = await openTestWorkspace({backend, user});
  location = app.device.location;
  location.permission = 'precise';
  await app.workspace.tracking.recorder.startTrack('Morning');
  await emitWalk(location, 100);
});

afterEach(() => jest.restoreAllMocks());

/** Starts a process that runs the task and nothing else. */
function launchHeadless() {
  setAppState('background');
  const runtime = getRuntime(restartProcess(app.device));
  defineLocationTask(runtime);
  return runtime;
}

async function readRecording(runtime) {
  const {tracking} = await runtime.getWorkspace(user.id);
  return tracking.localTracks.getActiveTrack()?.recording;
}

async function expireSession() {
  revokeTokenFamilies(backend.state, user.id);
  await app.workspace.tracking.sync.uploadTracks();
  expect(app.runtime.sessions.getSession()).toBeNull();
}

async function signIn({email, password}) {
  const {sessions, publicApi} = app.runtime;
  await sessions.startSession(await logIn(publicApi, {email, password}));
}

test('a process launched only for the task continues the segment', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(location.lastFixAt + 30_000);
  const runtime = launchHeadless();

  await emitWalk(location, 100);

  expect(await readRecording(runtime)).toMatchObject({
    distanceM: expect.closeTo(200),
    segmentCount: 1,
  });
});

test('the hour before the system relaunches the app is not in the duration', async () => {
  const {lastFixAt} = location;
  const durationMs = getDurationMs(await readRecording(app.runtime), lastFixAt);
  jest.spyOn(Date, 'now').mockReturnValue(lastFixAt + 3_600_000);
  const runtime = launchHeadless();

  await emitWalk(location, 100);

  const recording = await readRecording(runtime);
  expect(recording).toMatchObject({state: 'recording', segmentCount: 2});
  expect(getDurationMs(recording, location.lastFixAt)).toBe(
    durationMs + 10_000,
  );
});

test('it records while secure storage is unreadable', async () => {
  app.device.secureStorage.setLocked(true);
  const runtime = launchHeadless();

  await emitWalk(location, 100);

  expect(runtime.sessions.store.getState().status).toBe('unreadable');
  expect((await readRecording(runtime)).distanceM).toBeCloseTo(200);
});

test('it records after the session expires, and uploads after sign-in', async () => {
  await expireSession();
  await emitWalk(location, 100);

  await signIn(user);
  const {tracking, api} = await app.runtime.getWorkspace(user.id);
  await tracking.sync.uploadTracks();

  const [track] = await readServerTracks({api});
  expect(track.distanceM).toBeCloseTo(200);
});

test("another user's sign-in pauses the track and gets none of it", async () => {
  const otherUser = await createUser(backend, 'North Crew');
  await expireSession();
  await signIn(otherUser);

  await emitWalk(location, 100);

  const {tracking} = await app.runtime.getWorkspace(otherUser.id);
  expect(await tracking.flushTracks()).toBe(0);
  expect(await readServerTracks(otherUser)).toEqual([]);
  expect(await readRecording(app.runtime)).toMatchObject({
    state: 'paused',
    distanceM: expect.closeTo(100),
  });
  expect(location.isTaskRunning).toBe(false);
});

test('it uploads once a minute has passed', async () => {
  expect(backend.switches.countRequests('POST /tracks')).toBe(0);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await emitWalk(location, 100);
  await app.workspace.tracking.sync.waitUntilIdle();

  expect(await readServerTracks(user)).toMatchObject([{pointCount: 22}]);
});

test.each(['denied', 'approximate'])(
  'permission changed to %s keeps the fixes and pauses the track',
  async permission => {
    await location.changePermission(permission);

    expect(await readRecording(app.runtime)).toMatchObject({
      pauseReason: 'permission',
      pointCount: 11,
    });
    expect(location.isTaskRunning).toBe(false);
  },
);

test('a task that belongs to nobody stops itself', async () => {
  await clearRecordingOwnerId();

  await emitWalk(location, 100);

  expect(location.isTaskRunning).toBe(false);
});

test('sign-out stops the task and erases the track', async () => {
  await app.runtime.signOut();

  expect(await readRecording(app.runtime)).toBeUndefined();
  expect(location.isTaskRunning).toBe(false);
});
