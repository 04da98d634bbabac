import { router, useLocalSearchParams, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { latLonSchema, type LatLon } from '@/domain/geometry/geometry-types';
import { parcelReferenceSchema, type ParcelSummary } from '@/domain/parcel/parcel';
import type { ParcelRequest } from '../parcel/open-parcel';

const pointKindSchema = z.enum(['pin', 'postcode', 'street', 'settlement']).catch('pin');
type PointKind = z.infer<typeof pointKindSchema>;

const POINT_ZOOMS: Record<PointKind, number> = {
  pin: 18,
  postcode: 18,
  street: 18,
  settlement: 16,
};

/** What the Map tab's route parameters ask it to show. */
export type MapLink =
  | { kind: 'parcel'; request: ParcelRequest }
  | { kind: 'project'; projectId: string; isAddingParcels: boolean }
  | { kind: 'point'; center: LatLon; zoom: number; hasPin: boolean };

export const pointParamsSchema = z
  .object({ lat: z.coerce.number(), lon: z.coerce.number() })
  .pipe(latLonSchema);
const itemParamsSchema = z.object({ itemId: z.uuid() });
const projectParamsSchema = z.object({
  projectId: z.uuid(),
  mode: z.literal('add-parcels').optional(),
});

function parseMapLink(params: Record<string, unknown>): MapLink | null {
  const { data: item } = itemParamsSchema.safeParse(params);
  if (item) {
    return { kind: 'parcel', request: { kind: 'item', ...item } };
  }
  const { data: project } = projectParamsSchema.safeParse(params);
  if (project) {
    const { projectId, mode } = project;
    return { kind: 'project', projectId, isAddingParcels: mode === 'add-parcels' };
  }
  const { data: point } = pointParamsSchema.safeParse(params);
  const { data: reference } = parcelReferenceSchema.safeParse(params);
  if (reference) {
    return { kind: 'parcel', request: { kind: 'id', ...reference, lookupPoint: point } };
  }
  if (!point) {
    return null;
  }
  const pointKind = pointKindSchema.parse(params.pointKind);
  return {
    kind: 'point',
    center: point,
    zoom: POINT_ZOOMS[pointKind],
    hasPin: pointKind === 'pin',
  };
}

function returnToMap(params: Record<string, string | number>): void {
  const href = { pathname: '/', params } as const;
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

export function showParcelOnMap({
  countryCode,
  inspireId,
  lookupPoint,
}: Omit<ParcelSummary, 'areaM2'>): void {
  returnToMap({ countryCode, inspireId, ...lookupPoint });
}

export function showPointOnMap({ lat, lon }: LatLon, pointKind: PointKind): void {
  returnToMap({ lat, lon, pointKind });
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
  const followLink = useEffectEvent(() => link && onLink(link));
  useEffect(() => {
    followLink();
  }, [params]);
}
