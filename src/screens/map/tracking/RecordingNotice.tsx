import {Banner} from '../../../components/Banner';
import {LOCATION_UNAVAILABLE_TITLE} from '../../../hooks/useLocationPermission';
import {useRecorderState} from '../../../hooks/useRecording';
import type {WatchedPosition} from '../../../hooks/useWatchedPosition';
import type {PauseReason, Recording} from '../../../utils/tracking/recording';
import {MAX_ACCURACY_M} from '../../../utils/tracking/sampler';

const PAUSE_MESSAGES: Record<PauseReason, string | null> = {
  user: null,
  interrupted:
    'Recording stopped when Hedgerow closed. Your track so far is safe.',
  permission: 'Precise location was turned off. Your track so far is safe.',
  full: 'This track has reached its maximum length. Stop to save it, then start a new one.',
};

function getMessage(
  {pauseReason}: Recording,
  {fix, isUnavailable}: WatchedPosition,
): string | null {
  if (pauseReason) {
    return PAUSE_MESSAGES[pauseReason];
  }
  if (isUnavailable) {
    return `${LOCATION_UNAVAILABLE_TITLE}. Recording carries on when a GPS signal is found.`;
  }
  return fix && fix.accuracyM > MAX_ACCURACY_M
    ? 'The GPS signal is too weak to record. Move under open sky.'
    : null;
}

interface RecordingNoticeProps {
  recording: Recording;
  position: WatchedPosition;
}

/** Says why the track is not growing, unless the user paused it. */
export function RecordingNotice({recording, position}: RecordingNoticeProps) {
  const {hasWriteFailed} = useRecorderState();
  if (hasWriteFailed) {
    return (
      <Banner
        message="Your position can't be saved. Free up storage on this phone."
        icon="error-outline"
        tone="error"
      />
    );
  }
  const message = getMessage(recording, position);
  return (
    message !== null && (
      <Banner message={message} icon="warning-amber" tone="warning" />
    )
  );
}
