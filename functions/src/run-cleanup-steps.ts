import { resumeAccountDeletions } from './account/resume-account-deletions';
import { createSupportNotifier } from './chat/support-notifications';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { ServerContext } from './server-context';
import { eraseExpiredRecords } from './sync/erase-expired-records';

async function sendPendingNotifications(context: ServerContext): Promise<void> {
  await createSupportNotifier(context, createSmtpMailer(context)).sendPendingNotifications();
}

/** The steps run concurrently, so one that fails or uses up the timeout does not stop the others. */
export async function runCleanupSteps(context: ServerContext): Promise<void> {
  const results = await Promise.allSettled([
    resumeAccountDeletions(context),
    eraseExpiredRecords(context),
    sendPendingNotifications(context),
  ]);
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `cleanup steps failed: ${errors.join('; ')}`);
  }
}
