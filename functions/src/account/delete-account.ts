import { getEntitlementReference } from '../billing/entitlements';
import { deletePurchases } from '../billing/purchases';
import { getThreadReference } from '../chat/support-threads';
import { removeAccountLinks } from '../links/remove-published-content';
import type { ServerContext } from '../server-context';
import { deleteUser } from '../identity/auth-users';
import { getTombstoneCollection, type DeletionTombstone } from '../identity/deletion-tombstones';
import { getUserReference } from '../identity/user-reference';

/** Erases all server data of `uid`, public content first. Every step is idempotent. */
export async function eraseAccount(context: ServerContext, uid: string): Promise<void> {
  const { auth, firestore } = context;
  await removeAccountLinks(context, uid);
  await deletePurchases(context, uid);
  await getEntitlementReference(firestore, uid).delete();
  await getThreadReference(firestore, uid).delete();
  await firestore.recursiveDelete(getUserReference(firestore, uid));
  await deleteUser(auth, uid);
}

/** The tombstone commits the deletion: from then on the functions and the rules refuse `uid`. */
export async function deleteAccount(context: ServerContext, uid: string): Promise<void> {
  const tombstone: DeletionTombstone = { requestedAt: context.clock.now(), isComplete: false };
  await getTombstoneCollection(context.firestore).doc(uid).set(tombstone);
  await eraseAccount(context, uid);
}
