import { millisecondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';
import { sendEmailReport } from './send-email-report';

/** Bounds the failed attempts, which the daily limit does not count. */
const ATTEMPT_LIMIT: RateLimit = {
  name: 'email-report-attempts',
  maxCount: 60,
  windowMs: millisecondsInHour,
};

export function createReportRouter(dependencies: Dependencies): Router {
  const router = Router();
  const countAttempt = createMemoryRateLimiter(dependencies.clock, ATTEMPT_LIMIT);
  registerEndpoint(router, dependencies, sendEmailReportEndpoint, async (request, { account }) => {
    countAttempt(account.uid);
    await sendEmailReport(dependencies, account, request);
    return {};
  });
  return router;
}
