import {useKeepAwake} from 'expo-keep-awake';
import {View} from 'react-native';
import {radius} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Keeps the screen on while shown: iOS suspends compression and transfers when the phone locks. */
export function ProgressBar({accessibilityLabel, fraction}: ProgressBarProps) {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {height: '100%', backgroundColor: colors.accent},
}));
