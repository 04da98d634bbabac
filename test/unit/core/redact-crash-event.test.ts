import { expect, test } from 'vitest';
import { redactCrashEvent } from '@/infrastructure/crash/redact-crash-event';

test.each([
  ['point lat=51.507351 lon=-0.127758 is outside', 'point lat=[number] lon=[number] is outside'],
  ['easting=530000 is invalid for vertexCount=2', 'easting=[number] is invalid for vertexCount=2'],
  ['GET https://example.test/tiles/19/1/2 failed', 'GET [url] failed'],
  ['no account has email=user@example.test', 'no account has email=[email]'],
])('redacts the exception message "%s"', (value, expectedValue) => {
  const event = redactCrashEvent({ exception: { values: [{ type: 'Error', value }] } });

  expect(event.exception.values).toEqual([{ type: 'Error', value: expectedValue }]);
});

test('drops the fields that can hold requests and user data', () => {
  const event = redactCrashEvent({
    level: 'error',
    request: { url: 'https://example.test' },
    user: { email: 'user@example.test' },
    breadcrumbs: [{ message: 'tap' }],
    extra: { lat: 51.5 },
  });

  expect(event).toEqual({ level: 'error' });
});
