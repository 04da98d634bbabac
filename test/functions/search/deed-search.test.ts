import { afterAll, beforeAll, expect, test } from 'vitest';
import { classifySearchText } from '@/domain/search/classify-search-text';
import { createDeedRegister } from '../../../functions/src/deeds/deed-register';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { startSourceServer } from '../../support/functions/source-server';
import { startTestServer } from '../../support/functions/test-server';
import { createTestParcel } from '../../support/test-parcels';

const LONDON = { lat: 51.5, lon: -0.1 };
const REQUESTER = { clientKey: 'client' };
const SQUARE_WKT = 'SRID=2180;POLYGON((0 0,10 0,10 10,0 10,0 0))';

let sourceServer;
let server;
let testParcel;

beforeAll(async () => {
  sourceServer = await startSourceServer();
  server = await startTestServer({ environment: sourceServer.environment });
  testParcel = { ...(await createTestParcel()), hasIdLookup: true, locality: 'Village' };
});

afterAll(async () => {
  sourceServer.stop();
  await server.stop();
});

/** The cadastre has every identifier, and `parcelAtCenter` at the map centre. */
function createRegister(parcelAtCenter) {
  const cadastre = {
    findParcelsById: async (_countryCode, inspireId) => [{ ...testParcel, inspireId }],
    findParcelsAtPoint: async () => [{ ...testParcel, ...parcelAtCenter }],
  };
  return createDeedRegister({
    ...server,
    cadastre,
    client: createUpstreamClient(server),
  });
}

function searchDeed(countryCode, text, { mapCenter = LONDON, parcelAtCenter } = {}) {
  const [reading] = classifySearchText(text, countryCode);
  return createRegister(parcelAtCenter).findParcels(
    { ...reading, countryCode, mapCenter },
    REQUESTER,
  );
}

async function listIdentifiers(...searchArguments) {
  return (await searchDeed(...searchArguments)).parcels.map(({ inspireId }) => inspireId);
}

function serveFrenchCommunes(communes, sheets) {
  sourceServer.setHandler(({ sourceId, query }) => {
    const rows =
      sourceId === 'fr-addresses'
        ? communes
        : sheets.map((sheet) => ({
            nom_com: '',
            code_arr: '000',
            com_abs: '000',
            ...query,
            ...sheet,
          }));
    return { body: { features: rows.map((properties) => ({ properties })) } };
  });
}

const SAME_NAMED_COMMUNES = [
  { name: 'Villers', citycode: '42333', context: '42, Loire' },
  { name: 'Villers', citycode: '88507', context: '88, Vosges' },
  { name: 'Villers-Bocage', citycode: '14752', context: '14, Calvados' },
];

test('lists the parcel of each French commune of that name', async () => {
  serveFrenchCommunes(SAME_NAMED_COMMUNES, [{}]);

  expect((await searchDeed('FR', 'Villers section A n° 16')).parcels).toMatchObject([
    { inspireId: '423330000A0016', locality: 'Villers, Loire (42)' },
    { inspireId: '885070000A0016', locality: 'Villers, Vosges (88)' },
  ]);
});

test('selects a French commune by its department', async () => {
  serveFrenchCommunes(SAME_NAMED_COMMUNES, [{}]);

  expect(await listIdentifiers('FR', 'Villers (88) section A n° 16')).toEqual(['885070000A0016']);
});

test('lists a Paris section in each arrondissement', async () => {
  const paris = { name: 'Paris', citycode: '75056', context: '75, Paris' };
  serveFrenchCommunes([paris], [{ code_arr: '105' }, { code_arr: '106' }]);

  expect(await listIdentifiers('FR', 'Paris AD 45')).toEqual(['75105000AD0045', '75106000AD0045']);
});

test('prefers the Dutch municipality of exactly that name', async () => {
  const docs = [
    { kadastrale_gemeentenaam: 'Alphen aan den Rijn', kadastrale_gemeentecode: 'APN01' },
    { kadastrale_gemeentenaam: 'Alphen', kadastrale_gemeentecode: 'ALP00' },
  ];
  sourceServer.setHandler(() => ({ body: { response: { docs } } }));

  expect(await listIdentifiers('NL', 'Alphen sectie N nummer 1411')).toEqual(['ALP00 N 1411']);
});

test('finds a Czech cadastral area that is typed without diacritics', async () => {
  const areas = [
    { kod: 613380, nazev: 'Brušperk' },
    { kod: 600001, nazev: 'Braspark' },
  ];
  sourceServer.setHandler(({ query }) => {
    const rows = query.where === "UPPER(nazev) LIKE 'B___P__K'" ? areas : [];
    return { body: { features: rows.map((attributes) => ({ attributes })) } };
  });

  expect(await listIdentifiers('CZ', 'p.č. st. 12 k.ú. brusperk')).toEqual(['613380-st. 12']);
});

