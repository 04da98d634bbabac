import type { DrawingPoint } from '../project/entities';
import { computeOffset, measureOffsetM } from './local-plane';

/**
 * The uncertainty of the area of the closed ring `points`, or null when no point was walked.
 *
 * Moving a corner by `accuracyM` changes the area by up to `accuracyM` times half the distance
 * between its two neighbours. These terms add in quadrature. Nearby corners share their error, so
 * the result is at least half the terms' sum, and marking more corners does not reduce it.
 * Nor does moving a corner by hand: it then counts as the least accurate walked corner.
 */
export function computeAreaUncertaintyM2(points: readonly DrawingPoint[]): number | null {
  if (points.length < 3 || points.every((point) => point.accuracyM === undefined)) {
    return null;
  }
  const worstAccuracyM = points.reduce((worst, { accuracyM = 0 }) => Math.max(worst, accuracyM), 0);
  const termsM2 = points.map(({ accuracyM = worstAccuracyM }, index) => {
    const previousPoint = points[(index + points.length - 1) % points.length];
    const nextPoint = points[(index + 1) % points.length];
    const spanM = measureOffsetM(computeOffset(previousPoint, nextPoint));
    return (accuracyM * spanM) / 2;
  });
  const sumM2 = termsM2.reduce((sum, termM2) => sum + termM2, 0);
  const squareSumM4 = termsM2.reduce((sum, termM2) => sum + termM2 ** 2, 0);
  return Math.max(Math.sqrt(squareSumM4), sumM2 / 2);
}
