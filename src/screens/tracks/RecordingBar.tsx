import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {useMapState} from '../../hooks/useMap';
import {
  useActiveTrack,
  useDurationSec,
  useRecorderState,
  useShowRecording,
} from '../../hooks/useRecording';
import {useIsSketching} from '../../hooks/useSketch';
import {BAR_MAX_FONT_SCALE, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {formatDuration} from '../../utils/formatting';
import type {Recording} from '../../utils/tracking/recording';
import {RecordingStateLabel} from './RecordingStateLabel';

interface VisibleBarProps {
  recording: Recording;
  onPress(): void;
}

function VisibleBar({recording, onPress}: VisibleBarProps) {
  const styles = useStyles();
  const {formatDistance} = useFormatters();
  const durationSec = useDurationSec(recording);
  const {hasWriteFailed} = useRecorderState();
  const isRecording = recording.state === 'recording';
  let detail = `${formatDistance(recording.distanceM)} · ${formatDuration(durationSec)}`;
  if (hasWriteFailed) {
    detail = 'Not being saved';
  } else if (recording.pauseReason === 'permission') {
    detail = 'Location was turned off';
  }
  return (
    <PressableSurface
      aria-label={`${isRecording ? 'Recording' : 'Paused'}, ${detail}. Show track`}
      onPress={onPress}
      style={[styles.bar, isRecording ? styles.recording : styles.paused]}>
      <RecordingStateLabel recording={recording} />
      <AppText
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.detail}>
        {detail}
      </AppText>
      <Icon name="expand-less" color="textSecondary" />
    </PressableSurface>
  );
}

/** Shows the active track above the tab bar, unless its panel is on screen. */
export function RecordingBar({isMapTab}: {isMapTab: boolean}) {
  const track = useActiveTrack();
  const isPanelUncovered = useMapState(
    state => state.isRecordingPanelOpen && state.sheet === null,
  );
  const isSketching = useIsSketching();
  const showRecording = useShowRecording();
  const {chooseOption} = useDialogs();

  function handlePress() {
    if (isMapTab && isSketching) {
      chooseOption({
        title: 'Finish drawing first',
        message: 'Save or close your drawing to get back to the track.',
        options: [],
        cancelLabel: 'OK',
      });
    } else {
      showRecording();
    }
  }

  return (
    track &&
    !(isMapTab && isPanelUncovered && !isSketching) && (
      <VisibleBar recording={track.recording} onPress={handlePress} />
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  recording: {backgroundColor: colors.errorSurface},
  paused: {backgroundColor: colors.warningSurface},
  detail: {flex: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
}));
