import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import { keepAwakeWhileDownloading } from '@/application/offline/keep-awake-while-downloading';
import type { OfflineServices } from '@/application/offline/offline-services';
import { startOfflinePacks } from '@/application/offline/start-offline-packs';
import type { Adapters } from '@/application/services';
import { createPackRepository } from '@/database/offline-pack-repository';

export async function createOfflineServices(
  base: CoreServices & AccountServices & Pick<Adapters, 'keepAwake' | 'streetTileScale'>,
): Promise<OfflineServices> {
  const offlinePacks = await startOfflinePacks(base, createPackRepository(base));
  keepAwakeWhileDownloading(offlinePacks, base.keepAwake);
  return { offlinePacks };
}
