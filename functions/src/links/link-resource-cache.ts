import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Language } from '@/domain/language';
import { BYTES_PER_MB } from '@/domain/limits';
import { correctScottishContent } from '@/domain/migration/correct-scottish-records';
import { loadReport } from '@/domain/report/load-report';
import { mergeDuplicateParcels } from '@/domain/report/merge-duplicate-parcels';
import type { Dependencies } from '../dependencies';
import { createDocumentContext } from '../reports/create-document-context';
import { createReportFile, type ReportFileFormat } from '../reports/report-files';
import { readLinkSnapshot } from './link-snapshot';
import { readActiveLink, type LinkReference } from './link-store';
import { renderLinkPage } from './render-link-page';

/** A page or a download of a link. */
export interface ResourceRequest {
  link: LinkReference;
  /** Defaults to the owner's choice. */
  language?: Language;
  /** The number of the shape whose own page is requested. */
  shapeNumber?: number;
  download?: ReportFileFormat;
}

export interface LinkResource {
  gzipBytes: Buffer;
  contentType: string;
  /** Present for a download. */
  filename?: string;
  /** False when a plan lacks context that a later request may get. */
  isComplete: boolean;
}

type ResourceDependencies = Pick<Dependencies, 'clock' | 'planContextSource' | 'readGridFile'>;

const CACHE_BYTES = 64 * BYTES_PER_MB;
const INCOMPLETE_PAGE_TTL_MS = 30_000;

async function renderResource(
  { planContextSource, readGridFile }: ResourceDependencies,
  { link, language, shapeNumber, download }: ResourceRequest,
): Promise<LinkResource | undefined> {
  const published = await readLinkSnapshot(link);
  if (!published) {
    return undefined;
  }
  const { createdAt, uid, photoIds } = published;
  // A snapshot of version 1.0 can hold a parcel twice, and uncorrected Scottish corners.
  const snapshot = mergeDuplicateParcels(
    await correctScottishContent(published.snapshot, readGridFile),
  );
  const readContextTile = planContextSource.createDocumentReader(`link/${uid}`);
  let isComplete = true;
  const settings = { ...snapshot.settings, language: language ?? snapshot.settings.language };
  const context = createDocumentContext(settings, snapshot, async (tile) => {
    const content = await readContextTile(tile);
    isComplete &&= content?.isComplete === true;
    return content;
  });
  const photos = snapshot.photos
    .filter((photo) => photoIds.includes(photo.id))
    .map((photo) => ({ ...photo, url: `${link.id}/photos/${photo.id}` }));
  const report = await loadReport({ ...snapshot, createdAt, photos }, context, readGridFile);
  const shapeIndex =
    shapeNumber !== undefined && shapeNumber <= report.shapes.length ? shapeNumber - 1 : null;
  const { content, ...headers } = download
    ? await createReportFile(download, report, settings, readGridFile)
    : { contentType: 'text/html', content: await renderLinkPage(report, context, shapeIndex) };
  return { ...headers, gzipBytes: await promisify(gzip)(content), isComplete };
}

/** The loader reads the link on every call, and resolves to undefined unless it is active. */
export function createLinkResourceLoader(
  dependencies: ResourceDependencies,
): (request: ResourceRequest) => Promise<LinkResource | undefined> {
  const cache = new LRUCache<string, LinkResource, ResourceRequest>({
    max: 2000,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipBytes }) => gzipBytes.length,
    ttl: millisecondsInHour,
    perf: dependencies.clock,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleResource, { context, options }) => {
      const resource = await renderResource(dependencies, context);
      if (!resource?.isComplete) {
        options.ttl = INCOMPLETE_PAGE_TTL_MS;
      }
      return resource;
    },
  });

  return async (request) => {
    const { link, language, shapeNumber, download } = request;
    const stored = await readActiveLink(link);
    if (!stored) {
      return undefined;
    }
    // The snapshot is immutable, except that a deleted photo leaves `photoIds`.
    return cache.fetch(
      JSON.stringify([link.id, language, shapeNumber, download, stored.photoIds]),
      { context: request },
    );
  };
}
