import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ToastHost } from './src/components/feedback/ToastHost';
import { ThemeProvider } from './src/components/providers/ThemeProvider';
import { SessionManagerContext } from './src/hooks/useSession';
import './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';
import { PlatformContext } from './src/platform/platform-context';
import { CrashScreen } from './src/screens/startup/CrashScreen';
import { createRuntime, monitorDeviceState } from './src/services/runtime/runtime';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactElement {
  const [runtime] = useState(() => createRuntime(platform));
  useEffect(() => monitorDeviceState(platform), [platform]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <SessionManagerContext value={runtime.sessionManager}>
              <PersistQueryClientProvider
                client={runtime.queryClient}
                persistOptions={runtime.offlineCacheOptions}
              >
                <StoreProvider store={runtime.store}>
                  <PersistGate persistor={runtime.persistor}>
                    <ThemeProvider>
                      <ErrorBoundary
                        FallbackComponent={CrashScreen}
                        onError={error => platform.reportError(error)}
                      >
                        <RootNavigator />
                      </ErrorBoundary>
                      <ToastHost />
                    </ThemeProvider>
                  </PersistGate>
                </StoreProvider>
              </PersistQueryClientProvider>
            </SessionManagerContext>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
