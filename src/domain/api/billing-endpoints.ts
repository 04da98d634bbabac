import { z } from 'zod';
import { entitlementSchema } from '../billing/entitlement';
import { defineEndpoint } from './endpoint';

export const verifyPurchaseEndpoint = defineEndpoint({
  path: '/billing/verify-purchase',
  access: 'account',
  requestSchema: z.object({ purchaseToken: z.string().min(1) }),
  responseSchema: entitlementSchema,
});
