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
      defineOverlay(
        { id: 'gb-eng-rivers', defaultUrl: `${DEFRA_URL}/statutory-main-river-map/wms` },
        'water',
        defineWmsRequest('Statutory_Main_River_Map', TRANSPARENT_WMS_QUERY),
      ),
    ],
  },
  'flood-zones': {
    zoneServices: [ENGLISH_FLOOD_SERVICE, WELSH_FLOOD_SERVICE],
    rasterServices: [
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
      defineOverlay(
        { id: 'eu-flood', defaultUrl: 'https://ows.globalfloods.eu/glofas-ows/ows.py' },
        'higherFloodRisk',
        defineWmsRequest('FloodHazard100y', TRANSPARENT_WMS_QUERY),
        13,
      ),
    ],
  },
  'protected-areas': {
    zoneServices: [SCOTTISH_SSSI_SERVICE],
    rasterServices: [
      defineOverlay(
        ENGLISH_SSSI_SERVICE,
        'protectedArea',
        defineWmsRequest(
          'Sites_of_Special_Scientific_Interest_England',
          TRANSPARENT_WMS_QUERY,
          '/wms',
        ),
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
