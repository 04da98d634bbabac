import { z } from 'zod';
import { clamp } from '../clamp';
import { sumBy } from '../collections';
import { AppError } from '../errors/app-error';
import { assertLimit } from '../errors/assert-limit';
import { LIMITS } from '../limits';
import type { Fix, MeasuredPoint } from '../positioning/sensor-samples';
import { drawingPointSchema, type DrawingPoint } from '../project/entities';
import { computeHaversineDistanceM } from './corner-guidance';

export const MARK_DURATION_MS = 5000;
/** Nobody stands on exactly the same spot twice, however accurate the receiver. */
const MIN_REPEAT_RADIUS_M = 0.5;
const MAX_REPEAT_RADIUS_M = 10;

export type MarkedPoint = DrawingPoint & MeasuredPoint;

/** An unsaved Walk Measure. */
export const walkSchema = z.object({
  /** In walking order. */
  points: z.array(drawingPointSchema),
  name: z.string(),
  closed: z.boolean(),
});
export type Walk = z.infer<typeof walkSchema>;

export const EMPTY_WALK: Walk = { points: [], name: '', closed: true };

export function appendCorner(walk: Walk, point: DrawingPoint): Walk {
  assertLimit('walk-full', 'pointCount', walk.points.length + 1, LIMITS.drawingVertexCount);
  return { ...walk, points: [...walk.points, point] };
}

export function replaceCorner(walk: Walk, cornerIndex: number, point: DrawingPoint): Walk {
  const points = walk.points.map((current, index) => (index === cornerIndex ? point : current));
  return { ...walk, points };
}

export function removeCorner(walk: Walk, cornerIndex: number): Walk {
  return { ...walk, points: walk.points.filter((_point, index) => index !== cornerIndex) };
}

export interface RepeatedCorner {
  cornerIndex: number;
  distanceM: number;
}

/** The nearer of the first and last corners, if it and `mark` are within their joint accuracy. */
export function findRepeatedCorner(
  points: readonly DrawingPoint[],
  mark: MarkedPoint,
): RepeatedCorner | undefined {
  const endIndexes = points.length > 0 ? [points.length - 1, 0] : [];
  return endIndexes
    .map((cornerIndex) => ({
      cornerIndex,
      distanceM: computeHaversineDistanceM(points[cornerIndex], mark),
    }))
    .filter(({ cornerIndex, distanceM }) => {
      const jointAccuracyM = Math.hypot(points[cornerIndex].accuracyM ?? 0, mark.accuracyM);
      return distanceM <= clamp(jointAccuracyM, MIN_REPEAT_RADIUS_M, MAX_REPEAT_RADIUS_M);
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .at(0);
}

/**
 * The accuracy-weighted mean of the `fixes` that the newest receiver measured in the 5 s from
 * `startedAtMs`. A later fix is from elsewhere, if the app was suspended during the mark.
 * Its accuracy is their mean accuracy: their errors are correlated, so averaging does not reduce it.
 * Throws `no-recent-fix` when there is no such fix.
 */
export function averageFixes(fixes: readonly Fix[], startedAtMs: number): MarkedPoint {
  const receiver = fixes.at(-1)?.receiver;
  const usableFixes = fixes.filter(
    (fix) =>
      fix.timestampMs >= startedAtMs &&
      fix.timestampMs <= startedAtMs + MARK_DURATION_MS &&
      fix.receiver === receiver,
  );
  if (usableFixes.length === 0) {
    throw new AppError(
      'no-recent-fix',
      `none of fixCount=${fixes.length} fixes was measured in the mark at startedAtMs=${startedAtMs}`,
    );
  }

  const totalWeight = sumBy(usableFixes, (fix) => 1 / fix.accuracyM ** 2);
  return {
    lat: sumBy(usableFixes, (fix) => fix.lat / fix.accuracyM ** 2) / totalWeight,
    lon: sumBy(usableFixes, (fix) => fix.lon / fix.accuracyM ** 2) / totalWeight,
    accuracyM: sumBy(usableFixes, (fix) => fix.accuracyM) / usableFixes.length,
    receiver,
  };
}
