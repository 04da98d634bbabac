import { COUNTRY_CODES } from '../country/country-code';
import { CC_BY, DL_DE_BY, DL_DE_ZERO, OGL, type Credit } from '../licences';
import { hasCommonRegion, type Region } from './regions';

export type MapTopic =
  | 'imagery'
  | 'forests'
  | 'water'
  | 'flood-zones'
  | 'protected-areas'
  | 'elevation'
  | 'land-values'
  | 'planning';

export interface MapSource extends Credit {
  topic: MapTopic;
  regions: readonly Region[];
  /** A model too coarse for statements about a parcel. */
  isCoarse?: boolean;
}

const OUTSIDE_BRITAIN = COUNTRY_CODES.filter((code) => code !== 'GB');
const EU_MEMBERS = OUTSIDE_BRITAIN.filter((code) => code !== 'CH' && code !== 'NO');

function defineSource(
  topic: MapTopic,
  regions: readonly Region[],
  name: string,
  licence: string | null,
  options?: Pick<MapSource, 'licenceUrl' | 'notice' | 'isCoarse'>,
): MapSource {
  return { topic, regions, name, licence, ...options };
}

function defineOrthophoto(region: Region, name: string, licence: string | null): MapSource {
  return defineSource('imagery', [region], name, licence);
}

