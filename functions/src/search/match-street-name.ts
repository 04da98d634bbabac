import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import { containsSequence, listAddressWords } from './address-words';

export interface NameMatch {
  /** The name is one of the phrases, not only a part or a continuation of one. */
  isWholeName: boolean;
  /** Lower is better. */
  rank: number;
}

const MIN_PREFIX_LENGTH = 3;

function listNameWords(text: string): string[] {
  return listAddressWords(text.replace(/\S*\d\S*/g, ''));
}

/** Only the first phrase can match in part, because a later one is usually a district or town. */
export function createStreetNameMatcher(phrases: string[]): (name: string) => NameMatch | null {
  const phraseWords = phrases.map(listNameWords);
  const phraseTexts = phraseWords.map((words) => words.join(' '));
  const [typedPrefix] = phrases.map((phrase) => ` ${normalizeSearchText(phrase)}`);

  function matchName(name: string): NameMatch | null {
    const nameWords = listNameWords(name);
    const phraseIndex = nameWords.length > 0 ? phraseTexts.indexOf(nameWords.join(' ')) : -1;
    if (phraseIndex !== -1) {
      return { isWholeName: true, rank: phraseIndex };
    }
    const isPartialMatch =
      // "Dulwich Road London", where a one-word name would match too much.
      (nameWords.length > 1 && containsSequence(phraseWords[0], nameWords)) ||
      // "Dulwich Rd" in "East Dulwich Road".
      (phraseWords[0].length > 1 && containsSequence(nameWords, phraseWords[0])) ||
      // "Dulwich Ro", while it is being typed.
      (typedPrefix.length > MIN_PREFIX_LENGTH &&
        ` ${normalizeSearchText(name)}`.includes(typedPrefix));
    const wordCountDifference = Math.abs(nameWords.length - phraseWords[0].length);
    return isPartialMatch
      ? { isWholeName: false, rank: phrases.length + wordCountDifference }
      : null;
  }

  // A street has many pieces, and an area has thousands of streets.
  const matchesByName = new Map<string, NameMatch | null>();
  return (name) => {
    if (!matchesByName.has(name)) {
      matchesByName.set(name, matchName(name));
    }
    return matchesByName.get(name) ?? null;
  };
}
