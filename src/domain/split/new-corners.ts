import type { LatLon } from '../geometry/geometry-types';
import type { Drawing } from '../project/entities';

export interface NewCorner extends LatLon {
  name: string;
  /** The first part that has the corner, and the corner's number in it. */
  partIndex: number;
  cornerNumber: number;
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then A2 to Z2. */
export function getNewCornerName(index: number): string {
  const cycle = Math.floor(index / LETTERS.length);
  return `${LETTERS[index % LETTERS.length]}${cycle > 0 ? cycle + 1 : ''}`;
}

/** The corners that a split created, which are the only named ones. */
export function listNewCorners(parts: readonly Pick<Drawing, 'points' | 'holes'>[]): NewCorner[] {
  const cornersByName = new Map<string, NewCorner>();
  for (const [partIndex, { points, holes }] of parts.entries()) {
    [points, ...holes].flat().forEach(({ lat, lon, name }, index) => {
      if (name && !cornersByName.has(name)) {
        cornersByName.set(name, { lat, lon, name, partIndex, cornerNumber: index + 1 });
      }
    });
  }
  return [...cornersByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}
