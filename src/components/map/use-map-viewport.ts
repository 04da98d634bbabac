import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { MapCamera } from '@/application/map/map-camera';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import {
  fitBoundingBox,
  frameCameraTarget,
  getViewportBounds,
  type Size,
  type Viewport,
} from '@/domain/map/viewport';

/** Keeps the labels on the edge of a fitted shape in view. */
const LABEL_MARGIN = 28;
/** Also keeps them above the attribution. */
const BOTTOM_LABEL_MARGIN = 40;

interface MapViewport {
  /** The last idle viewport, or the target of the camera's current move. */
  viewport: Viewport;
  /** The bounds of `viewport`, so a map that is mounted again starts where the user left it. */
  cameraBounds: BoundingBox;
  cameraKey: string;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleBoundsChange: (bounds: BoundingBox) => void;
}

function frameCamera(camera: MapCamera, size: Size): Viewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = camera.padding ?? {};
  if ('center' in camera) {
    return frameCameraTarget(camera, size, { top, right, bottom, left });
  }
  return frameCameraTarget(camera, size, {
    top: top + LABEL_MARGIN,
    right: right + LABEL_MARGIN,
    bottom: bottom + BOTTOM_LABEL_MARGIN,
    left: left + LABEL_MARGIN,
  });
}

export function useMapViewport(camera: MapCamera): MapViewport {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [report, setReport] = useState<{ cameraKey: string; viewport: Viewport } | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const size = { width, height };

  // Only the first layout reframes the camera. A later resize must not undo the user's panning.
  const cameraKey = JSON.stringify([camera, measuredSize !== null]);
  const { center, zoom } =
    report?.cameraKey === cameraKey ? report.viewport : frameCamera(camera, size);
  const viewport = { center, zoom, width, height };

  return {
    viewport,
    cameraBounds: getViewportBounds(viewport),
    cameraKey,
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another can report an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        setMeasuredSize(layout);
      }
    },
    handleBoundsChange: (bounds) =>
      setReport({ cameraKey, viewport: fitBoundingBox(bounds, size) }),
  };
}
