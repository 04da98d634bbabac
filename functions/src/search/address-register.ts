import type { SearchQuery } from '@/domain/api/search-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import { listGrids } from '@/domain/geodesy/grids';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Requester } from '../upstream/requester';
import type { UpstreamClient } from '../upstream/upstream-client';
import { listPlainWords, type AddressFields, type AddressMatch } from './address-source';
import { addressSources } from './address-sources';

export interface AddressRegister {
  /** The candidates of the country's register, with near misses. Rejects with `source-unavailable`. */
  findMatches(query: SearchQuery, requester?: Requester): Promise<(AddressFields & LatLon)[]>;
}

const MIN_TEXT_LENGTH = 3;

export function createAddressRegister(
  client: UpstreamClient,
  readGridFile: ReadGridFile,
): AddressRegister {
  async function locateMatch(
    match: AddressMatch,
    countryCode: CountryCode,
  ): Promise<AddressFields & LatLon> {
    if ('lat' in match) {
      return match;
    }
    const [{ epsgCode }] = listGrids(countryCode);
    const converter = await loadGridConverter(countryCode, epsgCode, readGridFile);
    return { ...match, ...converter.convertToWgs84(match) };
  }

  return {
    async findMatches({ text, countryCode, mapCenter }, requester) {
      const source = addressSources.find((candidate) => candidate.countryCode === countryCode);
      if (!source || listPlainWords(text).join('').length < MIN_TEXT_LENGTH) {
        return [];
      }
      for (const request of source.createRequests(text, mapCenter)) {
        const matches = await client.sendRequest(source, { ...request, requester }, (bytes) =>
          source.parseResponse(bytes.toString()),
        );
        if (matches.length > 0) {
          return Promise.all(matches.map((match) => locateMatch(match, countryCode)));
        }
      }
      return [];
    },
  };
}
