import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { MapViewProps } from '@/application/map/map-view';
import { clamp } from '@/domain/clamp';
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
import { MAX_LAT, MAX_LON, SvgTileLayer } from './svg-tile-layer';
import { useDoubleTap } from './use-double-tap';
import { NO_OFFSET, useTouchGesture, type GestureStep } from './use-touch-gesture';
import { useWheelZoom } from './use-wheel-zoom';

const MIN_ZOOM = 3;
const MAX_ZOOM = 23;
const DOUBLE_TAP_SCALE = 2;
const IDLE_DELAY_MS = 150;

function moveViewport(viewport: Viewport, { offset, scale, focus }: GestureStep): Viewport {
  const zoom = clamp(viewport.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const appliedScale = 2 ** (zoom - viewport.zoom);
  const center = unprojectFromScreen(viewport, {
    x: focus.x - offset.x + (viewport.width / 2 - focus.x) / appliedScale,
    y: focus.y - offset.y + (viewport.height / 2 - focus.y) / appliedScale,
  });
  const lat = clamp(center.lat, -MAX_LAT, MAX_LAT);
  return { ...viewport, center: { lat, lon: clamp(center.lon, -MAX_LON, MAX_LON) }, zoom };
}

function SizedMapView({
  size,
  cameraBounds,
  cameraKey,
  tileLayers,
  shapeGroups,
  markers,
  onPress,
  onLongPress,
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
    const timer = setTimeout(() => reportBounds(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storedViewport]);

  function moveMap(step: GestureStep): void {
    setViewport((current) => moveViewport({ ...current, ...size }, step));
  }

  function zoomMap(focus: ScreenPoint, scale: number): void {
    moveMap({ offset: NO_OFFSET, scale, focus });
  }

  const handleTap = useDoubleTap(
    (location) => onPress(unprojectFromScreen(viewport, location)),
    (location) => zoomMap(location, DOUBLE_TAP_SCALE),
  );
  const gestureProps = useTouchGesture({
    onTap: handleTap,
    onLongPress:
      onLongPress && ((location) => onLongPress(unprojectFromScreen(viewport, location))),
    onMove: moveMap,
  });
  const wheelTargetRef = useWheelZoom(zoomMap);
  // A browser cannot load the `file://` URIs of an offline pack.
  const loadableLayers = tileLayers.filter(
    (layer) => Platform.OS !== 'web' || layer.offlineDirectoryUri === undefined,
  );

  return (
    <View ref={wheelTargetRef} style={[StyleSheet.absoluteFill, CLIP_STYLE]}>
      {loadableLayers.map((layer, layerIndex) => (
        <SvgTileLayer
          key={layer.id}
          layer={layer}
          viewport={viewport}
          isOpaque={layerIndex === 0}
        />
      ))}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {shapeGroups.map((shapes) =>
          shapes.map((shape) => <SvgShape key={shape.id} shape={shape} viewport={viewport} />),
        )}
      </Svg>
      <View testID="map-view" {...gestureProps} style={StyleSheet.absoluteFill} />
      {markers.map((marker) => (
        <SvgMarker key={marker.id} marker={marker} viewport={viewport} onMoveMap={moveMap} />
      ))}
    </View>
  );
}

/** A fake of the map port without native code. It does not tilt. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, GESTURE_STYLE]}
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

/** Stops a browser from selecting text, scrolling or zooming the page during a map gesture. */
const GESTURE_STYLE = { userSelect: 'none', touchAction: 'none' } as ViewStyle;
/** Tiles that overflow would let the browser scroll the map together with its controls. */
const CLIP_STYLE: ViewStyle = { overflow: 'hidden' };
