import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { DocumentReference } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deleteAccountEndpoint, readDeletionStatusEndpoint } from '@/domain/api/account-endpoints';
import { sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { findUserByEmail } from '../../../functions/src/identity/auth-users';
import { deleteAccount } from '../../../functions/src/account/delete-account';
import { resumeAccountDeletions } from '../../../functions/src/account/resume-account-deletions';
import { applyPurchase } from '../../../functions/src/billing/purchases';
import {
  getChunkCollection,
  getLinkCollection,
  getPhotoCollection,
} from '../../../functions/src/links/link-store';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { listDocuments } from '../../support/functions/list-documents';
import { syncTestProject } from '../../support/functions/test-projects';
import { startTestServer } from '../../support/functions/test-server';

/** Three deletions for the link, then the purchase, entitlement, thread, profile and Auth user. */
const DELETION_STEPS = [0, 1, 2, 3, 4, 5, 6, 7];

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.stop();
});

function sendChatMessage(client) {
  return client.callEndpoint(sendChatMessageEndpoint, {
    id: randomUUID(),
    body: 'Hello',
    language: 'en',
  });
}

function requestDeletion(client) {
  return client.callEndpoint(deleteAccountEndpoint, { isConfirmed: true });
}

async function createAccountWithData() {
  const client = await server.createSignedInClient();
  const { uid } = client.account;
  await server.firestore.doc(`users/${uid}`).set({ language: 'en' });
  await applyPurchase(server, uid, {
    purchaseId: randomUUID(),
    expiresAt: server.clock.now() + millisecondsInDay,
  });
  const { project } = await syncTestProject(client, { notes: ['Gate code 4711'] });
  await sendChatMessage(client);
  const link = await getLinkCollection(server.firestore).add({ uid, projectId: project.id });
  await getChunkCollection(link).add({ bytes: Buffer.from('snapshot') });
  await getPhotoCollection(link).add({ bytes: Buffer.from('photo') });
  return client;
}

/** Omits the rate limit counters, which hold no personal data and expire on their own. */
async function listDocumentPaths() {
  const paths = (await listDocuments(server.firestore)).map(({ path }) => path);
  return paths.filter((path) => !path.startsWith('rateLimits/'));
}

async function interruptDeletion(uid, completedStepCount) {
  let stepCount = 0;
  const deletionMethods = [
    [DocumentReference.prototype, 'delete'],
    [server.firestore, 'recursiveDelete'],
    [server.auth, 'deleteUser'],
  ];
  for (const [target, methodName] of deletionMethods) {
    const method = target[methodName];
    vi.spyOn(target, methodName).mockImplementation(function (...methodArguments) {
      stepCount += 1;
      return stepCount > completedStepCount
        ? Promise.reject(new Error('injected fault'))
        : method.apply(this, methodArguments);
    });
  }
  await expect(deleteAccount(server, uid)).rejects.toThrow('injected fault');
  vi.restoreAllMocks();
}

async function expectOnlyTombstone({ uid, email }) {
  expect(await listDocumentPaths()).toEqual([`accountDeletions/${uid}`]);
  expect(await findUserByEmail(server.auth, email)).toBeNull();
}

test('leaves only a tombstone of the account', async () => {
  const client = await createAccountWithData();

  await requestDeletion(client);

  await expectOnlyTombstone(client.account);
});

test("keeps another account's documents", async () => {
  await createAccountWithData();
  const expectedPaths = await listDocumentPaths();

  await requestDeletion(await createAccountWithData());

  expect(await listDocumentPaths()).toEqual(expect.arrayContaining(expectedPaths));
});

test.each(DELETION_STEPS)('resumes a deletion that stopped after %i steps', async (stepCount) => {
  const { account } = await createAccountWithData();
  await interruptDeletion(account.uid, stepCount);

  await resumeAccountDeletions(server);

  await expectOnlyTombstone(account);
});

test('refuses a valid token as soon as the deletion has begun', async () => {
  const client = await server.createSignedInClient();

  await interruptDeletion(client.account.uid, 0);

  expect((await sendChatMessage(client)).status).toBe(401);
});

test('erases what a concurrent request wrote after the deletion', async () => {
  const client = await server.createSignedInClient();
  await requestDeletion(client);
  await resumeAccountDeletions(server);
  await grantTestPlan(server, client.account.uid);
  server.clock.offsetMs += millisecondsInDay;

  await resumeAccountDeletions(server);

  await expectOnlyTombstone(client.account);
});

test('tells a device without credentials whether its account is deleted', async () => {
  const client = await server.createSignedInClient();
  const readStatus = () =>
    server.createClient().callEndpoint(readDeletionStatusEndpoint, { uid: client.account.uid });
  expect((await readStatus()).body).toEqual({ isDeleted: false });

  await requestDeletion(client);

  expect((await readStatus()).body).toEqual({ isDeleted: true });
});
