import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { formatSqlFilter } from '../protocols/feature-query';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import { fetchJson, isSameName, type DeedResolver, type Municipality } from './deed-resolver';

export const CZECH_CADASTRAL_AREAS: UpstreamSource = {
  id: 'cz-ruian-areas',
  defaultUrl: 'https://ags.cuzk.gov.cz/arcgis/rest/services/RUIAN/MapServer/7/query',
  cacheTtlMs: millisecondsInDay,
};

const responseSchema = z.object({
  features: z.array(z.object({ attributes: z.object({ kod: z.number(), nazev: z.string() }) })),
});

async function queryAreas(client: UpstreamClient, where: string): Promise<Municipality[]> {
  const query = { where, outFields: 'kod,nazev', returnGeometry: false, f: 'json' };
  const { features } = await fetchJson(client, CZECH_CADASTRAL_AREAS, { query }, responseSchema);
  return features.map(({ attributes }) => ({
    name: attributes.nazev,
    key: String(attributes.kod),
  }));
}

/** Keeps only the letters that never have a diacritic in Czech, so it needs no escaping. */
function formatLikePattern(name: string): string {
  return name.toUpperCase().replace(/[^BFGHJKLMPV ]/g, '_');
}

export const czechDeeds: DeedResolver = {
  numberPattern: /^ (?:st\. )?\d{1,5}(?:\/\d{1,4})?$/,

  async findMunicipalities(name, { client }) {
    // The register compares case and diacritics, which people often do not type.
    const exactAreas = await queryAreas(client, formatSqlFilter({ nazev: name }));
    const areas =
      exactAreas.length > 0
        ? exactAreas
        : await queryAreas(client, `UPPER(nazev) LIKE '${formatLikePattern(name)}'`);
    return areas.filter((area) => isSameName(area.name, name));
  },

  async findMunicipalityAtPoint(point, { findParcelAtPoint }) {
    const parcel = await findParcelAtPoint(point);
    const key = parcel?.nationalReference?.split('-')[0];
    return key === undefined ? undefined : { name: parcel?.locality ?? key, key };
  },

  findParcels: ({ key }, { number }, { findParcelsById }) => findParcelsById([`${key}-${number}`]),
};
