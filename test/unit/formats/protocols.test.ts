import { describe, expect, it, vi } from 'vitest';
import { defineArcgisLayer } from '../../../functions/src/protocols/arcgis';
import { fetchAllFeatures } from '../../../functions/src/protocols/feature-query';
import { defineWfsLayer } from '../../../functions/src/protocols/wfs';

describe('requests', () => {
  it.each([
    [4326, '2,1,4,3,urn:ogc:def:crs:EPSG::4326'],
    [2180, '2,1,4,3,urn:ogc:def:crs:EPSG::2180'],
    [25832, '1,2,3,4,urn:ogc:def:crs:EPSG::25832'],
  ])('write a WFS box in the axis order of EPSG:%i', (boxEpsgCode, expectedBox) => {
    const layer = defineWfsLayer({ typeName: 'parcel', boxEpsgCode });

    expect(layer.createBoxRequest([1, 2, 3, 4]).query.bbox).toBe(expectedBox);
  });

  it('escape quotes in a where clause', () => {
    const { query } = defineArcgisLayer().createFilterRequest({ name: "O'Neill", number: 7 });

    expect(query.where).toBe("name='O''Neill' AND number=7");
  });

  it('escape markup in an XML filter', () => {
    const { query } = defineWfsLayer({ typeName: 'parcel' }).createFilterRequest({ name: '<a>&' });

    expect(query.filter).toContain('<fes:Literal>&lt;a&gt;&amp;</fes:Literal>');
  });
});

describe('fetchAllFeatures', () => {
  function createPageFetcher(firstPage) {
    return vi
      .fn()
      .mockResolvedValueOnce(firstPage)
      .mockResolvedValueOnce({ features: ['last'], isPartial: false });
  }

  it('continues at an offset after a full page', async () => {
    const fetchPage = createPageFetcher({ features: ['first', 'second'], isPartial: false });

    const features = await fetchAllFeatures(
      { paging: { offsetParameter: 'start', pageSize: 2 } },
      fetchPage,
    );

    expect(features).toEqual(['first', 'second', 'last']);
    expect(fetchPage.mock.lastCall[0].query).toEqual({ start: 2 });
  });

  it('takes the query of a next link but not its host', async () => {
    const fetchPage = createPageFetcher({
      features: ['first'],
      isPartial: true,
      nextUrl: 'http://other.test/items?cursor=a%7Cb',
    });

    await fetchAllFeatures({}, fetchPage);

    expect(fetchPage).toHaveBeenLastCalledWith({ query: { cursor: 'a|b' } });
  });

  it('rejects when the pages do not end', async () => {
    const fetchPage = async () => ({ features: ['same'], isPartial: true });

    await expect(fetchAllFeatures({}, fetchPage)).rejects.toMatchObject({
      code: 'source-unavailable',
    });
  });
});
