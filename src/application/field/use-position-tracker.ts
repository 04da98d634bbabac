import { useEffect, useState } from 'react';
import { useDeviceSettings } from '../core/use-device-settings';
import { useServices } from '../core/use-services';
import { createPositionTracker, type PositionTracker } from './position-tracker';
import { useIsScreenActive } from './use-is-screen-active';

interface TrackerOptions {
  isEnabled: boolean;
  usesMotionSensors: boolean;
}

/** A tracker that runs only while the screen is active. Read it with zustand's `useStore`. */
export function usePositionTracker({
  isEnabled,
  usesMotionSensors,
}: TrackerOptions): PositionTracker {
  const services = useServices();
  const { receiverMode } = useDeviceSettings();
  const isRunning = useIsScreenActive() && isEnabled;
  const [tracker] = useState(() => createPositionTracker(services));

  useEffect(
    () => (isRunning ? tracker.startTracking({ receiverMode, usesMotionSensors }) : undefined),
    [tracker, isRunning, receiverMode, usesMotionSensors],
  );
  return tracker;
}

/** The tracker of a field screen, which has location access: all sensors, and the display on. */
export function useFieldTracker(): PositionTracker {
  const { keepAwake } = useServices();
  const isActive = useIsScreenActive();

  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [keepAwake, isActive]);
  return usePositionTracker({ isEnabled: true, usesMotionSensors: true });
}
