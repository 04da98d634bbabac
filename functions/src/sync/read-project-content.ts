import { Readable } from 'node:stream';
import type { Query } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import { countVertices } from '@/domain/geometry/positions';
import { BYTES_PER_MB } from '@/domain/limits';
import type { ProjectContent } from '@/domain/project/entities';
import {
  assembleProjectContent,
  type GeometryLoader,
} from '@/domain/records/assemble-project-content';
import { decodeDrawingGeometry, decodeSnapshot } from '@/domain/records/geometry-codec';
import { convertToDrawing, convertToParcel } from '@/domain/records/record-conversion';
import { isActive, type GeometryRecord } from '@/domain/records/records';
import type { ServerContext } from '../server-context';
import { getRecordCollection, type ContentDocument, type RecordDocument } from './record-documents';
import { measureExpandedBytes } from './validate-geometry';

// A project can hold 2 million parcel vertices and any number of drawings and notes, which is more
// than a function instance has memory for.

/** The email attachments of this many vertices are about 10 MB once encoded. */
export const MAX_PROJECT_VERTEX_COUNT = 100_000;
const MAX_PROJECT_BYTES = 16 * BYTES_PER_MB;

async function readActiveDocuments(query: Query<RecordDocument>): Promise<ContentDocument[]> {
  const documents: ContentDocument[] = [];
  let projectBytes = 0;
  for await (const snapshot of Readable.from(query.stream())) {
    const document: RecordDocument = snapshot.data();
    if (document.record && isActive(document.record)) {
      documents.push(document);
      projectBytes +=
        document.sizeBytes + (document.geometry ? measureExpandedBytes(document.geometry) : 0);
    }
    if (projectBytes > MAX_PROJECT_BYTES) {
      const message = `projectBytes=${projectBytes} exceeds limit=${MAX_PROJECT_BYTES}`;
      const details = { limit: MAX_PROJECT_VERTEX_COUNT };
      throw new AppError('report-too-large', message, { details });
    }
  }
  return documents;
}

/** The loader rejects as soon as the geometry that it has decoded exceeds the vertex limit. */
function createGeometryLoader(documents: ContentDocument[]): GeometryLoader {
  const geometryById = new Map(documents.map(({ record, geometry }) => [record.id, geometry]));
  let totalVertexCount = 0;

  function getGeometry({ id }: GeometryRecord): Uint8Array {
    const geometry = geometryById.get(id);
    if (!geometry) {
      throw new Error(`document of recordId=${id} has no geometry`);
    }
    return geometry;
  }

  function addVertexCount(vertexCount: number): void {
    totalVertexCount += vertexCount;
    assertLimit('report-too-large', 'vertexCount', totalVertexCount, MAX_PROJECT_VERTEX_COUNT);
  }

  return {
    loadParcels: async (records) =>
      records.map((record) => {
        const snapshot = decodeSnapshot(getGeometry(record));
        addVertexCount(countVertices(snapshot.geometry));
        return convertToParcel(record, snapshot);
      }),
    loadDrawings: async (records) =>
      records.map((record) => {
        const geometry = decodeDrawingGeometry(getGeometry(record));
        addVertexCount(geometry.points.length + geometry.holes.flat().length);
        return convertToDrawing(record, geometry);
      }),
  };
}

/**
 * Resolves to null when `uid` has no such project, or has deleted it. Rejects with
 * `report-too-large`.
 */
export async function readProjectContent(
  { firestore }: ServerContext,
  uid: string,
  projectId: string,
): Promise<ProjectContent | null> {
  const documents = await readActiveDocuments(
    getRecordCollection(firestore, uid).where('parentIds', 'array-contains', projectId),
  );
  const records = documents.map(({ record }) => record);
  const project = records.find((record) => record.type === 'project');
  return project ? assembleProjectContent(project, records, createGeometryLoader(documents)) : null;
}
