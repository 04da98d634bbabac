import { searchLocalitiesEndpoint, type Locality } from '@/domain/api/locality-endpoints';
import { searchParcelsEndpoint } from '@/domain/api/parcel-endpoints';
import type { SearchQuery } from '@/domain/search/find-coordinate-matches';
import { getParcelKey, type ParcelSummary } from '@/domain/parcel/parcel';
import { isParcelIdentifier, normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import type { ApiClient } from '../core/api-client';
import type { Services } from '../services';

export interface RemoteResults {
  parcels: ParcelSummary[];
  localities: Locality[];
}

function createParcelFilter({
  text,
  countryCode,
}: SearchQuery): (parcel: ParcelSummary) => boolean {
  const searchText = normalizeSearchText(text);
  const identifier = normalizeParcelIdentifier(text, countryCode);
  const isMatch = (field: string): boolean =>
    (searchText !== '' && normalizeSearchText(field).includes(searchText)) ||
    (identifier !== null && normalizeParcelIdentifier(field, countryCode) === identifier);
  return ({ inspireId, nationalReference = '', locality = '' }) =>
    [inspireId, nationalReference, locality].some(isMatch);
}

/** The saved, downloaded and today's parcels whose identifier or locality matches. */
export async function searchLocalParcels(
  { savedParcels, offlinePacks, viewedParcels }: Services,
  query: SearchQuery,
): Promise<ParcelSummary[]> {
  const matches = [
    ...(await savedParcels.listSummaries()),
    ...offlinePacks.listParcels(),
    ...viewedParcels.listParcels(),
  ].filter(createParcelFilter(query));
  return [...new Map(matches.map((parcel) => [getParcelKey(parcel), parcel])).values()];
}

/** An identifier goes to the cadastre, and any other text to the locality source. */
export async function searchRemoteSources(
  api: ApiClient,
  { text, countryCode }: SearchQuery,
  signal: AbortSignal,
): Promise<RemoteResults> {
  const body = { text, countryCode };
  return isParcelIdentifier(text, countryCode)
    ? { localities: [], ...(await api.callEndpoint(searchParcelsEndpoint, body, { signal })) }
    : { parcels: [], ...(await api.callEndpoint(searchLocalitiesEndpoint, body, { signal })) };
}
