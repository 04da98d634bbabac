import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import type { FieldServices } from '@/application/field/field-services';
import {
  DEFAULT_GUIDANCE_SETTINGS,
  guidanceSettingsSchema,
} from '@/application/field/guidance-settings';
import { loadDraftStore } from '@/database/load-draft-store';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { createPhotoTarget } from '@/database/photo-target';
import { EMPTY_WALK, walkSchema } from '@/domain/navigation/walk';

export async function createFieldServices(
  base: CoreServices & Pick<AccountServices, 'session' | 'accountErasureHandlers'>,
): Promise<FieldServices> {
  const [guidanceSettings, walk] = await Promise.all([
    loadPersistedStore(base, {
      key: 'device/guidance-settings',
      schema: guidanceSettingsSchema,
      defaultState: DEFAULT_GUIDANCE_SETTINGS,
    }),
    loadDraftStore(base, { key: 'device/walks', schema: walkSchema, defaultState: EMPTY_WALK }),
  ]);
  return { guidanceSettings, walk, photoTarget: createPhotoTarget(base.keyValueStore) };
}
