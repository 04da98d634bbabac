import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import {
  LAST_CAMERA_KEY,
  lastCameraSchema,
  type MapServices,
} from '@/application/map/map-services';
import { subscribeToSignOut } from '@/application/account/subscribe-to-sign-out';
import { loadDraftStore } from '@/database/load-draft-store';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { loadViewedParcelCache } from '@/database/map/viewed-parcel-cache';
import { createEmptyDraft, measureDraftSchema } from '@/domain/drawing/measure-draft';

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
    loadDraftStore(base, {
      key: 'device/measure-drafts',
      schema: measureDraftSchema,
      defaultState: createEmptyDraft(),
    }),
  ]);

  // Search lists the viewed parcels, which the next account must not see.
  subscribeToSignOut(base.session, () => {
    viewedParcels.clearParcels().catch(base.crashReporter.reportError);
  });
  base.accountErasureHandlers.add(async () => {
    await viewedParcels.clearParcels();
    await lastCamera.updateState(() => null);
  });

  return { lastCamera, viewedParcels, measureDraft };
}
