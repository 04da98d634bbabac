import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { Account } from '@/domain/account/account';
import type { EmailReportRequest } from '@/domain/api/sharing-endpoints';
import { getActivePlan, type Plan } from '@/domain/billing/entitlement';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';
import { getUserReference } from '../identity/user-reference';
import { readEntitlement } from '../billing/entitlements';
import type { Dependencies } from '../dependencies';
import { consumeRateLimits, type RateLimit } from '../http/rate-limit';
import { composeReportEmail } from './compose-report-email';

type DeliveryState = 'sending' | 'sent';

const REQUEST_RETENTION_MS = 30 * millisecondsInDay;
const DAILY_REPORT_COUNTS: Record<Plan, number> = {
  free: LIMITS.freeEmailReportsPerDay,
  pro: LIMITS.paidEmailReportsPerDay,
};

/** Marks a request as being sent, unless an earlier attempt has; resolves to that attempt's state. */
function claimRequest(
  reference: DocumentReference,
  now: number,
): Promise<DeliveryState | undefined> {
  return reference.firestore.runTransaction(async (transaction) => {
    const state: DeliveryState | undefined = (await transaction.get(reference)).get('state');
    if (state === undefined) {
      transaction.create(reference, {
        state: 'sending',
        expiresAt: Timestamp.fromMillis(now + REQUEST_RETENTION_MS),
      });
    }
    return state;
  });
}

/** A report that certainly failed does not count towards the daily limit. */
async function sendWithinDailyLimit(
  dependencies: Dependencies,
  account: Account,
  request: EmailReportRequest,
): Promise<void> {
  const entitlement = await readEntitlement(dependencies, account.uid);
  const limit: RateLimit = {
    name: 'email-reports',
    maxCount: DAILY_REPORT_COUNTS[getActivePlan(entitlement, dependencies.clock.now())],
    windowMs: millisecondsInDay,
    errorCode: 'email-report-limit-reached',
  };
  const { refund } = await consumeRateLimits(dependencies, [{ limit, key: account.uid }]);
  try {
    await dependencies.mailer.sendMail(await composeReportEmail(dependencies, account, request));
  } catch (error) {
    if (error instanceof AppError && error.details.delivery === 'unknown') {
      throw new AppError('email-report-unconfirmed', 'the SMTP server sent no reply', {
        cause: error,
      });
    }
    await refund();
    throw error;
  }
}

/** Sends the report at most once for each `requestId`, and allows a retry after a refusal. */
export async function sendEmailReport(
  dependencies: Dependencies,
  account: Account,
  request: EmailReportRequest,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const { requestId } = request;
  const reference = getUserReference(firestore, account.uid)
    .collection('emailReports')
    .doc(requestId);
  const previousState = await claimRequest(reference, clock.now());
  if (previousState === 'sent') {
    return;
  }
  if (previousState === 'sending') {
    throw new AppError('email-report-unconfirmed', `requestId=${requestId} has state=sending`);
  }

  try {
    await sendWithinDailyLimit(dependencies, account, request);
  } catch (error) {
    if (!hasErrorCode(error, 'email-report-unconfirmed')) {
      await reference.delete();
    }
    throw error;
  }
  await reference.update({ state: 'sent' });
}
