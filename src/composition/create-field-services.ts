import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import type { FieldServices } from '@/application/field/field-services';
import { GUIDANCE_SETTINGS_STORE, WALK_STORE } from '@/database/device-stores';
import { loadDraftStore } from '@/database/load-draft-store';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { createPhotoTarget } from '@/database/photo-target';

export async function createFieldServices(
  base: CoreServices & Pick<AccountServices, 'session' | 'accountErasureHandlers'>,
): Promise<FieldServices> {
  const [guidanceSettings, walk] = await Promise.all([
    loadPersistedStore(base, GUIDANCE_SETTINGS_STORE),
    loadDraftStore(base, WALK_STORE),
  ]);
  return { guidanceSettings, walk, photoTarget: createPhotoTarget(base.keyValueStore) };
}
