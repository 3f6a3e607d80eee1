import type {LocationFix} from '../../types/location';
import type {Runtime} from '../runtime';
import type {Tracking} from './openTracking';
import {readRecordingOwnerId} from './recordingOwner';

/**
 * Returns the tracks of the user who started the recording, whether or not
 * that user still has a session. Ends the task when it has no such user, or
 * when someone else has signed in on this phone.
 */
async function findOwnerTracking(runtime: Runtime): Promise<Tracking | null> {
  const ownerId = await readRecordingOwnerId();
  if (ownerId === null) {
    await runtime.device.location.stopTask();
    return null;
  }
  await runtime.sessions.restoreSession();
  const {tracking} = await runtime.getWorkspace(ownerId);
  const session = runtime.sessions.getSession();
  if (session && session.account.id !== ownerId) {
    await tracking.recorder.pauseTrack('interrupted');
    return null;
  }
  return tracking;
}

/** Connects the location task to the recorder. It needs no React tree. */
export function defineLocationTask(runtime: Runtime): void {
  const {location} = runtime.device;
  location.defineTask({
    async handleFixes(fixes: LocationFix[]) {
      const tracking = await findOwnerTracking(runtime);
      await tracking?.recorder.recordFixes(fixes);
      // Not awaited: a slow connection must not hold back the next fixes.
      tracking?.sync.uploadTracksIfDue();
    },
    async handleError() {
      // iOS also reports a brief loss of signal as an error.
      if ((await location.getPermission()) !== 'precise') {
        const tracking = await findOwnerTracking(runtime);
        await tracking?.recorder.pauseTrack('permission');
      }
    },
  });
}
