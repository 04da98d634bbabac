import type { TFunction } from 'i18next';
import type { Formatters } from '../format/formatters';
import { getCompassPoint } from '../geometry/compass-point';
import type { SharedBoundary } from '../parcel/parcel';

/** For example "North-east, 31.8 m". An enclosed or enclosing neighbour has no direction. */
export function describeSharedBoundary(
  { bearingDeg, lengthM }: SharedBoundary,
  t: TFunction,
  { formatLength }: Pick<Formatters, 'formatLength'>,
): string {
  const length = formatLength(lengthM, 1);
  return bearingDeg === null
    ? length
    : `${t(`land.aspects.${getCompassPoint(bearingDeg)}`)}, ${length}`;
}
