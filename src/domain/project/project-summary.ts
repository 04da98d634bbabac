import { z } from 'zod';
import { boundingBoxSchema } from '../geometry/geometry-types';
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
