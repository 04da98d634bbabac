import type { MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import {
  computePlanarBearing,
  computePlanarDistance,
  computePlanarLength,
  computeSignedArea,
} from '@/domain/geometry/planar';
import type { BoundaryStretch, SharedBoundary } from '@/domain/parcel/parcel';
import { getStretchPath } from '@/domain/parcel/related-parcels';
import { roundDecimal } from '@/domain/round-decimal';

/** Resolves 1 mm on a side of 1 km. */
const INDEX_DECIMAL_COUNT = 6;
/** A boundary whose ends are closer than this fraction of its length faces no single direction. */
const MIN_CHORD_FRACTION = 0.1;
const ORIGIN: Position = [0, 0];

function mergeStretches(stretches: BoundaryStretch[]): BoundaryStretch[] {
  const merged: BoundaryStretch[] = [];
  stretches.sort(
    (first, second) => first.ringIndex - second.ringIndex || first.start - second.start,
  );
  for (const stretch of stretches) {
    const start = roundDecimal(stretch.start, INDEX_DECIMAL_COUNT);
    const end = roundDecimal(stretch.end, INDEX_DECIMAL_COUNT);
    const previous = merged.at(-1);
    if (previous?.ringIndex === stretch.ringIndex && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else if (end > start) {
      merged.push({ ringIndex: stretch.ringIndex, start, end });
    }
  }
  return merged;
}

/**
 * Returns a function that merges and measures stretches of one parcel's boundary. Lengths are
 * measured in `nationalGeometry` where there is one, so that they equal the sides in the app.
 */
export function createBoundaryDescriber(
  planeGeometry: MultiPolygon,
  nationalGeometry: MultiPolygon | null,
): (stretches: BoundaryStretch[]) => SharedBoundary {
  const planeRings = planeGeometry.coordinates.flat();
  const measuredRings = nationalGeometry?.coordinates.flat() ?? planeRings;
  // 1 for a ring that has the parcel on its left, and -1 for one that has it on its right.
  const windings = planeGeometry.coordinates.flatMap((rings) =>
    rings.map((ring, index) => Math.sign(computeSignedArea(ring)) * (index === 0 ? 1 : -1)),
  );

  return (unmergedStretches) => {
    const stretches = mergeStretches(unmergedStretches);
    // The outward normals of a path's sides, weighted by length, sum to the normal of its chord.
    const normal: Position = [0, 0];
    let lengthM = 0;
    for (const stretch of stretches) {
      const path = getStretchPath(planeRings, stretch);
      const [first, last] = [path[0], path[path.length - 1]];
      normal[0] += windings[stretch.ringIndex] * (last[1] - first[1]);
      normal[1] += windings[stretch.ringIndex] * (first[0] - last[0]);
      lengthM += computePlanarLength(getStretchPath(measuredRings, stretch));
    }
    const hasDirection = computePlanarDistance(ORIGIN, normal) > MIN_CHORD_FRACTION * lengthM;
    return {
      lengthM: roundDecimal(lengthM, 3),
      bearingDeg: hasDirection ? roundDecimal(computePlanarBearing(ORIGIN, normal), 1) : null,
      stretches,
    };
  };
}
