import { randomBytes } from 'node:crypto';
import type { LinkDraft } from '@/domain/api/sharing-endpoints';
import { AppError } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import { readReportContent } from '../reports/read-report-content';
import type { ServerContext } from '../server-context';
import { writeLinkSnapshot } from './link-snapshot';
import {
  eraseLink,
  getLinkCollection,
  getPhotoCollection,
  isLinkActive,
  queryProjectLinks,
  writeDraftContent,
  type LinkReference,
  type StoredLink,
} from './link-store';
import { reducePhoto } from './reduce-photo';

const LINK_ID_BYTE_COUNT = 16;
export const MAX_LINKS_PER_PROJECT = 10;

/** Rejects with `not-found` unless the link exists and belongs to `uid`. */
export async function findOwnLink(
  { firestore }: ServerContext,
  uid: string,
  linkId: string,
): Promise<LinkReference> {
  const link = getLinkCollection(firestore).doc(linkId);
  if ((await link.get()).data()?.uid !== uid) {
    throw new AppError('not-found', 'the account has no link with this linkId');
  }
  return link;
}

/** Stores a snapshot that is not yet public, and erases what earlier interruptions left behind. */
export async function createLinkDraft(
  context: ServerContext,
  uid: string,
  draft: LinkDraft,
): Promise<string> {
  const { firestore, clock } = context;
  const { projectId, selection, settings, photoIds } = draft;
  const createdAt = clock.now();
  const { docs } = await queryProjectLinks(firestore, uid, projectId).get();
  const inactiveLinks = docs.filter((document) => !isLinkActive(document.data()));
  await Promise.all(inactiveLinks.map(({ ref }) => eraseLink(ref, createdAt)));

  // The draft exists before the project is read, so a concurrent deletion always finds one of them.
  const link = getLinkCollection(firestore).doc(
    randomBytes(LINK_ID_BYTE_COUNT).toString('base64url'),
  );
  await link.create({
    uid,
    projectId,
    createdAt,
    publishedAt: null,
    revokedAt: null,
    includesNotes: Object.keys(selection.texts).length > 0,
    photoIds,
  });
  try {
    const content = await readReportContent(context, uid, draft);
    await writeLinkSnapshot(link, { ...content, settings });
  } catch (error) {
    await eraseLink(link, clock.now());
    throw error;
  }
  return link.id;
}

export async function storeLinkPhoto(
  link: LinkReference,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  const document = getPhotoCollection(link).doc(photoId);
  await writeDraftContent(link, document, await reducePhoto(jpeg), (draft) =>
    draft.photoIds.includes(photoId),
  );
}

/** Opens the page of a draft whose photos have all arrived. */
export function publishLink(
  { firestore, clock }: ServerContext,
  link: LinkReference,
): Promise<StoredLink> {
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(link)).data();
    const { size: photoCount } = await transaction.get(getPhotoCollection(link).select());
    if (stored?.revokedAt !== null || photoCount < stored.photoIds.length) {
      throw new AppError('link-incomplete', `link is revoked or has only photoCount=${photoCount}`);
    }
    if (isLinkActive(stored)) {
      return stored;
    }

    const { docs } = await transaction.get(
      queryProjectLinks(firestore, stored.uid, stored.projectId),
    );
    const activeCount = docs.filter((document) => isLinkActive(document.data())).length;
    assertLimit('link-limit-reached', 'linkCount', activeCount + 1, MAX_LINKS_PER_PROJECT);
    const published = { ...stored, publishedAt: clock.now() };
    transaction.set(link, published);
    return published;
  });
}
