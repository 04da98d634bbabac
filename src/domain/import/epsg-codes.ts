// From the EPSG dataset. A code with the northing first must also be listed in crs-name.ts.
import { listCodes } from '../formats/crs-name';

/** Pairs each code from `first` to `last` with the codes that count up from `firstTarget`. */
function pairCodes(first: number, last: number, firstTarget: number): [number, number][] {
  return listCodes(first, last).map((code, index) => [code, firstTarget + index]);
}

/** Compound systems and other variants whose eastings and northings are those of another code. */
// prettier-ignore
export const HORIZONTAL_CODES = new Map<number, number>([
  ...pairCodes(3040, 3049, 25828),
  ...pairCodes(5554, 5556, 25831),
  ...pairCodes(5971, 5976, 25831),
  ...pairCodes(6171, 6176, 25831),
  ...pairCodes(7416, 7417, 25832),
  ...pairCodes(9822, 9830, 3942),
  ...pairCodes(9842, 9850, 3942),
  [3902, 3067], [3903, 3067], [5048, 3067],
  [5698, 2154], [5699, 2154], [9793, 2154], [9794, 2154],
  [6190, 31370], [8370, 3812], [7405, 27700], [9920, 27700], [7415, 28992],
  [9895, 2169], [9897, 2169], [9922, 2157], [102067, 5514],
  [5651, 5649], [5652, 4647], [5653, 5650],
  [3785, 3857], [6871, 3857], [102100, 3857], [900913, 3857],
]);

interface Projection {
  name: string;
  /** The proj4 string. */
  definition: string;
}
type ProjectionEntry = [epsgCode: number, projection: Projection];

function defineUtmZone(epsgCode: number, datumName: string, hemisphere = 'N'): ProjectionEntry {
  const zone = epsgCode % 100;
  const definition = `+proj=utm +zone=${zone} +ellps=GRS80${hemisphere === 'S' ? ' +south' : ''}`;
  return [epsgCode, { name: `${datumName} / UTM ${zone}${hemisphere}`, definition }];
}

function defineTransverseMercator(
  epsgCode: number,
  name: string,
  parameters: string,
): ProjectionEntry {
  return [epsgCode, { name, definition: `+proj=tmerc ${parameters} +ellps=GRS80` }];
}

/** Projections of ETRS89 and WGS84, which need no datum shift. */
export const PROJECTIONS = new Map<number, Projection>([
  ...listCodes(25828, 25838).map((code) => defineUtmZone(code, 'ETRS89')),
  ...listCodes(32601, 32660).map((code) => defineUtmZone(code, 'WGS84')),
  ...listCodes(32701, 32760).map((code) => defineUtmZone(code, 'WGS84', 'S')),
  defineTransverseMercator(5649, 'ETRS89 / UTM 31N (zE-N)', '+lon_0=3 +k=0.9996 +x_0=31500000'),
  defineTransverseMercator(4647, 'ETRS89 / UTM 32N (zE-N)', '+lon_0=9 +k=0.9996 +x_0=32500000'),
  defineTransverseMercator(5650, 'ETRS89 / UTM 33N (zE-N)', '+lon_0=15 +k=0.9996 +x_0=33500000'),
  defineTransverseMercator(25884, 'ETRS89 / TM Baltic93', '+lon_0=24 +k=0.9996 +x_0=500000'),
  ...listCodes(19, 31).map((lon) =>
    defineTransverseMercator(3854 + lon, `ETRS89 / GK${lon}FIN`, `+lon_0=${lon} +x_0=${lon}500000`),
  ),
  ...listCodes(5, 30).map((zone) =>
    defineTransverseMercator(
      5100 + zone,
      `ETRS89 / NTM ${zone}`,
      `+lat_0=58 +lon_0=${zone + 0.5} +x_0=100000 +y_0=1000000`,
    ),
  ),
  [3857, { name: 'Web Mercator', definition: 'EPSG:3857' }],
  [
    3035,
    {
      name: 'ETRS89 / LAEA Europe',
      definition: '+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80',
    },
  ],
]);

/** Datums that need a shift which the app does not have. `pattern` matches their written names. */
export const OLDER_DATUMS = [
  {
    name: 'DHDN',
    pattern: /dhdn|hauptdreiecksnetz/i,
    codes: [3068, 4314, 5520, ...listCodes(5676, 5685), ...listCodes(31461, 31469)],
  },
  {
    name: 'ED50',
    pattern: /(?:^|[^a-z])ed[ _-]?(?:19)?50|european.(?:datum.)?1950/i,
    codes: [4230, ...listCodes(23028, 23038)],
  },
  {
    name: 'Monte Mario',
    pattern: /monte.mario|gauss.?boaga/i,
    codes: [3003, 3004, 4265, 4806, 5659, 26591, 26592],
  },
  {
    name: 'Irish Grid',
    pattern: /irish.(?:national.)?grid|tm[67]5/i,
    codes: [4299, 4300, ...listCodes(29900, 29903)],
  },
  { name: 'LV03', pattern: /lv03/i, codes: [4149, 21781, 21782] },
  {
    name: 'NTF',
    pattern: /(?:^|[^a-z])ntf(?![a-z])/i,
    codes: [4275, 4807, ...listCodes(27561, 27594)],
  },
  { name: 'KKJ', pattern: /kkj/i, codes: [3386, 3387, 4123, ...listCodes(2391, 2394)] },
];
