export const WGS84_EPSG_CODE = 4326;

// prettier-ignore
const NORTHING_FIRST_EPSG_CODES = [
  2176, 2177, 2178, 2179, 2180, 3035, 3044, 3045, 3059, 3301, 3346, 3844, 4258, 4326, 6706,
];

/** Whether the EPSG registry, and therefore WFS 2.0 and GML, puts latitude or northing first. */
export function isNorthingFirst(epsgCode: number): boolean {
  return NORTHING_FIRST_EPSG_CODES.includes(epsgCode);
}

/** Accepts a URN, an `http://www.opengis.net/def/crs/` URI, or `EPSG:n`. */
export function parseEpsgCode(crsName: string): number {
  if (crsName.endsWith('CRS84')) {
    return WGS84_EPSG_CODE;
  }
  const match = /[:/#](\d{4,6})$/.exec(crsName);
  if (!match) {
    throw new Error(`crsName must end with an EPSG code, got crsName=${crsName.slice(0, 100)}`);
  }
  return Number(match[1]);
}

export function formatCrsUrn(epsgCode: number): string {
  return `urn:ogc:def:crs:EPSG::${epsgCode}`;
}

export function formatCrsUri(epsgCode: number): string {
  return `http://www.opengis.net/def/crs/EPSG/0/${epsgCode}`;
}
