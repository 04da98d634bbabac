import { expect, test, vi } from 'vitest';
import { createScreenPrompt } from '@/application/account/screen-prompt';

test('opens one screen and continues one action for a double tap', async () => {
  const prompt = createScreenPrompt();
  const openScreen = vi.fn();

  const results = Promise.all([prompt.showScreen(openScreen), prompt.showScreen(openScreen)]);
  prompt.notifyClosed();

  expect(await results).toEqual([true, false]);
  expect(openScreen).toHaveBeenCalledOnce();
});

test('opens the screen again after it has closed', () => {
  const prompt = createScreenPrompt();
  const openScreen = vi.fn();
  void prompt.showScreen(openScreen);
  prompt.notifyClosed();

  void prompt.showScreen(openScreen);

  expect(openScreen).toHaveBeenCalledTimes(2);
});
