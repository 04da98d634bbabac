import proj4 from 'proj4';
import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import type { MultiPolygon, Position, Outline } from '../geometry/geometry-types';
import {
  closeRing,
  convertVertices,
  isFinitePosition,
  listDistinctVertices,
  mapRings,
  toLatLon,
} from '../geometry/positions';
import { convertWithinGrid, loadGridConverter, type ReadGridFile } from './grid-converter';
import { findGrid, selectGrid } from './grids';

export interface SourceOutline {
  countryCode: CountryCode;
  /** Longitude or easting first, whatever the EPSG axis order. Rings may be unclosed. */
  geometry: MultiPolygon;
  /** A grid of the country, a geographic CRS such as 4326 or 4258, 3035 or 3857. */
  sourceEpsgCode: number;
}

/** WGS84, ETRS89 and their national realisations. */
const GEOGRAPHIC_EPSG_CODES = [4326, 4258, 4081, 4171, 6706];
const CONTINENTAL_DEFINITIONS: Partial<Record<number, string>> = {
  3035: '+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80',
  3857: 'EPSG:3857',
};

// On Hermes each `Math.round` is two property lookups, and every vertex needs four.
const { round } = Math;

/** Both resolve 0.1 mm, the precision at which outlines are stored. */
const STEPS_PER_DEGREE = 1e9;
const STEPS_PER_METRE = 1e4;
/** Coarser, so that conversion noise cannot decide which of two level corners is numbered first. */
const STEPS_PER_CONVERTED_METRE = 1e3;

export function isGeographicCrs(epsgCode: number): boolean {
  return GEOGRAPHIC_EPSG_CODES.includes(epsgCode);
}

function roundPosition(position: Position, stepsPerUnit: number): Position {
  return [
    round(position[0] * stepsPerUnit) / stepsPerUnit,
    round(position[1] * stepsPerUnit) / stepsPerUnit,
  ];
}

function normalizeDegrees(position: Position): Position {
  const lon = position[0];
  const lat = position[1];
  if (!(lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90)) {
    throw new AppError('outline-invalid', 'position is outside the range of degrees');
  }
  return roundPosition(position, STEPS_PER_DEGREE);
}

function normalizeMetres(position: Position): Position {
  if (!isFinitePosition(position)) {
    throw new AppError('outline-invalid', 'position is not finite');
  }
  return roundPosition(position, STEPS_PER_METRE);
}

function normalizeGeometry({ geometry, sourceEpsgCode }: SourceOutline): MultiPolygon {
  const parts = geometry.coordinates;
  if (parts.length === 0 || parts.some((rings) => rings.length === 0)) {
    throw new AppError('outline-invalid', 'geometry must have an exterior ring in every part');
  }
  const normalizePosition = isGeographicCrs(sourceEpsgCode) ? normalizeDegrees : normalizeMetres;
  return mapRings(geometry, (ring) => {
    const vertices = listDistinctVertices(ring.map(normalizePosition));
    if (vertices.length < 3) {
      throw new AppError(
        'outline-invalid',
        `ring must have at least 3 vertices, got vertexCount=${vertices.length}`,
      );
    }
    return closeRing(vertices);
  });
}

async function convertToDegrees(
  { countryCode, geometry, sourceEpsgCode }: SourceOutline,
  readGridFile: ReadGridFile,
): Promise<MultiPolygon> {
  const definition = CONTINENTAL_DEFINITIONS[sourceEpsgCode];
  if (definition) {
    const projection = proj4(definition);
    return convertVertices(geometry, (vertex) => normalizeDegrees(projection.inverse(vertex)));
  }
  const converter = await loadGridConverter(countryCode, sourceEpsgCode, readGridFile);
  return convertVertices(geometry, (vertex) =>
    normalizeDegrees(converter.unprojectPosition(vertex)),
  );
}

/**
 * Expresses a source's geometry in degrees and in the national grid, without repeated vertices.
 * Coordinates in the cadastre's own grid are kept unchanged, except where a nationwide zone is
 * served outside its area. Throws `crs-unsupported`, `outline-invalid` or `outside-grid`.
 */
export async function createOutline(
  source: SourceOutline,
  readGridFile: ReadGridFile,
): Promise<Outline> {
  const { countryCode, sourceEpsgCode } = source;
  const sourceGeometry = normalizeGeometry(source);
  const geometry = isGeographicCrs(sourceEpsgCode)
    ? sourceGeometry
    : await convertToDegrees({ ...source, geometry: sourceGeometry }, readGridFile);

  const sourceGrid = findGrid(countryCode, sourceEpsgCode);
  const localGrid = selectGrid(countryCode, toLatLon(geometry.coordinates[0][0][0]));
  if (sourceGrid && (sourceGrid === localGrid || !sourceGrid.isServedNationwide)) {
    return { geometry, nationalGeometry: sourceGeometry, epsgCode: sourceGrid.epsgCode };
  }
  if (!localGrid) {
    return { geometry, nationalGeometry: null, epsgCode: null };
  }
  const converter = await loadGridConverter(countryCode, localGrid.epsgCode, readGridFile);
  const nationalGeometry = convertWithinGrid(() =>
    convertVertices(geometry, (vertex) =>
      roundPosition(converter.projectPosition(vertex), STEPS_PER_CONVERTED_METRE),
    ),
  );
  return { geometry, nationalGeometry, epsgCode: nationalGeometry && localGrid.epsgCode };
}
