import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapLayers } from '@/application/layer/use-map-layers';
import { useSavedShapes } from '@/application/map/use-saved-shapes';
import { getParcelKey } from '@/domain/parcel/parcel';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { LayerControls } from '../layer/layer-controls';
import { MapLegend } from '../layer/map-legend';
import { ParcelPanel } from '../parcel/parcel-panel';
import { MapCanvas } from './map-canvas';
import { MapCard } from './map-card';
import { MapControls } from './map-controls';
import { MapSearchBar } from './map-search-bar';
import { MapStatusBadges } from './map-status-badges';
import { useMapTab } from './use-map-tab';
import { useMapTabFeatures } from './use-map-tab-features';

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { visibleLayers } = useMapLayers();
  const mapTab = useMapTab();
  const { viewport, selection } = mapTab;
  const { lookup, shape, isPanelOpen } = selection;
  const projectId = mapTab.project?.projectId;
  const savedShapes = useSavedShapes(viewport, projectId);
  const features = useMapTabFeatures(mapTab, savedShapes);
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <MapCanvas
      {...features}
      camera={mapTab.camera}
      position={mapTab.position}
      canTilt
      bottomInset={isPanelOpen ? selection.panelOverlap : cardHeight}
      onPress={mapTab.handleTap}
      onLongPress={(point) => router.push({ pathname: '/point', params: { ...point, projectId } })}
      onViewportChange={mapTab.handleViewportChange}
    >
      {isFocused && <StatusBar style={visibleLayers.includes('street-map') ? 'dark' : 'light'} />}
      {viewport && (
        <Column gap="sm" style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
          {!isPanelOpen && (
            <View style={styles.group}>
              <MapSearchBar />
              <LayerControls viewport={viewport} onOpenSheet={lookup.resetLookup} />
            </View>
          )}
          <MapLegend viewport={viewport} />
          <MapStatusBadges
            viewport={viewport}
            openParcel={shape?.parcel}
            areSavedShapesPartial={savedShapes.isPartial}
          />
          {!isPanelOpen && (
            <>
              <MapControls mapTab={mapTab} />
              <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
                <MapCard mapTab={mapTab} />
              </View>
            </>
          )}
        </Column>
      )}
      {shape && (
        <ParcelPanel
          key={getParcelKey(shape.parcel)}
          sheet={selection.panelSheet}
          shape={shape}
          highlight={selection.highlight}
          onHighlight={selection.setHighlight}
          onRequestParcel={lookup.requestParcel}
          onClosed={selection.handlePanelClosed}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  group: { pointerEvents: 'box-none' },
});
