import { Platform } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import type { Unsubscribe } from '@/application/field/field-ports';
import type { FieldAdapters } from '@/application/field/field-services';
import { createFieldAdapters } from '@/infrastructure/field/create-field-adapters';
import { createSimulatedSensors, type Sensors } from './simulated-sensors';
import { DEFAULT_SIMULATION, simulationStore } from './simulation';

/** A browser refuses sound, vibration and wake locks that no gesture started. */
const BROWSER_OUTPUTS: Pick<FieldAdapters, 'beeper' | 'vibration' | 'keepAwake'> = {
  beeper: { createPlayer: () => ({ playBeep: () => undefined, release: () => undefined }) },
  vibration: { playPulse: () => undefined },
  keepAwake: { acquireLock: () => () => undefined },
};

/** The sensors follow the developer menu: the device's own, or a simulated walk. */
export async function createDevFieldAdapters(core: CoreAdapters): Promise<FieldAdapters> {
  const deviceAdapters = createFieldAdapters(core);
  const isBrowser = Platform.OS === 'web';
  simulationStore.setState({ simulation: isBrowser ? DEFAULT_SIMULATION : null });

  function selectSensors(): Sensors {
    const { simulation } = simulationStore.getState();
    return simulation ? createSimulatedSensors(simulation, core.clock) : deviceAdapters;
  }

  function watchSelectedSensors(startWatching: (sensors: Sensors) => Unsubscribe): Unsubscribe {
    let stopWatching = startWatching(selectSensors());
    const unsubscribe = simulationStore.subscribe(() => {
      stopWatching();
      stopWatching = startWatching(selectSensors());
    });
    return () => {
      unsubscribe();
      stopWatching();
    };
  }

  return {
    ...deviceAdapters,
    ...(isBrowser && BROWSER_OUTPUTS),
    location: {
      getAccess: () => selectSensors().location.getAccess(),
      requestAccess: () => selectSensors().location.requestAccess(),
      watchFixes: (subscriber) =>
        watchSelectedSensors(({ location }) => location.watchFixes(subscriber)),
    },
    compass: {
      watchHeading: (onSample) =>
        watchSelectedSensors(({ compass }) => compass.watchHeading(onSample)),
    },
    accelerometer: {
      watchAcceleration: (onSample) =>
        watchSelectedSensors(({ accelerometer }) => accelerometer.watchAcceleration(onSample)),
    },
  };
}
