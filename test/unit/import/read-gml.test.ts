import { expect, it } from 'vitest';
import { closeRing } from '@/domain/geometry/positions';
import { createGml, importFile } from '../../support/import-files';
import { SQUARE_S } from '../../support/test-parcels';

const SQUARE_POS_LIST = closeRing(SQUARE_S).flat().join(' ');

it('names a parcel by its cadastral reference', async () => {
  const { drafts } = await importFile(createGml([SQUARE_POS_LIST]), { countryCode: 'ES' });
  expect(drafts).toMatchObject([{ name: 'P1', areaM2: expect.closeTo(10_000, 1) }]);
});

it('skips and counts an empty geometry', async () => {
  expect(await importFile(createGml(['', SQUARE_POS_LIST]))).toMatchObject({
    drafts: [{ name: 'P2' }],
    skippedFeatureCount: 1,
  });
});

it('applies the axis order of a CRS that only the envelope declares', async () => {
  const envelope = '<boundedBy><gml:Envelope srsName="urn:ogc:def:crs:EPSG::4258"/></boundedBy>';
  const text = createGml(['52 5 52 5.001 52.001 5 52 5'], { polygonCrs: '', envelope });
  expect((await importFile(text)).drafts[0].points[0]).toEqual({ lat: 52, lon: 5 });
});

it('refuses an older datum by name', async () => {
  const text = createGml([SQUARE_POS_LIST], { polygonCrs: 'srsName="urn:adv:crs:DE_DHDN_3GK3"' });
  await expect(importFile(text)).rejects.toMatchObject({ details: { name: 'DHDN' } });
});

it.each([
  ['urn:ogc:def:crs:EPSG::5110', '1213000 100000 1213000 100100 1213100 100000 1213000 100000'],
  ['urn:ogc:def:crs:EPSG::4180', '59.9 10.5 59.9 10.501 59.901 10.5 59.9 10.5'],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', '10.5 59.9 10.501 59.9 10.5 59.901 10.5 59.9'],
  ['http://www.opengis.net/gml/srs/epsg.xml#4326', '10.5 59.9 10.501 59.9 10.5 59.901 10.5 59.9'],
])('follows the axis order of %s', async (crsName, posList) => {
  const { drafts } = await importFile(createGml([posList], { polygonCrs: `srsName="${crsName}"` }));
  expect(drafts[0].points[0].lon).toBeCloseTo(10.5, 6);
});
