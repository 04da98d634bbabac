import type { CoreServices } from '@/application/core/core-services';
import { createDefaultPreferences } from '@/application/core/default-preferences';
import { loadActiveLanguage } from '@/application/core/load-active-language';
import type { Adapters } from '@/application/services';
import { DEVICE_SETTINGS_STORE, PREFERENCES_STORE } from '@/database/device-stores';
import { loadInstallationId } from '@/database/installation-id';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { createAxiosApiClient } from '@/infrastructure/http/axios-api-client';
import { createQueryClient } from './create-query-client';

export async function createCoreServices(
  adapters: Adapters,
  shutdownSignal: AbortSignal,
): Promise<CoreServices> {
  const [installationId, preferences, deviceSettings] = await Promise.all([
    loadInstallationId(adapters),
    loadPersistedStore(adapters, {
      ...PREFERENCES_STORE,
      defaultState: createDefaultPreferences(adapters.deviceLocale),
    }),
    loadPersistedStore(adapters, DEVICE_SETTINGS_STORE),
  ]);

  const { i18n, guide } = await loadActiveLanguage(adapters, preferences);

  const queryClient = createQueryClient(adapters, i18n);
  shutdownSignal.addEventListener('abort', () => queryClient.clear());

  const api = createAxiosApiClient({
    baseUrl: adapters.apiBaseUrl,
    installationId,
    crashReporter: adapters.crashReporter,
    getCredentials: () => adapters.authenticator.getCredentials(),
  });

  return {
    ...adapters,
    api,
    installationId,
    queryClient,
    i18n,
    guide,
    preferences,
    deviceSettings,
    shutdownSignal,
  };
}
