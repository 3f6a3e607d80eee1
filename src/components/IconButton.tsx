import {radius, shadows, sizes, type ColorToken} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** Floating buttons sit on the map. */
  variant?: 'plain' | 'muted' | 'floating';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon name={icon} color={color} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  muted: {backgroundColor: colors.surfaceMuted},
  floating: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
