import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { OverlayStyleId } from '@/domain/tiles/overlay-styles';
import {
  BRITISH_WOODLAND_SERVICE,
  DEFRA_URL,
  DESIGNATION_LAYER_ID,
  DESIGNATION_SERVICE,
  ENGLISH_FLOOD_SERVICE,
  ENGLISH_SSSI_SERVICE,
  NATURA_LAYER_IDS,
  NATURA_SERVICE,
  SCOTTISH_FLOOD_SERVICE,
  SCOTTISH_SSSI_SERVICE,
  SEPA_LAYER_IDS,
  WELSH_FLOOD_SERVICE,
  WELSH_SSSI_SERVICE,
  type ZoneService,
} from '../land/zone-services';
import { formatSqlFilter } from '../protocols/feature-query';
import type { UpstreamSource } from '../upstream/upstream-source';
import {
  defineExportRequest,
  defineWmsRequest,
  TRANSPARENT_WMS_QUERY,
  type RasterService,
  type TileRequestBuilder,
} from '../raster/raster-service';

/** A service that draws the theme itself. Its image is repainted in one style. */
export interface RasterOverlayService extends RasterService {
  id: MapSourceId;
  styleId: OverlayStyleId;
  /** `#RRGGBB`. What the service draws in this colour is not part of the theme. */
  ignoredColor?: string;
}

export interface OverlayServices {
  /** In painting order. */
  rasterServices: RasterOverlayService[];
  /** Drawn by the function, from the same polygons that land data measures. */
  zoneServices: ZoneService[];
}

const EEA_IMAGE_URL = 'https://image.discomap.eea.europa.eu/arcgis';
/** Lakes, river polygons, and the river lines of each Strahler order. */
const EU_HYDRO_LAYER_IDS = [2, 19, 5, 6, 7, 8, 9, 10, 11, 12, 13];

function defineOverlay(
  source: UpstreamSource & { id: MapSourceId },
  styleId: OverlayStyleId,
  createRequest: TileRequestBuilder,
  maxZoom = 16,
): RasterOverlayService {
  return { ...source, styleId, createRequest, maxZoom };
}

/** Defra allows about 15 requests a minute, so one image covers 16 × 16 tiles: a view or more. */
function defineDefraOverlay(
  source: UpstreamSource & { id: MapSourceId },
  styleId: OverlayStyleId,
  layer: string,
  filterQuery?: Record<string, string>,
): RasterOverlayService {
  const query = { ...TRANSPARENT_WMS_QUERY, WIDTH: 2048, HEIGHT: 2048, ...filterQuery };
  return {
    ...defineOverlay(source, styleId, defineWmsRequest(layer, query, '/wms'), 17),
    metatileLevelCount: 4,
  };
}

function defineEnglishFloodOverlay(styleId: OverlayStyleId, zone: string): RasterOverlayService {
  return defineDefraOverlay(ENGLISH_FLOOD_SERVICE, styleId, 'Flood_Zones_2_3_Rivers_and_Sea', {
    CQL_FILTER: formatSqlFilter({ flood_zone: zone }),
  });
}

/** From the WMS, because one polygon of the WFS can have several MB. */
function defineWelshFloodOverlay(styleId: OverlayStyleId, risk: string): RasterOverlayService {
  const query = {
    ...TRANSPARENT_WMS_QUERY,
    WIDTH: 1024,
    HEIGHT: 1024,
    CQL_FILTER: formatSqlFilter({ risk }),
  };
  const createRequest = defineWmsRequest('inspire-nrw:NRW_FLOODZONE_RIVERS_SEAS_MERGED', query);
  return { ...defineOverlay(WELSH_FLOOD_SERVICE, styleId, createRequest), metatileLevelCount: 2 };
}

export const OVERLAY_SERVICES = {
  forests: {
    zoneServices: [BRITISH_WOODLAND_SERVICE],
    rasterServices: [
      defineOverlay(
        {
          id: 'eu-tree-cover',
          defaultUrl: `${EEA_IMAGE_URL}/services/GioLandPublic/HRL_TreeCoverDensity_2018/ImageServer/WMSServer`,
        },
        'woodland',
        defineWmsRequest('HRL_TreeCoverDensity_2018:TCD_MosaicSymbology', TRANSPARENT_WMS_QUERY),
        15,
      ),
    ],
  },
  water: {
    zoneServices: [],
    rasterServices: [
      defineOverlay(
        {
          id: 'eu-hydro',
          defaultUrl: `${EEA_IMAGE_URL}/rest/services/EUHydro/EUHydro_RiverNetworkDatabase/MapServer`,
        },
        'water',
        defineExportRequest(EU_HYDRO_LAYER_IDS),
      ),
      defineDefraOverlay(
        { id: 'gb-eng-rivers', defaultUrl: `${DEFRA_URL}/statutory-main-river-map` },
        'water',
        'Statutory_Main_River_Map',
      ),
    ],
  },
  'flood-zones': {
    zoneServices: [],
    rasterServices: [
      defineEnglishFloodOverlay('lowerFloodRisk', 'FZ2'),
      defineEnglishFloodOverlay('higherFloodRisk', 'FZ3'),
      defineWelshFloodOverlay('lowerFloodRisk', 'Flood Zone 2'),
      defineWelshFloodOverlay('higherFloodRisk', 'Flood Zone 3'),
      defineOverlay(
        SCOTTISH_FLOOD_SERVICE,
        'lowerFloodRisk',
        defineExportRequest(SEPA_LAYER_IDS['flood-low']),
      ),
      defineOverlay(
        SCOTTISH_FLOOD_SERVICE,
        'higherFloodRisk',
        defineExportRequest([...SEPA_LAYER_IDS['flood-high'], ...SEPA_LAYER_IDS['flood-medium']]),
      ),
      {
        ...defineOverlay(
          { id: 'eu-flood', defaultUrl: 'https://ows.globalfloods.eu/glofas-ows/ows.py' },
          'higherFloodRisk',
          defineWmsRequest('FloodHazard100y', TRANSPARENT_WMS_QUERY),
          13,
        ),
        // Lakes and river channels.
        ignoredColor: '#3338FF',
      },
    ],
  },
  'protected-areas': {
    zoneServices: [SCOTTISH_SSSI_SERVICE],
    rasterServices: [
      defineDefraOverlay(
        ENGLISH_SSSI_SERVICE,
        'protectedArea',
        'Sites_of_Special_Scientific_Interest_England',
      ),
      defineOverlay(
        WELSH_SSSI_SERVICE,
        'protectedArea',
        defineWmsRequest('inspire-nrw:NRW_SSSI', TRANSPARENT_WMS_QUERY),
      ),
      defineOverlay(NATURA_SERVICE, 'protectedArea', defineExportRequest(NATURA_LAYER_IDS)),
      defineOverlay(
        DESIGNATION_SERVICE,
        'protectedArea',
        defineExportRequest([DESIGNATION_LAYER_ID]),
      ),
    ],
  },
} satisfies Record<string, OverlayServices>;
