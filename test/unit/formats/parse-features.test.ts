import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { ServiceException } from '@/domain/formats/feature';
import { streamGmlFeatures } from '@/domain/formats/gml';
import { parseFeatures } from '../../../functions/src/formats/parse-features';
import {
  convertSidesToArcs,
  createGeoJson,
  createGml,
  createGmlPolygon,
  createSquareRing,
} from '../../support/cadastre-fixtures';

const RING = createSquareRing([100, 200], 10);
const POLYGON = createGmlPolygon('EPSG:25832', RING);

function parseGmlGeometry(geometryXml) {
  return parseFeatures(createGml([[{}, geometryXml]])).features[0].geometry;
}

describe('GML', () => {
  it('reads properties by local name and ignores the declared count', () => {
    expect(parseFeatures(createGml([[{ name: 'A &amp; B' }, POLYGON]])).features).toEqual([
      {
        properties: { name: 'A & B' },
        epsgCode: 25832,
        geometry: { type: 'MultiPolygon', coordinates: [[RING]] },
      },
    ]);
  });

  it.each([
    ['urn:ogc:def:crs:EPSG::25832', [100, 200]],
    ['urn:ogc:def:crs:EPSG::2180', [200, 100]],
    ['http://www.opengis.net/def/crs/EPSG/0/4326', [200, 100]],
    ['EPSG:4326', [100, 200]],
  ])('applies the axis order of %s', (srsName, expectedPosition) => {
    expect(parseGmlGeometry(createGmlPolygon(srsName, RING)).coordinates[0][0][0]).toEqual(
      expectedPosition,
    );
  });

  it('drops the heights of three-dimensional positions', () => {
    const polygon = createGmlPolygon(
      'EPSG:25832',
      RING.map((position) => [...position, 5]),
    );

    const geometry = parseGmlGeometry(
      polygon.replace('<gml:posList>', '<gml:posList srsDimension="3">'),
    );

    expect(geometry.coordinates).toEqual([[RING]]);
  });

  it.each([
    ['arcs', convertSidesToArcs(POLYGON)],
    [
      'arcs in one of two parts',
      `<gml:MultiSurface>${POLYGON}${convertSidesToArcs(POLYGON)}</gml:MultiSurface>`,
    ],
    ['an unclosed ring', createGmlPolygon('EPSG:25832', RING.slice(1))],
  ])('gives no geometry for a surface with %s', (_description, geometryXml) => {
    expect(parseGmlGeometry(geometryXml)).toBeNull();
  });

  it('rejects an odd number of ordinates', () => {
    expect(() => parseGmlGeometry(createGmlPolygon('EPSG:25832', [...RING, [1]]))).toThrow(
      'posList',
    );
  });

  it('reads a feature that is the root element', () => {
    const { features } = parseFeatures(
      `<cp:Parcel gml:id="1"><cp:label>7</cp:label>${POLYGON}</cp:Parcel>`,
    );

    expect(features).toMatchObject([{ properties: { label: '7' } }]);
  });

  it('streams the same features from chunks of one character', async () => {
    const text = createGml([
      [{ name: 'first' }, POLYGON],
      [{ name: 'second' }, POLYGON],
    ]);

    const features = await Readable.from(streamGmlFeatures(Readable.from([...text]))).toArray();

    expect(features).toEqual(parseFeatures(text).features);
  });
});

describe('JSON', () => {
  it('flattens nested properties and omits missing ones', () => {
    const { features } = parseFeatures(
      createGeoJson([[{ area: { value: 12 }, name: '', use: null }, RING]]),
    );

    expect(features[0].properties).toEqual({ 'area.value': '12' });
  });

  it('separates Esri rings into parts and holes by their winding', () => {
    const rings = [
      [...RING].reverse(),
      createSquareRing([102, 202], 2),
      createSquareRing([300, 300], 5).reverse(),
    ];

    const { features } = parseFeatures(JSON.stringify({ features: [{ geometry: { rings } }] }));

    expect(features[0].geometry.coordinates.map((part) => part.length)).toEqual([2, 1]);
  });
});

describe('a body that is not a feature collection', () => {
  it.each([
    '<ows:ExceptionReport><ows:Exception><ows:ExceptionText>busy</ows:ExceptionText></ows:Exception></ows:ExceptionReport>',
    '<ServiceExceptionReport><ServiceException>busy</ServiceException></ServiceExceptionReport>',
    '{"error":{"code":500,"message":"busy"}}',
  ])('is a service exception: %s', (body) => {
    expect(() => parseFeatures(body)).toThrow(ServiceException);
  });

  it.each(['', '{}', 'null', '<html></html>', '<FeatureCollection><member>'])(
    'is never an empty result: "%s"',
    (body) => {
      expect(() => parseFeatures(body)).toThrow();
    },
  );
});
