import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { containsName, preferMatches } from '../search/place-names';
import { formatFrenchQuery, frenchAddresses } from '../search/registers/france';
import type { UpstreamSource } from '../upstream/upstream-source';
import { fetchJson, isSameName, type DeedResolver } from './deed-resolver';

export const FRENCH_SHEETS: UpstreamSource = {
  id: 'fr-ign-sheets',
  defaultUrl: 'https://apicarto.ign.fr/api/cadastre/feuille',
  cacheTtlMs: millisecondsInDay,
};
/** Twelve communes are called Sainte-Colombe. */
const MAX_COMMUNE_COUNT = 15;

function createPropertiesSchema<Properties>(
  schema: z.ZodType<Properties>,
): z.ZodType<Properties[]> {
  return z
    .object({ features: z.array(z.object({ properties: schema })) })
    .transform(({ features }) => features.map(({ properties }) => properties));
}

const communesSchema = createPropertiesSchema(
  z.object({ name: z.string(), citycode: z.string(), context: z.string() }),
);
const sheetsSchema = createPropertiesSchema(
  z.object({
    nom_com: z.string(),
    code_insee: z.string(),
    code_arr: z.string(),
    com_abs: z.string(),
    section: z.string(),
  }),
);

export const frenchDeeds: DeedResolver = {
  numberPattern: /^[\dA-Z]{1,2} \d{1,4}$/,

  async findMunicipalities(name, { client }) {
    const q = formatFrenchQuery(name);
    if (q === null) {
      return [];
    }
    const query = { q, type: 'municipality', limit: MAX_COMMUNE_COUNT };
    const communes = await fetchJson(client, frenchAddresses, { query }, communesSchema);
    return preferMatches(
      communes.filter((commune) => containsName(commune.name, name)),
      (commune) => isSameName(commune.name, name),
    ).map((commune) => {
      const [departmentCode, department] = commune.context.split(', ');
      return {
        name: commune.name,
        region: `${department} (${departmentCode})`,
        key: commune.citycode,
      };
    });
  },

  // Roads are in no parcel, but every point is on a map sheet.
  async findMunicipalityAtPoint({ lat, lon }, { client }) {
    const query = { geom: JSON.stringify({ type: 'Point', coordinates: [lon, lat] }) };
    const [sheet] = await fetchJson(client, FRENCH_SHEETS, { query }, sheetsSchema);
    return sheet && { name: sheet.nom_com, key: sheet.code_insee };
  },

  // A section repeats in each arrondissement and each absorbed commune, which its sheets list.
  async findParcels({ key }, { section, number }, { client, findParcelsById }) {
    const query = { code_insee: key, section: section.padStart(2, '0') };
    const sheets = await fetchJson(client, FRENCH_SHEETS, { query }, sheetsSchema);
    return findParcelsById(
      sheets
        .filter((sheet) => sheet.code_insee === key && sheet.section === query.section)
        .map(({ code_arr, com_abs }) => {
          const commune = code_arr === '000' ? key : key.slice(0, 2) + code_arr;
          return commune + com_abs + query.section + number.padStart(4, '0');
        }),
    );
  },
};
