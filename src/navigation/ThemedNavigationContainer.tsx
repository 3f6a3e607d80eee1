import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTheme} from '../styles/themeContext';

export function ThemedNavigationContainer({children}: {children: ReactNode}) {
  const {colors, isDark} = useTheme();
  const theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.errorText,
    },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
