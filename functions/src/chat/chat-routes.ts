import { millisecondsInHour } from 'date-fns/constants';
import { listChatMessagesEndpoint, sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import type { Dependencies } from '../dependencies';
import { consumeRateLimits, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { createSupportNotifier } from './support-notifications';
import { advanceReadCursor, appendMessage, listMessages } from './support-threads';

const PAGE_SIZE = 100;
const MESSAGES_PER_ACCOUNT: RateLimit = {
  name: 'chat-messages',
  maxCount: 30,
  windowMs: millisecondsInHour,
};

export function addChatRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const notifier = createSupportNotifier(dependencies, dependencies.mailer);

  addEndpoint(sendChatMessageEndpoint, async ({ id, body, language }, { account }) => {
    await consumeRateLimits(dependencies, [{ limit: MESSAGES_PER_ACCOUNT, key: account.uid }]);
    const owner = { ...account, language };
    const message = await appendMessage(dependencies, owner, { id, body, fromSupport: false });
    if (message) {
      await notifier.notifySupport(account.uid, message);
    }
    return {};
  });

  addEndpoint(listChatMessagesEndpoint, async ({ cursor, readCursor }, { account }) => {
    const page = { cursor, maxCount: PAGE_SIZE };
    const messages = await listMessages(dependencies, account.uid, page);
    return {
      messages,
      hasMore: messages.length === PAGE_SIZE,
      readCursor: await advanceReadCursor(dependencies, account.uid, readCursor),
    };
  });
}
