// Release 1.1 wrote the fixtures in storage-v2. Farm North has each field that format version 2
// added. Border Farm has a Scottish 100 m square that 1.1 corrected, and a split of its eastern
// 4,000 m², with a corner record at A, that 1.1 left at the uncorrected position.
import { expect } from 'vitest';
import { convertGridPositions } from './test-parcels';

export async function loadProjectByName({ projects }, projectName) {
  const { id } = (await projects.listProjects()).find(({ name }) => name === projectName);
  return projects.loadProjectContent(id);
}

export async function expectCorrectedSplit(device) {
  const { drawings, cornerRecords } = await loadProjectByName(device, 'Border Farm');
  const [{ lat, lon }] = await convertGridPositions([[326_060, 674_000]]);
  const expectedPoint = { lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) };

  expect(drawings[0].points.find(({ name }) => name === 'A')).toMatchObject(expectedPoint);
  expect(cornerRecords[0].cornerPosition).toEqual(expectedPoint);
}
