import {
  Clipper64,
  ClipType,
  FillRule,
  PolyTree64,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';
import { cancelSharedEdges } from './cancel-shared-edges';
import type { Position, Ring } from './geometry-types';
import { computeSignedArea } from './planar';
import { closeRing } from './positions';

/**
 * Polygons in metres, each an exterior ring and its holes. As input they may overlap, and their
 * rings may be unclosed and wound either way.
 */
type Polygons = readonly (readonly Ring[])[];

/** Clipper2 computes in integers, which keeps it robust where two outlines share a side. */
const STEPS_PER_METRE = 1e6;

function encodePaths(polygons: Polygons, origin: Position): Path64[] {
  return polygons.flatMap((rings) =>
    rings.map((ring, ringIndex) => {
      const path = ring.map((position) => ({
        x: Math.round((position[0] - origin[0]) * STEPS_PER_METRE),
        y: Math.round((position[1] - origin[1]) * STEPS_PER_METRE),
      }));
      const isCounterClockwise = computeSignedArea(ring) > 0;
      return isCounterClockwise === (ringIndex === 0) ? path : path.reverse();
    }),
  );
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_value, index) => node.child(index));
}

/** The children of an exterior ring are its holes, and those of a hole are islands. */
function decodePolygons(parent: PolyPath64, origin: Position): Ring[][] {
  const decodeRing = ({ polygon }: PolyPath64): Ring =>
    closeRing(
      (polygon ?? []).map(({ x, y }) => [
        origin[0] + x / STEPS_PER_METRE,
        origin[1] + y / STEPS_PER_METRE,
      ]),
    );
  return listChildren(parent).flatMap((exterior) => {
    const holes = listChildren(exterior);
    const islands = holes.flatMap((hole) => decodePolygons(hole, origin));
    return [[exterior, ...holes].map(decodeRing), ...islands];
  });
}

/** The result has closed rings, with exterior rings counter-clockwise and holes clockwise. */
function clipPolygons(clipType: ClipType, subject: Polygons, clip: Polygons): Ring[][] {
  if (subject.length === 0) {
    return [];
  }
  const origin = subject[0][0][0];
  const clipper = new Clipper64();
  clipper.addSubject(encodePaths(subject, origin));
  clipper.addClip(encodePaths(clip, origin));
  const tree = new PolyTree64();
  if (!clipper.execute(clipType, FillRule.NonZero, tree)) {
    throw new Error(`clipType=${clipType} failed for polygonCount=${subject.length}`);
  }
  return decodePolygons(tree, origin);
}

export function unitePolygons(polygons: Polygons): Ring[][] {
  return clipPolygons(ClipType.Union, polygons, []);
}

/** The area of `unitePolygons(polygons)`, without clipping shared sides or nesting the result. */
export function computeUnitedArea(polygons: Polygons): number {
  if (polygons.length === 0) {
    return 0;
  }
  const clipper = new Clipper64();
  clipper.addSubject(cancelSharedEdges(encodePaths(polygons, polygons[0][0][0])));
  const paths: Path64[] = [];
  if (!clipper.execute(ClipType.Union, FillRule.NonZero, paths)) {
    throw new Error(`union failed for polygonCount=${polygons.length}`);
  }
  const signedAreas = paths.map((path) => computeSignedArea(path.map(({ x, y }) => [x, y])));
  return signedAreas.reduce((sum, area) => sum + area, 0) / STEPS_PER_METRE ** 2;
}

export function intersectPolygons(subject: Polygons, clip: Polygons): Ring[][] {
  return clipPolygons(ClipType.Intersection, subject, clip);
}

export function subtractPolygons(subject: Polygons, clip: Polygons): Ring[][] {
  return clipPolygons(ClipType.Difference, subject, clip);
}
