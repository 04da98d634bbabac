import type { DrawingGeometry } from '@/domain/drawing/measure-drawing';
import { mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { Outline } from '@/domain/geometry/geometry-types';
import type { ProjectListing } from '@/domain/records/project-listing';
import {
  computeToleranceDeg,
  simplifyDrawing,
  simplifyOutline,
} from '@/domain/shape/simplify-shapes';
import type { Repositories } from './repositories';

export interface PlanShapes {
  /** `number` is the parcel's position in the listing, from 1. */
  parcels: (Outline & { number: number })[];
  drawings: DrawingGeometry[];
}

/** Bounds the geometry that one row of the project list loads. */
const MAX_THUMBNAIL_PARCEL_COUNT = 8;

/**
 * Loads the shapes with the detail that a plan of `planSize` points can show. The files are read one
 * at a time, so that touches are handled between two of them.
 */
export async function loadPlanShapes(
  repositories: Repositories,
  { parcels, drawings }: Pick<ProjectListing, 'parcels' | 'drawings'>,
  planSize: number,
  signal?: AbortSignal,
): Promise<PlanShapes> {
  const shapes: PlanShapes = { parcels: [], drawings: [] };
  const boundingBoxes = [...parcels, ...drawings].map(({ boundingBox }) => boundingBox);
  if (boundingBoxes.length === 0) {
    return shapes;
  }
  const toleranceDeg = computeToleranceDeg(mergeBoundingBoxes(boundingBoxes), planSize);
  for (const [index, { id }] of parcels.entries()) {
    const parcel = signal?.aborted ? null : await repositories.savedParcels.getParcel(id);
    if (parcel) {
      shapes.parcels.push({ ...simplifyOutline(parcel.snapshot, toleranceDeg), number: index + 1 });
    }
  }
  for (const { id } of drawings) {
    const drawing = signal?.aborted ? null : await repositories.drawings.getDrawing(id);
    if (drawing) {
      shapes.drawings.push(simplifyDrawing(drawing, toleranceDeg));
    }
  }
  return shapes;
}

export async function loadThumbnailShapes(
  repositories: Repositories,
  projectId: string,
  planSize: number,
  signal?: AbortSignal,
): Promise<PlanShapes> {
  const listing = await repositories.projects.loadProjectListing(projectId);
  const parcels = listing?.parcels.slice(0, MAX_THUMBNAIL_PARCEL_COUNT) ?? [];
  return loadPlanShapes(repositories, { parcels, drawings: [] }, planSize, signal);
}
