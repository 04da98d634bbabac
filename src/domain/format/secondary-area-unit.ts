import type { AreaUnit } from '../preferences';

/** About one acre. A smaller parcel is a house plot, whose size people know in square metres. */
const MIN_FIELD_AREA_M2 = 4000;

/**
 * The unit to show beside `areaUnit`, or null when none adds anything. `localUnit` is the default
 * unit of the parcel's country.
 */
export function selectSecondaryAreaUnit(
  areaM2: number,
  areaUnit: AreaUnit,
  localUnit: AreaUnit,
): AreaUnit | null {
  const candidates: AreaUnit[] = areaM2 < MIN_FIELD_AREA_M2 ? ['m2'] : ['ha', localUnit, 'm2'];
  return candidates.find((candidate) => candidate !== areaUnit) ?? null;
}
