import { isGeographicCrs } from '@/domain/geodesy/create-outline';
import {
  convertWithinGrid,
  loadGridConverter,
  type ReadGridFile,
} from '@/domain/geodesy/grid-converter';
import type { GridReference } from '@/domain/geodesy/grids';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';

/** The box in the CRS `epsgCode` that encloses `box` (degrees), or null outside that grid. */
export async function projectBox(
  box: BoundingBox,
  { countryCode, epsgCode }: GridReference,
  readGridFile: ReadGridFile,
): Promise<BoundingBox | null> {
  if (isGeographicCrs(epsgCode)) {
    return box;
  }
  const [west, south, east, north] = box;
  const { projectPosition } = await loadGridConverter(countryCode, epsgCode, readGridFile);
  return convertWithinGrid(() =>
    computeBoundingBox(
      [west, east].flatMap((lon) => [south, north].map((lat) => projectPosition([lon, lat]))),
    ),
  );
}

/** Adds a margin to a box in metres. */
export function expandPlanarBox(
  [west, south, east, north]: BoundingBox,
  marginM: number,
): BoundingBox {
  return [west - marginM, south - marginM, east + marginM, north + marginM];
}
