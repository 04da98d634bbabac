import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import type { OfflineServices } from '@/application/offline/offline-services';
import { startOfflinePacks } from '@/application/offline/start-offline-packs';
import { createPackRepository } from '@/database/offline-pack-repository';

export async function createOfflineServices(
  base: CoreServices & AccountServices,
): Promise<OfflineServices> {
  return { offlinePacks: await startOfflinePacks(base, createPackRepository(base)) };
}
