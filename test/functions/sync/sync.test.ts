import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import {
  createSyncedAccount,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { startSyncingDevice, syncAndDropResponse } from '../../support/functions/test-projects';
import {
  createCornerRecordDraft,
  createJaggedRing,
  createParcelRow,
  interruptAtEveryWrite,
  listNoteTexts,
} from '../../support/project-fixtures';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

const server = setUpSyncServer();

async function editNote(device, { id }, text) {
  const { text: previousText } = await device.notes.getNote(id);
  await device.notes.updateNote(id, { text, previousText });
}

function getMaxBodyBytes({ connection }) {
  const bodies = connection.exchanges.flatMap(({ request, response }) => [request, response]);
  return Math.max(...bodies.map((body) => Buffer.byteLength(JSON.stringify(body))));
}

describe('transfer', () => {
  it('gives a second device and the server every type of record unchanged', async () => {
    const { uid, deviceA, deviceB, projectId, parcels } = await createSyncedAccount(server, {
      parcels: await createParcelRow(2),
      drawings: [await createTestDrawingDraft({ kind: 'split' })],
      notes: ['Țară & <b>'],
      photoCount: 1,
    });
    await deviceA.cornerRecords.addCornerRecord(projectId, createCornerRecordDraft(parcels[0].id));

    await syncInOrder(deviceA, deviceB);

    const expectedContent = await deviceA.projects.loadProjectContent(projectId);
    expect(await deviceB.projects.loadProjectContent(projectId)).toEqual(expectedContent);
    expect(await readProjectContent(server, uid, projectId)).toEqual(expectedContent);
  });

  it('makes one request and stores only its time when there are no changes', async () => {
    const { deviceA } = await createSyncedAccount(server, { notes: ['Gate'] });
    const { writeCount } = deviceA.disk;
    deviceA.connection.exchanges.length = 0;

    await deviceA.sync.syncNow();

    expect(deviceA.connection.exchanges).toHaveLength(1);
    expect(deviceA.disk.writeCount).toBe(writeCount + 1);
  });

  it('pages more than 100 records', async () => {
    const notes = Array.from({ length: 150 }, (_, index) => `Note ${index}`);

    const { deviceB } = await createSyncedAccount(server, { notes });

    expect(deviceB.connection.exchanges.map(({ response }) => response.changes.length)).toEqual([
      100, 51,
    ]);
  });

  it('keeps 40,000-vertex parcels within 1 MiB a document and 4 MB a body', async () => {
    const parcel = await createTestParcel({ ring: createJaggedRing(LIMITS.parcelVertexCount) });
    const parcels = ['1', '2', '3', '4', '5', '6'].map((inspireId) => ({ ...parcel, inspireId }));

    const account = await createSyncedAccount(server, { parcels });

    const { uid, deviceA, deviceB, projectId } = account;
    const document = await server.firestore
      .doc(`users/${uid}/records/${account.parcels[0].id}`)
      .get();
    expect(document.get('geometry').length).toBeLessThan(0.75 * BYTES_PER_MB);
    expect(await deviceB.savedParcels.listSummaries(projectId)).toHaveLength(6);
    expect(Math.max(getMaxBodyBytes(deviceA), getMaxBodyBytes(deviceB))).toBeLessThan(
      LIMITS.syncBodyBytes,
    );
  });
});

describe('conflicts', () => {
  it.each(['earlier', 'later'])(
    'keeps the losing text as a copy when the %s edit syncs first',
    async (first) => {
      const { deviceA, deviceB, projectId, notes } = await createSyncedAccount(server, {
        notes: ['Gate'],
      });
      await editNote(deviceA, notes[0], 'Earlier');
      deviceB.clock.offsetMs = server.clock.offsetMs = millisecondsInMinute;
      await editNote(deviceB, notes[0], 'Later');

      await syncInOrder(first === 'earlier' ? deviceA : deviceB, deviceB, deviceA);

      expect((await deviceA.projects.loadProjectContent(projectId)).notes).toMatchObject([
        { id: notes[0].id, text: 'Later' },
        { text: 'Earlier', isConflictCopy: true },
      ]);
    },
  );

  it('makes no copy when a device keeps typing after a lost response', async () => {
    const { deviceA, projectId, notes } = await createSyncedAccount(server, { notes: ['Gate'] });
    await editNote(deviceA, notes[0], 'Gate is');
    await syncAndDropResponse(deviceA);

    await editNote(deviceA, notes[0], 'Gate is open');
    await deviceA.sync.syncNow();

    expect(await listNoteTexts(deviceA, projectId)).toEqual(['Gate is open']);
  });

  it('syncs an edit that is made while a request is in progress', async () => {
    const { deviceA, deviceB, projectId, notes } = await createSyncedAccount(server, {
      notes: ['Gate'],
    });
    await editNote(deviceA, notes[0], 'Gate is');
    const { intercept } = deviceA.connection;
    deviceA.connection.intercept = async (send) => {
      deviceA.connection.intercept = intercept;
      await editNote(deviceA, notes[0], 'Gate is open');
      return send();
    };

    await syncInOrder(deviceA, deviceA, deviceB);

    expect(await listNoteTexts(deviceB, projectId)).toEqual(['Gate is open']);
  });

  it('accepts an edit from a device whose clock is a year slow', async () => {
    const { deviceA, deviceB, projectId } = await createSyncedAccount(server);
    deviceB.clock.offsetMs = -365 * millisecondsInDay;

    await deviceB.projects.renameProject(projectId, 'Slow');
    await syncInOrder(deviceB, deviceA);

    expect((await deviceA.projects.getProject(projectId)).name).toBe('Slow');
  });

  it('does not let the retry of a device with a fast clock overwrite a later edit', async () => {
    const { deviceA, deviceB, projectId } = await createSyncedAccount(server);
    deviceA.clock.offsetMs = 365 * millisecondsInDay;
    await deviceA.projects.renameProject(projectId, 'Fast');
    await syncAndDropResponse(deviceA);

    await deviceB.projects.renameProject(projectId, 'Later');
    await syncInOrder(deviceB, deviceA);

    expect((await deviceA.projects.getProject(projectId)).name).toBe('Later');
  });

  it('does not let a background update restore a deleted parcel', async () => {
    const { deviceA, deviceB, parcels } = await createSyncedAccount(server, {
      parcels: await createParcelRow(1),
    });
    await deviceA.records.deleteRecord(parcels[0].id);
    await deviceA.sync.syncNow();

    await deviceB.savedParcels.updateSnapshot(parcels[0].id, (snapshot) => ({
      ...snapshot,
      landUse: 'Arable',
    }));
    await deviceB.sync.syncNow();

    expect(await deviceB.savedParcels.getParcel(parcels[0].id)).toBeNull();
  });
});

describe('an account switch during a request', () => {
  async function switchDuringPass() {
    const { deviceA, deviceB, projectId } = await createSyncedAccount(server);
    await deviceB.notes.addNote(projectId, 'From B');
    await deviceB.sync.syncNow();
    await deviceA.notes.addNote(projectId, 'From A');
    const { account } = deviceA.session.getState();
    const { intercept } = deviceA.connection;
    deviceA.connection.intercept = (send) => {
      deviceA.connection.intercept = intercept;
      deviceA.session.setState({ account: { uid: 'other', email: 'other@example.test' } });
      return send();
    };
    await deviceA.sync.syncNow();
    return { device: deviceA, account, projectId };
  }

  it('stores nothing of the response for the next account', async () => {
    const { device } = await switchDuringPass();

    expect(await device.keyValueStore.listKeys('accounts/other/')).toEqual([]);
  });

  it('completes the exchange once the first account returns', async () => {
    const { device, account, projectId } = await switchDuringPass();

    device.session.setState({ account });
    await device.sync.syncNow();

    expect(await listNoteTexts(device, projectId)).toEqual(['From A', 'From B']);
  });
});

describe('faults', () => {
  it('stops a pull on a full disk and completes it once there is space', async () => {
    const { client, deviceA, projectId } = await createSyncedAccount(server, {
      parcels: await createParcelRow(3),
    });
    const device = await startSyncingDevice(client);
    device.disk.availableBytes = 1500;
    await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'storage-full' });

    device.disk.availableBytes = BYTES_PER_MB;
    await device.sync.syncNow();

    expect(await device.projects.loadProjectContent(projectId)).toEqual(
      await deviceA.projects.loadProjectContent(projectId),
    );
  });

  it('loses and duplicates nothing when the process ends at any write of a pass', () =>
    interruptAtEveryWrite({
      async setUp() {
        const { deviceA, deviceB, projectId, notes } = await createSyncedAccount(server, {
          notes: ['Gate'],
        });
        await editNote(deviceA, notes[0], 'From A');
        await deviceA.savedParcels.addParcel(projectId, await createTestParcel());
        await deviceA.sync.syncNow();
        await editNote(deviceB, notes[0], 'From B');
        return { device: deviceB, projectId };
      },
      operation: ({ device }) => device.sync.syncNow(),
      async verify({ device, projectId }) {
        await device.sync.syncNow();
        expect(await listNoteTexts(device, projectId)).toEqual(['From A', 'From B']);
        expect((await device.projects.loadProjectContent(projectId)).parcels).toHaveLength(1);
      },
    }));

  it('repairs corrupt geometry from the server’s copy', async () => {
    const { deviceB, parcels } = await createSyncedAccount(server, {
      parcels: await createParcelRow(1),
    });
    const [path] = deviceB.documentFiles.files.keys();
    deviceB.documentFiles.files.set(path, new Uint8Array(10));
    expect(await deviceB.savedParcels.getParcel(parcels[0].id)).toBeNull();

    await deviceB.sync.repairCorruptRecords();

    expect((await deviceB.savedParcels.getParcel(parcels[0].id)).snapshot).toEqual(
      parcels[0].snapshot,
    );
  });
});
