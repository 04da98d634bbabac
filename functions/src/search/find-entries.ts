import type { CountryCode } from '@/domain/country/country-code';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import { removeCountryName } from './country-names';
import type { GazetteerEntry } from './gazetteer-file';
import type { NameIndex } from './name-index';
import { containsName, preferMatches } from './place-names';

const MAX_POST_TOWN_DISTANCE_M = 30_000;
const POSTCODE = /\b(?:\d{4,6}|\d\d-\d{3}|\d{3} \d\d)\b/;

/** `areaName` is a region, or a town nearby as in a postal address. */
function createAreaFilter(index: NameIndex, areaName: string): (entry: GazetteerEntry) => boolean {
  const towns = index.findByName(areaName);
  return (entry) =>
    containsName(`${entry.region ?? ''}, ${entry.parentRegion ?? ''}`, areaName) ||
    towns.some((town) => computeHaversineDistanceM(entry, town) <= MAX_POST_TOWN_DISTANCE_M);
}

/** Without a comma the last words must be a known area, or "London Road" would find London. */
function findByNameAndArea(index: NameIndex, text: string): GazetteerEntry[] {
  const words = text.trim().split(/\s+/);
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const entries = index
      .findByName(words.slice(0, wordCount).join(' '))
      .filter(createAreaFilter(index, words.slice(wordCount).join(' ')));
    if (entries.length > 0) {
      return entries;
    }
  }
  return [];
}

/** Finds a name that areas may follow, as in `Chedworth, Gloucestershire, UK`. */
export function findEntries(
  index: NameIndex,
  { text, countryCode }: { text: string; countryCode: CountryCode },
  findMatches: (name: string) => GazetteerEntry[],
): GazetteerEntry[] {
  const wholeTextMatches = findMatches(text);
  if (wholeTextMatches.length > 0) {
    return wholeTextMatches;
  }
  const [firstPart, ...areaNames] = text.replace(POSTCODE, '').split(/[,(]/);
  const name = removeCountryName(firstPart.trim(), countryCode);
  const matches = findMatches(name);
  return areaNames.reduce(
    (entries, areaName) => preferMatches(entries, createAreaFilter(index, areaName)),
    matches.length > 0 ? matches : findByNameAndArea(index, name),
  );
}
