import type { FeatureProperties } from '@/domain/formats/feature';
import type { ConstraintKind } from '@/domain/land/planning-constraints';
import {
  appendDetail,
  definePlanningSource,
  type PlanningService,
  type PlanningSource,
} from './planning-source';

const ZONING_SERVICE: PlanningService = {
  id: 'fr-zoning',
  countryCode: 'FR',
  defaultUrl: 'https://apicarto.ign.fr/api/gpu',
  checkPoint: { lat: 43.911, lon: 5.2 },
};

const CROP_SERVICE: PlanningService = {
  id: 'fr-crops',
  countryCode: 'FR',
  defaultUrl: 'https://apicarto.ign.fr/api/rpg/v2',
  checkPoint: { lat: 48.153, lon: 1.748 },
};

/** The last year that the service accepts. */
const CROP_YEAR = 2024;

/** The sectors of a carte communale, by `typesect`. */
const SECTOR_NAMES: Partial<Record<string, string>> = {
  '01': 'Secteur ouvert à la construction',
  '02': 'Secteur réservé aux activités',
  '03': 'Constructions non autorisées',
};

/** By `code_group`. */
// prettier-ignore
const CROP_GROUP_NAMES: Partial<Record<string, string>> = {
  1: 'Blé tendre', 2: 'Maïs grain et ensilage', 3: 'Orge', 4: 'Autres céréales', 5: 'Colza',
  6: 'Tournesol', 7: 'Autres oléagineux', 8: 'Protéagineux', 9: 'Plantes à fibres', 11: 'Gel',
  14: 'Riz', 15: 'Légumineuses à grains', 16: 'Fourrage', 17: 'Estives et landes',
  18: 'Prairies permanentes', 19: 'Prairies temporaires', 20: 'Vergers', 21: 'Vignes',
  22: 'Fruits à coque', 23: 'Oliviers', 24: 'Autres cultures industrielles', 25: 'Légumes ou fleurs',
  26: 'Canne à sucre', 28: 'Divers',
};

/** `readName` returns undefined for a feature that is not a constraint. */
function defineZoningLayer(
  layerName: string,
  kind: ConstraintKind,
  readName: (properties: FeatureProperties) => string | undefined,
): PlanningSource {
  return definePlanningSource({
    ...ZONING_SERVICE,
    kinds: [kind],
    // The portal holds only the documents that each authority has uploaded.
    partialKinds: [kind],
    createRequest: ({ area }) => ({ path: `/${layerName}`, query: { geom: JSON.stringify(area) } }),
    readFeature(properties) {
      const name = readName(properties);
      return name === undefined ? null : { kind, name };
    },
  });
}

export const frenchPlanningSources = [
  defineZoningLayer(
    'zone-urba',
    'zoning',
    ({ typezone, libelle = typezone, libelong }) =>
      typezone &&
      (libelong?.startsWith(`${libelle} `) ? libelong : appendDetail(libelong, libelle)),
  ),
  defineZoningLayer(
    'secteur-cc',
    'zoning',
    ({ typesect, libelle = typesect }) => typesect && appendDetail(SECTOR_NAMES[typesect], libelle),
  ),
  defineZoningLayer('municipality', 'zoning', (properties) =>
    properties.is_rnu === 'true' ? "Règlement national d'urbanisme (RNU)" : undefined,
  ),
  defineZoningLayer('assiette-sup-s', 'public-easement', ({ nomsuplitt, suptype }) =>
    appendDetail(nomsuplitt, suptype?.toUpperCase()),
  ),
  definePlanningSource({
    ...CROP_SERVICE,
    kinds: ['declared-crop'],
    createRequest: ({ area }) => ({ query: { annee: CROP_YEAR, geom: JSON.stringify(area) } }),
    readFeature: ({ code_cultu: cropCode, code_group: groupCode = '' }) =>
      cropCode
        ? {
            kind: 'declared-crop',
            name: appendDetail(CROP_GROUP_NAMES[groupCode], `${cropCode}, ${CROP_YEAR}`),
          }
        : null,
  }),
];
