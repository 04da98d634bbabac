import type { AccountAdapters, AccountServices } from '@/application/account/account-services';
import { createScreenPrompt } from '@/application/account/screen-prompt';
import { GUEST_SESSION, sessionSchema } from '@/application/account/session';
import { createSupportChat } from '@/application/chat/support-chat';
import type { CoreServices } from '@/application/core/core-services';
import { createChatRepository } from '@/database/chat-repository';
import { loadPersistedStore } from '@/database/load-persisted-store';

export async function createAccountServices(
  base: CoreServices & AccountAdapters,
): Promise<AccountServices> {
  const session = await loadPersistedStore(base, {
    key: 'device/session',
    schema: sessionSchema,
    defaultState: GUEST_SESSION,
  });
  if (!session.getState().account) {
    // Keychain entries outlast a reinstallation and an interrupted sign-out.
    base.authenticator.signOut().catch(base.crashReporter.reportError);
  }
  const chatRepository = createChatRepository(base);
  const supportChat = createSupportChat({ ...base, chatRepository });
  return {
    session,
    // A running pull would otherwise store messages after the erasure.
    accountErasureHandlers: new Set([supportChat.waitUntilIdle]),
    signInPrompt: createScreenPrompt(),
    paywallPrompt: createScreenPrompt(),
    chatRepository,
    supportChat,
  };
}
