import type { AccountServices } from './account-services';

/** Calls `listener` when an account signs out or is replaced. Returns the unsubscribe function. */
export function subscribeToSignOut(
  session: AccountServices['session'],
  listener: () => void,
): () => void {
  return session.subscribe(({ account }, { account: previousAccount }) => {
    if (previousAccount && previousAccount.uid !== account?.uid) {
      listener();
    }
  });
}
