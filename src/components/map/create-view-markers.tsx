import type { MapViewMarker } from '@/application/map/map-view';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { cullLabels } from '@/domain/map/cull-labels';
import type { Viewport } from '@/domain/map/viewport';
import { SIZES } from '@/ui/tokens';
import type { MapMarker } from './map-features';
import { getMarkerSize, MarkerContent, POSITION_DOT_SIZE, PositionDot } from './marker-content';

const DRAG_TARGET_SIZE = { width: SIZES.touchTarget, height: SIZES.touchTarget };

function createViewMarker(marker: MapMarker): MapViewMarker {
  const { id, kind, text, isSelected, point, accessibilityLabel, onPress, onDragEnd } = marker;
  return {
    id: [id, kind, marker.pointType, text, isSelected].join('/'),
    point,
    ...(onDragEnd ? DRAG_TARGET_SIZE : getMarkerSize(marker)),
    content: <MarkerContent marker={marker} />,
    accessibilityLabel,
    onPress,
    onDragEnd,
  };
}

export function createViewMarkers(
  markers: readonly MapMarker[],
  viewport: Viewport,
): MapViewMarker[] {
  return cullLabels(markers, viewport, getMarkerSize).map(createViewMarker);
}

export function createPositionMarker(
  { lat, lon }: LatLon,
  accessibilityLabel: string,
  onPress?: (point: LatLon) => void,
): MapViewMarker {
  const point = { lat, lon };
  return {
    id: 'position',
    point,
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    content: <PositionDot />,
    accessibilityLabel,
    onPress: () => onPress?.(point),
  };
}
