import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewMarker } from '@/application/map/map-view';
import { createScreenProjection, unprojectFromScreen, type Viewport } from '@/domain/map/viewport';
import { NO_OFFSET, useTouchGesture, type GestureStep } from './use-touch-gesture';

interface SvgMarkerProps {
  marker: MapViewMarker;
  viewport: Viewport;
  /** Receives the gestures that start on a marker that is not draggable. */
  onMoveMap: (step: GestureStep) => void;
}

export function SvgMarker({ marker, viewport, onMoveMap }: SvgMarkerProps): ReactElement {
  const { point, width, height, content, accessibilityLabel, onPress, onDragEnd } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const origin = createScreenProjection(viewport)(point);
  const center = { x: origin.x + dragOffset.x, y: origin.y + dragOffset.y };
  const gestureProps = useTouchGesture({
    onTap: () => onPress?.(),
    onMove: ({ offset, scale }) => {
      if (onDragEnd) {
        setDragOffset(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
      } else {
        onMoveMap({ offset, scale, focus: center });
      }
    },
    onMoveEnd: () => {
      setDragOffset(NO_OFFSET);
      onDragEnd?.(unprojectFromScreen(viewport, center));
    },
  });
  return (
    <View
      {...gestureProps}
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
      style={{
        position: 'absolute',
        left: center.x - width / 2,
        top: center.y - height / 2,
        width,
        height,
        cursor: 'pointer',
      }}
    >
      {content}
    </View>
  );
}
