import { bboxClip } from '@turf/bbox-clip';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { intersectPolygons } from '@/domain/geometry/clip-polygons';
import type { MultiPolygon, Ring } from '@/domain/geometry/geometry-types';
import { computePlanarLength, computePolygonsArea } from '@/domain/geometry/planar';
import { createPositionPlane } from '@/domain/positioning/position-plane';
import { ADJACENCY_TOLERANCE_M, listOthersInBox, type ParcelGeometry } from './adjacency';
import { expandPlanarBox } from './planar-box';

/** Keeps the sides that cropping adds away from the other parcel. */
const CROP_MARGIN_M = 1;

/** Leaves only a few vertices of a large parcel, which may have hundreds of small candidates. */
function cropToBoundingBox(geometry: MultiPolygon, other: MultiPolygon): Ring[][] {
  const box = expandPlanarBox(computeGeometryBoundingBox(other), CROP_MARGIN_M);
  const { coordinates } = bboxClip(geometry, box).geometry as MultiPolygon;
  return coordinates.filter((rings) => rings.length > 0);
}

function computeMeanWidthM(rings: Ring[]): number {
  const perimeterM = rings.reduce((sum, ring) => sum + computePlanarLength(ring), 0);
  return (2 * computePolygonsArea([rings])) / perimeterM;
}

/**
 * The `candidates` that cover some of the same ground as `parcel`. A sliver within the adjacency
 * tolerance counts only if it is most of one of the two.
 */
export function findOverlappingParcels<Candidate extends ParcelGeometry>(
  parcel: ParcelGeometry,
  candidates: readonly Candidate[],
): Candidate[] {
  const { projectGeometry } = createPositionPlane(parcel.geometry.coordinates[0][0][0]);
  const geometry = projectGeometry(parcel.geometry);
  const areaM2 = computePolygonsArea(geometry.coordinates);
  return listOthersInBox(parcel, candidates, parcel.boundingBox).filter((candidate) => {
    const other = projectGeometry(candidate.geometry);
    const commonParts = intersectPolygons(cropToBoundingBox(geometry, other), other.coordinates);
    const smallerAreaM2 = Math.min(areaM2, computePolygonsArea(other.coordinates));
    return (
      commonParts.some((rings) => computeMeanWidthM(rings) > ADJACENCY_TOLERANCE_M) ||
      computePolygonsArea(commonParts) > smallerAreaM2 / 2
    );
  });
}
