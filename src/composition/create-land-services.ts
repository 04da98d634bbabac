import type { CoreServices } from '@/application/core/core-services';
import { startLandDataBackfill, type BackfillContext } from '@/application/land/land-data-backfill';
import type { LandServices } from '@/application/land/land-services';
import { createLandDataUpgradeMarker } from '@/database/land-data-upgrade-marker';
import { createPendingItemSet } from '@/database/pending-item-set';

export function createLandServices(
  base: BackfillContext & Pick<CoreServices, 'keyValueStore'>,
): LandServices {
  const pendingItems = createPendingItemSet(base.keyValueStore, 'land-data');
  const upgradeMarker = createLandDataUpgradeMarker(base.keyValueStore);
  return { landDataBackfill: startLandDataBackfill(base, { pendingItems, upgradeMarker }) };
}
