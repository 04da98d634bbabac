import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from '@/application/map/map-view';
import { convertToRegion } from './native-geometry';

const ANIMATION_MS = 400;
const TILTED_PITCH_DEG = 50;

interface NativeCamera {
  isReady: boolean;
  handleMapReady(): void;
  handleMoveEnd(): void;
}

/** Moves by region, because camera `zoom` is Google-only. */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  {
    cameraBounds,
    cameraKey,
    isTilted,
  }: Pick<MapViewProps, 'cameraBounds' | 'cameraKey' | 'isTilted'>,
): NativeCamera {
  const appliedPitchDegRef = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const pitchDeg = isTilted ? TILTED_PITCH_DEG : 0;

  function applyPitch(): void {
    if (isReady && appliedPitchDegRef.current !== pitchDeg) {
      appliedPitchDegRef.current = pitchDeg;
      mapRef.current?.animateCamera({ pitch: pitchDeg }, { duration: ANIMATION_MS });
    }
  }

  const handleCameraChange = useEffectEvent(() => {
    if (isReady) {
      // Moving to a region levels the camera. The pitch is restored when the move ends.
      appliedPitchDegRef.current = 0;
      mapRef.current?.animateToRegion(convertToRegion(cameraBounds), ANIMATION_MS);
    }
  });
  useEffect(() => {
    handleCameraChange();
  }, [isReady, cameraKey]);

  const handlePitchChange = useEffectEvent(applyPitch);
  useEffect(() => {
    handlePitchChange();
  }, [pitchDeg]);

  return { isReady, handleMapReady: () => setIsReady(true), handleMoveEnd: applyPitch };
}
