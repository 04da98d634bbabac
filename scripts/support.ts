// Lists, shows, answers and closes support threads.
import { z } from 'zod';
import { uidSchema } from '@/domain/account/account';
import { chatBodySchema } from '@/domain/chat/chat-message';
import { LIMITS } from '@/domain/limits';
import {
  closeThread,
  listMessages,
  listOpenThreads,
  readThread,
  replyToThread,
} from '../functions/src/chat/support-threads';
import type { ServerContext } from '../functions/src/server-context';
import { createOperatorContext } from './operator-context';
import { runMain } from './run-main';

const USAGE = `Usage: npm run support -- <command>
  list                List the threads that wait for a reply
  show <uid>          Print a thread
  reply <uid> <text>  Answer with up to ${LIMITS.chatMessageLength} characters
  close <uid>         Take a thread off the list without a reply`;

const commandSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.literal('show'), uidSchema]),
  z.tuple([z.literal('reply'), uidSchema, chatBodySchema]),
  z.tuple([z.literal('close'), uidSchema]),
]);

/** Indents a user's text and replaces control characters, which a terminal would interpret. */
function formatBody(body: string): string {
  return body
    .split('\n')
    .map((line) => `  ${line.replace(/\p{Cc}/gu, ' ')}`)
    .join('\n');
}

async function printOpenThreads(context: ServerContext): Promise<void> {
  const threads = await listOpenThreads(context);
  console.log(`Open threads: ${threads.length}`);
  for (const { owner, lastMessageAt } of threads) {
    console.log(new Date(lastMessageAt).toISOString(), owner.uid, owner.language, owner.email);
  }
}

async function printThread(context: ServerContext, uid: string): Promise<void> {
  const { owner, messageCount } = await readThread(context, uid);
  const messages = await listMessages(context, uid, { cursor: 0, maxCount: messageCount });
  for (const { sentAt, fromSupport, body } of messages) {
    console.log(new Date(sentAt).toISOString(), fromSupport ? 'Support' : owner.email);
    console.log(formatBody(body));
  }
}

runMain(async () => {
  const command = commandSchema.safeParse(process.argv.slice(2)).data;
  if (!command) {
    throw new Error(USAGE);
  }
  const context = createOperatorContext();
  switch (command[0]) {
    case 'list':
      return printOpenThreads(context);
    case 'show':
      return printThread(context, command[1]);
    case 'reply':
      await replyToThread(context, command[1], command[2]);
      return printThread(context, command[1]);
    case 'close':
      await closeThread(context, command[1]);
      return printOpenThreads(context);
  }
});
