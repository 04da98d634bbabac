import { millisecondsInHour } from 'date-fns/constants';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { sendEmailReport } from './send-email-report';

/** Bounds the failed attempts, which the daily limit does not count. */
const ATTEMPT_LIMIT: RateLimit = {
  name: 'email-report-attempts',
  maxCount: 60,
  windowMs: millisecondsInHour,
};

export function addReportRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const countAttempt = createMemoryRateLimiter(dependencies.clock, ATTEMPT_LIMIT);
  addEndpoint(sendEmailReportEndpoint, async (request, { account }) => {
    countAttempt(account.uid);
    await sendEmailReport(dependencies, account, request);
    return {};
  });
}
