import type { CoreServices } from '@/application/core/core-services';
import { startLandDataBackfill, type BackfillContext } from '@/application/land/land-data-backfill';
import type { LandServices } from '@/application/land/land-services';
import { createBackfillStorage } from '@/database/backfill-storage';

export function createLandServices(
  base: BackfillContext & Pick<CoreServices, 'keyValueStore'>,
): LandServices {
  const storage = createBackfillStorage(base.keyValueStore);
  return { landDataBackfill: startLandDataBackfill(base, storage) };
}
