import { findMinBy } from '@/domain/collections';
import type { LatLon, Position } from '@/domain/geometry/geometry-types';
import { projectOntoSegment } from '@/domain/geometry/segment-projection';
import { projectToWorld, unprojectFromWorld } from '@/domain/geometry/web-mercator';

function projectPosition([lon, lat]: Position): Position {
  const { x, y } = projectToWorld({ lat, lon });
  return [x, y];
}

/** `paths` are in degrees, and must have at least one segment. */
export function findNearestPathPoint(paths: Position[][], { lat, lon }: LatLon): LatLon {
  const target = projectPosition([lon, lat]);
  const projections = paths
    .map((path) => path.map(projectPosition))
    .flatMap((path) =>
      path.slice(1).map((end, index) => projectOntoSegment(target, path[index], end)),
    );
  const [x, y] = findMinBy(projections, ({ distance }) => distance).nearestPosition;
  return unprojectFromWorld({ x, y });
}
