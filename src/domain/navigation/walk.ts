import { z } from 'zod';
import { AppError } from '../errors/app-error';
import { LIMITS } from '../limits';
import type { Fix } from '../positioning/sensor-samples';
import { drawingPointSchema, type DrawingPoint } from '../project/entities';

export const MARK_DURATION_MS = 5000;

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
  const limit = LIMITS.drawingVertexCount;
  if (walk.points.length >= limit) {
    throw new AppError('walk-full', `walk already has limit=${limit} points`, {
      details: { limit },
    });
  }
  return { ...walk, points: [...walk.points, point] };
}

export function removeLastCorner(walk: Walk): Walk {
  return { ...walk, points: walk.points.slice(0, -1) };
}

/**
 * The accuracy-weighted mean of the `fixes` that the newest receiver measured in the 5 s from
 * `startedAtMs`. A later fix is from elsewhere, if the app was suspended during the mark.
 * Its accuracy is their mean accuracy: their errors are correlated, so averaging does not reduce it.
 * Throws `no-recent-fix` when there is no such fix.
 */
export function averageFixes(fixes: readonly Fix[], startedAtMs: number): DrawingPoint {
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

  const sumValues = (getValue: (fix: Fix) => number): number =>
    usableFixes.reduce((sum, fix) => sum + getValue(fix), 0);
  const totalWeight = sumValues((fix) => 1 / fix.accuracyM ** 2);
  return {
    lat: sumValues((fix) => fix.lat / fix.accuracyM ** 2) / totalWeight,
    lon: sumValues((fix) => fix.lon / fix.accuracyM ** 2) / totalWeight,
    accuracyM: sumValues((fix) => fix.accuracyM) / usableFixes.length,
    receiver,
  };
}
