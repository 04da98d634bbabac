import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { MapViewProps } from '@/application/map/map-view';
import {
  fitBoundingBox,
  getViewportBounds,
  unprojectFromScreen,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '@/domain/map/viewport';
import { SvgMarker } from './svg-marker';
import { SvgShape } from './svg-shape';
import { SvgTileLayer } from './svg-tile-layer';
import { useTouchGesture } from './use-touch-gesture';

const MIN_ZOOM = 3;
const MAX_ZOOM = 23;
const WHEEL_PX_PER_ZOOM_LEVEL = 250;
const REST_DELAY_MS = 150;

function moveViewport(viewport: Viewport, offset: ScreenPoint, scale: number): Viewport {
  return {
    ...viewport,
    center: unprojectFromScreen(viewport, {
      x: viewport.width / 2 - offset.x,
      y: viewport.height / 2 - offset.y,
    }),
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, viewport.zoom + Math.log2(scale))),
  };
}

function SizedMapView({
  size,
  cameraBounds,
  cameraKey,
  tileLayers,
  shapeGroups,
  markers,
  onPress,
  onBoundsChange,
}: MapViewProps & { size: Size }): ReactElement {
  const [appliedCameraKey, setAppliedCameraKey] = useState(cameraKey);
  const [storedViewport, setViewport] = useState(() => fitBoundingBox(cameraBounds, size));
  if (appliedCameraKey !== cameraKey) {
    setAppliedCameraKey(cameraKey);
    setViewport(fitBoundingBox(cameraBounds, size));
  }
  const viewport = { ...storedViewport, ...size };

  const reportBounds = useEffectEvent(() => onBoundsChange(getViewportBounds(viewport)));
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storedViewport]);

  const gestureProps = useTouchGesture({
    onTap: (location) => onPress(unprojectFromScreen(viewport, location)),
    onMove: (offset, scale) => setViewport((current) => moveViewport(current, offset, scale)),
    onMoveEnd: () => undefined,
  });
  // React Native's types omit `onWheel`, which react-native-web forwards.
  const wheelProps = {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      setViewport((current) =>
        moveViewport(current, { x: 0, y: 0 }, 2 ** (-deltaY / WHEEL_PX_PER_ZOOM_LEVEL)),
      ),
  };
  // A browser cannot load the `file://` URIs of an offline pack.
  const loadableLayers = tileLayers.filter(
    (layer) => Platform.OS !== 'web' || layer.offlineDirectoryUri === undefined,
  );

  return (
    <>
      {loadableLayers.map((layer) => (
        <SvgTileLayer key={layer.id} layer={layer} viewport={viewport} />
      ))}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {shapeGroups.map((shapes) =>
          shapes.map((shape) => <SvgShape key={shape.id} shape={shape} viewport={viewport} />),
        )}
      </Svg>
      <View testID="map-view" {...gestureProps} {...wheelProps} style={StyleSheet.absoluteFill} />
      {markers.map((marker) => (
        <SvgMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </>
  );
}

/** A fake of the map port without native code. It does not tilt. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, UNSELECTABLE_STYLE]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
          props.onReady?.();
        }
      }}
    >
      {size && <SizedMapView {...props} size={size} />}
    </View>
  );
}

const UNSELECTABLE_STYLE = { userSelect: 'none' } as ViewStyle;
