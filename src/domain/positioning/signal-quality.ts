import type { MeasuredPoint } from './sensor-samples';

const WEAK_SIGNAL_ACCURACY_M = 15;
const MAX_FIX_AGE_MS = 10_000;

/** `weak`: the accuracy is worse than 15 m. `stale`: the newest fix is over 10 s old. */
export type SignalQuality = 'good' | 'weak' | 'stale';

/** The filtered position, with the accuracy that the receiver reported for its newest fix. */
export interface PositionEstimate extends MeasuredPoint {
  signal: SignalQuality;
}

export function isWeakAccuracy(accuracyM: number): boolean {
  return accuracyM > WEAK_SIGNAL_ACCURACY_M;
}

export function classifySignal(accuracyM: number, fixAgeMs: number): SignalQuality {
  if (fixAgeMs > MAX_FIX_AGE_MS) {
    return 'stale';
  }
  return isWeakAccuracy(accuracyM) ? 'weak' : 'good';
}

/** Where the user is now; null without a fix or after the signal was lost. */
export function getCurrentPoint(estimate: PositionEstimate | null): MeasuredPoint | null {
  return estimate && estimate.signal !== 'stale'
    ? { lat: estimate.lat, lon: estimate.lon, accuracyM: estimate.accuracyM }
    : null;
}
