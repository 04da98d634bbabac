import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { beforeEach, expect, test, vi } from 'vitest';
import { readConfiguration } from '@/infrastructure/configuration';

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
