import { hasErrorCode } from '@/domain/errors/app-error';
import {
  runInBackground,
  startAccountTask,
  startBackgroundTask,
  type TaskContext,
} from '../core/background-task';
import {
  eraseSignedOutAccounts,
  removeAccountIfDeleted,
  resumePendingErasures,
  type DeletionContext,
} from './delete-account';
import { refreshEntitlement, type SubscriptionContext } from './subscription';
import { syncPreferences, type PreferenceContext } from './sync-preferences';

type AccountTaskContext = Omit<TaskContext, 'session'> &
  DeletionContext &
  SubscriptionContext &
  PreferenceContext;

/** Leaves time for the verification that follows the purchase directly. */
const VERIFICATION_RETRY_DELAY_MS = 3000;

async function refreshAccount(context: AccountTaskContext, uid: string): Promise<void> {
  try {
    await refreshEntitlement(context, uid);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    await removeAccountIfDeleted(context, uid);
  }
}

/**
 * Keeps the entitlement and the preferences current, and erases deleted accounts. Call it after
 * every erasure handler is added.
 */
export function startAccountTasks(context: AccountTaskContext): void {
  const accountRefresh = startAccountTask(context, (uid) => refreshAccount(context, uid));
  context.session.subscribe(({ hasUnverifiedPurchase }, previous) => {
    if (hasUnverifiedPurchase && !previous.hasUnverifiedPurchase) {
      accountRefresh.scheduleRun(VERIFICATION_RETRY_DELAY_MS);
    }
  });

  const preferenceSync = startAccountTask(context, (uid) => syncPreferences(context, uid));
  context.preferences.subscribe(({ unsyncedFields }) => {
    if (unsyncedFields) {
      preferenceSync.scheduleRun();
    }
  });

  runInBackground(context, resumePendingErasures(context));
  startBackgroundTask(context, { runOnce: () => eraseSignedOutAccounts(context) });
}
