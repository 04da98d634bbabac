import {
  getViewQuotaEndpoint,
  lookupParcelEndpoint,
  searchParcelsEndpoint,
} from '@/domain/api/parcel-endpoints';

export async function requestParcelAtPoint(client, point) {
  return (await client.callEndpoint(lookupParcelEndpoint, { kind: 'point', point })).body;
}

export async function requestParcelById(client, reference) {
  return (await client.callEndpoint(lookupParcelEndpoint, { ...reference, kind: 'id' })).body;
}

export async function requestParcelSearch(client, countryCode, text) {
  return (await client.callEndpoint(searchParcelsEndpoint, { countryCode, text })).body;
}

export async function requestRemainingViews(client, countryCode) {
  return (await client.callEndpoint(getViewQuotaEndpoint, { countryCode })).body.remainingViews;
}
