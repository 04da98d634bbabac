import type { Formatters } from '../format/formatters';
import { LENGTH_UNITS } from '../format/units';
import type { LengthUnit } from '../preferences';

const LONG_UNITS = { m: { symbol: 'km', factor: 1000 }, ft: { symbol: 'mi', factor: 1609.344 } };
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
  const { symbol, factor } = (isLong ? LONG_UNITS : LENGTH_UNITS)[lengthUnit];
  const value = distanceM / factor;
  const decimalCount = Math.max(0, Math.min(maxDecimalCount, MAX_DIGIT_COUNT - countDigits(value)));
  return { value: formatters.formatNumber(value, decimalCount), symbol };
}
