import { randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import { createSyncedAccount, setUpSyncServer } from '../../support/functions/sync-accounts';
import { createParcelRow } from '../../support/project-fixtures';

const server = setUpSyncServer();

function pushChanges(client, changes) {
  return client.callEndpoint(syncEndpoint, { cursor: 0, changes });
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
  it('refuses a guest', async () => {
    expect((await pushChanges(server.createClient(), [])).status).toBe(401);
  });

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

  it('answers any value in any record field with a result or a typed error', async () => {
    const { client, projectChange, parcelChange, noteChange } = await createAccountWithChanges();
    const fieldValue = fc.oneof(
      fc.jsonValue(),
      fc.uuid(),
      fc.maxSafeInteger(),
      fc.nat(),
      fc.string({ unit: 'binary' }),
    );
    const alteredChange = fc
      .constantFrom(projectChange, parcelChange, noteChange)
      .chain((change) =>
        fc
          .tuple(fc.constantFrom(...Object.keys(change.record)), fieldValue)
          .map(([field, value]) => deriveChange(change, { [field]: value })),
      );

    await fc.assert(
      fc.asyncProperty(alteredChange, async (change) => {
        expect([200, 400]).toContain((await pushChanges(client, [change, change])).status);
      }),
    );
  });
});
