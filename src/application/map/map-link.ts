import { router, useLocalSearchParams, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { latLonSchema, type LatLon } from '@/domain/geometry/geometry-types';
import { LIMITS } from '@/domain/limits';
import {
  parcelReferenceSchema,
  type ParcelReference,
  type ParcelSummary,
} from '@/domain/parcel/parcel';
import type { ParcelRequest } from '../parcel/open-parcel';

/** `approximate` is a street or a near-miss address, whose parcel the user must choose. */
const pointKindSchema = z.enum(['pin', 'approximate', 'postcode', 'settlement']).catch('pin');
type PointKind = z.infer<typeof pointKindSchema>;

const POINT_ZOOMS: Record<PointKind, number> = {
  pin: 18,
  approximate: 18,
  postcode: 18,
  settlement: 16,
};

export interface MapPin {
  point: LatLon;
  /** An address or a street name. */
  label?: string;
  /** Opens the parcel that the pin stands for; null when the pin is only near it. */
  request: ParcelRequest | null;
}

export interface ProjectFocus {
  projectId: string;
  isAddingParcels: boolean;
}

/** What the Map tab's route parameters ask it to show. */
export type MapLink =
  | { kind: 'parcel'; request: ParcelRequest; isSearchResult: boolean }
  | { kind: 'project'; focus: ProjectFocus }
  | { kind: 'point'; center: LatLon; zoom: number; pin: MapPin | null };

export const pointParamsSchema = z
  .object({ lat: z.coerce.number(), lon: z.coerce.number() })
  .pipe(latLonSchema);
const labelSchema = z.string().max(LIMITS.searchTextLength);
const itemParamsSchema = z.object({ itemId: z.uuid() });
const projectParamsSchema = z.object({
  projectId: z.uuid(),
  mode: z.literal('add-parcels').optional(),
});

function createPointLink(
  point: LatLon,
  reference: ParcelReference | undefined,
  params: Record<string, unknown>,
): MapLink {
  const pointKind = pointKindSchema.parse(params.pointKind);
  const { data: label } = labelSchema.safeParse(params.label);
  const request: ParcelRequest = reference
    ? { kind: 'id', ...reference }
    : { kind: 'point', point };
  const pins: Record<PointKind, MapPin | null> = {
    pin: { point, label, request },
    approximate: { point, label, request: null },
    postcode: null,
    settlement: null,
  };
  return { kind: 'point', center: point, zoom: POINT_ZOOMS[pointKind], pin: pins[pointKind] };
}

function parseMapLink(params: Record<string, unknown>): MapLink | null {
  const isSearchResult = params.origin === 'search';
  const { data: item } = itemParamsSchema.safeParse(params);
  if (item) {
    return { kind: 'parcel', request: { kind: 'item', ...item }, isSearchResult };
  }
  const { data: project } = projectParamsSchema.safeParse(params);
  if (project) {
    const { projectId, mode } = project;
    return { kind: 'project', focus: { projectId, isAddingParcels: mode === 'add-parcels' } };
  }
  const { data: point } = pointParamsSchema.safeParse(params);
  const { data: reference } = parcelReferenceSchema.safeParse(params);
  if (reference && params.pointKind === undefined) {
    return {
      kind: 'parcel',
      request: { kind: 'id', ...reference, lookupPoint: point },
      isSearchResult,
    };
  }
  return point ? createPointLink(point, reference, params) : null;
}

function returnToMap(params: Record<string, string | number | undefined>): void {
  const href = { pathname: '/', params } as const;
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Opens a search result, or adds it while parcels are being added. */
export function showParcelOnMap({
  countryCode,
  inspireId,
  lookupPoint,
}: Omit<ParcelSummary, 'areaM2'>): void {
  returnToMap({ countryCode, inspireId, ...lookupPoint, origin: 'search' });
}

/** Like `showParcelOnMap`, for a search result that is saved in a project. */
export function showItemOnMap(itemId: string): void {
  returnToMap({ itemId, origin: 'search' });
}

/** With `parcel`, the pin offers that parcel instead of the one at its point. */
export function showPointOnMap(
  { lat, lon }: LatLon,
  pointKind: PointKind,
  { label, parcel }: { label?: string; parcel?: ParcelReference } = {},
): void {
  const { countryCode, inspireId } = parcel ?? {};
  returnToMap({ lat, lon, pointKind, label, countryCode, inspireId });
}

export function showProjectOnMap(projectId: string): void {
  returnToMap({ projectId });
}

/** Each tap on the map then saves a parcel in the project, until Done returns to it. */
export function startAddingParcels(projectId: string): void {
  returnToMap({ projectId, mode: 'add-parcels' });
}

/** Calls `onLink` each time that a link is followed, even if it equals the previous one. */
export function useMapLink(onLink: (link: MapLink) => void): void {
  const link = parseMapLink(useLocalSearchParams());
  // Each navigation creates a new `params` object, which then stays the same between renders.
  const { params } = useRoute();
  const followLink = useEffectEvent(() => {
    if (link) {
      onLink(link);
    }
  });
  useEffect(() => {
    followLink();
  }, [params]);
}
