import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AppError } from '@/domain/errors/app-error';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import { useServices } from '../core/use-services';
import type { LocationAccess } from './field-ports';
import type { PositionTracker } from './position-tracker';
import { requestLocationAccess, useLocationAccess } from './use-location-access';
import { usePositionTracker } from './use-position-tracker';

const FIRST_FIX_TIMEOUT_MS = 20_000;

export interface CurrentPosition {
  /** For the position dot. Null without permission and until the first fix. */
  position: PositionEstimate | null;
  isLocating: boolean;
  /**
   * For the locate button: asks for permission if needed and calls `onLocated` with the position.
   * A refusal, disabled location or 20 s without a fix shows a toast instead.
   */
  locate(onLocated: (position: PositionEstimate) => void): void;
}

function canShowPosition(access: LocationAccess | undefined): boolean {
  return access === 'granted' || access === 'approximate';
}

function waitForEstimate(tracker: PositionTracker): Promise<PositionEstimate> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new AppError('location-timeout', `no fix within timeoutMs=${FIRST_FIX_TIMEOUT_MS}`));
    }, FIRST_FIX_TIMEOUT_MS);
    const unsubscribe = tracker.subscribe(({ estimate }) => {
      if (estimate) {
        clearTimeout(timer);
        unsubscribe();
        resolve(estimate);
      }
    });
  });
}

/** Follows the position while the screen is active. Only `locate` can show a permission prompt. */
export function useCurrentPosition(): CurrentPosition {
  const services = useServices();
  const { data: access } = useLocationAccess();
  const tracker = usePositionTracker({
    isEnabled: canShowPosition(access),
    usesMotionSensors: false,
  });
  const position = useStore(tracker, (state) => state.mapEstimate);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const answer = await requestLocationAccess(services);
      if (!canShowPosition(answer)) {
        const code = answer === 'disabled' ? 'location-disabled' : 'location-denied';
        throw new AppError(code, `cannot locate with access=${answer}`);
      }
      return tracker.getState().estimate ?? waitForEstimate(tracker);
    },
  });

  return {
    position,
    isLocating: isPending,
    locate: (onLocated) => mutate(undefined, { onSuccess: (estimate) => onLocated(estimate) }),
  };
}
