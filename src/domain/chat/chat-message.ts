import { z } from 'zod';
import { LIMITS } from '../limits';

export const chatBodySchema = z.string().trim().min(1).max(LIMITS.chatMessageLength);

/** A message as the server stores it. */
export const threadMessageSchema = z.object({
  id: z.uuid(),
  fromSupport: z.boolean(),
  body: chatBodySchema,
  sentAt: z.int(),
  /** The position in the thread, from 1. */
  sequenceNumber: z.int().positive(),
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

/** A message as the device stores it. */
export const chatMessageSchema = threadMessageSchema.extend({
  /** Null until the message has been pulled from the server. */
  sequenceNumber: z.int().positive().nullable(),
  state: z.enum(['queued', 'sent']),
  isRead: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Orders pulled messages as on the server, followed by the others in the order of writing. */
export function compareChatMessages(first: ChatMessage, second: ChatMessage): number {
  const firstPosition = first.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
  const secondPosition = second.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
  return firstPosition - secondPosition || first.sentAt - second.sentAt;
}
