import { z } from 'zod';
import { chatBodySchema, threadMessageSchema } from '../chat/chat-message';
import { languageSchema } from '../language';
import { defineEndpoint } from './endpoint';

/** Idempotent: a repeated `id` stores nothing. */
export const sendChatMessageEndpoint = defineEndpoint({
  path: '/chat/send',
  access: 'account',
  requestSchema: z.strictObject({ id: z.uuid(), body: chatBodySchema, language: languageSchema }),
  responseSchema: z.object({}),
});

/** The sequence number of the last reply that was read; 0 before the first. */
const readCursorSchema = z.int().nonnegative();

/** Also stores the device's `readCursor`, and answers with the highest of all devices. */
export const listChatMessagesEndpoint = defineEndpoint({
  path: '/chat/list',
  access: 'account',
  requestSchema: z.object({
    cursor: z.int().nonnegative(),
    readCursor: readCursorSchema.default(0),
  }),
  responseSchema: z.object({
    messages: z.array(threadMessageSchema),
    hasMore: z.boolean(),
    readCursor: readCursorSchema,
  }),
});
