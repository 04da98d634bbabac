import { expect, test } from 'vitest';
import { layerSettingsSchema } from '@/application/layer/layer-services';
import { selectSecondaryAreaUnit } from '@/domain/format/secondary-area-unit';
import { computeScaleBar } from '@/domain/map/scale-bar';

// At latitude 60 and zoom 16, one pixel is 1.194 m.
test.each([
  [16, 'm', '50 m', 41.9],
  [16, 'ft', '200 ft', 51],
  [10, 'm', '5 km', 65.4],
  [10, 'ft', '2 mi', 42.1],
  [23, 'm', '0.5 m', 53.6],
])('the scale bar at zoom %i in %s is %s', (zoom, lengthUnit, expectedText, expectedWidthPx) => {
  const viewport = { center: { lat: 60, lon: 10 }, zoom, width: 390, height: 780 };

  const { value, decimalCount, unitSymbol, widthPx } = computeScaleBar(viewport, lengthUnit);

  expect(`${value.toFixed(decimalCount)} ${unitSymbol}`).toBe(expectedText);
  expect(widthPx).toBeCloseTo(expectedWidthPx, 0);
});

test.each([
  [20_000, 'ac', 'ac', 'ha'],
  [20_000, 'ha', 'ac', 'ac'],
  [20_000, 'ha', 'ha', 'm2'],
  [20_000, 'm2', 'm2', 'ha'],
  [175, 'ac', 'ac', 'm2'],
  [175, 'm2', 'ac', null],
])(
  '%i m² in %s, where the local unit is %s, has the second unit %s',
  (areaM2, unit, localUnit, expectedUnit) => {
    expect(selectSecondaryAreaUnit(areaM2, unit, localUnit)).toBe(expectedUnit);
  },
);

test('layer settings without a base map keep their overlays and use Hybrid', () => {
  expect(layerSettingsSchema.parse({ overlays: ['water'] })).toEqual({
    baseMap: 'hybrid',
    overlays: ['water'],
  });
});
