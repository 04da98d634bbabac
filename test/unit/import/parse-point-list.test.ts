import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { parsePointList } from '@/domain/import/parse-point-list';

const GRID_POINTS = [
  { name: 'P1', easting: 530_000.25, northing: 180_000.5 },
  { name: 'P2', easting: 530_100, northing: 180_100 },
];

describe('a British grid list', () => {
  it.each([
    ['commas', 'Name,Easting,Northing\nP1,530000.25,180000.5\nP2,530100,180100\n'],
    ['tabs and CRLF', 'Name\tE\tN\r\nP1\t530000.25\t180000.5\r\nP2\t530100\t180100'],
    ['semicolons and decimal commas', 'ID;X;Y\nP1;530000,25;180000,5\nP2;530100;180100'],
    ['vertical bars', 'Pt | East | North\nP1 | 530000.25 | 180000.5\nP2 | 530100 | 180100'],
    ['single spaces', 'Point E (m) N (m)\nP1 530000,25 180000,5\nP2 530100 180100'],
    [
      'aligned columns',
      'Point name  X coord    Y coord\nP1   530000.25  180000.5\nP2   530100   180100',
    ],
    ['thousands separators', 'Name,E,N\nP1,"530,000.25","180,000.5"\nP2, "530,100", "180,100"'],
    ['grouping points', 'Name;E;N\nP1;530.000,25;180.000,5\nP2;530.100;180.100'],
    [
      'a byte-order mark and sep=',
      '\ufeffsep=;\nName;E;N\nP1;530000.25;180000.5\nP2;530100;180100',
    ],
    ['empty rows', '\nName,E,N\n,,\nP1,530000.25,180000.5\n\nP2,530100,180100\n,,\n'],
    [
      'reordered and extra columns',
      'NORTHING (M),Z,pointName,easting_m,Easting RMS\n180000.5,12,P1,530000.25,0.01\n180100,13,P2,530100,0.01',
    ],
    [
      'numbers in tab-separated text',
      'Name\tNote\tE\tN\nP1\tLot 12\t530000.25\t180000.5\nP2\t\t530100\t180100',
    ],
    ['exponents', 'Name,E,N\nP1,5.3000025E+05,1.800005e+05\nP2,530100,180100'],
    [
      'a row of units and a comment',
      'Name,E,N\n,[m],[m]\nP1,530000.25,180000.5\n# checked\nP2,530100,180100',
    ],
    ['a number sign heading', 'N°;E;N\nP1;530000.25;180000.5\nP2;530100;180100'],
    ['a repeated header', 'Name,E,N\nP1,530000.25,180000.5\nName,E,N\nP2,530100,180100'],
    ['labelled values', 'P1, E 530000.25, N 180000.50\nP2, E 530100.00, N 180100.00'],
  ])('is read with %s', (_name, text) => {
    expect(parsePointList(text, 'GB')).toMatchObject({ kind: 'parsed', points: GRID_POINTS });
  });

  it('reports the title rows that it skips', () => {
    const text =
      'Survey of Long Field, 2026\n\nJob,4711\nName;E;N\nP1;530000,25;180000,5\nP2;530100;180100';
    expect(parsePointList(text, 'GB')).toMatchObject({
      points: GRID_POINTS,
      skippedRowNumbers: [1, 3],
    });
  });

  it('skips a title that has a number above a coordinate column', () => {
    const text = 'Job,4711,\nName,E,N\nP1,530000.25,180000.5\nP2,530100,180100';
    expect(parsePointList(text, 'GB')).toMatchObject({
      points: GRID_POINTS,
      skippedRowNumbers: [1],
    });
  });

  it('does not take a title with compass words for the header', () => {
    const text = 'North Farm,East Sussex\nName,E,N\nP1,530000.25,180000.5\nP2,530100,180100';
    expect(parsePointList(text, 'GB')).toMatchObject({
      points: GRID_POINTS,
      skippedRowNumbers: [1],
    });
  });

  it('does not take a point with compass words for the header', () => {
    const text = 'North peg,461000,1216000,East fence\nGate,461100,1216100,Lane';
    expect(parsePointList(text, 'GB').points).toHaveLength(2);
  });

  it('is read from grid references', () => {
    expect(parsePointList('Site,Grid Ref\nGate,TQ 30000 80000', 'GB').points).toEqual([
      { name: 'Gate', easting: 530_000, northing: 180_000 },
    ]);
  });

  it('numbers points that have no name', () => {
    const { points } = parsePointList('E,N,Z\n530000,180000,4\n530100,180100,5', 'GB');
    expect(points.map((point) => point.name)).toEqual(['1', '2']);
  });
});

