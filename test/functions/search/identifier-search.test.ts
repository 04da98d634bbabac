import { expect, test } from 'vitest';
import { searchParcelsEndpoint } from '@/domain/api/parcel-endpoints';
import { startCadastreServers } from '../../support/functions/cadastre-servers';

const SQUARE_WKT =
  'SRID=2180;POLYGON((475000 481000,475010 481000,475010 481010,475000 481010,475000 481000))';

test('a Polish identifier without its map sheet lists the parcel of each sheet', async () => {
  const expectedIds = ['300901_1.0001.AR_1.47/2', '300901_1.0001.AR_2.47/2'];
  const lines = expectedIds.map((id) => `${id}|wielkopolskie|kolski|Koło|Koło|47/2|${SQUARE_WKT}`);
  const { client } = await startCadastreServers(() => ({ body: ['0', ...lines].join('\n') }));

  const { body } = await client.callEndpoint(searchParcelsEndpoint, {
    countryCode: 'PL',
    text: '300901_1.0001.47/2',
  });

  expect(body.parcels.map(({ inspireId }) => inspireId)).toEqual(expectedIds);
});
