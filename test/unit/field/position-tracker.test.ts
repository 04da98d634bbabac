import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPositionTracker } from '@/application/field/position-tracker';
import { systemClock as clock } from '@/domain/clock';
import { createTestFieldAdapters } from '../../support/adapters/field-adapters';
import { ORIGIN } from '../../support/field/synthetic-walk';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startTracker({ usesMotionSensors = true } = {}) {
  const adapters = createTestFieldAdapters({ clock });
  const tracker = createPositionTracker({ ...adapters, clock });
  const stopTracking = tracker.startTracking({ receiverMode: 'automatic', usesMotionSensors });
  return { ...adapters, tracker, stopTracking };
}

test('moves the estimate between fixes, but not the position on the map', () => {
  const { location, tracker } = startTracker();
  location.emitFix({ ...ORIGIN, speedMps: 1, courseDeg: 0 });

  vi.advanceTimersByTime(800);

  expect(tracker.getState().estimate.lat).toBeGreaterThan(ORIGIN.lat);
  expect(tracker.getState().mapEstimate.lat).toBe(ORIGIN.lat);
});

test('reports a stale signal when fixes stop', () => {
  const { location, tracker } = startTracker();
  location.emitFix(ORIGIN);

  vi.advanceTimersByTime(11_000);

  expect(tracker.getState()).toMatchObject({
    estimate: { signal: 'stale' },
    mapEstimate: { signal: 'stale' },
  });
});

test('replaces a subscription that the system interrupted', () => {
  const { location } = startTracker();
  const [interruptedSubscriber] = location.subscribers;

  interruptedSubscriber.onInterrupted();
  vi.advanceTimersByTime(3000);

  expect(location.subscribers.size).toBe(1);
  expect(location.subscribers.has(interruptedSubscriber)).toBe(false);
});

test('leaves no timer behind when it is stopped', () => {
  const { location, stopTracking } = startTracker();
  location.subscribers.forEach((subscriber) => subscriber.onInterrupted());

  stopTracking();

  expect(vi.getTimerCount()).toBe(0);
});

test('leaves the motion sensors off unless asked', () => {
  const { compass, accelerometer } = startTracker({ usesMotionSensors: false });

  expect([compass.subscribers.size, accelerometer.subscribers.size]).toEqual([0, 0]);
});
