import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLocationPermission} from '../../../hooks/useLocationPermission';
import {
  useWatchedPosition,
  type WatchedPosition,
} from '../../../hooks/useWatchedPosition';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  shadows,
  spacing,
} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';
import {MAX_ACCURACY_M} from '../../../utils/tracking/sampler';

/** Returns "±4 m", or what stands in for it. Null before the first fix. */
export function useAccuracyText({fix, isUnavailable}: WatchedPosition) {
  const {formatDistance} = useFormatters();
  if (useLocationPermission() === 'approximate') {
    return 'Approximate location';
  }
  if (isUnavailable) {
    return 'No GPS signal';
  }
  return fix && `±${formatDistance(fix.accuracyM)}`;
}

export function AccuracyPill() {
  const styles = useStyles();
  const position = useWatchedPosition({isEnabled: useIsFocused()});
  const text = useAccuracyText(position);
  const {fix, isUnavailable} = position;
  const isAccurate = !isUnavailable && !!fix && fix.accuracyM <= MAX_ACCURACY_M;
  return (
    text !== null && (
      <View
        accessible
        aria-label={`Location accuracy: ${text}`}
        style={styles.pill}>
        <Icon
          name={isAccurate ? 'gps-fixed' : 'gps-not-fixed'}
          size={16}
          color={isAccurate ? 'accentText' : 'warningText'}
        />
        <AppText
          variant="labelStrong"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.text}>
          {text}
        </AppText>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  text: {flexShrink: 1},
}));
