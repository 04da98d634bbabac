import path from 'node:path';
import type { CountryCode } from '@/domain/country/country-code';
import type { LatLon } from '@/domain/geometry/geometry-types';

/** A gazetteer file is a JSON array of one country's entries. */
export interface GazetteerEntry extends LatLon {
  name: string;
  alternateNames: string[];
  population: number;
  region?: string;
  /** The state or nation that contains `region`. */
  parentRegion?: string;
}

export function getGazetteerPath(assetDirectory: string, countryCode: CountryCode): string {
  return path.join(assetDirectory, 'gazetteer', `${countryCode}.json`);
}
