import type { CountryCode } from '../country/country-code';
import type { ParcelSummary } from '../parcel/parcel';
import { matchesParcelIdentifier } from '../parcel/parcel-identifiers';
import type { Drawing, ItemLabel } from '../project/entities';
import { listReadings, type SearchReading } from './classify-search-text';
import { normalizeSearchText } from './normalize-search-text';

/** Something on the phone, which opens without a request. `itemId` is set if it is in a project. */
export type LocalItem = ItemLabel &
  (
    | { kind: 'parcel'; itemId?: string; parcel: ParcelSummary }
    | { kind: 'drawing'; itemId: string; drawing: Pick<Drawing, 'kind' | 'areaM2'> }
  );

export interface LocalIndexEntry {
  item: LocalItem;
  /** Normalised, with a space around every word and `|` between the fields. */
  text: string;
}

export interface LocalQuery {
  text: string;
  countryCode: CountryCode;
  readings: SearchReading[];
}

export function createLocalIndexEntry(item: LocalItem): LocalIndexEntry {
  const parcel = item.kind === 'parcel' ? item.parcel : undefined;
  const fields = [
    item.name,
    item.lot?.name,
    parcel?.inspireId,
    parcel?.nationalReference,
    parcel?.locality,
  ];
  return { item, text: ` ${normalizeSearchText(fields.filter(Boolean).join(' | '))} ` };
}

/** Words may be in any order and field. A number must be whole, or "Lot 2" would find ID 2048. */
function createWordFilter(searchText: string): (entry: LocalIndexEntry) => boolean {
  const phrase = normalizeSearchText(searchText);
  const wordStarts = phrase.split(' ').map((word) => (/\d$/.test(word) ? ` ${word} ` : ` ${word}`));
  return ({ text }) =>
    phrase !== '' && (text.includes(phrase) || wordStarts.every((start) => text.includes(start)));
}

function createIdentifierFilter(
  identifier: string,
  countryCode: CountryCode,
): (entry: LocalIndexEntry) => boolean {
  // Normalising an identifier is slow, so most entries are excluded by its longest number.
  const [longestNumber = ''] = [...(identifier.match(/[1-9]\d*/g) ?? [])].sort(
    (first, second) => second.length - first.length,
  );
  return ({ item, text }) =>
    text.includes(longestNumber) &&
    item.kind === 'parcel' &&
    item.parcel.countryCode === countryCode &&
    matchesParcelIdentifier(item.parcel, identifier);
}

/** The items whose name, lot, identifier or locality matches. */
export function searchLocalIndex(
  entries: LocalIndexEntry[],
  { text, countryCode, readings }: LocalQuery,
): LocalItem[] {
  const filters = [createWordFilter(text)];
  for (const deed of listReadings(readings, 'deed-reference')) {
    filters.push(createWordFilter([deed.municipality, deed.section, deed.number].join(' ')));
  }
  for (const parcelId of listReadings(readings, 'parcel-id')) {
    filters.push(createIdentifierFilter(parcelId.identifier, countryCode));
  }
  return entries
    .filter((entry) => filters.some((isMatch) => isMatch(entry)))
    .map(({ item }) => item);
}
