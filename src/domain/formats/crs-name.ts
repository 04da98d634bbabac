export const WGS84_EPSG_CODE = 4326;

/** The integers from `first` to `last`, inclusive. */
export function listCodes(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index);
}

/** WGS84, ETRS89 and its national realisations, with or without heights. */
// prettier-ignore
export const GEOGRAPHIC_CODES = [
  4081, 4171, 4173, 4180, 4258, 4326, 4470, 4619, 4624, 4627, 4661, 4669, 4761, 4765, 4937, 4965,
  4979, 5489, 5942, 6144, 6705, 6706, 7409, 7423, 8360, 9286, 9289, 9290, ...listCodes(9422, 9430),
  9449, 9450, 9452, 9500, ...listCodes(9505, 9509), 9518, 9702, 9705, 9707, 9723, 9724, 9725, 9777,
  9782, 9883, 9907, 9924,
];

// prettier-ignore
const NORTHING_FIRST_EPSG_CODES = [
  ...GEOGRAPHIC_CODES, 2169, ...listCodes(2176, 2180), 3035, ...listCodes(3040, 3049), 3059, 3301,
  3346, 3844, ...listCodes(3873, 3885), 3902, 3903, 5048, ...listCodes(5105, 5130),
  ...listCodes(5651, 5653), ...listCodes(6707, 6709), 9895, 9897, 25884, 31700,
];

/** Whether the EPSG registry, and therefore WFS 2.0 and GML, puts latitude or northing first. */
export function isNorthingFirst(epsgCode: number): boolean {
  return NORTHING_FIRST_EPSG_CODES.includes(epsgCode);
}

/** By convention `EPSG:n`, GML 2's `epsg.xml#n` and CRS84 are easting first in every CRS. */
export function isCrsNameNorthingFirst(crsName: string): boolean {
  const epsgCode = findEpsgCode(crsName);
  return (
    epsgCode !== null && isNorthingFirst(epsgCode) && !/^EPSG:|\.xml#|CRS:?84h?$/i.test(crsName)
  );
}

/**
 * Accepts a URN, an `http://www.opengis.net/def/crs/` URI, `EPSG:n`, or the name that German
 * cadastres give a UTM zone. Of a compound CRS, it returns the first, horizontal code.
 */
export function findEpsgCode(crsName: string): number | null {
  if (/CRS:?84h?$/i.test(crsName)) {
    return WGS84_EPSG_CODE;
  }
  const germanZone = /^urn:adv:crs:ETRS89_UTM(3[23])/.exec(crsName)?.[1];
  const code = germanZone ? `258${germanZone}` : /[:/#](\d{4,6})(?:$|[+,&])/.exec(crsName)?.[1];
  return code ? Number(code) : null;
}

export function parseEpsgCode(crsName: string): number {
  const epsgCode = findEpsgCode(crsName);
  if (epsgCode === null) {
    throw new Error(`crsName must end with an EPSG code, got crsName=${crsName.slice(0, 100)}`);
  }
  return epsgCode;
}

export function formatCrsUrn(epsgCode: number): string {
  return `urn:ogc:def:crs:EPSG::${epsgCode}`;
}

export function formatCrsUri(epsgCode: number): string {
  return `http://www.opengis.net/def/crs/EPSG/0/${epsgCode}`;
}
