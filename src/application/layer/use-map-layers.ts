import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { OVERLAY_LAYERS, type OverlayLayer } from '@/domain/tiles/tile-layers';
import { useServices } from '../core/use-services';

interface MapLayers {
  /** The enabled overlays in stacking order, lowest first. */
  overlays: OverlayLayer[];
  /** The map tilts its camera while the hillshade is enabled. */
  isReliefEnabled: boolean;
  setOverlayEnabled(layer: OverlayLayer, isEnabled: boolean): void;
}

export function useMapLayers(): MapLayers {
  const { layerSettings } = useServices();
  const overlays = useStore(layerSettings, (settings) => settings.overlays);
  const { mutate } = useMutation({
    mutationFn: ({ layer, isEnabled }: { layer: OverlayLayer; isEnabled: boolean }) =>
      layerSettings.updateState((settings) => ({
        overlays: OVERLAY_LAYERS.filter((candidate) =>
          candidate === layer ? isEnabled : settings.overlays.includes(candidate),
        ),
      })),
  });
  return {
    overlays,
    isReliefEnabled: overlays.includes('relief'),
    setOverlayEnabled: (layer, isEnabled) => mutate({ layer, isEnabled }),
  };
}
