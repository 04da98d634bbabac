import { Fragment, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import type { MapViewProps } from '@/application/map/map-view';
import { convertFromLatLng, convertFromRegion, convertToRegion } from './native-geometry';
import { NativeMarker } from './native-marker';
import { NativeShapeGroups } from './native-shapes';
import { NativeTileLayer } from './native-tile-layer';
import { useNativeCamera } from './use-native-camera';

/** The react-native-maps adapter. It sets no zoom limits, which can freeze MapKit. */
export function NativeMapView({
  cameraBounds,
  cameraKey,
  isTilted,
  tileLayers,
  shapeGroups,
  markers,
  onReady,
  onPress,
  onBoundsChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const camera = useNativeCamera(mapRef, { cameraBounds, cameraKey, isTilted });
  const [initialRegion] = useState(() => convertToRegion(cameraBounds));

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
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      {/* iOS stacks overlays by insertion time, so a changed layer set remounts all of them. */}
      <Fragment key={JSON.stringify(tileLayers)}>
        {tileLayers.map((layer, layerIndex) => (
          <NativeTileLayer
            key={layer.id}
            layer={layer}
            layerIndex={layerIndex}
            layerCount={tileLayers.length}
          />
        ))}
        <NativeShapeGroups shapeGroups={shapeGroups} />
      </Fragment>
      {markers.map((marker, markerIndex) => (
        <NativeMarker key={marker.id} marker={marker} zIndex={markerIndex} />
      ))}
    </MapView>
  );
}
