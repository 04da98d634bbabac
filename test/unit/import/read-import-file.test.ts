import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { readImportFile } from '@/domain/import/read-import-file';
import { LIMITS } from '@/domain/limits';

const TRIANGLE = [
  [-0.1, 51.5],
  [-0.099, 51.5],
  [-0.099, 51.501],
  [-0.1, 51.5],
];
const GPX = `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="51.5" lon="-0.1"><name>Gate</name></wpt>
  <trk><name>Hedge</name><trkseg>
    <trkpt lat="51.5" lon="-0.1"><ele>12</ele></trkpt><trkpt lat="51.501" lon="-0.1"/>
  </trkseg></trk></gpx>`;

function createKml(content) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

function createLineKml(coordinates = '-0.1,51.5,0 -0.1,51.501,0') {
  return createKml(
    `<Placemark><name>Hedge</name><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`,
  );
}

function createRingKml(tagName, coordinates) {
  return `<${tagName}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${tagName}>`;
}

function createPolygonKml(rings) {
  return createKml(`<Placemark><Polygon>${rings}</Polygon></Placemark>`);
}

function readFile(content) {
  if (content instanceof Uint8Array) {
    return readImportFile(content, 'GB')[0];
  }
  return readFile(strToU8(typeof content === 'string' ? content : JSON.stringify(content)));
}

/** The code of the typed error that `content` raises; undefined when it is read. */
function findErrorCode(content) {
  try {
    readFile(content);
  } catch (error) {
    expect(error).toBeInstanceOf(AppError);
    return error.code;
  }
}

const HEDGE = {
  name: 'Hedge',
  geometryType: 'line',
  points: [
    { lat: 51.5, lon: -0.1 },
    { lat: 51.501, lon: -0.1 },
  ],
};

describe('KML, KMZ and GPX', () => {
  it('reads KML with a byte-order mark and spaces after commas', () => {
    expect(readFile(`\ufeff${createLineKml('-0.1, 51.5 -0.1, 51.501')}`).shapes).toMatchObject([
      HEDGE,
    ]);
  });

  it('reads the KML in a KMZ', () => {
    const kmz = zipSync({
      'files/icon.png': new Uint8Array(8),
      'doc.kml': strToU8(createLineKml()),
    });
    expect(readFile(kmz).shapes).toMatchObject([HEDGE]);
  });

  it('reads GPX tracks as lines and waypoints as a named list', () => {
    expect(readFile(GPX).shapes).toMatchObject([
      HEDGE,
      { geometryType: 'points', points: [{ name: 'Gate', lat: 51.5, lon: -0.1 }] },
    ]);
  });

  it('reads KML that uses the xsi prefix without declaring it', () => {
    const text = createLineKml().replace('<Document>', '<Document xsi:schemaLocation="kml.xsd">');
    expect(readFile(text).shapes).toMatchObject([HEDGE]);
  });

  it('keeps a hole that precedes its exterior ring a hole', () => {
    const hole = createRingKml('innerBoundaryIs', '0.1,51.1 0.2,51.1 0.2,51.2');
    const exterior = createRingKml('outerBoundaryIs', '0,51 1,51 1,52 0,52');
    const [{ points, holes }] = readFile(createPolygonKml(hole + exterior)).shapes;
    expect([points.length, holes[0].length]).toEqual([4, 3]);
  });

  it('counts a hole of two vertices as skipped', () => {
    const exterior = createRingKml('outerBoundaryIs', '0,51 1,51 1,52 0,52');
    const text = createPolygonKml(exterior + createRingKml('innerBoundaryIs', '0,51 1,51'));
    expect(readFile(text)).toMatchObject({ shapes: [{ holes: [] }], skippedFeatureCount: 1 });
  });

  it('keeps the names and heights of route points', () => {
    const points =
      '<rtept lat="51.5" lon="0"><ele>12.5</ele><name>Oak</name></rtept><rtept lat="51.6" lon="0"/>';
    expect(readFile(`<gpx><rte><name>Walk</name>${points}</rte></gpx>`).shapes).toMatchObject([
      { name: 'Walk', points: [{ name: 'Oak', heightM: 12.5 }, { lat: 51.6 }] },
    ]);
  });

  it.each([
    ['spaces around an equals sign', GPX.replaceAll('lat=', 'lat = ')],
    [
      'a non-ASCII element name',
      GPX.replace('</wpt>', '<extensions><Höhe>1</Höhe></extensions></wpt>'),
    ],
    ['a comment before the root', GPX.replace('<gpx', '<!-- <kml> --><gpx')],
  ])('reads GPX with %s', (_description, text) => {
    expect(readFile(text)).toEqual(readFile(GPX));
  });

  it('decodes character references and CDATA in a name', () => {
    const text = createLineKml().replace('Hedge', 'A &amp; &#x1F333; <![CDATA[&amp;]]>');
    expect(readFile(text).shapes[0].name).toBe('A & 🌳 &amp;');
  });

  it('refuses a truncated file', () => {
    expect(findErrorCode(GPX.replace('</trk></gpx>', ''))).toBe('file-damaged');
  });

  it('does not import the region of a network link as an outline', () => {
    const box = '<north>52</north><south>51</south><east>1</east><west>0</west>';
    const link = `<NetworkLink><Region><LatLonAltBox>${box}</LatLonAltBox></Region></NetworkLink>`;
    expect(findErrorCode(createKml(link))).toBe('import-empty');
  });

  it('does not add the corners of an image overlay to the next track', () => {
    const overlay =
      '<GroundOverlay><gx:LatLonQuad><coordinates>0,51 1,51 1,52 0,52</coordinates></gx:LatLonQuad></GroundOverlay>';
    const track =
      '<Placemark><gx:Track><gx:coord>0 51 0</gx:coord><gx:coord>0 51.1 0</gx:coord></gx:Track></Placemark>';
    expect(readFile(createKml(overlay + track)).shapes[0].points).toHaveLength(2);
  });

  it('counts a GPX route of one point as skipped', () => {
    const text = GPX.replace('<trk>', '<rte><rtept lat="51.5" lon="-0.1"/></rte><trk>');
    expect(readFile(text).skippedFeatureCount).toBe(1);
  });

  it.each([
    ['KML', createLineKml('-0.1,51.5 -0.1,5l.501 -0.1,51.502')],
    ['GPX', GPX.replace('lat="51.501"', 'lat=""')],
  ])('refuses a malformed %s coordinate instead of dropping it', (_name, text) => {
    expect(findErrorCode(text)).toBe('import-coordinate-invalid');
  });
});

