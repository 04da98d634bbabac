import {
  ServiceException,
  type Feature,
  type FeaturePage,
  type FeatureProperties,
} from '../../../../src/domain/formats/feature';
import { parseGml } from '../../../../src/domain/formats/gml';
import { parseExtendedWkt } from '../../formats/wkt';
import { defineWfsLayer } from '../../protocols/wfs';
import type { ParcelAttributes } from '../cadastre';
import { defineCadastreSource } from '../cadastre-source';

const CHECK_POINT = { lat: 52.23155, lon: 21.00643 };
const layer = defineWfsLayer({ typeName: 'ms:dzialki', boxEpsgCode: 2180 });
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

function readAttributes(properties: FeatureProperties): Partial<ParcelAttributes> {
  return { inspireId: properties.ID_DZIALKI, locality: properties.NAZWA_GMINY };
}

/** The same parcels from the register's WFS, which still answers when ULDK blocks us. */
export const polishFallbackSource = defineCadastreSource({
  id: 'pl-gugik-wfs',
  countryCode: 'PL',
  defaultUrl: 'https://mapy.geoportal.gov.pl/wss/service/PZGIK/EGIB/WFS/UslugaZbiorcza',
  checkPoint: CHECK_POINT,
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ ID_DZIALKI: identifier }),
  readAttributes,
});

export const polishSource = defineCadastreSource({
  id: 'pl-gugik',
  countryCode: 'PL',
  defaultUrl: 'https://uldk.gugik.gov.pl/',
  // During a block, the service redirects to a page that imitates a successful answer.
  refusesRedirects: true,
  checkPoint: CHECK_POINT,
  layer,
  layerSource: polishFallbackSource,
  createPointRequest: ({ lat, lon }) => ({
    query: { request: 'GetParcelByXY', xy: `${lon},${lat},4326`, result: RESULT_COLUMNS },
  }),
  createIdRequest: (id) => ({ query: { request: 'GetParcelById', id, result: RESULT_COLUMNS } }),
  parsePage(body) {
    const text = body.trim();
    return text.startsWith('<') ? parseGml(text) : parseUldkResponse(text);
  },
  readAttributes,
});
