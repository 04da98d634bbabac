import { AppError } from '../errors/app-error';
import { isGeographicCrs } from '../geodesy/create-outline';
import { isInGridBounds, listGridsByEpsgCode, type Grid } from '../geodesy/grids';
import type { Position } from '../geometry/geometry-types';
import { listDistinctVertices, toGridPoint, toLatLon } from '../geometry/positions';
import {
  crsSchema,
  featureListSchema,
  type Feature,
  type Geometry,
  type Path,
} from './geojson-schemas';
import { assertImportPointLimit, type ImportedPoint, type ImportedShape } from './imported-shape';

export interface FeatureShapes {
  shapes: ImportedShape[];
  /** Features without coordinates, and KML image overlays and network links. */
  skippedFeatureCount: number;
}

const NAME_KEYS = ['name', 'title', 'label', 'id'];

interface GeometryPart {
  geometryType: ImportedShape['geometryType'];
  rings: Path[];
}

function listGeometryParts({ type, coordinates }: Geometry): GeometryPart[] {
  switch (type) {
    case 'Point':
      return [{ geometryType: 'points', rings: [[coordinates]] }];
    case 'MultiPoint':
      return [{ geometryType: 'points', rings: [coordinates] }];
    case 'LineString':
      return [{ geometryType: 'line', rings: [coordinates] }];
    case 'MultiLineString':
      return coordinates.map((path) => ({ geometryType: 'line', rings: [path] }));
    case 'Polygon':
      return [{ geometryType: 'polygon', rings: coordinates }];
    case 'MultiPolygon':
      return coordinates.map((rings) => ({ geometryType: 'polygon', rings }));
  }
}

function listFeatureParts({ geometry, properties }: Feature): GeometryPart[] {
  // togeojson sets this property on an overlay or a network link, whose polygon is only its extent.
  if (!geometry || properties?.['@geometry-type']) {
    return [];
  }
  const geometries = geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry];
  return geometries
    .flatMap(listGeometryParts)
    .filter(({ rings }) => rings.length > 0 && rings[0].length > 0);
}

/** Excludes the position with which the ring of a polygon may repeat its first. */
function countMinimumPoints(parts: GeometryPart[]): number {
  return parts
    .flatMap(({ geometryType, rings }) =>
      rings.map((ring) => ring.length - (geometryType === 'polygon' ? 1 : 0)),
    )
    .reduce((sum, pointCount) => sum + pointCount, 0);
}

/** The text of the first of `keys` that the feature has, in any case. */
function findPropertyText({ properties }: Feature, keys: string[]): string {
  const entries = Object.entries(properties ?? {}).filter(([, value]) =>
    ['string', 'number'].includes(typeof value),
  );
  const texts = keys.map((key) => entries.find(([name]) => name.toLowerCase() === key)?.[1] ?? '');
  return String(texts.find((text) => text !== '') ?? '').trim();
}

/** Empty for a document in degrees. */
function listDocumentGrids(document: unknown): Grid[] {
  const crsName = crsSchema.safeParse(document).data?.crs.properties.name ?? 'CRS84';
  const epsgCode = Number(crsName.split(/[:/]/).pop());
  if (crsName.endsWith('CRS84') || isGeographicCrs(epsgCode)) {
    return [];
  }
  const grids = listGridsByEpsgCode(epsgCode);
  if (grids.length === 0) {
    throw new AppError('crs-unsupported', `epsgCode=${epsgCode} is not a supported grid`);
  }
  return grids;
}

export function createCoordinateError(value: string): AppError {
  return new AppError('import-coordinate-invalid', `value="${value}" is not a valid coordinate`, {
    details: { value },
  });
}

function createPoint(position: Position, grids: Grid[]): ImportedPoint {
  const isValid =
    grids.length > 0
      ? grids.some((grid) => isInGridBounds(toGridPoint(position), grid))
      : Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
  if (!isValid) {
    throw createCoordinateError(position.join(', '));
  }
  return grids.length > 0 ? toGridPoint(position) : toLatLon(position);
}

function createShape(
  { geometryType, rings }: GeometryPart,
  grids: Grid[],
): Omit<ImportedShape, 'name'> {
  const [points, ...holes] = rings.map((ring) => {
    const positions = ring.map((position): Position => [position[0], position[1]]);
    const vertices = geometryType === 'polygon' ? listDistinctVertices(positions) : positions;
    if (geometryType === 'polygon' && vertices.length < 3) {
      throw new AppError('outline-invalid', `ring has only vertexCount=${vertices.length}`);
    }
    return vertices.map((position) => createPoint(position, grids));
  });
  const firstGridPoint = { easting: rings[0][0][0], northing: rings[0][0][1] };
  const shapeGrids = grids.filter((grid) => isInGridBounds(firstGridPoint, grid));
  return { geometryType, points, holes, grids: shapeGrids };
}

function nameShape(shape: Omit<ImportedShape, 'name'>, feature: Feature): ImportedShape {
  const featureName = findPropertyText(feature, NAME_KEYS);
  if (shape.geometryType !== 'points') {
    return { ...shape, name: featureName };
  }
  return {
    ...shape,
    // A Merestone export names the list of each point in this property.
    name: findPropertyText(feature, ['drawing']),
    points: shape.points.map((point) => ({ ...point, name: featureName || undefined })),
  };
}

/** Joins the point shapes that have one name, and puts them after the lines and polygons. */
function mergePointLists(shapes: ImportedShape[]): ImportedShape[] {
  const pointListsByName = new Map<string, ImportedShape>();
  for (const shape of shapes.filter(({ geometryType }) => geometryType === 'points')) {
    const pointList: ImportedShape = pointListsByName.get(shape.name) ?? { ...shape, points: [] };
    shape.points.forEach((point) => pointList.points.push(point));
    pointListsByName.set(shape.name, pointList);
  }
  return [
    ...shapes.filter(({ geometryType }) => geometryType !== 'points'),
    ...pointListsByName.values(),
  ];
}

/** Reads a parsed GeoJSON value. Each line and polygon is a shape, and the points form lists. */
export function readGeoJson(document: unknown): FeatureShapes {
  const { data: features, error } = featureListSchema.safeParse(document);
  if (!features) {
    throw new AppError('file-damaged', 'document is not valid GeoJSON', { cause: error });
  }
  const grids = listDocumentGrids(document);
  const partsByFeature = features.map(listFeatureParts);
  assertImportPointLimit(countMinimumPoints(partsByFeature.flat()));
  const shapesByFeature = partsByFeature.map((parts, index) =>
    parts.map((part) => nameShape(createShape(part, grids), features[index])),
  );
  return {
    shapes: mergePointLists(shapesByFeature.flat()),
    skippedFeatureCount: shapesByFeature.filter((shapes) => shapes.length === 0).length,
  };
}
