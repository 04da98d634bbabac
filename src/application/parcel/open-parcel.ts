import { lookupParcelEndpoint, type ParcelQuery } from '@/domain/api/parcel-endpoints';
import { AppError, applyFallback } from '@/domain/errors/app-error';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel, ParcelReference } from '@/domain/parcel/parcel';
import { mayHaveSmallerOverlap } from '@/domain/parcel/related-parcels';
import type { ProjectParcel } from '@/domain/project/entities';
import type { RequestOptions } from '../core/api-client';
import type { Services } from '../services';
import { getViewQuotaKey } from './view-quota';

export type ParcelRequest =
  | ParcelQuery
  | { kind: 'item'; itemId: string }
  /** Skips local data, which may lack neighbours. */
  | { kind: 'remote'; query: ParcelQuery };

export interface OpenedParcel {
  parcel: Parcel;
  /** Set when `parcel` is the snapshot of this project item. */
  item: ProjectParcel | null;
  /** True when the user asked for `item`. Otherwise it is one of the items that hold the parcel. */
  isItemRequested?: boolean;
}

type AccountParcelSources = Pick<Services, 'savedParcels' | 'offlinePacks'>;
export type LocalParcelSources = AccountParcelSources & Pick<Services, 'viewedParcels'>;
export type ParcelSources = LocalParcelSources &
  Pick<Services, 'api' | 'network' | 'queryClient' | 'session'>;

/** With a weak signal, a snapshot that is on the device opens after this time. */
const OVERLAP_CHECK_TIMEOUT_MS = 6000;

async function findLocalParcelAtPoint(
  { savedParcels, offlinePacks, viewedParcels }: LocalParcelSources,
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
  return candidates.at(0) ?? null;
}

/** Looks in the account's projects and then in its downloads. */
export async function findAccountParcel(
  { savedParcels, offlinePacks }: AccountParcelSources,
  reference: ParcelReference,
): Promise<OpenedParcel | null> {
  const item = await savedParcels.findByReference(reference);
  const parcel = item?.snapshot ?? (await offlinePacks.findParcel(reference));
  return parcel && { parcel, item };
}

async function findLocalParcelById(
  sources: LocalParcelSources,
  reference: ParcelReference,
): Promise<OpenedParcel | null> {
  const accountParcel = await findAccountParcel(sources, reference);
  if (accountParcel) {
    return accountParcel;
  }
  const parcel = await sources.viewedParcels.findParcel(reference);
  return parcel && { parcel, item: null };
}

async function loadItem(
  { savedParcels }: AccountParcelSources,
  itemId: string,
): Promise<OpenedParcel> {
  const item = await savedParcels.getParcel(itemId);
  if (!item) {
    throw new AppError('not-found', `itemId=${itemId} is not a saved parcel`);
  }
  return { parcel: item.snapshot, item, isItemRequested: true };
}

async function fetchParcel(
  { api, network, queryClient, session, viewedParcels }: ParcelSources,
  query: ParcelQuery,
  options?: RequestOptions,
): Promise<OpenedParcel> {
  if (!network.getState().isOnline) {
    throw new AppError('parcel-not-on-device', `no local parcel for query kind=${query.kind}`);
  }
  const uid = session.getState().account?.uid;
  const { parcel, quota } = await api.callEndpoint(lookupParcelEndpoint, query, options);
  // The next account must not find this parcel among the viewed ones.
  if (uid !== undefined && uid !== session.getState().account?.uid) {
    throw new AppError('unauthenticated', 'the account signed out during the lookup');
  }
  const queryKey = getViewQuotaKey(uid, quota.countryCode);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, quota);
  await viewedParcels.storeParcel(parcel);
  return { parcel, item: null };
}

/** Local data cannot know of a smaller title that was never opened, so the server is asked. */
async function openParcelAtPoint(sources: ParcelSources, point: LatLon): Promise<OpenedParcel> {
  const local = await findLocalParcelAtPoint(sources, point);
  if (!local) {
    return fetchParcel(sources, { kind: 'point', point });
  }
  if (!mayHaveSmallerOverlap(local.parcel)) {
    return local;
  }
  const query = { kind: 'point', point, knownId: local.parcel.inspireId } as const;
  const lookup = fetchParcel(sources, query, { timeoutMs: OVERLAP_CHECK_TIMEOUT_MS });
  // One failure is `parcel-unchanged`, the answer for the same title, which counts no view.
  const remote = await applyFallback(lookup, local);
  return remote.parcel.areaM2 < local.parcel.areaM2 ? remote : local;
}

/** Sends at most one request, and counts no view for a saved, downloaded or viewed parcel. */
export async function openParcel(
  sources: ParcelSources,
  request: ParcelRequest,
): Promise<OpenedParcel> {
  switch (request.kind) {
    case 'item':
      return loadItem(sources, request.itemId);
    case 'id':
      return (await findLocalParcelById(sources, request)) ?? fetchParcel(sources, request);
    case 'point':
      return openParcelAtPoint(sources, request.point);
    case 'remote':
      return fetchParcel(sources, request.query);
  }
}

/** Like `openParcel`, but a saved parcel that is in the project opens as that project's item. */
export async function openParcelInProject(
  sources: ParcelSources,
  request: ParcelRequest,
  projectId: string,
): Promise<OpenedParcel> {
  const opened = await openParcel(sources, request);
  if (!opened.item || opened.isItemRequested) {
    return opened;
  }
  const summaries = await sources.savedParcels.listByReference(opened.parcel);
  const summary = summaries.find((candidate) => candidate.projectId === projectId);
  return summary ? loadItem(sources, summary.itemId) : opened;
}
