import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapViewMarker } from '@/application/map/map-view';
import { convertFromLatLng, convertToLatLng } from './native-geometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  marker: MapViewMarker;
  zIndex: number;
}

/** `tracksViewChanges` keeps its default, because Android can draw a blank marker without it. */
export function NativeMarker({ marker, zIndex }: NativeMarkerProps): ReactElement {
  const { point, width, height, content, accessibilityLabel, onPress, onDragEnd } = marker;
  // A dropped marker stays where it was dropped even if `point` is unchanged, so it is remounted.
  const [dragCount, setDragCount] = useState(0);
  return (
    <Marker
      key={dragCount}
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => {
        setDragCount(dragCount + 1);
        onDragEnd?.(convertFromLatLng(nativeEvent.coordinate));
      }}
    >
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}
