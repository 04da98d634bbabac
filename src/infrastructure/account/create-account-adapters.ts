import type { AccountAdapters } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';
import type { Configuration } from '../configuration';

export async function createAccountAdapters(
  core: CoreAdapters,
  firebaseOptions: Configuration['firebase'],
): Promise<AccountAdapters> {
  return { authenticator: { getCredentials: async () => null } };
}
