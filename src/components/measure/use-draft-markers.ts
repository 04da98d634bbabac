import { useTranslation } from 'react-i18next';
import type { Boundary } from '@/domain/geometry/boundary';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { cullLabels } from '@/domain/map/cull-labels';
import type { Viewport } from '@/domain/map/viewport';
import type { MapMarker } from '../map/map-features';
import { getMarkerSize } from '../map/marker-content';
import { useBoundaryMarkers } from '../map/use-boundary-markers';

interface DraftMarkerOptions {
  boundary: Boundary;
  viewport: Viewport | null;
  selectedIndex: number | null;
  onPress: (cornerIndex: number) => void;
  onDragEnd: (cornerIndex: number, point: LatLon) => void;
}

/** The movable corners and the side lengths of a draft. The selected and newest corners come first. */
export function useDraftMarkers({
  boundary,
  viewport,
  selectedIndex,
  onPress,
  onDragEnd,
}: DraftMarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const boundaryMarkers = useBoundaryMarkers({ boundary, viewport, labelsEverySide: true });
  const candidates = boundary.corners
    .map((corner, index) => ({
      id: `vertex-${index}`,
      kind: 'vertex' as const,
      point: corner,
      text: String(corner.number),
      isSelected: index === selectedIndex,
    }))
    .reverse();
  const selected = candidates.filter(({ isSelected }) => isSelected);
  // Culled first, because translating the labels of a whole track would block the screen.
  const visible = viewport ? cullLabels([...selected, ...candidates], viewport, getMarkerSize) : [];
  return [
    ...visible.map((marker): MapMarker => {
      const { number } = marker.point;
      return {
        ...marker,
        accessibilityLabel: t('common.cornerNumber', { number }),
        onPress: () => onPress(number - 1),
        onDragEnd: (point) => onDragEnd(number - 1, point),
      };
    }),
    ...boundaryMarkers.filter(({ kind }) => kind === 'label'),
  ];
}
