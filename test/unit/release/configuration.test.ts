import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { beforeEach, expect, test, vi } from 'vitest';
import { readConfiguration } from '@/infrastructure/configuration';
import { assertReleaseConfiguration } from '../../../scripts/build/release-configuration';

beforeEach(() => {
  for (const [name, value] of Object.entries(parseEnv(readFileSync('.env.example', 'utf8')))) {
    vi.stubEnv(name, value);
  }
});

test('accepts the variables of .env.example', () => {
  expect(readConfiguration().firebase.projectId).toBe('your-project');
});

test('names a missing variable', () => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', undefined);

  expect(readConfiguration).toThrow('firebase.apiKey');
});

test('refuses an API URL without TLS', () => {
  vi.stubEnv('EXPO_PUBLIC_API_BASE_URL', 'http://example.test/api');

  expect(readConfiguration).toThrow('apiBaseUrl');
});

test.each(['', undefined])('accepts the Sentry DSN %j', (dsn) => {
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', dsn);

  expect(readConfiguration().sentryDsn).toBeUndefined();
});

test('refuses an Android release with a blank map key', () => {
  expect(() => assertReleaseConfiguration('android')).toThrow('ANDROID_GOOGLE_MAPS_API_KEY');
});

test('accepts an iOS release with a blank map key', () => {
  expect(() => assertReleaseConfiguration('ios')).not.toThrow();
});

test('refuses a release without the API URL', () => {
  vi.stubEnv('EXPO_PUBLIC_API_BASE_URL', '');

  expect(() => assertReleaseConfiguration('ios')).toThrow('apiBaseUrl');
});
