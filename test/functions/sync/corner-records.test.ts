import { expect, it } from 'vitest';
import {
  createSyncedAccount,
  listRefusalReasons,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { createCornerRecordDraft, createParcelRow } from '../../support/project-fixtures';

const server = setUpSyncServer();

/** Device A removes the parcel while device B, offline, records one of its corners. */
async function recordCornerOfRemovedParcel() {
  const account = await createSyncedAccount(server, { parcels: await createParcelRow(1) });
  const { deviceA, deviceB, projectId, parcels } = account;
  await deviceA.records.deleteRecord(parcels[0].id);
  await deviceB.cornerRecords.addCornerRecord(projectId, createCornerRecordDraft(parcels[0].id));
  return account;
}

it.each([
  ['deviceA', 'deviceB'],
  ['deviceB', 'deviceA'],
])(
  'attaches the record to the parcel that was added again when %s syncs first',
  async (firstName, secondName) => {
    const account = await recordCornerOfRemovedParcel();
    const { deviceA, deviceB, projectId, parcels } = account;
    const { id } = await deviceA.savedParcels.addParcel(projectId, parcels[0].snapshot);

    await syncInOrder(account[firstName], account[secondName], account[firstName]);

    expect(await deviceA.cornerRecords.listCornerRecords(id)).toHaveLength(1);
    expect(await deviceB.cornerRecords.listCornerRecords(id)).toHaveLength(1);
  },
);

it('lists the record as not synced when the parcel stays removed', async () => {
  const { deviceA, deviceB } = await recordCornerOfRemovedParcel();

  await syncInOrder(deviceA, deviceB);

  expect(await listRefusalReasons(deviceB)).toEqual(['item-deleted']);
});

it('syncs the record once its parcel is restored', async () => {
  const { deviceA, deviceB, parcels } = await recordCornerOfRemovedParcel();
  await syncInOrder(deviceA, deviceB);

  await deviceB.records.restoreRecord(parcels[0].id);
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.cornerRecords.listCornerRecords(parcels[0].id)).toHaveLength(1);
});

it('accepts the record of a parcel that the same device then removed', async () => {
  const { deviceB, parcels } = await recordCornerOfRemovedParcel();

  await deviceB.records.deleteRecord(parcels[0].id);
  await deviceB.sync.syncNow();

  expect(await listRefusalReasons(deviceB)).toEqual([]);
});
