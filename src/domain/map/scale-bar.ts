import { LARGE_LENGTH_UNITS, LENGTH_UNITS } from '../format/units';
import type { LengthUnit } from '../preferences';
import { getMetresPerPixel, type Viewport } from './viewport';

const MAX_WIDTH_PX = 80;

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten. */
  value: number;
  decimalCount: number;
  unitSymbol: string;
  widthPx: number;
}

/** The longest round distance that fits the bar at the centre of the view. */
export function computeScaleBar(viewport: Viewport, lengthUnit: LengthUnit): ScaleBar {
  const metresPerPixel = getMetresPerPixel(viewport);
  const maxLengthM = MAX_WIDTH_PX * metresPerPixel;
  const largeUnit = LARGE_LENGTH_UNITS[lengthUnit];
  const { factor, symbol } = maxLengthM >= largeUnit.factor ? largeUnit : LENGTH_UNITS[lengthUnit];
  const maxValue = maxLengthM / factor;
  const exponent = Math.floor(Math.log10(maxValue));
  const mantissa = [5, 2].find((candidate) => candidate * 10 ** exponent <= maxValue) ?? 1;
  const value = mantissa * 10 ** exponent;
  return {
    value,
    decimalCount: Math.max(0, -exponent),
    unitSymbol: symbol,
    widthPx: (value * factor) / metresPerPixel,
  };
}
