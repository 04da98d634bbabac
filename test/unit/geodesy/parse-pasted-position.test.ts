import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { parseCoordinate } from '@/domain/geodesy/parse-coordinate';

function createExpectedDegrees(lat, lon, decimalCount = 6) {
  return {
    kind: 'wgs84',
    lat: expect.closeTo(lat, decimalCount),
    lon: expect.closeTo(lon, decimalCount),
  };
}

describe('map links', () => {
  it.each([
    'https://www.openstreetmap.org/#map=17/50.0875/14.4213',
    'https://www.openstreetmap.org/?mlon=14.4213&mlat=50.0875#map=15/50.1/14.5',
    'https://www.openstreetmap.org/directions?route=50.2%2C14.1%3B50.0875%2C14.4213#map=9/50.1/14.2',
    'https://www.bing.com/maps?cp=50.0875%7E14.4213&lvl=16.0',
    'https://www.bing.com/maps?cp=50.1~14.5&sp=point.50.0875_14.4213_Gate',
    'https://www.bing.com/maps?cp=50.1~14.5&rtp=pos.50.2_14.1_Office~pos.50.0875_14.4213_Gate',
    'https://maps.apple.com/?ll=50.0875,14.4213&q=Dropped%20Pin',
    'https://maps.apple.com/?saddr=50.2,14.1&daddr=50.0875,14.4213',
    'https://maps.apple.com/frame?center=50.0875%2C14.4213&span=0.01%2C0.02',
    'https://mapy.cz/zakladni?x=14.4213&y=50.0875&z=17',
    'https://mapy.com/en/letecka?source=coor&id=14.4213%2C50.0875&x=14.5&y=50.1&z=15',
    'https://mapy.com/fnc/v1/showmap?center=14.4213,50.0875&zoom=16',
    'https://www.google.com/maps/dir/?api=1&origin=50.2,14.1&destination=50.0875%2C14.4213',
    'https://www.google.com/maps/dir//50.0875,14.4213',
    "https://www.google.com/maps/dir/50.2,14.1/'50.0875,+14.4213'/@50.1,14.2,11z",
    'https://www.google.com/maps/dir/50.2,14.1/Gate/@50.1,14.2,11z/data=!4m9!4m8!1m0!1m5!1m1!1s0x1:0x2!2m2!1d14.4213!2d50.0875!3e0',
    `https://www.google.com/maps/place/Gate/data=!3d50.0875!4d14.4213?g_ep=`.padEnd(2000, 'x'),
  ])('reads %j', (link) => {
    expect(parseCoordinate(link, 'GB')).toEqual(createExpectedDegrees(50.0875, 14.4213));
  });

  it.each([
    'https://maps.app.goo.gl/x8Yq2',
    'geo:0.0,0.0?q=Gate',
    'https://www.google.com/maps/dir/Office//@50.1,14.2,11z/data=!4m9!4m8!1m5!1m1!1s0x1:0x2!2m2!1d14.1!2d50.2!1m0!3e0',
  ])('says that %j holds no position', (link) => {
    expect(parseCoordinate(link, 'GB').reason).toBe('link-without-position');
  });
});

describe('Plus Codes', () => {
  it.each(['8FVC9G8F+6W', '8fvc9g8f+6w Zürich', 'https://plus.codes/8FVC9G8F+6W'])(
    'reads %j as the centre of its cell',
    (text) => {
      expect(parseCoordinate(text, 'CH')).toEqual(createExpectedDegrees(47.365562, 8.524812, 5));
    },
  );

  it('asks for the full form of a short code', () => {
    expect(parseCoordinate('9G8F+6W Zürich', 'CH').reason).toBe('short-plus-code');
  });
});

describe('UTM', () => {
  it.each([
    '32U 550251 5802052',
    '32 N 550251.0, 5802052.0',
    '32U 550251mE 5802052mN',
    'UTM Zone 32 E 550251 N 5802052',
    '32U 0550251 5802052 55 m',
  ])('reads %j in any country', (text) => {
    expect(parseCoordinate(text, 'GB')).toEqual(createExpectedDegrees(52.3664, 9.738, 3));
  });

  it('reads S as the latitude band in Spain', () => {
    expect(parseCoordinate('30S 440000 4200000', 'ES')).toEqual(
      createExpectedDegrees(37.945608, -3.682884),
    );
  });

  it('reads S as the hemisphere on Réunion', () => {
    expect(parseCoordinate('40S 340000 7690000', 'FR')).toEqual(
      createExpectedDegrees(-20.883319, 55.461816),
    );
  });

  it.each(['61U 550251 5802052', '32U 550251 580205'])('rejects %j', (text) => {
    expect(parseCoordinate(text, 'DE').reason).toBe('utm-zone');
  });
});

describe('Irish grid references', () => {
  // The expected values are PROJ's, from EPSG:29903 to EPSG:2157.
  it.each([
    ['N 12 45', 611_948, 745_025],
    ['n1245', 611_948, 745_025],
    ['O 15904 34671', 715_830, 734_697],
  ])('converts %j to Irish Transverse Mercator', (text, easting, northing) => {
    expect(parseCoordinate(text, 'IE')).toMatchObject({ kind: 'grid', easting, northing });
  });

  it.each(['N 12 45', 'W 67 72', 'S 012 045', 'O 15 34'])('never reads %j as degrees', (text) => {
    const kinds = COUNTRY_CODES.map((countryCode) => parseCoordinate(text, countryCode).kind);

    expect(kinds).not.toContain('wgs84');
  });

  it('does not take a labelled grid pair for a reference', () => {
    expect(parseCoordinate('E 715830 734697', 'IE')).toMatchObject({ easting: 715_830 });
  });
});
