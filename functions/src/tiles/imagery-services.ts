import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { UpstreamRequest } from '../upstream/upstream-client';
import { GERMAN_ORTHOPHOTO_SERVICES } from './german-orthophoto-services';
import {
  defineExportRequest,
  defineWmsRequest,
  defineWmtsRequest,
  defineXyzRequest,
  TRANSPARENT_WMS_QUERY,
  type RasterService,
} from '../raster/raster-service';

export interface ImageryService extends RasterService {
  id: MapSourceId;
  /** Replaces the zoom from which orthophotos are used. */
  minZoom?: number;
  /** The service is used only when its URL is configured, with the key in the query. */
  needsApiKey?: boolean;
  /** Packs use the next source, because they could rarely be completed from this one. */
  isOnlineOnly?: boolean;
}

export const SENTINEL_SERVICE: ImageryService = {
  id: 'sentinel-2',
  defaultUrl: 'https://wmts.terrascope.be/',
  createRequest: defineWmtsRequest('esa-worldcover-s2rgbnir-10m-2021-v2_tcc', 'EPSG:3857', {
    FORMAT: 'image/png',
    TIME: '2021-01-01',
  }),
  maxZoom: 14,
  retryCount: 1,
};

export const ENGLISH_LIDAR_SERVICE: ImageryService = {
  id: 'gb-eng-lidar',
  defaultUrl:
    'https://environment.data.gov.uk/geoservices/datasets/9ba4d5ac-d596-445a-9056-dae3ddec0178/wms',
  createRequest: defineWmsRequest('Lidar_Composite_Hillshade_LZ_DSM_1m', {
    ...TRANSPARENT_WMS_QUERY,
    WIDTH: 1024,
    HEIGHT: 1024,
  }),
  maxZoom: 17,
  metatileLevelCount: 2,
};

const ARCGIS_TILE_REQUEST = defineXyzRequest('/tile/{z}/{y}/{x}');

/** This service sends sporadic 404s for existing tiles, so a 404 is a failure that is retried. */
function createPolishRequest(tile: Tile): UpstreamRequest {
  const query = { TILEMATRIX: `EPSG:3857:${tile.z}` };
  return { ...defineWmtsRequest('ORTOFOTOMAPA', 'EPSG:3857', query)(tile), acceptedStatuses: [] };
}

