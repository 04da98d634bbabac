import type { BoundingBox, MultiPolygon } from '@/domain/geometry/geometry-types';
import { closeRing } from '@/domain/geometry/positions';
import { ELEVATION_GRID_SIZE, type LandData } from '@/domain/land/land-data';

/** Complete land data whose grid covers `SQUARE_S` and falls towards the south. */
export function createTestLandData(overrides: Partial<LandData> = {}): LandData {
  return {
    floodZones: [{ kind: 'flood-zone-3', fraction: 0.125 }],
    protectedAreas: [],
    woodland: [],
    terrain: {
      minElevationM: 41,
      maxElevationM: 45,
      meanSlopeDeg: 2.3,
      aspectDeg: 180,
      resolutionM: 1,
      grid: {
        boundingBox: [-0.1287, 51.50375, -0.1265, 51.50512],
        heightsM: Array.from(
          { length: ELEVATION_GRID_SIZE ** 2 },
          (_value, nodeIndex) => 46 - Math.floor(nodeIndex / ELEVATION_GRID_SIZE) / 4,
        ),
      },
    },
    constraints: [],
    nearestStreet: null,
    sourceIds: ['gb-eng-flood', 'mapterhorn'],
    ...overrides,
  };
}

export function createBoxGeometry([west, south, east, north]: BoundingBox): MultiPolygon {
  const ring = closeRing([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}
