import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFileName } from '@/domain/export/file-name';

test.each([
  ['Farm North / Lot 2', 'Farm North Lot 2.dxf'],
  ['141201_1.0001.12/3', '141201_1.0001.12 3.dxf'],
  ['Barn & Yard <Țară>', 'Barn & Yard Țară.dxf'],
  ['../../notes', 'notes.dxf'],
  ['???', 'Merestone.dxf'],
])('names the file of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'dxf')).toBe(expectedName);
});

test('returns a visible name without reserved characters and within 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const fileName = createFileName(title, 'geojson');

      expect(fileName).toMatch(/^[^./\\][^/\\:*?"<>|\n]*$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
