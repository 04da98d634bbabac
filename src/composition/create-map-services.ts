import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import {
  LAST_CAMERA_KEY,
  lastCameraSchema,
  type MapServices,
} from '@/application/map/map-services';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { loadMeasureDraftStore } from '@/database/map/measure-draft-store';
import { loadViewedParcelCache } from '@/database/map/viewed-parcel-cache';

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
    loadMeasureDraftStore(base),
  ]);

  // Search lists the viewed parcels, which the next account must not see.
  base.session.subscribe(({ account }, { account: previousAccount }) => {
    if (previousAccount && previousAccount.uid !== account?.uid) {
      viewedParcels.clearParcels().catch(base.crashReporter.reportError);
    }
  });
  base.accountErasureHandlers.add(async () => {
    await viewedParcels.clearParcels();
    await lastCamera.updateState(() => null);
  });

  return { lastCamera, viewedParcels, measureDraft };
}
