import { z } from 'zod';
import { countryCodeSchema } from '@/domain/country/country-code';

export const recentSearchSchema = z.object({ text: z.string(), countryCode: countryCodeSchema });
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Kept on this device only. A null `uid` is the guest. */
export interface RecentSearchRepository {
  /** Newest first. */
  listSearches(uid: string | null): Promise<RecentSearch[]>;
  addSearch(uid: string | null, search: RecentSearch): Promise<void>;
  clearSearches(uid: string | null): Promise<void>;
}

export interface SearchServices {
  recentSearches: RecentSearchRepository;
}
