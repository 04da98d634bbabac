import type { CountryCode } from '../country/country-code';
import { isLink } from '../geodesy/map-link';
import { parseCoordinate, type ValidCoordinate } from '../geodesy/parse-coordinate';
import { LIMITS } from '../limits';
import { normalizeParcelIdentifier } from '../parcel/parcel-identifiers';
import { formatParcelNumber, parseDeedList } from './parse-deed-list';
import type { DeedReference } from './parse-deed-reference';
import { hasDeedSearch } from './search-capabilities';

/** `identifier` is in canonical form. `isPartial`: the text also names a parcel that has no reading. */
export type ParcelReading =
  | { kind: 'parcel-id'; identifier: string; isPartial?: boolean }
  | ({ kind: 'deed-reference'; isPartial?: boolean } & DeedReference);

export type SearchReading =
  | { kind: 'coordinate'; coordinate: ValidCoordinate }
  | ParcelReading
  | { kind: 'title-number'; titleNumber: string }
  /** An address, a street or a locality. */
  | { kind: 'text'; text: string };

const TITLE_NUMBER = /^(?:TITLE(?: (?:NUMBER|NO))?[.:\s]+)?([A-Z]{1,3}) ?(\d{3,6})[.,;]?$/;

function findTitleNumber(text: string, countryCode: CountryCode): SearchReading | null {
  const match = countryCode === 'GB' && TITLE_NUMBER.exec(text.toUpperCase());
  return match ? { kind: 'title-number', titleNumber: match[1] + match[2] } : null;
}

function findIdentifier(text: string, countryCode: CountryCode): ParcelReading | null {
  const identifier = normalizeParcelIdentifier(text, countryCode);
  return identifier === null ? null : { kind: 'parcel-id', identifier };
}

/** A wording that gives the municipality's code is a complete identifier. */
function classifyDeedReference(reference: DeedReference, countryCode: CountryCode): ParcelReading {
  const { municipality, section, number } = reference;
  const identifierText = [municipality, section, number].filter(Boolean).join(' ');
  const identifier =
    municipality === undefined ? null : findIdentifier(identifierText, countryCode);
  return identifier ?? { kind: 'deed-reference', ...reference };
}

function classifyWords(text: string, countryCode: CountryCode): SearchReading[] {
  const deed = parseDeedList(text, countryCode);
  if (!deed) {
    return [{ kind: 'text', text }];
  }
  const readings = deed.references
    .map((reference) => classifyDeedReference(reference, countryCode))
    .map((reading) => (deed.isPartial ? { ...reading, isPartial: true } : reading));
  return deed.couldBeAddress ? [...readings, { kind: 'text', text }] : readings;
}

/**
 * Returns every plausible reading of the search field. A link or an overlong text can only be a
 * coordinate, so neither is ever sent to the server.
 */
export function classifySearchText(rawText: string, countryCode: CountryCode): SearchReading[] {
  const text = rawText.trim();
  const coordinate = parseCoordinate(text, countryCode);
  const coordinateReadings: SearchReading[] =
    coordinate.kind === 'invalid' ? [] : [{ kind: 'coordinate', coordinate }];
  if (text === '' || text.length > LIMITS.searchTextLength || isLink(text)) {
    return coordinateReadings;
  }
  const codeReadings = [
    ...coordinateReadings,
    findIdentifier(text, countryCode),
    findTitleNumber(text, countryCode),
  ].filter((reading) => reading !== null);
  return codeReadings.length > 0 ? codeReadings : classifyWords(text, countryCode);
}

export function listReadings<Kind extends SearchReading['kind']>(
  readings: SearchReading[],
  kind: Kind,
): Extract<SearchReading, { kind: Kind }>[] {
  return readings.filter(
    (reading): reading is Extract<SearchReading, { kind: Kind }> => reading.kind === kind,
  );
}

export function findReading<Kind extends SearchReading['kind']>(
  readings: SearchReading[],
  kind: Kind,
): Extract<SearchReading, { kind: Kind }> | undefined {
  return listReadings(readings, kind).at(0);
}

/** One reading for each parcel of the text that the server can search for. */
export function listParcelReadings(
  readings: SearchReading[],
  countryCode: CountryCode,
): ParcelReading[] {
  const deeds = hasDeedSearch(countryCode) ? listReadings(readings, 'deed-reference') : [];
  return [...listReadings(readings, 'parcel-id'), ...deeds];
}

export function formatParcelReading(reading: ParcelReading): string {
  return reading.kind === 'parcel-id' ? reading.identifier : formatParcelNumber(reading);
}
