import { describe, expect, it } from 'vitest';
import { parsePointList } from '@/domain/import/parse-point-list';
import { importFile } from '../../support/import-files';

describe('a local site grid', () => {
  it.each([
    ['GB', 'Point;E;N\n1;500,000;200,000'],
    ['GB', 'Point,E,N\n1,1000.000,2000.000'],
    ['GB', '1,10000.000,10000.000,100.000'],
    ['NL', 'Punt\tX\tY\n1\t100.000\t400.000'],
    ['PL', '1 500.000 500.000'],
  ])('is refused in %s: %j', (countryCode, text) => {
    expect(parsePointList(text, countryCode).error.code).toBe('import-grid-local');
  });

  it('is not scaled to match the other rows of its file', () => {
    const text = 'Name,E,N\nP1,530000.25,180000.5\nP2,530.100,180.100';
    expect(parsePointList(text, 'GB').error.details.row).toBe(3);
  });
});

it.each([
  ['CH', '600000,200000'],
  ['IE', '315904,234671'],
  ['IT', '1514000,5034000'],
])('refuses values of the older grid of %s as such', (countryCode, row) => {
  expect(parsePointList(`E,N\n${row}`, countryCode).error.code).toBe('import-grid-unknown');
});

describe('a column of grid squares', () => {
  it.each([
    ['without a header', 'Gate,ST,96500,03000'],
    ['after the values', 'E,N,Square\n96500,3000,ST'],
    ['with thousands separators', 'Square,E,N\nST,"96,500","3,000"'],
    ['above a row of sums', 'No,Square,E,N\n1,ST,96500,3000\nTotal,,96500,3000'],
    ['with six-figure references', 'Square,E,N\nST,965,030'],
  ])('applies %s', (_description, text) => {
    expect(parsePointList(text, 'GB').points).toMatchObject([
      { easting: 396_500, northing: 103_000 },
    ]);
  });

  it('refuses values that could have thousands separators or decimals', () => {
    expect(parsePointList('Square;E;N\nST;96.552;3.097', 'GB').error.code).toBe(
      'import-grid-local',
    );
  });

  it('refuses a misspelt square', () => {
    expect(parsePointList('Square,E,N\n5T.,96500,3000', 'GB').error.details.value).toBe('5T.');
  });

  it('does not move complete coordinates', () => {
    expect(parsePointList('Square,E,N\nST,396500,103000', 'GB').points[0].easting).toBe(396_500);
  });

  it('is not confused with a feature code', () => {
    expect(parsePointList('Code,E,N\nTP,90500,10500', 'GB').points[0].easting).toBe(90_500);
  });
});

describe('a named zone', () => {
  it.each([
    ['Zone,E,N\n33U,400000,5800000'],
    ['E,N,CS name\n400000,5800000,ETRS89 / UTM zone 33N'],
    ['X_UTM33,Y_UTM33\n400000,5800000'],
  ])('selects the grid of %j', (text) => {
    expect(parsePointList(text, 'DE').shapes[0].grids).toMatchObject([{ epsgCode: 25833 }]);
  });

  it('is refused by name with an older datum', () => {
    expect(parsePointList('X_ED50,Y_ED50\n440000,4474000', 'ES').error.details).toEqual({
      name: 'ED50',
    });
  });
});

describe('degrees beside grid values', () => {
  it('leave grid values that agree unchanged', () => {
    const text = 'E,N,Lat,Lon\n530624.974,178388.464,51.4894,-0.1199';
    expect(parsePointList(text, 'GB').points[0].easting).toBe(530_624.974);
  });

  it('are not confused with a length and a width', () => {
    const text = 'Rechtswert;Hochwert;Länge;Breite\n550000;5800000;12,5;3,2';
    expect(parsePointList(text, 'DE').points[0].easting).toBe(550_000);
  });

  it('select the order of X and Y', () => {
    expect(parsePointList('X,Y,Lat,Lon\n637000,486000,52.222990,21.006299', 'PL')).toMatchObject({
      points: [{ easting: 637_000 }],
      swappedReading: undefined,
    });
  });

  it.each([
    ['a site grid', 'E,N,Lat,Lon\n100000,100000,51.489366,-0.119926'],
    ['values that are 100 m away', 'E,N,Lat,Lon\n530724,178388,51.489366,-0.119926'],
    ['an unsupported CRS', 'E,N,EPSG,Lat,Lon\n700000,5708000,23030,51.489366,-0.119926'],
  ])('replace %s', (_description, text) => {
    expect(parsePointList(text, 'GB').points).toEqual([
      { name: '1', lat: 51.489366, lon: -0.119926 },
    ]);
  });
});

describe('heights and codes', () => {
  it.each([
    ['headings', 'Code,Point,E,N,Elevation\nFENCE,P1,461000,1216000,94.2'],
    ['no header', 'P1,461000,1216000,94.2,FENCE'],
    ['a height in feet', 'Point,E,N,Height (ft),Description\nP1,461000,1216000,309.055,FENCE'],
  ])('are saved from a list with %s', async (_description, text) => {
    const { drafts } = await importFile(text);
    expect(drafts[0].points).toMatchObject([
      { name: 'P1', heightM: expect.closeTo(94.2), code: 'FENCE' },
    ]);
  });

  it('are not read as coordinates on a mountain', () => {
    expect(parsePointList('1001,216650.120,771250.340,1344.527', 'GB').points).toEqual([
      { name: '1001', easting: 216_650.12, northing: 771_250.34, heightM: 1344.527 },
    ]);
  });
});

it('lists the columns that it leaves out', () => {
  const text = 'Name,E,N,Antenna height,Owner,Remarks\nP1,530000,180000,2.1,Estate,';
  expect(parsePointList(text, 'GB').skippedHeadings).toEqual(['Antenna height', 'Owner']);
});

it('names the row of a bad cell in a column of coordinate pairs', () => {
  const text = 'Name,Position\nGate,"51.81, -1.87"\nPost,unknown\nOak,"51.82, -1.87"';
  expect(parsePointList(text, 'GB').error.details).toEqual({ row: 3, value: 'unknown' });
});

it('closes a list that repeats its first point without a side of no length', async () => {
  const text = 'E,N\n530000,180000\n530100,180000\n530100,180100\n530000,180000';
  const { drafts } = await importFile(text, { pointListType: 'polygon' });
  expect(drafts[0].points.map(({ name }) => name)).toEqual(['1', '2', '3']);
});
