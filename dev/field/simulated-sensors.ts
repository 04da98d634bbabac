import type { Unsubscribe } from '@/application/field/field-ports';
import type { FieldAdapters } from '@/application/field/field-services';
import type { Clock } from '@/domain/clock';
import { computeWalkerPose, type Simulation } from './simulation';

export type Sensors = Pick<FieldAdapters, 'location' | 'compass' | 'accelerometer'>;

const FIX_PERIOD_MS = 1000;
const HEADING_PERIOD_MS = 200;
const ACCELERATION_PERIOD_MS = 40;
const STEP_PERIOD_MS = 550;
const STEP_AMPLITUDE_G = 0.25;

export function createSimulatedSensors(simulation: Simulation, clock: Clock): Sensors {
  const { access, accuracyM, hasCompass } = simulation;

  function repeatSample(periodMs: number, emitSample: (timestampMs: number) => void): Unsubscribe {
    const timer = setInterval(() => emitSample(clock.now()), periodMs);
    return () => clearInterval(timer);
  }

  return {
    location: {
      getAccess: async () => access,
      requestAccess: async () => access,
      watchFixes: ({ onFix }) =>
        repeatSample(FIX_PERIOD_MS, (timestampMs) => {
          const {
            point,
            headingDeg: courseDeg,
            speedMps,
          } = computeWalkerPose(simulation, timestampMs);
          if (accuracyM !== null) {
            onFix({ ...point, timestampMs, accuracyM, speedMps, courseDeg, receiver: 'phone' });
          }
        }),
    },
    compass: {
      watchHeading: (onSample) =>
        repeatSample(HEADING_PERIOD_MS, (timestampMs) => {
          const { headingDeg } = computeWalkerPose(simulation, timestampMs);
          if (hasCompass) {
            onSample({ timestampMs, headingDeg });
          }
        }),
    },
    accelerometer: {
      watchAcceleration: (onSample) =>
        repeatSample(ACCELERATION_PERIOD_MS, (timestampMs) => {
          const isWalking = computeWalkerPose(simulation, timestampMs).speedMps > 0;
          const stepG = STEP_AMPLITUDE_G * Math.sin((2 * Math.PI * timestampMs) / STEP_PERIOD_MS);
          onSample({ timestampMs, magnitudeG: isWalking ? 1 + stepG : 1 });
        }),
    },
  };
}
