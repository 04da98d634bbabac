import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import {
  createLinkDraftEndpoint,
  listLinksEndpoint,
  publishLinkEndpoint,
  revokeLinkEndpoint,
  uploadLinkPhotoEndpoint,
  type PublicLink,
} from '@/domain/api/sharing-endpoints';
import { assertFeatureAllowed } from '../billing/entitlements';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { LINK_PAGE_PATH } from './link-page-router';
import { eraseLink, isLinkActive, queryProjectLinks, type StoredLink } from './link-store';
import { createLinkDraft, findOwnLink, publishLink, storeLinkPhoto } from './manage-links';

const DRAFT_LIMIT: RateLimit = { name: 'link-drafts', maxCount: 60, windowMs: millisecondsInHour };

const environmentSchema = z.object({
  PUBLIC_BASE_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
});

export function addLinkRoutes(addEndpoint: AddEndpoint, context: Dependencies): void {
  const { PUBLIC_BASE_URL } = environmentSchema.parse(context.environment);
  const countDraft = createMemoryRateLimiter(context.clock, DRAFT_LIMIT);

  function describeLink(
    id: string,
    { createdAt, includesNotes, photoIds }: StoredLink,
  ): PublicLink {
    const url = `${PUBLIC_BASE_URL}${LINK_PAGE_PATH}/${id}`;
    return { id, url, createdAt, includesNotes, photoCount: photoIds.length };
  }

  addEndpoint(createLinkDraftEndpoint, async (draft, { account }) => {
    countDraft(account.uid);
    await assertFeatureAllowed(context, account.uid, 'public-links');
    return { linkId: await createLinkDraft(context, account.uid, draft) };
  });

  addEndpoint(uploadLinkPhotoEndpoint, async (upload, { account }) => {
    const link = await findOwnLink(context, account.uid, upload.linkId);
    await storeLinkPhoto(link, upload.photoId, Buffer.from(upload.jpegBase64, 'base64'));
    return {};
  });

  addEndpoint(publishLinkEndpoint, async ({ linkId }, { account }) => {
    await assertFeatureAllowed(context, account.uid, 'public-links');
    const link = await findOwnLink(context, account.uid, linkId);
    return describeLink(linkId, await publishLink(context, link));
  });

  addEndpoint(listLinksEndpoint, async ({ projectId }, { account }) => {
    const { docs } = await queryProjectLinks(context.firestore, account.uid, projectId).get();
    const links = docs
      .filter((document) => isLinkActive(document.data()))
      .map((document) => describeLink(document.id, document.data()))
      .sort((first, second) => second.createdAt - first.createdAt);
    return { links };
  });

  addEndpoint(revokeLinkEndpoint, async ({ linkId }, { account }) => {
    await eraseLink(await findOwnLink(context, account.uid, linkId), context.clock.now());
    return {};
  });
}
