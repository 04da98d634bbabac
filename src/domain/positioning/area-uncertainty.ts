import type { DrawingPoint } from '../project/entities';
import { computeOffset, measureOffsetM } from './local-plane';

/**
 * The uncertainty of the area of the closed ring `points`, or null when no point was walked.
 *
 * Moving a corner by `accuracyM` changes the area by up to `accuracyM` times half the distance
 * between its two neighbours. The corners' terms are independent, so they add in quadrature.
 */
export function computeAreaUncertaintyM2(points: readonly DrawingPoint[]): number | null {
  if (points.length < 3 || points.every((point) => point.accuracyM === undefined)) {
    return null;
  }
  const varianceM4 = points.reduce((sum, { accuracyM = 0 }, index) => {
    const previousPoint = points[(index + points.length - 1) % points.length];
    const nextPoint = points[(index + 1) % points.length];
    const spanM = measureOffsetM(computeOffset(previousPoint, nextPoint));
    return sum + ((accuracyM * spanM) / 2) ** 2;
  }, 0);
  return Math.sqrt(varianceM4);
}
