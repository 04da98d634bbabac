import type { Region } from '@/domain/tiles/regions';
import {
  defineWmsRequest,
  defineWmtsRequest,
  defineXyzRequest,
  TRANSPARENT_WMS_QUERY,
  type RasterService,
  type TileRequestBuilder,
} from '../raster/raster-service';

export interface OutlineService extends RasterService {
  region: Region;
  minZoom: number;
}

function defineOutlineWmsRequest(layer: string, style = ''): TileRequestBuilder {
  return defineWmsRequest(layer, { ...TRANSPARENT_WMS_QUERY, STYLES: style });
}

/** The function draws the outlines of every other region from its cadastre. */
export const OUTLINE_SERVICES: OutlineService[] = [
  {
    id: 'cz-outlines',
    region: 'CZ',
    defaultUrl: 'https://services.cuzk.gov.cz/wmts/local-km-wmts-google/rest/WMTS',
    createRequest: defineXyzRequest('/Yellow/KN/{z}/{y}/{x}'),
    minZoom: 17,
    maxZoom: 19,
  },
  // The publisher asks for one image per view, and blocks addresses that request many.
  {
    id: 'es-outlines',
    region: 'ES',
    defaultUrl: 'https://ovc.catastro.meh.es/cartografia/INSPIRE/spadgcwms.aspx',
    createRequest: defineWmsRequest('CP.CadastralParcel', {
      ...TRANSPARENT_WMS_QUERY,
      STYLES: 'CP.CadastralParcel.BoundariesOnly',
      WIDTH: 1024,
      HEIGHT: 1024,
    }),
    minZoom: 16,
    maxZoom: 19,
    metatileLevelCount: 2,
  },
  {
    id: 'fr-outlines',
    region: 'FR',
    defaultUrl: 'https://data.geopf.fr/wmts',
    createRequest: defineWmtsRequest('CADASTRALPARCELS.PARCELLAIRE_EXPRESS', 'PM_0_19', {
      STYLE: 'PCI vecteur',
      FORMAT: 'image/png',
    }),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'gb-sct-outlines',
    region: 'GB-SCT',
    defaultUrl: 'https://ros-inspire.themapcloud.com/maps/wms',
    createRequest: defineOutlineWmsRequest('CP.CadastralParcel'),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'hr-outlines',
    region: 'HR',
    defaultUrl: 'https://api.uredjenazemlja.hr/services/inspire/cp_wms/wms',
    createRequest: defineOutlineWmsRequest('CP.CadastralParcel', 'CP.CadastralParcel.Default'),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'nl-outlines',
    region: 'NL',
    defaultUrl: 'https://service.pdok.nl/kadaster/brk-kadastralekaart/wmts/v5_0',
    createRequest: defineXyzRequest('/Kadastralekaart/EPSG:3857/{z}/{x}/{y}.png'),
    minZoom: 17,
    maxZoom: 19,
  },
  {
    id: 'no-outlines',
    region: 'NO',
    defaultUrl: 'https://wms.geonorge.no/skwms1/wms.matrikkelkart',
    createRequest: defineOutlineWmsRequest('eiendomsgrense', 'default'),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'pl-outlines',
    region: 'PL',
    defaultUrl: 'https://integracja01.gugik.gov.pl/cgi-bin/KrajowaIntegracjaEwidencjiGruntow',
    createRequest: defineOutlineWmsRequest('dzialki', 'default'),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'si-outlines',
    region: 'SI',
    defaultUrl: 'https://ipi.eprostor.gov.si/wms-si-gurs-kn/wms',
    createRequest: defineOutlineWmsRequest('SI.GURS.KN:PARCELE'),
    minZoom: 16,
    maxZoom: 19,
  },
  {
    id: 'sk-outlines',
    region: 'SK',
    defaultUrl: 'https://kataster.skgeodesy.sk/eskn/services/NR/kn_wms_norm/MapServer/WmsServer',
    createRequest: defineOutlineWmsRequest('5'),
    minZoom: 16,
    maxZoom: 19,
  },
];
