import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createServerContext } from './create-server-context';
import { defineApiFunction, REGION } from './define-api-function';
import { createDependencies } from './dependencies';
import { runCleanupSteps } from './run-cleanup-steps';

const context = createServerContext(initializeApp(), path.join(__dirname, 'assets'));

export const api = defineApiFunction(() => createDependencies(context), {
  secrets: ['SMTP_URL', 'SIGN_IN_CODE_SECRET'],
});

export const runDailyCleanup = onSchedule(
  {
    schedule: 'every day 03:00',
    region: REGION,
    memory: '1GiB',
    timeoutSeconds: 540,
    secrets: ['SMTP_URL'],
  },
  () => runCleanupSteps(context),
);