describe('degrees', () => {
  it.each([
    ['named columns', 'lng,lat\n-0.125,51.5'],
    ['decimal commas', 'Latitude (°);Longitude (°)\n51,5;-0,125'],
    ['minutes and seconds', `Lat,Long\n51°30'00"N,0°07'30"W`],
    ['X and Y', 'X,Y\n-0.125,51.5'],
    ['hemisphere columns', 'LATITUDE,N/S,LONGITUDE,E/W\n51.5,N,0.125,W'],
    ['a heading that says west', 'Latitude (N),Longitude (W)\n51.5,0.125'],
    ['symbols under a DMS heading', `Lat (DMS),Lon (DMS)\n51°30'00"N,0°07'30"W`],
    ['copied corners', '51.500000, -0.125000'],
    ['the longitude first and no header', '-0.125,51.5'],
  ])('are read with %s', (_name, text) => {
    expect(parsePointList(text, 'GB').points).toEqual([{ name: '1', lat: 51.5, lon: -0.125 }]);
  });

  it('keep their sign beside a feature code W', () => {
    expect(parsePointList('Lat,Lon,Code\n51.5,0.125,W', 'GB').points[0].lon).toBe(0.125);
  });

  it('of another country are ambiguous without a header', () => {
    expect(parsePointList('48.856600, 2.352200', 'GB').reason).toBe('axis-order');
  });
});

describe('X and Y', () => {
  it.each([
    ['PL', '486000;637000', 637_000, 486_000],
    ['RO', '326000;587000', 587_000, 326_000],
    ['FR', '652000;6862000', 652_000, 6_862_000],
    ['CZ', '1043051,94;742905,53', -742_905.53, -1_043_051.94],
    ['EE', '542000;6589000', 542_000, 6_589_000],
  ])('in %s read %s', (countryCode, row, easting, northing) => {
    expect(parsePointList(`X;Y\n${row}`, countryCode).points).toEqual([
      { name: '1', easting, northing },
    ]);
  });

  it('have a second reading where a GIS program would mean the other order', () => {
    expect(parsePointList('X,Y\n637000,486000', 'PL').swappedReading.points).toEqual([
      { name: '1', easting: 637_000, northing: 486_000 },
    ]);
  });

  it('have one reading where X is the easting', () => {
    expect(parsePointList('X,Y\n530000,180000', 'GB').swappedReading).toBeUndefined();
  });
});

describe('a file without a header', () => {
  it('is ambiguous when both orders are inside the country', () => {
    expect(parsePointList('1001,486000,637000,95.2\n1002,486100,637000,95.4', 'PL')).toMatchObject({
      kind: 'ambiguous',
      reason: 'axis-order',
      readings: [
        { points: [{ name: '1001', northing: 486_000 }, { name: '1002' }] },
        { points: [{ name: '1001', easting: 486_000 }, { name: '1002' }] },
      ],
    });
  });

  it('is parsed when only one order is inside the country', () => {
    expect(parsePointList('B1 6862000 652000', 'FR').points).toEqual([
      { name: 'B1', easting: 652_000, northing: 6_862_000 },
    ]);
  });

  it('is ambiguous when a height and an accuracy could be degrees', () => {
    expect(parsePointList('P1,461000.1,1216000.2,51.3,0.02', 'GB').reason).toBe('columns');
  });

  it('does not read point numbers as coordinates because of a bad cell', () => {
    const { error } = parsePointList('1001,1216000,461000\n1005,1216100,46l100', 'GB');
    expect(error.details).toEqual({ row: 2, value: '46l100' });
  });

  it('does not take a bad first row for a title', () => {
    expect(parsePointList('B1,68620O0,652000\nB2,6862100,652000', 'FR').error.details).toEqual({
      row: 1,
      value: '68620O0',
    });
  });
});

