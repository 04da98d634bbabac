import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { CoreAdapters } from '@/application/core/core-services';
import { createDefaultPreferences } from '@/application/core/default-preferences';
import type { Adapters, Services } from '@/application/services';
import { AppProviders } from '@/components/shell/app-providers';
import { StartupFailureScreen } from '@/components/shell/failure-screens';
import type { LanguagePack } from '@/i18n/language-pack';
import { FONT_ASSETS } from '@/ui/fonts';
import { createServices } from './create-services';
import { routeContext } from './route-context';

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
  | { status: 'failed'; error: unknown; languagePack?: LanguagePack };

void preventAutoHideAsync();

async function startApp(
  { loadAdapters, crashReporter }: AppRootProps,
  shutdownSignal: AbortSignal,
): Promise<StartupState> {
  let adapters: Adapters | undefined;
  try {
    // Without its fonts the app is still usable in the system font.
    const loadingFonts = loadAsync(FONT_ASSETS).catch(crashReporter.reportError);
    [adapters] = await Promise.all([loadAdapters(), loadingFonts]);
    return { status: 'ready', services: await createServices(adapters, shutdownSignal) };
  } catch (error) {
    crashReporter.reportError(error);
    const languagePack = await adapters
      ?.loadLanguagePack(createDefaultPreferences(adapters.deviceLocale).language)
      .catch(() => undefined);
    return { status: 'failed', error, languagePack };
  }
}

export function AppRoot({
  loadAdapters,
  crashReporter,
  children,
}: AppRootProps): ReactElement | null {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const shutdown = new AbortController();
    void startApp({ loadAdapters, crashReporter }, shutdown.signal)
      .then(setStartup)
      .finally(hideSplashScreen);
    return () => shutdown.abort();
  }, [loadAdapters, crashReporter, attemptCount]);

  switch (startup.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <StartupFailureScreen
          languagePack={startup.languagePack}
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
