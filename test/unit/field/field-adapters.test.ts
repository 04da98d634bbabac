import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { beforeEach, expect, test, vi } from 'vitest';
import { createFieldAdapters } from '@/infrastructure/field/create-field-adapters';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';

vi.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: vi.fn(async () => undefined),
}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: vi.fn(async () => undefined),
  deactivateKeepAwake: vi.fn(async () => undefined),
}));
vi.mock('expo-linking', () => ({}));
vi.mock('expo-location', () => ({ Accuracy: {} }));
vi.mock('expo-audio', () => ({}));
vi.mock('expo-sensors', () => ({}));
vi.mock('react-native', () => ({ Platform: {} }));

let core;
let adapters;

beforeEach(() => {
  vi.clearAllMocks();
  core = createTestCoreAdapters();
  adapters = createFieldAdapters(core);
});

test("releases one display lock without releasing another screen's", () => {
  const releaseFirstLock = adapters.keepAwake.acquireLock();
  adapters.keepAwake.acquireLock();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake).toHaveBeenCalledExactlyOnceWith(firstTag);
});

test.each([
  ['vibration', impactAsync, () => adapters.vibration.playPulse()],
  ['display lock', activateKeepAwakeAsync, () => adapters.keepAwake.acquireLock()],
  ['lock release', deactivateKeepAwake, () => adapters.keepAwake.acquireLock()()],
])(
  'reports a failed %s instead of leaving it unhandled',
  async (_name, nativeCall, callAdapter) => {
    const error = new Error('injected fault');
    nativeCall.mockRejectedValueOnce(error);

    callAdapter();

    await expect.poll(() => core.crashReporter.errors).toEqual([error]);
  },
);
