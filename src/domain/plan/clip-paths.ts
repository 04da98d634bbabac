import { bboxClip } from '@turf/bbox-clip';
import type { BoundingBox, Position, Ring } from '../geometry/geometry-types';

/** The parts of `lines` inside `box`. */
export function clipLines(lines: Position[][], box: BoundingBox): Position[][] {
  const { geometry } = bboxClip({ type: 'MultiLineString', coordinates: lines }, box);
  return (
    geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates
  ) as Position[][];
}

/** A clipped ring follows the edge of `box`. A ring that lies outside is omitted. */
export function clipPolygon(rings: Ring[], box: BoundingBox): Ring[] {
  return bboxClip({ type: 'Polygon', coordinates: rings }, box).geometry.coordinates as Ring[];
}
