import {
  ServiceException,
  type Feature,
  type FeaturePage,
} from '../../../../src/domain/formats/feature';
import { parseGml } from '../../../../src/domain/formats/gml';
import { parseExtendedWkt } from '../../formats/wkt';
import { defineWfsLayer } from '../../protocols/wfs';
import { defineCadastreSource } from '../cadastre-source';

const RESULT_COLUMNS = 'id,voivodeship,county,commune,region,parcel,geom_wkt';
const NO_MATCH_STATUS = '-1 brak wyników';

/** Names the columns as the WFS does, so that one function reads both. */
function parseResultLine(line: string): Feature {
  const columns = line.split('|');
  const geometry = parseExtendedWkt(columns.pop() ?? '');
  return { properties: { ID_DZIALKI: columns[0], NAZWA_GMINY: columns[3] }, ...geometry };
}

/** The ULDK service sends a status line, then one line for each parcel. */
function parseUldkResponse(text: string): FeaturePage {
  const [status, ...lines] = text.split(/\r?\n/);
  if (status.startsWith(NO_MATCH_STATUS)) {
    return { features: [], isPartial: false };
  }
  if (status !== '0' || lines.length === 0) {
    throw new ServiceException(`status=${status.slice(0, 100)}, lineCount=${lines.length}`);
  }
  return { features: lines.map(parseResultLine), isPartial: false };
}

export const polishSource = defineCadastreSource({
  id: 'pl-gugik',
  countryCode: 'PL',
  defaultUrl: 'https://uldk.gugik.gov.pl/',
  checkPoint: { lat: 52.23155, lon: 21.00643 },
  layer: defineWfsLayer({ typeName: 'ms:dzialki', boxEpsgCode: 2180 }),
  layerSource: {
    id: 'pl-gugik-wfs',
    defaultUrl: 'https://mapy.geoportal.gov.pl/wss/service/PZGIK/EGIB/WFS/UslugaZbiorcza',
  },
  createPointRequest: ({ lat, lon }) => ({
    query: { request: 'GetParcelByXY', xy: `${lon},${lat},4326`, result: RESULT_COLUMNS },
  }),
  createIdRequest: (id) => ({ query: { request: 'GetParcelById', id, result: RESULT_COLUMNS } }),
  parsePage(body) {
    const text = body.trim();
    return text.startsWith('<') ? parseGml(text) : parseUldkResponse(text);
  },
  readAttributes: (properties) => ({
    inspireId: properties.ID_DZIALKI,
    locality: properties.NAZWA_GMINY,
  }),
});
