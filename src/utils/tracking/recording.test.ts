import {DEFAULT_POSITION} from '../../../dev/location/SimulatedLocation';
import {generateWalk, offsetPosition} from '../../../dev/location/walks';
import {
  applyFixes,
  getDurationMs,
  MAX_TRACK_POINT_COUNT,
  pauseRecording,
  resumeRecording,
  saveRecording,
  startRecording,
} from './recording';

const MINUTE_MS = 60_000;

function walk(recording, startedAt, northM = 0) {
  const from = offsetPosition(DEFAULT_POSITION, northM);
  const options = {distanceM: 100, speedMPerSec: 10, startedAt, from};
  return applyFixes(recording, generateWalk(options));
}

test('100 m, a pause, a 2 km move and 100 m give 200 m in two segments', () => {
  const first = walk(startRecording(0), 0);
  const paused = pauseRecording(first.recording, 'user', 10_000);

  const second = walk(resumeRecording(paused, MINUTE_MS), MINUTE_MS, 2100);

  expect(second.recording.distanceM).toBeCloseTo(200);
  expect(first.points.at(-1)).toMatchObject({seq: 10, segmentIndex: 0});
  expect(second.points[0]).toMatchObject({seq: 11, segmentIndex: 1});
});

test('a paused track samples nothing', () => {
  const paused = pauseRecording(startRecording(0), 'user', 0);

  expect(walk(paused, 1000)).toEqual({recording: paused, points: []});
});

test('a fix older than the resume is dropped', () => {
  const paused = pauseRecording(startRecording(0), 'user', 1000);

  expect(walk(resumeRecording(paused, MINUTE_MS), 2000).points).toEqual([]);
});

test('fixes that arrive out of order are sampled in time order', () => {
  const fixes = generateWalk({distanceM: 100, startedAt: 0});

  expect(applyFixes(startRecording(0), fixes.toReversed())).toEqual(
    applyFixes(startRecording(0), fixes),
  );
});

test('the duration excludes pauses', () => {
  const paused = pauseRecording(startRecording(0), 'user', MINUTE_MS);
  const resumed = resumeRecording(paused, 10 * MINUTE_MS);

  expect(getDurationMs(paused, 5 * MINUTE_MS)).toBe(MINUTE_MS);
  expect(saveRecording(resumed, 12 * MINUTE_MS).elapsedMs).toBe(3 * MINUTE_MS);
});

test('an interruption ends the duration at the last fix', () => {
  const {recording} = walk(startRecording(0), 0);

  const paused = pauseRecording(recording, 'interrupted', 600 * MINUTE_MS);

  expect(paused).toMatchObject({elapsedMs: 10_000, endedAt: 10_000});
});

test('a loss of signal while the app runs counts in the duration', () => {
  const first = walk(startRecording(0), 0);

  const {recording} = walk(first.recording, 10 * MINUTE_MS);

  expect(getDurationMs(recording, 11 * MINUTE_MS)).toBe(11 * MINUTE_MS);
});

test('fixes that were taken before a restart stay in their segment', () => {
  const {recording} = walk(startRecording(0), 0);
  const from = offsetPosition(DEFAULT_POSITION, 100);
  const fixes = generateWalk({distanceM: 50, startedAt: 11_000, from});
  const processState = {launchedAt: 2 * MINUTE_MS, isInForeground: true};

  expect(
    applyFixes(recording, fixes, processState).recording.segmentCount,
  ).toBe(1);
});

test('a clock that was set back gives no negative duration', () => {
  const saved = saveRecording(startRecording(MINUTE_MS), 0);

  expect(saved).toMatchObject({elapsedMs: 0, endedAt: MINUTE_MS});
});

test('a saved track stays saved', () => {
  const saved = saveRecording(startRecording(0), 1000);

  expect(resumeRecording(saved, 2000)).toBe(saved);
  expect(pauseRecording(saved, 'user', 2000)).toBe(saved);
});

test("a track pauses permanently at the server's point limit", () => {
  const pointCount = MAX_TRACK_POINT_COUNT - 2;

  const {recording, points} = walk({...startRecording(0), pointCount}, 0);

  expect(points).toHaveLength(2);
  expect(resumeRecording(recording, MINUTE_MS).pauseReason).toBe('full');
});
