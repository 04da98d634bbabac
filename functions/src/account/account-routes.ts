import { millisecondsInMinute } from 'date-fns/constants';
import {
  deleteAccountEndpoint,
  readDeletionStatusEndpoint,
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
} from '@/domain/api/account-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { deleteAccount } from './delete-account';
import { isAccountDeleted } from '../identity/deletion-tombstones';
import { redeemSignInCode, sendSignInCode } from './sign-in';
import { createSignInCodeStore } from './sign-in-codes';

const STATUS_READS_PER_IP: RateLimit = {
  name: 'deletion-status-reads',
  maxCount: 30,
  windowMs: millisecondsInMinute,
};

export function addAccountRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const context = { ...dependencies, signInCodes: createSignInCodeStore(dependencies) };
  const countStatusRead = createMemoryRateLimiter(context.clock, STATUS_READS_PER_IP);

  addEndpoint(requestSignInCodeEndpoint, async (body, { ipKey }) => {
    await sendSignInCode(context, body, ipKey);
    return {};
  });

  addEndpoint(verifySignInCodeEndpoint, (body, { ipKey }) =>
    redeemSignInCode(context, body, ipKey),
  );

  addEndpoint(deleteAccountEndpoint, async (_body, { account }) => {
    await deleteAccount(context, account.uid);
    return {};
  });

  addEndpoint(readDeletionStatusEndpoint, async ({ uid }, { ipKey }) => {
    countStatusRead(ipKey);
    return { isDeleted: await isAccountDeleted(context.firestore, uid) };
  });
}
