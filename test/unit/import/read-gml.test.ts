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