test('sends a quote in a Czech name as text', async () => {
  sourceServer.setHandler(() => ({ body: { features: [] } }));

  await searchDeed('CZ', "p.č. 12 k.ú. O'Hara");

  expect(sourceServer.requests[0].query.where).toBe("nazev='O''Hara'");
});

test('selects a Polish parcel by its commune, with one request', async () => {
  const lines = [
    '2',
    `143307_2.0011.12/3|mazowieckie|powiat węgrowski|Stoczek|Lipki|12/3|${SQUARE_WKT}`,
    `160102_2.0123.12/3|opolskie|powiat brzeski|Skarbimierz|Lipki|12/3|${SQUARE_WKT}`,
  ];
  sourceServer.setHandler(() => ({ body: lines.join('\n') }));

  const { parcels } = await searchDeed('PL', 'działka nr 12/3, obręb Lipki, gmina Stoczek');

  expect(parcels).toMatchObject([{ inspireId: '143307_2.0011.12/3', areaM2: 100 }]);
  expect(sourceServer.requests.map(({ query }) => query.id)).toEqual(['Lipki 12/3']);
});

test('uses the Polish district at the map centre, and names it', async () => {
  sourceServer.setHandler(() => ({ body: '-1 brak wyników' }));

  const { assumedMunicipality } = await searchDeed('PL', 'działka 12/3', {
    mapCenter: { lat: 52.5, lon: 21.9 },
    parcelAtCenter: { inspireId: '143307_2.0011.AR_1.5', locality: 'Stoczek' },
  });

  expect(assumedMunicipality).toBe('Stoczek 0011');
  expect(sourceServer.requests[0].query.id).toBe('143307_2.0011.12/3');
});

test('asks no source when neither the text nor the map gives a municipality', async () => {
  sourceServer.setHandler(() => undefined);

  expect(await searchDeed('FR', 'section ZA n° 16')).toEqual({ parcels: [] });
});

test('reports a Polish firewall page as unavailable', async () => {
  sourceServer.setHandler(() => ({ body: '<html>Request Rejected</html>' }));

  await expect(searchDeed('PL', 'Lipki 12/3')).rejects.toMatchObject({
    code: 'source-unavailable',
  });
});

function serveSpanishResult(result) {
  const muni = [{ nm: 'BAEZA', locat: { cmc: '9' }, loine: { cm: '9' } }];
  const bodies = {
    '': [{ type: 'Municipio', address: 'Baeza', muni: 'Baeza', muniCode: '23009', lat: 0, lng: 0 }],
    '/ObtenerProvincias': {
      consulta_provincieroResult: { provinciero: { prov: [{ cpine: '23', np: 'JAEN' }] } },
    },
    '/ObtenerMunicipios': { consulta_municipieroResult: { municipiero: { muni } } },
    '/Consulta_DNPPP': { consulta_dnpppResult: result },
  };
  sourceServer.setHandler(({ path }) => ({ body: bodies[path] }));
}

const SPANISH_WORDING = 'Baeza polígono 12 parcela 45';
const SPANISH_PROPERTY = { rc: { pc1: '23009A0', pc2: '1200045' } };

test.each([
  [{ bico: { bi: { idbi: SPANISH_PROPERTY } } }, ['23009A01200045']],
  [{ lrcdnp: { rcdnp: [SPANISH_PROPERTY, SPANISH_PROPERTY] } }, ['23009A01200045']],
  [{ lerr: [{ cod: '5', des: 'NO EXISTE NINGÚN INMUEBLE' }] }, []],
])('reads the Catastro result %j', async (result, expectedIdentifiers) => {
  serveSpanishResult(result);

  expect(await listIdentifiers('ES', SPANISH_WORDING)).toEqual(expectedIdentifiers);
});

test('reports any other Catastro error as unavailable', async () => {
  serveSpanishResult({ lerr: [{ cod: '1', des: 'ERROR INTERNO' }] });

  await expect(searchDeed('ES', SPANISH_WORDING)).rejects.toMatchObject({
    code: 'source-unavailable',
  });
});

test('resolves the municipality once for the concurrent searches of a list', async () => {
  serveSpanishResult({ bico: { bi: { idbi: SPANISH_PROPERTY } } });
  const register = createRegister();
  const readings = classifySearchText('Baeza polígono 12 parcelas 1 a 10', 'ES');

  await Promise.all(
    readings.map((reading) =>
      register.findParcels({ ...reading, countryCode: 'ES', mapCenter: LONDON }, REQUESTER),
    ),
  );

  expect(sourceServer.requests.map(({ path }) => path)).toEqual([
    '',
    '/ObtenerProvincias',
    '/ObtenerMunicipios',
    ...Array(10).fill('/Consulta_DNPPP'),
  ]);
});
