import {useHasActiveTrack, useShowRecording} from '../../../hooks/useRecording';
import {useStartTracking} from '../../../hooks/useStartTracking';
import {MapToolbarButton} from '../MapToolbar';

export function TrackButton() {
  const hasActiveTrack = useHasActiveTrack();
  const showRecording = useShowRecording();
  const start = useStartTracking();

  function handlePress() {
    if (hasActiveTrack) {
      showRecording();
    } else if (!start.isPending) {
      start.mutate();
    }
  }

  return (
    <MapToolbarButton
      label="Track"
      icon="directions-walk"
      isActive={hasActiveTrack}
      onPress={handlePress}
    />
  );
}
