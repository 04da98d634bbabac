import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { millisecondsInMinute } from 'date-fns/constants';
import { Router, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { z } from 'zod';
import { linkIdSchema } from '@/domain/api/sharing-endpoints';
import {
  DEFAULT_LANGUAGE,
  findSupportedLanguage,
  languageSchema,
  type Language,
} from '@/domain/language';
import type { Dependencies } from '../dependencies';
import { getIpKey } from '../http/caller';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { REPORT_FILE_FORMATS } from '../reports/report-files';
import {
  createLinkResourceLoader,
  type LinkResource,
  type ResourceRequest,
} from './link-resource-cache';
import {
  getLinkCollection,
  getPhotoCollection,
  readActiveLink,
  type LinkReference,
} from './link-store';
import { renderUnavailablePage } from './render-link-page';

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

function parseResourceRequest(link: LinkReference, request: Request): ResourceRequest {
  return {
    link,
    language: findRequestedLanguage(request),
    shapeNumber: z.coerce.number().int().positive().safeParse(request.query.item).data,
    download: REPORT_FILE_FORMATS.find((format) => format === request.query.download),
  };
}

async function sendResource(
  { gzipBytes, contentType, filename }: LinkResource,
  request: Request,
  response: Response,
): Promise<void> {
  if (filename !== undefined) {
    response.attachment(filename);
  }
  response.type(contentType).vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipBytes);
  } else {
    response.send(await promisify(gunzip)(gzipBytes));
  }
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
export function createLinkPageRouter(context: Dependencies): Router {
  const loadResource = createLinkResourceLoader(context);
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
    const resource = link && (await loadResource(parseResourceRequest(link, request)));
    return resource ? sendResource(resource, request, response) : next();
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
