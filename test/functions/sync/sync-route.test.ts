import { randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import { createSyncedAccount, setUpSyncServer } from '../../support/functions/sync-accounts';
import { createParcelRow } from '../../support/project-fixtures';

const server = setUpSyncServer();

function pushChanges(client, changes) {
  return client.callEndpoint(syncEndpoint, {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: 0,
    changes,
  });
}

/** A later edit, by another device, of a change that was already pushed. */
function deriveChange(change, recordFields) {
  const record = {
    ...change.record,
    mutationId: randomUUID(),
    updatedAt: Date.now() + 1000,
    ...recordFields,
  };
  return { ...change, record, branchId: randomUUID() };
}

async function createAccountWithChanges() {
  const account = await createSyncedAccount(server, {
    parcels: await createParcelRow(1),
    notes: ['Gate'],
  });
  const [projectChange, parcelChange, noteChange] =
    account.deviceA.connection.exchanges[0].request.changes;
  return { ...account, projectChange, parcelChange, noteChange };
}

describe('account isolation', () => {
  it('returns no record of another account', async () => {
    await createAccountWithChanges();

    const { body } = await pushChanges(await server.createSignedInClient(), []);

    expect(body.changes).toEqual([]);
  });

  it('leaves a project unchanged when another account pushes its ids', async () => {
    const { uid, projectId, projectChange, noteChange } = await createAccountWithChanges();
    const expectedContent = await readProjectContent(server, uid, projectId);

    await pushChanges(await server.createSignedInClient(), [
      deriveChange(noteChange, { text: 'Overwritten' }),
      deriveChange(projectChange, { deletedAt: Date.now() }),
    ]);

    expect(await readProjectContent(server, uid, projectId)).toEqual(expectedContent);
  });
});

describe('invalid input', () => {
  it('refuses geometry that expands to 100 MB, and applies the other changes', async () => {
    const { client, uid, projectId, parcelChange, noteChange } = await createAccountWithChanges();
    const geometry = deflateRawSync(Buffer.alloc(100 * BYTES_PER_MB, ' ')).toString('base64');

    const { body } = await pushChanges(client, [
      { ...deriveChange(parcelChange), geometry },
      deriveChange(noteChange, { text: 'Applied' }),
    ]);

    expect(body.refusals).toEqual([{ id: parcelChange.record.id, reason: 'record-invalid' }]);
    expect((await readProjectContent(server, uid, projectId)).notes[0].text).toBe('Applied');
  });

  it('refuses to turn a note into a second project', async () => {
    const { client, projectChange, noteChange } = await createAccountWithChanges();
    const { id } = noteChange.record;

    const { body } = await pushChanges(client, [
      deriveChange(projectChange, { id, projectId: id }),
    ]);

    expect(body.refusals).toEqual([{ id, reason: 'record-invalid' }]);
  });

  it('rejects more than 100 changes', async () => {
    const { client, noteChange } = await createAccountWithChanges();

    const { body } = await pushChanges(client, Array(LIMITS.syncRecordCount + 1).fill(noteChange));

    expect(body.error).toMatchObject({
      code: 'invalid-request',
      message: expect.stringContaining('100'),
    });
  });

  it('rejects a parcel summary that would not fit a Firestore document', async () => {
    const { client, parcelChange } = await createAccountWithChanges();
    const summary = { ...parcelChange.record.summary, locality: 'x'.repeat(2 * BYTES_PER_MB) };

    const { status } = await pushChanges(client, [deriveChange(parcelChange, { summary })]);

    expect(status).toBe(400);
  });

  it('stores a note that ends in half of a surrogate pair', async () => {
    const { client, noteChange } = await createAccountWithChanges();

    const { body } = await pushChanges(client, [deriveChange(noteChange, { text: 'Oak \ud83c' })]);

    expect(body.changes.map(({ record }) => record.text)).toContain('Oak \ufffd');
  });
});
