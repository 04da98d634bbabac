import type { CountryCode } from '../country/country-code';
import type { ParcelSummary } from './parcel';

/** A pattern over upper-case text, and the function that writes its groups in canonical form. */
type IdentifierForm = [pattern: RegExp, formatGroups?: (...groups: string[]) => string];

interface IdentifierSyntax {
  example: string;
  forms: IdentifierForm[];
  /** Removes the part of a canonical identifier that deeds and people leave out. */
  removeOptionalPart?(identifier: string): string;
}

const joinGroups = (...groups: string[]): string => groups.join('');
const padNumber = (digits: string, length: number): string => digits.padStart(length, '0');
const removePadding = (numbers: string): string => numbers.replace(/\b0+(?=\w)/g, '');
const joinAreaAndNumber = (area: string, number: string): string =>
  removePadding(`${area} ${number}`);

/** Words before an identifier that say what it is, in the languages of the supported countries. */
const LABEL_WORDS = [
  'ID|IDU|N[OR]?|RC|E-?GRID|CAPAKEY|INSPIRE(?:-?ID)?|LAND|REGISTRY(?:-INSPIRE)?|TITLE|POLYGON|AANDUIDING',
  String.raw`(?:IDENT|R[EÉ]F|NUM|P[AE]RC|PARZ|PARTIC|[CK]A[DT]AST|FLURST|DZIA|MATRIK|KIINTEIST)[^\s\d.:]*`,
].join('|');
const LABEL = new RegExp(String.raw`^(?:(?:${LABEL_WORDS})[\s.:#=°º]+)+|^[^\d:]+: ?`);
const ENCLOSING_PUNCTUATION = /^[\s"'“„«‘([#]+|[\s"'”“»’)\].,;:!?]+$/g;

const IDENTIFIER_SYNTAXES: Record<CountryCode, IdentifierSyntax> = {
  BE: {
    example: '21802B1269/00C000',
    forms: [[/^(?:BE:FED:GAPD:CP[.:])?(\d{5}) ?([A-Z]) ?(\d{4}\/\d{2}) ?([A-Z_]) ?(\d{3})$/]],
  },
  CH: { example: 'CH959983779505', forms: [[/^(CH) ?(\d{4}) ?(\d{4}) ?(\d{4})$/]] },
  CZ: {
    example: '659541-845/6',
    forms: [
      [/^(CP\.\d{1,15})$/],
      [
        /^(\d{6})[ -](ST\.? ?)?(\d{1,5}(?:\/\d{1,4})?)$/,
        (area, buildingMark, number) =>
          `${area}-${buildingMark ? 'st. ' : ''}${removePadding(number)}`,
      ],
    ],
  },
  DE: {
    example: '053441-21-139',
    forms: [
      // The states fill an absent section, denominator or sequence number with `_` or with `0`.
      [
        /^(\d{6})([\d_]{3})(\d{5})(\w{0,4})(\w{0,2})$/,
        (district, section, numerator, denominator, sequenceNumber) =>
          district +
          section.replace('000', '___') +
          numerator +
          denominator.replace('0000', '').padEnd(4, '_') +
          sequenceNumber.replace('00', '').padEnd(2, '_'),
      ],
      [
        /^(\d{6})[ -](?:(\d{1,4})[ -])?(\d{1,5})(?:\/(\w{1,4})| ?([A-Z]))?$/,
        (district, section, numerator, denominator, letter) => {
          const number = [numerator, denominator ?? letter].filter(Boolean).join('/');
          const fields = [district, Number(section), removePadding(number).replace(/\/0$/, '')];
          return fields.filter(Boolean).join('-');
        },
      ],
    ],
    removeOptionalPart: (identifier) => identifier.replace(/^(\w{18})\w\w$/, '$1__'),
  },
  EE: {
    example: '78401:101:7194',
    forms: [[/^(\d{5})[ :]?(\d{3})[ :]?(\d{4})$/, (...groups) => groups.join(':')]],
  },
  ES: {
    example: '9398516VK3799G',
    // The last 6 characters of a 20-character reference identify a unit within the parcel.
    forms: [
      [/^(?:ES\.SDGC\.CP\.)?(\d{5}[\dA-Z]{2}) ?([\dA-Z]{7})(?: ?\d{4} ?[A-Z]{2})?$/],
      [/^(\d{2}) ?(\d{3}) ?([A-Z]) ?(\d{3}) ?(\d{5})(?: ?\d{4} ?[A-Z]{2})?$/],
    ],
  },
  FI: {
    example: '91-432-1-26',
    forms: [
      [/^(\d{14})$/],
      [
        /^(\d{1,3})-(\d{1,3})-(\d{1,4})-(\d{1,4})$/,
        (municipality, village, group, unit) =>
          padNumber(municipality, 3) +
          padNumber(village, 3) +
          padNumber(group, 4) +
          padNumber(unit, 4),
      ],
    ],
  },
  FR: {
    example: '29158 AW 1',
    forms: [
      [/^(\d[\dAB]\d{6}[\dA-Z]{2}\d{4})$/],
      [
        /^(\d[\dAB]\d{3})[ -]?(?:(\d{3})[ -]?)?(0?[A-Z]|[A-Z]{2}|\b\d{1,2}\b)[ -]?(\d{1,4})$/,
        (commune, prefix = '000', section, number) =>
          commune + prefix + padNumber(section, 2) + padNumber(number, 4),
      ],
    ],
  },
  GB: { example: '37380962', forms: [[/^0*(\d{7,9})$/], [/^(?:GB\.ROS\.LR\.)?(SCT\d{10})$/]] },
  HR: {
    example: '335240 2379',
    forms: [[/^(\d{7,10})$/], [/^([1-9]\d{5})[ -](\*?\d{1,5}(?:\/\d{1,4})?)$/, joinAreaAndNumber]],
  },
  IE: { example: '1737318', forms: [[/^0*(\d{1,9})$/]] },
  IT: {
    example: 'H501A048700.1',
    forms: [[/^(?:IT\.AGE\.PLA\.)?([A-Z]\d{3}[A-Z_]\d{4}\w{2}\.\w{1,12})$/]],
  },
  LT: {
    example: '0101/0054:328',
    forms: [
      [/^(\d{4})[ -]?(\d{4})[ -]?(\d{4})$/],
      [/^(\d{4}\/\d{4}:)(\d{1,4})$/, (block, number) => block + padNumber(number, 4)],
    ],
  },
  LU: { example: '075F00138000000', forms: [[/^(?:PARCELLES\.)?(\d{3}[A-Z]\d{11})$/]] },
  LV: { example: '0100 007 0006', forms: [[/^(\d{4})[ -]?(\d{3})[ -]?(\d{4})$/]] },
  NL: {
    example: 'ASD05 G 1933',
    forms: [
      [/^(?:NL\.IMKAD\.KADASTRAALOBJECT\.)?(\d{12,15})$/],
      [/^([A-Z]{3}\d{2})[ -]?([A-Z]{1,2})[ -]?0*(\d{1,5})$/, (...groups) => groups.join(' ')],
    ],
  },
  NO: {
    example: '4601-167/714',
    forms: [
      [/^(\d{6,12})$/],
      [
        /^(\d{3,4})[ /-](\d{1,5}\/\d{1,5})((?:\/\d{1,5}){0,2})$/,
        // A lease or unit number of 0 means that there is none.
        (municipality, number, subdivision) =>
          `${padNumber(municipality, 4)}-${removePadding(number + subdivision.replace(/(?:\/0+)+$/, ''))}`,
      ],
    ],
  },
  PL: {
    example: '146510_8.0502.1/3',
    forms: [
      [
        /^(\d{6}_\d\.)(\d{1,4})\.(AR_[\d-]{1,8}\.)?([\d/]{1,16})$/,
        (commune, district, sheet = '', number) =>
          `${commune}${padNumber(district, 4)}.${sheet}${removePadding(number)}`,
      ],
    ],
    removeOptionalPart: (identifier) => identifier.replace(/AR_[\d-]+\./, ''),
  },
  PT: {
    example: 'AAA 000 053 323',
    forms: [[/^(?:PT\.DGT\.CP\.)?([A-Z]{3}) ?(\d{3}) ?(\d{3}) ?(\d{3})$/]],
  },
  RO: { example: 'RO.127.54975.256892', forms: [[/^(RO\.\d{1,3}\.\d{1,6}\.\d{1,9})$/]] },
  SI: {
    example: '1725 2468/4',
    forms: [[/^(\d{18})$/], [/^(\d{1,4})[ -](\*?\d{1,5}(?:\/\d{1,4})?)$/, joinAreaAndNumber]],
  },
  SK: {
    example: '804096_9179/3.C',
    forms: [
      [
        /^(?:SK\.ESKN\.CP\.)?(\d{6})[ _-]((?:\d{1,2}-)?\d{1,5}(?:\/\d{1,4})?)(?:[ .]?([CE]))?$/,
        (area, number, register = 'C') => `${area}_${removePadding(number)}.${register}`,
      ],
    ],
  },
};

function formatIdentifier(upperCaseText: string, countryCode: CountryCode): string | null {
  for (const [pattern, formatGroups = joinGroups] of IDENTIFIER_SYNTAXES[countryCode].forms) {
    const match = pattern.exec(upperCaseText);
    if (match) {
      return formatGroups(...match.slice(1));
    }
  }
  return null;
}

/**
 * Returns the canonical spelling of an INSPIRE ID or national reference, or null if `text` is
 * neither. The two identifiers of one parcel may have different canonical spellings.
 */
export function normalizeParcelIdentifier(text: string, countryCode: CountryCode): string | null {
  const upperCaseText = text
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(ENCLOSING_PUNCTUATION, '')
    .toUpperCase();
  const unlabelledText = upperCaseText.replace(LABEL, '').replace(ENCLOSING_PUNCTUATION, '');
  return (
    formatIdentifier(upperCaseText, countryCode) ?? formatIdentifier(unlabelledText, countryCode)
  );
}

/** `identifier` is in canonical form. Without its optional part, it can match several parcels. */
export function matchesParcelIdentifier(
  parcel: Pick<ParcelSummary, 'countryCode' | 'inspireId' | 'nationalReference'>,
  identifier: string,
): boolean {
  const { countryCode, inspireId, nationalReference = '' } = parcel;
  const { removeOptionalPart } = IDENTIFIER_SYNTAXES[countryCode];
  return [inspireId, nationalReference]
    .flatMap((text) => normalizeParcelIdentifier(text, countryCode) ?? [])
    .some(
      (candidate) => candidate === identifier || removeOptionalPart?.(candidate) === identifier,
    );
}

/** A reference as people write it, for the search field. */
export function getIdentifierExample(countryCode: CountryCode): string {
  return IDENTIFIER_SYNTAXES[countryCode].example;
}

/** False where no source of the country can search by ID, so the search field offers no example. */
export function hasIdentifierSearch(countryCode: CountryCode): boolean {
  return countryCode !== 'IT';
}