it('is ambiguous with two pairs of coordinate columns', () => {
  const text = 'Design E,Design N,Measured E,Measured N\n530000,180000,530000.1,180000.1';
  expect(parsePointList(text, 'GB')).toMatchObject({ kind: 'ambiguous', reason: 'columns' });
});

it('takes the grid from an EPSG column in any country', () => {
  const { shapes } = parsePointList('E,N,EPSG\n652000,6862000,2154', 'GB');
  expect(shapes[0].grids).toMatchObject([{ countryCode: 'FR', epsgCode: 2154 }]);
});

describe('an invalid file', () => {
  it.each([
    ['a bad cell', 'P2,53O100,180100', 'import-cell-invalid', { row: 4, value: '53O100' }],
    ['a rounded exponent', 'P2,5.30E+05,180100', 'import-cell-invalid', { value: '5.30E+05' }],
    ['a missing cell', 'P2,530100', 'import-cell-empty', { row: 4 }],
    ['a row of text', 'P2,n/a,n/a', 'import-cell-invalid', { row: 4, value: 'n/a' }],
    ['a point outside the grid', 'P2,5301000,180100', 'import-row-outside-grid', { row: 4 }],
    ['unquoted decimal commas', 'P2,530100,25,180100,5', 'import-row-outside-grid', { row: 4 }],
    ['an unclosed quote', '"P2,530100,180100\nP3,1,2', 'import-row-invalid', { row: 4 }],
  ])('names the row of %s', (_name, row, code, details) => {
    const text = `Name,E,N\nP1,530000,180000\n\n${row}`;
    expect(parsePointList(text, 'GB')).toMatchObject({ kind: 'invalid', error: { code, details } });
  });

  it('names a first row that has no number', () => {
    const { error } = parsePointList('Name,E,N\nP1,n/a,n/a\nP2,530100,180100', 'GB');
    expect(error.details).toEqual({ row: 2, value: 'n/a' });
  });

  it.each([
    ['no text', '', 'import-empty'],
    ['only a header', 'Name,E,N', 'import-empty'],
    ['prose', 'Dear Sir,\nplease find the plan enclosed.', 'import-empty'],
    ['feet', 'Easting (ft),Northing (ft)\n530000,180000', 'import-unit-unsupported'],
    [
      'packed minutes and seconds',
      'Lat (DD.MMSS),Lon (DD.MMSS)\n51.3000,-0.0730',
      'import-unit-unsupported',
    ],
    [
      'columns of minutes',
      'Lon deg,Lon min,Lat deg,Lat min\n1,7.5,51,30',
      'import-unit-unsupported',
    ],
    ['the 0, 0 of a receiver without a fix', 'Lat,Lon\n51.5,-0.125\n0,0', 'import-cell-invalid'],
    ['degrees split at decimal commas', 'Lat,Lon\n51,5,-0,12', 'import-row-invalid'],
    ['an unknown EPSG code', 'E,N,EPSG\n530000,180000,29902', 'crs-unsupported'],
    ['too many rows', `E,N\n${'530000,180000\n'.repeat(50_001)}`, 'import-too-many-points'],
  ])('is refused for %s', (_name, text, code) => {
    expect(parsePointList(text, 'GB').error.code).toBe(code);
  });

  it('is refused when its points are in different zones', () => {
    const text = 'E,N\n32356000,5645000\n33410000,5656000';
    expect(parsePointList(text, 'DE').error.code).toBe('import-zones-mixed');
  });

  it('never throws', () => {
    const unit = fc.constantFrom(
      ...',;\t \n"-.',
      'X',
      'Y',
      'lat',
      'lon',
      'EPSG',
      '530000',
      '51.5',
      'TQ3080',
      'sep=',
    );
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit, size: 'medium' }),
    );
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom(...COUNTRY_CODES), (text, countryCode) => {
        expect(['parsed', 'ambiguous', 'invalid']).toContain(
          parsePointList(text, countryCode).kind,
        );
      }),
      { numRuns: 1000 },
    );
  });
});