/** A tile on a border takes each pixel from the first of these services that has it. */
export const ORTHOPHOTO_SERVICES: ImageryService[] = [
  {
    id: 'be-vlg-orthophoto',
    defaultUrl: 'https://geo.api.vlaanderen.be/OMWRGBMRVL/wmts',
    createRequest: defineWmtsRequest('omwrgbmrvl', 'GoogleMapsVL', {
      STYLE: '',
      FORMAT: 'image/png',
    }),
    maxZoom: 20,
  },
  {
    id: 'be-wal-orthophoto',
    defaultUrl:
      'https://geoservices.wallonie.be/arcgis/rest/services/IMAGERIE/ORTHO_LAST/MapServer',
    createRequest: defineExportRequest(),
    maxZoom: 20,
  },
  {
    id: 'ch-orthophoto',
    defaultUrl: 'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.swissimage/default/current/3857',
    createRequest: defineXyzRequest('/{z}/{x}/{y}.jpeg'),
    maxZoom: 19,
  },
  {
    id: 'cz-orthophoto',
    defaultUrl: 'https://ags.cuzk.gov.cz/arcgis1/rest/services/ORTOFOTO_WM/MapServer',
    createRequest: ARCGIS_TILE_REQUEST,
    maxZoom: 20,
  },
  ...GERMAN_ORTHOPHOTO_SERVICES,
  {
    id: 'ee-orthophoto',
    defaultUrl: 'https://tiles.maaamet.ee/tm/tms/1.0.0/foto@GMC',
    createRequest: defineXyzRequest('/{z}/{x}/{-y}.jpg', {
      ASUTUS: 'MERESTONE',
      KESKKOND: 'LIVE',
      IS: 'MERESTONE',
    }),
    maxZoom: 18,
  },
  {
    id: 'es-orthophoto',
    defaultUrl: 'https://www.ign.es/wmts/pnoa-ma',
    createRequest: defineWmtsRequest('OI.OrthoimageCoverage', 'GoogleMapsCompatible'),
    maxZoom: 19,
  },
  {
    id: 'fi-orthophoto',
    defaultUrl: 'https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0',
    createRequest: defineXyzRequest('/ortokuva/default/WGS84_Pseudo-Mercator/{z}/{y}/{x}.jpg'),
    maxZoom: 18,
    needsApiKey: true,
  },
  {
    id: 'hr-orthophoto',
    defaultUrl: 'https://geoportal.dgu.hr/services/inspire/orthophoto_2023_2024/wms',
    createRequest: defineWmsRequest('OI.OrthoimageCoverage'),
    maxZoom: 19,
  },
  // Each region was flown in one of these years; the other years answer with a blank tile.
  ...([2022, 2023, 2024] as const).map((year): ImageryService => ({
    id: `it-${year}-orthophoto`,
    defaultUrl: `https://geoportale.agea.gov.it/image/rest/services/AgEA/Ortofoto_AgEA_${year}/ImageServer`,
    createRequest: ARCGIS_TILE_REQUEST,
    maxZoom: 18,
  })),
  {
    id: 'lt-orthophoto',
    defaultUrl:
      'https://www.geoportal.lt/arcgis/rest/services/NZT/ORT10LT_Web_Mercator_102100/MapServer',
    createRequest: defineExportRequest(),
    maxZoom: 18,
  },
  {
    id: 'lu-orthophoto',
    defaultUrl: 'https://wmts.geoportail.lu/opendata/wmts/ortho_latest/GLOBAL_WEBMERCATOR_4_V3',
    createRequest: defineXyzRequest('/{z}/{x}/{y}.jpeg'),
    maxZoom: 20,
  },
  {
    id: 'nl-orthophoto',
    defaultUrl: 'https://service.pdok.nl/hwh/luchtfotorgb/wmts/v1_0/Actueel_orthoHR/EPSG:3857',
    createRequest: defineXyzRequest('/{z}/{x}/{y}.jpeg'),
    maxZoom: 21,
  },
  {
    id: 'pl-orthophoto',
    defaultUrl: 'https://mapy.geoportal.gov.pl/wss/service/PZGIK/ORTO/WMTS/StandardResolution',
    createRequest: createPolishRequest,
    maxZoom: 19,
    retryCount: 2,
  },
  {
    id: 'pt-orthophoto',
    defaultUrl: 'https://cartografia.dgterritorio.gov.pt/wms/ortos2025',
    createRequest: defineWmsRequest('Ortos2025-RGB', { FORMAT: 'image/png' }),
    maxZoom: 20,
    minZoom: 14,
  },
  {
    id: 'ro-orthophoto',
    defaultUrl: 'https://inspire.geomil.ro/network/rest/services/INSPIRE/OI_View/MapServer',
    isOnlineOnly: true,
    createRequest: defineExportRequest(),
    maxZoom: 18,
  },
  {
    id: 'si-orthophoto',
    defaultUrl: 'https://ipi.eprostor.gov.si/wms-si-gurs-dts/wms',
    createRequest: defineWmsRequest('SI.GURS.ZPDZ:DOF025_3857'),
    maxZoom: 19,
  },
  {
    id: 'sk-orthophoto',
    defaultUrl: 'https://zbgis.skgeodesy.sk/zbgis/rest/services/Ortofoto/MapServer',
    createRequest: ARCGIS_TILE_REQUEST,
    maxZoom: 19,
  },
  {
    id: 'fr-orthophoto',
    defaultUrl: 'https://data.geopf.fr/wmts',
    createRequest: defineWmtsRequest('ORTHOIMAGERY.ORTHOPHOTOS', 'PM', { STYLE: 'normal' }),
    maxZoom: 19,
  },
];
