import type { CountryCode } from '../country/country-code';

/** The time zone of each capital. */
export const TIME_ZONES: Record<CountryCode, string> = {
  BE: 'Europe/Brussels',
  CH: 'Europe/Zurich',
  CZ: 'Europe/Prague',
  DE: 'Europe/Berlin',
  EE: 'Europe/Tallinn',
  ES: 'Europe/Madrid',
  FI: 'Europe/Helsinki',
  FR: 'Europe/Paris',
  GB: 'Europe/London',
  HR: 'Europe/Zagreb',
  IE: 'Europe/Dublin',
  IT: 'Europe/Rome',
  LT: 'Europe/Vilnius',
  LU: 'Europe/Luxembourg',
  LV: 'Europe/Riga',
  NL: 'Europe/Amsterdam',
  NO: 'Europe/Oslo',
  PL: 'Europe/Warsaw',
  PT: 'Europe/Lisbon',
  RO: 'Europe/Bucharest',
  SI: 'Europe/Ljubljana',
  SK: 'Europe/Bratislava',
};

/** The calendar date (`YYYY-MM-DD`) in the country at `timeMs`. The view quota restarts with it. */
export function getQuotaDay(countryCode: CountryCode, timeMs: number): string {
  const [month, day, year] = new Date(timeMs)
    .toLocaleDateString('en-US', {
      timeZone: TIME_ZONES[countryCode],
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
    .split('/');
  return `${year}-${month}-${day}`;
}
