import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { usePreferences } from '@/application/core/use-preferences';
import { ServicesContext } from '@/application/core/use-services';
import type { Services } from '@/application/services';
import { createTheme, ThemeContext } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { FailureScreen } from './failure-screens';

function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const { appearance } = useDeviceSettings();
  const { language } = usePreferences();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={createTheme(isDark, language)}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <ErrorBoundary
                  onError={(error) => services.crashReporter.reportError(error)}
                  fallbackRender={({ error, resetErrorBoundary }) => (
                    <FailureScreen error={error} onRetry={resetErrorBoundary} />
                  )}
                >
                  {children}
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
