import { computeBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { Corner } from '../geometry/boundary';
import { decimatePath } from '../geometry/decimate-path';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import { computePolygonsArea } from '../geometry/planar';
import { listParts, listPathCorners, type PlanShape } from '../shape/plan-shape';
import { clipLines, clipPolygon } from './clip-paths';
import type { PlanFrame } from './plan-frame';

/** A shape in plan units. */
export interface ProjectedShape extends PlanShape {
  /** `positions[corner.number - 1]` is the position of a corner, which may be outside the frame. */
  positions: Position[];
  /** Of `positions`. */
  box: BoundingBox;
  /** What the frame shows: the closed rings of each part, or one part with the lines or the points. */
  parts: Position[][][];
  /** Of `parts`. 0 for a line and a point list. */
  area: number;
}

/** Vertices closer than this many plan units (0.07 mm on paper) are drawn as one. */
const MIN_VERTEX_SPACING = 0.2;
/** Keeps the stroke along a clipped edge out of the frame. */
const CLIP_MARGIN = 2;
/** A clipped polygon of less area, in square plan units, only touches the frame. */
const MIN_CLIPPED_AREA = 60;

export function listPositions(
  { positions }: Pick<ProjectedShape, 'positions'>,
  corners: readonly Corner[],
): Position[] {
  return corners.map((corner) => positions[corner.number - 1]);
}

function clipPart(
  { geometryType }: PlanShape,
  paths: Position[][],
  { width, height }: PlanFrame,
): Position[][] {
  const frameBox: BoundingBox = [0, 0, width, height];
  switch (geometryType) {
    case 'polygon':
      return clipPolygon(paths, [
        -CLIP_MARGIN,
        -CLIP_MARGIN,
        width + CLIP_MARGIN,
        height + CLIP_MARGIN,
      ]);
    case 'line':
      return clipLines(paths, frameBox);
    case 'points':
      return paths.filter((path) => isInBoundingBox(path[0], frameBox));
  }
}

/** Returns null for a shape outside the frame. */
export function projectShape(shape: PlanShape, frame: PlanFrame): ProjectedShape | null {
  const { boundary, geometryType } = shape;
  const positions = boundary.corners.map(frame.projectPoint);
  const wholeParts =
    geometryType === 'points'
      ? [positions.map((position) => [position])]
      : listParts(boundary).map((rings) =>
          rings.map((ring) =>
            decimatePath(listPositions({ positions }, listPathCorners(ring)), MIN_VERTEX_SPACING),
          ),
        );
  const box = computeBoundingBox(positions);
  const [left, top, right, bottom] = box;
  const isClipped = left < 0 || top < 0 || right > frame.width || bottom > frame.height;
  const parts = isClipped
    ? wholeParts.map((paths) => clipPart(shape, paths, frame)).filter((paths) => paths.length > 0)
    : wholeParts;
  const area = geometryType === 'polygon' ? computePolygonsArea(parts) : 0;
  const isVisible =
    geometryType === 'polygon' && isClipped ? area >= MIN_CLIPPED_AREA : parts.length > 0;
  return isVisible ? { ...shape, positions, box, parts, area } : null;
}
