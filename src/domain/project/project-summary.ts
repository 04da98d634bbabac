import { z } from 'zod';
import { mergeBoundingBoxes } from '../geometry/bounding-box';
import { boundingBoxSchema } from '../geometry/geometry-types';
import { getParcelKey, type ParcelSummary } from '../parcel/parcel';
import { isPending, type RecordEntry } from '../sync/record-entry';
import { hasGeometry, isActive } from '../sync/records';
import type { Project } from './entities';

/** Figures derived from the items of one project. */
export const itemStatisticsSchema = z.object({
  parcelCount: z.number(),
  /** The total area of the parcels. */
  areaM2: z.number(),
  /** Encloses the parcels and drawings; null when there are none. */
  boundingBox: boundingBoxSchema.nullable(),
  /** Epoch milliseconds. */
  lastEditedAt: z.number(),
  /** The number of items that the server has not accepted yet, including the refused ones. */
  pendingCount: z.number(),
});
export type ItemStatistics = z.infer<typeof itemStatisticsSchema>;

export type ProjectSummary = Project & ItemStatistics;

/** A parcel that two devices added to the same project counts once. */
export function computeTotalAreaM2(parcels: ParcelSummary[]): number {
  const areaByKey = new Map(parcels.map((parcel) => [getParcelKey(parcel), parcel.areaM2]));
  return [...areaByKey.values()].reduce((sum, areaM2) => sum + areaM2, 0);
}

export function computeItemStatistics(itemEntries: RecordEntry[]): ItemStatistics {
  const items = itemEntries.map(({ record }) => record);
  const shapes = items.filter(isActive).filter(hasGeometry);
  const parcels = shapes.filter((shape) => shape.type === 'parcel');
  return {
    parcelCount: parcels.length,
    areaM2: computeTotalAreaM2(parcels.map(({ summary }) => summary)),
    boundingBox:
      shapes.length > 0 ? mergeBoundingBoxes(shapes.map(({ boundingBox }) => boundingBox)) : null,
    lastEditedAt: items.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0),
    pendingCount: itemEntries.filter(isPending).length,
  };
}
