import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import {
  listMunicipalityNames,
  spanishAddresses,
  spanishCandidatesSchema,
} from '../search/registers/spain';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import { fetchJson, isSameName, type DeedResolver, type Municipality } from './deed-resolver';

export const CATASTRO_DIRECTORY: UpstreamSource = {
  id: 'es-catastro-directory',
  defaultUrl: 'https://ovc.catastro.meh.es/OVCServWeb/OVCWcfCallejero/COVCCallejero.svc/json',
  cacheTtlMs: millisecondsInDay,
};
const SIGPAC_POINTS: UpstreamSource = {
  id: 'es-sigpac-municipalities',
  defaultUrl: 'https://sigpac-hubcloud.es/servicioconsultassigpac/query/recinfobypoint/4326',
  retryCount: 1,
};
/** The candidates also include streets and villages of that name. */
const MAX_CANDIDATE_COUNT = 20;

/** The statistics institute and the Catastro number a municipality differently. */
type MunicipalityCode = { provinceCode: number } & ({ ineCode: number } | { catastroCode: number });

const provincesSchema = z.object({
  consulta_provincieroResult: z.object({
    provinciero: z.object({ prov: z.array(z.object({ cpine: z.string(), np: z.string() })) }),
  }),
});
const municipalitySchema = z.object({
  nm: z.string(),
  locat: z.object({ cmc: z.string() }),
  loine: z.object({ cm: z.string() }).optional(),
});
const municipalitiesSchema = z.object({
  consulta_municipieroResult: z.object({
    municipiero: z.object({ muni: z.array(municipalitySchema) }),
  }),
});
const propertySchema = z.object({ rc: z.object({ pc1: z.string(), pc2: z.string() }) });
/** One property, several, or the error that means none. Any other error fails the schema. */
const propertiesSchema = z.object({
  consulta_dnpppResult: z.union([
    z
      .object({ bico: z.object({ bi: z.object({ idbi: propertySchema }) }) })
      .transform(({ bico }) => [bico.bi.idbi]),
    z
      .object({ lrcdnp: z.object({ rcdnp: z.array(propertySchema) }) })
      .transform(({ lrcdnp }) => lrcdnp.rcdnp),
    z
      .object({ lerr: z.array(z.object({ des: z.string().regex(/NO EXISTE|NO HAY/) })) })
      .transform(() => []),
  ]),
});
const enclosuresSchema = z.array(z.object({ provincia: z.number(), municipio: z.number() }));

/** The Catastro finds a parcel only by its own spelling of the province, which is the `key`. */
async function findByCode(client: UpstreamClient, code: MunicipalityCode): Promise<Municipality[]> {
  const provinces = await fetchJson(
    client,
    CATASTRO_DIRECTORY,
    { path: '/ObtenerProvincias' },
    provincesSchema,
  );
  const province = provinces.consulta_provincieroResult.provinciero.prov.find(
    ({ cpine }) => Number(cpine) === code.provinceCode,
  )?.np;
  if (province === undefined) {
    return [];
  }
  const municipalities = await fetchJson(
    client,
    CATASTRO_DIRECTORY,
    { path: '/ObtenerMunicipios', query: { Provincia: province, Municipio: '' } },
    municipalitiesSchema,
  );
  return municipalities.consulta_municipieroResult.municipiero.muni
    .filter(({ locat, loine }) =>
      'ineCode' in code
        ? Number(loine?.cm) === code.ineCode
        : Number(locat.cmc) === code.catastroCode,
    )
    .map(({ nm }) => ({ name: nm, region: province, key: province }));
}

export const spanishDeeds: DeedResolver = {
  numberPattern: /^\d{1,3} \d{1,5}$/,

  async findMunicipalities(name, { client }) {
    const query = { q: name, limit: MAX_CANDIDATE_COUNT };
    const candidates = await fetchJson(
      client,
      spanishAddresses,
      { query },
      spanishCandidatesSchema,
    );
    const ineCodes = candidates
      .filter((candidate) =>
        listMunicipalityNames(candidate).some((spelling) => isSameName(spelling, name)),
      )
      .flatMap(({ muniCode }) => muniCode ?? []);
    const municipalityLists = await Promise.all(
      [...new Set(ineCodes)].map((ineCode) =>
        findByCode(client, {
          provinceCode: Number(ineCode.slice(0, 2)),
          ineCode: Number(ineCode.slice(2)),
        }),
      ),
    );
    return municipalityLists.flat();
  },

  // An urban reference does not name its municipality, and SIGPAC spends no Catastro request.
  async findMunicipalityAtPoint({ lat, lon }, { client }) {
    const path = `/${lon.toFixed(5)}/${lat.toFixed(5)}.json`;
    const [enclosure] = await fetchJson(client, SIGPAC_POINTS, { path }, enclosuresSchema);
    if (!enclosure) {
      return undefined;
    }
    const code = { provinceCode: enclosure.provincia, catastroCode: enclosure.municipio };
    return (await findByCode(client, code))[0];
  },

  async findParcels({ name, key }, { section, number }, { client, findParcelsById }) {
    const query = { Provincia: key, Municipio: name, Poligono: section, Parcela: number };
    const { consulta_dnpppResult: properties } = await fetchJson(
      client,
      CATASTRO_DIRECTORY,
      { path: '/Consulta_DNPPP', query },
      propertiesSchema,
    );
    return findParcelsById(properties.map(({ rc }) => rc.pc1 + rc.pc2));
  },
};
