import type { Corner } from '../geometry/boundary';
import type { GridPoint, LatLon } from '../geometry/geometry-types';
import type { CoordinateSystem } from '../preferences';

const KROVAK_EPSG_CODE = 5514;

/** A decimal point in every locale, and no sign on a value that rounds to zero. */
export function formatDecimal(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** `51.507351, -0.127758` */
export function formatLatLon({ lat, lon }: LatLon): string {
  return `${formatDecimal(lat, 6)}, ${formatDecimal(lon, 6)}`;
}

/** `E 530000.00, N 180000.00`; in S-JTSK the positive `Y 742905.53, X 1043051.94`. */
export function formatGridPoint({ easting, northing }: GridPoint, epsgCode: number | null): string {
  return epsgCode === KROVAK_EPSG_CODE
    ? `Y ${formatDecimal(-easting, 2)}, X ${formatDecimal(-northing, 2)}`
    : `E ${formatDecimal(easting, 2)}, N ${formatDecimal(northing, 2)}`;
}

/** The copy and display format. A corner without a grid is written in degrees in either system. */
export function formatCorner(
  corner: Pick<Corner, 'lat' | 'lon' | 'gridPoint'>,
  coordinateSystem: CoordinateSystem,
  epsgCode: number | null,
): string {
  return coordinateSystem === 'national' && corner.gridPoint
    ? formatGridPoint(corner.gridPoint, epsgCode)
    : formatLatLon(corner);
}

/** The "copy all" text: one line per corner. */
export function formatCorners(
  corners: readonly Corner[],
  coordinateSystem: CoordinateSystem,
  epsgCode: number | null,
): string {
  return corners.map((corner) => formatCorner(corner, coordinateSystem, epsgCode)).join('\n');
}
