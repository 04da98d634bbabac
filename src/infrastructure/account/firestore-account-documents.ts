import { FirebaseError } from 'firebase/app';
import { doc, getDoc, setDoc, type DocumentData, type Firestore } from 'firebase/firestore/lite';
import type { AccountDocuments } from '@/application/account/account-services';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import { profileSchema } from '@/domain/preferences';

const REFUSAL_CODES = ['permission-denied', 'unauthenticated'];

function throwAppError(cause: unknown): never {
  const code = cause instanceof FirebaseError ? cause.code : 'unknown';
  throw new AppError(
    REFUSAL_CODES.includes(code) ? 'unauthenticated' : 'network-unavailable',
    `Firestore request failed with code=${code}`,
    { cause },
  );
}

export function createFirestoreAccountDocuments(firestore: Firestore): AccountDocuments {
  async function readDocument(collectionName: string, uid: string): Promise<DocumentData> {
    const snapshot = await getDoc(doc(firestore, collectionName, uid)).catch(throwAppError);
    return snapshot.data() ?? {};
  }

  return {
    readEntitlement: async (uid) =>
      entitlementSchema.parse({
        ...FREE_ENTITLEMENT,
        ...(await readDocument('entitlements', uid)),
      }),
    readPreferences: async (uid) =>
      profileSchema.safeParse(await readDocument('users', uid)).data ?? null,
    writePreferences: (uid, changes) =>
      setDoc(doc(firestore, 'users', uid), changes, { merge: true }).catch(throwAppError),
  };
}
