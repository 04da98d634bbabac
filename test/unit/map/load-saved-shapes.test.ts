import { expect, test } from 'vitest';
import { loadSavedShapes } from '@/application/map/load-saved-shapes';
import { startProjectDevice } from '../../support/project-device';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';

async function createViewport(zoom) {
  const [center] = await convertGridPositions([[530_000, 180_000]]);
  return { center, zoom, width: 390, height: 780 };
}

/** A column of 10 m squares at `easting`. Resolves to the project's id. */
async function storeProject(services, easting, parcelCount) {
  const { id } = await services.projects.createProject(`Site ${easting}`);
  for (let index = 0; index < parcelCount; index++) {
    const ring = createRectangle(easting, 180_000 + index * 10, 10);
    await services.savedParcels.addParcel(
      id,
      await createTestParcel({ inspireId: `${easting}${index}`, ring }),
    );
  }
  return id;
}

test('leaves out the farthest project of a crowded view, and says so', async () => {
  const device = await startProjectDevice();
  const projectIds = [];
  for (const easting of [530_400, 530_000, 530_100, 530_200, 530_300]) {
    projectIds.push(await storeProject(device, easting, 50));
  }

  const { parcels, isPartial } = await loadSavedShapes(device, await createViewport(14));

  expect([...new Set(parcels.map(({ projectId }) => projectId))]).toEqual(projectIds.slice(1));
  expect(isPartial).toBe(true);
});

test('loads only the focused project at the scale of a country', async () => {
  const device = await startProjectDevice();
  const projectId = await storeProject(device, 530_000, 1);
  await storeProject(device, 530_100, 1);

  const { parcels } = await loadSavedShapes(device, await createViewport(6), projectId);

  expect(parcels).toMatchObject([{ projectId }]);
});

test('lists a parcel of two projects once, as the item of the focused one', async () => {
  const device = await startProjectDevice();
  const projectId = await storeProject(device, 530_000, 1);
  await storeProject(device, 530_000, 1);

  const { parcels } = await loadSavedShapes(device, await createViewport(17), projectId);

  expect(parcels).toMatchObject([{ projectId }]);
});
