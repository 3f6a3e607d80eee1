import type {LocationFix} from '../../types/location';
import {measureDistance} from './haversine';

export const MAX_ACCURACY_M = 50;
const MIN_MOVEMENT_M = 5;
const SAMPLE_INTERVAL_MS = 5000;
export const MAX_GAP_MS = 120_000;
const MAX_SPEED_M_PER_S = 60;
const MAX_SPIKE_DURATION_MS = 10_000;

/** Plain JSON, so that it can be stored between fixes. */
export interface SamplerState {
  /** Fixes older than this timestamp are dropped. */
  startedAt: number;
  lastFix: LocationFix | null;
  lastSample: LocationFix | null;
  /** The latest of an unbroken run of dropped outliers. */
  spike: {fix: LocationFix; startedAt: number} | null;
}

export interface Sample extends LocationFix {
  /** No line and no distance joins this sample to the previous one. */
  isSegmentStart: boolean;
  /** Distance from the previous sample. 0 at a segment start and for a repeated position. */
  stepM: number;
}

export interface SamplerResult {
  state: SamplerState;
  /** Null when the fix is dropped or no sample is due. */
  sample: Sample | null;
}

export function createSamplerState(startedAt: number): SamplerState {
  return {startedAt, lastFix: null, lastSample: null, spike: null};
}

/** False for the 0,0 that receivers report without a position, and for out-of-range or NaN values. */
export function hasValidPosition({lat, lng}: LocationFix): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0)
  );
}

function isUsable({startedAt, lastFix}: SamplerState, fix: LocationFix) {
  return (
    hasValidPosition(fix) &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    fix.timestamp >= startedAt &&
    (lastFix === null || fix.timestamp > lastFix.timestamp)
  );
}

/**
 * An outlier is too fast, or stays with the outlier before it. Without the
 * second rule a lasting jump would pass once enough time had elapsed.
 */
function isOutlier(
  fix: LocationFix,
  lastFix: LocationFix,
  spike: SamplerState['spike'],
): boolean {
  const distanceM = measureDistance(lastFix, fix);
  const elapsedSec = Math.max(1, (fix.timestamp - lastFix.timestamp) / 1000);
  return (
    distanceM / elapsedSec > MAX_SPEED_M_PER_S ||
    (spike !== null && measureDistance(spike.fix, fix) < distanceM)
  );
}

function startSegment(state: SamplerState, fix: LocationFix): SamplerResult {
  return {
    state: {...state, lastFix: fix, lastSample: fix, spike: null},
    sample: {...fix, isSegmentStart: true, stepM: 0},
  };
}

/** Outliers that last are the true position, and the fix before them was wrong. */
function handleOutlier(state: SamplerState, fix: LocationFix): SamplerResult {
  const startedAt = state.spike?.startedAt ?? fix.timestamp;
  return fix.timestamp - startedAt >= MAX_SPIKE_DURATION_MS
    ? startSegment(state, fix)
    : {state: {...state, spike: {fix, startedAt}}, sample: null};
}

function extendSegment(
  state: SamplerState,
  fix: LocationFix,
  lastSample: LocationFix,
): SamplerResult {
  const nextState = {...state, lastFix: fix, spike: null};
  const distanceM = measureDistance(lastSample, fix);
  const isDue =
    distanceM >= MIN_MOVEMENT_M ||
    fix.timestamp - lastSample.timestamp >= SAMPLE_INTERVAL_MS;
  if (!isDue) {
    return {state: nextState, sample: null};
  }
  // Repeating the position keeps receiver noise out of the distance.
  const hasMoved = distanceM >= Math.max(MIN_MOVEMENT_M, fix.accuracyM);
  const {lat, lng} = hasMoved ? fix : lastSample;
  const sample = {...fix, lat, lng};
  return {
    state: {...nextState, lastSample: sample},
    sample: {...sample, isSegmentStart: false, stepM: hasMoved ? distanceM : 0},
  };
}

/** Decides whether `fix` is recorded, and where. */
export function sampleFix(
  state: SamplerState,
  fix: LocationFix,
): SamplerResult {
  if (!isUsable(state, fix)) {
    return {state, sample: null};
  }
  const {lastFix, lastSample, spike} = state;
  if (
    !lastFix ||
    !lastSample ||
    fix.timestamp - lastFix.timestamp > MAX_GAP_MS
  ) {
    return startSegment(state, fix);
  }
  return isOutlier(fix, lastFix, spike)
    ? handleOutlier(state, fix)
    : extendSegment(state, fix, lastSample);
}
