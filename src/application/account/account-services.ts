import type { GetCredentials } from '../core/api-client';

export interface AccountAdapters {
  authenticator: { getCredentials: GetCredentials };
}

export interface AccountServices {}
