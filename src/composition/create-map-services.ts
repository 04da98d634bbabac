import type { AccountServices } from '@/application/account/account-services';
import type { CoreServices } from '@/application/core/core-services';
import type { MapServices } from '@/application/map/map-services';
import { subscribeToSignOut } from '@/application/account/subscribe-to-sign-out';
import type { SearchServices } from '@/application/search/search-services';
import { DRAWING_EDIT_STORE, MEASURE_DRAFT_STORE } from '@/database/device-stores';
import { loadDraftEntryStore, loadDraftStore } from '@/database/load-draft-store';
import { loadLastCameraStore } from '@/database/map/last-camera-store';
import { loadViewedParcelCache } from '@/database/map/viewed-parcel-cache';
import { createRecentSearchRepository } from '@/database/recent-search-repository';

export async function createMapServices(
  base: CoreServices & AccountServices,
): Promise<MapServices & SearchServices> {
  const [lastCamera, viewedParcels, measureDraft, drawingEdits] = await Promise.all([
    loadLastCameraStore(base),
    loadViewedParcelCache(base),
    loadDraftStore(base, MEASURE_DRAFT_STORE),
    loadDraftEntryStore(base, DRAWING_EDIT_STORE),
  ]);
  const recentSearches = createRecentSearchRepository(base);

  /** These belong to the device, including searches from before the sign-in, but show one user's work. */
  async function clearViewHistory(): Promise<void> {
    await Promise.all([
      lastCamera.updateState(() => null),
      viewedParcels.clearParcels(),
      recentSearches.clearSearches(null),
    ]);
  }
  subscribeToSignOut(base.session, () => {
    clearViewHistory().catch(base.crashReporter.reportError);
  });
  base.accountErasureHandlers.add(clearViewHistory);

  return { lastCamera, viewedParcels, measureDraft, drawingEdits, recentSearches };
}
