import type { Locality } from '@/domain/api/locality-endpoints';
import type { SearchQuery } from '@/domain/api/search-endpoints';
import { findCountriesNearPoint } from '@/domain/country/find-country';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import type { Requester } from '../upstream/requester';
import { extractPostcode } from './british-postcodes';
import { removeCountryName } from './country-names';
import type { LocalitySource } from './locality-source';

/** One way to read a text as a street near some position. */
export interface StreetArea {
  center: LatLon;
  /** Null for the map centre. */
  locality: Locality | null;
  /** The parts of the text that can name the street. */
  phrases: string[];
  /** The text was divided by a guess, as in "High | Street", so only a whole name confirms it. */
  needsWholeName: boolean;
}

type TextDivision = Pick<StreetArea, 'phrases' | 'needsWholeName'> & { localityText: string };

const MAX_LOCALITY_WORD_COUNT = 4;
const MAX_LOCALITY_AREA_COUNT = 3;
/** A city is wider than the area that is searched around its centre. */
const CITY_RADIUS_M = 30_000;

/** House numbers and postcodes are dropped: the street data cannot place them. */
function listParts(text: string): string[] {
  return text
    .replace(/\b\d{4,}\b/g, ',')
    .replace(/[^\s,]*\d[^\s,]*/g, '')
    .split(/[,;\n]/)
    .map((part) => part.trim())
    .filter((part) => /\p{L}{2}/u.test(part));
}

function listDivisions(parts: string[]): TextDivision[] {
  const townLastDivisions = parts.slice(1).map((_part, index) => ({
    phrases: parts.slice(0, index + 1),
    localityText: parts.slice(index + 1).join(','),
    needsWholeName: false,
  }));
  if (parts.length > 1) {
    const townFirstDivision = {
      phrases: parts.slice(1),
      localityText: parts[0],
      needsWholeName: true,
    };
    return [...townLastDivisions, townFirstDivision];
  }
  const words = parts[0].split(/\s+/);
  return words
    .slice(1)
    .map((_word, index) => ({
      phrases: [words.slice(0, index + 1).join(' ')],
      localityText: words.slice(index + 1).join(' '),
      needsWholeName: true,
    }))
    .slice(-MAX_LOCALITY_WORD_COUNT);
}

/** The areas in which to look for the street of `query`, most likely first. */
export async function listStreetAreas(
  localitySource: LocalitySource,
  { text, countryCode, mapCenter }: SearchQuery,
  requester?: Requester,
): Promise<StreetArea[]> {
  const { postcode, remainder } = extractPostcode(
    removeCountryName(text, countryCode),
    countryCode,
  );
  const phrases = listParts(remainder);
  if (phrases.length === 0) {
    return [];
  }
  if (postcode !== null) {
    const [locality] = await localitySource.searchLocalities(postcode, countryCode, requester);
    if (locality) {
      return [{ center: locality, locality, phrases, needsWholeName: false }];
    }
  }

  const localityAreas: StreetArea[] = [];
  for (const { localityText, ...division } of listDivisions(phrases)) {
    const localities = await localitySource.findLocalitiesByName(localityText, countryCode);
    localityAreas.push(
      ...localities.map((locality) => ({ center: locality, locality, ...division })),
    );
  }
  const isNearMap = ({ center }: StreetArea): boolean =>
    computeHaversineDistanceM(center, mapCenter) <= CITY_RADIUS_M;
  const areas = localityAreas
    .sort((first, second) => Number(isNearMap(second)) - Number(isNearMap(first)))
    .slice(0, MAX_LOCALITY_AREA_COUNT);

  const mapArea = { center: mapCenter, locality: null, phrases, needsWholeName: false };
  const mapAreas = findCountriesNearPoint(mapCenter).includes(countryCode) ? [mapArea] : [];
  if (areas.every(({ needsWholeName }) => needsWholeName)) {
    return [...mapAreas, ...areas];
  }
  return areas.some(isNearMap) ? [...areas, ...mapAreas] : areas;
}
