import type { QueryKey } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { listChatMessagesEndpoint, sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import type { ChatMessage } from '@/domain/chat/chat-message';
import type { CoreServices } from '../core/core-services';
import type { ChatRepository, SupportChat } from './chat-services';

type ChatContext = Pick<
  CoreServices,
  'api' | 'clock' | 'createUuid' | 'preferences' | 'queryClient'
> & {
  chatRepository: ChatRepository;
};

export function getThreadQueryKey(uid: string | undefined): QueryKey {
  return ['chat', uid, 'messages'];
}

async function saveMessages(
  { chatRepository, queryClient }: ChatContext,
  uid: string,
  messages: ChatMessage[],
): Promise<void> {
  for (const message of messages) {
    await chatRepository.saveMessage(uid, message);
  }
  await queryClient.invalidateQueries({ queryKey: getThreadQueryKey(uid) });
}

async function queueMessage(context: ChatContext, uid: string, body: string): Promise<void> {
  const previousSentAt = (await context.chatRepository.listMessages(uid)).at(-1)?.sentAt ?? 0;
  const message: ChatMessage = {
    id: context.createUuid(),
    fromSupport: false,
    body,
    // The queue is ordered by `sentAt`, and the device clock can move backwards.
    sentAt: Math.max(context.clock.now(), previousSentAt + 1),
    sequenceNumber: null,
    state: 'queued',
    isRead: true,
  };
  await saveMessages(context, uid, [message]);
}

async function sendQueuedMessages(context: ChatContext, uid: string): Promise<void> {
  const { api, chatRepository, preferences } = context;
  const { language } = preferences.getState();
  const messages = await chatRepository.listMessages(uid);
  for (const message of messages.filter(({ state }) => state === 'queued')) {
    const { id, body } = message;
    await api.callEndpoint(sendChatMessageEndpoint, { id, body, language }, { uid });
    await saveMessages(context, uid, [{ ...message, state: 'sent' }]);
  }
}

function getLastSequenceNumber(messages: ChatMessage[]): number {
  return Math.max(0, ...messages.map(({ sequenceNumber }) => sequenceNumber ?? 0));
}

async function markMessagesRead(
  context: ChatContext,
  uid: string,
  readCursor: number,
): Promise<void> {
  const messages = await context.chatRepository.listMessages(uid);
  const readMessages = messages
    .filter(({ isRead, sequenceNumber }) => !isRead && (sequenceNumber ?? 0) <= readCursor)
    .map((message) => ({ ...message, isRead: true }));
  await saveMessages(context, uid, readMessages);
}

/** Messages are saved in thread order, so the highest stored sequence number is the cursor. */
async function pullMessages(context: ChatContext, uid: string): Promise<void> {
  const storedMessages = await context.chatRepository.listMessages(uid);
  const readReplies = storedMessages.filter(({ fromSupport, isRead }) => fromSupport && isRead);
  const cursors = {
    cursor: getLastSequenceNumber(storedMessages),
    readCursor: getLastSequenceNumber(readReplies),
  };
  const page = await context.api.callEndpoint(listChatMessagesEndpoint, cursors, { uid });
  await saveMessages(
    context,
    uid,
    page.messages.map((message) => ({
      ...message,
      state: 'sent',
      isRead: !message.fromSupport || message.sequenceNumber <= page.readCursor,
    })),
  );
  if (page.readCursor > cursors.readCursor) {
    await markMessagesRead(context, uid, page.readCursor);
  }
  if (page.hasMore) {
    await pullMessages(context, uid);
  }
}

async function syncThread(context: ChatContext, uid: string): Promise<void> {
  try {
    await sendQueuedMessages(context, uid);
  } finally {
    // Replies arrive even while the server's rate limit holds the queue back.
    await pullMessages(context, uid);
  }
}

export function createSupportChat(context: ChatContext): SupportChat {
  const runSerially = pLimit(1);
  return {
    queueMessage: (uid, body) => queueMessage(context, uid, body),
    syncThread: (uid) => runSerially(() => syncThread(context, uid)),
    markThreadRead: (uid) => markMessagesRead(context, uid, Infinity),
    waitUntilIdle: () => runSerially(() => undefined),
  };
}
