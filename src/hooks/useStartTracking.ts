import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '../services/toast';
import {useDialogs} from './useDialogs';
import {useFormatters} from './useFormatters';
import {useLocationAccess} from './useLocationPermission';
import {useShowRecording} from './useRecording';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Returns a function that explains "always" and then asks for it, once per user. */
function useAlwaysPermissionOffer(): () => Promise<void> {
  const {location} = useDevice();
  const {settingsStore} = useWorkspace().tracking;
  const {confirmAction} = useDialogs();
  return async () => {
    if (
      settingsStore.getState().hasOfferedAlwaysPermission ||
      !(await location.canRequestAlwaysPermission())
    ) {
      return;
    }
    settingsStore.setState({hasOfferedAlwaysPermission: true});
    const isAccepted = await confirmAction({
      title: 'Keep recording in your pocket',
      message:
        'Allow location all the time, and your track carries on even if your phone closes Hedgerow. In the background, your location is used only while you record.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await location.requestAlwaysPermission();
    }
  };
}

/**
 * Starts a track, or resumes the paused one, once the user allows precise location.
 * It waits for no fix: Android refuses to start the task from the background.
 */
export function useStartTracking() {
  const {recorder, localTracks} = useWorkspace().tracking;
  const {requestAccess} = useLocationAccess();
  const offerAlwaysPermission = useAlwaysPermissionOffer();
  const showRecording = useShowRecording();
  const {formatDateTime} = useFormatters();
  return useMutation({
    async mutationFn() {
      if (!(await requestAccess({isPreciseRequired: true}))) {
        return;
      }
      if (localTracks.getActiveTrack()) {
        await recorder.resumeTrack();
      } else {
        await recorder.startTrack(`Track ${formatDateTime(Date.now())}`);
      }
      showRecording();
      offerAlwaysPermission().catch(showErrorToast);
    },
    onError: error => showErrorToast(error),
  });
}
