import type { Side } from '@/domain/geometry/boundary';
import type { MapLine } from '../map/map-features';

export function createCrossingLines(crossingSides: readonly Side[]): MapLine[] {
  return crossingSides.map(({ number, from, to }) => ({
    id: `crossing-${number}`,
    points: [from, to],
    role: 'invalid',
  }));
}
