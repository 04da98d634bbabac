import type { MapShape } from '@/application/map/map-view';
import type { Position } from '@/domain/geometry/geometry-types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** Resolves about a millimetre. */
const UNITS_PER_DEGREE = 1e8;

const positionHashes = new WeakMap<readonly Position[], number>();

function hashPositions(positions: readonly Position[]): number {
  let hash = positionHashes.get(positions);
  if (hash === undefined) {
    hash = FNV_OFFSET_BASIS;
    for (const position of positions) {
      hash = Math.imul(hash ^ (position[0] * UNITS_PER_DEGREE), FNV_PRIME);
      hash = Math.imul(hash ^ (position[1] * UNITS_PER_DEGREE), FNV_PRIME);
    }
    positionHashes.set(positions, hash);
  }
  return hash;
}

/**
 * Changes with the shape's geometry and style. iOS moves an updated shape to the top, so a changed
 * shape is replaced together with the shapes above it.
 */
export function getShapeKey(shape: MapShape): string {
  switch (shape.kind) {
    case 'polygon':
      return JSON.stringify({ ...shape, rings: shape.rings.map(hashPositions) });
    case 'line':
      return JSON.stringify({ ...shape, positions: hashPositions(shape.positions) });
    case 'circle':
      return JSON.stringify(shape);
  }
}
