import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {NameDialog} from '../../../components/NameDialog';
import {useDialogs} from '../../../hooks/useDialogs';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStartTracking} from '../../../hooks/useStartTracking';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {showErrorToast, showToast} from '../../../services/toast';
import type {LocalTrack} from '../../../services/tracking/localTracks';
import {spacing} from '../../../styles/theme';
import {formatDuration} from '../../../utils/formatting';
import {MAX_TRACK_NAME_LENGTH} from '../../../utils/tracking/recording';
import {MapPanelActions} from '../MapPanel';

/** Pause, Resume, Stop with its name prompt, and Discard. */
export function RecordingActions({track}: {track: LocalTrack}) {
  const navigation = useNavigation();
  const {recorder, sync, localTracks} = useWorkspace().tracking;
  const {confirmAction} = useDialogs();
  const {formatDistance} = useFormatters();
  const resume = useStartTracking();
  const [isNaming, setIsNaming] = useState(false);
  const {state, pauseReason, distanceM, elapsedMs} = track.recording;
  const summary = `${formatDistance(distanceM)} in ${formatDuration(elapsedMs / 1000)}`;

  async function confirmDiscard(title: string, message: string) {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep track',
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.discardTrack();
      sync.uploadTracks();
    }
  }

  async function stopTrack() {
    await recorder.pauseTrack();
    if (localTracks.getActiveTrack()?.recording.pointCount) {
      setIsNaming(true);
    } else {
      await confirmDiscard(
        'Nothing to save',
        'No position has been recorded yet.',
      );
    }
  }

  async function saveTrack(name: string) {
    await recorder.saveTrack(name);
    sync.uploadTracks();
    showToast('Track saved');
    navigation.navigate('TrackDetail', {trackId: track.id});
  }

  return (
    <>
      <MapPanelActions>
        {state === 'recording' ? (
          <Button
            label="Pause"
            icon="pause"
            variant="outline"
            onPress={() => recorder.pauseTrack().catch(showErrorToast)}
            shape="compact"
            style={styles.button}
          />
        ) : (
          <Button
            label="Resume"
            icon="play-arrow"
            variant="outline"
            isDisabled={pauseReason === 'full' || resume.isPending}
            onPress={() => resume.mutate()}
            shape="compact"
            style={styles.button}
          />
        )}
        <Button
          label="Stop"
          icon="stop"
          onPress={() => stopTrack().catch(showErrorToast)}
          shape="compact"
          style={styles.button}
        />
      </MapPanelActions>
      {state === 'paused' && (
        <Button
          label="Discard track"
          icon="delete-outline"
          variant="text"
          shape="pill"
          style={styles.discardButton}
          onPress={() =>
            confirmDiscard(
              'Discard this track?',
              `Your route of ${summary} will be lost.`,
            ).catch(showErrorToast)
          }
        />
      )}
      {isNaming && (
        <NameDialog
          title="Save track"
          message={summary}
          initialName={track.name}
          maxLength={MAX_TRACK_NAME_LENGTH}
          submitName={saveTrack}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
  discardButton: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
  },
});
