import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../server-context';
import {
  eraseLink,
  getLinkCollection,
  getPhotoCollection,
  queryAccountLinks,
  queryProjectLinks,
  type StoredLink,
} from './link-store';

// Every function here is idempotent: after an interruption, call it again.

async function eraseLinks({ clock }: ServerContext, query: Query<StoredLink>): Promise<void> {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => eraseLink(ref, clock.now())));
}

/** Closes and erases every link of a deleted account. */
export function removeAccountLinks(context: ServerContext, uid: string): Promise<void> {
  return eraseLinks(context, queryAccountLinks(context.firestore, uid));
}

/** Closes and erases every link of a deleted project. Restoring the project does not reopen them. */
export function removeProjectLinks(
  context: ServerContext,
  uid: string,
  projectId: string,
): Promise<void> {
  return eraseLinks(context, queryProjectLinks(context.firestore, uid, projectId));
}

/** Erases the published copies of a deleted photo. `photoId` is the attachment's id. */
export async function removePublishedPhoto(
  { firestore }: ServerContext,
  uid: string,
  photoId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      getLinkCollection(firestore).where('photoIds', 'array-contains', photoId),
    );
    for (const { ref } of docs.filter((link) => link.data().uid === uid)) {
      transaction.update(ref, { photoIds: FieldValue.arrayRemove(photoId) });
      transaction.delete(getPhotoCollection(ref).doc(photoId));
    }
  });
}
