import type { Drawing } from '../project/entities';

export interface NewCorner {
  name: string;
  /** A saved part that has the corner, and the corner's number in it. */
  itemId: string;
  cornerNumber: number;
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then A2 to Z2. */
export function getNewCornerName(index: number): string {
  const cycle = Math.floor(index / LETTERS.length);
  return `${LETTERS[index % LETTERS.length]}${cycle > 0 ? cycle + 1 : ''}`;
}

/** The corners that a split created, which are the only named ones. Each is in its first part. */
export function listNewCorners(parts: readonly Drawing[]): NewCorner[] {
  const cornersByName = new Map<string, NewCorner>();
  for (const { id: itemId, points, holes } of parts) {
    [points, ...holes].flat().forEach(({ name }, index) => {
      if (name && !cornersByName.has(name)) {
        cornersByName.set(name, { name, itemId, cornerNumber: index + 1 });
      }
    });
  }
  return [...cornersByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}
