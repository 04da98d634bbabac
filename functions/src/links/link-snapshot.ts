import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { LinkDraft } from '@/domain/api/sharing-endpoints';
import { AppError } from '@/domain/errors/app-error';
import type { ShapeSources } from '@/domain/shape/load-shapes';
import type { ProjectContent } from '@/domain/project/entities';
import type { Report, ReportPhoto, ReportSettings } from '@/domain/report/report';
import { omitNotes } from '@/domain/report/report-notes';
import {
  getChunkCollection,
  readActiveLink,
  writeDraftContent,
  type LinkReference,
  type StoredLink,
} from './link-store';

/** The immutable copy of a project behind a link. What the owner left out is not in it. */
export interface LinkSnapshot
  extends ShapeSources, Pick<Report, 'title' | 'notes' | 'cornerRecords'> {
  settings: ReportSettings;
  photos: Omit<ReportPhoto, 'url'>[];
}

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

export function createLinkSnapshot(content: ProjectContent, draft: LinkDraft): LinkSnapshot {
  const { project, parcels, drawings, notes, cornerRecords, attachments } = content;
  const photos = attachments
    .filter(({ id, type }) => type === 'photo' && draft.photoIds.includes(id))
    .map(({ id, createdAt }) => ({ id, createdAt }));
  if (photos.length !== draft.photoIds.length) {
    throw new AppError('not-found', `photoIds must be distinct photos of projectId=${project.id}`);
  }
  const { settings } = draft;
  const snapshot = {
    title: project.name,
    settings,
    parcels,
    drawings,
    notes,
    cornerRecords,
    photos,
  };
  return draft.includesNotes ? snapshot : omitNotes(snapshot);
}

export async function writeLinkSnapshot(
  link: LinkReference,
  snapshot: LinkSnapshot,
): Promise<void> {
  const bytes = await promisify(gzip)(JSON.stringify(snapshot));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    // Documents are listed in the order of their ids.
    const chunk = getChunkCollection(link).doc(String(offset).padStart(10, '0'));
    await writeDraftContent(link, chunk, bytes.subarray(offset, offset + CHUNK_BYTES));
  }
}

/** Resolves to null unless the link is active. */
export async function readLinkSnapshot(
  link: LinkReference,
): Promise<(StoredLink & { snapshot: LinkSnapshot }) | null> {
  // A link is closed before its chunks are erased, so they were all there if it is active afterwards.
  const { docs } = await getChunkCollection(link).get();
  const stored = await readActiveLink(link);
  if (!stored) {
    return null;
  }
  const json = await promisify(gunzip)(Buffer.concat(docs.map((chunk) => chunk.data().bytes)));
  return { ...stored, snapshot: JSON.parse(json.toString()) };
}
