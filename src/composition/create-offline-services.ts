import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import type { FieldAdapters } from '@/application/field/field-services';
import { keepAwakeWhileDownloading } from '@/application/offline/keep-awake-while-downloading';
import type { OfflineServices } from '@/application/offline/offline-services';
import { startOfflinePacks } from '@/application/offline/start-offline-packs';
import { createPackRepository } from '@/database/offline-pack-repository';

export async function createOfflineServices(
  base: CoreServices & AccountServices & Pick<FieldAdapters, 'keepAwake'>,
): Promise<OfflineServices> {
  const offlinePacks = await startOfflinePacks(base, createPackRepository(base));
  keepAwakeWhileDownloading(offlinePacks, base.keepAwake);
  return { offlinePacks };
}
