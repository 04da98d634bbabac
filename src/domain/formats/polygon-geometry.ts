import type { Polygon } from 'geojson';
import { z } from 'zod';
import type { BoundingBox, MultiPolygon, Position, Ring } from '../geometry/geometry-types';
import { isSamePosition, listDistinctVertices } from '../geometry/positions';

const polygonCoordinatesSchema = z.array(z.array(z.array(z.number()).min(2)));
const polygonalGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonCoordinatesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonCoordinatesSchema) }),
]);

function isClosedRing(ring: Ring): boolean {
  return listDistinctVertices(ring).length >= 3 && isSamePosition(ring[0], ring[ring.length - 1]);
}

/** Returns null unless `parts` has at least one ring in each part and every ring is closed. */
export function createMultiPolygon(parts: Ring[][]): MultiPolygon | null {
  const isValid =
    parts.length > 0 && parts.every((rings) => rings.length > 0 && rings.every(isClosedRing));
  return isValid ? { type: 'MultiPolygon', coordinates: parts } : null;
}

/** Reads a GeoJSON Polygon or MultiPolygon without its heights. Anything else gives null. */
export function readPolygonGeometry(geometry: unknown): MultiPolygon | null {
  const { data } = polygonalGeometrySchema.safeParse(geometry);
  if (!data) {
    return null;
  }
  const parts = data.type === 'Polygon' ? [data.coordinates] : data.coordinates;
  return createMultiPolygon(
    parts.map((rings) => rings.map((ring) => ring.map(([x, y]): Position => [x, y]))),
  );
}

export function createBoxPolygon([west, south, east, north]: BoundingBox): Polygon & {
  coordinates: Ring[];
} {
  // prettier-ignore
  const ring: Ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  return { type: 'Polygon', coordinates: [ring] };
}
