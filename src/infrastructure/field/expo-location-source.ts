import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import type {
  FixSubscriber,
  LocationAccess,
  LocationSource,
} from '@/application/field/field-ports';
import type { Clock } from '@/domain/clock';
import { applyEpochShift } from '@/domain/geodesy/epoch-shift';
import { createRtkDetector } from '@/domain/positioning/rtk-detector';
import type { Fix, Receiver } from '@/domain/positioning/sensor-samples';
import { adoptSubscription } from './pending-subscription';

/** Every lower accuracy has a default distance filter of 25 m or more on Android. */
const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};
/** A fix without an accuracy counts as a weak signal. */
const UNKNOWN_ACCURACY_M = 99;

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) {
    return 'disabled';
  }
  if (!permission.granted) {
    return permission.canAskAgain ? 'undetermined' : 'denied';
  }
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}

/** An unknown accuracy, speed or course is negative on iOS and 0 on Android. */
function readKnownValue(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

function readAccuracyM({ coords }: LocationObject): number {
  return readKnownValue(coords.accuracy) ?? UNKNOWN_ACCURACY_M;
}

/** On Android an external receiver delivers its fixes as a mock location provider. */
function identifyReceiver(
  { mocked }: LocationObject,
  receiverMode: FixSubscriber['receiverMode'],
): Receiver {
  if (receiverMode === 'automatic') {
    return mocked ? 'external' : 'phone';
  }
  return receiverMode;
}

function createFix(location: LocationObject, receiver: Receiver, timestampMs: number): Fix {
  const { latitude, longitude, speed, heading } = location.coords;
  const point = { lat: latitude, lon: longitude };
  return {
    ...(receiver === 'phone' ? applyEpochShift(point, location.timestamp) : point),
    timestampMs,
    accuracyM: readAccuracyM(location),
    speedMps: readKnownValue(speed),
    courseDeg: readKnownValue(heading),
    receiver,
  };
}

export function createExpoLocationSource(clock: Clock): LocationSource {
  // Shared by all subscriptions, so that opening another screen does not change the receiver.
  const isRtkFix = createRtkDetector();
  return {
    getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await requestForegroundPermissionsAsync()),
    watchFixes({ receiverMode, onFix, onInterrupted }) {
      let previousTimestampMs: number | null = null;

      function handleLocation(location: LocationObject): void {
        if (location.timestamp === previousTimestampMs) {
          return;
        }
        // The first location can be a cached one, so it keeps its age. Later ones take their time
        // of arrival, because satellite time can differ from the device clock by minutes.
        const timestampMs =
          previousTimestampMs === null ? Math.min(location.timestamp, clock.now()) : clock.now();
        previousTimestampMs = location.timestamp;
        const receiver = isRtkFix(readAccuracyM(location), timestampMs)
          ? 'external'
          : identifyReceiver(location, receiverMode);
        onFix(createFix(location, receiver, timestampMs));
      }

      return adoptSubscription(
        watchPositionAsync(WATCH_OPTIONS, handleLocation, onInterrupted),
        onInterrupted,
      );
    },
  };
}
