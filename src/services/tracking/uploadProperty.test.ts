import * as fc from 'fast-check';
import {createFakeBackend} from '../../../dev/fake-backend';
import {DEFAULT_POSITION} from '../../../dev/location/SimulatedLocation';
import {offsetPosition} from '../../../dev/location/walks';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {readServerTracks} from '../../../dev/testing/tracks';
import {
  applyFixes,
  pauseRecording,
  resumeRecording,
  startRecording,
} from '../../utils/tracking/recording';

const fixStep = fc.record({
  delayMs: fc.constantFrom(0, 1000, 1000, 6000, 130_000),
  northM: fc.constantFrom(0, 2, 8, 8, -15, 900),
  accuracyM: fc.constantFrom(4, 4, 20, 80),
});

const uploadFailure = fc.tuple(
  fc.constantFrom('POST /tracks', 'POST /tracks/*/points', 'PATCH /tracks/*'),
  fc.constantFrom('lostResponse', 'unreachable', 'timeout', 429, 503),
);

const action = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('move'),
      steps: fc.array(fixStep, {minLength: 1}),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('upload'),
      failure: fc.option(uploadFailure),
      isAwaited: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('pause', 'resume', 'resume', 'restart'),
    }),
  },
);

/** Drives a phone, and beside it the state machine alone, which says what must be recorded. */
async function startScenario() {
  let now = Date.parse('2026-05-04T08:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  let app = await openTestWorkspace({backend, user});
  const {location} = app.device;
  location.permission = 'precise';
  await app.workspace.tracking.recorder.startTrack('Morning');
  const model = {recording: startRecording(now), points: []};
  let position = DEFAULT_POSITION;

  const handlers = {
    async move({steps}) {
      const fixes = steps.map(({delayMs, northM, accuracyM}) => {
        now += delayMs;
        position = offsetPosition(position, northM);
        return {...position, accuracyM, timestamp: now};
      });
      const {recording, points} = applyFixes(model.recording, fixes);
      Object.assign(model, {recording, points: [...model.points, ...points]});
      await location.emitFixes(fixes);
    },
    async pause() {
      model.recording = pauseRecording(model.recording, 'user', now);
      await app.workspace.tracking.recorder.pauseTrack();
    },
    async resume() {
      model.recording = resumeRecording(model.recording, now);
      await app.workspace.tracking.recorder.resumeTrack();
    },
    async restart() {
      model.recording = pauseRecording(model.recording, 'interrupted', now);
      app = await app.restartWorkspace();
      await app.workspace.tracking.recorder.checkRecording();
    },
    async upload({failure, isAwaited}) {
      if (failure) {
        backend.switches.clearRules();
        backend.switches.failRequests(...failure);
      }
      const upload = app.workspace.tracking.sync.uploadTracks();
      await (isAwaited && upload);
    },
  };

  return {
    model,
    runAction: nextAction => handlers[nextAction.type](nextAction),
    saveTrack: () => app.workspace.tracking.recorder.saveTrack('Row check'),
    async finishUploads() {
      backend.switches.clearRules();
      const unsentCount = await app.workspace.tracking.flushTracks();
      return {unsentCount, tracks: await readServerTracks(app.workspace)};
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test('any sequence of fixes, pauses, restarts and failed uploads leaves the server with exactly the recorded points', async () => {
  const property = fc.asyncProperty(
    fc.array(action, {maxLength: 25, size: 'max'}),
    fc.array(uploadFailure, {maxLength: 3}),
    async (actions, failuresAfterSave) => {
      const {model, runAction, saveTrack, finishUploads} =
        await startScenario();
      for (const nextAction of actions) {
        await runAction(nextAction);
      }
      await saveTrack();
      for (const failure of failuresAfterSave) {
        await runAction({type: 'upload', failure, isAwaited: true});
        await runAction({type: 'restart'});
      }

      const {unsentCount, tracks} = await finishUploads();

      expect(unsentCount).toBe(0);
      expect(tracks).toMatchObject([
        {
          state: 'saved',
          distanceM: expect.closeTo(model.recording.distanceM),
          points: model.points.map(({timestamp, ...point}) => ({
            ...point,
            t: new Date(timestamp).toISOString(),
          })),
        },
      ]);
    },
  );
  await fc.assert(property, {seed: 6, numRuns: 40});
});
