import polylabel from 'polylabel';
import { computeBoundingBox, getLongitudeScale } from './bounding-box';
import type { LatLon, MultiPolygon, Position, Ring } from './geometry-types';
import { computeCrossProduct, computePolygonsArea, computeSignedArea } from './planar';
import { isPointInOutline } from './point-in-outline';
import { mapRings, toLatLon } from './positions';

/** The precision of a label position, as a fraction of the polygon's mean width. */
const LABEL_PRECISION_FRACTION = 0.05;
/** polylabel's work grows with length over precision, so a sliver is treated as this wide. */
const MAX_ASPECT_RATIO = 200;

/**
 * The centre of mass of a geometry in degrees, allowing for holes and parts, which Turf's
 * `centerOfMass` does not. It lies outside some concave outlines.
 */
export function computeCentroid({ coordinates }: MultiPolygon): LatLon {
  const origin = coordinates[0][0][0];
  let totalWeight = 0;
  let lonMoment = 0;
  let latMoment = 0;
  for (const rings of coordinates) {
    rings.forEach((ring, ringIndex) => {
      const sign = Math.sign(computeSignedArea(ring)) * (ringIndex === 0 ? 1 : -1);
      for (let index = 1; index < ring.length; index++) {
        const weight = sign * computeCrossProduct(origin, ring[index - 1], ring[index]);
        totalWeight += weight;
        lonMoment += (weight * (ring[index - 1][0] + ring[index][0] - 2 * origin[0])) / 3;
        latMoment += (weight * (ring[index - 1][1] + ring[index][1] - 2 * origin[1])) / 3;
      }
    });
  }
  if (totalWeight === 0) {
    return toLatLon(origin);
  }
  return { lat: origin[1] + latMoment / totalWeight, lon: origin[0] + lonMoment / totalWeight };
}

/** The position in the largest part of a planar geometry that is farthest from its boundary. */
export function findLabelPosition({ coordinates }: MultiPolygon): Position {
  const areas = coordinates.map((rings) => computePolygonsArea([rings]));
  const maxArea = Math.max(...areas);
  const rings: Ring[] = coordinates[areas.indexOf(maxArea)];
  if (maxArea <= 0) {
    return rings[0][0];
  }
  const [west, south, east, north] = computeBoundingBox(rings[0]);
  const diagonal = Math.hypot(east - west, north - south);
  const meanWidth = Math.max(maxArea / diagonal, diagonal / MAX_ASPECT_RATIO);
  const [x, y] = polylabel(rings, meanWidth * LABEL_PRECISION_FRACTION);
  return [x, y];
}

/** `findLabelPosition` for a geometry in degrees. The result is inside the geometry. */
export function findLabelPoint(geometry: MultiPolygon): LatLon {
  const lonScale = getLongitudeScale(geometry.coordinates[0][0][0][1]);
  const [scaledLon, lat] = findLabelPosition(
    mapRings(geometry, (ring) => ring.map((vertex) => [vertex[0] * lonScale, vertex[1]])),
  );
  return { lat, lon: scaledLon / lonScale };
}

/** The centroid where it is inside the geometry, and the label point otherwise. */
export function findInteriorPoint(geometry: MultiPolygon): LatLon {
  const centroid = computeCentroid(geometry);
  return isPointInOutline(centroid, { geometry }) ? centroid : findLabelPoint(geometry);
}
