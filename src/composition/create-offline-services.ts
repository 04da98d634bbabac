import type { CoreServices } from '@/application/core/core-services';
import type { OfflineServices } from '@/application/offline/offline-services';

export async function createOfflineServices(base: CoreServices): Promise<OfflineServices> {
  return {};
}
