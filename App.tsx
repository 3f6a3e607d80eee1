import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from './src/components/ThemeProvider';
import {ToastHost} from './src/components/ToastHost';
import {RuntimeContext} from './src/hooks/useRuntime';
import {useStartup} from './src/hooks/useStartup';
import {RootNavigator} from './src/navigation/RootNavigator';
import {CrashScreen} from './src/screens/auth/FailureScreen';
import {createQueryClient} from './src/services/api/queryCache';
import type {DeviceServices} from './src/services/device/types';
import {getRuntime} from './src/services/runtime';

export function App({services}: {services: DeviceServices}) {
  const runtime = getRuntime(services);
  const [signedOutQueryClient] = useState(createQueryClient);
  if (!useStartup(runtime)) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <QueryClientProvider client={signedOutQueryClient}>
                  <RootNavigator />
                </QueryClientProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
