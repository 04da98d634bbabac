import fc from 'fast-check';
import { expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { getIdentifierExample } from '@/domain/parcel/parcel-identifiers';
import { startCadastreServers } from '../../support/functions/cadastre-servers';
import { requestParcelAtPoint, requestParcelById } from '../../support/functions/parcel-requests';

const EXPECTED_CODES = [
  'invalid-request',
  'region-not-covered',
  'id-search-unsupported',
  'parcel-id-not-found',
  'source-unavailable',
];

const createPoints = (south, north, west, east) =>
  fc.record({
    lat: fc.integer({ min: south, max: north }),
    lon: fc.integer({ min: west, max: east }),
  });
const points = fc.oneof(createPoints(-90, 90, -180, 180), createPoints(36, 70, -10, 30));

it('answers a tap at any point with a typed error when every source fails', async () => {
  const { server } = await startCadastreServers();

  await fc.assert(
    fc.asyncProperty(points, async (point) => {
      const { error } = await requestParcelAtPoint(server.createClient(), point);

      expect(EXPECTED_CODES).toContain(error.code);
    }),
    { examples: [[{ lat: 90, lon: 180 }]] },
  );
});

it('answers any ID and lookup point with a typed error when every source fails', async () => {
  const { server } = await startCadastreServers();
  const references = fc.constantFrom(...COUNTRY_CODES).chain((countryCode) =>
    fc.record({
      countryCode: fc.constant(countryCode),
      inspireId: fc.oneof(
        fc.constant(getIdentifierExample(countryCode)),
        fc.string({ unit: 'binary' }),
      ),
      lookupPoint: fc.option(points, { nil: undefined, freq: 2 }),
    }),
  );

  await fc.assert(
    fc.asyncProperty(references, async (reference) => {
      const { error } = await requestParcelById(server.createClient(), reference);

      expect(EXPECTED_CODES).toContain(error.code);
    }),
    {
      numRuns: 200,
      examples: [[{ countryCode: 'GB', inspireId: '1', lookupPoint: { lat: 90, lon: 0 } }]],
    },
  );
});
