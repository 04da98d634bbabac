import type { CountryCode } from '../country/country-code';
import { CC_BY, DL_DE_BY, DL_DE_ZERO, OGL, type Credit } from '../licences';

export interface SourceAttribution extends Omit<Credit, 'notice'> {
  sourceId: string;
  countryCode: CountryCode;
  /** Mandatory wherever the source's parcels are shown or exported. */
  notices: string[];
}

type AttributionRow = [
  countryCode: CountryCode,
  name: string,
  licence: string | null,
  terms?: { licenceUrl?: string; notices: string[] },
];

const LAND_REGISTRY_TERMS = {
  licenceUrl: 'https://use-land-property-data.service.gov.uk/datasets/inspire/#conditions',
  notices: [
    'This information is subject to Crown copyright and database rights [year] and is reproduced with the permission of HM Land Registry.',
    'The polygons (including the associated geometry, namely x, y co-ordinates) are subject to Crown copyright and database rights [year] Ordnance Survey 100026316.',
  ],
};

const SCOTTISH_TERMS = {
  notices: [
    '© Crown copyright. Reproduced with the permission of Registers of Scotland. Contains OS data © Crown copyright and database right [year].',
  ],
};

const ATTRIBUTION_ROWS = {
  'be-finance': ['BE', 'FPS Finance', null],
  'ch-geodienste': ['CH', 'geodienste.ch, Amtliche Vermessung der Kantone', null],
  'ch-swisstopo': ['CH', 'swisstopo, Amtliche Vermessung der Kantone', null],
  'cz-cuzk': ['CZ', 'ČÚZK', CC_BY],
  'cz-ruian': ['CZ', 'ČÚZK, RÚIAN', CC_BY],
  'de-bb': ['DE', 'GeoBasis-DE/LGB', DL_DE_BY],
  'de-be': ['DE', 'Geoportal Berlin', DL_DE_ZERO],
  'de-bw': ['DE', 'LGL Baden-Württemberg', null],
  'de-hb': ['DE', 'Landesamt GeoInformation Bremen', CC_BY],
  'de-he': ['DE', 'HVBG Hessen', null],
  'de-hh': ['DE', 'LGV Hamburg', DL_DE_BY],
  'de-mv': ['DE', 'GeoBasis-DE/M-V', null],
  'de-ni': ['DE', 'LGLN Niedersachsen', CC_BY],
  'de-nw': ['DE', 'Geobasis NRW', DL_DE_ZERO],
  'de-rp': ['DE', 'GeoBasis-DE/LVermGeoRP', null],
  'de-sh': ['DE', 'GeoBasis-DE/LVermGeo SH', null],
  'de-sl': ['DE', 'LVGL Saarland', null],
  'de-sn': ['DE', 'GeoSN', null],
  'de-st': ['DE', 'GeoBasis-DE/LVermGeo ST', null],
  'de-th': ['DE', 'GDI-Th', null],
  'ee-land-board': ['EE', 'Maa- ja Ruumiamet', null],
  'es-catastro': ['ES', 'Dirección General del Catastro', null],
  'es-catastro-canarias': ['ES', 'Dirección General del Catastro, Canarias', null],
  'fi-nls': ['FI', 'Maanmittauslaitos', CC_BY],
  'fr-ign': ['FR', 'IGN, DGFiP', 'Licence Ouverte 2.0'],
  'gb-hmlr': ['GB', 'HM Land Registry', OGL, LAND_REGISTRY_TERMS],
  'gb-planning-data': ['GB', 'HM Land Registry, planning.data.gov.uk', OGL, LAND_REGISTRY_TERMS],
  'gb-ros': ['GB', 'Registers of Scotland', OGL, SCOTTISH_TERMS],
  'hr-dgu': ['HR', 'Državna geodetska uprava', null],
  'ie-tailte': ['IE', 'Tailte Éireann', null],
  'it-entrate': ['IT', 'Agenzia delle Entrate', CC_BY],
  'lt-registru-centras': ['LT', 'Registrų centras', null],
  'lu-act': ['LU', 'Administration du cadastre et de la topographie', 'CC0'],
  'lv-vzd': ['LV', 'Valsts zemes dienests', CC_BY],
  'nl-kadaster': ['NL', 'Kadaster, PDOK', CC_BY],
  'no-kartverket': ['NO', 'Kartverket', null],
  'no-kartverket-points': ['NO', 'Kartverket, Eiendom-API', null],
  'pl-gugik': ['PL', 'GUGiK', null],
  'pl-gugik-wfs': ['PL', 'GUGiK, EGiB', null],
  'pt-dgt': ['PT', 'Direção-Geral do Território', CC_BY],
  'ro-ancpi': ['RO', 'ANCPI', null],
  'si-gurs': ['SI', 'GURS', CC_BY],
  'sk-register-c': ['SK', 'ÚGKK SR, register C', CC_BY],
  'sk-register-e': ['SK', 'ÚGKK SR, register E', CC_BY],
} satisfies Record<string, AttributionRow>;

export type CadastreSourceId = keyof typeof ATTRIBUTION_ROWS;

/** Every cadastre source, ordered by country. The notices carry the year of `timeMs`. */
export function listSourceAttributions(timeMs: number): SourceAttribution[] {
  const year = String(new Date(timeMs).getUTCFullYear());
  return Object.entries<AttributionRow>(ATTRIBUTION_ROWS).map(
    ([sourceId, [countryCode, name, licence, terms]]) => ({
      sourceId,
      countryCode,
      name,
      licence,
      licenceUrl: terms?.licenceUrl,
      notices: terms?.notices.map((notice) => notice.replace('[year]', year)) ?? [],
    }),
  );
}

/** Takes a `Parcel`. Returns null for a source that was added after this version of the app. */
export function getSourceAttribution(parcel: {
  sourceId: string;
  fetchedAt: number;
}): SourceAttribution | null {
  const attributions = listSourceAttributions(parcel.fetchedAt);
  return attributions.find(({ sourceId }) => sourceId === parcel.sourceId) ?? null;
}
