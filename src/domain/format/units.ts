import type { AreaUnit, LengthUnit } from '../preferences';

interface UnitDefinition {
  symbol: string;
  /** Metres or square metres in one unit. */
  factor: number;
  decimalCount: number;
}

export const LENGTH_UNITS: Record<LengthUnit, UnitDefinition> = {
  m: { symbol: 'm', factor: 1, decimalCount: 2 },
  ft: { symbol: 'ft', factor: 0.3048, decimalCount: 2 },
};

export const LARGE_LENGTH_UNITS: Record<LengthUnit, Omit<UnitDefinition, 'decimalCount'>> = {
  m: { symbol: 'km', factor: 1000 },
  ft: { symbol: 'mi', factor: 1609.344 },
};

export const AREA_UNITS: Record<AreaUnit, UnitDefinition> = {
  m2: { symbol: 'm²', factor: 1, decimalCount: 0 },
  ha: { symbol: 'ha', factor: 10_000, decimalCount: 4 },
  ac: { symbol: 'ac', factor: 4046.8564224, decimalCount: 4 },
};
