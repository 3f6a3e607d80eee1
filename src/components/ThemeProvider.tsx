import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {usePreferences} from '../hooks/usePreferences';
import {darkTheme, lightTheme} from '../styles/theme';
import {ThemeContext} from '../styles/themeContext';

export function ThemeProvider({children}: {children: ReactNode}) {
  const systemScheme = useColorScheme();
  const [{theme}] = usePreferences();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
