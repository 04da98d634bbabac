import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { getEsriProjection } from '@/domain/formats/esri-projections';
import { listGrids } from '@/domain/geodesy/grids';
import { identifyPrj } from '@/domain/import/identify-prj';
import { importFile } from '../../support/import-files';

function importPoint(name, coordinates) {
  return importFile(JSON.stringify({ type: 'Point', coordinates, crs: { properties: { name } } }));
}

describe('a declared CRS', () => {
  // The expected degrees are those of PROJ's cs2cs, and for 27700 an Ordnance Survey test point.
  it.each([
    ['EPSG:32630', [700_000, 5_710_000], 51.50568786, -0.11805299],
    ['EPSG:25834', [500_000, 5_790_000], 52.26038845, 21.0],
    ['EPSG:4647', [32_550_000, 5_800_000], 52.3480135, 9.73403713],
    ['EPSG:3879', [25_496_000, 6_673_000], 60.16986236, 24.92794571],
    ['EPSG:5110', [114_000, 1_213_000], 59.91188884, 10.75023135],
    ['EPSG:3942', [1_690_000, 1_270_000], 42.63015692, 2.87808777],
    ['EPSG:3950', [1_704_000, 9_270_000], 50.62932528, 3.05653413],
    ['EPSG:5555', [550_000, 5_800_000], 52.3480135, 9.73403713],
    ['EPSG:25832+7837', [550_000, 5_800_000], 52.3480135, 9.73403713],
    ['urn:adv:crs:ETRS89_UTM32', [550_000, 5_800_000], 52.3480135, 9.73403713],
    ['EPSG:7405', [530_624.974, 178_388.464], 51.48936565, -0.11992557],
    [
      'urn:ogc:def:crs,crs:EPSG::27700,crs:EPSG::5701',
      [530_624.974, 178_388.464],
      51.48936565,
      -0.11992557,
    ],
  ])('%s converts %j', async (name, coordinates, lat, lon) => {
    const { drafts } = await importPoint(name, coordinates);
    expect(drafts[0].points).toEqual([
      { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
    ]);
  });

  it.each([
    [31467, 'DHDN (EPSG:31467)'],
    [23030, 'ED50 (EPSG:23030)'],
    [3003, 'Monte Mario (EPSG:3003)'],
    [29903, 'Irish Grid (EPSG:29903)'],
    [21781, 'LV03 (EPSG:21781)'],
    [2100, 'EPSG:2100'],
  ])('EPSG:%d is refused as %s', async (epsgCode, name) => {
    await expect(importPoint(`EPSG:${epsgCode}`, [530_000, 180_000])).rejects.toMatchObject({
      code: 'crs-unsupported',
      details: { name },
    });
  });

  it('refuses a position far outside its projection', async () => {
    await expect(importPoint('EPSG:32630', [7e8, 5e9])).rejects.toMatchObject({
      code: 'import-coordinate-invalid',
    });
  });
});

describe('a .prj file', () => {
  const BRITISH_PRJ = getEsriProjection(27700);

  it('identifies every grid that an export can have', () => {
    for (const grid of COUNTRY_CODES.flatMap(listGrids)) {
      expect(identifyPrj(getEsriProjection(grid.epsgCode)).grids).toContain(grid);
    }
  });

  it.each([
    ['another name', BRITISH_PRJ.replace('British_National_Grid', 'OSGB 1936 / BNG')],
    ['line breaks', BRITISH_PRJ.replaceAll(',', ',\n  ')],
    ['a vertical CRS', `COMPD_CS["Both",${BRITISH_PRJ},VERT_CS["ODN",UNIT["foot",0.3048]]]`],
  ])('is identified with %s', (_description, text) => {
    expect(identifyPrj(text).grids).toMatchObject([{ epsgCode: 27700 }]);
  });

  it('is not a grid in feet', () => {
    expect(identifyPrj(BRITISH_PRJ.replace('"Meter",1.0', '"Foot",0.3048')).grids).toEqual([]);
  });

  it('converts a projection of ETRS89 that is no national grid', () => {
    const crs = identifyPrj(getEsriProjection(25832).replace('500000.0', '32500000.0'));
    const [lat, lon] = [52.3480135, 9.73403713];
    expect(crs.convertToDegrees([32_550_000, 5_800_000])).toEqual({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  });

  it('names an older datum that has the same projection as a grid', () => {
    const text = getEsriProjection(25830)
      .replaceAll('ETRS_1989', 'European_1950')
      .replace('6378137.0', '6378388.0');
    expect(identifyPrj(text)).toEqual({ name: expect.stringMatching(/^ED50/), grids: [] });
  });
});
