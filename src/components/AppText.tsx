import {Text, type TextProps} from 'react-native';
import {typography, type ColorToken, type TextVariant} from '../styles/theme';
import {useTheme} from '../styles/themeContext';

/** A larger title pushes the buttons of a dialog or sheet off a small screen. */
const TITLE_MAX_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontSizeMultiplier = variant === 'sheetTitle'
    ? TITLE_MAX_FONT_SCALE
    : undefined,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: isCentered ? 'center' : undefined},
        style,
      ]}
    />
  );
}
