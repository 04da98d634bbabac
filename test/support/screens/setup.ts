import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { NativeModules } from 'react-native';
import { failPendingRequests, fetchThroughActiveNetwork } from './test-network';

Object.assign(globalThis, globalThis.nodeGlobals, { fetch: fetchThroughActiveNetwork });

// react-native-maps requires this native module when it is imported.
NativeModules.RNMapsAirModule = {};

configure({ asyncUtilTimeout: Number(process.env.ASYNC_TIMEOUT_MS ?? 30_000) });

// React Query's five-minute garbage collection timers would keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// The library's own hook first yields to the event loop, during which the running app would render.
afterEach(cleanupAsync);
afterEach(failPendingRequests);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout. FlashList gets a 390 × 844 viewport and 56-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// Beside Node's Buffer, which a phone lacks, this library takes Expo's TextDecoder for a native one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
