import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import {
  LAST_CAMERA_KEY,
  lastCameraSchema,
  type MapServices,
} from '@/application/map/map-services';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { loadViewedParcelCache } from '@/database/map/viewed-parcel-cache';
import { createEmptyDraft, measureDraftSchema } from '@/domain/map/measure-draft';

export async function createMapServices(
  base: CoreServices & AccountServices,
): Promise<MapServices> {
  const [lastCamera, viewedParcels, measureDraft] = await Promise.all([
    loadPersistedStore(base, {
      key: LAST_CAMERA_KEY,
      schema: lastCameraSchema,
      defaultState: null,
    }),
    loadViewedParcelCache(base),
    loadPersistedStore(base, {
      key: 'device/measure-draft',
      schema: measureDraftSchema,
      defaultState: createEmptyDraft(),
    }),
  ]);

  base.accountErasureHandlers.add(async () => {
    await viewedParcels.clearParcels();
    await measureDraft.updateState(createEmptyDraft);
    await lastCamera.updateState(() => null);
  });

  return { lastCamera, viewedParcels, measureDraft };
}
