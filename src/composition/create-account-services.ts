import type { QueryClient } from '@tanstack/react-query';
import type { AccountAdapters, AccountServices } from '@/application/account/account-services';
import { createScreenPrompt } from '@/application/account/screen-prompt';
import { subscribeToSignOut } from '@/application/account/subscribe-to-sign-out';
import type { CoreServices } from '@/application/core/core-services';
import { refetchProjectQueries } from '@/application/project/project-queries';
import { SESSION_STORE } from '@/database/device-stores';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { RECORD_TYPES } from '@/domain/records/records';

/** A sign-out discards every result. A sign-in keeps each one until it has been read again. */
function updateQueriesOnAccountChange(
  session: AccountServices['session'],
  queryClient: QueryClient,
): void {
  subscribeToSignOut(session, () => queryClient.removeQueries());
  session.subscribe(({ account }, previous) => {
    if (account && !previous.account) {
      refetchProjectQueries(queryClient, RECORD_TYPES);
    }
  });
}

export async function createAccountServices(
  base: CoreServices & AccountAdapters,
): Promise<AccountServices> {
  const session = await loadPersistedStore(base, SESSION_STORE);
  if (!session.getState().account) {
    // Keychain entries outlast a reinstallation and an interrupted sign-out.
    base.authenticator.signOut().catch(base.crashReporter.reportError);
  }
  updateQueriesOnAccountChange(session, base.queryClient);
  return {
    session,
    accountErasureHandlers: new Set(),
    signInPrompt: createScreenPrompt(),
    paywallPrompt: createScreenPrompt(),
  };
}
