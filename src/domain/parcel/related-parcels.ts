import type { LatLon, Outline, Position, Ring } from '../geometry/geometry-types';
import { toLatLon } from '../geometry/positions';
import { interpolatePosition } from '../geometry/segment-projection';
import type { BoundaryStretch, Parcel, SharedBoundary } from './parcel';

/** False only if the snapshot shows that a tap anywhere inside it would open the same title. */
export function mayHaveSmallerOverlap({
  areaM2,
  hasAllOverlaps,
  overlappingIds,
  relatedParcels,
}: Pick<Parcel, 'areaM2' | 'hasAllOverlaps' | 'overlappingIds' | 'relatedParcels'>): boolean {
  return (
    !hasAllOverlaps ||
    relatedParcels.some(
      (related) => related.areaM2 < areaM2 && overlappingIds.includes(related.inspireId),
    )
  );
}

function interpolateRing(ring: Ring, index: number): Position {
  return interpolatePosition(ring[Math.floor(index)], ring[Math.ceil(index)], index % 1);
}

/** `rings` are those of all parts of an outline, in any coordinate system. */
export function getStretchPath(
  rings: Ring[],
  { ringIndex, start, end }: BoundaryStretch,
): Position[] {
  const ring = rings[ringIndex];
  const innerVertices = ring.slice(Math.floor(start) + 1, Math.ceil(end));
  return [interpolateRing(ring, start), ...innerVertices, interpolateRing(ring, end)];
}

/** The open paths along the parcel's own boundary that it shares with one neighbour. */
export function listSharedPaths(
  { geometry }: Pick<Outline, 'geometry'>,
  { stretches }: Pick<SharedBoundary, 'stretches'>,
): LatLon[][] {
  const rings = geometry.coordinates.flat();
  // The snapshot of an imported archive can name a vertex that its outline does not have.
  return stretches
    .filter(({ ringIndex, start, end }) => Math.max(start, end) <= rings[ringIndex]?.length - 1)
    .map((stretch) => getStretchPath(rings, stretch).map(toLatLon));
}
