import { randomUUID } from 'node:crypto';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Account } from '@/domain/account/account';
import { threadMessageSchema, type ThreadMessage } from '@/domain/chat/chat-message';
import { clamp } from '@/domain/clamp';
import { AppError } from '@/domain/errors/app-error';
import type { Language } from '@/domain/language';
import { getUserReference } from '../identity/user-reference';
import type { ServerContext } from '../server-context';

export interface ThreadOwner extends Account {
  language: Language;
}

/** `supportThreads/{uid}`. */
export interface SupportThread {
  owner: ThreadOwner;
  messageCount: number;
  lastMessageAt: number;
  /** True while the owner waits for a reply. */
  isOpen: boolean;
  /** The sequence number of the last reply that the owner has read. */
  readCursor?: number;
}

type ThreadContext = Pick<ServerContext, 'firestore' | 'clock'>;

export const MESSAGE_COLLECTION = 'messages';

function getThreadCollection(firestore: Firestore): CollectionReference<SupportThread> {
  return firestore.collection('supportThreads') as CollectionReference<SupportThread>;
}

export function getThreadReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<SupportThread> {
  return getThreadCollection(firestore).doc(uid);
}

export function getMessageCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserReference(firestore, uid).collection(MESSAGE_COLLECTION);
}

/** Resolves to null when the thread already has a message with `draft.id`. */
export function appendMessage(
  { firestore, clock }: ThreadContext,
  owner: ThreadOwner,
  draft: Pick<ThreadMessage, 'id' | 'body' | 'fromSupport'>,
): Promise<ThreadMessage | null> {
  const threadReference = getThreadReference(firestore, owner.uid);
  const messageReference = getMessageCollection(firestore, owner.uid).doc(draft.id);
  return firestore.runTransaction(async (transaction) => {
    const thread = (await transaction.get(threadReference)).data();
    if ((await transaction.get(messageReference)).exists) {
      return null;
    }
    const sequenceNumber = (thread?.messageCount ?? 0) + 1;
    const message = { ...draft, sentAt: clock.now(), sequenceNumber };
    const isFromOwner = !draft.fromSupport;
    transaction.create(messageReference, {
      ...message,
      userId: owner.uid,
      isNotificationPending: isFromOwner,
    });
    transaction.set(threadReference, {
      ...thread,
      owner,
      messageCount: sequenceNumber,
      lastMessageAt: message.sentAt,
      isOpen: isFromOwner,
    });
    return message;
  });
}

/** Lists up to `maxCount` messages after the sequence number `cursor`, oldest first. */
export async function listMessages(
  { firestore }: ThreadContext,
  uid: string,
  { cursor, maxCount }: { cursor: number; maxCount: number },
): Promise<ThreadMessage[]> {
  const { docs } = await getMessageCollection(firestore, uid)
    .orderBy('sequenceNumber')
    .startAfter(cursor)
    .limit(maxCount)
    .get();
  return docs.map((snapshot) => threadMessageSchema.parse(snapshot.data()));
}

/** Raises the thread's read cursor to at most its last message, and resolves to the stored value. */
export function advanceReadCursor(
  { firestore }: ThreadContext,
  uid: string,
  deviceReadCursor: number,
): Promise<number> {
  const reference = getThreadReference(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const { messageCount = 0, readCursor: storedReadCursor = 0 } =
      (await transaction.get(reference)).data() ?? {};
    const readCursor = clamp(deviceReadCursor, storedReadCursor, messageCount);
    if (readCursor > storedReadCursor) {
      transaction.update(reference, { readCursor });
    }
    return readCursor;
  });
}

export async function readThread(
  { firestore }: ThreadContext,
  uid: string,
): Promise<SupportThread> {
  const thread = (await getThreadReference(firestore, uid).get()).data();
  if (!thread) {
    throw new AppError('not-found', `no support thread exists for uid=${uid}`);
  }
  return thread;
}

/** The thread that has waited longest comes first. */
export async function listOpenThreads({ firestore }: ThreadContext): Promise<SupportThread[]> {
  const { docs } = await getThreadCollection(firestore).where('isOpen', '==', true).get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.lastMessageAt - second.lastMessageAt);
}

/** No route calls this: only an operator with Admin SDK credentials writes as support. */
export async function replyToThread(
  context: ThreadContext,
  uid: string,
  body: string,
): Promise<void> {
  const { owner } = await readThread(context, uid);
  await appendMessage(context, owner, { id: randomUUID(), body, fromSupport: true });
}

export async function closeThread({ firestore }: ThreadContext, uid: string): Promise<void> {
  await getThreadReference(firestore, uid).update({ isOpen: false });
}
