import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { repeatCue } from '@/application/field/repeat-cue';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startCue(intervalMs) {
  const cue = { intervalMs, timesMs: [] };
  cue.stop = repeatCue(
    () => cue.intervalMs,
    () => cue.timesMs.push(Date.now()),
  );
  return cue;
}

test('plays at once and then at the interval', () => {
  const cue = startCue(150);

  vi.advanceTimersByTime(500);

  expect(cue.timesMs).toEqual([0, 150, 300, 450]);
});

test('applies a shorter interval without waiting for the longer one', () => {
  const cue = startCue(2000);

  cue.intervalMs = 300;
  vi.advanceTimersByTime(650);

  expect(cue.timesMs).toEqual([0, 300, 600]);
});

test('is silent until there is an interval', () => {
  const cue = startCue(null);
  vi.advanceTimersByTime(5000);

  cue.intervalMs = 2000;
  vi.advanceTimersByTime(100);

  expect(cue.timesMs).toEqual([5100]);
});

test('plays nothing after it is stopped', () => {
  const cue = startCue(150);

  cue.stop();
  vi.advanceTimersByTime(1000);

  expect(cue.timesMs).toEqual([0]);
});