describe('GeoJSON', () => {
  it('makes one shape of each part of a multipolygon', () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[TRIANGLE], [TRIANGLE]] };
    const { shapes } = readFile({ type: 'Feature', properties: { NAME: 'Wood' }, geometry });
    expect(shapes.map(({ name, points }) => [name, points.length])).toEqual([
      ['Wood', 3],
      ['Wood', 3],
    ]);
  });

  it('counts features without geometry', () => {
    const features = [null, { type: 'Point', coordinates: [0, 51] }].map((geometry) => ({
      geometry,
    }));
    expect(readFile({ type: 'FeatureCollection', features }).skippedFeatureCount).toBe(1);
  });

  it.each([[[]], [null], [[null, null]]])(
    'skips a point with the coordinates %j',
    (coordinates) => {
      const features = [coordinates, [0, 51]].map((value) => ({
        geometry: { type: 'Point', coordinates: value },
      }));
      expect(readFile({ features }).skippedFeatureCount).toBe(1);
    },
  );

  it("offers the country's grids for metres without a crs", () => {
    const bytes = strToU8(JSON.stringify({ type: 'Point', coordinates: [400_000, 5_800_000] }));
    expect(readImportFile(bytes, 'DE')[0].shapes[0].grids).toMatchObject([
      { epsgCode: 25832 },
      { epsgCode: 25833 },
    ]);
  });

  it('reads the national grid that a crs member names', () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::27700' } };
    expect(readFile({ type: 'Point', coordinates: [530_000, 180_000], crs }).shapes).toMatchObject([
      { points: [{ easting: 530_000, northing: 180_000 }], grids: [{ epsgCode: 27700 }] },
    ]);
  });

  it.each([
    [
      'a latitude beyond the pole',
      {
        type: 'LineString',
        coordinates: [
          [0, 51],
          [0, 151],
        ],
      },
      'import-coordinate-invalid',
    ],
    ['no features', { type: 'FeatureCollection', features: [] }, 'import-empty'],
    ['truncated text', '{"type":"Point","coordinates":[0,', 'file-damaged'],
  ])('refuses %s', (_name, content, expectedCode) => {
    expect(findErrorCode(content)).toBe(expectedCode);
  });
});

