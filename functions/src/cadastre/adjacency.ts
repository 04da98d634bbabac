import Flatbush from 'flatbush';
import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import type { Interval } from '@/domain/geometry/intervals';
import {
  computeCrossProduct,
  computePlanarDistance,
  computeSignedArea,
} from '@/domain/geometry/planar';
import type { BoundaryStretch, SharedBoundary } from '@/domain/parcel/parcel';
import { createPositionPlane } from '@/domain/positioning/position-plane';
import type { CadastreParcel } from './cadastre';
import { createBoundaryDescriber } from './shared-boundary';

export type ParcelGeometry = Pick<CadastreParcel, 'inspireId' | 'geometry' | 'boundingBox'>;

export interface Neighbour<Candidate> {
  parcel: Candidate;
  sharedBoundary: SharedBoundary;
}

/** A side in metres, from the vertex `vertexIndex` of its ring to the next. */
interface Side {
  from: Position;
  to: Position;
  ringIndex: number;
  vertexIndex: number;
  isInteriorOnLeft: boolean;
}

/** The widest gap within a shared boundary. Degrees with 6 decimals are 0.11 m apart. */
export const ADJACENCY_TOLERANCE_M = 0.2;
/** Parcels that meet only at a corner can be within the tolerance along two sides of it. */
const MIN_SHARED_LENGTH_M = 2 * ADJACENCY_TOLERANCE_M;

function listSides({ coordinates }: MultiPolygon): Side[] {
  const sides: Side[] = [];
  let ringIndex = 0;
  for (const rings of coordinates) {
    for (const ring of rings) {
      const isCounterClockwise = computeSignedArea(ring) > 0;
      const isInteriorOnLeft = isCounterClockwise === (ring === rings[0]);
      for (let vertexIndex = 0; vertexIndex < ring.length - 1; vertexIndex++) {
        const to = ring[vertexIndex + 1];
        sides.push({ from: ring[vertexIndex], to, ringIndex, vertexIndex, isInteriorOnLeft });
      }
      ringIndex += 1;
    }
  }
  return sides;
}

function indexSides(sides: readonly Side[]): Flatbush {
  const index = new Flatbush(sides.length);
  const marginM = ADJACENCY_TOLERANCE_M;
  for (const { from, to } of sides) {
    const [west, south, east, north] = computeBoundingBox([from, to]);
    index.add(west - marginM, south - marginM, east + marginM, north + marginM);
  }
  index.finish();
  return index;
}

/** The distance of `position` along `side`, and its signed distance from that line. */
function projectOntoSide(
  position: Position,
  { from, to }: Side,
  lengthM: number,
): { alongM: number; offsetM: number } {
  const dotProduct =
    (position[0] - from[0]) * (to[0] - from[0]) + (position[1] - from[1]) * (to[1] - from[1]);
  return {
    alongM: dotProduct / lengthM,
    offsetM: computeCrossProduct(from, to, position) / lengthM,
  };
}

/**
 * The fractions of `side` between which `other` runs within the tolerance, with its parcel on the
 * opposite side. Parcels on the same side of a line cover the same ground.
 */
function findSharedFractions(side: Side, other: Side): Interval | null {
  const lengthM = computePlanarDistance(side.from, side.to);
  const isReversed = side.isInteriorOnLeft === other.isInteriorOnLeft;
  const first = projectOntoSide(isReversed ? other.to : other.from, side, lengthM);
  const last = projectOntoSide(isReversed ? other.from : other.to, side, lengthM);
  const startM = Math.max(0, first.alongM);
  const endM = Math.min(lengthM, last.alongM);
  const slope = (last.offsetM - first.offsetM) / (last.alongM - first.alongM);
  const maxOffsetM = Math.max(
    Math.abs(first.offsetM + slope * (startM - first.alongM)),
    Math.abs(first.offsetM + slope * (endM - first.alongM)),
  );
  return endM > startM && maxOffsetM <= ADJACENCY_TOLERANCE_M
    ? { start: startM / lengthM, end: endM / lengthM }
    : null;
}

/** The `candidates` other than `parcel` whose bounding box intersects `box`. */
export function listOthersInBox<Candidate extends ParcelGeometry>(
  parcel: ParcelGeometry,
  candidates: readonly Candidate[],
  box: BoundingBox,
): Candidate[] {
  return candidates.filter(
    (candidate) =>
      doBoundingBoxesIntersect(candidate.boundingBox, box) &&
      candidate.inspireId !== parcel.inspireId,
  );
}

/** The `candidates` that share a length of boundary with `parcel`. A shared corner is not enough. */
export function findNeighbours<Candidate extends ParcelGeometry>(
  parcel: ParcelGeometry & Pick<CadastreParcel, 'nationalGeometry'>,
  candidates: readonly Candidate[],
): Neighbour<Candidate>[] {
  const { projectGeometry } = createPositionPlane(parcel.geometry.coordinates[0][0][0]);
  const planeGeometry = projectGeometry(parcel.geometry);
  const sides = listSides(planeGeometry);
  const sideIndex = indexSides(sides);

  function listSharedStretches({ geometry }: Candidate): BoundaryStretch[] {
    const stretches: BoundaryStretch[] = [];
    for (const other of listSides(projectGeometry(geometry))) {
      for (const index of sideIndex.search(...computeBoundingBox([other.from, other.to]))) {
        const { ringIndex, vertexIndex } = sides[index];
        const shared = findSharedFractions(sides[index], other);
        if (shared) {
          stretches.push({
            ringIndex,
            start: vertexIndex + shared.start,
            end: vertexIndex + shared.end,
          });
        }
      }
    }
    return stretches;
  }

  const describeStretches = createBoundaryDescriber(planeGeometry, parcel.nationalGeometry);
  const box = expandBoundingBox(parcel.boundingBox, ADJACENCY_TOLERANCE_M);
  return listOthersInBox(parcel, candidates, box)
    .map((other) => ({
      parcel: other,
      sharedBoundary: describeStretches(listSharedStretches(other)),
    }))
    .filter(({ sharedBoundary }) => sharedBoundary.lengthM > MIN_SHARED_LENGTH_M);
}
