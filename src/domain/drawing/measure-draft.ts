import { z } from 'zod';
import { AppError } from '../errors/app-error';
import { latLonSchema, type LatLon } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import type { DrawingPoint } from '../project/entities';
import {
  isDrawingClosed,
  isSamePoint,
  MIN_CLOSED_POINT_COUNT,
  type DrawingGeometry,
} from './measure-drawing';

/** The drawing on the Measure screen: a new one, or a copy of a saved one. */
export type MeasureDraft = DrawingGeometry;

/** A new drawing, which has no holes. */
export const measureDraftSchema = z.object({
  points: z.array(latLonSchema).max(LIMITS.drawingVertexCount),
  closed: z.boolean(),
});

export function createEmptyDraft(): MeasureDraft {
  return { points: [], closed: false };
}

// Each edit returns `draft` itself when it changes nothing. A `cornerIndex` counts through the
// points and then through the holes.

interface RingPosition {
  ring: DrawingPoint[];
  index: number;
}

function listDraftPoints({ points, holes = [] }: MeasureDraft): DrawingPoint[] {
  return [points, ...holes].flat();
}

function findRingPosition({ points, holes = [] }: MeasureDraft, cornerIndex: number): RingPosition {
  let index = cornerIndex;
  for (const ring of [points, ...holes]) {
    if (index < ring.length) {
      return { ring, index };
    }
    index -= ring.length;
  }
  throw new RangeError(`draft has no cornerIndex=${cornerIndex}`);
}

/** Replaces one corner by `replacements`. A hole of fewer than three points disappears. */
function spliceCorner(
  draft: MeasureDraft,
  { ring, index }: RingPosition,
  replacements: DrawingPoint[],
): MeasureDraft {
  const [points, ...holes] = [draft.points, ...(draft.holes ?? [])].map((current) =>
    current === ring
      ? [...ring.slice(0, index), ...replacements, ...ring.slice(index + 1)]
      : current,
  );
  return {
    ...draft,
    points,
    holes: holes.filter((hole) => hole.length >= MIN_CLOSED_POINT_COUNT),
    closed: isDrawingClosed({ ...draft, points }),
  };
}

function assertBelowPointLimit(draft: MeasureDraft): void {
  const limit = LIMITS.drawingVertexCount;
  if (listDraftPoints(draft).length >= limit) {
    throw new AppError('drawing-point-limit-reached', `draft already has limit=${limit} points`, {
      details: { limit },
    });
  }
}

export function canCloseDraft({ points, closed }: MeasureDraft): boolean {
  return !closed && isDrawingClosed({ points, closed: true });
}

/** Joins the points into an outline, without a last point that repeats the first. */
export function closeDraft(draft: MeasureDraft): MeasureDraft {
  if (!canCloseDraft(draft)) {
    return draft;
  }
  const lastIndex = draft.points.findLastIndex((point) => !isSamePoint(point, draft.points[0]));
  return { ...draft, points: draft.points.slice(0, lastIndex + 1), closed: true, connected: true };
}

/** A line cannot have holes. */
export function canOpenDraft({ closed, holes = [] }: MeasureDraft): boolean {
  return closed && holes.length === 0;
}

export function openDraft(draft: MeasureDraft): MeasureDraft {
  return canOpenDraft(draft) ? { ...draft, closed: false } : draft;
}

/**
 * Repeating the first point closes the shape, and repeating another is ignored. Throws
 * `drawing-point-limit-reached`.
 */
export function addDraftPoint(draft: MeasureDraft, point: LatLon): MeasureDraft {
  const existingIndex = draft.points.findIndex((current) => isSamePoint(current, point));
  if (existingIndex === 0 && draft.connected !== false) {
    return closeDraft(draft);
  }
  if (draft.closed || existingIndex >= 0) {
    return draft;
  }
  assertBelowPointLimit(draft);
  return { ...draft, points: [...draft.points, point] };
}

/**
 * The corner keeps its name and loses what was measured at its old position. A move onto another
 * corner is ignored, because it would make a side of zero length.
 */
export function moveDraftPoint(
  draft: MeasureDraft,
  cornerIndex: number,
  { lat, lon }: LatLon,
): MeasureDraft {
  if (listDraftPoints(draft).some((point) => isSamePoint(point, { lat, lon }))) {
    return draft;
  }
  const position = findRingPosition(draft, cornerIndex);
  const { name, code } = position.ring[position.index];
  return spliceCorner(draft, position, [{ lat, lon, name, code }]);
}

/** True when a side starts at the corner. */
export function canInsertDraftPoint(draft: MeasureDraft, cornerIndex: number): boolean {
  return draft.closed || (draft.connected !== false && cornerIndex < draft.points.length - 1);
}

/** Halves the side that starts at the corner. Throws `drawing-point-limit-reached`. */
export function insertDraftPoint(draft: MeasureDraft, cornerIndex: number): MeasureDraft {
  assertBelowPointLimit(draft);
  const { ring, index } = findRingPosition(draft, cornerIndex);
  const from = ring[index];
  const to = ring[(index + 1) % ring.length];
  const midpoint = { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
  return spliceCorner(draft, { ring, index }, [from, midpoint]);
}

/** A drawing keeps at least one point, and an outline with holes at least three. */
export function canDeleteDraftPoint(
  { points, holes = [] }: MeasureDraft,
  cornerIndex: number,
): boolean {
  const minPointCount = holes.length > 0 ? MIN_CLOSED_POINT_COUNT : 1;
  return cornerIndex >= points.length || points.length > minPointCount;
}

export function deleteDraftPoint(draft: MeasureDraft, cornerIndex: number): MeasureDraft {
  return spliceCorner(draft, findRingPosition(draft, cornerIndex), []);
}

/** Reopens a closed new drawing, or removes the last point of an open one. */
export function revertLastDraftStep({ points, closed }: MeasureDraft): MeasureDraft {
  return { points: closed ? points : points.slice(0, -1), closed: false };
}
