import type { CountryCode } from '../country/country-code';

/** A pattern over upper-case text, and the function that writes its groups in canonical form. */
type IdentifierForm = [pattern: RegExp, formatGroups?: (...groups: string[]) => string];

interface IdentifierSyntax {
  example: string;
  forms: IdentifierForm[];
}

const joinGroups = (...groups: string[]): string => groups.join('');
const padNumber = (digits: string, length: number): string => digits.padStart(length, '0');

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
        (area, buildingMark, number) => `${area}-${buildingMark ? 'st. ' : ''}${number}`,
      ],
    ],
  },
  DE: {
    example: '053441-21-139',
    forms: [
      [/^(\d{6}[\d_]{3}\d{5}[\d_]{0,6})$/, (key) => key.padEnd(20, '_')],
      [
        /^(\d{6})[ -](?:0*(\d{1,3})[ -])?0*(\d{1,5}(?:\/\w{1,4})?)$/,
        (district, section, number) => [district, section, number].filter(Boolean).join('-'),
      ],
    ],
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
  GB: { example: '37380962', forms: [[/^(\d{7,9})$/], [/^(?:GB\.ROS\.LR\.)?(SCT\d{10})$/]] },
  HR: {
    example: '335240 2379',
    forms: [
      [/^(\d{7,10})$/],
      [/^(\d{6})[ -](\*?\d{1,5}(?:\/\d{1,4})?)$/, (...groups) => groups.join(' ')],
    ],
  },
  IE: { example: '1737318', forms: [[/^(\d{1,9})$/]] },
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
        /^(\d{3,4})[ /-](\d{1,5}(?:\/\d{1,5}){1,3})$/,
        (municipality, number) => `${padNumber(municipality, 4)}-${number}`,
      ],
    ],
  },
  PL: {
    example: '146510_8.0502.1/3',
    forms: [[/^(\d{6}_\d\.\d{4}\.(?:AR_[\d-]{1,8}\.)?[\d/]{1,16})$/]],
  },
  PT: {
    example: 'AAA 000 053 323',
    forms: [[/^(?:PT\.DGT\.CP\.)?([A-Z]{3}) ?(\d{3}) ?(\d{3}) ?(\d{3})$/]],
  },
  RO: { example: 'RO.127.54975.256892', forms: [[/^(RO\.\d{1,3}\.\d{1,6}\.\d{1,9})$/]] },
  SI: {
    example: '1725 2468/4',
    forms: [
      [/^(\d{18})$/],
      [/^(\d{1,4})[ -](\*?\d{1,5}(?:\/\d{1,4})?)$/, (...groups) => groups.join(' ')],
    ],
  },
  SK: {
    example: '804096_9179/3.C',
    forms: [
      [
        /^(?:SK\.ESKN\.CP\.)?(\d{6})[ _-]((?:\d{1,2}-)?\d{1,5}(?:\/\d{1,4})?)(?:[ .]?([CE]))?$/,
        (area, number, register = 'C') => `${area}_${number}.${register}`,
      ],
    ],
  },
};

/**
 * Returns the canonical spelling of an INSPIRE ID or national reference, or null if `text` is
 * neither. The two identifiers of one parcel may have different canonical spellings.
 */
export function normalizeParcelIdentifier(text: string, countryCode: CountryCode): string | null {
  const upperCaseText = text.trim().replace(/\s+/g, ' ').toUpperCase();
  for (const [pattern, formatGroups = joinGroups] of IDENTIFIER_SYNTAXES[countryCode].forms) {
    const match = pattern.exec(upperCaseText);
    if (match) {
      return formatGroups(...match.slice(1));
    }
  }
  return null;
}

/** True also where the source cannot search by ID, so that the search can say so. */
export function isParcelIdentifier(text: string, countryCode: CountryCode): boolean {
  return normalizeParcelIdentifier(text, countryCode) !== null;
}

/** A reference as people write it, for the search field. */
export function getIdentifierExample(countryCode: CountryCode): string {
  return IDENTIFIER_SYNTAXES[countryCode].example;
}

/** False where no source of the country can search by ID, so the search field offers no example. */
export function hasIdentifierSearch(countryCode: CountryCode): boolean {
  return countryCode !== 'IT';
}
