import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import type { MapViewProps } from '@/application/map/map-view';
import { convertFromLatLng, convertFromRegion, convertToRegion } from './native-geometry';
import { NativeMarker } from './native-marker';
import { NativeShapeGroups } from './native-shapes';
import { NativeTileLayer } from './native-tile-layer';
import { useNativeCamera } from './use-native-camera';

/** It sets no zoom limits, which can freeze MapKit. */
function MountedMapView({
  cameraBounds,
  cameraKey,
  isTilted,
  tileLayers,
  shapeGroups,
  markers,
  onReady,
  onPress,
  onLongPress,
  onBoundsChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const camera = useNativeCamera(mapRef, { cameraBounds, cameraKey, isTilted });
  const [initialRegion] = useState(() => convertToRegion(cameraBounds));
  // Fabric sorts siblings by zIndex and re-inserts those whose order changes. With a marker between
  // two shapes, iOS would then draw a casing over its stroke.
  const firstMarkerZIndex = shapeGroups.length + 1;

  // Press events of children bubble to the map. On iOS, a tap in a polygon emits `polygon-press`
  // and then `press`.
  function handlePress({ nativeEvent: { action = 'press', coordinate } }: MapPressEvent): void {
    if (action === 'press') {
      onPress(convertFromLatLng(coordinate));
    }
  }

  function handleRegionChangeComplete(region: Region): void {
    if (camera.isReady) {
      onBoundsChange(convertFromRegion(region));
      camera.handleMoveEnd();
    }
  }

  return (
    <MapView
      ref={mapRef}
      testID="map-view"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // On iOS the bottom tile layer replaces the base map instead.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={isTilted}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsBuildings={false}
      showsPointsOfInterests={false}
      onMapReady={() => {
        camera.handleMapReady();
        onReady?.();
      }}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      {/* iOS stacks overlays by insertion time, so each one is keyed by the layers below it. */}
      {tileLayers.map((layer, layerIndex) => (
        <NativeTileLayer
          key={JSON.stringify(tileLayers.slice(0, layerIndex + 1))}
          layer={layer}
          layerIndex={layerIndex}
        />
      ))}
      <NativeShapeGroups key={JSON.stringify(tileLayers)} shapeGroups={shapeGroups} />
      {markers.map((marker, markerIndex) => (
        <NativeMarker key={marker.id} marker={marker} zIndex={firstMarkerZIndex + markerIndex} />
      ))}
    </MapView>
  );
}

/**
 * The react-native-maps adapter. Android creates another renderer each time that a map is attached
 * to the window again, and can lose its children, so there the map exists only while it is focused.
 */
export function NativeMapView(props: MapViewProps): ReactElement | null {
  return Platform.OS === 'android' && !props.isFocused ? null : <MountedMapView {...props} />;
}
