import { startAccountTasks } from '@/application/account/start-account-tasks';
import type { Adapters, Services } from '@/application/services';
import { LAYER_SETTINGS_STORE } from '@/database/device-stores';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { upgradeStorageFormat } from '@/database/storage-format';
import { createAccountServices } from './create-account-services';
import { createChatServices } from './create-chat-services';
import { createCoreServices } from './create-core-services';
import { createFieldServices } from './create-field-services';
import { createLandServices } from './create-land-services';
import { createMapServices } from './create-map-services';
import { createOfflineServices } from './create-offline-services';
import { createPlanServices } from './create-plan-services';
import { createProjectServices } from './create-project-services';

/** Builds each feature's services on those before it. It reads local storage and awaits no request. */
export async function createServices(
  adapters: Adapters,
  shutdownSignal: AbortSignal,
): Promise<Services> {
  await upgradeStorageFormat(adapters);
  const withCore = { ...adapters, ...(await createCoreServices(adapters, shutdownSignal)) };
  const withAccount = { ...withCore, ...(await createAccountServices(withCore)) };
  const withProjects = { ...withAccount, ...(await createProjectServices(withAccount)) };
  const withOffline = { ...withProjects, ...(await createOfflineServices(withProjects)) };
  const [layerSettings, mapServices, fieldServices] = await Promise.all([
    loadPersistedStore(withCore, LAYER_SETTINGS_STORE),
    createMapServices(withOffline),
    createFieldServices(withOffline),
  ]);
  const services = {
    ...withOffline,
    layerSettings,
    ...mapServices,
    ...fieldServices,
    ...createChatServices(withAccount),
    ...createLandServices(withProjects),
    ...createPlanServices(withProjects),
  };
  // A resumed account deletion needs the erasure handlers of every feature.
  startAccountTasks(services);
  return services;
}
