import { QueryClient } from '@tanstack/react-query';
import { createDefaultPreferences } from '@/application/core/default-preferences';
import { createAccountServices } from '@/composition/create-account-services';
import { createChatServices } from '@/composition/create-chat-services';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { preferencesSchema } from '@/domain/preferences';
import { FakeBilling } from '../../dev/account/fake-billing';
import { createTestCoreAdapters } from './adapters/core-adapters';

export const TEST_UID = 'owner';

/** The account services on fake storage, signed in as `TEST_UID`. `ports` supplies the remote side. */
export async function createAccountContext(ports) {
  const core = createTestCoreAdapters();
  const context = await restartAccountContext({
    ...core,
    queryClient: new QueryClient(),
    preferences: await loadPersistedStore(core, {
      key: 'device/preferences',
      schema: preferencesSchema,
      defaultState: createDefaultPreferences(core.deviceLocale),
    }),
    authenticator: { signOut: async () => undefined },
    billing: new FakeBilling(core),
    ...ports,
  });
  const account = { uid: TEST_UID, email: 'owner@example.test' };
  await context.session.updateState((session) => ({ ...session, account }));
  return context;
}

/** Constructs the account services again from what `context` has stored. */
export async function restartAccountContext(context) {
  const withAccount = { ...context, ...(await createAccountServices(context)) };
  // The aborted signal keeps the chat's background task from running.
  return {
    ...withAccount,
    ...createChatServices({ ...withAccount, shutdownSignal: AbortSignal.abort() }),
  };
}
