import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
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
vi.mock('expo-linking', () => ({ openSettings: vi.fn(), sendIntent: vi.fn() }));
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

test('vibrates with the strongest impact', () => {
  adapters.vibration.playPulse();

  expect(impactAsync).toHaveBeenCalledExactlyOnceWith('heavy');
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

    await vi.waitFor(() => expect(core.crashReporter.errors).toEqual([error]));
  },
);

test('opens the system location page on Android', async () => {
  Platform.OS = 'android';

  await adapters.openLocationSettings();

  expect(sendIntent).toHaveBeenCalledExactlyOnceWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("opens the app's Settings page on iOS", async () => {
  Platform.OS = 'ios';

  await adapters.openLocationSettings();

  expect(openSettings).toHaveBeenCalledOnce();
});
