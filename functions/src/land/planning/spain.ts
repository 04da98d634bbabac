import { z } from 'zod';
import type { FeaturePage } from '@/domain/formats/feature';
import { jsonPropertiesSchema } from '../../formats/json-properties';
import { parseExtendedWkt } from '../../formats/wkt';
import { fetchText } from '../../upstream/fetch-text';
import { appendDetail, definePlanningSource, type PlanningService } from './planning-source';

const SIGPAC_SERVICE: PlanningService = {
  id: 'es-sigpac',
  countryCode: 'ES',
  defaultUrl: 'https://sigpac-hubcloud.es/servicioconsultassigpac/query',
  retryCount: 1,
  checkPoint: { lat: 40.9073, lon: -5.5547 },
};

const PARCEL_CODE_NAMES = ['provincia', 'municipio', 'agregado', 'zona', 'poligono', 'parcela'];

/** By `uso_sigpac`. */
// prettier-ignore
const LAND_USE_NAMES: Partial<Record<string, string>> = {
  AG: 'Agua', CA: 'Viales', CF: 'Cítricos y frutales', CI: 'Cítricos', CO: 'Contorno de olivar',
  CS: 'Cítricos y frutales de cáscara', CV: 'Cítricos y viñedo', ED: 'Edificaciones',
  EP: 'Elemento del paisaje', FF: 'Frutales y frutales de cáscara', FL: 'Frutos secos y olivar',
  FO: 'Forestal', FS: 'Frutos secos', FV: 'Frutos secos y viñedo', FY: 'Frutales', IM: 'Improductivos',
  IS: 'Islas', IV: 'Invernaderos', MT: 'Matorral', OC: 'Olivar y cítricos', OF: 'Olivar y frutal',
  OP: 'Otros cultivos permanentes', OV: 'Olivar', PA: 'Pasto con arbolado', PR: 'Pasto arbustivo',
  PS: 'Pastizal', TA: 'Tierras arables', TH: 'Huerta', VF: 'Viñedo y frutal', VI: 'Viñedo',
  VO: 'Viñedo y olivar', ZC: 'Zona concentrada', ZU: 'Zona urbana', ZV: 'Zona censurada',
};

function parseEnclosures(body: string): FeaturePage {
  const enclosures = z.array(jsonPropertiesSchema).parse(JSON.parse(body));
  const features = enclosures.map((properties) => ({
    properties,
    ...parseExtendedWkt(`SRID=${properties.srid};${properties.wkt}`),
  }));
  return { features, isPartial: false };
}

export const spanishPlanningSource = definePlanningSource({
  ...SIGPAC_SERVICE,
  kinds: ['land-use'],
  // The enclosure at one point gives the codes with which to request all of the parcel's.
  async createRequest({ point }, client) {
    const path = `/recinfobypoint/4326/${point.lon.toFixed(7)}/${point.lat.toFixed(7)}.json`;
    const { features } = await fetchText(client, SIGPAC_SERVICE, { path }, parseEnclosures);
    if (features.length === 0) {
      return null;
    }
    const codes = PARCEL_CODE_NAMES.map((name) => Number(features[0].properties[name]));
    return { path: `/recinfoparc/${codes.join('/')}.json` };
  },
  parsePage: parseEnclosures,
  readFeature: ({ uso_sigpac: useCode = '' }) => ({
    kind: 'land-use',
    name: appendDetail(LAND_USE_NAMES[useCode], useCode),
  }),
});
