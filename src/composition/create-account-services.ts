import type { AccountAdapters, AccountServices } from '@/application/account/account-services';
import { createScreenPrompt } from '@/application/account/screen-prompt';
import { GUEST_SESSION, sessionSchema } from '@/application/account/session';
import type { CoreServices } from '@/application/core/core-services';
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
  return {
    session,
    accountErasureHandlers: new Set(),
    signInPrompt: createScreenPrompt(),
    paywallPrompt: createScreenPrompt(),
  };
}
