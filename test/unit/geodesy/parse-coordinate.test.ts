import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { formatGridPoint, formatLatLon } from '@/domain/geodesy/format-coordinate';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { parseCoordinate } from '@/domain/geodesy/parse-coordinate';
import { readGridFile } from '../../support/grid-files';
import { readCsvRecords } from '../../support/read-csv';

function createExpectedDegrees(lat, lon) {
  return { kind: 'wgs84', lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

function createExpectedGridPoint(easting, northing) {
  return {
    kind: 'grid',
    easting: expect.closeTo(easting, 1),
    northing: expect.closeTo(northing, 1),
  };
}

describe('degrees', () => {
  it.each([
    '51.507351, -0.127758',
    '51.507351,-0.127758',
    '51.507351 -0.127758',
    '51.507351\t−0.127758\n',
    '51,507351, -0,127758',
    '51,507351;-0,127758',
    '51,507351,-0,127758',
    '(51.507351, -0.127758)',
    '51.507351° N, 0.127758° W',
    'N51.507351 W0.127758',
    'N51.507351W0.127758',
    '51.507351N0.127758W',
    '51.507351 N 0.127758 W',
    '0.127758W 51.507351N',
    'Lat: 51.507351, Long: -0.127758',
    'lon=-0.127758 lat=51.507351',
    '51:30:26.46 -0:07:39.93',
    `51°30'26.46"N 0°07'39.93"W`,
    '51° 30′ 26,46″ N, 0° 7′ 39,93″ W',
    '51º30’26.46”N 0º07’39.93”W',
    '51 30 26.46 -0 07 39.93',
    `N 51° 30.441' W 000° 07.6655'`,
    '51 30.441 N 0 7.6655 W',
    '\u200e51.507351,\u00a0\u22120.127758\u202c',
    `51°30'26.46"N - 0°07'39.93"W`,
    'Lat: 51.507351 - Long: -0.127758',
    '513026.46N 0000739.93W',
    '51.507351, -0.127758, 35',
    '51.507351,-0.127758,35.2',
    '51,507351 -0,127758 35,2 m',
    `51°30'26.46"N 0°07'39.93"W alt. 115 ft`,
    'geo:51.507351,-0.127758;u=10',
    'https://maps.example/@51.507351,-0.127758,17z',
    'https://maps.example/search/?api=1&query=51.507351%2C-0.127758',
    'https://maps.example/search/51.507351,+-0.127758?entry=tts',
    'https://maps.example/place?coordinate=51.507351,-0.127758',
    'https://maps.example/pin?lat=51.507351&lon=-0.127758&zoom=16',
  ])('reads %j', (text) => {
    expect(parseCoordinate(text, 'GB')).toEqual(createExpectedDegrees(51.507351, -0.127758));
  });

  it.each([
    'https://maps.example/place/Gate/@51.5073,-0.1303,17z/data=!8m2!3d51.507351!4d-0.127758',
    'https://maps.example/?ll=51.4,-0.2&q=51.507351,-0.127758',
    'https://maps.example/?mlat=51.507351&mlon=-0.127758#map=17/51.5/-0.12',
    'geo:0.0,0.0?q=51.507351,-0.127758(Gate)',
  ])('reads the pin of %j, not the centre of its view', (text) => {
    expect(parseCoordinate(text, 'GB')).toEqual(createExpectedDegrees(51.507351, -0.127758));
  });

  it('reads three decimals as degrees when the point is in Europe', () => {
    expect(parseCoordinate('52.520, 13.405', 'BE')).toEqual(createExpectedDegrees(52.52, 13.405));
  });

  it('reads O as west in Spain', () => {
    expect(parseCoordinate('40.4 N 3.7 O', 'ES')).toEqual(createExpectedDegrees(40.4, -3.7));
  });

  it('reads O as east in Germany', () => {
    expect(parseCoordinate('52.5 N 13.4 O', 'DE')).toEqual(createExpectedDegrees(52.5, 13.4));
  });

  it('reads back any copied point', () => {
    const latArbitrary = fc.double({ min: -90, max: 90, noNaN: true });
    const lonArbitrary = fc.double({ min: -180, max: 180, noNaN: true });
    fc.assert(
      fc.property(latArbitrary, lonArbitrary, (lat, lon) => {
        const text = formatLatLon({ lat, lon });
        expect(parseCoordinate(text, 'PT')).toEqual(createExpectedDegrees(lat, lon));
      }),
    );
  });
});

describe('grid coordinates', () => {
  it.each([
    'TQ 30000 80000',
    'tq3000080000',
    'TQ 300 800',
    'TQ3080',
    'Grid Ref: TQ 30000 80000',
    'TQ 530000 180000',
    'X (Easting): 530000 Y (Northing): 180000',
    'E 530000.00, N 180000.00',
    'N 180000 E 530000',
    'Easting: 530000 Northing: 180000',
    '530000mE 180000mN',
    '530000 E 180000 N',
    'X=530000 Y=180000',
    '530000,180000',
    '530000,00 180000,00',
    '530 000 180 000',
    '530,000, 180,000',
    '530,000.00 180,000.00',
    '530000,180000,25',
    '530000.00 180000.00 25.30',
    'E 530000 N 180000 H 25.3 m',
    'TQ 30000 80000 25m',
  ])('reads %j in Britain', (text) => {
    expect(parseCoordinate(text, 'GB')).toMatchObject(createExpectedGridPoint(530_000, 180_000));
  });

  it.each([
    ['GB', 'HP 61 16', 461_000, 1_216_000],
    ['GB', 'SV 9149 1131', 91_490, 11_310],
    ['GB', 'E 135,400 N 25,300', 135_400, 25_300],
    ['GB', 'E 291900, N 92,500', 291_900, 92_500],
    ['GB', '291,900 92,500', 291_900, 92_500],
    ['GB', '88,000 7,500', 88_000, 7500],
    ['NL', '92.565 437428', 92_565, 437_428],
    ['PT', 'M -87000.123 P 120.456', -87_000.123, 120.456],
    ['NL', 'X 85.000 Y 446.000', 85_000, 446_000],
    ['LU', '77.000 75.000', 77_000, 75_000],
    ['NO', 'Øst 262000 Nord 6649000', 262_000, 6_649_000],
    ['PL', '486000 637000', 637_000, 486_000],
    ['PL', 'Y 637000, X 486000', 637_000, 486_000],
    ['RO', 'X 326000 Y 587000', 587_000, 326_000],
    ['EE', 'X 6589000 Y 542000', 542_000, 6_589_000],
    ['FI', '6672000 385000', 385_000, 6_672_000],
    ['FI', '385000 6672000', 385_000, 6_672_000],
    ['FR', 'X 652 000,5 Y 6 862 000,5', 652_000.5, 6_862_000.5],
    ['CH', "2'600'000 / 1'200'000", 2_600_000, 1_200_000],
    ['CZ', 'Y 742905.53, X 1043051.94', -742_905.53, -1_043_051.94],
    ['CZ', '-742905.53 -1043051.94', -742_905.53, -1_043_051.94],
    ['CZ', 'X -742905.53 Y -1043051.94', -742_905.53, -1_043_051.94],
    ['PT', 'M -87000 P 120', -87_000, 120],
    ['DE', '32356000 5645000', 356_000, 5_645_000],
    ['LU', '77 000 75 000', 77_000, 75_000],
  ])('follows the convention of %s for %j', (countryCode, text, easting, northing) => {
    expect(parseCoordinate(text, countryCode)).toMatchObject(
      createExpectedGridPoint(easting, northing),
    );
  });

  it('places Polish X 486000, Y 637000 in Warsaw', async () => {
    const converter = await loadGridConverter('PL', 2180, readGridFile);
    const point = converter.convertToWgs84(parseCoordinate('X 486000, Y 637000', 'PL'));
    expect(formatLatLon(point)).toBe('52.222990, 21.006299');
  });

  it('lists every zone that contains the values', () => {
    expect(parseCoordinate('410000 5656000', 'DE').epsgCodes).toEqual([25832, 25833]);
  });

  it('takes the zone from a German easting prefix', () => {
    expect(parseCoordinate('33410000 5656000', 'DE').epsgCodes).toEqual([25833]);
  });

  it('reads back a copied point of every grid', () => {
    for (const point of readCsvRecords('test/fixtures/grids/reference-points.csv')) {
      expect(parseCoordinate(formatGridPoint(point, point.epsg), point.country)).toMatchObject(
        createExpectedGridPoint(point.easting, point.northing),
      );
    }
  });
});

describe('invalid text', () => {
  it.each([
    ['  ', 'empty'],
    ['Brockwell Park', 'unrecognised'],
    ['SE24', 'unrecognised'],
    ['SE24 9BJ', 'unrecognised'],
    ['37380962', 'unrecognised'],
    ['51,507351', 'unrecognised'],
    ['51,5,2', 'unrecognised'],
    ['51.5 -0.12 30 40 50', 'unrecognised'],
    ['51.507351 - 0.127758', 'unrecognised'],
    [`51°30'N 0°07'O`, 'unrecognised'],
    ['12 5 3', 'unrecognised'],
    ['N 12 45', 'unrecognised'],
    ['TQ 430000 180000', 'unrecognised'],
    ['12/3', 'unrecognised'],
    ['E1 6', 'unrecognised'],
    ['https://maps.example/dir/London/Oxford/@51.62,-0.98,10z', 'link-without-position'],
    ['TQ 300 80', 'grid-reference-digits'],
    ['TQ 3000 80', 'grid-reference-digits'],
    ['TI 300 800', 'grid-reference-letters'],
    ['ZZ 300 800', 'grid-reference-letters'],
    ['95.123, 10.456', 'latitude-out-of-range'],
    ['51.5, 181', 'longitude-out-of-range'],
    [`51°61'N 0°07'W`, 'minutes-out-of-range'],
    ['51.5N 0.12N', 'conflicting-directions'],
    ['-51.5N 0.12W', 'conflicting-directions'],
    ['E 530000 E 180000', 'conflicting-directions'],
    ['800000, 180000', 'outside-grid'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseCoordinate(text, 'GB')).toEqual({ kind: 'invalid', reason });
  });

  it('returns finite values or a reason for arbitrary text', () => {
    const unit = fc.constantFrom(...`0123456789 .,;:-°'"NSEWXYTQ`);
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit, maxLength: 30 }),
    );
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom(...COUNTRY_CODES), (text, countryCode) => {
        const { reason, lat, lon, easting, northing } = parseCoordinate(text, countryCode);
        return Boolean(reason) || Number.isFinite(lat + lon) || Number.isFinite(easting + northing);
      }),
      { numRuns: 2000 },
    );
  });
});
