import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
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
  const { mutate, isPending } = useMutation({
    mutationFn: () => markCorner(services, tracker, setProgress),
    onSuccess: () => {
      if (services.guidanceSettings.getState().isVibrationEnabled) {
        services.vibration.playPulse();
      }
    },
  });
  return { isMarking: isPending, progress, startMarking: mutate };
}
