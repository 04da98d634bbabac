import { describe, expect, it } from 'vitest';
import { LIMITS } from '@/domain/limits';
import { createCircleRing, createGeoJson, createSquareRing } from '../../support/cadastre-fixtures';
import { startCadastreServers } from '../../support/functions/cadastre-servers';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestRemainingViews,
} from '../../support/functions/parcel-requests';
import { SOURCE_FAULTS } from '../../support/functions/source-server';

const POINT = { lat: 47.0005, lon: 2.0005 };
const REFERENCE = { countryCode: 'FR', inspireId: '36001000AB0001' };

function createFrenchReply(ring = createSquareRing([2, 47], 0.001), idu = REFERENCE.inspireId) {
  return { body: createGeoJson([[{ idu }, ring]]) };
}

describe.each(SOURCE_FAULTS)('a source with the fault "%s"', (fault) => {
  it('is reported as unavailable and costs no view', async () => {
    const environment = fault === 'slow' ? { SOURCE_TIMEOUT_MS: '100' } : {};
    const { client } = await startCadastreServers(() => ({ fault }), environment);

    const { error } = await requestParcelAtPoint(client, POINT);

    expect(error.code).toBe('source-unavailable');
    expect(await requestRemainingViews(client, 'FR')).toBe(LIMITS.freeViewsPerDay);
  });
});

describe('a failing source', () => {
  it('does not delay another source while its own requests are stalled', async () => {
    const latvianBody = createGeoJson([
      [{ code: '01000010001' }, createSquareRing([24, 57], 0.001)],
    ]);
    let endStall;
    const stall = new Promise((resolve) => (endStall = resolve));
    const { client } = await startCadastreServers(({ sourceId }) =>
      sourceId === 'lv-vzd' ? { body: latvianBody } : stall,
    );
    const stalledLookups = Array.from({ length: 6 }, (_, index) =>
      requestParcelAtPoint(client, { lat: 47, lon: 2 + index / 100 }),
    );

    const { parcel } = await Promise.race([
      ...stalledLookups,
      requestParcelAtPoint(client, { lat: 57.0005, lon: 24.0005 }),
    ]);

    expect(parcel.inspireId).toBe('01000010001');
    endStall();
    await Promise.all(stalledLookups);
  });

  it('is asked again after it has sent a wrong body', async () => {
    const { client, sources } = await startCadastreServers(() => ({ fault: 'wrong' }));
    await requestParcelAtPoint(client, POINT);

    sources.setHandler(() => createFrenchReply());

    expect((await requestParcelAtPoint(client, POINT)).parcel).toMatchObject(REFERENCE);
  });

  it('still gives the parcel when only the neighbour query fails', async () => {
    const { client } = await startCadastreServers(({ query }) =>
      query.geom ? { fault: 'error' } : createFrenchReply(),
    );

    const { parcel } = await requestParcelById(client, REFERENCE);

    expect(parcel).toMatchObject({ ...REFERENCE, neighbourStatus: 'unavailable' });
  });

  it('is not believed when it ignores the ID filter', async () => {
    const { client } = await startCadastreServers(() =>
      createFrenchReply(undefined, '36001000ZZ0099'),
    );

    expect((await requestParcelById(client, REFERENCE)).error.code).toBe('parcel-id-not-found');
  });

  it('is not believed when it swaps the axes', async () => {
    const { client } = await startCadastreServers(() =>
      createFrenchReply(createSquareRing([47, 2], 0.001)),
    );

    expect((await requestParcelById(client, REFERENCE)).error.code).toBe('source-unavailable');
  });
});

describe('the vertex limit', () => {
  async function requestCircle(vertexCount) {
    const reply = createFrenchReply(createCircleRing([2, 47], 0.02, vertexCount));
    const { client } = await startCadastreServers(({ query }) =>
      query.geom ? { body: createGeoJson([]) } : reply,
    );
    return requestParcelById(client, REFERENCE);
  }

  it('admits a parcel of 40,000 vertices', async () => {
    expect((await requestCircle(40_000)).parcel.inspireId).toBe(REFERENCE.inspireId);
  });

  it.each([40_001, 200_000])(
    'refuses a parcel of %i vertices and names the limit',
    async (vertexCount) => {
      expect((await requestCircle(vertexCount)).error).toMatchObject({
        code: 'parcel-too-large',
        details: { limit: 40_000 },
      });
    },
  );
});

describe('requests to a source', () => {
  it('are sent once for 20 concurrent lookups of one parcel', async () => {
    const { server, sources } = await startCadastreServers(() => ({
      ...createFrenchReply(),
      delayMs: 100,
    }));

    const bodies = await Promise.all(
      Array.from({ length: 20 }, () => requestParcelById(server.createClient(), REFERENCE)),
    );

    expect(bodies.filter(({ parcel }) => parcel)).toHaveLength(20);
    expect(sources.requests.map(({ query }) => (query.geom ? 'neighbours' : 'parcel'))).toEqual([
      'parcel',
      'neighbours',
    ]);
  });
});
