import { Readable } from 'node:stream';
import {
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { sampleEvenly } from '@/domain/collections';
import { updateCells } from './cell-documents';
import { getTitleCollection, type TitleDocument } from './title-documents';

const SAMPLE_SIZE = 300;

function queryAuthorityTitles(firestore: Firestore, authorityId: string): Query<TitleDocument> {
  return getTitleCollection(firestore).where('authorityIds', 'array-contains', authorityId);
}

export async function countAuthorityTitles(
  firestore: Firestore,
  authorityId: string,
): Promise<number> {
  return (await queryAuthorityTitles(firestore, authorityId).count().get()).data().count;
}

/**
 * Every authority's file has the same name and does not name its authority. A file is therefore
 * taken as a new issue of the stored authority with which it has most titles in common, both as a
 * share of the file and as a share of that authority. Resolves to null if there is none.
 */
export async function findMatchingAuthority(
  firestore: Firestore,
  inspireIds: readonly string[],
): Promise<string | null> {
  const titles = getTitleCollection(firestore);
  const sample = sampleEvenly(inspireIds, SAMPLE_SIZE);
  const snapshots = await firestore.getAll(...sample.map((inspireId) => titles.doc(inspireId)), {
    fieldMask: ['authorityIds'],
  });
  const authorityIds = snapshots.flatMap(
    (snapshot): string[] => snapshot.get('authorityIds') ?? [],
  );

  for (const authorityId of new Set(authorityIds)) {
    const fileShare = authorityIds.filter((id) => id === authorityId).length / sample.length;
    const commonCount = fileShare * inspireIds.length;
    if (
      fileShare > 0.5 &&
      commonCount >= (await countAuthorityTitles(firestore, authorityId)) / 2
    ) {
      return authorityId;
    }
  }
  return null;
}

/** The title is deleted only when no other authority's file has it. */
async function withdrawTitle(
  firestore: Firestore,
  authorityId: string,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const batch = firestore.batch();
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (snapshot.get('authorityIds').length > 1) {
    batch.update(snapshot.ref, { authorityIds: FieldValue.arrayRemove(authorityId) }, precondition);
  } else {
    batch.delete(snapshot.ref, precondition);
    updateCells(firestore, batch, [
      { inspireId: snapshot.id, previousBox: snapshot.get('gridBox') },
    ]);
  }
  await batch.commit();
}

/** Withdraws the authority's titles that are not in `currentIds`, and resolves to their number. */
export async function removeWithdrawnTitles(
  firestore: Firestore,
  authorityId: string,
  currentIds: ReadonlySet<string>,
): Promise<number> {
  const query = queryAuthorityTitles(firestore, authorityId).select('authorityIds', 'gridBox');
  const snapshots: QueryDocumentSnapshot[] = await Readable.from(query.stream())
    .filter(({ id }) => !currentIds.has(id))
    .toArray();
  for (const snapshot of snapshots) {
    await withdrawTitle(firestore, authorityId, snapshot);
  }
  return snapshots.length;
}
