import { z } from 'zod';
import { mergeBoundingBoxes } from '../geometry/bounding-box';
import { boundingBoxSchema } from '../geometry/geometry-types';
import { getParcelKey } from '../parcel/parcel';
import { isPending, type RecordEntry } from './record-entry';
import { hasGeometry, isActive, type SyncRecord } from './records';

const projectSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  parcelCount: z.number(),
  /** Encloses the parcels and drawings; null when there are none. */
  boundingBox: boundingBoxSchema.nullable(),
  /** The last change to the project or an item, in epoch milliseconds. */
  lastEditedAt: z.number(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

/** What the project list, the map and sync need to know of a project without reading its records. */
export const projectIndexRowSchema = z.object({
  projectId: z.string(),
  /** Null for a project that is deleted or erased. */
  summary: projectSummarySchema.nullable(),
  hasPendingRecords: z.boolean(),
  parcelKeys: z.array(z.string()),
});
export type ProjectIndexRow = z.infer<typeof projectIndexRowSchema>;

function summarizeProject(records: SyncRecord[]): ProjectSummary | null {
  const activeRecords = records.filter(isActive);
  const project = activeRecords.find((record) => record.type === 'project');
  if (!project) {
    return null;
  }
  const shapes = activeRecords.filter(hasGeometry);
  const parcels = shapes.filter((shape) => shape.type === 'parcel');
  return {
    id: project.id,
    name: project.name,
    parcelCount: parcels.length,
    boundingBox:
      shapes.length > 0 ? mergeBoundingBoxes(shapes.map(({ boundingBox }) => boundingBox)) : null,
    lastEditedAt: records.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0),
  };
}

/** `entries` are those of the project itself and of all its items. */
export function computeProjectIndexRow(projectId: string, entries: RecordEntry[]): ProjectIndexRow {
  const records = entries.map(({ record }) => record);
  return {
    projectId,
    summary: summarizeProject(records),
    hasPendingRecords: entries.some(isPending),
    parcelKeys: records.flatMap((record) =>
      record.type === 'parcel' ? getParcelKey(record.summary) : [],
    ),
  };
}
