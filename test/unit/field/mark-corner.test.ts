import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { markCorner } from '@/application/field/mark-corner';
import { systemClock } from '@/domain/clock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Delivers one fix after a second, runs `interrupt`, and resolves to the number of writes. */
async function countMarkWrites(interrupt) {
  const walk = { updateState: vi.fn() };
  const subscribeToFixes = vi.fn(() => () => undefined);
  const controller = new AbortController();
  const marking = markCorner(
    { clock: systemClock, walk },
    { subscribeToFixes },
    () => undefined,
    controller.signal,
  );
  await vi.advanceTimersByTimeAsync(1000);
  const [deliverFix] = subscribeToFixes.mock.lastCall;
  deliverFix({ lat: 51.5, lon: -1.5, accuracyM: 3, receiver: 'phone', timestampMs: Date.now() });
  interrupt?.(controller);
  await vi.runAllTimersAsync();
  await marking;
  return walk.updateState.mock.calls.length;
}

test('stores a corner after the full averaging period', async () => {
  expect(await countMarkWrites()).toBe(1);
});

test('stores no corner when the user leaves during the averaging period', async () => {
  expect(await countMarkWrites((controller) => controller.abort())).toBe(0);
});
