import type { Boundary, BoundaryRing, Corner, Side } from './boundary';
import { measureGeodesic } from './geodesic';
import type { LatLon } from './geometry-types';
import { computePlanarBearing } from './planar';
import { toGridPosition } from './positions';

/** The boundary between two consecutive major corners. */
export interface MajorSide {
  /** Equal to `from.number`. */
  number: number;
  from: Corner;
  to: Corner;
  /** At least one, in order from `from` to `to`. */
  sides: Side[];
  /** The sum of `sides`, so the major sides of a boundary add up to its perimeter. */
  lengthM: number;
  /** Of the straight line between the two corners; null where they are the same corner. */
  bearingDeg: number | null;
}

function computeBearingDeg(from: Corner, to: Corner): number {
  return from.gridPoint && to.gridPoint
    ? computePlanarBearing(toGridPosition(from.gridPoint), toGridPosition(to.gridPoint))
    : measureGeodesic(from, to).bearingDeg;
}

/** `sides` must be consecutive and not empty. */
export function joinSides(sides: Side[]): MajorSide {
  const { from } = sides[0];
  const { to } = sides[sides.length - 1];
  return {
    number: from.number,
    from,
    to,
    sides,
    lengthM: sides.reduce((totalM, side) => totalM + side.lengthM, 0),
    bearingDeg: from.number === to.number ? null : computeBearingDeg(from, to),
  };
}

/** A closed ring with fewer than two major corners is one major side. */
export function listRingMajorSides({ sides }: BoundaryRing): MajorSide[] {
  const startIndex = Math.max(
    0,
    sides.findIndex(({ from }) => from.isMajor),
  );
  const sideGroups: Side[][] = [];
  for (const side of sides.slice(startIndex).concat(sides.slice(0, startIndex))) {
    if (side.from.isMajor || sideGroups.length === 0) {
      sideGroups.push([]);
    }
    sideGroups[sideGroups.length - 1].push(side);
  }
  return sideGroups.map(joinSides);
}

/** In numbering order. Every side is in exactly one major side. */
export function listMajorSides({ rings }: Pick<Boundary, 'rings'>): MajorSide[] {
  return rings.flatMap(listRingMajorSides);
}

/** The side that is halfway along a major side, and the fraction of it that precedes that point. */
export function locateMidpoint({ sides, lengthM }: MajorSide): { side: Side; fraction: number } {
  let remainingM = lengthM / 2;
  let index = 0;
  while (index < sides.length - 1 && remainingM > sides[index].lengthM) {
    remainingM -= sides[index].lengthM;
    index++;
  }
  const side = sides[index];
  return { side, fraction: side.lengthM > 0 ? remainingM / side.lengthM : 0 };
}

/** The point on the boundary that is halfway along a major side. */
export function getMajorSideMidpoint(majorSide: MajorSide): LatLon {
  const { side, fraction } = locateMidpoint(majorSide);
  return {
    lat: side.from.lat + (side.to.lat - side.from.lat) * fraction,
    lon: side.from.lon + (side.to.lon - side.from.lon) * fraction,
  };
}
