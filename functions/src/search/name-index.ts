import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import type { GazetteerEntry } from './gazetteer-file';

interface NameKey {
  text: string;
  /** Lower is better. */
  tier: number;
}

interface IndexedKey extends NameKey {
  entry: GazetteerEntry;
}

/** Both functions list the best match first. */
export interface NameIndex {
  /** The entries with a name, or a later word of one, that starts with `text`. */
  findByPrefix(text: string): GazetteerEntry[];
  findByName(name: string): GazetteerEntry[];
}

const TIERS = { name: 0, alternateName: 1, laterWords: 4 };
/** Ranks a prefix of a name below every complete name. */
const PREFIX_PENALTY = 2;
const MAX_POPULATION = 1e9;
const MAX_RANKED_KEY_COUNT = 1000;

function listSaintSpellings(text: string): string[] {
  return /\b(st|saint)e? /.test(text)
    ? [text.replace(/\bsaint(e?) /g, 'st$1 '), text.replace(/\bst(e?) /g, 'saint$1 ')]
    : [text];
}

/** The normalised texts that find an entry: its names, and its name from each later word on. */
function listNameKeys({ name, alternateNames }: GazetteerEntry): NameKey[] {
  const normalizedName = normalizeSearchText(name);
  const words = normalizedName.split(' ');
  return [
    ...listSaintSpellings(normalizedName).map((text) => ({ text, tier: TIERS.name })),
    ...alternateNames.map((alternateName) => ({
      text: normalizeSearchText(alternateName),
      tier: TIERS.alternateName,
    })),
    ...words
      .slice(1)
      .map((_word, index) => ({ text: words.slice(index + 1).join(' '), tier: TIERS.laterWords })),
  ];
}

/** Orders keys that start with `query` by tier and then by population, and returns the best entries. */
function rankMatches(matches: IndexedKey[], query: string): GazetteerEntry[] {
  function computeScore({ text, tier, entry }: IndexedKey): number {
    // An alternate name typed in full, such as "München" for Munich, counts as the name itself.
    const isComplete = text.length === query.length;
    const rank = isComplete ? Math.max(tier, TIERS.alternateName) : tier + PREFIX_PENALTY;
    return rank * MAX_POPULATION - entry.population;
  }
  // One letter matches tens of thousands of keys, which only a typed array sorts quickly.
  const scores = Float64Array.from(matches, computeScore);
  const maxScore = scores.slice().sort()[MAX_RANKED_KEY_COUNT] ?? Infinity;
  const bestMatches = matches
    .filter((_key, index) => scores[index] <= maxScore)
    .sort((first, second) => computeScore(first) - computeScore(second));
  return [...new Set(bestMatches.map(({ entry }) => entry))];
}

function findLowerBound(keys: IndexedKey[], text: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (keys[middle].text < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Builds a sorted key array, in which the matches of a prefix are one contiguous range. */
export function createNameIndex(entries: GazetteerEntry[]): NameIndex {
  const keys = entries.flatMap((entry) => listNameKeys(entry).map((key) => ({ ...key, entry })));
  keys.sort((first, second) => Number(first.text > second.text) - Number(first.text < second.text));

  function listKeys(query: string, endText: string): IndexedKey[] {
    return query === ''
      ? []
      : keys.slice(findLowerBound(keys, query), findLowerBound(keys, endText));
  }

  return {
    findByPrefix(text) {
      const query = normalizeSearchText(text);
      return rankMatches(listKeys(query, `${query}\uffff`), query);
    },
    findByName(name) {
      const query = normalizeSearchText(name);
      const equalKeys = listKeys(query, `${query} `);
      return rankMatches(
        equalKeys.filter(({ tier }) => tier !== TIERS.laterWords),
        query,
      );
    },
  };
}
