import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {showErrorToast} from '../services/toast';
import {
  findActiveTrack,
  type LocalTrack,
} from '../services/tracking/localTracks';
import {UPLOAD_INTERVAL_MS} from '../services/tracking/trackSync';
import {getDurationMs, type Recording} from '../utils/tracking/recording';
import {useIsOnline} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Returns the track that is recording or paused. Re-renders on each fix. */
export function useActiveTrack(): LocalTrack | null {
  const {localTracks} = useWorkspace().tracking;
  return useStore(localTracks.store, ({tracks}) => findActiveTrack(tracks));
}

export function useHasActiveTrack(): boolean {
  const {localTracks} = useWorkspace().tracking;
  return useStore(
    localTracks.store,
    ({tracks}) => findActiveTrack(tracks) !== null,
  );
}

export function useRecorderState() {
  return useStore(useWorkspace().tracking.recorder.store);
}

/** Returns the duration without pauses, and re-renders each second while recording. */
export function useDurationSec(recording: Recording): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = recording.state === 'recording';
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return Math.floor(getDurationMs(recording, now) / 1000);
}

/** Returns a function that goes to the map and opens the recording panel. */
export function useShowRecording(): () => void {
  const navigation = useNavigation();
  const {mapStore} = useWorkspace();
  return () => {
    mapStore.setState({sheet: null, isRecordingPanelOpen: true});
    navigation.navigate('Tabs', {screen: 'MapTab'}, {pop: true});
  };
}

/** Recovers an interrupted recording and uploads tracks, for as long as the app is open. */
export function useTrackingLifecycle(): void {
  const {recorder, sync} = useWorkspace().tracking;
  const isOnline = useIsOnline();

  useEffect(() => {
    function handleForeground() {
      recorder.checkRecording().catch(showErrorToast);
      sync.uploadTracksIfDue();
    }
    recorder.loadRoute().catch(showErrorToast);
    // iOS also renders the app when it launches it in the background to deliver fixes.
    if (AppState.currentState !== 'background') {
      handleForeground();
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, [recorder, sync]);

  useEffect(() => {
    if (isOnline) {
      sync.uploadTracks();
      const timer = setInterval(() => sync.uploadTracks(), UPLOAD_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [sync, isOnline]);
}
