import { millisecondsInMinute } from 'date-fns/constants';
import { Router, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { z } from 'zod';
import { linkIdSchema } from '@/domain/api/sharing-endpoints';
import { loadShapes } from '@/domain/shape/load-shapes';
import {
  DEFAULT_LANGUAGE,
  findSupportedLanguage,
  languageSchema,
  type Language,
} from '@/domain/language';
import { createReportContext } from '@/domain/report/report';
import { createTranslator } from '@/i18n/create-translator';
import { getIpKey } from '../http/caller';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { ServerContext } from '../server-context';
import { readLinkSnapshot } from './link-snapshot';
import {
  getLinkCollection,
  getPhotoCollection,
  readActiveLink,
  type LinkReference,
} from './link-store';
import { renderLinkPage, renderUnavailablePage } from './render-link-page';

export const LINK_PAGE_PATH = '/l';
export const PAGE_LIMIT: RateLimit = {
  name: 'link-pages',
  maxCount: 60,
  windowMs: millisecondsInMinute,
};
const PHOTO_LIMIT: RateLimit = {
  name: 'link-photos',
  maxCount: 600,
  windowMs: millisecondsInMinute,
};

/** No scripts, and no request to another origin. */
const PAGE_POLICY = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    imgSrc: ["'self'"],
    styleSrc: ["'unsafe-inline'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

function findRequestedLanguage(request: Request): Language | undefined {
  return (
    languageSchema.safeParse(request.query.lang).data ??
    findSupportedLanguage(request.acceptsLanguages())
  );
}

function sendUnavailablePage(request: Request, response: Response): void {
  response
    .status(404)
    .send(renderUnavailablePage(findRequestedLanguage(request) ?? DEFAULT_LANGUAGE));
}

async function renderRequestedPage(
  { readGridFile }: ServerContext,
  link: LinkReference,
  request: Request,
): Promise<string | null> {
  const published = await readLinkSnapshot(link);
  if (!published) {
    return null;
  }
  const { snapshot, createdAt } = published;
  const language = findRequestedLanguage(request) ?? snapshot.settings.language;
  const context = createReportContext(
    { ...snapshot.settings, language },
    createTranslator(language),
  );
  const shapes = await loadShapes(snapshot, context.t, readGridFile);
  const photos = snapshot.photos
    .filter((photo) => published.photoIds.includes(photo.id))
    .map((photo) => ({ ...photo, url: `${link.id}/photos/${photo.id}` }));
  const shapeIndex = shapes.findIndex((_shape, index) => String(index + 1) === request.query.item);
  return renderLinkPage(
    { ...snapshot, createdAt, shapes, photos },
    context,
    shapeIndex < 0 ? null : shapeIndex,
  );
}

async function readPublishedPhoto(
  link: LinkReference,
  photoId: string,
): Promise<Buffer | undefined> {
  if (!z.uuid().safeParse(photoId).success || !(await readActiveLink(link))) {
    return undefined;
  }
  return (await getPhotoCollection(link).doc(photoId).get()).data()?.bytes;
}

/** The public pages and photos. Every request reads the link, so a revocation applies at once. */
export function createLinkPageRouter(context: ServerContext): Router {
  const router = Router({ strict: true });
  const countPage = createMemoryRateLimiter(context.clock, PAGE_LIMIT);
  const countPhoto = createMemoryRateLimiter(context.clock, PHOTO_LIMIT);
  const getLink = (linkId: string): LinkReference | null =>
    linkIdSchema.safeParse(linkId).success
      ? getLinkCollection(context.firestore).doc(linkId)
      : null;

  router.use(LINK_PAGE_PATH, PAGE_POLICY, (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
  });

  router.get(`${LINK_PAGE_PATH}/:linkId`, async (request, response, next) => {
    countPage(getIpKey(request));
    const link = getLink(request.params.linkId);
    const html = link && (await renderRequestedPage(context, link, request));
    return html ? response.send(html) : next();
  });

  router.get(`${LINK_PAGE_PATH}/:linkId/photos/:photoId`, async (request, response, next) => {
    countPhoto(getIpKey(request));
    const link = getLink(request.params.linkId);
    const jpeg = link && (await readPublishedPhoto(link, request.params.photoId));
    return jpeg ? response.type('jpeg').send(jpeg) : next();
  });

  // The page's relative URLs would not resolve below a trailing slash.
  router.get(`${LINK_PAGE_PATH}/:linkId/`, (request, response) => {
    response.redirect(`../${encodeURIComponent(request.params.linkId)}`);
  });

  router.use(LINK_PAGE_PATH, sendUnavailablePage);
  return router;
}
