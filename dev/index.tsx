import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import type { Adapters } from '@/application/services';
import { AppRoot } from '@/composition/app-root';
import { createCoreAdapters } from '@/infrastructure/core/create-core-adapters';
import { createDevAccountAdapters } from './account/create-dev-account-adapters';
import { API_BASE_URL } from './backend-addresses';
import { loadBrowserAdapters } from './core/browser-adapters';
import { createDevExportAdapters } from './export/create-dev-export-adapters';
import { createDevFieldAdapters } from './field/create-dev-field-adapters';
import { createDevMapAdapters } from './map/create-dev-map-adapters';
import { DevMenu } from './menu/dev-menu';
import { createDevProjectAdapters } from './project/create-dev-project-adapters';

const crashReporter = { reportError: console.error };

async function loadAdapters(): Promise<Adapters> {
  const core = createCoreAdapters({
    apiBaseUrl: API_BASE_URL,
    crashReporter,
    ...(Platform.OS === 'web' ? await loadBrowserAdapters() : {}),
  });
  return {
    ...core,
    ...(await createDevAccountAdapters(core)),
    ...createDevProjectAdapters(),
    ...(await createDevMapAdapters(core)),
    ...(await createDevFieldAdapters(core)),
    ...(await createDevExportAdapters(core)),
  };
}

registerRootComponent(() => (
  <AppRoot loadAdapters={loadAdapters} crashReporter={crashReporter}>
    <DevMenu />
  </AppRoot>
));
