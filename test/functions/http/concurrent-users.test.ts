import { randomUUID } from 'node:crypto';
import pRetry from 'p-retry';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listChatMessagesEndpoint, sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { LIMITS } from '@/domain/limits';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { createNoteChange, createProjectChange } from '../../support/functions/pushed-changes';
import { startTestServer } from '../../support/functions/test-server';

const USER_COUNT = 50;
const PARCELS = Object.values(DEMO_PARCELS).slice(0, LIMITS.freeViewsPerDay + 1);

const server = await startTestServer();
afterAll(() => server.stop());

/** Retries a request that lost to a concurrent transaction, as the app does. */
function sendRequest(client, endpoint, requestBody) {
  return pRetry(
    async () => {
      const { body } = await client.callEndpoint(endpoint, requestBody);
      expect(body.error?.code).not.toBe('rate-limited');
      return body;
    },
    { retries: 3, randomize: true },
  );
}

/** The last two views compete for the last free one. */
async function viewParcels(client) {
  const viewParcel = (parcel) =>
    sendRequest(client, lookupParcelEndpoint, { ...parcel, kind: 'id' });
  const views = [];
  for (const parcel of PARCELS.slice(0, -2)) {
    views.push(await viewParcel(parcel));
  }
  return [...views, ...(await Promise.all(PARCELS.slice(-2).map(viewParcel)))];
}

/** Pushes a new project with notes, and resolves to the records that the server accepted. */
async function pushProject(client) {
  const projectId = randomUUID();
  const notes = Array.from({ length: 3 }, () => createNoteChange(projectId, client.account.uid));
  const changes = [createProjectChange(projectId), ...notes];
  const { refusals } = await sendRequest(client, syncEndpoint, {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: 0,
    changes,
  });
  return changes
    .map(({ record }) => record)
    .filter((record) => refusals.every(({ id }) => id !== record.id));
}

/** Every text that the user writes is its uid. */
async function runUserSession(client) {
  const { uid } = client.account;
  const [views, acceptedRecords] = await Promise.all([
    viewParcels(client),
    Promise.all([pushProject(client), pushProject(client)]).then((pushes) => pushes.flat()),
    sendRequest(client, sendChatMessageEndpoint, { id: randomUUID(), body: uid, language: 'en' }),
  ]);
  const { changes } = await sendRequest(client, syncEndpoint, {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: 0,
    changes: [],
  });
  const { messages } = await sendRequest(client, listChatMessagesEndpoint, { cursor: 0 });
  return {
    uid,
    views,
    acceptedRecords,
    pulledRecords: changes.map(({ record }) => record),
    messages,
  };
}

describe(`${USER_COUNT} concurrent free users who each send competing requests`, () => {
  let sessions;

  beforeAll(async () => {
    const clients = await Promise.all(
      Array.from({ length: USER_COUNT }, server.createSignedInClient),
    );
    sessions = await Promise.all(clients.map(runUserSession));
  });

  test('pull every record that the server accepted', () => {
    for (const { pulledRecords, acceptedRecords } of sessions) {
      expect(pulledRecords).toEqual(expect.arrayContaining(acceptedRecords));
    }
  });

  test('are refused exactly the view after the last free one', () => {
    for (const { views } of sessions) {
      expect(views.flatMap(({ error }) => error?.code ?? [])).toEqual(['quota-exceeded']);
    }
  });

  test('store one project each', () => {
    for (const { pulledRecords } of sessions) {
      expect(pulledRecords.filter(({ type }) => type === 'project')).toHaveLength(
        LIMITS.freeProjectCount,
      );
    }
  });

  test('receive only their own notes and messages', () => {
    for (const { uid, pulledRecords, messages } of sessions) {
      const texts = [
        ...pulledRecords.flatMap(({ text }) => text ?? []),
        ...messages.map(({ body }) => body),
      ];
      expect(new Set(texts)).toEqual(new Set([uid]));
    }
  });
});
