import { hasErrorCode } from '@/domain/errors/app-error';
import type { AccountContext } from './account-services';
import { removeAccountIfDeleted, resumePendingErasures } from './delete-account';
import { runInBackground } from './run-in-background';
import { refreshEntitlement } from './subscription';
import { syncPreferences } from './sync-preferences';

type AccountTask = (context: AccountContext, uid: string) => Promise<void>;

const CHAT_RETRY_INTERVAL_MS = 60_000;

async function refreshAccount(context: AccountContext, uid: string): Promise<void> {
  try {
    await refreshEntitlement(context, uid);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    await removeAccountIfDeleted(context, uid);
  }
}

/** Most users never write to support, so a device without a thread makes no request. */
async function syncExistingThread(context: AccountContext, uid: string): Promise<void> {
  if ((await context.chatRepository.listMessages(uid)).length > 0) {
    await context.supportChat.syncThread(uid);
  }
}

async function retryQueuedMessages(context: AccountContext, uid: string): Promise<void> {
  const messages = await context.chatRepository.listMessages(uid);
  if (messages.some(({ state }) => state === 'queued')) {
    await context.supportChat.syncThread(uid);
  }
}

function runTasks(context: AccountContext, tasks: AccountTask[]): void {
  const { account } = context.session.getState();
  if (account && context.network.getState().isOnline && context.appState.getState().isForeground) {
    tasks.forEach((runTask) => runInBackground(context, runTask(context, account.uid)));
  }
}

/**
 * Keeps the entitlement, the preferences and the support thread current: at start-up, on sign-in,
 * on foreground and on reconnection. Call it after every feature has added its erasure handler.
 */
export function startAccountTasks(context: AccountContext): void {
  const { appState, network, preferences, session, shutdownSignal } = context;
  const refreshAll = (): void =>
    runTasks(context, [refreshAccount, syncPreferences, syncExistingThread]);

  const unsubscribers = [
    network.subscribe(({ isOnline }, previous) => isOnline !== previous.isOnline && refreshAll()),
    appState.subscribe(
      ({ isForeground }, previous) => isForeground !== previous.isForeground && refreshAll(),
    ),
    session.subscribe(({ account }, previous) => account !== previous.account && refreshAll()),
    preferences.subscribe(() => runTasks(context, [syncPreferences])),
  ];
  const retryTimer = setInterval(
    () => runTasks(context, [retryQueuedMessages]),
    CHAT_RETRY_INTERVAL_MS,
  );
  shutdownSignal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearInterval(retryTimer);
  });

  runInBackground(context, resumePendingErasures(context));
  refreshAll();
}
