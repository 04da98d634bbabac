import * as Location from 'expo-location';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { computeOffset, measureOffsetM } from '@/domain/positioning/local-plane';
import { createExpoLocationSource } from '@/infrastructure/field/expo-location-source';
import { ORIGIN } from '../../support/field/synthetic-walk';

vi.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));

const NOW_MS = Date.UTC(2027, 0);
const subscription = { remove: vi.fn() };
let elapsedMs;
let source;

beforeEach(() => {
  elapsedMs = 0;
  source = createExpoLocationSource({ now: () => NOW_MS + elapsedMs });
  vi.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

function startWatching(receiverMode = 'automatic') {
  const fixes = [];
  const onInterrupted = vi.fn();
  const unsubscribe = source.watchFixes({
    receiverMode,
    onInterrupted,
    onFix: (fix) => fixes.push(fix),
  });
  const [options, onLocation, onError] = Location.watchPositionAsync.mock.lastCall;
  const emitLocation = ({ timestamp = NOW_MS, mocked, ...coords } = {}) =>
    onLocation({
      timestamp,
      mocked,
      coords: {
        latitude: ORIGIN.lat,
        longitude: ORIGIN.lon,
        accuracy: 4,
        speed: 1,
        heading: 90,
        ...coords,
      },
    });
  return { fixes, options, emitLocation, onError, onInterrupted, unsubscribe };
}

describe('access', () => {
  test.each([
    [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('for the permission %j is %s', async (permission, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await source.getAccess()).toBe(expectedAccess);
  });

  test('is disabled while location services are off', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await source.getAccess()).toBe('disabled');
  });
});

describe('fixes', () => {
  test('are requested without a distance filter or a settings dialog', () => {
    expect(startWatching().options).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test.each([
    ['automatic', false, 0.9],
    ['automatic', true, 0],
    ['phone', true, 0.9],
    ['external', false, 0],
  ])('in mode %s with mocked=%s are shifted by %f m', (receiverMode, mocked, expectedShiftM) => {
    const { fixes, emitLocation } = startWatching(receiverMode);

    emitLocation({ mocked });

    expect(measureOffsetM(computeOffset(ORIGIN, fixes[0]))).toBeCloseTo(expectedShiftM, 1);
  });

  test.each([-1, 0, null])('have no velocity when the platform reports %s', (value) => {
    const { fixes, emitLocation } = startWatching();

    emitLocation({ speed: value, heading: value });

    expect(fixes[0]).toMatchObject({ speedMps: null, courseDeg: null });
  });

  test('count as a weak signal without an accuracy', () => {
    const { fixes, emitLocation } = startWatching();

    emitLocation({ accuracy: null });

    expect(fixes[0].accuracyM).toBeGreaterThan(15);
  });

  test('keep the age of a cached location, also when it is repeated', () => {
    const { fixes, emitLocation } = startWatching();

    emitLocation({ timestamp: NOW_MS - 120_000 });
    emitLocation({ timestamp: NOW_MS - 120_000 });

    expect(fixes).toMatchObject([{ timestampMs: NOW_MS - 120_000 }]);
  });

  test('are current when the device clock is a minute ahead of satellite time', () => {
    const { fixes, emitLocation } = startWatching();

    emitLocation({ timestamp: NOW_MS - 61_000 });
    emitLocation({ timestamp: NOW_MS - 60_000 });

    expect(fixes[1].timestampMs).toBe(NOW_MS);
  });
});

describe('an RTK receiver that the platform does not identify', () => {
  /** Delivers each `[seconds, accuracy]` to a new subscription, and returns the last fix's shift. */
  function measureLastShiftM(readings, receiverMode) {
    const fixes = readings.flatMap(([seconds, accuracy]) => {
      elapsedMs = seconds * 1000;
      const watcher = startWatching(receiverMode);
      watcher.emitLocation({ timestamp: NOW_MS + elapsedMs, accuracy });
      return watcher.fixes;
    });
    return measureOffsetM(computeOffset(ORIGIN, fixes.at(-1)));
  }

  test.each(['automatic', 'phone'])('is not shifted in mode %s', (receiverMode) => {
    expect(measureLastShiftM([[0, 0.014]], receiverMode)).toBe(0);
  });

  test('is not shifted while its accuracy briefly degrades', () => {
    expect(
      measureLastShiftM([
        [0, 0.014],
        [60, 3.5],
      ]),
    ).toBe(0);
  });

  test('is not shifted during a long float solution', () => {
    expect(
      measureLastShiftM([
        [0, 0.014],
        [100, 0.6],
        [200, 0.6],
        [300, 0.6],
      ]),
    ).toBe(0);
  });

  test("gives way to the phone's receiver after two minutes", () => {
    expect(
      measureLastShiftM([
        [0, 0.014],
        [60, 4],
        [121, 4],
      ]),
    ).toBeCloseTo(0.9, 1);
  });

  test('is not assumed for a phone that reports 0.76 m', () => {
    expect(measureLastShiftM([[0, 0.76]])).toBeCloseTo(0.9, 1);
  });
});

describe('subscription', () => {
  test('is removed when it is cancelled before it has started', async () => {
    startWatching().unsubscribe();

    await expect.poll(() => subscription.remove).toHaveBeenCalledOnce();
  });

  test('reports a refusal', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('not authorized'));

    const { onInterrupted } = startWatching();

    await expect.poll(() => onInterrupted).toHaveBeenCalledOnce();
  });

  test('reports an error of the running stream', () => {
    const { onError, onInterrupted } = startWatching();

    onError('Location services are disabled');

    expect(onInterrupted).toHaveBeenCalledOnce();
  });
});
