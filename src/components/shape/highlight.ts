import type { Boundary, Corner, Side } from '@/domain/geometry/boundary';

/** The corner or side that is selected in a list and emphasised on the map. */
export interface Highlight {
  kind: 'corner' | 'side';
  number: number;
}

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
