import type { Formatters } from '../format/formatters';
import { AREA_UNITS } from '../format/units';
import type { AreaUnit } from '../preferences';

/** For example `±8 m`, `±1.5 m` or, from an RTK receiver, `±0.02 m`. */
export function formatAccuracy(accuracyM: number, formatters: Formatters): string {
  return `±${formatters.formatLength(accuracyM, countAccuracyDecimals(accuracyM))}`;
}

function countAccuracyDecimals(accuracyM: number): number {
  if (accuracyM < 0.1) {
    return 2;
  }
  return accuracyM < 3 ? 1 : 0;
}

/** For example `± 0.08 ha`. Hectares and acres get more decimals only where two would show zero. */
export function formatAreaUncertainty(
  uncertaintyM2: number,
  areaUnit: AreaUnit,
  formatters: Formatters,
): string {
  const { factor, decimalCount: maxDecimalCount } = AREA_UNITS[areaUnit];
  const firstDigitIndex = -Math.floor(Math.log10(uncertaintyM2 / factor));
  const decimalCount = Math.min(Math.max(firstDigitIndex, 2), maxDecimalCount);
  return `± ${formatters.formatArea(uncertaintyM2, decimalCount)}`;
}
