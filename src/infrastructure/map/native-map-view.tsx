import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import type { MapViewProps } from '@/application/map/map-view';
import { convertFromLatLng, convertFromRegion, convertToRegion } from './native-geometry';
import { NativeMarker } from './native-marker';
import { NativeShapeGroups } from './native-shapes';
import { NativeTileLayer } from './native-tile-layer';

const CAMERA_ANIMATION_MS = 400;
const TILTED_PITCH_DEG = 50;

/**
 * The react-native-maps adapter. It moves by region and sets no zoom limits, because camera `zoom`
 * is Google-only and the limits can freeze MapKit.
 */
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
  const appliedPitchDegRef = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(cameraBounds));
  const pitchDeg = isTilted ? TILTED_PITCH_DEG : 0;

  function applyPitch(): void {
    if (appliedPitchDegRef.current !== pitchDeg) {
      appliedPitchDegRef.current = pitchDeg;
      mapRef.current?.animateCamera({ pitch: pitchDeg }, { duration: CAMERA_ANIMATION_MS });
    }
  }

  const handleCameraChange = useEffectEvent(() => {
    // Moving to a region levels the camera. The pitch is restored when the map comes to rest.
    appliedPitchDegRef.current = 0;
    mapRef.current?.animateToRegion(convertToRegion(cameraBounds), CAMERA_ANIMATION_MS);
  });
  useEffect(() => {
    if (isReady) {
      handleCameraChange();
    }
  }, [isReady, cameraKey]);

  const handlePitchChange = useEffectEvent(() => isReady && applyPitch());
  useEffect(() => {
    handlePitchChange();
  }, [pitchDeg]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress(convertFromLatLng(nativeEvent.coordinate));
    }
  }

  function handleRegionChangeComplete(region: Region): void {
    if (isReady) {
      onBoundsChange(convertFromRegion(region));
      applyPitch();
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
        setIsReady(true);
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
