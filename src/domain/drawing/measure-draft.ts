import { z } from 'zod';
import { MIN_CLOSED_POINT_COUNT } from './measure-drawing';
import { AppError } from '../errors/app-error';
import { latLonSchema, type LatLon } from '../geometry/geometry-types';
import { LIMITS } from '../limits';

/** The drawing in progress on the Measure screen. */
export const measureDraftSchema = z.object({
  points: z.array(latLonSchema).max(LIMITS.drawingVertexCount),
  closed: z.boolean(),
});
export type MeasureDraft = z.infer<typeof measureDraftSchema>;

export function createEmptyDraft(): MeasureDraft {
  return { points: [], closed: false };
}

// Each edit returns `draft` itself when it changes nothing.

function findPointIndex({ points }: MeasureDraft, { lat, lon }: LatLon): number {
  return points.findIndex((point) => point.lat === lat && point.lon === lon);
}

export function canCloseDraft({ points, closed }: MeasureDraft): boolean {
  return !closed && points.length >= MIN_CLOSED_POINT_COUNT;
}

export function closeDraft(draft: MeasureDraft): MeasureDraft {
  return canCloseDraft(draft) ? { ...draft, closed: true } : draft;
}

/**
 * Repeating the first point closes the shape, and repeating another is ignored. Throws
 * `drawing-point-limit-reached`.
 */
export function addDraftPoint(draft: MeasureDraft, point: LatLon): MeasureDraft {
  const existingIndex = findPointIndex(draft, point);
  if (existingIndex === 0) {
    return closeDraft(draft);
  }
  if (draft.closed || existingIndex > 0) {
    return draft;
  }
  const limit = LIMITS.drawingVertexCount;
  if (draft.points.length >= limit) {
    throw new AppError('drawing-point-limit-reached', `draft already has limit=${limit} points`, {
      details: { limit },
    });
  }
  return { ...draft, points: [...draft.points, point] };
}

/** A move onto another point is ignored, because it would make a side of zero length. */
export function moveDraftPoint(draft: MeasureDraft, index: number, point: LatLon): MeasureDraft {
  if (findPointIndex(draft, point) >= 0) {
    return draft;
  }
  const points = draft.points.map((current, pointIndex) =>
    pointIndex === index ? point : current,
  );
  return { ...draft, points };
}

/** Reopens a closed shape, or removes the last point of an open one. */
export function revertLastDraftStep({ points, closed }: MeasureDraft): MeasureDraft {
  return { points: closed ? points : points.slice(0, -1), closed: false };
}
