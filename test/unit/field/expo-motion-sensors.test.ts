import { watchHeadingAsync } from 'expo-location';
import { Accelerometer } from 'expo-sensors';
import { expect, test, vi } from 'vitest';
import {
  createExpoAccelerometer,
  createExpoCompass,
} from '@/infrastructure/field/expo-motion-sensors';

vi.mock('expo-location', () => ({ watchHeadingAsync: vi.fn(async () => ({ remove: vi.fn() })) }));
vi.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: vi.fn(), addListener: vi.fn(() => ({ remove: vi.fn() })) },
}));

const clock = { now: () => 1000 };

test.each([
  ['the true heading', { trueHeading: 92, magHeading: 90 }, 92],
  ['the magnetic heading until a position exists', { trueHeading: -1, magHeading: 90 }, 90],
  ['a negative true heading as its positive angle', { trueHeading: -2, magHeading: 1 }, 358],
])('the compass reports %s', (_description, heading, expectedDeg) => {
  const onSample = vi.fn();
  createExpoCompass(clock).watchHeading(onSample);
  const [emitHeading] = watchHeadingAsync.mock.lastCall;

  emitHeading(heading);

  expect(onSample).toHaveBeenCalledWith({ timestampMs: 1000, headingDeg: expectedDeg });
});

test('the accelerometer reports the magnitude on the device clock', () => {
  const onSample = vi.fn();
  createExpoAccelerometer(clock).watchAcceleration(onSample);
  const [emitMeasurement] = Accelerometer.addListener.mock.lastCall;

  emitMeasurement({ x: 0, y: 0.6, z: -0.8, timestamp: 52.7 });

  expect(onSample).toHaveBeenCalledWith({ timestampMs: 1000, magnitudeG: 1 });
});
