import type { Boundary, Corner } from '@/domain/geometry/boundary';
import { joinSides, listMajorSides, type MajorSide } from '@/domain/geometry/major-sides';

export interface SideHighlight {
  kind: 'side' | 'major-side';
  number: number;
}

/** What is selected in a list and emphasised on the map. */
export type Highlight =
  | { kind: 'corner'; number: number }
  | SideHighlight
  /** The boundary shared with the neighbour `inspireId`, or else with every neighbour. */
  | { kind: 'neighbours'; inspireId?: string };

export function getSideHighlight({ number, sides }: MajorSide): SideHighlight {
  return { kind: sides.length > 1 ? 'major-side' : 'side', number };
}

/** An individual side is returned as a major side of one side. */
export function getHighlightedParts(
  boundary: Boundary,
  highlight: Highlight | null,
): { corner?: Corner; side?: MajorSide } {
  switch (highlight?.kind) {
    case 'corner':
      return { corner: boundary.corners[highlight.number - 1] };
    case 'side': {
      const side = boundary.sides.at(highlight.number - 1);
      return { side: side && joinSides([side]) };
    }
    case 'major-side':
      return { side: listMajorSides(boundary).find(({ number }) => number === highlight.number) };
    default:
      return {};
  }
}
