import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { countVertices } from '@/domain/geometry/positions';
import {
  DEMO_EMPTY_POINTS,
  DEMO_PARCELS,
  FRENCH_DEMO_PARCELS,
} from '../../../dev/demo/demo-locations';
import { loadDemoData } from '../../../dev/demo/load-demo-data';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
  requestRemainingViews,
} from '../../support/functions/parcel-requests';
import { startTestServer } from '../../support/functions/test-server';

const { field, farmyard, orchard, cottage, meadow, barn, paddock, wood } = DEMO_PARCELS;

let server;
beforeAll(async () => {
  server = await startTestServer();
  await loadDemoData(server);
});
afterAll(() => server.stop());

describe('lookup by point', () => {
  it.each([...Object.values(DEMO_PARCELS), ...Object.values(FRENCH_DEMO_PARCELS)])(
    'resolves $countryCode $inspireId from the point alone',
    async ({ point, countryCode, inspireId }) => {
      const { parcel } = await requestParcelAtPoint(server.createClient(), point);

      expect(parcel).toMatchObject({ countryCode, inspireId });
    },
  );

  it('returns a response that the endpoint schema accepts unchanged', async () => {
    const body = await requestParcelAtPoint(server.createClient(), field.point);

    expect(lookupParcelEndpoint.responseSchema.parse(body)).toEqual(body);
  });

  it('prefers an imported title to the English service', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), field.point);

    expect(parcel.sourceId).toBe('gb-hmlr');
  });

  it('lists adjoining parcels as neighbours, but not one across the lane', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), field.point);

    const expectedIds = [farmyard, orchard, cottage].map(({ inspireId }) => inspireId);
    expect(parcel.neighbourIds).toEqual(expect.arrayContaining(expectedIds));
    expect(parcel.neighbourIds).not.toContain(meadow.inspireId);
  });

  it('describes a neighbour without its geometry', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), field.point);

    expect(Object.keys(parcel.relatedParcels[0])).toEqual([
      'countryCode',
      'inspireId',
      'locality',
      'areaM2',
      'sharedBoundary',
    ]);
  });

  it('opens the smallest of overlapping titles and lists the other', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), barn.point);

    expect(parcel).toMatchObject({
      inspireId: barn.inspireId,
      overlappingIds: [paddock.inspireId],
    });
  });

  it('returns every corner of a large title', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), wood.point);

    expect(countVertices(parcel.nationalGeometry)).toBe(4323);
  });

  it.each(Object.entries(DEMO_EMPTY_POINTS))('finds no parcel in the %s', async (_name, point) => {
    const { error } = await requestParcelAtPoint(server.createClient(), point);

    expect(error.code).toBe('parcel-not-found');
  });

  it('reports a point in an unsupported country as not covered', async () => {
    const { error } = await requestParcelAtPoint(server.createClient(), { lat: 48.2, lon: 15.6 });

    expect(error.code).toBe('region-not-covered');
  });
});

describe('lookup by point with the ID of a local snapshot', () => {
  async function requestWithKnownId(client, { point }, knownId) {
    return (await client.callEndpoint(lookupParcelEndpoint, { kind: 'point', point, knownId }))
      .body;
  }

  it('counts no view when the title is the same', async () => {
    const client = server.createClient();

    const { error } = await requestWithKnownId(client, paddock, paddock.inspireId);

    expect(error.code).toBe('parcel-unchanged');
    expect(await requestRemainingViews(client, 'GB')).toBe(5);
  });

  it('opens a smaller title inside it', async () => {
    const { parcel } = await requestWithKnownId(server.createClient(), barn, paddock.inspireId);

    expect(parcel.inspireId).toBe(barn.inspireId);
  });
});

describe('lookup by ID', () => {
  it.each([
    [barn, paddock],
    [paddock, barn],
  ])('lists the title that overlaps $inspireId', async (title, overlappingTitle) => {
    expect((await requestParcelById(server.createClient(), title)).parcel).toMatchObject({
      overlappingIds: [overlappingTitle.inspireId],
      hasAllOverlaps: true,
    });
  });

  it('returns the same parcel as a tap', async () => {
    const client = server.createClient();
    const { parcel: tappedParcel } = await requestParcelAtPoint(client, field.point);

    const { parcel } = await requestParcelById(client, field);

    expect(parcel).toEqual({ ...tappedParcel, fetchedAt: expect.any(Number) });
  });

  it.each(['12345678', '../users/x'])('reports the ID %s as unknown', async (inspireId) => {
    const { error } = await requestParcelById(server.createClient(), {
      countryCode: 'GB',
      inspireId,
    });

    expect(error.code).toBe('parcel-id-not-found');
  });
});

describe('search', () => {
  it('lists the ID, the nearest locality and the area', async () => {
    const { parcels } = await requestParcelSearch(server.createClient(), 'GB', field.inspireId);

    expect(parcels).toEqual([
      {
        countryCode: 'GB',
        inspireId: field.inspireId,
        locality: 'Merebrook',
        areaM2: expect.closeTo(27_514, 0),
      },
    ]);
  });

  it('finds a parcel by its written reference', async () => {
    const { parcels } = await requestParcelSearch(server.createClient(), 'FR', '41999 za 16');

    expect(parcels).toMatchObject([{ inspireId: FRENCH_DEMO_PARCELS.field.inspireId }]);
  });

  it('returns an empty list for an unknown ID', async () => {
    expect(await requestParcelSearch(server.createClient(), 'GB', '12345678')).toEqual({
      parcels: [],
    });
  });
});
