import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors/app-error';
import { isAccountDeleted } from '../identity/deletion-tombstones';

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
 * Resolves to null for an unknown link, a draft and a revoked link, and for a link that an
 * interrupted deletion of its account left behind.
 */
export async function readActiveLink(link: LinkReference): Promise<StoredLink | null> {
  const stored = (await link.get()).data();
  if (!stored || !isLinkActive(stored)) {
    return null;
  }
  return (await isAccountDeleted(link.firestore, stored.uid)) ? null : stored;
}

/**
 * Stores a chunk or a photo in a transaction with the check that the link is still a draft. Thus a
 * published link never changes, and nothing is written after the link was erased.
 */
export function writeDraftContent(
  link: LinkReference,
  document: DocumentReference<StoredBytes>,
  bytes: Buffer,
  isExpected: (draft: StoredLink) => boolean = () => true,
): Promise<void> {
  return link.firestore.runTransaction(async (transaction) => {
    const draft = (await transaction.get(link)).data();
    if (draft?.publishedAt !== null || draft.revokedAt !== null || !isExpected(draft)) {
      throw new AppError('link-incomplete', `no draft link expects documentId=${document.id}`);
    }
    transaction.set(document, { bytes });
  });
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
