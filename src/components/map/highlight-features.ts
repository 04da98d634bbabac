import type { Boundary } from '@/domain/geometry/boundary';
import { getHighlightedParts, type Highlight } from '../shape/highlight';
import type { MapLine } from './map-features';

export function createHighlightLines(boundary: Boundary, highlight: Highlight | null): MapLine[] {
  const { side } = getHighlightedParts(boundary, highlight);
  return side ? [{ id: 'side', points: [side.from, side.to], role: 'highlight' }] : [];
}
