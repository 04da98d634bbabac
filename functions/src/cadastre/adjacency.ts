import Flatbush from 'flatbush';
import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import {
  computeCrossProduct,
  computePlanarDistance,
  computeSignedArea,
} from '@/domain/geometry/planar';
import type { CadastreParcel } from './cadastre';

type ParcelGeometry = Pick<CadastreParcel, 'inspireId' | 'geometry' | 'boundingBox'>;
type Segment = [start: Position, end: Position];

/** The widest gap within a shared boundary. Degrees with 6 decimals are 0.11 m apart. */
export const ADJACENCY_TOLERANCE_M = 0.2;
/** Parcels that meet only at a corner can be within the tolerance along two sides of it. */
const MIN_SHARED_LENGTH_M = 2 * ADJACENCY_TOLERANCE_M;

/** The sides of a geometry in degrees, in metres from `origin`, with the interior on their left. */
function listSegments({ coordinates }: MultiPolygon, origin: Position): Segment[] {
  const [, , east, north] = expandBoundingBox([...origin, ...origin], 1);
  const [lonPerMetre, latPerMetre] = [east - origin[0], north - origin[1]];
  return coordinates.flatMap((rings) =>
    rings.flatMap((ring, ringIndex) => {
      const positions = ring.map(([lon, lat]): Position => [
        (lon - origin[0]) / lonPerMetre,
        (lat - origin[1]) / latPerMetre,
      ]);
      const isCounterClockwise = computeSignedArea(positions) > 0;
      if (isCounterClockwise !== (ringIndex === 0)) {
        positions.reverse();
      }
      return positions.slice(1).map((end, index): Segment => [positions[index], end]);
    }),
  );
}

/** `position` as its distance along `segment` and its signed distance from that line. */
function projectOntoSegment(position: Position, [start, end]: Segment, lengthM: number): Position {
  const dotProduct =
    (position[0] - start[0]) * (end[0] - start[0]) + (position[1] - start[1]) * (end[1] - start[1]);
  return [dotProduct / lengthM, computeCrossProduct(start, end, position) / lengthM];
}

/**
 * The length of `side` along which `other` runs within the tolerance and in the opposite direction.
 * Sides in the same direction belong to titles that cover the same ground.
 */
function measureSharedLength(side: Segment, other: Segment): number {
  const lengthM = computePlanarDistance(...side);
  const [startAlongM, startOffsetM] = projectOntoSegment(other[0], side, lengthM);
  const [endAlongM, endOffsetM] = projectOntoSegment(other[1], side, lengthM);
  const fromM = Math.max(0, endAlongM);
  const toM = Math.min(lengthM, startAlongM);
  const slope = (endOffsetM - startOffsetM) / (endAlongM - startAlongM);
  const isWithinTolerance = (alongM: number): boolean =>
    Math.abs(startOffsetM + slope * (alongM - startAlongM)) <= ADJACENCY_TOLERANCE_M;
  return toM > fromM && isWithinTolerance(fromM) && isWithinTolerance(toM) ? toM - fromM : 0;
}

function indexSegments(segments: readonly Segment[]): Flatbush {
  const index = new Flatbush(segments.length);
  const marginM = ADJACENCY_TOLERANCE_M;
  for (const segment of segments) {
    const [west, south, east, north] = computeBoundingBox(segment);
    index.add(west - marginM, south - marginM, east + marginM, north + marginM);
  }
  index.finish();
  return index;
}

/** The `candidates` that share a length of boundary with `parcel`. A shared corner is not enough. */
export function findAdjacentParcels<Candidate extends ParcelGeometry>(
  parcel: ParcelGeometry,
  candidates: readonly Candidate[],
): Candidate[] {
  const box = expandBoundingBox(parcel.boundingBox, ADJACENCY_TOLERANCE_M);
  const origin = parcel.geometry.coordinates[0][0][0];
  const sides = listSegments(parcel.geometry, origin);
  const sideIndex = indexSegments(sides);

  function hasSharedBoundary(geometry: MultiPolygon): boolean {
    let sharedLengthM = 0;
    for (const segment of listSegments(geometry, origin)) {
      for (const index of sideIndex.search(...computeBoundingBox(segment))) {
        sharedLengthM += measureSharedLength(sides[index], segment);
      }
    }
    return sharedLengthM > MIN_SHARED_LENGTH_M;
  }

  return candidates.filter(
    ({ inspireId, geometry, boundingBox }) =>
      doBoundingBoxesIntersect(boundingBox, box) &&
      inspireId !== parcel.inspireId &&
      hasSharedBoundary(geometry),
  );
}
