import { describe, expect, test } from 'vitest';
import { createMemoryRateLimiter, getIpAddressKey } from '../../../functions/src/http/rate-limit';

describe('getIpAddressKey', () => {
  test.each([
    ['2001:db8:1:2::1', '2001:0DB8:0001:0002:ffff:ffff:ffff:ffff'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['not an address', ''],
  ])('gives %j and %j one key', (firstAddress, secondAddress) => {
    expect(getIpAddressKey(firstAddress)).toBe(getIpAddressKey(secondAddress));
  });

  test.each([
    ['2001:db8:1:2::1', '2001:db8:1:3::1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])('gives %j and %j different keys', (firstAddress, secondAddress) => {
    expect(getIpAddressKey(firstAddress)).not.toBe(getIpAddressKey(secondAddress));
  });
});

describe('createMemoryRateLimiter', () => {
  function createExhaustedLimiter() {
    const clock = { nowMs: 0, now: () => clock.nowMs };
    const countUse = createMemoryRateLimiter(clock, {
      name: 'test',
      maxCount: 2,
      windowMs: 60_000,
    });
    countUse('first');
    countUse('first');
    return { clock, countUse };
  }

  test('names the limit and the remaining time when it refuses a use', () => {
    const { clock, countUse } = createExhaustedLimiter();
    clock.nowMs = 15_000;

    expect(() => countUse('first')).toThrow(
      expect.objectContaining({
        code: 'rate-limited',
        details: { limit: 2, retryAfterSeconds: 45 },
      }),
    );
  });

  test('counts each key separately', () => {
    const { countUse } = createExhaustedLimiter();

    expect(() => countUse('second')).not.toThrow();
  });

  test('allows a use in the next window', () => {
    const { clock, countUse } = createExhaustedLimiter();
    clock.nowMs = 60_000;

    expect(() => countUse('first')).not.toThrow();
  });
});
