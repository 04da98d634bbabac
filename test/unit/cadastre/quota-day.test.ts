import { expect, it } from 'vitest';
import { getQuotaDay } from '@/domain/parcel/quota-day';

it.each([
  ['GB', '2030-01-31T23:30:00Z', '2030-01-31'],
  ['GB', '2030-07-31T23:30:00Z', '2030-08-01'],
  ['FI', '2030-12-31T22:00:00Z', '2031-01-01'],
])('gives the local date in %s at %s', (countryCode, isoTime, expectedDay) => {
  expect(getQuotaDay(countryCode, Date.parse(isoTime))).toBe(expectedDay);
});
