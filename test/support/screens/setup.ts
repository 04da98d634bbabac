import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { fetchThroughActiveNetwork } from './test-network';

Object.assign(globalThis, globalThis.nodeGlobals, { fetch: fetchThroughActiveNetwork });

// react-native-maps requires this native module when it is imported.
NativeModules.RNMapsAirModule = {};

configure({ asyncUtilTimeout: Number(process.env.ASYNC_TIMEOUT_MS ?? 30_000) });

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
