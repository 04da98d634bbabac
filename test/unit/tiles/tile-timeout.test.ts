import { expect, onTestFinished, test, vi } from 'vitest';
import { catchSourceFailure } from '../../../functions/src/tiles/tile-rendering';

test('substitutes an image whose source takes more than 17 s', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const tile = catchSourceFailure(new Promise(() => undefined));
  await vi.advanceTimersByTimeAsync(17_000);

  expect(await tile).toEqual({ pixels: null, isFinal: false });
});
