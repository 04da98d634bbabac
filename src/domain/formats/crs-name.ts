export const WGS84_EPSG_CODE = 4326;

// prettier-ignore
const NORTHING_FIRST_EPSG_CODES = [
  2169, 2176, 2177, 2178, 2179, 2180, 3035, 3040, 3041, 3042, 3043, 3044, 3045, 3046, 3047, 3059,
  3301, 3346, 3844, 3873, 3874, 3875, 3876, 3877, 3878, 3879, 3880, 3881, 3882, 3883, 3884, 3885,
  3902, 3903, 4081, 4171, 4258, 4326, 4937, 4979, 5048, 5651, 5652, 5653, 6706, 6707, 6708, 6709,
  25884,
];

/** Whether the EPSG registry, and therefore WFS 2.0 and GML, puts latitude or northing first. */
export function isNorthingFirst(epsgCode: number): boolean {
  return NORTHING_FIRST_EPSG_CODES.includes(epsgCode);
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
