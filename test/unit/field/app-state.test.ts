import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';
import { createAppStateStore } from '@/infrastructure/core/device-state-stores';

vi.mock('expo-network', () => ({}));
vi.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: vi.fn() },
}));

test.each([
  ['inactive', true],
  ['background', false],
])('in the app state %s, isForeground is %s', (status, expectedIsForeground) => {
  const store = createAppStateStore();
  const [, reportStatus] = AppState.addEventListener.mock.lastCall;

  reportStatus(status);

  expect(store.getState().isForeground).toBe(expectedIsForeground);
});
