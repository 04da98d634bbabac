import type { LandDataRequest } from '@/domain/api/land-endpoints';
import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import type { Valuation } from '@/domain/land/land-data';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import { defineWfsLayer } from '../protocols/wfs';
import { fetchText } from '../upstream/fetch-text';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import {
  parseEstonianValue,
  parseLatestOmiSemester,
  parseLowerSaxonyValues,
  parseNorthRhineValues,
  parseOmiZone,
} from './valuation-parsers';

interface ValuationQuery extends Pick<LandDataRequest, 'inspireId'> {
  client: UpstreamClient;
  readGridFile: ReadGridFile;
  /** Inside the parcel. Zonal values are those at this point. */
  point: LatLon;
}

export interface ValuationService extends UpstreamSource {
  id: MapSourceId;
  findValuation(query: ValuationQuery): Promise<Valuation>;
}

const UTM_32_EPSG_CODE = 25832;
const FEATURE_INFO_MARGIN_DEG = 0.0005;
/** One layer for each class of land use. */
const NORTH_RHINE_LAYERS = '2,5,8,11,14,17,20';

function extractFromId(inspireId: string, pattern: RegExp): string {
  const match = pattern.exec(inspireId);
  if (!match) {
    throw new Error(`inspireId does not match pattern=${pattern}`);
  }
  return match[0];
}

export const VALUATION_SERVICES: ValuationService[] = [
  {
    id: 'ee-land-values',
    defaultUrl: 'https://gsavalik.envir.ee/geoserver/kataster/wfs',
    async findValuation({ client, inspireId }) {
      const layer = defineWfsLayer({ typeName: 'kataster:ky_kehtiv', dialect: 'geoserver' });
      const request = layer.createFilterRequest({
        tunnus: extractFromId(inspireId, /\d{5}:\d{3}:\d{4}/),
      });
      return fetchText(client, this, request, parseEstonianValue);
    },
  },
  {
    id: 'de-nw-land-values',
    defaultUrl: 'https://www.wms.nrw.de/boris/wms_nw_brw',
    async findValuation({ client, point: { lat, lon } }) {
      const query = {
        SERVICE: 'WMS',
        VERSION: '1.3.0',
        REQUEST: 'GetFeatureInfo',
        LAYERS: NORTH_RHINE_LAYERS,
        QUERY_LAYERS: NORTH_RHINE_LAYERS,
        CRS: 'CRS:84',
        BBOX: [-FEATURE_INFO_MARGIN_DEG, FEATURE_INFO_MARGIN_DEG]
          .flatMap((marginDeg) => [lon + marginDeg, lat + marginDeg])
          .join(','),
        WIDTH: 101,
        HEIGHT: 101,
        I: 50,
        J: 50,
        FEATURE_COUNT: 10,
        INFO_FORMAT: 'application/geo+json',
      };
      return fetchText(client, this, { query }, parseNorthRhineValues);
    },
  },
  {
    id: 'de-ni-land-values',
    defaultUrl: 'https://opendata.lgln.niedersachsen.de/doorman/noauth/boris_wfs',
    async findValuation({ client, readGridFile, point }) {
      const converter = await loadGridConverter('DE', UTM_32_EPSG_CODE, readGridFile);
      const [easting, northing] = converter.projectPosition(toLonLatPosition(point));
      const layer = defineWfsLayer({
        typeName: 'boris:BR_BodenrichtwertZonal',
        boxEpsgCode: UTM_32_EPSG_CODE,
      });
      const request = layer.createBoxRequest([easting, northing, easting + 1, northing + 1]);
      return fetchText(client, this, request, (body) =>
        parseLowerSaxonyValues(body, [easting, northing]),
      );
    },
  },
  {
    id: 'it-omi-zones',
    defaultUrl: 'https://www1.agenziaentrate.gov.it/servizi/geopoi_omi/zoneomi.php',
    async findValuation({ client, inspireId, point }) {
      const municipalityCode = extractFromId(inspireId, /[A-Z]\d{3}(?=[A-Z_]\d{4})/);
      const semesterRequest = { query: { richiesta: 5 } };
      const semester = await fetchText(client, this, semesterRequest, parseLatestOmiSemester);
      const query = { richiesta: 6, codcom: municipalityCode, semestre: semester };
      return fetchText(client, this, { query }, (body) =>
        parseOmiZone(body, toLonLatPosition(point)),
      );
    },
  },
];
