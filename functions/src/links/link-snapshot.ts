import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { ReportSettings } from '@/domain/report/report';
import type { SyncedContent } from '../reports/read-report-content';
import {
  getChunkCollection,
  readActiveLink,
  writeDraftContent,
  type LinkReference,
  type StoredLink,
} from './link-store';

/** The immutable copy of a project behind a link. What the owner left out is not in it. */
export interface LinkSnapshot extends SyncedContent {
  settings: ReportSettings;
}

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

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
