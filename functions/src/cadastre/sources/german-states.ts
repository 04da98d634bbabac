import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import type { CadastreSourceId } from '@/domain/parcel/source-attributions';

export interface GermanState {
  id: CadastreSourceId;
  /** The first two digits of the state's parcel keys. */
  stateKey: string;
  schema: 'alkis' | 'inspire';
  epsgCode: number;
  defaultUrl: string;
  box: BoundingBox;
  checkPoint: LatLon;
  ignoresPageOffset?: boolean;
}

/** The boxes overlap, and are tried in this order: the two verified services, then by size. */
// prettier-ignore
export const GERMAN_STATES: GermanState[] = [
  {
    id: 'de-nw', stateKey: '05', schema: 'alkis', epsgCode: 25832,
    defaultUrl: 'https://www.wfs.nrw.de/geobasis/wfs_nw_alkis_vereinfacht',
    box: [5.85, 50.31, 9.48, 52.54], checkPoint: { lat: 51.4556, lon: 7.0116 },
  },
  {
    id: 'de-sn', stateKey: '14', schema: 'alkis', epsgCode: 25833,
    defaultUrl: 'https://geodienste.sachsen.de/aaa/public_alkis/vereinf/wfs',
    box: [11.86, 50.16, 15.05, 51.7], checkPoint: { lat: 51.33543, lon: 12.47268 },
  },
  {
    id: 'de-hh', stateKey: '02', schema: 'alkis', epsgCode: 25832,
    defaultUrl: 'https://geodienste.hamburg.de/WFS_HH_ALKIS_vereinfacht',
    box: [9.72, 53.38, 10.34, 53.75], checkPoint: { lat: 53.5503, lon: 9.992 },
  },
  {
    id: 'de-sl', stateKey: '10', schema: 'inspire', epsgCode: 25832,
    defaultUrl: 'https://geoportal.saarland.de/gdi-sl/inspirewfs_Flurstuecke_Grundstuecke_ALKIS',
    box: [6.34, 49.1, 7.42, 49.65], checkPoint: { lat: 49.2354, lon: 6.9965 },
  },
  {
    id: 'de-th', stateKey: '16', schema: 'alkis', epsgCode: 25832,
    defaultUrl: 'https://www.geoproxy.geoportal-th.de/geoproxy/services/adv_alkis_v2_wfs',
    box: [9.86, 50.19, 12.67, 51.66], checkPoint: { lat: 50.9778, lon: 11.0287 },
  },
  {
    id: 'de-sh', stateKey: '01', schema: 'inspire', epsgCode: 25832,
    defaultUrl: 'https://service.gdi-sh.de/SH_INSPIREDOWNLOAD_AI_CP_ALKIS',
    box: [7.85, 53.35, 11.33, 55.07], checkPoint: { lat: 54.3233, lon: 10.1228 },
  },
  {
    id: 'de-rp', stateKey: '07', schema: 'alkis', epsgCode: 25832,
    defaultUrl: 'https://geo5.service24.rlp.de/wfs/alkis_rp.fcgi',
    box: [6.1, 48.95, 8.52, 50.95], checkPoint: { lat: 49.9929, lon: 8.2473 },
  },
  {
    id: 'de-he', stateKey: '06', schema: 'alkis', epsgCode: 25832,
    defaultUrl: 'https://www.gds.hessen.de/wfs2/aaa-suite/cgi-bin/alkis/vereinf/wfs',
    box: [7.76, 49.38, 10.25, 51.67], checkPoint: { lat: 50.1109, lon: 8.6821 },
  },
  {
    id: 'de-st', stateKey: '15', schema: 'inspire', epsgCode: 25832,
    defaultUrl: 'https://geodatenportal.sachsen-anhalt.de/ows_INSPIRE_LVermGeo_ALKIS_CP_WFS',
    box: [10.55, 50.93, 13.2, 53.05], checkPoint: { lat: 52.1205, lon: 11.6276 },
  },
  {
    id: 'de-mv', stateKey: '13', schema: 'alkis', epsgCode: 25833,
    defaultUrl: 'https://www.geodaten-mv.de/dienste/alkis_wfs_einfach',
    box: [10.58, 53.1, 14.43, 54.7], checkPoint: { lat: 53.6288, lon: 11.4148 },
  },
  {
    id: 'de-bb', stateKey: '12', schema: 'inspire', epsgCode: 25833,
    defaultUrl: 'https://inspire.brandenburg.de/services/cp_alkis_wfs',
    box: [11.25, 51.35, 14.78, 53.57], checkPoint: { lat: 52.4009, lon: 13.0591 },
  },
  {
    id: 'de-bw', stateKey: '08', schema: 'inspire', epsgCode: 25832,
    defaultUrl: 'https://owsproxy.lgl-bw.de/owsproxy/wfs/WFS_INSP_BW_Flst_ALKIS',
    box: [7.5, 47.52, 10.51, 49.8], checkPoint: { lat: 48.7758, lon: 9.1829 },
  },
  {
    id: 'de-ni', stateKey: '03', schema: 'alkis', epsgCode: 25832, ignoresPageOffset: true,
    defaultUrl: 'https://opendata.lgln.niedersachsen.de/doorman/noauth/alkis_wfs_einfach',
    box: [6.62, 51.28, 11.61, 53.9], checkPoint: { lat: 52.3759, lon: 9.732 },
  },
];
