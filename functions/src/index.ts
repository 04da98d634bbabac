import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { resumeAccountDeletions } from './account/resume-account-deletions';
import { createSupportNotifier } from './chat/support-notifications';
import { createServerContext } from './create-server-context';
import { defineApiFunction, REGION } from './define-api-function';
import { createDependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtp-mailer';
import { eraseExpiredRecords } from './sync/erase-expired-records';

const SECRETS = ['SMTP_URL', 'SIGN_IN_CODE_SECRET'];

const context = createServerContext(initializeApp(), path.join(__dirname, 'assets'));

export const api = defineApiFunction(() => createDependencies(context), { secrets: SECRETS });

export const runDailyCleanup = onSchedule(
  {
    schedule: 'every day 03:00',
    region: REGION,
    memory: '1GiB',
    timeoutSeconds: 540,
    secrets: SECRETS,
  },
  async () => {
    await resumeAccountDeletions(context);
    await eraseExpiredRecords(context);
    await createSupportNotifier(context, createSmtpMailer(context)).sendPendingNotifications();
  },
);
