import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { MarkedPoint } from '@/domain/navigation/walk';
import { useServices } from '../core/use-services';
import { markCorner } from './mark-corner';
import type { PositionTracker } from './position-tracker';

export interface CornerMarker {
  isMarking: boolean;
  /** From 0 to 1, while marking. */
  progress: number;
  /** Calls `onMarked` after 5 s, unless no fix arrived or the user has left the screen. */
  startMarking(onMarked: (point: MarkedPoint) => void): void;
}

export function useMarkCorner(tracker: PositionTracker): CornerMarker {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    mutationFn: (signal: AbortSignal) => markCorner(services, tracker, setProgress, signal),
    onSuccess: (point) => {
      if (point && services.guidanceSettings.getState().isVibrationEnabled) {
        services.vibration.playPulse();
      }
    },
  });

  function startMarking(onMarked: (point: MarkedPoint) => void): void {
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal, {
      onSuccess: (point) => {
        if (point) {
          onMarked(point);
        }
      },
    });
  }

  return { isMarking: isPending, progress, startMarking };
}
