import { watchHeadingAsync } from 'expo-location';
import { Accelerometer as ExpoAccelerometer } from 'expo-sensors';
import type { Accelerometer, Compass } from '@/application/field/field-ports';
import type { Clock } from '@/domain/clock';
import { normalizeAngleDeg } from '@/domain/geometry/planar';
import { adoptSubscription } from './pending-subscription';

/** Other negative values are valid: Android does not normalise a western declination. */
const UNKNOWN_TRUE_HEADING = -1;
const ACCELEROMETER_PERIOD_MS = 20;

export function createExpoCompass(clock: Clock): Compass {
  return {
    watchHeading: (onSample) =>
      adoptSubscription(
        watchHeadingAsync(({ trueHeading, magHeading }) => {
          const headingDeg = trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
          onSample({ timestampMs: clock.now(), headingDeg: normalizeAngleDeg(headingDeg) });
        }),
      ),
  };
}

export function createExpoAccelerometer(clock: Clock): Accelerometer {
  return {
    watchAcceleration(onSample) {
      ExpoAccelerometer.setUpdateInterval(ACCELEROMETER_PERIOD_MS);
      const subscription = ExpoAccelerometer.addListener(({ x, y, z }) =>
        onSample({ timestampMs: clock.now(), magnitudeG: Math.hypot(x, y, z) }),
      );
      return () => subscription.remove();
    },
  };
}
