import type {LocationFix} from '../types/location';
import {hasValidPosition, MAX_ACCURACY_M} from '../utils/tracking/sampler';
import type {LocationService} from './device/types/location';

/** How long the app waits for a fix, and how old a fix may be to count as current. */
export const FIX_TIMEOUT_MS = 30_000;
const REFINEMENT_TIMEOUT_MS = 5000;

/** A watch begins with the system's cached position, which may be hours old. */
function isFreshFix(fix: LocationFix): boolean {
  return (
    hasValidPosition(fix) &&
    Number.isFinite(fix.accuracyM) &&
    Date.now() - fix.timestamp <= FIX_TIMEOUT_MS
  );
}

/**
 * Calls `listener` with each fresh fix and returns the unsubscribe function.
 * A watch that the system refuses delivers nothing, like a phone with no signal.
 */
export function watchFreshFixes(
  location: LocationService,
  listener: (fix: LocationFix) => void,
): () => void {
  let isSubscribed = true;
  const subscription = location
    .watchPosition(fix => {
      if (isSubscribed && isFreshFix(fix)) {
        listener(fix);
      }
    })
    .catch(() => null);
  return () => {
    isSubscribed = false;
    subscription.then(unsubscribe => unsubscribe?.());
  };
}

/**
 * Resolves to the first accurate fresh fix, or to null after FIX_TIMEOUT_MS.
 * An inaccurate fix is accepted when no better one follows it soon.
 */
export function waitForFreshFix(
  location: LocationService,
  signal?: AbortSignal,
): Promise<LocationFix | null> {
  return new Promise(resolve => {
    let latestFix: LocationFix | null = null;
    const timers = [setTimeout(finishWait, FIX_TIMEOUT_MS)];
    const unsubscribe = watchFreshFixes(location, fix => {
      latestFix = fix;
      if (fix.accuracyM <= MAX_ACCURACY_M) {
        finishWait();
      } else {
        timers.push(setTimeout(finishIfFresh, REFINEMENT_TIMEOUT_MS));
      }
    });
    signal?.addEventListener('abort', finishWait);

    function finishIfFresh(): void {
      if (latestFix && isFreshFix(latestFix)) {
        finishWait();
      }
    }

    function finishWait(): void {
      timers.forEach(clearTimeout);
      unsubscribe();
      resolve(latestFix && isFreshFix(latestFix) ? latestFix : null);
    }
  });
}
