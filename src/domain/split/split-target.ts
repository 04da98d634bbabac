import { z } from 'zod';
import type { Formatters } from '../format/formatters';
import { AREA_UNITS } from '../format/units';
import { parseDecimal, parseGroupedDecimal } from '../geodesy/parse-decimal';
import { areaUnitSchema } from '../preferences';

export const SPLIT_UNITS = ['percent', ...areaUnitSchema.options] as const;
export type SplitUnit = (typeof SPLIT_UNITS)[number];

const splitTargetSchema = z.object({ amount: z.string(), unit: z.enum(SPLIT_UNITS) });
/** The area to cut off, as the user typed it. */
export type SplitTarget = z.infer<typeof splitTargetSchema>;

const MIN_PART_AREA_M2 = 1;
const ROUNDING_TOLERANCE_M2 = 1e-6;
const PERCENT_DECIMAL_COUNT = 2;

export interface SplitTargetRange {
  min: number;
  max: number;
  decimalCount: number;
}

export function getSplitUnitSymbol(unit: SplitUnit): string {
  return unit === 'percent' ? '%' : AREA_UNITS[unit].symbol;
}

function getUnitAreaM2(unit: SplitUnit, totalAreaM2: number): number {
  return unit === 'percent' ? totalAreaM2 / 100 : AREA_UNITS[unit].factor;
}

export function canSplitArea(totalAreaM2: number): boolean {
  return totalAreaM2 >= 2 * MIN_PART_AREA_M2;
}

/** The valid targets in `unit`, rounded inwards so that both stated limits are valid. */
export function getSplitTargetRange(unit: SplitUnit, totalAreaM2: number): SplitTargetRange {
  const decimalCount = unit === 'percent' ? PERCENT_DECIMAL_COUNT : AREA_UNITS[unit].decimalCount;
  const stepsPerUnit = 10 ** decimalCount;
  const stepM2 = getUnitAreaM2(unit, totalAreaM2) / stepsPerUnit;
  return {
    min: Math.ceil(MIN_PART_AREA_M2 / stepM2) / stepsPerUnit,
    max: Math.floor((totalAreaM2 - MIN_PART_AREA_M2) / stepM2) / stepsPerUnit,
    decimalCount,
  };
}

/** Half of `totalAreaM2` in `unit`, as the user would type it. */
export function formatDefaultAmount(
  unit: SplitUnit,
  totalAreaM2: number,
  { formatNumber }: Pick<Formatters, 'formatNumber'>,
): string {
  const decimalCount = unit === 'percent' ? 0 : AREA_UNITS[unit].decimalCount;
  return formatNumber(totalAreaM2 / 2 / getUnitAreaM2(unit, totalAreaM2), decimalCount);
}

/** Converts a typed amount to square metres; null unless it is a valid target. */
export function parseSplitTarget(
  { amount, unit }: SplitTarget,
  totalAreaM2: number,
): number | null {
  // Square metres are written without a fraction, so "2,500" has a thousands separator.
  const value = (unit === 'm2' ? parseGroupedDecimal(amount) : null) ?? parseDecimal(amount) ?? 0;
  const targetAreaM2 = value * getUnitAreaM2(unit, totalAreaM2);
  const smallerPartM2 = Math.min(targetAreaM2, totalAreaM2 - targetAreaM2);
  return smallerPartM2 >= MIN_PART_AREA_M2 - ROUNDING_TOLERANCE_M2 ? targetAreaM2 : null;
}

export function createSplitTargetSchema(totalAreaM2: number): typeof splitTargetSchema {
  return splitTargetSchema.refine((target) => parseSplitTarget(target, totalAreaM2) !== null, {
    path: ['amount'],
  });
}
