import { LIMITS } from '../limits';
import { syncRequestSchema, syncResponseSchema } from '../sync/sync-protocol';
import { defineEndpoint } from './endpoint';

/** Pushes one page of local changes, and pulls one page of the records after `cursor`. */
export const syncEndpoint = defineEndpoint({
  path: '/sync',
  access: 'account',
  requestSchema: syncRequestSchema,
  responseSchema: syncResponseSchema,
  maxBodyBytes: LIMITS.syncBodyBytes,
});
