import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startChatSync } from '@/application/chat/start-chat-sync';
import { sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { AppError } from '@/domain/errors/app-error';
import {
  createAccountContext,
  restartAccountContext,
  TEST_UID,
} from '../../support/account-context';

const PAGE_SIZE = 2;

function createChatApi() {
  const api = {
    thread: [],
    readCursor: 0,
    sendError: null,
    appendMessage({ id = randomUUID(), body, fromSupport = false }) {
      if (!api.thread.some((message) => message.id === id)) {
        api.thread.push({
          id,
          body,
          fromSupport,
          sentAt: Date.now(),
          sequenceNumber: api.thread.length + 1,
        });
      }
    },
    async callEndpoint(endpoint, request) {
      if (endpoint !== sendChatMessageEndpoint) {
        const messages = api.thread.slice(request.cursor, request.cursor + PAGE_SIZE);
        return { messages, hasMore: messages.length === PAGE_SIZE, readCursor: api.readCursor };
      }
      if (api.sendError) {
        throw api.sendError;
      }
      api.appendMessage(request);
      return {};
    },
  };
  return api;
}

function createContext() {
  return createAccountContext({ api: createChatApi() });
}

test('sends messages in the order of writing after the clock moved backwards', async () => {
  const { api, clock, supportChat } = await createContext();
  await supportChat.queueMessage(TEST_UID, 'First');
  clock.offsetMs = -60_000;
  await supportChat.queueMessage(TEST_UID, 'Second');

  await supportChat.syncThread(TEST_UID);

  expect(api.thread).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test('pulls every page of a long thread', async () => {
  const { api, chatRepository, supportChat } = await createContext();
  ['1', '2', '3', '4', '5'].forEach((body) => api.appendMessage({ body }));

  await supportChat.syncThread(TEST_UID);

  expect(await chatRepository.listMessages(TEST_UID)).toMatchObject(api.thread);
});

test('pulls a reply while the rate limit holds a message back', async () => {
  const { api, chatRepository, supportChat } = await createContext();
  await supportChat.queueMessage(TEST_UID, 'Question');
  api.appendMessage({ body: 'Reply', fromSupport: true });
  api.sendError = new AppError('rate-limited', 'injected fault');

  await expect(supportChat.syncThread(TEST_UID)).rejects.toThrow('injected fault');

  expect(await chatRepository.listMessages(TEST_UID)).toMatchObject([
    { body: 'Reply', isRead: false },
    { body: 'Question', state: 'queued' },
  ]);
});

test('retries a failed send without a further trigger', async () => {
  const context = await createContext();
  const { api, supportChat } = context;
  const shutdown = new AbortController();
  onTestFinished(() => shutdown.abort());
  await supportChat.queueMessage(TEST_UID, 'Question');
  api.sendError = new AppError('server-unavailable', 'injected fault');
  const chatSync = startChatSync({ ...context, shutdownSignal: shutdown.signal });
  await expect(chatSync.runNow()).rejects.toBe(api.sendError);

  api.sendError = null;

  await expect.poll(() => api.thread).toMatchObject([{ body: 'Question' }]);
});

test('keeps a reply read after the next sync', async () => {
  const { api, chatRepository, supportChat } = await createContext();
  api.appendMessage({ body: 'Reply', fromSupport: true });
  await supportChat.syncThread(TEST_UID);
  await supportChat.markThreadRead(TEST_UID);

  await supportChat.syncThread(TEST_UID);

  expect(await chatRepository.listMessages(TEST_UID)).toMatchObject([{ isRead: true }]);
});

test('marks a stored reply as read once another device has read it', async () => {
  const { api, chatRepository, supportChat } = await createContext();
  api.appendMessage({ body: 'First reply', fromSupport: true });
  api.appendMessage({ body: 'Second reply', fromSupport: true });
  await supportChat.syncThread(TEST_UID);
  api.readCursor = 1;

  await supportChat.syncThread(TEST_UID);

  expect(await chatRepository.listMessages(TEST_UID)).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
});

// The sync marks two messages as sent and then stores both again as pulled.
test.each([0, 1, 2, 3])(
  'holds each message once after an interruption at write %i',
  async (writeCount) => {
    const context = await createContext();
    await context.supportChat.queueMessage(TEST_UID, 'First');
    await context.supportChat.queueMessage(TEST_UID, 'Second');
    context.disk.failAfterWrites(writeCount);
    await expect(context.supportChat.syncThread(TEST_UID)).rejects.toThrow('injected fault');
    context.disk.clearFault();

    const { api, chatRepository, supportChat } = await restartAccountContext(context);
    await supportChat.syncThread(TEST_UID);

    expect(api.thread).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
    expect(await chatRepository.listMessages(TEST_UID)).toMatchObject(api.thread);
  },
);

test('lists the other messages when one is corrupt', async () => {
  const { chatRepository, keyValueStore, supportChat } = await createContext();
  await supportChat.queueMessage(TEST_UID, 'Damaged');
  const [damagedKey] = await keyValueStore.listKeys('accounts/');
  await supportChat.queueMessage(TEST_UID, 'Intact');

  await keyValueStore.setItem(damagedKey, '{"id":');

  expect(await chatRepository.listMessages(TEST_UID)).toMatchObject([{ body: 'Intact' }]);
});
