import type { CoreServices } from '@/application/core/core-services';
import { createDefaultPreferences } from '@/application/core/default-preferences';
import { DEFAULT_DEVICE_SETTINGS, deviceSettingsSchema } from '@/application/core/device-settings';
import { loadActiveLanguage } from '@/application/core/load-active-language';
import type { Adapters } from '@/application/services';
import { loadInstallationId } from '@/database/installation-id';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { preferencesSchema } from '@/domain/preferences';
import { createAxiosApiClient } from '@/infrastructure/http/axios-api-client';
import { createQueryClient } from './create-query-client';

export async function createCoreServices(
  adapters: Adapters,
  shutdownSignal: AbortSignal,
): Promise<CoreServices> {
  const [installationId, preferences, deviceSettings] = await Promise.all([
    loadInstallationId(adapters),
    loadPersistedStore(adapters, {
      key: 'device/preferences',
      schema: preferencesSchema,
      defaultState: createDefaultPreferences(adapters.deviceLocale),
    }),
    loadPersistedStore(adapters, {
      key: 'device/settings',
      schema: deviceSettingsSchema,
      defaultState: DEFAULT_DEVICE_SETTINGS,
    }),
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
