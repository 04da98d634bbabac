import { useState } from 'react';
import type { Viewport } from '@/domain/map/viewport';
import { useServices } from '../core/use-services';
import type { MapCamera } from './map-camera';
import { lastCameraSchema } from './map-services';
import { useMapOrigin } from './use-map-origin';

/** Below this zoom the centre may be in another country, which would preset Search wrongly. */
const MIN_PERSISTED_ZOOM = 8;

export interface MapCameraControl {
  camera: MapCamera;
  /** Null until the map has reported one. */
  viewport: Viewport | null;
  moveCamera(camera: MapCamera): void;
  handleViewportChange(viewport: Viewport): void;
}

/** The Map tab's camera, which starts where the last session ended. */
export function useMapCamera(): MapCameraControl {
  const { lastCamera } = useServices();
  const origin = useMapOrigin();
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function handleViewportChange(nextViewport: Viewport): void {
    setViewport(nextViewport);
    const { data: camera } = lastCameraSchema.safeParse(nextViewport);
    if (camera && camera.zoom >= MIN_PERSISTED_ZOOM) {
      // A failed write only makes the next launch start elsewhere, so it is not reported.
      lastCamera.updateState(() => camera).catch(() => undefined);
    }
  }

  return {
    camera: movedCamera ?? origin.camera,
    viewport,
    moveCamera: (camera) =>
      setMovedCamera((previous) => ({ ...camera, revision: (previous?.revision ?? 0) + 1 })),
    handleViewportChange,
  };
}
