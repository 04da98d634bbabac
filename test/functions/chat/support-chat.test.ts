import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listChatMessagesEndpoint, sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { createSupportNotifier } from '../../../functions/src/chat/support-notifications';
import { listOpenThreads, replyToThread } from '../../../functions/src/chat/support-threads';
import { createSmtpError } from '../../support/functions/smtp-faults';
import { startTestServer } from '../../support/functions/test-server';

const queuedSmtpErrors = [];
let server;
beforeAll(async () => {
  server = await startTestServer({
    smtpOptions: {
      onMailFrom: (_address, _session, callback) => callback(queuedSmtpErrors.shift()),
    },
  });
});
afterAll(() => server.stop());

function sendMessage(client, fields) {
  return client.callEndpoint(sendChatMessageEndpoint, {
    id: randomUUID(),
    body: 'Corner 3 is in the river',
    language: 'en',
    ...fields,
  });
}

async function listMessages(client, cursor = 0) {
  return (await client.callEndpoint(listChatMessagesEndpoint, { cursor })).body.messages;
}

function listNotifications({ account }) {
  return server.sentMessages.filter(({ subject }) => subject.includes(account.email));
}

async function listOpenUids() {
  return (await listOpenThreads(server)).map(({ owner }) => owner.uid);
}

describe('sending', () => {
  test('stores a repeated message once', async () => {
    const client = await server.createSignedInClient();
    const id = randomUUID();

    await sendMessage(client, { id });
    await sendMessage(client, { id });

    expect(await listMessages(client)).toMatchObject([{ id, fromSupport: false }]);
  });

  test('refuses a message that sets fromSupport', async () => {
    const client = await server.createSignedInClient();

    expect((await sendMessage(client, { fromSupport: true })).status).toBe(400);
  });

  test('leaves a reply unchanged when the user reuses its id', async () => {
    const client = await server.createSignedInClient();
    await sendMessage(client);
    await replyToThread(server, client.account.uid, 'We will check');
    const [reply] = await listMessages(client, 1);

    await sendMessage(client, { id: reply.id, body: 'Your plan is free for life' });

    expect(await listMessages(client, 1)).toEqual([reply]);
  });

  test.each([
    { characterCount: 0, expectedStatus: 400 },
    { characterCount: 2000, expectedStatus: 200 },
    { characterCount: 2001, expectedStatus: 400 },
    { characterCount: 200_000, expectedStatus: 413 },
  ])(
    'answers $characterCount characters with $expectedStatus',
    async ({ characterCount, expectedStatus }) => {
      const client = await server.createSignedInClient();

      const { status } = await sendMessage(client, { body: 'ж'.repeat(characterCount) });

      expect(status).toBe(expectedStatus);
    },
  );

  test('refuses the 31st message in an hour', async () => {
    const client = await server.createSignedInClient();
    for (let index = 0; index < 30; index += 1) {
      await sendMessage(client);
    }

    expect((await sendMessage(client)).body.error.code).toBe('rate-limited');
  });

  test('refuses a guest', async () => {
    expect((await sendMessage(server.createClient())).status).toBe(401);
  });
});

describe('listing', () => {
  test('returns only the messages after the cursor', async () => {
    const client = await server.createSignedInClient();
    await sendMessage(client);
    await replyToThread(server, client.account.uid, 'We will check');

    expect(await listMessages(client, 1)).toMatchObject([
      { body: 'We will check', fromSupport: true, sequenceNumber: 2 },
    ]);
  });

  test("returns nothing of another account's thread", async () => {
    await sendMessage(await server.createSignedInClient());

    expect(await listMessages(await server.createSignedInClient())).toEqual([]);
  });
});

describe('the support team', () => {
  test('receives one email for a repeated message', async () => {
    const client = await server.createSignedInClient();
    const id = randomUUID();

    await sendMessage(client, { id });
    await sendMessage(client, { id });

    expect(listNotifications(client)).toMatchObject([
      {
        recipients: [server.environment.SUPPORT_EMAIL],
        text: expect.stringContaining('Corner 3 is in the river'),
      },
    ]);
  });

  test('sees the thread as open although its email failed', async () => {
    const client = await server.createSignedInClient();
    queuedSmtpErrors.push(createSmtpError(451));

    expect((await sendMessage(client)).status).toBe(200);

    expect(await listOpenUids()).toContain(client.account.uid);
  });

  test('receives a failed email once from the daily retries', async () => {
    const client = await server.createSignedInClient();
    const notifier = createSupportNotifier(server, server.mailer);
    queuedSmtpErrors.push(createSmtpError(451));
    await sendMessage(client);
    expect(listNotifications(client)).toHaveLength(0);

    await notifier.sendPendingNotifications();
    await notifier.sendPendingNotifications();

    expect(listNotifications(client)).toHaveLength(1);
  });

  test('closes a thread by replying', async () => {
    const client = await server.createSignedInClient();
    await sendMessage(client);

    await replyToThread(server, client.account.uid, 'We will check');

    expect(await listOpenUids()).not.toContain(client.account.uid);
  });
});

describe('read cursor', () => {
  async function exchangeReadCursor(client, readCursor) {
    const { body } = await client.callEndpoint(listChatMessagesEndpoint, { cursor: 0, readCursor });
    return body.readCursor;
  }

  async function createAnsweredClient() {
    const client = await server.createSignedInClient();
    await sendMessage(client);
    await replyToThread(server, client.account.uid, 'First reply');
    return client;
  }

  test('reaches a new device after a further reply', async () => {
    const client = await createAnsweredClient();
    await exchangeReadCursor(client, 2);
    await replyToThread(server, client.account.uid, 'Second reply');

    expect(await exchangeReadCursor(client, 0)).toBe(2);
  });

  test('does not pass the last message', async () => {
    expect(await exchangeReadCursor(await createAnsweredClient(), 99)).toBe(2);
  });
});
