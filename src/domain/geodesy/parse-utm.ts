import proj4 from 'proj4';
import type { LatLon } from '../geometry/geometry-types';
import { toLatLon } from '../geometry/positions';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';

/** Captures: zone, band or hemisphere letter, easting, northing. */
const UTM_POSITION = new RegExp(
  String.raw`^(?:utm:? ?)?(?:zone:? ?)?(\d\d?) ?([f-hj-np-x])?[,;:]? ` +
    String.raw`(?:e[:=]? ?)?0?(\d{6}(?:[.,]\d{1,4})?)(?: ?m)?(?: ?e)?(?: ?[,;/] ?| )` +
    String.raw`(?:n[:=]? ?)?(\d{6,7}(?:[.,]\d{1,4})?)(?: ?m)?(?: ?n)?$`,
);
const ZONE_COUNT = 60;
/** From 80° S. The last band is half as high again. */
const BAND_LETTERS = 'cdefghjklmnpqrstuvwx';
const BAND_HEIGHT_DEG = 8;
const FIRST_BAND_CENTER_DEG = -76;
/** Read as the southern hemisphere, these northings would be in the Southern Ocean. */
const MAX_BAND_S_NORTHING_M = 4_500_000;

/**
 * Reads lower-case text such as `32u 550251 5802052`. `n` and `s` are latitude bands, and are also
 * written for the hemisphere. Returns null when `text` does not have that form.
 */
export function parseUtm(text: string): LatLon | InvalidCoordinate | null {
  const match = UTM_POSITION.exec(text);
  // A bare number before a grid pair is more often the name of a point.
  if (!match || (match[2] === undefined && /^\d/.test(text))) {
    return null;
  }
  const [, zoneText, letter = 'n', ...valueTexts] = match;
  const zone = Number(zoneText);
  if (zone < 1 || zone > ZONE_COUNT) {
    return rejectCoordinate('utm-zone');
  }
  const [easting, northing] = valueTexts.map((valueText) => Number(valueText.replace(',', '.')));
  const isSouth = letter === 's' ? northing > MAX_BAND_S_NORTHING_M : letter < 'n';
  const projection = proj4(`+proj=utm +zone=${zone} +ellps=GRS80${isSouth ? ' +south' : ''}`);
  const point = toLatLon(projection.inverse([easting, northing]));

  const bandCenterDeg = FIRST_BAND_CENTER_DEG + BAND_LETTERS.indexOf(letter) * BAND_HEIGHT_DEG;
  const isInBand = 'ns'.includes(letter) || Math.abs(point.lat - bandCenterDeg) <= BAND_HEIGHT_DEG;
  return isInBand ? point : rejectCoordinate('utm-zone');
}
