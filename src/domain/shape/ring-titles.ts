import type { TFunction } from 'i18next';
import type { Boundary } from '../geometry/boundary';

/** A heading for each of `rings`, such as "Part 2" or "Hole 1". A single ring needs none. */
export function listRingTitles(
  { rings }: Pick<Boundary, 'rings'>,
  t: TFunction,
): (string | null)[] {
  if (rings.length === 1) {
    return [null];
  }
  const hasSeveralParts = rings.filter(({ isHole }) => !isHole).length > 1;
  let partCount = 0;
  let holeCount = 0;
  return rings.map(({ isHole }) => {
    if (isHole) {
      holeCount++;
      return t('shape.holeNumber', { number: holeCount });
    }
    partCount++;
    return hasSeveralParts
      ? t('shape.partNumber', { number: partCount })
      : t('shape.outerBoundary');
  });
}
