import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewMarker } from '@/application/map/map-view';
import { createScreenProjection, unprojectFromScreen, type Viewport } from '@/domain/map/viewport';
import { useTouchGesture } from './use-touch-gesture';

const NO_OFFSET = { x: 0, y: 0 };

interface SvgMarkerProps {
  marker: MapViewMarker;
  viewport: Viewport;
}

export function SvgMarker({ marker, viewport }: SvgMarkerProps): ReactElement {
  const { point, width, height, content, accessibilityLabel, onPress, onDragEnd } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const origin = createScreenProjection(viewport)(point);
  const center = { x: origin.x + dragOffset.x, y: origin.y + dragOffset.y };
  const gestureProps = useTouchGesture({
    onTap: () => onPress?.(),
    onMove: ({ x, y }) => {
      if (onDragEnd) {
        setDragOffset((offset) => ({ x: offset.x + x, y: offset.y + y }));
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
      }}
    >
      {content}
    </View>
  );
}
