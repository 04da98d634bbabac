import { clamp } from '../clamp';
import { ARRIVAL_RADIUS_M, CLOSE_RANGE_M } from './corner-guidance';

const SLOWEST_BEEP_DISTANCE_M = 50;
const SLOWEST_BEEP_INTERVAL_MS = 2000;
const FASTEST_BEEP_INTERVAL_MS = 150;
/** Faster pulses would look like footsteps to the accelerometer. */
const PULSE_INTERVAL_MS = 700;

/** Linear from 2 s at 50 m to 0.15 s at 1 m, and constant beyond both. */
export function computeBeepIntervalMs(distanceM: number): number {
  const fraction = (distanceM - ARRIVAL_RADIUS_M) / (SLOWEST_BEEP_DISTANCE_M - ARRIVAL_RADIUS_M);
  const rangeMs = SLOWEST_BEEP_INTERVAL_MS - FASTEST_BEEP_INTERVAL_MS;
  return FASTEST_BEEP_INTERVAL_MS + clamp(fraction, 0, 1) * rangeMs;
}

/** Null from 5 m, where the phone does not vibrate. */
export function computePulseIntervalMs(distanceM: number): number | null {
  return distanceM < CLOSE_RANGE_M ? PULSE_INTERVAL_MS : null;
}
