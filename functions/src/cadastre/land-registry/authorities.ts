import type { Firestore, Query } from 'firebase-admin/firestore';
import { getTitleCollection, type TitleDocument } from './title-documents';

const SAMPLE_SIZE = 300;

export function queryAuthorityTitles(
  firestore: Firestore,
  authorityId: string,
): Query<TitleDocument> {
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
  const stride = Math.ceil(inspireIds.length / SAMPLE_SIZE);
  const sample = inspireIds.filter((_, index) => index % stride === 0);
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
