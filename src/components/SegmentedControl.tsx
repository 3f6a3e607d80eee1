import {View} from 'react-native';
import {BAR_MAX_FONT_SCALE, radius, sizes, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';
import {PressableSurface} from './PressableSurface';

export interface OptionListProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}>
      {options.map(option => (
        <PressableSurface
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={spacing.xs}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}>
          <AppText
            variant="bodyStrong"
            color={option.value === value ? 'onPrimary' : 'text'}
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.label}>
            {option.label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
  },
  selected: {backgroundColor: colors.primary},
  label: {fontSize: 15},
}));
