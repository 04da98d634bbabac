import type { BoundaryRing } from '../geometry/boundary';
import type { Position, Ring } from '../geometry/geometry-types';
import { computeSignedArea } from '../geometry/planar';
import { roundDecimal } from '../round-decimal';
import { getGeometryType, listParts, listPathCorners } from '../shape/plan-shape';
import type { Shape } from '../shape/shape';
import {
  describeFinding,
  describePoint,
  describeShape,
  listDrawingPoints,
  type Attributes,
} from './attributes';
import type { ExportShape, Location } from './corner-findings';

export type FeatureGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'Polygon'; coordinates: Ring[] }
  | { type: 'MultiPolygon'; coordinates: Ring[][] };

/** An RFC 7946 feature. GeoJSON, KML and Shapefile exports hold the same features. */
export interface ShapeFeature {
  type: 'Feature';
  properties: Attributes;
  geometry: FeatureGeometry;
}

type GetPosition = (location: Location) => Position;

/** 0.1 mm. Rounding to 8 decimals makes the sides of some real titles cross. */
export const POSITION_DECIMAL_COUNT = 9;

function getDegreePosition({ lon, lat }: Location): Position {
  return [roundDecimal(lon, POSITION_DECIMAL_COUNT), roundDecimal(lat, POSITION_DECIMAL_COUNT)];
}

/** KML and RFC 7946 require counter-clockwise exterior rings, and RFC 7946 clockwise holes. */
function createWoundRing(ring: BoundaryRing, getPosition: GetPosition): Ring {
  const positions = listPathCorners(ring).map(getPosition);
  const isClockwise = computeSignedArea(positions) < 0;
  return isClockwise === ring.isHole ? positions : positions.reverse();
}

function createGeometry(shape: Shape, getPosition: GetPosition): FeatureGeometry {
  if (getGeometryType(shape) === 'line') {
    const coordinates = listPathCorners(shape.boundary.rings[0]).map(getPosition);
    return { type: 'LineString', coordinates };
  }
  const parts = listParts(shape.boundary).map((rings) =>
    rings.map((ring) => createWoundRing(ring, getPosition)),
  );
  return parts.length === 1
    ? { type: 'Polygon', coordinates: parts[0] }
    : { type: 'MultiPolygon', coordinates: parts };
}

/**
 * One feature for a parcel or a connected drawing, or one for each point of a point list, followed
 * by one for each corner record.
 */
export function listShapeFeatures(
  shape: ExportShape,
  getPosition = getDegreePosition,
): ShapeFeature[] {
  const createPointFeature = (location: Location, properties: Attributes): ShapeFeature => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: getPosition(location) },
  });
  const recordFeatures = (shape.findings ?? []).map((finding) =>
    createPointFeature(finding.location, describeFinding(shape, finding)),
  );
  if (getGeometryType(shape) === 'points') {
    const points = listDrawingPoints(shape);
    const pointFeatures = shape.boundary.corners.map((corner, index) =>
      createPointFeature(corner, describePoint(shape, points[index], corner.number)),
    );
    return [...pointFeatures, ...recordFeatures];
  }
  const geometry = createGeometry(shape, getPosition);
  return [{ type: 'Feature', properties: describeShape(shape), geometry }, ...recordFeatures];
}
