import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { frenchDeeds } from '../../../functions/src/deeds/france';
import { parseParcelList } from '../../../functions/src/deeds/poland';
import { spanishDeeds } from '../../../functions/src/deeds/spain';
import { createAddressRegister } from '../../../functions/src/search/address-register';
import { addressSources } from '../../../functions/src/search/address-sources';
import { searchAddresses } from '../../../functions/src/search/search-addresses';
import { readGridFile } from '../../support/grid-files';
import { getReferencePath } from '../../support/reference-data';

function readRecording(relativePath) {
  return readFileSync(getReferencePath(`search-and-constraints/${relativePath}`));
}

/** `getBody(source, request)` returns the bytes, or the JSON value, of a response. */
function createReplayClient(getBody) {
  return {
    async sendRequest(source, request, parseResponse) {
      const body = getBody(source, request);
      return parseResponse(Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body)), 200);
    },
  };
}

function searchRecording(relativePath, text) {
  const client = createReplayClient(() => readRecording(`address/${relativePath}`));
  const query = { text, countryCode: relativePath.slice(0, 2), mapCenter: { lat: 50, lon: 10 } };
  return searchAddresses(createAddressRegister(client, readGridFile), query);
}

describe('address registers', () => {
  test.each([
    ['BE/flanders-location.json', 1],
    ['CH/searchserver-address.json', 1],
    ['EE/gazetteer-adrid.json', 1],
    ['ES/candidates-empty.json', 0],
    ['ES/candidates-portal.json', 6],
    ['ES/candidates-zero-coordinates.json', 0],
    ['FR/search-foreign-name.geojson', 5],
    ['FR/search-housenumber.geojson', 5],
    ['FR/search-street-outranks-town.geojson', 5],
    ['NL/free-amsterdam.json', 10],
    ['NO/sok-ambiguous.json', 7],
    ['NO/sok-empty.json', 0],
    ['PL/uug-address-no-diacritics.json', 15],
    ['PL/uug-address-warsaw.json', 15],
    ['PL/uug-street.json', 1],
    ['SK/register-adries-search.json', 8],
  ])('%s has %i matches', (relativePath, expectedCount) => {
    const source = addressSources.find(({ countryCode }) => relativePath.startsWith(countryCode));

    const matches = source.parseResponse(readRecording(`address/${relativePath}`).toString());

    expect(matches).toHaveLength(expectedCount);
  });

  // prettier-ignore
  test.each([
    ['BE/flanders-location.json', 'Trambergstraat 1, 3520 Zonhoven', 50.99197, 5.3517],
    ['CH/searchserver-address.json', 'Maygutstr. 26, 3084 Wabern, Schweiz', 46.92717, 7.46139],
    ['EE/gazetteer-adrid.json', 'Mustamäe tee 51, Tallinn', 59.42081, 24.698],
    ['ES/candidates-portal.json', 'C/ San Restituto 72A, Madrid', 40.4651, -3.7163],
    ['FR/search-housenumber.geojson', '12 rue de la Paix Paris', 48.86914, 2.3313],
    ['NL/free-amsterdam.json', 'Nieuwezijds Voorburgwal 147, Amsterdam', 52.37316, 4.8909],
    ['NL/free-amsterdam.json', '1012 RJ 147', 52.37316, 4.8909],
    ['NO/sok-ambiguous.json', 'Karl Johans gate 1, Halden', 59.12357, 11.3825],
    ['PL/uug-address-warsaw.json', 'ul. Marszałkowska 1, 00-624 Warszawa', 52.2143, 21.021],
    ['PL/uug-address-no-diacritics.json', 'Warszawa, Marszalkowska 1', 52.2143, 21.021],
    ['SK/register-adries-search.json', 'Pribinova 2, 811 09 Bratislava', 48.14088, 17.11852],
  ])('%s has one exact match for %j', async (relativePath, text, lat, lon) => {
    const addresses = await searchRecording(relativePath, text);

    expect(addresses.filter(({ kind }) => kind === 'address')).toMatchObject([
      { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
    ]);
  });

  test.each([
    ['ES/candidates-portal.json', 'calle san restituto 72 madrid'],
    ['FR/search-housenumber.geojson', '12 rue de la Paix Blois'],
    ['PL/uug-address-warsaw.json', 'Warszawa, Marszałkowska 15'],
  ])('%s has only near misses for %j', async (relativePath, text) => {
    const addresses = await searchRecording(relativePath, text);

    expect(new Set(addresses.map(({ kind }) => kind))).toEqual(new Set(['near-miss']));
  });

  test.each([
    ['ES/candidates-portal.json', 'calle San Restituto 72 C', 'ES.SDGC.CP.9398516VK3799G'],
    ['EE/gazetteer-adrid.json', 'Mustamäe tee 51', '78407:701:6840'],
  ])('%s names the parcel of %j', async (relativePath, text, inspireId) => {
    const [address] = await searchRecording(relativePath, text);

    expect(address).toMatchObject({ kind: 'address', inspireId });
  });

  test('a Polish street is a street, not an address', async () => {
    expect(await searchRecording('PL/uug-street.json', 'Góra Kalwaria, Lipkowska')).toMatchObject([
      { kind: 'street', label: 'Lipkowska, Góra Kalwaria' },
    ]);
  });
});

describe('deed references', () => {
  // No response of the Catastro's directory is recorded, so its lists are written here.
  function createSpanishClient(relativePath, province, municipality) {
    const directory = {
      '/ObtenerProvincias': { consulta_provincieroResult: { provinciero: { prov: [province] } } },
      '/ObtenerMunicipios': {
        consulta_municipieroResult: { municipiero: { muni: [municipality] } },
      },
    };
    return createReplayClient(
      (_source, { path }) => directory[path] ?? readRecording(relativePath),
    );
  }

  test('"St Etienne" is the commune of exactly that name', async () => {
    const client = createReplayClient(() =>
      readRecording('parcel-search/FR/search-municipality.geojson'),
    );

    expect(await frenchDeeds.findMunicipalities('St Etienne', { client })).toEqual([
      { name: 'Saint-Étienne', region: 'Loire (42)', key: '42218' },
    ]);
  });

  test('a French map sheet gives the identifier', async () => {
    const context = {
      client: createReplayClient(() => readRecording('parcel-search/FR/apicarto-feuille.geojson')),
      findParcelsById: async (identifiers) => identifiers,
    };

    expect(
      await frenchDeeds.findParcels({ key: '29042' }, { section: 'FG', number: '7' }, context),
    ).toEqual(['29042000FG0007']);
  });

  test('the Spanish candidates give the statistical code of a municipality', async () => {
    const client = createSpanishClient(
      'address/ES/candidates-zero-coordinates.json',
      { cpine: '29', np: 'MALAGA' },
      { nm: 'ALHAURIN EL GRANDE', locat: { cmc: '0' }, loine: { cm: '8' } },
    );

    expect(await spanishDeeds.findMunicipalities('Alhaurin el Grande', { client })).toMatchObject([
      { name: 'ALHAURIN EL GRANDE' },
    ]);
  });

  test("SIGPAC gives the Catastro's code of the municipality at a point", async () => {
    const client = createSpanishClient(
      'land-use/ES/sigpac-recinfobypoint.json',
      { cpine: '37', np: 'SALAMANCA' },
      { nm: 'MUNICIPIO 70', locat: { cmc: '70' } },
    );

    expect(
      await spanishDeeds.findMunicipalityAtPoint({ lat: 40.9073, lon: -5.5547 }, { client }),
    ).toMatchObject({ name: 'MUNICIPIO 70' });
  });

  test('a Polish result line gives the place and the area', () => {
    const body = readFileSync(getReferencePath('cadastre/PL/uldk-warsaw-2180.txt'), 'utf8');

    const [parcel] = parseParcelList(body);

    expect(parcel.locality).toBe('5-03-09, Warszawa (miasto), powiat Warszawa');
    expect(parcel.areaM2).toBeCloseTo(81337.8, 0);
  });
});
