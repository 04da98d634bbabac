import type { CoreServices } from '@/application/core/core-services';
import type { AccountAdapters, AccountServices } from '@/application/account/account-services';

export async function createAccountServices(
  base: CoreServices & AccountAdapters,
): Promise<AccountServices> {
  return {};
}
