import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

/** The document `links/{linkId}`. Times are epoch milliseconds. */
export interface StoredLink {
  uid: string;
  projectId: string;
  createdAt: number;
  /** Null while the link is a draft, whose snapshot and photos are still being written. */
  publishedAt: number | null;
  revokedAt: number | null;
  includesNotes: boolean;
  photoIds: string[];
}

export type LinkReference = DocumentReference<StoredLink>;

export interface StoredBytes {
  bytes: Buffer;
}

export function getLinkCollection(firestore: Firestore): CollectionReference<StoredLink> {
  return firestore.collection('links') as CollectionReference<StoredLink>;
}

export function queryAccountLinks(firestore: Firestore, uid: string): Query<StoredLink> {
  return getLinkCollection(firestore).where('uid', '==', uid);
}

export function queryProjectLinks(
  firestore: Firestore,
  uid: string,
  projectId: string,
): Query<StoredLink> {
  return queryAccountLinks(firestore, uid).where('projectId', '==', projectId);
}

/** The parts of the compressed snapshot. */
export function getChunkCollection(link: LinkReference): CollectionReference<StoredBytes> {
  return link.collection('linkChunks') as CollectionReference<StoredBytes>;
}

/** The reduced JPEG of each published photo, by attachment id. */
export function getPhotoCollection(link: LinkReference): CollectionReference<StoredBytes> {
  return link.collection('linkPhotos') as CollectionReference<StoredBytes>;
}

export function isLinkActive(link: StoredLink): boolean {
  return link.publishedAt !== null && link.revokedAt === null;
}

/**
 * Closes the page with one write, then erases the content. The link document goes last, so that a
 * repeated call finds whatever an interruption left behind.
 */
export async function eraseLink(link: LinkReference, revokedAt: number): Promise<void> {
  await link.set({ revokedAt }, { merge: true });
  await link.firestore.recursiveDelete(getChunkCollection(link));
  await link.firestore.recursiveDelete(getPhotoCollection(link));
  await link.delete();
}
