import { z } from 'zod';
import { preferMatches } from '../search/place-names';
import { dutchAddresses, getOfficialDutchName } from '../search/registers/netherlands';
import { fetchJson, isSameName, type DeedResolver } from './deed-resolver';

const documentSchema = z.object({
  kadastrale_gemeentenaam: z.string(),
  kadastrale_gemeentecode: z.string(),
});
const responseSchema = z.object({ response: z.object({ docs: z.array(documentSchema) }) });

/** One cadastral municipality can have many codes, so the section and number select the code. */
export const dutchDeeds: DeedResolver = {
  numberPattern: /^[A-Z]{1,2} \d{1,5}$/,

  findMunicipalities: async (name) => [{ name, key: getOfficialDutchName(name) }],

  async findMunicipalityAtPoint(point, { findParcelAtPoint }) {
    const name = (await findParcelAtPoint(point))?.locality;
    return name === undefined ? undefined : { name, key: name };
  },

  async findParcels({ key: name }, { section, number }, { client, findParcelsById }) {
    const query = {
      q: `kadastrale_sectie:"${section}" AND perceelnummer:${number}`,
      fq: ['type:perceel', `kadastrale_gemeentenaam:"${name.replace(/["\\]/g, '\\$&')}"`],
      fl: Object.keys(documentSchema.shape).join(','),
    };
    const { response } = await fetchJson(client, dutchAddresses, { query }, responseSchema);
    // The name is matched by words, so "Alphen" also finds Alphen aan den Rijn.
    const documents = preferMatches(response.docs, (document) =>
      isSameName(document.kadastrale_gemeentenaam, name),
    );
    return findParcelsById(
      documents.map((document) => `${document.kadastrale_gemeentecode} ${section} ${number}`),
    );
  },
};
