import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import type { FieldAdapters } from '@/application/field/field-services';
import { createExpoBeeper } from './expo-beeper';
import { createExpoLocationSource } from './expo-location-source';
import { createExpoAccelerometer, createExpoCompass } from './expo-motion-sensors';

export function createFieldAdapters({
  clock,
  crashReporter,
  createUuid,
}: Pick<CoreAdapters, 'clock' | 'crashReporter' | 'createUuid'>): FieldAdapters {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  return {
    location: createExpoLocationSource(clock),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : openSettings(),
    compass: createExpoCompass(clock),
    accelerometer: createExpoAccelerometer(clock),
    beeper: createExpoBeeper(reportError),
    vibration: { playPulse: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(reportError) },
    keepAwake: {
      acquireLock() {
        const tag = createUuid();
        activateKeepAwakeAsync(tag).catch(reportError);
        return () => void deactivateKeepAwake(tag).catch(reportError);
      },
    },
  };
}
