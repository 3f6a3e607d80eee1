import {View} from 'react-native';
import {BAR_MAX_FONT_SCALE, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';
import {PressableSurface} from './PressableSurface';
import type {OptionListProps} from './SegmentedControl';

export function UnderlinedTabs<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.bar}>
      {options.map(option => (
        <PressableSurface
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.tab}>
          <AppText
            variant="bodyStrong"
            color={option.value === value ? 'accentText' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {option.label}
          </AppText>
          {option.value === value && <View style={styles.underline} />}
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
