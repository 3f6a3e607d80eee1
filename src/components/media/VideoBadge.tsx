import {StyleSheet, Text, View} from 'react-native';
import {overlayColors, radius, spacing, typography} from '../../styles/theme';
import {formatDuration} from '../../utils/formatting';
import {Icon} from '../Icon';

/** Marks a poster as a video, in its parent's bottom left corner. */
export function VideoBadge({durationSec}: {durationSec?: number | null}) {
  return (
    <View aria-hidden style={styles.badge}>
      <Icon name="play-arrow" size={18} fixedColor={overlayColors.foreground} />
      {typeof durationSec === 'number' && (
        <Text allowFontScaling={false} style={styles.duration}>
          {formatDuration(Math.round(durationSec))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: overlayColors.scrim,
    pointerEvents: 'none',
  },
  duration: {
    ...typography.labelStrong,
    paddingRight: spacing.xs + 2,
    color: overlayColors.foreground,
  },
});
