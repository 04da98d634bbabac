import type { CountryCode } from '../country/country-code';
import {
  CONJUNCTION,
  LETTERS,
  NUMBER_PHRASE,
  NUMBER_SIGNS,
  PARCEL_WORD,
  SECTION_PHRASE,
  separateWords,
} from './deed-patterns';

/** A parcel as a deed names it. */
export interface DeedReference {
  /** As written: a name, or the code that the cadastre gives it. */
  municipality?: string;
  /** Other place names in the text, which tell same-named municipalities apart. */
  regions: string[];
  /** In upper case. It is the polígono in Spain; Poland and Czechia have none. */
  section?: string;
  /** A Czech building plot starts with `st. `. */
  number: string;
}

export interface DeedMatch {
  reference: DeedReference;
  /** The text is a short form, or lacks its section. */
  couldBeAddress: boolean;
  /** The text names a further parcel, which was not read. */
  isPartial: boolean;
}

export type ParcelNumber = Pick<DeedReference, 'section' | 'number'>;

/** The parcel's own fields, and the text around them. */
type DeedParts = ParcelNumber & { remainder: string };

const BUILDING_PLOT_MARK = / st(?:avební)?\.? ?[\dp]/i;

/** Captures: section (empty where a country has none), number. */
const SHORT_FORMS: Partial<Record<CountryCode, string>> = {
  CZ: String.raw`()(?:st\.? ?)?(\d{1,5}(?:/\d{1,4})?)`,
  ES: String.raw`(\d{1,3})[ /-](\d{1,5})`,
  FR: String.raw`(?:\d{3} )?(${LETTERS})[ -]?${NUMBER_SIGNS}(\d{1,4})`,
  NL: String.raw`([a-z]{1,2})(?: , |[ -])?${NUMBER_SIGNS}(\d{1,5})`,
  PL: String.raw`()(\d{1,5}(?:/\d{1,4})?)`,
};

const CADASTRAL_UNIT_LABEL =
  / (?:obr(?:[ęe]b(?:ie|u)?|\.)(?: (?:ewidencyjn|geodezyjn)\w+)?|k\.? ?[úu]\.?|k\. o\.|kat(?:astr[áa]ln\S+|\.) [úu]z(?:em\S+|\.)|kadastrale gemeente|gemarkung|commune|t[ée]rmino(?: municipal)?|municipio)(?= )/i;
const REGION_LABEL =
  / (?:gemeente|gemeinde|comune|gm(?:in(?:a|ie|y)|\.)|ob(?:ec|ci)|miejscowo[śs](?:[ćc]i?)|freguesia|powiat|okres|provincia|d[ée]partement)(?= )/gi;
