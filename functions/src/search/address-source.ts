import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors/app-error';
import type { GridPoint, LatLon } from '../../../src/domain/geometry/geometry-types';
import type { AddressCountryCode } from '../../../src/domain/search/search-capabilities';
import type { UpstreamRequest } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';

/** What a register says about an address, a street or a locality. */
export interface AddressFields {
  label: string;
  /** In a village without streets, the village. Absent for a municipality. */
  street?: string;
  /** With its letter or other suffix. */
  houseNumber?: string;
  postcode?: string | null;
  /** The names that can stand for the town: post town, municipality, former municipality. */
  towns: (string | null | undefined)[];
  /** Larger areas, which a text may name as well as the town but not instead of it. */
  regions?: string | null;
  /** The address's parcel. */
  inspireId?: string;
}
export type AddressMatch = AddressFields & (LatLon | GridPoint);

export interface AddressSource extends UpstreamSource {
  countryCode: AddressCountryCode;
  /** Alternatives, sent in order until one has a match. None for text that the service refuses. */
  createRequests(text: string, mapCenter: LatLon): UpstreamRequest[];
  /**
   * Pure. A grid point is in the country's first grid. Throws `source-unavailable` for an error
   * report or a malformed body.
   */
  parseResponse(body: string): AddressMatch[];
}

interface AddressSourceDefinition<Response> extends Omit<AddressSource, 'parseResponse'> {
  responseSchema: z.ZodType<Response>;
  readMatches(response: Response): AddressMatch[];
}

export const REQUESTED_MATCH_COUNT = 10;

export function defineAddressSource<Response>({
  responseSchema,
  readMatches,
  ...source
}: AddressSourceDefinition<Response>): AddressSource {
  return {
    ...source,
    parseResponse(body) {
      try {
        return readMatches(responseSchema.parse(JSON.parse(body)));
      } catch (cause) {
        throw new AppError('source-unavailable', `sourceId=${source.id} sent no address list`, {
          cause,
        });
      }
    },
  };
}

/** Lower-case letters and digits only, which no query language reads as an operator. */
export function listPlainWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
