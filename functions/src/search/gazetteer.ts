import { readFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import type { Locality } from '@/domain/api/locality-endpoints';
import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import { findEntries } from './find-entries';
import { getGazetteerPath, type GazetteerEntry } from './gazetteer-file';
import type { LocalitySource } from './locality-source';
import { createNameIndex, type NameIndex } from './name-index';
import { createProximityIndex } from './proximity-index';

interface CountryIndexes {
  nameIndex: NameIndex;
  findNearestEntry: ReturnType<typeof createProximityIndex>;
  findNearestTown: ReturnType<typeof createProximityIndex>;
}

const MAX_RESULT_COUNT = 20;
const MIN_TOWN_POPULATION = 10_000;
const MAX_TOWN_DISTANCE_M = 60_000;
const MAX_LOCALITY_DISTANCE_M = 25_000;

export async function readGazetteerEntries(
  assetDirectory: string,
  countryCode: CountryCode,
): Promise<GazetteerEntry[]> {
  return JSON.parse(await readFile(getGazetteerPath(assetDirectory, countryCode), 'utf8'));
}

function createIndexes(entries: GazetteerEntry[]): CountryIndexes {
  return {
    nameIndex: createNameIndex(entries),
    findNearestEntry: createProximityIndex(entries),
    findNearestTown: createProximityIndex(
      entries.filter(({ population }) => population >= MIN_TOWN_POPULATION),
    ),
  };
}

function convertToLocality({ name, region, lat, lon }: GazetteerEntry): Locality {
  return { kind: 'settlement', name, region, lat, lon };
}

/** Searches settlements. A country's entries are loaded and indexed on its first use. */
export function createGazetteer(
  loadEntries: (countryCode: CountryCode) => Promise<GazetteerEntry[]>,
): LocalitySource {
  // Indexing a country blocks the event loop, so no country is evicted.
  const indexes = new LRUCache<CountryCode, CountryIndexes>({
    max: COUNTRY_CODES.length,
    fetchMethod: async (countryCode) => createIndexes(await loadEntries(countryCode)),
  });

  return {
    async searchLocalities(text, countryCode) {
      const { nameIndex, findNearestTown } = await indexes.forceFetch(countryCode);
      const matches = findEntries(nameIndex, { text, countryCode }, nameIndex.findByPrefix);
      const entries = matches.slice(0, MAX_RESULT_COUNT);
      return entries.map((entry) => {
        const hasDuplicateName = entries.some(
          (other) => other !== entry && other.name === entry.name,
        );
        const needsTown = hasDuplicateName || entry.population < MIN_TOWN_POPULATION;
        const town = needsTown
          ? findNearestTown(entry, MAX_TOWN_DISTANCE_M, ({ name }) => name !== entry.name)
          : undefined;
        return { ...convertToLocality(entry), nearbyTown: town?.name };
      });
    },
    async findLocalitiesByName(text, countryCode) {
      const { nameIndex } = await indexes.forceFetch(countryCode);
      const entries = findEntries(nameIndex, { text, countryCode }, nameIndex.findByName);
      return entries.map(convertToLocality);
    },
    async findNearestLocality(point, countryCode) {
      const { findNearestEntry } = await indexes.forceFetch(countryCode);
      const entry = findNearestEntry(point, MAX_LOCALITY_DISTANCE_M);
      return entry ? convertToLocality(entry) : null;
    },
  };
}
