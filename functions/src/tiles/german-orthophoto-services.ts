import type { MapSourceId } from '@/domain/tiles/map-sources';
import { defineWmsRequest, type RasterService } from '../raster/raster-service';

function defineStateService(
  id: MapSourceId,
  defaultUrl: string,
  layer: string,
  query?: Record<string, string>,
): RasterService & { id: MapSourceId } {
  return { id, defaultUrl, createRequest: defineWmsRequest(layer, query), maxZoom: 19 };
}

export const GERMAN_ORTHOPHOTO_SERVICES = [
  // Bremen and Bremerhaven are separate layers.
  defineStateService(
    'de-hb-orthophoto',
    'https://geodienste.bremen.de/wms_dop_lb',
    'dop10_2025_HB,dop10_2025_BHV',
  ),
  // Some other years are under a closed licence.
  defineStateService(
    'de-hh-orthophoto',
    'https://geodienste.hamburg.de/wms_dop_zeitreihe_belaubt',
    'dop_zeitreihe_belaubt',
    { TIME: '2024' },
  ),
  defineStateService(
    'de-sl-orthophoto',
    'https://geoportal.saarland.de/freewms/truedop',
    'sl_dop20_rgb',
  ),
  defineStateService(
    'de-nw-orthophoto',
    'https://www.wms.nrw.de/geobasis/wms_nw_dop',
    'nw_dop_rgb',
  ),
  defineStateService(
    'de-bw-orthophoto',
    'https://owsproxy.lgl-bw.de/owsproxy/ows/WMS_LGL-BW_ATKIS_DOP_20_C',
    'IMAGES_DOP_20_RGB',
  ),
  defineStateService(
    'de-by-orthophoto',
    'https://geoservices.bayern.de/od/wms/dop/v1/dop20',
    'by_dop20c',
  ),
  defineStateService(
    'de-ni-orthophoto',
    'https://opendata.lgln.niedersachsen.de/doorman/noauth/dop_wms',
    'ni_dop20',
  ),
  defineStateService(
    'de-he-orthophoto',
    'https://www.gds-srv.hessen.de/cgi-bin/lika-services/ogc-free-images.ows',
    'he_dop_rgb',
  ),
  defineStateService(
    'de-rp-orthophoto',
    'https://geo4.service24.rlp.de/wms/rp_dop20.fcgi',
    'rp_dop20',
  ),
  defineStateService(
    'de-sn-orthophoto',
    'https://geodienste.sachsen.de/wms_geosn_dop-rgb/guest',
    'sn_dop_020',
  ),
  defineStateService(
    'de-bb-orthophoto',
    'https://isk.geobasis-bb.de/mapproxy/dop20c/service/wms',
    'bebb_dop20c',
  ),
  defineStateService(
    'de-st-orthophoto',
    'https://www.geodatenportal.sachsen-anhalt.de/wss/service/ST_LVermGeo_DOP_WMS_OpenData/guest',
    'lsa_lvermgeo_dop20_2',
  ),
  defineStateService(
    'de-th-orthophoto',
    'https://www.geoproxy.geoportal-th.de/geoproxy/services/DOP',
    'th_dop',
  ),
  defineStateService(
    'de-sh-orthophoto',
    'https://dienste.gdi-sh.de/WMS_SH_DOP20col_OpenGBD',
    'sh_dop20_rgb',
  ),
  // Last, because its credit stamp makes even an empty image non-uniform.
  defineStateService('de-mv-orthophoto', 'https://www.geodaten-mv.de/dienste/adv_dop', 'mv_dop'),
];
