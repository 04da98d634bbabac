import type { Locality } from '@/domain/api/locality-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Requester } from '../upstream/requester';

export interface LocalitySource {
  /** The postcode in `text`, or else the localities that match it, best match first. */
  searchLocalities(
    text: string,
    countryCode: CountryCode,
    requester?: Requester,
  ): Promise<Locality[]>;
  /** Makes no request. Like `searchLocalities`, for a complete name. */
  findLocalitiesByName(text: string, countryCode: CountryCode): Promise<Locality[]>;
  /** Makes no request. Resolves to null when no locality is within range. */
  findNearestLocality(point: LatLon, countryCode: CountryCode): Promise<Locality | null>;
}
