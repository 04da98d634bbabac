import { lookupParcelEndpoint, type ParcelQuery } from '@/domain/api/parcel-endpoints';
import { AppError } from '@/domain/errors/app-error';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel, ParcelReference } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import type { Services } from '../services';
import { getViewQuotaKey } from './view-quota';

export type ParcelRequest =
  | ParcelQuery
  | { kind: 'item'; itemId: string }
  /** Skips local data, which may lack neighbours or a smaller title at the same point. */
  | { kind: 'remote'; query: ParcelQuery };

export interface OpenedParcel {
  parcel: Parcel;
  /** Set when `parcel` is the snapshot of this project item. */
  item: ProjectParcel | null;
  /** Set when a tap at this point was answered from local data. */
  localTapPoint?: LatLon;
}

async function findLocalParcelAtPoint(
  { savedParcels, offlinePacks, viewedParcels }: Services,
  point: LatLon,
): Promise<OpenedParcel | null> {
  const [items, downloadedParcel, todaysParcels] = await Promise.all([
    savedParcels.listAtPoint(point),
    offlinePacks.findParcelAtPoint(point),
    viewedParcels.listAtPoint(point),
  ]);
  const savedIds = new Set(items.map(({ inspireId }) => inspireId));
  const unsavedParcels = [downloadedParcel ?? [], todaysParcels]
    .flat()
    .filter(({ inspireId }) => !savedIds.has(inspireId));
  const candidates = [
    ...items.map((item) => ({ parcel: item.snapshot, item })),
    ...unsavedParcels.map((parcel) => ({ parcel, item: null })),
  ].sort((first, second) => first.parcel.areaM2 - second.parcel.areaM2);
  return candidates.length > 0 ? { ...candidates[0], localTapPoint: point } : null;
}

/** Looks in the account's projects and then in its downloads. */
export async function findAccountParcel(
  { savedParcels, offlinePacks }: Services,
  reference: ParcelReference,
): Promise<OpenedParcel | null> {
  const item = await savedParcels.findByReference(reference);
  const parcel = item?.snapshot ?? (await offlinePacks.findParcel(reference));
  return parcel && { parcel, item };
}

async function findLocalParcelById(
  services: Services,
  reference: ParcelReference,
): Promise<OpenedParcel | null> {
  const accountParcel = await findAccountParcel(services, reference);
  if (accountParcel) {
    return accountParcel;
  }
  const parcel = await services.viewedParcels.findParcel(reference);
  return parcel && { parcel, item: null };
}

async function loadItem({ savedParcels }: Services, itemId: string): Promise<OpenedParcel> {
  const item = await savedParcels.getParcel(itemId);
  if (!item) {
    throw new AppError('not-found', `itemId=${itemId} is not a saved parcel`);
  }
  return { parcel: item.snapshot, item };
}

async function fetchParcel(
  { api, network, queryClient, session, viewedParcels }: Services,
  query: ParcelQuery,
): Promise<OpenedParcel> {
  if (!network.getState().isOnline) {
    throw new AppError('parcel-not-on-device', `no local parcel for query kind=${query.kind}`);
  }
  const uid = session.getState().account?.uid;
  const { parcel, quota } = await api.callEndpoint(lookupParcelEndpoint, query);
  const queryKey = getViewQuotaKey(uid, quota.countryCode);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, quota);
  await viewedParcels.storeParcel(parcel);
  return { parcel, item: null };
}

/** A saved, downloaded or already viewed parcel needs no request. Any other needs exactly one. */
export async function openParcel(
  services: Services,
  request: ParcelRequest,
): Promise<OpenedParcel> {
  switch (request.kind) {
    case 'item':
      return loadItem(services, request.itemId);
    case 'id':
      return (await findLocalParcelById(services, request)) ?? fetchParcel(services, request);
    case 'point':
      return (
        (await findLocalParcelAtPoint(services, request.point)) ?? fetchParcel(services, request)
      );
    case 'remote':
      return fetchParcel(services, request.query);
  }
}
