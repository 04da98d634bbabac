import { LENGTH_UNITS } from '../format/units';

export type ColumnRole =
  | 'easting'
  | 'northing'
  | 'x'
  | 'y'
  | 'lon'
  | 'lat'
  | 'grid-reference'
  | 'epsg'
  | 'zone'
  | 'height'
  | 'accuracy'
  | 'code'
  | 'name'
  | 'identifier';

/** The cells of any leading row are tried as headings, and can be long. */
const MAX_HEADING_LENGTH = 100;
/** Columns that describe a coordinate, such as "Easting RMS", or another point's. */
const DERIVED_VALUE =
  /\b(?:rms|sd|std|stdev|sigma|err|error|acc|accuracy|precision|delta|diff|offset|base)\b/;
const NON_METRE_UNIT = /\b(?:ft|usft|feet|foot|km|cm|mm|yd|yards?)\b/;
const NON_DEGREE_UNIT = /\b(?:d*m+s*|min(?:utes?)?|sec(?:onds?)?|rad(?:ians?)?|gon)\b/;

/** Tried in order, on the words of a heading in lower case and without diacritics. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['lat', /\b(?:lat|latitud\w*|breite\w*|breedte\w*|szerokosc|sirka)\b/],
  ['lon', /\b(?:lon|lng|long|longitud\w*|lange\w*|lengte\w*|długosc|delka|dlzka)\b/],
  ['easting', /\b(?:east|eastings?|este?|ost|ostwert|oost|rechts|rechtswert|rw|ita)\b|øst/],
  ['northing', /\b(?:north|northings?|nord|norte|nordwert|noord|hoch|hochwert|hw|pohjoinen)\b/],
  ['x', /\b(?:coord)?x(?:coord\w*|m)?\b/],
  ['y', /\b(?:coord)?y(?:coord\w*|m)?\b/],
  ['easting', /\be\b/],
  ['northing', /\bn\b/],
  ['grid-reference', /\b(?:ngr|(?:os ?)?grid ?ref(?:erence)?)\b/],
  ['epsg', /^epsg(?: code)?$/],
  ['zone', /^(?:utm )?(?:zone|zona|sone|huso|fuso)(?: utm)?$|^(?:cs name|crs|srs|datum)$/],
  ['height', /^(?:coord )?[zh](?: coord\w*)?(?: (?:m|ft))?$/],
  [
    'height',
    /^(?!.*\b(?:ant\w*|instrument|target|pole|tree|geoid)\b).*(?:\b(?:height|elev|elevation|alt|altitud\w*|level|hohe|hoehe|cota|quota|hoogte|wysokosc|vyska|korkeus)\b|høyde)/,
  ],
  [
    'code',
    /^(?:(?:point|feature|punkt) ?)?(?:code|kode?|koodi|cod|codigo|codice|desc|description)$/,
  ],
  ['name', /\b(?:(?:point)?name|label|title|nom|nombre|nome|nume|naam|nazwa|nazev|nimi|navn)\b/],
  ['identifier', /\b(?:point\w*|pt|pnt|pkt|punkt\w*|punto|punct|corner|station|id|no|nr|num\w*)\b/],
];

/** `PointID (m)` becomes `point id m`. */
export function normalizeHeading(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\bn\.?[°º]/, 'no')
    .replace(/[^a-zøł]+/g, ' ')
    .trim();
}

export function findColumnRole(heading: string): ColumnRole | null {
  const words = normalizeHeading(heading);
  if (words === 'accuracy m') {
    return 'accuracy';
  }
  if (DERIVED_VALUE.test(words)) {
    return null;
  }
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function hasNonMetreUnit(heading: string): boolean {
  return NON_METRE_UNIT.test(normalizeHeading(heading));
}

export function hasNonDegreeUnit(heading: string): boolean {
  return NON_DEGREE_UNIT.test(normalizeHeading(heading)) || hasNonMetreUnit(heading);
}

/** True for "Longitude (W)", and false for "Longitude (E/W)". */
export function isWestPositive(heading: string): boolean {
  const words = normalizeHeading(heading);
  return /\b(?:w|west)\b/.test(words) && !/\b(?:e|east|neg\w*)\b/.test(words);
}

/** Metres for each unit of a height column; null for a unit other than metres and feet. */
export function getHeightUnitM(heading: string): number | null {
  if (/\b(?:ft|feet|foot)\b/.test(normalizeHeading(heading))) {
    return LENGTH_UNITS.ft.factor;
  }
  return hasNonMetreUnit(heading) ? null : 1;
}
