import { z } from 'zod';

/** The native name of each supported language, by ISO 639-1 code, in picker order. */
export const LANGUAGE_NAMES = {
  ca: 'Català',
  cs: 'Čeština',
  cy: 'Cymraeg',
  da: 'Dansk',
  de: 'Deutsch',
  et: 'Eesti',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  ga: 'Gaeilge',
  hr: 'Hrvatski',
  it: 'Italiano',
  lv: 'Latviešu',
  lt: 'Lietuvių',
  hu: 'Magyar',
  mt: 'Malti',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  fi: 'Suomi',
  sv: 'Svenska',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  sr: 'Српски',
  uk: 'Українська',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const languageSchema = z.enum(LANGUAGES);
export const DEFAULT_LANGUAGE: Language = 'en';

const NORWEGIAN_SUBTAGS = ['no', 'nn'];
/** For these languages the bare subtag would select American or Brazilian rules. */
const REGIONAL_LOCALES: Partial<Record<Language, string>> = { en: 'en-GB', pt: 'pt-PT' };

/** The BCP 47 tag that selects number formats, date formats and plural rules. */
export function getLocale(language: Language): string {
  return REGIONAL_LOCALES[language] ?? language;
}

/** Returns the first supported language among BCP 47 tags in order of preference. */
export function findSupportedLanguage(languageTags: readonly string[]): Language | undefined {
  return languageTags
    .map((languageTag) => languageTag.toLowerCase().split(/[-_]/)[0])
    .map((subtag) => (NORWEGIAN_SUBTAGS.includes(subtag) ? 'nb' : subtag))
    .find((subtag): subtag is Language => languageSchema.safeParse(subtag).success);
}
