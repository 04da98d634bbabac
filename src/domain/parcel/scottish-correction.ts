// Registers of Scotland derives its degrees from the National Grid with a Helmert transformation.
// They are therefore 0.5 to 3.4 m from ETRS89, and only its inverse gives the registered corners.
import proj4, { type Converter } from 'proj4';
import { createOutline } from '../geodesy/create-outline';
import {
  convertWithinGrid,
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import { getGrid } from '../geodesy/grids';
import type { LatLon, MultiPolygon, Position } from '../geometry/geometry-types';
import { findInteriorPoint } from '../geometry/interior-point';
import { measureOutline } from '../geometry/measure-outline';
import { mapRings, toLatLon, toLonLatPosition } from '../geometry/positions';
import { roundDecimal } from '../round-decimal';
import type { Parcel } from './parcel';
import type { CadastreSourceId } from './source-attributions';

const SOURCE_ID: CadastreSourceId = 'gb-ros';
const EPSG_CODE = 27700;
/** EPSG:1314. Inverting it recovers the registered coordinates to about 3 mm. */
const HELMERT_PARAMETERS = '446.448,-125.157,542.06,0.15,0.247,0.842,-20.489';
/** The service's 8 decimals of a degree resolve about 1 mm. */
const GRID_DECIMAL_COUNT = 3;
/** Half of the last of the 9 stored decimals, with an allowance for floating-point error. */
const ROUNDING_TOLERANCE_DEG = 0.6e-9;

function createHelmertProjection(): Converter {
  return proj4(`${getGrid('GB', EPSG_CODE).definition} +towgs84=${HELMERT_PARAMETERS}`);
}

function loadConverter(readGridFile: ReadGridFile): Promise<GridConverter> {
  return loadGridConverter('GB', EPSG_CODE, readGridFile);
}

export interface ScottishConverter extends GridConverter {
  /** From the service's degrees to the grid. */
  recoverPosition(position: Position): Position;
}

export async function loadScottishConverter(
  readGridFile: ReadGridFile,
): Promise<ScottishConverter> {
  const projection = createHelmertProjection();
  return {
    ...(await loadConverter(readGridFile)),
    recoverPosition: (position) => projection.forward(position),
  };
}

export function isScottishParcel({ sourceId }: Parcel): boolean {
  return sourceId === SOURCE_ID;
}

/** The grid coordinates from which the service computed the degrees of `geometry`. */
export function recoverScottishGrid(geometry: MultiPolygon): {
  geometry: MultiPolygon;
  epsgCode: number;
} {
  const projection = createHelmertProjection();
  function recoverPosition(position: Position): Position {
    const [easting, northing] = projection.forward(position);
    return [roundDecimal(easting, GRID_DECIMAL_COUNT), roundDecimal(northing, GRID_DECIMAL_COUNT)];
  }
  return {
    geometry: mapRings(geometry, (ring) => ring.map(recoverPosition)),
    epsgCode: EPSG_CODE,
  };
}

/** From the service's degrees to ETRS89. Not idempotent: a point does not show its datum. */
export async function correctScottishPoint(
  point: LatLon,
  readGridFile: ReadGridFile,
): Promise<LatLon> {
  const { recoverPosition, unprojectPosition } = await loadScottishConverter(readGridFile);
  return toLatLon(unprojectPosition(recoverPosition(toLonLatPosition(point))));
}

/** From ETRS89 to the service's degrees. A point outside the National Grid is left unchanged. */
export async function convertToScottishDegrees(
  point: LatLon,
  readGridFile: ReadGridFile,
): Promise<LatLon> {
  const { projectPosition } = await loadConverter(readGridFile);
  const gridPosition = convertWithinGrid(() => projectPosition(toLonLatPosition(point)));
  return gridPosition ? toLatLon(createHelmertProjection().inverse(gridPosition)) : point;
}

/**
 * A correct snapshot has degrees that are computed from its grid coordinates. An uncorrected one
 * has grid coordinates that are computed from its degrees and rounded to 1 mm, so that converting
 * them back misses the degrees. A marker field would not do: an older app strips unknown fields
 * from the server's corrected parcels, which would then be shifted twice.
 */
async function needsScottishCorrection(
  { sourceId, geometry, nationalGeometry }: Parcel,
  readGridFile: ReadGridFile,
): Promise<boolean> {
  if (sourceId !== SOURCE_ID || !nationalGeometry) {
    return false;
  }
  const { unprojectPosition } = await loadConverter(readGridFile);
  const gridPositions = nationalGeometry.coordinates.flat(2);
  return geometry.coordinates.flat(2).some(([lon, lat], index) => {
    const [expectedLon, expectedLat] = unprojectPosition(gridPositions[index]);
    const errorDeg = Math.max(Math.abs(lon - expectedLon), Math.abs(lat - expectedLat));
    return errorDeg > ROUNDING_TOLERANCE_DEG;
  });
}

/**
 * Idempotent: resolves to `snapshot` itself unless it needs the correction. The vertices keep
 * their order in `geometry`.
 */
export async function correctScottishSnapshot(
  snapshot: Parcel,
  readGridFile: ReadGridFile,
): Promise<Parcel> {
  if (!(await needsScottishCorrection(snapshot, readGridFile))) {
    return snapshot;
  }
  const { geometry, epsgCode } = recoverScottishGrid(snapshot.geometry);
  const outline = await createOutline(
    { countryCode: 'GB', geometry, sourceEpsgCode: epsgCode },
    readGridFile,
  );
  return {
    ...snapshot,
    ...outline,
    ...measureOutline(outline),
    lookupPoint: findInteriorPoint(outline.geometry),
  };
}
