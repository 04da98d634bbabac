import type { LandDataBackfill } from './land-data-backfill';

export interface LandServices {
  landDataBackfill: LandDataBackfill;
}
