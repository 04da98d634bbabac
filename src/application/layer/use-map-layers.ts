import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { listDownloadedLayers, listOnlineLayers, type BaseMap } from '@/domain/map/base-maps';
import { OVERLAY_LAYERS, type OverlayLayer, type TileLayer } from '@/domain/tiles/tile-layers';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import type { LayerSettings } from './layer-services';

interface MapLayers {
  baseMap: BaseMap;
  /** The enabled overlays in stacking order, lowest first. */
  overlays: OverlayLayer[];
  /** What the map shows now. Offline, that is only what a pack can hold. */
  visibleLayers: TileLayer[];
  visibleOverlays: OverlayLayer[];
  /** The map tilts its camera while the hillshade is enabled. */
  isReliefEnabled: boolean;
  setBaseMap(baseMap: BaseMap): void;
  setOverlayEnabled(layer: OverlayLayer, isEnabled: boolean): void;
}

export function useMapLayers(): MapLayers {
  const { layerSettings } = useServices();
  const isOnline = useIsOnline();
  const { baseMap, overlays } = useStore(layerSettings);
  const { mutate: updateSettings } = useMutation({
    mutationFn: (computeSettings: (settings: LayerSettings) => LayerSettings) =>
      layerSettings.updateState(computeSettings),
  });
  return {
    baseMap,
    overlays,
    visibleLayers: isOnline ? listOnlineLayers(baseMap, overlays) : listDownloadedLayers(baseMap),
    visibleOverlays: isOnline ? overlays : [],
    isReliefEnabled: overlays.includes('relief'),
    setBaseMap: (nextBaseMap) =>
      updateSettings((settings) => ({ ...settings, baseMap: nextBaseMap })),
    setOverlayEnabled: (layer, isEnabled) =>
      updateSettings((settings) => ({
        ...settings,
        overlays: OVERLAY_LAYERS.filter((candidate) =>
          candidate === layer ? isEnabled : settings.overlays.includes(candidate),
        ),
      })),
  };
}
