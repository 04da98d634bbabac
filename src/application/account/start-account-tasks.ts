import { hasErrorCode } from '@/domain/errors/app-error';
import { runInBackground, startBackgroundTask, type BackgroundTask } from '../core/background-task';
import type { AccountContext } from './account-services';
import { removeAccountIfDeleted, resumePendingErasures } from './delete-account';
import { refreshEntitlement } from './subscription';
import { syncPreferences } from './sync-preferences';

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

function startAccountTask(
  context: AccountContext,
  runForAccount: (context: AccountContext, uid: string) => Promise<void>,
): BackgroundTask {
  return startBackgroundTask(context, {
    async runOnce() {
      const { account } = context.session.getState();
      if (account) {
        await runForAccount(context, account.uid);
      }
    },
  });
}

/** Keeps the entitlement and the preferences current. Call it after every erasure handler is added. */
export function startAccountTasks(context: AccountContext): void {
  startAccountTask(context, refreshAccount);
  const preferenceSync = startAccountTask(context, syncPreferences);
  context.preferences.subscribe(() => preferenceSync.scheduleRun());
  runInBackground(context, resumePendingErasures(context));
}
