import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Boundary, Corner } from '@/domain/geometry/boundary';
import {
  getMajorSideMidpoint,
  joinSides,
  listMajorSides,
  type MajorSide,
} from '@/domain/geometry/major-sides';
import { getCornerLabel, selectBoundaryLabels } from '@/domain/map/boundary-labels';
import type { Viewport } from '@/domain/map/viewport';
import { getHighlightedParts, getSideHighlight, type Highlight } from '../shape/highlight';
import type { MapMarker } from './map-features';

interface BoundaryMarkerOptions {
  boundary: Boundary | undefined;
  viewport: Viewport | null;
  cornerKind?: 'corner' | 'vertex';
  /** By default, lengths run between major corners. */
  labelsEverySide?: boolean;
  highlight?: Highlight | null;
  onHighlight?: (highlight: Highlight) => void;
}

/** Corner numbers and side lengths for `MapCanvas`, in order of priority. */
export function useBoundaryMarkers({
  boundary,
  viewport,
  cornerKind = 'corner',
  labelsEverySide = false,
  highlight = null,
  onHighlight,
}: BoundaryMarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  if (!boundary || !viewport) {
    return [];
  }

  const createCornerMarker = (corner: Corner): MapMarker => ({
    id: `corner-${corner.number}`,
    kind: cornerKind,
    point: corner,
    text: getCornerLabel(corner),
    accessibilityLabel: t('common.cornerNumber', { number: getCornerLabel(corner) }),
    onPress: () => onHighlight?.({ kind: 'corner', number: corner.number }),
  });
  const createSideMarker = (side: MajorSide): MapMarker => ({
    id: `side-${side.number}`,
    kind: 'label',
    point: getMajorSideMidpoint(side),
    text: formatLength(side.lengthM),
    onPress: () => onHighlight?.(getSideHighlight(side)),
  });

  const { corner, side } = getHighlightedParts(boundary, highlight);
  const { majorCorners, minorCorners, sides } = selectBoundaryLabels(
    {
      corners: boundary.corners,
      sides: labelsEverySide
        ? boundary.sides.map((singleSide) => joinSides([singleSide]))
        : listMajorSides(boundary),
    },
    viewport,
  );
  // A major side's length between two minor corners would be read as their distance, so the map
  // shows the lengths or, when the user works with corners or has zoomed past them, every corner.
  const showsMinorCorners = labelsEverySide || corner !== undefined || sides.length === 0;
  const labelledSides = showsMinorCorners
    ? sides.filter((majorSide) => majorSide.sides.length === 1)
    : sides;
  // The highlighted marker comes first, so culling drops the unhighlighted one at its point.
  return [
    ...(corner ? [{ ...createCornerMarker(corner), isSelected: true }] : []),
    ...(side ? [{ ...createSideMarker(side), isSelected: true }] : []),
    ...(side ? [side.from, side.to].map(createCornerMarker) : []),
    ...majorCorners.map(createCornerMarker),
    ...labelledSides.map(createSideMarker),
    ...(showsMinorCorners ? minorCorners.map(createCornerMarker) : []),
  ];
}
