import type { z } from 'zod';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { ParcelSummary } from '@/domain/parcel/parcel';
import { listAddressWords } from '../search/address-words';
import type { UpstreamClient, UpstreamRequest } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';

/** The area within which a section and number are unique. */
export interface Municipality {
  name: string;
  /** Tells same-named municipalities apart. */
  region?: string;
  /** What the country's `findParcels` needs to query the municipality. */
  key: string;
}

export interface ParcelNumber {
  /** Empty where the country has no sections. */
  section: string;
  number: string;
}

/** The sources, on behalf of one requester and for one country. */
export interface DeedContext {
  client: UpstreamClient;
  findParcelsById(identifiers: string[]): Promise<ParcelSummary[]>;
  findParcelAtPoint(point: LatLon): Promise<ParcelSummary | undefined>;
}

/** Finds a country's parcels by municipality name. No match is an empty result. */
export interface DeedResolver {
  /** Matches `<section> <number>` if both can exist, and so need no escaping in a query. */
  numberPattern: RegExp;
  findMunicipalities(name: string, context: DeedContext): Promise<Municipality[]>;
  findMunicipalityAtPoint(point: LatLon, context: DeedContext): Promise<Municipality | undefined>;
  findParcels(
    municipality: Municipality,
    parcelNumber: ParcelNumber,
    context: DeedContext,
  ): Promise<ParcelSummary[]>;
}

export function fetchJson<Response>(
  client: UpstreamClient,
  source: UpstreamSource,
  request: UpstreamRequest,
  schema: z.ZodType<Response>,
): Promise<Response> {
  return client.sendRequest(source, request, (bytes) => schema.parse(JSON.parse(bytes.toString())));
}

/** Ignores case, diacritics, articles and abbreviations: "St Etienne" is Saint-Étienne. */
export function isSameName(first: string, second: string): boolean {
  return listAddressWords(first).join('') === listAddressWords(second).join('');
}
