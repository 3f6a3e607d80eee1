import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {BAR_MAX_FONT_SCALE, spacing} from '../../styles/theme';
import type {Recording} from '../../utils/tracking/recording';

export function RecordingStateLabel({recording}: {recording: Recording}) {
  const isRecording = recording.state === 'recording';
  return (
    <View style={styles.row}>
      <Icon
        name={isRecording ? 'fiber-manual-record' : 'pause-circle'}
        size={18}
        color={isRecording ? 'error' : 'warningText'}
      />
      <AppText
        aria-live="polite"
        variant="bodyStrong"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {isRecording ? 'Recording' : 'Paused'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
