import type { MultiPolygon, Position, Ring } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { closeRing, toLonLatPosition } from '@/domain/geometry/positions';
import type { ZoneKind, ZoneSection } from '@/domain/land/land-data';
import { createLocalPlane, type Offset } from '@/domain/positioning/local-plane';
import type { ElevationSource } from '../../functions/src/land/elevation-sources';
import type { Zone } from '../../functions/src/land/find-zones';
import { getTileBoundingBox, getTileWidthM } from '../../functions/src/raster/tile-math';
import { DEMO_FARM_CENTER, DEMO_PARCELS } from '../demo/demo-locations';
import type { LandCoverArea } from '../demo/demo-sites';
import type { LandCoverKind } from '../demo/site-layout';

const FARM_PLANE = createLocalPlane(DEMO_FARM_CENTER);
const ELEVATION_TILE_SIZE_PX = 128;
const VALLEY_LENGTH_M = 6000;
const VALLEY_STEP_M = 10;
const PROTECTED_SITES = [
  { name: 'Merebrook Wood', point: DEMO_PARCELS.wood.point },
  { name: 'Merebrook Pond Meadow', point: DEMO_PARCELS.pondField.point },
];

/** The valley runs through the pond and the demo field. */
function getValleyNorthM(eastM: number): number {
  return 70 + 0.4 * eastM + 12 * Math.sin(eastM / 60);
}

function getHeightM({ eastM, northM }: Offset): number {
  const valleyDistanceM = northM - getValleyNorthM(eastM);
  return (
    142 -
    17 / (1 + (valleyDistanceM / 110) ** 2) +
    24 * Math.sin(eastM / 1300) * Math.cos(northM / 900) +
    7 * Math.sin(eastM / 230 + 1) * Math.sin(valleyDistanceM / 170) +
    0.8 * Math.sin(eastM / 43 + northM / 61)
  );
}

export const demoElevationSource: ElevationSource = {
  id: 'mapterhorn',
  async loadElevationTile(tile) {
    const [west, south, east, north] = getTileBoundingBox(tile);
    const sizePx = ELEVATION_TILE_SIZE_PX;
    const heightsM = new Float32Array(sizePx ** 2).map((_value, index) => {
      const lon = west + ((east - west) * ((index % sizePx) + 0.5)) / sizePx;
      const lat = north - ((north - south) * (Math.floor(index / sizePx) + 0.5)) / sizePx;
      return getHeightM(FARM_PLANE.projectPoint({ lat, lon }));
    });
    return { tile, sizePx, heightsM, resolutionM: getTileWidthM(tile) / sizePx };
  },
};

function createGeometry(ring: Ring): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

function createValleyEdge(offsetM: number): Position[] {
  return Array.from({ length: VALLEY_LENGTH_M / VALLEY_STEP_M }, (_value, index) => {
    const eastM = index * VALLEY_STEP_M - VALLEY_LENGTH_M / 2;
    const northM = getValleyNorthM(eastM) + offsetM * (1 + 0.3 * Math.sin(eastM / 45));
    return toLonLatPosition(FARM_PLANE.unprojectOffset({ eastM, northM }));
  });
}

function createFloodZone(kind: ZoneKind, southOffsetM: number, northOffsetM: number): Zone {
  const vertices = [...createValleyEdge(southOffsetM), ...createValleyEdge(northOffsetM).reverse()];
  return { kind, geometry: createGeometry(closeRing(vertices)) };
}

export function listCoverGeometries(
  landCover: LandCoverArea[],
  kind: LandCoverKind,
): MultiPolygon[] {
  return landCover.filter((area) => area.kind === kind).map(({ ring }) => createGeometry(ring));
}

export function createDemoZones(landCover: LandCoverArea[]): Record<ZoneSection, Zone[]> {
  const geometries = landCover.map(({ ring }) => createGeometry(ring));
  return {
    floodZones: [
      createFloodZone('flood-zone-2', -28, -16),
      createFloodZone('flood-zone-3', -16, 16),
      createFloodZone('flood-zone-2', 16, 26),
    ],
    protectedAreas: PROTECTED_SITES.flatMap(({ name, point }) =>
      geometries
        .filter((geometry) => isPointInOutline(point, { geometry }))
        .map((geometry): Zone => ({ kind: 'sssi', name, geometry })),
    ),
    woodland: listCoverGeometries(landCover, 'wood').map((geometry) => ({
      kind: 'woodland',
      geometry,
    })),
  };
}
