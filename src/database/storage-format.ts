import type { CoreAdapters } from '@/application/core/core-services';

export async function upgradeStorageFormat(adapters: CoreAdapters): Promise<void> {}
