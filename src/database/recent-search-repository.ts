import { z } from 'zod';
import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { CoreAdapters } from '@/application/core/core-services';
import {
  recentSearchSchema,
  type RecentSearch,
  type RecentSearchRepository,
} from '@/application/search/search-services';
import { parseStoredJson } from './stored-json';

const MAX_SEARCH_COUNT = 6;

function getStorageKey(uid: string | null): string {
  return `${uid === null ? 'device/' : getAccountKeyPrefix(uid)}recent-searches`;
}

export function createRecentSearchRepository({
  keyValueStore,
  crashReporter,
}: Pick<CoreAdapters, 'keyValueStore' | 'crashReporter'>): RecentSearchRepository {
  /** A corrupt list is reported and read as empty, so that the next search replaces it. */
  async function listSearches(uid: string | null): Promise<RecentSearch[]> {
    const json = await keyValueStore.getItem(getStorageKey(uid));
    try {
      return parseStoredJson(z.array(recentSearchSchema), json ?? '[]', getStorageKey(uid));
    } catch (error) {
      crashReporter.reportError(error);
      return [];
    }
  }

  return {
    listSearches,
    async addSearch(uid, search) {
      const otherSearches = (await listSearches(uid)).filter(
        ({ text, countryCode }) =>
          countryCode !== search.countryCode || text.toLowerCase() !== search.text.toLowerCase(),
      );
      const searches = [search, ...otherSearches].slice(0, MAX_SEARCH_COUNT);
      await keyValueStore.setItem(getStorageKey(uid), JSON.stringify(searches));
    },
    clearSearches: (uid) => keyValueStore.removeItems([getStorageKey(uid)]),
  };
}
