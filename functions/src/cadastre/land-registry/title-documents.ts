import { hash } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { Title } from './read-title-file';

/** The content of `landRegistryTitles/{inspireId}`. */
export interface TitleDocument {
  /** Deflated JSON, because Firestore forbids nested arrays. */
  geometry: Buffer;
  gridBox: BoundingBox;
  dataDate: string | null;
  contentHash: string;
  /** A title on a border is in the file of each authority that it touches. */
  authorityIds: string[];
}

/** Leaves room for the other fields within Firestore's limit of 1 MiB a document. */
export const MAX_GEOMETRY_BYTES = 1_000_000;

export function getTitleCollection(firestore: Firestore): CollectionReference<TitleDocument> {
  return firestore.collection('landRegistryTitles') as CollectionReference<TitleDocument>;
}

/** Each INSPIRE ID that is stored, with its document. */
export async function readTitleDocuments(
  firestore: Firestore,
  inspireIds: string[],
): Promise<[inspireId: string, document: TitleDocument][]> {
  if (inspireIds.length === 0) {
    return [];
  }
  const titles = getTitleCollection(firestore);
  const snapshots = await firestore.getAll(...inspireIds.map((id) => titles.doc(id)));
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => [snapshot.id, snapshot.data() as TitleDocument]);
}

export function deflateJson(value: unknown): Buffer {
  return deflateRawSync(JSON.stringify(value));
}

export function inflateJson<Value>(bytes: Buffer): Value {
  return JSON.parse(inflateRawSync(bytes).toString());
}

export function computeTitleHash({ dataDate, geometry }: Title): string {
  return hash('sha256', JSON.stringify([dataDate, geometry.coordinates]), 'base64url');
}

export function encodeTitle(title: Title): Omit<TitleDocument, 'authorityIds'> {
  return {
    geometry: deflateJson(title.geometry.coordinates),
    gridBox: computeGeometryBoundingBox(title.geometry),
    dataDate: title.dataDate ?? null,
    contentHash: computeTitleHash(title),
  };
}

export function decodeTitle(inspireId: string, { geometry, dataDate }: TitleDocument): Title {
  return {
    inspireId,
    dataDate: dataDate ?? undefined,
    geometry: { type: 'MultiPolygon', coordinates: inflateJson(geometry) },
  };
}
