import { describe, expect, it } from 'vitest';
import { createPickedPhoto, TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { startProjectDevice } from '../../support/project-device';
import {
  createAcceptingApi,
  interruptAtEveryWrite,
  listNoteTexts,
} from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const largerParcel = await createTestParcel({ ring: createRectangle(530_000, 180_000, 100, 102) });

async function setUp() {
  const device = await startProjectDevice({ api: createAcceptingApi() });
  const content = await createTestProject(device, {
    parcels: [await createTestParcel()],
    notes: ['Gate', 'Hedge'],
    photoCount: 1,
  });
  const projectId = content.project.id;
  return {
    device,
    content,
    projectId,
    reload: () => device.projects.loadProjectContent(projectId),
  };
}

/** Expects `newValue` after a confirmed operation, and `oldValue` after an interrupted one. */
function expectAtomicWrite({ operation, readValue, oldValue, newValue }) {
  return interruptAtEveryWrite({
    setUp,
    operation,
    async verify(context, isConfirmed) {
      expect(await readValue(context)).toEqual(isConfirmed ? newValue : oldValue);
      expect(await context.device.records.countCorruptRecords()).toBe(0);
    },
  });
}

async function readAreas({ reload }) {
  return (await reload()).parcels.map(({ snapshot }) => snapshot.areaM2);
}

describe('a process that ends at any write', () => {
  it('adds a parcel entirely or not at all', () =>
    expectAtomicWrite({
      operation: ({ device, projectId }) =>
        device.savedParcels.addParcel(projectId, { ...largerParcel, inspireId: '2' }),
      readValue: readAreas,
      oldValue: [10_000],
      newValue: [10_000, 10_200],
    }));

  it('keeps either the old or the new snapshot', () =>
    expectAtomicWrite({
      operation: ({ device, content }) =>
        device.savedParcels.replaceSnapshot(content.parcels[0].id, largerParcel),
      readValue: readAreas,
      oldValue: [10_000],
      newValue: [10_200],
    }));

  it('adds all drawings of an import or none', async () => {
    const draft = await createTestDrawingDraft();
    await expectAtomicWrite({
      operation: ({ device, projectId }) =>
        device.drawings.addDrawings(projectId, [draft, draft, draft]),
      readValue: async ({ reload }) => (await reload()).drawings.length,
      oldValue: 0,
      newValue: 3,
    });
  });

  it('imports a whole project or nothing', () =>
    expectAtomicWrite({
      operation: ({ device, content }) =>
        device.projects.importProject(content, () => createPickedPhoto(device.cacheFiles)),
      readValue: async ({ device }) =>
        (await device.keyValueStore.listKeys('accounts/user-1/records/')).length,
      oldValue: 5,
      newValue: 10,
    }));

  it('never lists a photo without its file', () =>
    interruptAtEveryWrite({
      setUp,
      operation({ device, projectId }) {
        device.photoPicker.queuePhoto();
        return device.addPhotos(projectId, 'camera');
      },
      async verify({ device, reload }) {
        for (const { id } of (await reload()).attachments) {
          expect(await device.attachments.getLocalPath(id)).not.toBeNull();
        }
      },
    }));

  it('keeps a moved parcel in at least one project', () =>
    interruptAtEveryWrite({
      setUp,
      async operation({ device, content }) {
        const target = await device.projects.createProject('Farm South');
        await device.records.moveRecord(content.parcels[0].id, target.id);
      },
      async verify({ device, content }) {
        expect(await device.savedParcels.findByReference(content.parcels[0])).not.toBeNull();
      },
    }));
});

describe('a full disk', () => {
  it('reports the failed save and keeps the previous text', async () => {
    const { device, content, projectId } = await setUp();
    device.disk.availableBytes = 0;

    const update = device.notes.updateNote(content.notes[0].id, {
      text: 'Gates',
      previousText: 'Gate',
    });

    await expect(update).rejects.toMatchObject({ code: 'storage-full' });
    expect(await listNoteTexts(device, projectId)).toEqual(['Gate', 'Hedge']);
  });
});

describe('corruption', () => {
  it('reports a corrupt record and opens the others', async () => {
    const { device, content, projectId } = await setUp();
    const { items } = device.keyValueStore;
    items.set(
      [...items.keys()].find((key) => key.endsWith(content.notes[0].id)),
      '{"record":',
    );

    await device.restart();

    expect(await listNoteTexts(device, projectId)).toEqual(['Hedge']);
    expect(device.crashReporter.errors).toMatchObject([{ code: 'storage-corrupt' }]);
  });

  it('reports a truncated geometry file and opens the rest of the project', async () => {
    const { device, reload } = await setUp();
    const { files } = device.documentFiles;
    const path = [...files.keys()].find((filePath) => filePath.endsWith('.geometry'));
    files.set(path, files.get(path).slice(0, 40));

    await device.restart();

    expect(await reload()).toMatchObject({ parcels: [], notes: [{}, {}] });
    expect(await device.records.countCorruptRecords()).toBe(1);
  });

  it('reports a corrupt project again at each launch', async () => {
    const { device, projectId } = await setUp();
    await device.sync.syncNow();
    device.keyValueStore.items.set(
      `accounts/user-1/records/project/${projectId}/${projectId}`,
      '{',
    );
    await device.restart();
    device.appState.setState({ isForeground: false });
    await device.projects.listProjects();

    await device.restart();
    await device.projects.listProjects();

    expect(await device.records.countCorruptRecords()).toBe(1);
  });

  it('offers a repair for a deletion that the server refuses for its damaged geometry', async () => {
    const { device, content } = await setUp();
    const { id } = content.parcels[0];
    await device.records.deleteRecord(id);
    device.documentFiles.files.clear();
    const refusals = [{ id, reason: 'record-invalid' }];
    device.api = {
      callEndpoint: async () => ({ refusals, changes: [], cursor: 0, hasMore: false }),
    };
    await device.restart();

    await device.sync.syncNow();

    expect(await device.records.countCorruptRecords()).toBe(1);
  });

  it('stops counting a record as corrupt once it is replaced', async () => {
    const { device, content, reload } = await setUp();
    device.documentFiles.files.clear();
    await device.restart();
    await reload();

    await device.savedParcels.replaceSnapshot(content.parcels[0].id, largerParcel);

    expect(await device.records.countCorruptRecords()).toBe(0);
  });
});

describe('a moved document directory', () => {
  it('still opens photos', async () => {
    const { device, content } = await setUp();

    device.documentFiles.rootUri = 'file:///new-container/Documents';
    await device.restart();

    const path = await device.attachments.getLocalPath(content.attachments[0].id);
    expect(await device.readUri(device.documentFiles.getUri(path))).toEqual(TEST_PHOTO_BYTES);
  });
});
