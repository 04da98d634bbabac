import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { MapCamera } from '@/application/map/map-camera';
import { useTileLayers } from '@/application/map/use-tile-layers';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Viewport } from '@/domain/map/viewport';
import { MAP_COLORS, SIZES, SPACING } from '@/ui/tokens';
import { MapAttribution } from '../layer/map-attribution';
import { createAccuracyCircle, createShapeGroups } from './create-shape-groups';
import { createPositionMarker, createViewMarkers } from './create-view-markers';
import type { MapLine, MapMarker, MapOutline, MapPosition } from './map-features';
import { ScaleBar } from './scale-bar';
import { useMapViewport } from './use-map-viewport';

/** The width that the round controls cover at the right edge of a map. */
export const CONTROL_COLUMN_WIDTH = SIZES.touchTarget + SPACING.md;

interface MapCanvasProps {
  /** For example `{ boundingBox }` or `{ center, zoom: 18 }`. It is compared by value. */
  camera: MapCamera;
  outlines?: readonly MapOutline[];
  lines?: readonly MapLine[];
  /** In order of priority. About 40 that are in view and do not overlap are drawn. */
  markers?: readonly MapMarker[];
  /** Drawn as a dot in its accuracy circle. */
  position?: MapPosition | null;
  /** Lets the 3D relief layer tilt the camera. */
  canTilt?: boolean;
  /** The height of the view that covers the bottom of the map. The attribution stays above it. */
  bottomInset?: number;
  /** Never called where the native map cannot start, such as on Android without Play services. */
  onReady?: () => void;
  /** A press on the position dot counts as a press at `position`. */
  onPress?: (point: LatLon) => void;
  onLongPress?: (point: LatLon) => void;
  /** Called at mount, when `camera` changes and when the map becomes idle. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Defaults to the remaining space of the parent. */
  style?: StyleProp<ViewStyle>;
  /** Controls above the map, positioned absolutely. */
  children?: ReactNode;
}

/** The map of every screen: imagery, parcel outlines, overlays, offline packs and attribution. */
export function MapCanvas({
  camera,
  outlines,
  lines,
  markers = [],
  position,
  canTilt = false,
  bottomInset = 0,
  onReady,
  onPress,
  onLongPress,
  onViewportChange,
  style,
  children,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const tileLayers = useTileLayers();
  const { isReliefEnabled, visibleLayers, visibleOverlays } = useMapLayers();
  const { viewport, cameraBounds, cameraKey, handleLayout, handleBoundsChange } =
    useMapViewport(camera);

  const viewportKey = JSON.stringify(viewport);
  const reportViewport = useEffectEvent(() => onViewportChange?.(viewport));
  useEffect(() => {
    reportViewport();
  }, [viewportKey]);

  // A fill would change the colours of an overlay.
  const hasFills = visibleOverlays.length === 0;
  // React Compiler does not memoize this call, and every fix and pan renders the map.
  const shapeGroups = useMemo(
    () => createShapeGroups(outlines ?? [], lines ?? [], { hasFills }),
    [outlines, lines, hasFills],
  );
  const backgroundColor = visibleLayers.includes('street-map')
    ? MAP_COLORS.streetMapBackground
    : MAP_COLORS.background;
  // A tilted map has no single scale.
  const isTilted = canTilt && isReliefEnabled;
  const viewMarkers = createViewMarkers(markers, viewport);
  return (
    <View
      onLayout={handleLayout}
      style={[styles.canvas, { backgroundColor }, style ?? styles.fill]}
    >
      <MapView
        cameraBounds={cameraBounds}
        cameraKey={cameraKey}
        isTilted={isTilted}
        isFocused={isFocused}
        tileLayers={tileLayers}
        shapeGroups={[...shapeGroups, position ? [createAccuracyCircle(position)] : []]}
        markers={
          position
            ? [...viewMarkers, createPositionMarker(position, t('map.yourPosition'), onPress)]
            : viewMarkers
        }
        onReady={onReady}
        onPress={(point) => onPress?.(point)}
        onLongPress={onLongPress}
        onBoundsChange={handleBoundsChange}
      />
      <View style={[styles.attribution, { bottom: bottomInset + SPACING.xs }]}>
        <MapAttribution center={viewport.center} />
        {!isTilted && (
          <View style={styles.scaleBar}>
            <ScaleBar viewport={viewport} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  fill: { flex: 1 },
  // In the empty upper part of the attribution's touch target.
  scaleBar: { position: 'absolute', left: 0, bottom: SPACING.lg, pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    left: SPACING.xs,
    right: CONTROL_COLUMN_WIDTH + SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
