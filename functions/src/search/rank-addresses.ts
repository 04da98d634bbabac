import type { Address } from '@/domain/api/search-endpoints';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { AddressFields } from './address-source';
import { containsSequence, listAddressWords } from './address-words';

const KIND_ORDER: Address['kind'][] = ['address', 'street', 'near-miss'];
const MAX_NEAR_MISS_COUNT = 4;
/** A shorter text without a number is usually a town, for which every street would be a near miss. */
const MIN_STREET_WORD_COUNT = 3;
/** A Dutch postcode belongs to one street, and so can replace it. */
const STREET_POSTCODE = /^\d{4}[A-Z]{2}$/;

/** Removes one occurrence for each of `removedWords`, so that "8 rue du 8 Mai" keeps an 8. */
function subtractWords(words: string[], removedWords: string[]): string[] {
  return removedWords.reduce((remainingWords, word) => {
    const index = remainingWords.indexOf(word);
    return remainingWords.filter((_word, wordIndex) => wordIndex !== index);
  }, words);
}

function containsWords(words: string[], text?: string | null): boolean {
  return Boolean(text) && containsSequence(words, listAddressWords(text ?? ''));
}

/** "Paris" is also a word of Le Touquet-Paris-Plage, and "Madrid" the province of many towns. */
function isSameLocality(
  localityWords: string[],
  match: AddressFields,
  ownWords: string[],
): boolean {
  const { label, postcode, towns, regions } = match;
  const matchWords = listAddressWords([label, postcode, ...towns, regions].join(' '));
  const unknownWords = subtractWords(localityWords, subtractWords(matchWords, ownWords));
  const namesTown = localityWords.some((word) => /\D/.test(word));
  const isTownConfirmed = [postcode, ...towns].some((name) => containsWords(localityWords, name));
  return unknownWords.length === 0 && (isTownConfirmed || !namesTown);
}

/** A register scores a wrong number or town almost as high as the right one, so words are compared. */
function classifyMatch(textWords: string[], match: AddressFields): Address['kind'] {
  const { street = '', houseNumber, postcode } = match;
  const streetWords = listAddressWords(street);
  const ownWords = [...streetWords, ...listAddressWords(houseNumber ?? '')];
  // People omit a street's first words, such as "rue" or a given name, but not its last.
  const hasStreet =
    streetWords.slice(-1).every((word) => textWords.includes(word)) ||
    (STREET_POSTCODE.test(postcode ?? '') && containsWords(textWords, postcode));
  if (!hasStreet || !isSameLocality(subtractWords(textWords, ownWords), match, ownWords)) {
    return 'near-miss';
  }
  if (houseNumber === undefined) {
    return 'street';
  }
  return containsWords(subtractWords(textWords, streetWords), houseNumber)
    ? 'address'
    : 'near-miss';
}

/** Classifies a register's matches for `text`, and lists the exact ones first. */
export function rankAddresses(text: string, matches: (AddressFields & LatLon)[]): Address[] {
  const textWords = listAddressWords(text);
  const isUsefulNearMiss = ({ houseNumber }: AddressFields): boolean =>
    /\d/.test(text) || (houseNumber === undefined && textWords.length >= MIN_STREET_WORD_COUNT);
  const addresses = matches
    .filter(({ street }) => street !== undefined)
    .map((match) => ({ ...match, kind: classifyMatch(textWords, match) }))
    .filter((match) => match.kind !== 'near-miss' || isUsefulNearMiss(match))
    .map(({ kind, label, lat, lon, inspireId }) => ({ kind, label, lat, lon, inspireId }));
  return KIND_ORDER.flatMap((kind) =>
    addresses
      .filter((address) => address.kind === kind)
      .slice(0, kind === 'near-miss' ? MAX_NEAR_MISS_COUNT : undefined),
  );
}
