import type { AccountServices } from '@/application/account/account-services';
import type { ChatServices } from '@/application/chat/chat-services';
import { startChatSync } from '@/application/chat/start-chat-sync';
import { createSupportChat } from '@/application/chat/support-chat';
import type { CoreServices } from '@/application/core/core-services';
import { createChatRepository } from '@/database/chat-repository';

export function createChatServices(
  base: CoreServices & Pick<AccountServices, 'session' | 'accountErasureHandlers'>,
): ChatServices {
  const chatRepository = createChatRepository(base);
  const supportChat = createSupportChat({ ...base, chatRepository });
  // A running pull would otherwise store messages after the erasure.
  base.accountErasureHandlers.add(supportChat.waitUntilIdle);
  const chatSync = startChatSync({ ...base, chatRepository, supportChat });
  return { chatRepository, supportChat, chatSync };
}
