import { describe, expect, test } from 'vitest';
import {
  canUseFeature,
  FREE_ENTITLEMENT,
  getActivePlan,
  PAID_FEATURES,
} from '@/domain/billing/entitlement';

const EXPIRES_AT = Date.UTC(2027, 1, 1);
const PAID_ENTITLEMENT = { plan: 'pro', planExpiresAt: EXPIRES_AT };

describe.each(PAID_FEATURES)('%s', (feature) => {
  test('is refused on the free plan', () => {
    expect(canUseFeature(FREE_ENTITLEMENT, feature, EXPIRES_AT)).toBe(false);
  });

  test('is allowed until the paid plan expires', () => {
    expect(canUseFeature(PAID_ENTITLEMENT, feature, EXPIRES_AT - 1)).toBe(true);
  });

  test('is refused from the instant of expiry', () => {
    expect(canUseFeature(PAID_ENTITLEMENT, feature, EXPIRES_AT)).toBe(false);
  });
});

test('keeps a plan without an expiry active', () => {
  expect(getActivePlan({ plan: 'pro', planExpiresAt: null }, EXPIRES_AT)).toBe('pro');
});