/** The coverage and credit of every source besides the cadastres. The functions hold the URLs. */
export const MAP_SOURCES = {
  'be-vlg-orthophoto': defineOrthophoto(
    'BE-VLG',
    'Digitaal Vlaanderen',
    'Modellicentie gratis hergebruik',
  ),
  'be-wal-orthophoto': defineOrthophoto('BE-WAL', 'SPW', CC_BY),
  'ch-orthophoto': defineOrthophoto('CH', 'swisstopo', 'swisstopo OGD'),
  'cz-orthophoto': defineOrthophoto('CZ', 'ČÚZK', CC_BY),
  'de-bb-orthophoto': defineOrthophoto('DE-BB', 'GeoBasis-DE/LGB, Geoportal Berlin', DL_DE_BY),
  'de-bw-orthophoto': defineOrthophoto('DE-BW', 'LGL, www.lgl-bw.de', DL_DE_BY),
  'de-by-orthophoto': defineOrthophoto('DE-BY', 'Bayerische Vermessungsverwaltung', CC_BY),
  'de-hb-orthophoto': defineOrthophoto('DE-HB', 'Landesamt GeoInformation Bremen', CC_BY),
  'de-he-orthophoto': defineOrthophoto('DE-HE', 'HVBG Hessen', DL_DE_ZERO),
  'de-hh-orthophoto': defineOrthophoto('DE-HH', 'FHH, LGV', DL_DE_BY),
  'de-mv-orthophoto': defineOrthophoto('DE-MV', 'GeoBasis-DE/M-V', CC_BY),
  'de-ni-orthophoto': defineOrthophoto('DE-NI', 'GeoBasis-DE/LGLN', CC_BY),
  'de-nw-orthophoto': defineOrthophoto('DE-NW', 'Geobasis NRW', DL_DE_ZERO),
  'de-rp-orthophoto': defineOrthophoto('DE-RP', 'GeoBasis-DE/LVermGeoRP', DL_DE_BY),
  'de-sh-orthophoto': defineOrthophoto('DE-SH', 'GeoBasis-DE/LVermGeo SH', CC_BY),
  'de-sl-orthophoto': defineOrthophoto('DE-SL', 'GeoBasis DE/LVGL-SL', DL_DE_BY),
  'de-sn-orthophoto': defineOrthophoto('DE-SN', 'GeoSN', DL_DE_BY),
  'de-st-orthophoto': defineOrthophoto('DE-ST', 'GeoBasis-DE/LVermGeo ST', DL_DE_BY),
  'de-th-orthophoto': defineOrthophoto('DE-TH', 'GDI-Th', DL_DE_BY),
  'ee-orthophoto': defineOrthophoto('EE', 'Maa- ja Ruumiamet', null),
  'es-orthophoto': defineOrthophoto('ES', 'PNOA IGN, scne.es', CC_BY),
  'fi-orthophoto': defineOrthophoto('FI', 'Maanmittauslaitos', CC_BY),
  'fr-orthophoto': defineOrthophoto('FR', 'IGN', 'Licence Ouverte 2.0'),
  'hr-orthophoto': defineOrthophoto('HR', 'Državna geodetska uprava', 'Otvorena dozvola'),
  'it-2022-orthophoto': defineOrthophoto('IT', 'AGEA', CC_BY),
  'it-2023-orthophoto': defineOrthophoto('IT', 'AGEA', CC_BY),
  'it-2024-orthophoto': defineOrthophoto('IT', 'AGEA', CC_BY),
  'lt-orthophoto': defineOrthophoto('LT', 'NŽT', CC_BY),
  'lu-orthophoto': defineOrthophoto('LU', 'Administration du cadastre et de la topographie', 'CC0'),
  'nl-orthophoto': defineOrthophoto('NL', 'Beeldmateriaal.nl', CC_BY),
  'pl-orthophoto': defineOrthophoto('PL', 'GUGiK', null),
  'pt-orthophoto': defineOrthophoto('PT', 'Direção-Geral do Território', CC_BY),
  'ro-orthophoto': defineOrthophoto('RO', 'AIGA / MApN', CC_BY),
  'si-orthophoto': defineOrthophoto('SI', 'Geodetska uprava Republike Slovenije', CC_BY),
  'sk-orthophoto': defineOrthophoto('SK', 'GKÚ, NLC', CC_BY),
  'sentinel-2': defineSource('imagery', ['world'], 'ESA WorldCover', CC_BY, {
    notice:
      '© ESA WorldCover project 2021 / Contains modified Copernicus Sentinel data (2021) processed by ESA WorldCover consortium',
  }),
  'gb-eng-lidar': defineSource('imagery', ['GB-ENG'], 'Environment Agency', OGL),

  'gb-woodland': defineSource(
    'forests',
    ['GB-ENG', 'GB-SCT', 'GB-WLS'],
    'Forestry Commission',
    OGL,
  ),
  'eu-tree-cover': defineSource(
    'forests',
    OUTSIDE_BRITAIN,
    'Copernicus',
    'Copernicus data policy',
    {
      notice: '© European Union, Copernicus Land Monitoring Service (EEA)',
    },
  ),

  'gb-eng-rivers': defineSource('water', ['GB-ENG'], 'Environment Agency', OGL),
  'eu-hydro': defineSource('water', COUNTRY_CODES, 'Copernicus', 'Copernicus data policy', {
    notice: '© European Union, Copernicus Land Monitoring Service (EEA)',
  }),

  'gb-eng-flood': defineSource('flood-zones', ['GB-ENG'], 'Environment Agency', OGL),
  'gb-wls-flood': defineSource('flood-zones', ['GB-WLS'], 'Natural Resources Wales', null),
  'gb-sct-flood': defineSource('flood-zones', ['GB-SCT'], 'SEPA', OGL),
  'eu-flood': defineSource('flood-zones', OUTSIDE_BRITAIN, 'Copernicus GloFAS', null, {
    isCoarse: true,
  }),

  'gb-eng-sssi': defineSource('protected-areas', ['GB-ENG'], 'Natural England', OGL),
  'gb-wls-sssi': defineSource('protected-areas', ['GB-WLS'], 'Natural Resources Wales', null),
  'gb-sct-sssi': defineSource('protected-areas', ['GB-SCT'], 'NatureScot', null),
  'eu-natura': defineSource('protected-areas', EU_MEMBERS, 'EEA Natura 2000', 'EEA re-use policy'),
  'eu-designations': defineSource('protected-areas', OUTSIDE_BRITAIN, 'EEA NatDA', null),

  mapterhorn: defineSource('elevation', ['world'], 'Mapterhorn', null, {
    licenceUrl: 'https://mapterhorn.com/attribution',
  }),
  'terrain-tiles': defineSource('elevation', ['world'], 'Terrain Tiles', null, {
    licenceUrl: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
    notice:
      'Copernicus EU-DEM (European Union); SRTM and GMTED2010 (USGS); ETOPO1 (NOAA); © Environment Agency 2015; © offene Daten Österreichs; © Kartverket; ArcticDEM',
  }),

  'ee-land-values': defineSource('land-values', ['EE'], 'Maa- ja Ruumiamet', null),
  'de-nw-land-values': defineSource('land-values', ['DE-NW'], 'BORIS NRW', DL_DE_ZERO),
  'de-ni-land-values': defineSource(
    'land-values',
    ['DE-NI'],
    'BORIS Niedersachsen, LGLN',
    DL_DE_BY,
  ),
  'it-omi-zones': defineSource('land-values', ['IT'], 'Agenzia delle Entrate – OMI', CC_BY),

  'gb-eng-planning': defineSource('planning', ['GB-ENG'], 'planning.data.gov.uk', OGL),
  'gb-wls-planning': defineSource('planning', ['GB-WLS'], 'DataMapWales', OGL, {
    notice: 'Cadw, Natural Resources Wales, Welsh Government',
  }),
  'gb-sct-heritage': defineSource('planning', ['GB-SCT'], 'Historic Environment Scotland', OGL, {
    notice: 'Contains OS data © Crown copyright and database right.',
  }),
  'gb-sct-parks': defineSource('planning', ['GB-SCT'], 'Scottish Government', null),
  'fr-zoning': defineSource('planning', ['FR'], "Géoportail de l'urbanisme", null),
  'fr-crops': defineSource('planning', ['FR'], 'IGN, ASP (RPG)', 'Licence Ouverte 2.0'),
  'es-sigpac': defineSource('planning', ['ES'], 'Fondo Español de Garantía Agraria O.A.', CC_BY, {
    notice: 'Fuente de los datos: FONDO ESPAÑOL DE GARANTÍA AGRARIA O.A.',
  }),
};
export type MapSourceId = keyof typeof MAP_SOURCES;
export const MAP_SOURCE_IDS = Object.keys(MAP_SOURCES) as MapSourceId[];

export function isSourceInRegions(sourceId: MapSourceId, regions: readonly Region[]): boolean {
  return hasCommonRegion(MAP_SOURCES[sourceId].regions, regions);
}
