import { millisecondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import {
  deleteAccountEndpoint,
  readDeletionStatusEndpoint,
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
} from '@/domain/api/account-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';
import { deleteAccount } from './delete-account';
import { isAccountDeleted } from '../identity/deletion-tombstones';
import { redeemSignInCode, sendSignInCode } from './sign-in';
import { createSignInCodeStore } from './sign-in-codes';

const STATUS_READS_PER_IP: RateLimit = {
  name: 'deletion-status-reads',
  maxCount: 30,
  windowMs: millisecondsInMinute,
};

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  const context = { ...dependencies, signInCodes: createSignInCodeStore(dependencies) };
  const countStatusRead = createMemoryRateLimiter(context.clock, STATUS_READS_PER_IP);

  registerEndpoint(router, context, requestSignInCodeEndpoint, async (body, { ipKey }) => {
    await sendSignInCode(context, body, ipKey);
    return {};
  });

  registerEndpoint(router, context, verifySignInCodeEndpoint, (body, { ipKey }) =>
    redeemSignInCode(context, body, ipKey),
  );

  registerEndpoint(router, context, deleteAccountEndpoint, async (_body, { account }) => {
    await deleteAccount(context, account.uid);
    return {};
  });

  registerEndpoint(router, context, readDeletionStatusEndpoint, async ({ uid }, { ipKey }) => {
    countStatusRead(ipKey);
    return { isDeleted: await isAccountDeleted(context.firestore, uid) };
  });

  return router;
}
