import {StatusBar} from 'expo-status-bar';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {useEffect, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {usePreferences} from '../hooks/usePreferences';
import {useDevice} from '../hooks/useRuntime';
import {darkTheme, lightTheme} from '../styles/theme';
import {ThemeContext} from '../styles/themeContext';

export function ThemeProvider({children}: {children: ReactNode}) {
  const systemScheme = useColorScheme();
  const [{theme}] = usePreferences();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const activeTheme = isDark ? darkTheme : lightTheme;
  const {setColorScheme} = useDevice();

  useEffect(() => {
    setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setColorScheme, theme]);

  // The root view shows during transitions and while a workspace opens.
  useEffect(() => {
    setBackgroundColorAsync(activeTheme.colors.background);
  }, [activeTheme]);

  return (
    <ThemeContext value={activeTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
