import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {useFormatters} from '../../hooks/useFormatters';
import {useMapState} from '../../hooks/useMap';
import {
  useActiveTrack,
  useDurationSec,
  useShowRecording,
} from '../../hooks/useRecording';
import {useSketchState} from '../../hooks/useSketch';
import {BAR_MAX_FONT_SCALE, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {formatDuration} from '../../utils/formatting';
import type {Recording} from '../../utils/tracking/recording';
import {RecordingStateLabel} from './RecordingStateLabel';

function VisibleBar({recording}: {recording: Recording}) {
  const styles = useStyles();
  const {formatDistance} = useFormatters();
  const showRecording = useShowRecording();
  const durationSec = useDurationSec(recording);
  const isRecording = recording.state === 'recording';
  const detail =
    recording.pauseReason === 'permission'
      ? 'Location was turned off'
      : `${formatDistance(recording.distanceM)} · ${formatDuration(durationSec)}`;
  return (
    <PressableSurface
      aria-label={`${isRecording ? 'Recording' : 'Paused'}, ${detail}. Show track`}
      onPress={showRecording}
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
  const isSketching = useSketchState(state => state.sketch !== null);
  return (
    track &&
    !(isMapTab && isPanelUncovered && !isSketching) && (
      <VisibleBar recording={track.recording} />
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