it.each([
  ['PDF', '%PDF-1.4\n51.5 -0.12 m'],
  ['other XML', '<FeatureCollection><coordinates>-0.1,51.5</coordinates></FeatureCollection>'],
  ['XLSX', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['a .shp file outside a ZIP', new Uint8Array([0, 0, 0x27, 0x0a])],
])('refuses %s as an unsupported format', (_name, content) => {
  expect(findErrorCode(content)).toBe('import-format-unsupported');
});

describe('text that is not UTF-8', () => {
  it('is refused when it would corrupt a name', () => {
    const bytes = Buffer.from('Name;E;N\nSüd;530000;180000', 'latin1');
    expect(findErrorCode(bytes)).toBe('import-encoding-unsupported');
  });

  it('is read as UTF-16 after that byte-order mark', () => {
    const bytes = Buffer.from('\ufeffName;E;N\nSüd;530000;180000', 'utf16le');
    expect(readFile(bytes).shapes[0].points[0].name).toBe('Süd');
  });

  it('leaves out a code column that it would corrupt', () => {
    const bytes = Buffer.from('Name;E;N;Code\nP1;530000;180000;Süd', 'latin1');
    expect(readFile(bytes).skippedHeadings).toEqual(['Code']);
  });

  it('is read when only an unused column is affected', () => {
    const bytes = Buffer.from('Name;E;N;Höhe\nP1;530000;180000;12', 'latin1');
    expect(readFile(bytes).shapes[0].points).toEqual([
      { name: 'P1', easting: 530_000, northing: 180_000 },
    ]);
  });
});

describe('limits', () => {
  const createPointList = (pointCount) => `E,N\n${'530000,180000\n'.repeat(pointCount)}`;

  it('accepts a file of exactly 5 MB', () => {
    expect(readFile(createLineKml().padEnd(LIMITS.importFileBytes)).shapes).toHaveLength(1);
  });

  it('refuses a larger file', () => {
    expect(findErrorCode(new Uint8Array(10 * LIMITS.importFileBytes))).toBe('import-too-large');
  });

  it('refuses a KMZ that expands beyond the limit', () => {
    const kmz = zipSync({ 'doc.kml': new Uint8Array(2 * LIMITS.importFileBytes) });
    expect(findErrorCode(kmz)).toBe('import-too-large');
  });

  it('accepts 5,000 points in a list', () => {
    expect(readFile(createPointList(5000)).shapes[0].points).toHaveLength(5000);
  });

  it('refuses 5,001 points in a list', () => {
    expect(findErrorCode(createPointList(5001))).toBe('drawing-too-large');
  });

  it.each([
    ['short rows', '1\n', 'import-too-many-points'],
    ['one row', '1,', 'import-grid-local'],
    ['one cell', '11', 'import-empty'],
  ])('refuses 5 MB of %s', (_name, unit, expectedCode) => {
    expect(findErrorCode(unit.repeat(LIMITS.importFileBytes / 2))).toBe(expectedCode);
  });

  it('refuses 501 shapes', () => {
    const geometry = { type: 'MultiLineString', coordinates: Array(501).fill(TRIANGLE) };
    expect(findErrorCode(geometry)).toBe('import-too-many-shapes');
  });
});

it('raises only typed errors for corrupted files of every format', () => {
  const texts = [
    createLineKml(),
    GPX,
    JSON.stringify({ type: 'Polygon', coordinates: [TRIANGLE] }),
  ];
  const samples = [
    ...texts.map((text) => strToU8(text)),
    zipSync({ 'doc.kml': strToU8(texts[0]) }),
  ];
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...samples), editsArbitrary, (sample, edits) => {
      const bytes = sample.slice();
      edits.forEach(([index, byte]) => bytes.set([byte], index % bytes.length));
      expect(findErrorCode(bytes)).not.toBe('internal');
    }),
    { numRuns: 1000 },
  );
});
