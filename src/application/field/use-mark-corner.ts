import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../core/use-services';
import { markCorner } from './mark-corner';
import type { PositionTracker } from './position-tracker';

export interface CornerMarker {
  isMarking: boolean;
  /** From 0 to 1, while marking. */
  progress: number;
  startMarking(): void;
}

export function useMarkCorner(tracker: PositionTracker): CornerMarker {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    mutationFn: (signal: AbortSignal) => markCorner(services, tracker, setProgress, signal),
    onSuccess: (_result, signal) => {
      if (!signal.aborted && services.guidanceSettings.getState().isVibrationEnabled) {
        services.vibration.playPulse();
      }
    },
  });

  function startMarking(): void {
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  return { isMarking: isPending, progress, startMarking };
}
