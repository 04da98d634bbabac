import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MemoryMediaStore } from '../../../dev/project/memory-media-store';
import { eraseExpiredRecords } from '../../../functions/src/sync/erase-expired-records';
import { isParcelSaved } from '../../../functions/src/sync/is-parcel-saved';
import {
  createSyncedAccount,
  listRefusalReasons,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { createParcelRow, listNoteTexts } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestDrawingDraft } from '../../support/test-parcels';

const server = setUpSyncServer();

async function deleteAndSync(device, recordId) {
  await device.records.deleteRecord(recordId);
  await device.sync.syncNow();
}

function runCleanupOnDay(dayNumber) {
  server.clock.offsetMs = dayNumber * millisecondsInDay;
  return eraseExpiredRecords(server);
}

describe('deletion', () => {
  it.each([1, 31])('keeps a photo deleted on a device that syncs on day %i', async (dayNumber) => {
    const { deviceA, deviceB, attachments } = await createSyncedAccount(server, { photoCount: 1 });
    await deleteAndSync(deviceA, attachments[0].id);

    await runCleanupOnDay(dayNumber);
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.attachments.getAttachment(attachments[0].id)).toBeNull();
    expect(await deviceB.attachments.getAttachment(attachments[0].id)).toBeNull();
  });

  it.each([
    ['before', -millisecondsInMinute],
    ['after', millisecondsInMinute],
  ])(
    'keeps an offline edit made %s the note’s deletion, and a new drawing',
    async (_order, offsetMs) => {
      const { deviceA, deviceB, projectId, notes } = await createSyncedAccount(server, {
        notes: ['Gate'],
      });
      await deleteAndSync(deviceA, notes[0].id);
      deviceB.clock.offsetMs = offsetMs;
      await deviceB.notes.updateNote(notes[0].id, { text: 'From B', previousText: 'Gate' });
      await deviceB.drawings.addDrawing(projectId, await createTestDrawingDraft());

      await syncInOrder(deviceB, deviceA);

      expect(await deviceA.projects.loadProjectContent(projectId)).toMatchObject({
        notes: [{ text: 'From B' }],
        drawings: [{ name: 'Paddock' }],
      });
    },
  );

  it('restores a project with its items on another device on day 29', async () => {
    const { deviceA, deviceB, projectId } = await createSyncedAccount(server, { notes: ['Gate'] });
    await deleteAndSync(deviceA, projectId);
    await runCleanupOnDay(29);
    await deviceB.sync.syncNow();

    await deviceB.records.restoreRecord(projectId);
    await syncInOrder(deviceB, deviceA);

    expect(await listNoteTexts(deviceA, projectId)).toEqual(['Gate']);
  });

  it('keeps the items of a project that was created and deleted offline', async () => {
    const { deviceA, deviceB } = await createSyncedAccount(server);
    const { project } = await createTestProject(deviceA, { notes: ['Offline'] });
    await deleteAndSync(deviceA, project.id);
    await deviceB.sync.syncNow();

    await deviceB.records.restoreRecord(project.id);

    expect(await listNoteTexts(deviceB, project.id)).toEqual(['Offline']);
  });

  it('gives 30 days to a deletion from a device whose clock is a year slow', async () => {
    const { deviceA, deviceB, projectId } = await createSyncedAccount(server);
    deviceA.clock.offsetMs = -365 * millisecondsInDay;

    await deleteAndSync(deviceA, projectId);
    await deviceB.sync.syncNow();

    expect(await deviceB.records.listDeletedRecords()).toMatchObject([{ remainingDayCount: 30 }]);
  });

  it.each([1, 31])(
    'keeps a drawing whose project was deleted %i days earlier as not synced',
    async (dayNumber) => {
      const { deviceA, deviceB, projectId } = await createSyncedAccount(server);
      const drawing = await deviceB.drawings.addDrawing(projectId, await createTestDrawingDraft());
      await deleteAndSync(deviceA, projectId);

      await runCleanupOnDay(dayNumber);
      await deviceB.sync.syncNow();
      await deviceB.restart();

      expect(await listRefusalReasons(deviceB)).toEqual(['project-deleted']);
      expect(await deviceB.drawings.getDrawing(drawing.id)).toEqual(drawing);
    },
  );

  it('stops counting a parcel as saved when its project is deleted', async () => {
    const { uid, deviceA, projectId, parcels } = await createSyncedAccount(server, {
      parcels: await createParcelRow(1),
    });
    expect(await isParcelSaved(server, uid, parcels[0])).toBe(true);

    await deleteAndSync(deviceA, projectId);

    expect(await isParcelSaved(server, uid, parcels[0])).toBe(false);
  });
});

describe('erasure', () => {
  async function eraseFullProject() {
    const parcels = await createParcelRow(1);
    const account = await createSyncedAccount(server, { parcels, notes: ['Gate'], photoCount: 1 });
    await deleteAndSync(account.deviceA, account.projectId);
    await runCleanupOnDay(31);
    return account;
  }

  it('leaves only tombstones of a project and its items', async () => {
    const { uid } = await eraseFullProject();

    const { docs } = await server.firestore.collection(`users/${uid}/records`).get();

    const tombstone = { sequenceNumber: expect.any(Number), record: null, eraseAt: null };
    expect(docs.map((doc) => doc.data())).toEqual(Array(4).fill(tombstone));
  });

  it('removes the records and files from a device', async () => {
    const { uid, deviceA } = await eraseFullProject();

    await deviceA.sync.syncNow();

    expect(await deviceA.keyValueStore.listKeys(`accounts/${uid}/records/`)).toEqual([]);
    expect(deviceA.documentFiles.files.size).toBe(0);
  });

  it('does not let a long-offline edit restore an erased note, and keeps its text', async () => {
    const { deviceB, notes } = await eraseFullProject();

    await deviceB.notes.updateNote(notes[0].id, { text: 'From B', previousText: 'Gate' });
    await deviceB.sync.syncNow();

    expect(await deviceB.records.listRefusedRecords()).toMatchObject([
      { record: { text: 'From B' }, reason: 'record-erased' },
    ]);
  });
});

describe('with a media store', () => {
  async function sharePhoto() {
    const account = await createSyncedAccount(server, { photoCount: 1 });
    const mediaStore = new MemoryMediaStore();
    for (const device of [account.deviceA, account.deviceB]) {
      device.mediaStore = mediaStore;
      device.network.setState({ isOnline: true });
      await device.restart();
      onTestFinished(device.stop);
    }
    const photoId = account.attachments[0].id;
    await expect
      .poll(async () => (await account.deviceA.attachments.getAttachment(photoId)).remoteKey)
      .toBeTruthy();
    return { ...account, mediaStore, photoId };
  }

  it('downloads a photo on another device', async () => {
    const { deviceA, deviceB, photoId } = await sharePhoto();

    await syncInOrder(deviceA, deviceB);

    await expect.poll(() => deviceB.attachments.getLocalPath(photoId)).toBeTruthy();
    const path = await deviceB.attachments.getLocalPath(photoId);
    expect(await deviceB.documentFiles.readBytes(path)).toEqual(
      await deviceA.documentFiles.readBytes(path),
    );
  });

  it('deletes the remote file when the photo is erased', async () => {
    const { deviceA, mediaStore, photoId } = await sharePhoto();
    await deleteAndSync(deviceA, photoId);

    await runCleanupOnDay(31);
    await deviceA.sync.syncNow();

    await expect.poll(() => mediaStore.files.size).toBe(0);
  });
});
