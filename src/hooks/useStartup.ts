import {EBGaramond_700Bold} from '@expo-google-fonts/eb-garamond/700Bold';
import iconFont from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Runtime} from '../services/runtime';
import {WORDMARK_FONT_FAMILY} from '../styles/theme';

/** Makes stale queries refetch on reconnect and on return to the foreground. */
function useQueryTriggers({networkStore}: Runtime): void {
  useEffect(() => {
    onlineManager.setOnline(networkStore.getState().isOnline);
    const unsubscribeNetwork = networkStore.subscribe(({isOnline}) =>
      onlineManager.setOnline(isOnline),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [networkStore]);
}

/** Loads fonts, preferences and the session, then hides the splash screen and returns true. */
export function useStartup(runtime: Runtime): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    [WORDMARK_FONT_FAMILY]: EBGaramond_700Bold,
    'MaterialIcons-Regular': iconFont,
  });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useQueryTriggers(runtime);

  useEffect(() => {
    Promise.all([
      runtime.restoreSession(),
      runtime.preferencesStore.hydration,
    ]).then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
