import type { Preferences } from '../preferences';
import type { CountryCode } from './country-code';

const ACRE_COUNTRIES: readonly CountryCode[] = ['GB', 'IE'];
/** Countries whose land registers state areas in hectares; the others use square metres. */
const HECTARE_COUNTRIES: readonly CountryCode[] = ['EE', 'FI', 'LT', 'LV', 'PL'];

export function getDefaultUnits(
  countryCode: CountryCode,
): Pick<Preferences, 'lengthUnit' | 'areaUnit'> {
  if (ACRE_COUNTRIES.includes(countryCode)) {
    return { lengthUnit: 'm', areaUnit: 'ac' };
  }
  return { lengthUnit: 'm', areaUnit: HECTARE_COUNTRIES.includes(countryCode) ? 'ha' : 'm2' };
}
