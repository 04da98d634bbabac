import type { Locality } from '@/domain/api/locality-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import type { LatLon } from '@/domain/geometry/geometry-types';

export interface LocalitySource {
  /** Localities and postcodes that match `text`, best match first. */
  searchLocalities(text: string, countryCode: CountryCode): Promise<Locality[]>;
  /** Makes no request. Resolves to null when no locality is within range. */
  findNearestLocality(point: LatLon, countryCode: CountryCode): Promise<Locality | null>;
}
