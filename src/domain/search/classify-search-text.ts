import type { CountryCode } from '../country/country-code';
import { isLink } from '../geodesy/map-link';
import { parseCoordinate, type ValidCoordinate } from '../geodesy/parse-coordinate';
import { LIMITS } from '../limits';
import { normalizeParcelIdentifier } from '../parcel/parcel-identifiers';
import { parseDeedReference, type DeedReference } from './parse-deed-reference';

export type SearchReading =
  | { kind: 'coordinate'; coordinate: ValidCoordinate }
  /** `identifier` is in canonical form. */
  | { kind: 'parcel-id'; identifier: string }
  | ({ kind: 'deed-reference' } & DeedReference)
  | { kind: 'title-number'; titleNumber: string }
  /** An address, a street or a locality. */
  | { kind: 'text'; text: string };

const TITLE_NUMBER = /^(?:TITLE(?: (?:NUMBER|NO))?[.:\s]+)?([A-Z]{1,3}) ?(\d{3,6})[.,;]?$/;

function findTitleNumber(text: string, countryCode: CountryCode): SearchReading | null {
  const match = countryCode === 'GB' && TITLE_NUMBER.exec(text.toUpperCase());
  return match ? { kind: 'title-number', titleNumber: match[1] + match[2] } : null;
}

function findIdentifier(text: string, countryCode: CountryCode): SearchReading | null {
  const identifier = normalizeParcelIdentifier(text, countryCode);
  return identifier === null ? null : { kind: 'parcel-id', identifier };
}

function classifyWords(text: string, countryCode: CountryCode): SearchReading[] {
  const deed = parseDeedReference(text, countryCode);
  if (!deed) {
    return [{ kind: 'text', text }];
  }
  // A wording that gives the municipality's code is a complete identifier.
  const { municipality, section, number } = deed.reference;
  const identifierText = [municipality, section, number].filter(Boolean).join(' ');
  const identifier =
    municipality === undefined ? null : findIdentifier(identifierText, countryCode);
  const reading = identifier ?? { kind: 'deed-reference', ...deed.reference };
  return deed.couldBeAddress ? [reading, { kind: 'text', text }] : [reading];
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

export function findReading<Kind extends SearchReading['kind']>(
  readings: SearchReading[],
  kind: Kind,
): Extract<SearchReading, { kind: Kind }> | undefined {
  return readings.find(
    (reading): reading is Extract<SearchReading, { kind: Kind }> => reading.kind === kind,
  );
}
