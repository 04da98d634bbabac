import type { ProjectContent } from '@/domain/project/entities';
import { assembleProjectContent } from '@/domain/sync/assemble-project-content';
import { decodeDrawingGeometry, decodeSnapshot } from '@/domain/sync/geometry-codec';
import { convertToDrawing, convertToParcel } from '@/domain/sync/record-conversion';
import { isActive, type GeometryRecord } from '@/domain/sync/records';
import type { ServerContext } from '../server-context';
import { getRecordCollection } from './record-documents';

/** Resolves to null when `uid` has no such project, or has deleted it. */
export async function readProjectContent(
  { firestore }: ServerContext,
  uid: string,
  projectId: string,
): Promise<ProjectContent | null> {
  const { docs } = await getRecordCollection(firestore, uid)
    .where('parentIds', 'array-contains', projectId)
    .get();
  const documents = docs.map((doc) => doc.data()).filter((document) => document.record !== null);
  const records = documents.map(({ record }) => record);
  const project = records.find((record) => record.type === 'project');
  if (!project || !isActive(project)) {
    return null;
  }

  const geometryById = new Map(documents.map(({ record, geometry }) => [record.id, geometry]));
  function getGeometry({ id }: GeometryRecord): Uint8Array {
    const geometry = geometryById.get(id);
    if (!geometry) {
      throw new Error(`document of recordId=${id} has no geometry`);
    }
    return geometry;
  }

  return assembleProjectContent(project, records, {
    loadParcels: async (parcels) =>
      parcels.map((record) => convertToParcel(record, decodeSnapshot(getGeometry(record)))),
    loadDrawings: async (drawings) =>
      drawings.map((record) =>
        convertToDrawing(record, decodeDrawingGeometry(getGeometry(record))),
      ),
  });
}
