import type { CountryCode } from '../country/country-code';

/** The countries whose parcels can be found by a deed reference, each with a wording that works. */
export const DEED_EXAMPLES = {
  CZ: 'parc. č. 1960/1 v k.ú. Brušperk',
  ES: 'Baeza polígono 12 parcela 45',
  FR: 'Penmarch section AW n° 1',
  NL: 'Veere sectie N nummer 1411',
  PL: 'działka nr 12/3, obręb Lipki',
} satisfies Partial<Record<CountryCode, string>>;
export type DeedCountryCode = keyof typeof DEED_EXAMPLES;

/** The countries that have an open address register, each with an address in it. */
export const ADDRESS_EXAMPLES = {
  BE: 'Botermarkt 1, 9000 Gent',
  CH: 'Bundesplatz 3, 3011 Bern',
  EE: 'Raekoja plats 1, Tallinn',
  ES: 'Calle Mayor 71, Madrid',
  FR: '12 rue de la Paix, Paris',
  NL: 'Nieuwezijds Voorburgwal 147, Amsterdam',
  NO: 'Karl Johans gate 1, Oslo',
  PL: 'Marszałkowska 1, Warszawa',
  SK: 'Pribinova 2, Bratislava',
} satisfies Partial<Record<CountryCode, string>>;
export type AddressCountryCode = keyof typeof ADDRESS_EXAMPLES;

export function hasDeedSearch(countryCode: CountryCode): countryCode is DeedCountryCode {
  return countryCode in DEED_EXAMPLES;
}

export function hasAddressSearch(countryCode: CountryCode): countryCode is AddressCountryCode {
  return countryCode in ADDRESS_EXAMPLES;
}
