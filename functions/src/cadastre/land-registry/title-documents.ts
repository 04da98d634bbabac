import { createHash } from 'node:crypto';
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

export function computeTitleHash({ dataDate, geometry }: Title): string {
  return createHash('sha256')
    .update(JSON.stringify([dataDate, geometry.coordinates]))
    .digest('base64url');
}

export function encodeTitle(title: Title): Omit<TitleDocument, 'authorityIds'> {
  return {
    geometry: deflateRawSync(JSON.stringify(title.geometry.coordinates)),
    gridBox: computeGeometryBoundingBox(title.geometry),
    dataDate: title.dataDate ?? null,
    contentHash: computeTitleHash(title),
  };
}

export function decodeTitle(inspireId: string, { geometry, dataDate }: TitleDocument): Title {
  return {
    inspireId,
    dataDate: dataDate ?? undefined,
    geometry: {
      type: 'MultiPolygon',
      coordinates: JSON.parse(inflateRawSync(geometry).toString()),
    },
  };
}
