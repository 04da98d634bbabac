import type { Walk } from '@/domain/navigation/walk';
import type { PersistedStore } from '../core/persisted-store';
import type { DraftStore } from '../drawing/draft-store';
import type { PhotoTarget } from '../project/photo-picker';
import type {
  Accelerometer,
  Beeper,
  Compass,
  KeepAwake,
  LocationSource,
  Vibration,
} from './field-ports';
import type { GuidanceSettings } from './guidance-settings';

export interface FieldAdapters {
  location: LocationSource;
  /** Opens the system location page. iOS has no link to it, so there it opens the app's page. */
  openLocationSettings(): Promise<void>;
  compass: Compass;
  accelerometer: Accelerometer;
  beeper: Beeper;
  vibration: Vibration;
  keepAwake: KeepAwake;
}

export interface FieldServices {
  guidanceSettings: PersistedStore<GuidanceSettings>;
  photoTarget: PhotoTarget;
  walk: DraftStore<Walk>;
}
