import { afterEach, expect, test, vi } from 'vitest';
import { captureSvg } from '@/infrastructure/export/capture-svg';

afterEach(() => vi.useRealTimers());

test('decodes base64 that contains line breaks', async () => {
  const bytes = await captureSvg({ toDataURL: (callback) => callback('iVBO\r\nRw==') });

  expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('fails when the view returns nothing', async () => {
  await expect(captureSvg({ toDataURL: (callback) => callback() })).rejects.toMatchObject({
    code: 'export-image-failed',
  });
});

test('times out when the view never calls back', async () => {
  vi.useFakeTimers();

  const capture = captureSvg({ toDataURL: () => undefined });
  vi.runAllTimers();

  await expect(capture).rejects.toMatchObject({ code: 'export-image-failed' });
});
