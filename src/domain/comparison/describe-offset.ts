import type { TFunction } from 'i18next';
import type { Formatters } from '../format/formatters';
import { AREA_UNITS } from '../format/units';
import type { AreaBetween, PointOffset } from './compare-with-boundary';

export const AREA_LABEL_KEYS = {
  inside: 'comparison.areaInside',
  outside: 'comparison.areaOutside',
} as const;

/** A smaller offset is displayed as 0.00 m, which has no side. */
const MIN_VISIBLE_OFFSET_M = 0.005;
const MIN_WHOLE_AREA_M2 = 1000;

/** For example "2.00 m inside". An offset within the point's accuracy names no side. */
export function describeOffset(
  { offsetM, placement, isWithinAccuracy }: PointOffset,
  t: TFunction,
  { formatLength }: Pick<Formatters, 'formatLength'>,
): string {
  const distance = formatLength(offsetM);
  if (isWithinAccuracy) {
    return t('comparison.withinAccuracy', { distance });
  }
  return offsetM < MIN_VISIBLE_OFFSET_M
    ? t('boundaryLine.onLine')
    : t(`comparison.${placement}`, { distance });
}

/** "Corner 3", or "Side 3–4" for an offset between two corners. */
export function describeOffsetLocation(
  { cornerNumber, toCornerNumber }: PointOffset,
  t: TFunction,
): string {
  return toCornerNumber === undefined
    ? t('common.cornerNumber', { number: cornerNumber })
    : t('boundaryLine.side', { from: cornerNumber, to: toCornerNumber });
}

/** In square metres whatever the area unit, because a strip is a tiny fraction of a hectare. */
export function formatAreaBetween(
  { areaM2 }: AreaBetween,
  { formatNumber }: Pick<Formatters, 'formatNumber'>,
): string {
  return `${formatNumber(areaM2, areaM2 < MIN_WHOLE_AREA_M2 ? 1 : 0)} ${AREA_UNITS.m2.symbol}`;
}
