import type { CountryCode } from '../country/country-code';
import { LIMITS } from '../limits';
import {
  CONJUNCTION,
  LETTERS,
  NUMBER,
  NUMBER_SIGN,
  NUMBER_SIGNS,
  PARCEL_WORD,
  SECTION_WORD,
  separateWords,
} from './deed-patterns';
import {
  formatNumber,
  normalizeParcelNumber,
  parseDeedReference,
  type DeedMatch,
  type DeedReference,
  type ParcelNumber,
} from './parse-deed-reference';

export interface DeedList extends Omit<DeedMatch, 'reference'> {
  /** Distinct, and at most `LIMITS.parcelsPerSearch`. */
  references: DeedReference[];
}

/** An item after the first. Without a section, it has that of the item before it. */
interface ListItem extends ParcelNumber {
  endsRange: boolean;
  /** Only a space precedes its number. */
  isUndelimited: boolean;
}

const RANGE_WORD = '(?:[àa]|al|a la|hasta|t/m|tot en met|do|a[žz]|bis)';
/** Captures: range word. */
const SEPARATOR = `(?: ,)?(?: ${CONJUNCTION}| (${RANGE_WORD}))?`;
const NOT_SECTION = '(?!(?:n[or]|d[euz]|l[ae]|te|op|st)[ .])';
const AFTER_NUMBER = String.raw`(?= |[-–]\d)`;
/** The hyphen of `12-14`, at the start of the text after a number. */
const RANGE_HYPHEN = /^[-–](?=[\d/]+ )/;
/** Captures: range word, labelled section, unlabelled section, number. */
const LIST_ITEM = new RegExp(
  `^${SEPARATOR} (?:l[ae]s? )?` +
    String.raw`(?:(?:${SECTION_WORD} (${LETTERS}|\d{1,4}(?= ))|${NOT_SECTION}(${LETTERS}))[ -]?(?:, )?)?` +
    String.raw`(?:(?:${PARCEL_WORD}) |st\.? ?|${NUMBER_SIGN}){0,4}(${NUMBER})\.?${AFTER_NUMBER}`,
  'i',
);
const NUMBER_END = new RegExp(String.raw`[1-9]\d*[a-z]?${AFTER_NUMBER}`, 'gi');
/** At most a postcode, a municipality code, a prefix and a section precede the first parcel. */
const MAX_LEADING_NUMBER_COUNT = 5;
/** Captures: the parcels and the section of `parcelas 45 y 46 del polígono 12`. */
const TRAILING_SECTION = new RegExp(
  String.raw`( (?:${PARCEL_WORD}) ${NUMBER_SIGNS}(?:(?:${NUMBER}|,|${CONJUNCTION}|${RANGE_WORD}) )+)(?:del|de la)( ${SECTION_WORD} \w{1,4})(?= )`,
  'gi',
);
/** `HA` and `CA` are sections when a number without a unit follows. */
const NOT_SECTION_HA_OR_CA = String.raw`(?![hc]a[ -]?(?:n[°o]s? ?)?\d+\b(?! ?c?a\b))`;
/** `o pow. 0,25 ha`, `, 1 250 m²` or `2 ha 30 a 15 ca`. */
const AREA = new RegExp(
  String.raw`(?:, \d{1,3} (?=\d{3})|o pow\S+ |\b)\d+(?:[.,]\d+)? ?${NOT_SECTION_HA_OR_CA}` +
    String.raw`(?:ha|m[2²]|ca|a(?= ?\d+ ?${NOT_SECTION_HA_OR_CA}ca\b))(?: ?\d+ ?c?a)*(?![a-zà-ž])`,
  'gi',
);
/** A postcode or the code of a cadastral unit, at the start of the text after a number. */
const PLACE_CODES: Partial<Record<CountryCode, RegExp>> = {
  CZ: /^[ ,]+(?:\d{6} |\d{3} ?\d{2} (?![avk][ .])[^\d,]{3})/i,
  ES: /^[ ,]+(?:en )?\d{5} (?!de|pol)[^\d,]{3}/i,
  FR: /^[ ,]+(?:[àa] )?\d{5} /i,
  NL: /^[ ,]+\d{4} ?(?!en |te |in |de )[a-z]{2} (?!\d)/i,
  PL: /^[ ,]+(?:0\d+|\d{2}-\d{3}) /,
};

export function formatParcelNumber({ section, number }: ParcelNumber): string {
  return section === undefined ? number : `${section} ${number}`;
}

