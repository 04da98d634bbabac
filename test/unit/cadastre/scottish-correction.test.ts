import { expect, it } from 'vitest';
import { toLatLon } from '@/domain/geometry/positions';
import { correctScottishPoint, correctScottishSnapshot } from '@/domain/parcel/scottish-correction';
import { decodeSnapshot, encodeSnapshot } from '@/domain/records/geometry-codec';
import { SCOTTISH_SQUARE } from '../../support/cadastre-fixtures';
import { readGridFile } from '../../support/grid-files';
import { convertGridPositions, createTestParcel } from '../../support/test-parcels';

const { gridRing, serviceRing } = SCOTTISH_SQUARE;
const UNCORRECTED_SNAPSHOT = await createTestParcel({
  sourceId: 'gb-ros',
  sourceEpsgCode: 4326,
  ring: serviceRing,
});

it('moves a stored snapshot to the registered corners', async () => {
  const { nationalGeometry } = await correctScottishSnapshot(UNCORRECTED_SNAPSHOT, readGridFile);

  expect(nationalGeometry.coordinates.flat(3)).toEqual(
    gridRing.flat().map((value) => expect.closeTo(value, 2)),
  );
});

it('does not move a corrected snapshot again after it has been stored', async () => {
  const corrected = await correctScottishSnapshot(UNCORRECTED_SNAPSHOT, readGridFile);
  const stored = decodeSnapshot(encodeSnapshot(corrected));

  expect(await correctScottishSnapshot(stored, readGridFile)).toBe(stored);
});

it('leaves the snapshot of another source alone', async () => {
  const snapshot = { ...UNCORRECTED_SNAPSHOT, sourceId: 'gb-planning-data' };

  expect(await correctScottishSnapshot(snapshot, readGridFile)).toBe(snapshot);
});

it('moves a stored corner position onto its corrected corner', async () => {
  const [{ lat, lon }] = await convertGridPositions([gridRing[0]]);

  expect(await correctScottishPoint(toLatLon(serviceRing[0]), readGridFile)).toEqual({
    lat: expect.closeTo(lat, 7),
    lon: expect.closeTo(lon, 7),
  });
});
