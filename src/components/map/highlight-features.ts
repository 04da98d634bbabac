import type { Boundary, Corner, Side } from '@/domain/geometry/boundary';
import type { Highlight } from '../shape/highlight';
import type { MapLine } from './map-features';

export function getHighlightedParts(
  { corners, sides }: Boundary,
  highlight: Highlight | null,
): { corner?: Corner; side?: Side } {
  if (!highlight) {
    return {};
  }
  const index = highlight.number - 1;
  return highlight.kind === 'corner' ? { corner: corners[index] } : { side: sides[index] };
}

export function createHighlightLines(boundary: Boundary, highlight: Highlight | null): MapLine[] {
  const { side } = getHighlightedParts(boundary, highlight);
  return side ? [{ id: 'side', points: [side.from, side.to], role: 'highlight' }] : [];
}
