import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { CoreAdapters } from '@/application/core/core-services';
import type { Adapters, Services } from '@/application/services';
import { AppProviders } from '@/components/shell/app-providers';
import { StartupFailureScreen } from '@/components/shell/failure-screens';
import { readDeviceLocale } from '@/infrastructure/core/device-locale';
import { FONT_ASSETS } from '@/ui/fonts';
import { createServices } from './create-services';

interface AppRootProps {
  loadAdapters: () => Promise<Adapters>;
  /** Receives a start-up failure. */
  crashReporter: CoreAdapters['crashReporter'];
  /** Rendered above the routes, with access to the services. */
  children?: ReactNode;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

const routeContext = require.context('../app');

void preventAutoHideAsync();

export function AppRoot({
  loadAdapters,
  crashReporter,
  children,
}: AppRootProps): ReactElement | null {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const shutdown = new AbortController();
    Promise.all([loadAdapters(), loadAsync(FONT_ASSETS)])
      .then(([adapters]) => createServices(adapters, shutdown.signal))
      .then((services) => setStartup({ status: 'ready', services }))
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        setStartup({ status: 'failed', error });
      })
      .finally(hideSplashScreen);
    return () => shutdown.abort();
  }, [loadAdapters, crashReporter, attemptCount]);

  switch (startup.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <StartupFailureScreen
          deviceLocale={readDeviceLocale()}
          error={startup.error}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      );
    case 'ready':
      return (
        <AppProviders services={startup.services}>
          <ExpoRoot context={routeContext} />
          {children}
        </AppProviders>
      );
  }
}
