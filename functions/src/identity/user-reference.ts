import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The profile document. Account deletion erases it with all its subcollections. */
export function getUserReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}
