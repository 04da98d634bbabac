import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** `accountDeletions/{uid}`. It holds no personal data and is never removed. */
export interface DeletionTombstone {
  requestedAt: number;
  isComplete: boolean;
}

export function getTombstoneCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('accountDeletions');
}

export async function isAccountDeleted(firestore: Firestore, uid: string): Promise<boolean> {
  return (await getTombstoneCollection(firestore).doc(uid).get()).exists;
}
