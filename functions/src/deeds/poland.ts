import { ServiceException } from '@/domain/formats/feature';
import { computePolygonsArea } from '@/domain/geometry/planar';
import type { ParcelSummary } from '@/domain/parcel/parcel';
import { polishSource } from '../cadastre/sources/poland';
import { parseExtendedWkt } from '../formats/wkt';
import type { DeedResolver } from './deed-resolver';

/** With the outline, one request gives the area of dozens of matches. */
const RESULT_COLUMNS = 'id,voivodeship,county,commune,region,parcel,geom_wkt';
const NO_MATCH_STATUS = /^-1(?: brak|$)/;
/** Counties write the number of a district (obręb) as `8`, `08` or `0008`. */
const DISTRICT_NUMBER_WIDTHS = [1, 2, 3, 4];

function parseResultLine(line: string): ParcelSummary {
  const [inspireId, , county, commune, district, , wkt] = line.split('|');
  return {
    countryCode: 'PL',
    inspireId,
    locality: [...new Set([district, commune, county])].join(', '),
    areaM2: computePolygonsArea(parseExtendedWkt(wkt).geometry?.coordinates ?? []),
  };
}

/** Unlike the service's other methods, this one starts with the number of matches. */
export function parseParcelList(body: string): ParcelSummary[] {
  const [status, ...lines] = body.trim().split(/\r?\n/);
  if (NO_MATCH_STATUS.test(status)) {
    return [];
  }
  if (!/^\d+$/.test(status)) {
    throw new ServiceException(`status=${status.slice(0, 100)} is not a match count`);
  }
  return lines.map(parseResultLine);
}

/** A municipality's `key` is the text before the parcel number in a query. */
export const polishDeeds: DeedResolver = {
  numberPattern: /^ \d{1,6}(?:\/\d{1,4})?$/,

  async findMunicipalities(name) {
    const spellings = /^\d{1,4}$/.test(name)
      ? DISTRICT_NUMBER_WIDTHS.map((width) => String(Number(name)).padStart(width, '0'))
      : [name];
    return [...new Set(spellings)].map((spelling) => ({ name, key: `${spelling} ` }));
  },

  async findMunicipalityAtPoint(point, { findParcelAtPoint }) {
    const parcel = await findParcelAtPoint(point);
    if (!parcel) {
      return undefined;
    }
    const [commune, district] = parcel.inspireId.split('.');
    return { name: `${parcel.locality ?? commune} ${district}`, key: `${commune}.${district}.` };
  },

  findParcels({ key }, { number }, { client }) {
    const query = { request: 'GetParcelByIdOrNr', id: key + number, result: RESULT_COLUMNS };
    return client.sendRequest(polishSource, { query }, (bytes) =>
      parseParcelList(bytes.toString()),
    );
  },
};
