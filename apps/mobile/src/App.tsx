import { I18nProvider } from '@lingui/react';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { AppRuntime } from './runtime/AppRuntime';
import { RuntimeContext } from './runtime/hooks';
import type { AppServices } from './runtime/services';
import { BackgroundTasks } from './shell/BackgroundTasks';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { LaunchFailure } from './shell/LaunchFailure';
import { NoticeSnackbar } from './shell/NoticeSnackbar';
import { DARK_THEME, LIGHT_THEME } from './ui';
import { FONT_SOURCES } from './ui/fonts';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // Undefined while the runtime starts, and null after it has failed to.
  const [runtime, setRuntime] = useState<AppRuntime | null>();

  const startRuntime = useCallback(() => {
    AppRuntime.create(services).then(setRuntime, (error: unknown) => {
      services.monitoring.reportError(error);
      setRuntime(null);
    });
  }, [services]);
  useEffect(startRuntime, [startRuntime]);

  // The native splash screen stays until the first view is rendered.
  if (runtime === undefined || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              {runtime ? (
                <>
                  <AppNavigation />
                  <ErrorBoundary isHeadless onError={(error) => services.monitoring.reportError(error)}>
                    <BackgroundTasks />
                  </ErrorBoundary>
                  <NoticeSnackbar />
                </>
              ) : (
                <LaunchFailure services={services} onRetry={startRuntime} />
              )}
            </PaperProvider>
          </RuntimeContext>
        </I18nProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
