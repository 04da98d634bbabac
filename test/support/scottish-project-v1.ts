// Release 1.0 wrote these fixtures. The project has a Scottish and an English 100 m square, each
// with a record that was measured exactly on the corner that the app showed.
import { expect } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import storedContent from '../fixtures/scottish-project-v1/expected-content.json';

const REGISTERED_CORNER = {
  easting: expect.closeTo(326_100, 2),
  northing: expect.closeTo(674_100, 2),
};
const DATUM_ERROR_M = 0.56;

export function omitIds({ id, projectId, itemId, photoId, ...fields }) {
  return fields;
}

export function expectCorrectedScottishParcel({ parcels, cornerRecords }) {
  const [{ gridPoint, lat, lon }] = computeBoundary(parcels[0].snapshot).corners;
  expect(gridPoint).toEqual(REGISTERED_CORNER);
  expect(cornerRecords[0]).toMatchObject({
    itemId: parcels[0].id,
    cornerPosition: { lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) },
    measurement: {
      ...storedContent.cornerRecords[0].measurement,
      offsetM: expect.closeTo(DATUM_ERROR_M, 1),
    },
  });
}

export function expectUnchangedOtherItems({ project, parcels, cornerRecords, ...items }) {
  expect(project.name).toBe(storedContent.project.name);
  expect(omitIds(parcels[1])).toEqual(omitIds(storedContent.parcels[1]));
  expect(omitIds(cornerRecords[1])).toEqual(omitIds(storedContent.cornerRecords[1]));
  for (const listName of ['drawings', 'notes', 'attachments']) {
    expect(items[listName].map(omitIds)).toEqual(storedContent[listName].map(omitIds));
  }
}
