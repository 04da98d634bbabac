import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { markCorner } from '@/application/field/mark-corner';
import { systemClock } from '@/domain/clock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Delivers one fix after a second, runs `interrupt`, and resolves to the marked point. */
async function runMark(interrupt) {
  const subscribeToFixes = vi.fn(() => () => undefined);
  const controller = new AbortController();
  const marking = markCorner(
    { clock: systemClock },
    { subscribeToFixes },
    () => undefined,
    controller.signal,
  );
  await vi.advanceTimersByTimeAsync(1000);
  const [deliverFix] = subscribeToFixes.mock.lastCall;
  deliverFix({ lat: 51.5, lon: -1.5, accuracyM: 3, receiver: 'phone', timestampMs: Date.now() });
  interrupt?.(controller);
  await vi.runAllTimersAsync();
  return marking;
}

test('gives a point after the full averaging period', async () => {
  expect(await runMark()).toMatchObject({ accuracyM: 3, receiver: 'phone' });
});

test('gives no point when the user leaves during the averaging period', async () => {
  expect(await runMark((controller) => controller.abort())).toBeNull();
});
