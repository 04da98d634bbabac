import type { AccountAdapters } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';

export async function createDevAccountAdapters(core: CoreAdapters): Promise<AccountAdapters> {
  return { authenticator: { getCredentials: async () => null } };
}
