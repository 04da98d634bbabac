import { expect, test } from 'vitest';
import { formatLatLon } from '@/domain/geodesy/format-coordinate';
import { getGrid } from '@/domain/geodesy/grids';
import { createCoordinateFormSchema } from '@/domain/search/coordinate-form';
import { readGridFile } from '../../support/grid-files';

const BRITISH_GRID = getGrid('GB', 27700);
const EXETER = '50.722027, -3.532792';

/** Resolves to the formatted point, or to the field and reason of the error. */
async function submitFields(first, second, { system = 'national', grid = BRITISH_GRID } = {}) {
  const schema = createCoordinateFormSchema({ system, grid }, readGridFile, (reason) => reason);
  const { data, error } = await schema.safeParseAsync({ first, second });
  return data ? formatLatLon(data) : `${error.issues[0].path}: ${error.issues[0].message}`;
}

test.each([
  ['291,900', '92,500'],
  ['291900', '92,500'],
  ['291900.', '92 500'],
])('reads the British values %j and %j', async (first, second) => {
  expect(await submitFields(first, second)).toBe(EXETER);
});

test('reads Dutch values with thousands separators', async () => {
  const options = { grid: getGrid('NL', 28992) };

  expect(await submitFields('92.565', '437.428', options)).toMatch(/^51\.92182\d, 4\.47959/);
});

test.each(['742905,53', '-742905.53'])('reads the Czech Y %s with either sign', async (first) => {
  const options = { grid: getGrid('CZ', 5514) };

  expect(await submitFields(first, '1043051.94', options)).toMatch(/^50\.08\d+, 14\.4/);
});

test.each([
  ['52.6309', '1.2974', 'second: degrees-in-grid-fields'],
  ['1.2974', '52.6309', 'second: outside-grid'],
  ['699000', '1000', 'second: outside-grid'],
  ['291900', '92.5', 'second: outside-grid'],
  ['abc', '92500', 'first: unrecognised'],
  ['291900', '', 'second: empty'],
])('refuses the grid values %j and %j', async (first, second, expectedError) => {
  expect(await submitFields(first, second)).toBe(expectedError);
});

test('refuses values that are only in another zone', async () => {
  const options = { grid: getGrid('DE', 25832) };

  expect(await submitFields('33410000', '5656000', options)).toBe('second: outside-grid');
});

test.each([
  ['national', 'E 291900, N 92,500'],
  ['national', 'SX 919 925'],
  ['national', '291900,92500'],
  ['national', EXETER],
  ['wgs84', EXETER],
  ['wgs84', '291900 92500'],
])('accepts a pair in the first %s field: %j', async (system, pair) => {
  expect(await submitFields(pair, '', { system })).toBe(EXETER);
});

test.each([
  ['51 30', '51.500000, -1.000000'],
  ['51 75', 'first: minutes-out-of-range'],
])('does not read the latitude %j as a pair', async (first, expectedResult) => {
  expect(await submitFields(first, '-1', { system: 'wgs84' })).toBe(expectedResult);
});
