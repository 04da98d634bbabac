import { clamp } from '../clamp';
import type { Formatters } from '../format/formatters';
import { LARGE_LENGTH_UNITS, LENGTH_UNITS } from '../format/units';
import type { LengthUnit } from '../preferences';

/** Three digits fit beside the arrow on the narrowest phone. */
const MAX_DIGIT_COUNT = 3;

export interface DistanceParts {
  value: string;
  symbol: string;
}

interface DistanceFormat {
  lengthUnit: LengthUnit;
  maxDecimalCount: number;
  formatters: Formatters;
}

/** A distance for the large readout, such as `4.2 m`, `310 m` or `12.5 km`. */
export function formatDistanceParts(
  distanceM: number,
  { lengthUnit, maxDecimalCount, formatters }: DistanceFormat,
): DistanceParts {
  const countDigits = (value: number): number => String(Math.round(value)).length;
  const isLong = countDigits(distanceM / LENGTH_UNITS[lengthUnit].factor) > MAX_DIGIT_COUNT;
  const { symbol, factor } = (isLong ? LARGE_LENGTH_UNITS : LENGTH_UNITS)[lengthUnit];
  const value = distanceM / factor;
  const decimalCount = clamp(MAX_DIGIT_COUNT - countDigits(value), 0, maxDecimalCount);
  return { value: formatters.formatNumber(value, decimalCount), symbol };
}
