import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import type { GazetteerEntry } from '../../functions/src/search/gazetteer-file';

export interface Settlement {
  countryCode: CountryCode;
  entry: GazetteerEntry;
}

/** GeoNames lists Åland and overseas France under their own codes. */
export const COUNTRIES_BY_GEONAMES_CODE = new Map<string, CountryCode>([
  ...COUNTRY_CODES.map((code) => [code, code] as const),
  ...['GF', 'GP', 'MQ', 'RE', 'YT'].map((code) => [code, 'FR'] as const),
  ['AX', 'FI'],
]);
/** Historical, abandoned and destroyed settlements. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];
/** The scripts of the app's languages. Lower-case names are transliterations; upper-case ones are codes. */
const ALTERNATE_NAME_PATTERN = /^(?=\p{Lu}.*\p{Ll})[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}]/u;

/**
 * Reads the settlements of a tab-separated GeoNames dump. Regions come from the dump's own ADM1 and
 * ADM2 rows, which a country dump has and `cities500` lacks.
 */
export async function readGeonamesDump(dumpPath: string): Promise<Settlement[]> {
  const regionNames = new Map<string, string>();
  const settlements: (Settlement & { admin1Key: string; admin2Key: string })[] = [];

  for await (const line of createInterface({ input: createReadStream(dumpPath) })) {
    const [
      ,
      name,
      ,
      alternateNames,
      lat,
      lon,
      featureClass,
      featureCode,
      geonamesCode,
      ,
      admin1,
      admin2,
      ,
      ,
      population,
    ] = line.split('\t');
    const countryCode = COUNTRIES_BY_GEONAMES_CODE.get(geonamesCode);
    if (!countryCode) {
      continue;
    }
    const admin1Key = `${geonamesCode}.${admin1}`;
    const admin2Key = `${admin1Key}.${admin2}`;
    if (featureCode === 'ADM1' || featureCode === 'ADM2') {
      regionNames.set(featureCode === 'ADM1' ? admin1Key : admin2Key, name);
    } else if (featureClass === 'P' && !EXCLUDED_FEATURE_CODES.includes(featureCode)) {
      const entry = {
        name,
        alternateNames: alternateNames
          .split(',')
          .filter((alternateName) => ALTERNATE_NAME_PATTERN.test(alternateName)),
        lat: Number(lat),
        lon: Number(lon),
        population: Number(population),
      };
      settlements.push({ countryCode, entry, admin1Key, admin2Key });
    }
  }

  return settlements.map(({ countryCode, entry, admin1Key, admin2Key }) => {
    const [region, parentRegion] = [admin2Key, admin1Key].flatMap(
      (key) => regionNames.get(key) ?? [],
    );
    return { countryCode, entry: { ...entry, region, parentRegion } };
  });
}
