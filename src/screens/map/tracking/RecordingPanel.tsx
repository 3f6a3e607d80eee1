import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {StatRow} from '../../../components/StatRow';
import {useBackButton} from '../../../hooks/useBackButton';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMapState} from '../../../hooks/useMap';
import {useActiveTrack, useDurationSec} from '../../../hooks/useRecording';
import {useWatchedPosition} from '../../../hooks/useWatchedPosition';
import {useWorkspace} from '../../../hooks/useWorkspace';
import type {LocalTrack} from '../../../services/tracking/localTracks';
import {BAR_MAX_FONT_SCALE, spacing} from '../../../styles/theme';
import {formatDuration} from '../../../utils/formatting';
import {RecordingStateLabel} from '../../tracks/RecordingStateLabel';
import {MapPanel, MapPanelContent} from '../MapPanel';
import {useAccuracyText} from './AccuracyPill';
import {RecordingActions} from './RecordingActions';
import {RecordingNotice} from './RecordingNotice';
import {useFollowCamera} from './useFollowCamera';

function OpenPanel({track}: {track: LocalTrack}) {
  const {mapStore} = useWorkspace();
  const {formatDistance} = useFormatters();
  const isFocused = useIsFocused();
  const isCovered = useMapState(state => state.sheet !== null);
  const followPosition = useFollowCamera();
  const position = useWatchedPosition({
    isEnabled: isFocused,
    onFix: followPosition,
  });
  const accuracyText = useAccuracyText(position);
  const {recording} = track;
  const durationSec = useDurationSec(recording);
  const hidePanel = () => mapStore.setState({isRecordingPanelOpen: false});
  useBackButton(isFocused && !isCovered, hidePanel);

  return (
    <MapPanel accessibilityLabel="Track recording">
      <View style={styles.header}>
        <RecordingStateLabel recording={recording} />
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.accuracy}>
          {accuracyText ??
            (recording.state === 'recording' && 'Waiting for GPS…')}
        </AppText>
        <IconButton
          icon="expand-more"
          accessibilityLabel="Show map tools"
          variant="muted"
          onPress={hidePanel}
        />
      </View>
      <MapPanelContent>
        <RecordingNotice recording={recording} position={position} />
        <StatRow
          variant="live"
          stats={[
            {label: 'Distance', value: formatDistance(recording.distanceM)},
            {label: 'Time', value: formatDuration(durationSec)},
          ]}
        />
      </MapPanelContent>
      <RecordingActions track={track} />
    </MapPanel>
  );
}

/** Replaces `children`, the map's usual controls, while the active track's panel is open. */
export function RecordingPanel({children}: {children: ReactNode}) {
  const track = useActiveTrack();
  const isOpen = useMapState(state => state.isRecordingPanelOpen);
  return track && isOpen ? <OpenPanel track={track} /> : children;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  accuracy: {flex: 1, textAlign: 'right'},
});
