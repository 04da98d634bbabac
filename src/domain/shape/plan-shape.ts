import type { Boundary, BoundaryRing, Corner } from '../geometry/boundary';
import type { Lot } from '../project/lots';
import type { Shape } from './shape';

type GeometryType = 'polygon' | 'line' | 'points';

export interface PlanShape {
  kind: 'parcel' | 'drawing';
  geometryType: GeometryType;
  boundary: Boundary;
  /** Written inside the shape, or outside with a leader line. */
  label?: string;
  /** Replaces a `label` that does not fit inside. */
  shortLabel?: string;
  /** Another item of the project, which is drawn thinner and without dimensions. */
  isBackground?: boolean;
  /** A polygon is filled with the colour of its lot. */
  lot?: Lot;
  isHighlighted?: boolean;
  /** Overrides the option of the plan. */
  hasCornerLabels?: boolean;
}

/** A closed drawing whose sides cross encloses no area, so it is a line. */
export function getGeometryType({
  outline,
  boundary,
}: Pick<Shape, 'outline' | 'boundary'>): GeometryType {
  if (outline) {
    return 'polygon';
  }
  return boundary.sides.length > 0 ? 'line' : 'points';
}

export function createPlanShape(shape: Shape, label?: string): PlanShape {
  const kind = shape.parcel ? 'parcel' : 'drawing';
  return {
    kind,
    geometryType: getGeometryType(shape),
    boundary: shape.boundary,
    label,
    lot: shape.item?.lot,
  };
}

export function isRingClosed({ corners, sides }: BoundaryRing): boolean {
  return sides.length === corners.length;
}

/** The corners along `ring`. A closed ring repeats its first corner at the end. */
export function listPathCorners(ring: BoundaryRing): Corner[] {
  return isRingClosed(ring) ? ring.corners.concat(ring.corners[0]) : ring.corners;
}

/** Groups each exterior ring with the holes that follow it. */
export function listParts({ rings }: Boundary): BoundaryRing[][] {
  const parts: BoundaryRing[][] = [];
  for (const ring of rings) {
    if (ring.isHole) {
      parts[parts.length - 1].push(ring);
    } else {
      parts.push([ring]);
    }
  }
  return parts;
}

export function listShapeCorners(shapes: readonly Pick<PlanShape, 'boundary'>[]): Corner[] {
  return shapes.flatMap((shape) => shape.boundary.corners);
}
