import type { Drawing, ProjectContent, ProjectParcel } from '../project/entities';
import {
  convertToAttachment,
  convertToCornerRecord,
  convertToNote,
  convertToProject,
} from './record-conversion';
import { compareByCreation, isActive, type RecordOf, type SyncRecord } from './records';

/** Joins records with their geometry, keeping their order. */
export interface GeometryLoader {
  loadParcels(records: RecordOf<'parcel'>[]): Promise<ProjectParcel[]>;
  loadDrawings(records: RecordOf<'drawing'>[]): Promise<Drawing[]>;
}

/** Omits deleted items, and the corner records of deleted parcels and drawings. */
export async function assembleProjectContent(
  project: RecordOf<'project'>,
  projectRecords: SyncRecord[],
  geometryLoader: GeometryLoader,
): Promise<ProjectContent> {
  const items = projectRecords.filter(isActive).sort(compareByCreation);
  const [parcels, drawings] = await Promise.all([
    geometryLoader.loadParcels(items.filter((item) => item.type === 'parcel')),
    geometryLoader.loadDrawings(items.filter((item) => item.type === 'drawing')),
  ]);
  const shapeIds = new Set([...parcels, ...drawings].map(({ id }) => id));
  return {
    project: convertToProject(project),
    parcels,
    drawings,
    notes: items.filter((item) => item.type === 'note').map(convertToNote),
    attachments: items.filter((item) => item.type === 'attachment').map(convertToAttachment),
    cornerRecords: items
      .filter((item) => item.type === 'corner-record')
      .filter(({ itemId }) => shapeIds.has(itemId))
      .map(convertToCornerRecord),
  };
}
