import { useStore } from 'zustand';
import type { Account } from '@/domain/account/account';
import { useServices } from '../core/use-services';

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useStore(useServices().session, ({ account }) => account);
}

/**
 * True when the account's credentials were revoked or lost. Its local data stays usable, and
 * requests fail with `unauthenticated` until the user signs in again.
 */
export function useIsSignInExpired(): boolean {
  const account = useAccount();
  const { isLoaded, uid } = useStore(useServices().authenticator.credentialState);
  return account !== null && isLoaded && uid !== account.uid;
}
