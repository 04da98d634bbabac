import type { Drawing, ProjectContent, ProjectParcel } from '../project/entities';
import { createProjectListing } from './project-listing';
import { convertToCornerRecord } from './record-conversion';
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
  const listing = createProjectListing(project, projectRecords);
  const [parcels, drawings] = await Promise.all([
    geometryLoader.loadParcels(listing.parcels),
    geometryLoader.loadDrawings(listing.drawings),
  ]);
  const shapeIds = new Set([...parcels, ...drawings].map(({ id }) => id));
  const cornerRecords = projectRecords
    .filter((record) => record.type === 'corner-record')
    .filter((record) => isActive(record) && shapeIds.has(record.itemId))
    .sort(compareByCreation)
    .map(convertToCornerRecord);
  return { ...listing, parcels, drawings, cornerRecords };
}
