import { describe, expect, it, vi } from 'vitest';
import { FakeDisk } from '../../fakes/fake-disk';
import { MemoryFileStore } from '../../fakes/memory-file-store';
import { MemoryKeyValueStore } from '../../fakes/memory-key-value-store';
import { startProjectDevice } from '../../support/project-device';
import { createAcceptingApi, createParcelRow } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import {
  convertGridPositions,
  createTestDrawingDraft,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

async function measureNoteSaveBytes(projectCount) {
  const disk = new FakeDisk();
  const device = await startProjectDevice({
    disk,
    keyValueStore: new MemoryKeyValueStore(disk, Infinity),
    documentFiles: new MemoryFileStore({ disk }),
  });
  const content = await createTestProject(device, {
    parcels: await createParcelRow(50),
    notes: ['Gate'],
  });
  for (let count = 1; count < projectCount; count++) {
    await device.projects.importProject(content, () => null);
  }
  const initialBytes = disk.writtenBytes;
  await device.notes.updateNote(content.notes[0].id, { text: 'Gate open', previousText: 'Gate' });
  await device.projects.listProjects();
  return disk.writtenBytes - initialBytes;
}

async function moveToBackground(device) {
  device.appState.setState({ isForeground: false });
  await expect
    .poll(() => device.keyValueStore.getItem('accounts/user-1/project-index'))
    .toBeTruthy();
}

describe('storage at scale', () => {
  it('writes as many bytes for a note with 100 full projects as with one', async () => {
    expect(await measureNoteSaveBytes(100)).toBe(await measureNoteSaveBytes(1));
  });

  it('decodes a geometry file once for concurrent reads', async () => {
    const device = await startProjectDevice();
    const { parcels } = await createTestProject(device, { parcels: await createParcelRow(1) });
    await device.restart();

    const [first, second] = await Promise.all([
      device.savedParcels.getParcel(parcels[0].id),
      device.savedParcels.getParcel(parcels[0].id),
    ]);

    expect(second.snapshot).toBe(first.snapshot);
  });

  it('keeps every record out of the manifest that iOS rewrites for each short value', async () => {
    const device = await startProjectDevice();

    await createTestProject(device, {
      drawings: [await createTestDrawingDraft()],
      notes: ['Gate'],
    });

    const valueLengths = [...device.keyValueStore.items.values()].map(({ length }) => length);
    expect(Math.min(...valueLengths)).toBeGreaterThan(1024);
  });

  it('lists the items of a project without reading geometry', async () => {
    const device = await startProjectDevice();
    const { project } = await createTestProject(device, {
      parcels: await createParcelRow(2),
      drawings: [await createTestDrawingDraft()],
    });
    device.documentFiles.readPaths.length = 0;
    await device.restart();

    const listing = await device.projects.loadProjectListing(project.id);

    expect(listing).toMatchObject({ parcels: [{}, {}], drawings: [{}] });
    expect(device.documentFiles.readPaths).toEqual([]);
  });

  it('reopens three projects of 50 parcels × 1,000 vertices within Android’s limits', async () => {
    const device = await startProjectDevice();
    const parcels = await createParcelRow(50, { ring: densifyRing(SQUARE_S, 250) });
    for (const name of ['A', 'B', 'C']) {
      await createTestProject(device, { name, parcels });
    }

    await device.restart();

    const projects = await device.projects.listProjects();
    const contents = await Promise.all(
      projects.map(({ id }) => device.projects.loadProjectContent(id)),
    );
    const ringLengths = contents
      .flatMap((content) => content.parcels)
      .map(({ snapshot }) => snapshot.geometry.coordinates[0][0].length);
    expect(ringLengths).toEqual(Array(150).fill(1001));
  });

  it('reads only the geometry of the tapped parcel after a restart', async () => {
    const device = await startProjectDevice();
    await createTestProject(device, { parcels: await createParcelRow(50) });
    const [point] = await convertGridPositions([[530_250, 180_050]]);
    device.documentFiles.readPaths.length = 0;

    await device.restart();
    await device.savedParcels.listAtPoint(point);

    expect(device.documentFiles.readPaths).toHaveLength(1);
  });

  it('reads no record to find that a parcel is not saved', async () => {
    const device = await startProjectDevice({ api: createAcceptingApi() });
    const [savedParcel, otherParcel] = await createParcelRow(2);
    await createTestProject(device, { parcels: [savedParcel] });
    await device.sync.syncNow();
    await moveToBackground(device);
    const readValues = vi.spyOn(device.keyValueStore, 'getItems');

    await device.restart();
    await device.savedParcels.findByReference(otherParcel);

    expect(readValues).not.toHaveBeenCalled();
  });

  it('lists current figures when the process ends after an edit that follows a background', async () => {
    const device = await startProjectDevice();
    const [first, second] = await createParcelRow(2);
    const { project } = await createTestProject(device, { parcels: [first] });
    await moveToBackground(device);

    await device.savedParcels.addParcel(project.id, second);
    await device.restart();

    expect(await device.projects.listProjects()).toMatchObject([{ parcelCount: 2 }]);
  });
});