const FIELD_NAME_PHRASE = / (?:lieu-?dit|paraje) [^,]*/gi;
/** The Catastro writes `Parcela 45 EL CERRO. BAEZA (JAÉN)`. */
const UPPER_CASE_FIELD_NAME = /, [A-ZÀ-Þ ]{4,}\.(?= [A-ZÀ-Þ])/;
/** Words of an address, or a number. */
const ADDRESS_SIGN = / (?:ul|al|os|[čc]\.? ?p)\.? |\d/i;
/** `ZB 3`, `n° 17`, `et 17` or `12/4`. */
const UNLABELLED_PARCEL = new RegExp(
  String.raw` (?:(?:[A-Z]{1,2}|n°|nummer|${CONJUNCTION}) \d{1,4}|\d+/\d+) `,
);
const DEPARTMENT_NUMBER = /, \d[\dAB] (?=,|$)/;
const COUNTRIES_WITH_SECTIONS: CountryCode[] = ['ES', 'FR', 'NL'];
/** Lower case only, except for words that begin no place name: "De Bilt" and "A Coruña" are names. */
const CONNECTIVES =
  /^(?:(?:[àavw]|de|del|di|du|des|en|et|in|te|sur|la(?= *$)|el(?= *$))(?: |$)|d['’])+|(?: (?:[àavw]|de|del|en|la|el|sur|te))+$/g;
const DEED_WORDS = new RegExp(
  String.raw` (?:(?:las? |les |une |het |de )?(?:${PARCEL_WORD})|cadastr[ée]e?s?|cadastrale|sis(?:es?)?|situ[ée]e?s?|kadastraal(?: bekend)?(?: als)?|fincas?|r[úu]sticas?|sitas?|pozem(?:ek|ky)|po[łl]o[żz]on[ae]|kommune)(?= )`,
  'gi',
);

export function formatNumber(number: string, phrase: string): string {
  return BUILDING_PLOT_MARK.test(phrase) ? `st. ${number}` : number;
}

function findWordedParts(words: string): DeedParts | null {
  const [sectionPhrase, section, numberAfterSection] = SECTION_PHRASE.exec(words) ?? [];
  const remainder = sectionPhrase ? words.replace(sectionPhrase, ' ,') : words;
  const [numberPhrase, number] = NUMBER_PHRASE.exec(remainder) ?? [];
  if (numberPhrase) {
    return {
      section,
      number: formatNumber(number, numberPhrase),
      remainder: remainder.replace(numberPhrase, ' ,'),
    };
  }
  return numberAfterSection ? { section, number: numberAfterSection, remainder } : null;
}

/** A short form is at the end or the start of a text that has no sign of an address. */
function findShortParts(words: string, countryCode: CountryCode): DeedParts | null {
  const form = SHORT_FORMS[countryCode];
  const text = words.replace(DEED_WORDS, '');
  const match =
    form && (new RegExp(` ${form} $`, 'i').exec(text) ?? new RegExp(`^ ${form} `, 'i').exec(text));
  if (!match) {
    return null;
  }
  const [phrase, section, number] = match;
  const remainder = text.replace(phrase, ' , ');
  return ADDRESS_SIGN.test(remainder.replace(DEPARTMENT_NUMBER, ''))
    ? null
    : {
        section: section === '' ? undefined : section,
        number: formatNumber(number, phrase),
        remainder,
      };
}

function hasFurtherParcel(remainder: string): boolean {
  return [SECTION_PHRASE, NUMBER_PHRASE, UNLABELLED_PARCEL].some((pattern) =>
    pattern.test(remainder),
  );
}

/** A code counts only when it stands alone, because beside a name it can be a postcode. */
function extractPlaceName(phrase: string): string {
  const words = phrase.replace(DEED_WORDS, '').trim().replace(CONNECTIVES, '').split(' ');
  const nameWords = words.filter((word) => !/\d/.test(word));
  return (nameWords.length > 0 ? nameWords : words).join(' ');
}

/** Starts with the name that is labelled as the cadastral unit, or else with the first one. */
function listPlaceNames(remainder: string): string[] {
  const [beforeLabel, ...afterLabel] = remainder
    .replace(UPPER_CASE_FIELD_NAME, ',')
    .split(CADASTRAL_UNIT_LABEL);
  return [...afterLabel, beforeLabel]
    .flatMap((text) =>
      `${text} `.replace(REGION_LABEL, ' ,').replace(FIELD_NAME_PHRASE, ' ').split(','),
    )
    .map(extractPlaceName)
    .filter((name) => name !== '');
}

export function normalizeParcelNumber({ section, number }: ParcelNumber): ParcelNumber {
  return {
    section: section?.toUpperCase().replace(/^0+(?=.)/, ''),
    number: number.replace(/\b0+(?=\d)/g, ''),
  };
}

/** Reads a deed's wording, such as `Baeza polígono 12 parcela 45`, or its short form. */
export function parseDeedReference(text: string, countryCode: CountryCode): DeedMatch | null {
  const words = separateWords(text);
  const wordedParts = findWordedParts(words);
  const parts = wordedParts ?? findShortParts(words, countryCode);
  if (!parts) {
    return null;
  }
  const [municipality, ...regions] = listPlaceNames(parts.remainder);
  const { section, number } = normalizeParcelNumber(parts);
  // `Lipki, Polna 12` names a street as well as a place.
  if (!wordedParts && section === undefined && regions.length > 0 && !number.includes('/')) {
    return null;
  }
  const lacksSection = section === undefined && COUNTRIES_WITH_SECTIONS.includes(countryCode);
  return {
    reference: { municipality, regions, section, number },
    couldBeAddress: !wordedParts || lacksSection,
    isPartial: hasFurtherParcel(parts.remainder),
  };
}
