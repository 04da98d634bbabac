import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { init as initializeSentry } from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import { createServices } from '@/composition/create-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
// These two need their native module on import.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-sensors', () => ({}));
// These two call `require.context`, which only Metro provides.
jest.mock('@/composition/route-context', () => ({}));
jest.mock('@/infrastructure/core/bundled-assets', () => ({
  createAssetReaders: () => ({
    loadLanguagePack: jest.requireActual('../../support/language-packs').readLanguagePack,
  }),
}));

const shutdown = new AbortController();
let services;

beforeAll(async () => {
  Object.assign(process.env, parseEnv(readFileSync('.env.example', 'utf8')));
  jest.requireActual('../../../index');
  const [renderRoot] = registerRootComponent.mock.lastCall;
  services = await createServices(await renderRoot().props.loadAdapters(), shutdown.signal);
});

afterAll(() => shutdown.abort());

test('starts offline as a guest on the real adapters', () => {
  expect(services.session.getState().account).toBeNull();
});

test('declares the media store unavailable', () => {
  expect(services.mediaStore).toBeNull();
});

test('starts Sentry without breadcrumbs', () => {
  expect(initializeSentry).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0 }));
});
