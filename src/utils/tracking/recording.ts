import type {LocationFix} from '../../types/location';
import {
  createSamplerState,
  MAX_GAP_MS,
  sampleFix,
  type SamplerState,
} from './sampler';

export const MAX_TRACK_NAME_LENGTH = 60;
/** The server's limit: 11 days of driving at one point per second. */
export const MAX_TRACK_POINT_COUNT = 1_000_000;

export type PauseReason = 'user' | 'interrupted' | 'permission' | 'full';

/** The progress of one track. Its states move recording ↔ paused → saved. */
export interface Recording {
  state: 'recording' | 'paused' | 'saved';
  pauseReason: PauseReason | null;
  startedAt: number;
  /** When the track was last paused. */
  endedAt: number;
  /** Time recorded up to the last pause. */
  elapsedMs: number;
  distanceM: number;
  pointCount: number;
  segmentCount: number;
  /** Replaced on each resume, so `sampler.startedAt` is the time of that resume. */
  sampler: SamplerState;
}

export interface RecordedPoint extends LocationFix {
  seq: number;
  segmentIndex: number;
}

export function startRecording(now: number): Recording {
  return {
    state: 'recording',
    pauseReason: null,
    startedAt: now,
    endedAt: now,
    elapsedMs: 0,
    distanceM: 0,
    pointCount: 0,
    segmentCount: 0,
    sampler: createSamplerState(now),
  };
}

/** Returns the duration without pauses. */
export function getDurationMs(recording: Recording, now: number): number {
  const runningMs =
    recording.state === 'recording' ? now - recording.sampler.startedAt : 0;
  return recording.elapsedMs + Math.max(0, runningMs);
}

/** Returns the time of the last accepted fix, or of the resume if there is none. */
export function getLastActivityAt({sampler}: Recording): number {
  return sampler.lastFix?.timestamp ?? sampler.startedAt;
}

/** A pause that the user did not ask for is noticed late, so it takes effect from the last fix. */
export function pauseRecording(
  recording: Recording,
  pauseReason: PauseReason,
  now: number,
): Recording {
  if (recording.state !== 'recording') {
    return recording;
  }
  const lastActivityAt = getLastActivityAt(recording);
  const endedAt =
    pauseReason === 'user' ? Math.max(now, lastActivityAt) : lastActivityAt;
  return {
    ...recording,
    state: 'paused',
    pauseReason,
    endedAt: Math.max(endedAt, recording.startedAt),
    elapsedMs: getDurationMs(recording, endedAt),
  };
}

export function resumeRecording(recording: Recording, now: number): Recording {
  if (recording.state !== 'paused' || recording.pauseReason === 'full') {
    return recording;
  }
  return {
    ...recording,
    state: 'recording',
    pauseReason: null,
    sampler: createSamplerState(now),
  };
}

export function saveRecording(recording: Recording, now: number): Recording {
  const paused = pauseRecording(recording, 'user', now);
  return {...paused, state: 'saved', pauseReason: null};
}

/** The process that receives fixes. */
interface ProcessState {
  launchedAt: number;
  isInForeground: boolean;
}

/**
 * A gap that began before `launchedAt` is time in which the app was not running.
 * It counts as a pause when it is long, or when the user has reopened the app.
 */
function excludeDowntime(
  recording: Recording,
  {timestamp}: LocationFix,
  {launchedAt, isInForeground}: ProcessState,
): Recording {
  const lastActivityAt = getLastActivityAt(recording);
  const isLongGap = timestamp - lastActivityAt > MAX_GAP_MS;
  const isReopened = isInForeground && timestamp >= launchedAt;
  if (lastActivityAt >= launchedAt || !(isLongGap || isReopened)) {
    return recording;
  }
  const paused = pauseRecording(recording, 'interrupted', timestamp);
  return resumeRecording(paused, timestamp);
}

/** Samples `fixes`, oldest first. Only a track in the state recording changes. */
export function applyFixes(
  initialRecording: Recording,
  fixes: LocationFix[],
  processState?: ProcessState,
): {recording: Recording; points: RecordedPoint[]} {
  let recording = initialRecording;
  const points: RecordedPoint[] = [];
  for (const fix of [...fixes].sort((a, b) => a.timestamp - b.timestamp)) {
    if (recording.state !== 'recording') {
      break;
    }
    if (processState) {
      recording = excludeDowntime(recording, fix, processState);
    }
    const {state: sampler, sample} = sampleFix(recording.sampler, fix);
    recording = {...recording, sampler};
    if (sample) {
      const {isSegmentStart, stepM, ...sampledFix} = sample;
      const seq = recording.pointCount;
      recording.pointCount += 1;
      recording.segmentCount += isSegmentStart ? 1 : 0;
      recording.distanceM += stepM;
      points.push({
        ...sampledFix,
        seq,
        segmentIndex: recording.segmentCount - 1,
      });
    }
    if (recording.pointCount >= MAX_TRACK_POINT_COUNT) {
      recording = pauseRecording(recording, 'full', fix.timestamp);
    }
  }
  return {recording, points};
}
