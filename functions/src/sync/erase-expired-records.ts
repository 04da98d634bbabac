import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../server-context';
import {
  getRecordCollection,
  getSequenceDocument,
  RECORD_COLLECTION_ID,
  type TombstoneDocument,
} from './record-documents';

/** A record can take 1 MiB, and a transaction can change at most 10 MiB of documents. */
const CHILDREN_PER_TRANSACTION = 9;
/** More than one run can erase before its timeout. */
const MAX_RECORDS_PER_RUN = 20_000;

/** Replaces each existing document that `shouldErase` selects with a tombstone that devices pull. */
function writeTombstones(
  firestore: Firestore,
  uid: string,
  references: DocumentReference[],
  shouldErase: (eraseAt: number | null) => boolean,
): Promise<number> {
  const sequenceDocument = getSequenceDocument(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    let sequenceNumber = (await transaction.get(sequenceDocument)).data()?.lastSequenceNumber ?? 0;
    const snapshots = await transaction.getAll(...references, { fieldMask: ['eraseAt'] });
    const erased = snapshots.filter((doc) => doc.exists && shouldErase(doc.get('eraseAt')));
    for (const doc of erased) {
      sequenceNumber += 1;
      const tombstone: TombstoneDocument = {
        sequenceNumber,
        record: null,
        eraseAt: doc.get('eraseAt'),
      };
      transaction.set(doc.ref, tombstone);
    }
    if (erased.length > 0) {
      transaction.set(sequenceDocument, { lastSequenceNumber: sequenceNumber });
    }
    return erased.length;
  });
}

async function eraseChildren(firestore: Firestore, uid: string, parentId: string): Promise<void> {
  const childQuery = getRecordCollection(firestore, uid)
    .where('parentIds', 'array-contains', parentId)
    .select()
    .limit(CHILDREN_PER_TRANSACTION);
  for (let page = await childQuery.get(); !page.empty; page = await childQuery.get()) {
    const references = page.docs.map(({ ref }) => ref);
    await writeTombstones(firestore, uid, references, () => true);
  }
}

/** `eraseAt` is cleared last, so that the next run resumes an interrupted erasure. */
export async function eraseRecord(
  firestore: Firestore,
  reference: DocumentReference,
  now: number,
): Promise<void> {
  const [, uid] = reference.path.split('/');
  // The owner may have restored the record since the query.
  const isExpired = (eraseAt: number | null): boolean => eraseAt !== null && eraseAt <= now;
  const erasedCount = await writeTombstones(firestore, uid, [reference], isExpired);
  if (erasedCount > 0) {
    await eraseChildren(firestore, uid, reference.id);
    await reference.update({ eraseAt: null });
  }
}

/**
 * Erases each record whose restore period has ended, with its items and corner records. A record
 * that fails is left for the next run and does not block the later ones.
 */
export async function eraseExpiredRecords({
  firestore,
  clock,
  logger,
}: ServerContext): Promise<void> {
  const now = clock.now();
  const { docs } = await firestore
    .collectionGroup(RECORD_COLLECTION_ID)
    .where('eraseAt', '<=', now)
    .select()
    .limit(MAX_RECORDS_PER_RUN)
    .get();
  for (const { ref } of docs) {
    try {
      await eraseRecord(firestore, ref, now);
    } catch (error) {
      logger.error(`erasure failed for path=${ref.path}`, error);
    }
  }
}
