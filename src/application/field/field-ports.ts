import type { AccelerationSample, Fix, HeadingSample } from '@/domain/positioning/sensor-samples';
import type { DeviceSettings } from '../core/device-settings';

export type Unsubscribe = () => void;

/**
 * `undetermined`: the system can still show its prompt. `approximate`: precise location is off for
 * this app. `disabled`: location is off for the whole device.
 */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface FixSubscriber {
  /** Selects the fixes that receive the epoch shift. */
  receiverMode: DeviceSettings['receiverMode'];
  onFix(fix: Fix): void;
  /** The system refused or ended the updates. This subscription delivers no further fix. */
  onInterrupted(): void;
}

export interface LocationSource {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Delivers ETRS89 fixes. The first one can be a cached fix of any age. */
  watchFixes(subscriber: FixSubscriber): Unsubscribe;
}

export interface Compass {
  /** Delivers unsmoothed headings, or nothing on a device without a compass. */
  watchHeading(onSample: (sample: HeadingSample) => void): Unsubscribe;
}

export interface Accelerometer {
  /** Delivers up to 50 samples a second, or nothing on a device without the sensor. */
  watchAcceleration(onSample: (sample: AccelerationSample) => void): Unsubscribe;
}

export interface BeepPlayer {
  playBeep(): void;
  /** Frees the native players. */
  release(): void;
}

export interface Beeper {
  /** Preloads the sound. */
  createPlayer(): BeepPlayer;
}

export interface Vibration {
  playPulse(): void;
}

export interface KeepAwake {
  /** Keeps the display on until the returned function is called. */
  acquireLock(): () => void;
}
