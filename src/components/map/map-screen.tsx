import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentPosition } from '@/application/field/use-current-position';
import { useMapLink } from '@/application/map/map-link';
import { useMapCamera } from '@/application/map/use-map-camera';
import { useSavedShapes } from '@/application/map/use-saved-shapes';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { getParcelKey } from '@/domain/parcel/parcel';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { ParcelPanel } from '../parcel/parcel-panel';
import { createHighlightLines } from './highlight-features';
import { MapCanvas } from './map-canvas';
import { MapCard } from './map-card';
import { MapControls } from './map-controls';
import type { MapMarker } from './map-features';
import { MapSearchBar } from './map-search-bar';
import { MapStatusBadges } from './map-status-badges';
import { createSavedFeatures, createShapeFeatures, mergeFeatures } from './shape-features';
import { useBoundaryMarkers } from './use-boundary-markers';
import { useDrawingMarkers } from './use-drawing-markers';
import { useParcelSelection } from './use-parcel-selection';

/** Below this zoom a tap covers many parcels, so it zooms in and uses no view quota. */
const MIN_LOOKUP_ZOOM = 12;
const TAP_ZOOM_STEP = 4;
const LOCATE_ZOOM = 18;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { camera, viewport, moveCamera, handleViewportChange } = useMapCamera();
  const { position, isLocating, locate } = useCurrentPosition();
  const selection = useParcelSelection(moveCamera);
  const { lookup, shape, highlight, setHighlight, isPanelOpen } = selection;
  const savedShapes = useSavedShapes(viewport);
  const [pin, setPin] = useState<LatLon | null>(null);
  const [cardHeight, setCardHeight] = useState(0);

  useMapLink((link) => {
    if (link.kind === 'parcel') {
      lookup.requestParcel(link.request);
      return;
    }
    selection.clearSelection();
    if (link.kind === 'project') {
      return;
    }
    setPin(link.hasPin ? link.center : null);
    moveCamera({ center: link.center, zoom: link.zoom });
  });

  function handlePress(point: LatLon): void {
    if (viewport && viewport.zoom < MIN_LOOKUP_ZOOM) {
      moveCamera({ center: point, zoom: viewport.zoom + TAP_ZOOM_STEP });
    } else {
      lookup.requestParcel({ kind: 'point', point });
    }
  }

  const highlightProps = { highlight, onHighlight: setHighlight };
  const features = mergeFeatures([
    createSavedFeatures(savedShapes),
    shape ? createShapeFeatures(shape) : {},
    shape ? { lines: createHighlightLines(shape.boundary, highlight) } : {},
  ]);
  const request = lookup.pendingRequest ?? lookup.failure?.request;
  const pinPoint = request?.kind === 'point' ? request.point : pin;
  const pinMarkers: MapMarker[] = pinPoint
    ? [
        {
          id: 'pin',
          kind: 'pin',
          point: pinPoint,
          accessibilityLabel: t('map.pin'),
          onPress: () => handlePress(pinPoint),
        },
      ]
    : [];
  const boundaryMarkers = useBoundaryMarkers({
    boundary: shape?.boundary,
    viewport,
    ...highlightProps,
  });
  const drawingMarkers = useDrawingMarkers(savedShapes.drawings);

  return (
    <MapCanvas
      {...features}
      camera={camera}
      markers={[...pinMarkers, ...boundaryMarkers, ...drawingMarkers]}
      position={position}
      canTilt
      bottomInset={isPanelOpen ? selection.panelOverlap : cardHeight}
      onPress={handlePress}
      onViewportChange={handleViewportChange}
    >
      {isFocused && <StatusBar style="light" />}
      <Column gap="none" style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
        {!isPanelOpen && <MapSearchBar />}
        {viewport && <MapStatusBadges viewport={viewport} openParcel={shape?.parcel} />}
      </Column>
      {!isPanelOpen && viewport && (
        <Column style={[styles.overlay, styles.bottomOverlay]}>
          <MapControls
            viewport={viewport}
            shapeReference={shape?.reference}
            isLocating={isLocating}
            onOpenLayers={lookup.resetLookup}
            onLocate={() =>
              locate(({ lat, lon }) =>
                moveCamera({ center: { lat, lon }, zoom: Math.max(viewport.zoom, LOCATE_ZOOM) }),
              )
            }
          />
          <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
            <MapCard selection={selection} pin={pin} onRemovePin={() => setPin(null)} />
          </View>
        </Column>
      )}
      {shape && (
        <ParcelPanel
          key={getParcelKey(shape.parcel)}
          {...highlightProps}
          sheet={selection.panelSheet}
          shape={shape}
          localTapPoint={selection.localTapPoint}
          onRequestParcel={lookup.requestParcel}
          onClosed={selection.handlePanelClosed}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
  bottomOverlay: { bottom: 0 },
});
