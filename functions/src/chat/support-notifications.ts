import { z } from 'zod';
import { threadMessageSchema, type ThreadMessage } from '@/domain/chat/chat-message';
import type { Mailer } from '../mail/mailer';
import type { ServerContext } from '../server-context';
import { getMessageCollection, MESSAGE_COLLECTION, readThread } from './support-threads';

export interface SupportNotifier {
  /** Never rejects: the message is already stored, and a failed notification stays pending. */
  notifySupport(uid: string, message: ThreadMessage): Promise<void>;
  sendPendingNotifications(): Promise<void>;
}

const environmentSchema = z.object({ SUPPORT_EMAIL: z.email() });

export function createSupportNotifier(context: ServerContext, mailer: Mailer): SupportNotifier {
  const { environment, firestore, logger } = context;
  const { SUPPORT_EMAIL } = environmentSchema.parse(environment);

  async function notifySupport(uid: string, { id, body }: ThreadMessage): Promise<void> {
    try {
      const { email, language } = (await readThread(context, uid)).owner;
      await mailer.sendMail({
        to: SUPPORT_EMAIL,
        subject: `Support message from ${email} (${language})`,
        text: `To answer: npm run support -- reply ${uid} "<text>"\n\nThe user wrote:\n\n${body}`,
      });
      await getMessageCollection(firestore, uid).doc(id).update({ isNotificationPending: false });
    } catch (error) {
      logger.warn(`support notification failed for messageId=${id}`, error);
    }
  }

  return {
    notifySupport,
    sendPendingNotifications: async () => {
      const { docs } = await firestore
        .collectionGroup(MESSAGE_COLLECTION)
        .where('isNotificationPending', '==', true)
        .get();
      for (const snapshot of docs) {
        await notifySupport(snapshot.get('userId'), threadMessageSchema.parse(snapshot.data()));
      }
    },
  };
}
