import type { CountryCode } from '@/domain/country/country-code';
import { LANGUAGES } from '@/domain/language';
import { normalizeSearchText } from '@/domain/search/normalize-search-text';

const INFORMAL_NAMES: Partial<Record<CountryCode, string[]>> = {
  CZ: ['Czech Republic', 'Česká republika'],
  GB: ['UK', 'U.K.', 'Great Britain', 'Britain', 'England', 'Scotland', 'Wales'],
  NL: ['The Netherlands', 'Holland'],
};
const MAX_NAME_WORD_COUNT = 3;

const namesByCountry = new Map<CountryCode, Set<string>>();

function getCountryNames(countryCode: CountryCode): Set<string> {
  let names = namesByCountry.get(countryCode);
  if (!names) {
    const translations = LANGUAGES.map(
      (language) => new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? '',
    );
    const informalNames = INFORMAL_NAMES[countryCode] ?? [];
    names = new Set([countryCode, ...translations, ...informalNames].map(normalizeSearchText));
    namesByCountry.set(countryCode, names);
  }
  return names;
}

/** Removes the country's name, in any of the app's languages, from the end of `text`. */
export function removeCountryName(text: string, countryCode: CountryCode): string {
  const names = getCountryNames(countryCode);
  const separator = [...text.matchAll(/[\s,]+/g)]
    .slice(-MAX_NAME_WORD_COUNT)
    .find(({ index }) => index > 0 && names.has(normalizeSearchText(text.slice(index))));
  return separator ? removeCountryName(text.slice(0, separator.index), countryCode) : text;
}
