import type { BoundaryRing, Corner } from '../geometry/boundary';
import type { Position, Ring } from '../geometry/geometry-types';
import { computeSignedArea } from '../geometry/planar';
import type { Shape } from '../shape/shape';
import { getGeometryType, listParts, listPathCorners } from '../shape/plan-shape';
import { roundDecimal } from '../round-decimal';
import { DEGREE_DECIMAL_COUNT, METRE_DECIMAL_COUNT } from './file-encoder';
import { listSourceNotices } from '../shape/source-notices';

export type FeatureGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'Polygon'; coordinates: Ring[] }
  | { type: 'MultiPolygon'; coordinates: Ring[][] };

/** An undefined attribute is omitted from the file. */
type FeatureProperties = Record<string, string | number | undefined> & {
  name: string;
  type: 'parcel' | 'drawing';
};

/** An RFC 7946 feature. GeoJSON and KML files hold the same features. */
export interface ShapeFeature {
  type: 'Feature';
  properties: FeatureProperties;
  geometry: FeatureGeometry;
}

function getPosition({ lon, lat }: Corner): Position {
  return [roundDecimal(lon, DEGREE_DECIMAL_COUNT), roundDecimal(lat, DEGREE_DECIMAL_COUNT)];
}

/** Both formats require counter-clockwise exterior rings, and RFC 7946 clockwise holes. */
function createWoundRing(ring: BoundaryRing): Ring {
  const positions = listPathCorners(ring).map(getPosition);
  const isClockwise = computeSignedArea(positions) < 0;
  return isClockwise === ring.isHole ? positions : positions.reverse();
}

function createGeometry(shape: Shape): FeatureGeometry {
  if (getGeometryType(shape) === 'line') {
    const coordinates = listPathCorners(shape.boundary.rings[0]).map(getPosition);
    return { type: 'LineString', coordinates };
  }
  const parts = listParts(shape.boundary).map((rings) => rings.map(createWoundRing));
  return parts.length === 1
    ? { type: 'Polygon', coordinates: parts[0] }
    : { type: 'MultiPolygon', coordinates: parts };
}

function createProperties(shape: Shape): FeatureProperties {
  const { title: name, parcel, drawing } = shape;
  const areaM2 =
    shape.areaM2 === null ? undefined : roundDecimal(shape.areaM2, METRE_DECIMAL_COUNT);
  const lengthM = roundDecimal(shape.lengthM, METRE_DECIMAL_COUNT);
  if (drawing) {
    return { name, type: 'drawing', kind: drawing.kind, area_m2: areaM2, length_m: lengthM };
  }
  return {
    name,
    type: 'parcel',
    parcel_id: parcel.inspireId,
    country: parcel.countryCode,
    locality: parcel.locality,
    area_m2: areaM2,
    registered_area_m2: parcel.registeredAreaM2,
    perimeter_m: lengthM,
    land_use: parcel.landUse,
    data_date: parcel.dataDate,
    retrieved_at: new Date(parcel.fetchedAt).toISOString(),
    source: listSourceNotices([shape]).join(' ') || parcel.sourceId,
  };
}

/** One feature for a parcel or a connected drawing, and one for each point of a point list. */
export function listShapeFeatures(shape: Shape): ShapeFeature[] {
  if (getGeometryType(shape) !== 'points') {
    return [
      { type: 'Feature', properties: createProperties(shape), geometry: createGeometry(shape) },
    ];
  }
  return shape.boundary.corners.map((corner) => ({
    type: 'Feature',
    properties: {
      name: corner.name || String(corner.number),
      type: 'drawing',
      drawing: shape.title,
    },
    geometry: { type: 'Point', coordinates: getPosition(corner) },
  }));
}
