import { getParcelKey } from '../parcel/parcel';
import { convertToAttachment, convertToNote, convertToProject } from './record-conversion';
import { compareByCreation, isActive, type RecordOf, type SyncRecord } from './records';
import type { ProjectContent } from '../project/entities';

/** A project and its items that are not deleted, in creation order and without geometry. */
export interface ProjectListing extends Pick<ProjectContent, 'project' | 'notes' | 'attachments'> {
  parcels: RecordOf<'parcel'>[];
  drawings: RecordOf<'drawing'>[];
}

export function createProjectListing(
  project: RecordOf<'project'>,
  projectRecords: SyncRecord[],
): ProjectListing {
  const items = projectRecords.filter(isActive).sort(compareByCreation);
  return {
    project: convertToProject(project),
    parcels: items.filter((item) => item.type === 'parcel'),
    drawings: items.filter((item) => item.type === 'drawing'),
    notes: items.filter((item) => item.type === 'note').map(convertToNote),
    attachments: items.filter((item) => item.type === 'attachment').map(convertToAttachment),
  };
}

/**
 * True when an earlier item holds the same parcel, because two devices added it before syncing.
 * Both are kept, since each can have its own snapshot and corner records.
 */
export function isDuplicateParcel(parcels: ProjectListing['parcels'], index: number): boolean {
  const parcelKey = getParcelKey(parcels[index].summary);
  return parcels.findIndex(({ summary }) => getParcelKey(summary) === parcelKey) < index;
}
