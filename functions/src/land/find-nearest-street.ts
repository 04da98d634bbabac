import { sampleEvenly } from '@/domain/collections';
import {
  computeBoundingBox,
  expandBoundingBox,
  isInBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { projectOntoSegment } from '@/domain/geometry/segment-projection';
import { createPositionPlane } from '@/domain/positioning/position-plane';
import type { StreetSource } from '../streets/street-source';

const MAX_STREET_DISTANCE_M = 150;
/** Of a larger parcel, only the corners this close to its middle are used. */
const MAX_CORNER_DISTANCE_M = 700;
const MAX_CORNER_COUNT = 100;

function measureLeastDistance(positions: Position[], lines: Position[][]): number {
  let leastDistance = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      for (const position of positions) {
        const { distance } = projectOntoSegment(position, line[index - 1], line[index]);
        leastDistance = Math.min(leastDistance, distance);
      }
    }
  }
  return leastDistance;
}

/** The name of the street nearest to the parcel's corners, or null. It is not an address. */
export async function findNearestStreetName(
  streetSource: Pick<StreetSource, 'findFeatures'>,
  geometry: MultiPolygon,
): Promise<string | null> {
  const center = toLonLatPosition(findInteriorPoint(geometry));
  const centralBox = expandBoundingBox([...center, ...center], MAX_CORNER_DISTANCE_M);
  const corners = geometry.coordinates
    .flat(2)
    .filter((corner) => isInBoundingBox(corner, centralBox));
  const samples = [center, ...sampleEvenly(corners, MAX_CORNER_COUNT)];
  const roads = await streetSource.findFeatures(
    'roads',
    expandBoundingBox(computeBoundingBox(samples), MAX_STREET_DISTANCE_M),
  );

  const { projectPosition } = createPositionPlane(center);
  const planarSamples = samples.map(projectPosition);
  let nearestName: string | null = null;
  let nearestDistanceM = MAX_STREET_DISTANCE_M;
  for (const { kind, name, paths } of roads) {
    if (name !== undefined && kind !== 'rail' && kind !== 'path') {
      const lines = paths.map((path) => path.map(projectPosition));
      const distanceM = measureLeastDistance(planarSamples, lines);
      if (distanceM < nearestDistanceM) {
        nearestName = name;
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestName;
}
