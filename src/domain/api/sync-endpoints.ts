import { LIMITS } from '../limits';
import { SYNC_FORMAT_VERSION, syncRequestSchema, syncResponseSchema } from '../sync/sync-protocol';
import { defineEndpoint } from './endpoint';

/** Pushes one page of local changes, and pulls one page of the records after `cursor`. */
export const syncEndpoint = defineEndpoint({
  path: '/sync',
  access: 'account',
  formatVersion: SYNC_FORMAT_VERSION,
  requestSchema: syncRequestSchema,
  responseSchema: syncResponseSchema,
  maxBodyBytes: LIMITS.syncBodyBytes,
});
