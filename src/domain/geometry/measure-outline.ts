import type { Outline, MultiPolygon, Ring } from './geometry-types';
import { measureGeodesicRing } from './geodesic';
import { computePlanarLength, computePolygonsArea } from './planar';

export interface OutlineMeasurement {
  /** Excludes holes. */
  areaM2: number;
  /** The sum of all sides, including those of holes. */
  perimeterM: number;
}

function computePerimeter(geometry: MultiPolygon, measureRing: (ring: Ring) => number): number {
  return geometry.coordinates.flat().reduce((totalM, ring) => totalM + measureRing(ring), 0);
}

/** Planar in the national grid, or geodesic where the outline has none. */
export function measureOutline({ geometry, nationalGeometry }: Outline): OutlineMeasurement {
  if (nationalGeometry) {
    return {
      areaM2: computePolygonsArea(nationalGeometry.coordinates),
      perimeterM: computePerimeter(nationalGeometry, computePlanarLength),
    };
  }
  return {
    areaM2: computePolygonsArea(
      geometry.coordinates,
      (ring) => measureGeodesicRing(ring).signedAreaM2,
    ),
    perimeterM: computePerimeter(geometry, (ring) => measureGeodesicRing(ring).perimeterM),
  };
}