/** Removes areas, ends a list before a number in parentheses, and puts each section before its parcels. */
function prepareWords(text: string): string {
  return separateWords(text.replace(AREA, '').replace(/\((?=\d)/g, ',(')).replace(
    TRAILING_SECTION,
    '$2$1,',
  );
}

/** Reads the items at the start of `text`. */
function readListItems(
  text: string,
  countryCode: CountryCode,
): { items: ListItem[]; remainder: string } {
  const words = text.replace(RANGE_HYPHEN, ' à ');
  const match = LIST_ITEM.exec(words);
  if (!match || PLACE_CODES[countryCode]?.test(words)) {
    return { items: [], remainder: text };
  }
  const [phrase, rangeWord, labelledSection, section, number] = match;
  // "A" is a section, and "a" is "and" in Czech.
  const isSectionA = rangeWord === 'A' && ['FR', 'NL'].includes(countryCode);
  const isConjunction = rangeWord?.toLowerCase() === 'a' && ['CZ', 'SK'].includes(countryCode);
  const item = {
    ...normalizeParcelNumber({
      section: isSectionA ? rangeWord : (labelledSection ?? section),
      number: formatNumber(number, phrase),
    }),
    endsRange: rangeWord !== undefined && !isSectionA && !isConjunction,
    isUndelimited: phrase === ` ${number}`,
  };
  const { items, remainder } = readListItems(words.slice(phrase.length), countryCode);
  return { items: [item, ...items], remainder };
}

/**
 * The numbers after `first`, up to `last`. Null unless only their last parts differ and ascend.
 * It stops as soon as the list exceeds the limit.
 */
function expandRange(first: ParcelNumber, last: ParcelNumber): ParcelNumber[] | null {
  const [[prefix, start], [lastPrefix, end]] = [first, last].map(({ number }) =>
    number.split(/(\d+)$/),
  );
  const count = Number(end) - Number(start);
  const isRange = first.section === last.section && prefix === lastPrefix && count > 0;
  return isRange
    ? Array.from({ length: Math.min(count, LIMITS.parcelsPerSearch) }, (_value, index) => ({
        section: first.section,
        number: `${prefix}${Number(start) + index + 1}`,
      }))
    : null;
}

function createList(
  { reference, couldBeAddress, isPartial }: DeedMatch,
  items: ListItem[],
): DeedList {
  const parcelNumbers: ParcelNumber[] = [reference];
  let hasInvalidRange = false;
  for (const { section, number, endsRange } of items) {
    const previous = parcelNumbers[parcelNumbers.length - 1];
    const current = { section: section ?? previous.section, number };
    const addedNumbers = endsRange ? expandRange(previous, current) : [current];
    hasInvalidRange ||= addedNumbers === null;
    parcelNumbers.push(...(addedNumbers ?? [current]));
  }
  const distinctNumbers = new Map(parcelNumbers.map((item) => [formatParcelNumber(item), item]));
  return {
    references: [...distinctNumbers.values()]
      .slice(0, LIMITS.parcelsPerSearch)
      .map((parcelNumber) => ({ ...reference, ...parcelNumber })),
    couldBeAddress,
    isPartial: isPartial || hasInvalidRange || distinctNumbers.size > LIMITS.parcelsPerSearch,
  };
}

/** Null unless a list continues at `index`, after the first parcel number of the text. */
function parseListAt(words: string, index: number, countryCode: CountryCode): DeedList | null {
  const prefix = words.slice(0, index);
  const { items, remainder } = readListItems(words.slice(index), countryCode);
  const first = items.length > 0 ? parseDeedReference(prefix, countryCode)?.reference : undefined;
  // In `parcela 45, polígono 12, parcela 7`, the section belongs to the number before it.
  if (
    !first ||
    (first.section === undefined && items.some(({ section }) => section !== undefined))
  ) {
    return null;
  }
  const match = parseDeedReference(prefix + remainder, countryCode);
  const isAddress = match?.couldBeAddress && items.some(({ isUndelimited }) => isUndelimited);
  return match?.reference.number === first.number && !isAddress ? createList(match, items) : null;
}

/** Reads a wording of one or more parcels in one municipality: `Veere N 1411, 1415 t/m 1417`. */
export function parseDeedList(text: string, countryCode: CountryCode): DeedList | null {
  const words = prepareWords(text);
  const match = parseDeedReference(words, countryCode);
  const numbers = [...words.matchAll(NUMBER_END)].slice(0, MAX_LEADING_NUMBER_COUNT);
  for (const { 0: numberEnd, index } of numbers) {
    const list = parseListAt(words, index + numberEnd.length, countryCode);
    // `obręb 5, działka 12` is one worded parcel, not a short form that lists two.
    const isLessCertain = list?.couldBeAddress && match?.couldBeAddress === false;
    if (list?.references[0].number.endsWith(numberEnd) && !isLessCertain) {
      return list;
    }
  }
  return match && createList(match, []);
}
