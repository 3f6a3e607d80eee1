import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  type ColorToken,
} from '../styles/theme';
import {createThemedStyles, useTheme} from '../styles/themeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text';

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'onPrimary',
  text: 'primary',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** A block fills its row; a pill fits its label; compact buttons share one row at every text size. */
  shape?: 'block' | 'pill' | 'compact';
  icon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], styles[variant], style]}>
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={shape === 'block' ? 0 : BAR_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: {flexShrink: 1},
  block: {minHeight: sizes.control, borderRadius: radius.card},
  pill: {minHeight: sizes.touchTarget, borderRadius: radius.pill},
  compact: {
    minWidth: 76,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
  primary: {backgroundColor: colors.primary},
  outline: {borderWidth: 1, borderColor: colors.inputBorder},
  danger: {backgroundColor: colors.errorText},
  text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
}));
