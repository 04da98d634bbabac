import { clamp } from '../clamp';
import type { Formatters } from '../format/formatters';
import { AREA_UNITS } from '../format/units';
import type { AreaUnit } from '../preferences';
import type { MeasuredPoint } from './sensor-samples';

/** Only an RTK receiver reports an accuracy below this. */
const CENTIMETRE_ACCURACY_M = 0.1;
const WHOLE_METRE_ACCURACY_M = 3;

/** The decimals that a distance measured from `position` deserves. */
export function countDistanceDecimals(position: Pick<MeasuredPoint, 'accuracyM'> | null): number {
  return position && position.accuracyM < CENTIMETRE_ACCURACY_M ? 2 : 1;
}

/** For example `±8 m`, `±1.5 m` or `±0.02 m`. */
export function formatAccuracy(accuracyM: number, formatters: Formatters): string {
  const decimalCount =
    accuracyM < WHOLE_METRE_ACCURACY_M ? countDistanceDecimals({ accuracyM }) : 0;
  return `±${formatters.formatLength(accuracyM, decimalCount)}`;
}

/** For example `± 0.08 ha`, with more decimals only where two would show zero. */
export function formatAreaUncertainty(
  uncertaintyM2: number,
  areaUnit: AreaUnit,
  formatters: Formatters,
): string {
  const { factor, decimalCount: maxDecimalCount } = AREA_UNITS[areaUnit];
  const firstDigitIndex = -Math.floor(Math.log10(uncertaintyM2 / factor));
  const decimalCount = clamp(firstDigitIndex, 2, maxDecimalCount);
  return `± ${formatters.formatArea(uncertaintyM2, decimalCount)}`;
}
