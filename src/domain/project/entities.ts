import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { parcelReferenceSchema, parcelSchema } from '../parcel/parcel';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

/** Epoch milliseconds. */
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

const entitySchema = z.object({
  id: z.uuid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export const projectItemSchema = entitySchema.extend({ projectId: z.uuid() });
export type ProjectItem = z.infer<typeof projectItemSchema>;

export const projectNameSchema = z.string().trim().min(1).max(LIMITS.projectNameLength);
export const projectSchema = entitySchema.extend({ name: projectNameSchema });
export type Project = z.infer<typeof projectSchema>;

export const projectParcelSchema = projectItemSchema.extend({
  ...parcelReferenceSchema.shape,
  snapshot: parcelSchema,
});
export type ProjectParcel = z.infer<typeof projectParcelSchema>;

export const receiverSchema = z.enum(['phone', 'external']);

export const drawingPointSchema = latLonSchema.extend({
  /** Present for a walked corner. */
  accuracyM: z.number().nonnegative().optional(),
  receiver: receiverSchema.optional(),
  /** Present for an imported point. */
  name: z.string().max(200).optional(),
});
export type DrawingPoint = z.infer<typeof drawingPointSchema>;

export const drawingSchema = projectItemSchema.extend({
  kind: z.enum(['measure', 'walk', 'import', 'split']),
  name: z.string().trim().max(LIMITS.projectNameLength),
  points: z.array(drawingPointSchema).min(1).max(LIMITS.drawingVertexCount),
  /** The holes of a closed drawing. Like `points`, a hole does not repeat its first point. */
  holes: z.array(z.array(drawingPointSchema).min(3)),
  closed: z.boolean(),
  /** False for a point list, whose points are not joined by sides. */
  connected: z.boolean(),
  /** Null when the drawing is open or its sides cross. */
  areaM2: z.number().nonnegative().nullable(),
  /** The grid in which the drawing is measured; null selects geodesic formulas. */
  grid: z.object({ countryCode: countryCodeSchema, epsgCode: z.int() }).nullable(),
});
export type Drawing = z.infer<typeof drawingSchema>;

export const noteSchema = projectItemSchema.extend({
  text: z.string().max(LIMITS.noteLength),
  /** True for the losing text of two concurrent edits, until the user edits it. */
  isConflictCopy: z.boolean().optional(),
});
export type Note = z.infer<typeof noteSchema>;

export const attachmentSchema = projectItemSchema.extend({
  type: z.enum(['photo', 'document']),
  fileName: z.string().min(1).max(255),
  mime: z.string().max(255),
  sizeBytes: z.int().nonnegative(),
  remoteKey: z.string().max(255).nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const cornerRecordSchema = projectItemSchema.extend({
  /** The id of the project parcel or drawing that has the corner. */
  itemId: z.uuid(),
  cornerNumber: z.int().positive(),
  /** The corner's coordinates when it was inspected. */
  cornerPosition: latLonSchema,
  status: z.enum(['found', 'not-found', 'disturbed']),
  markerType: z.enum(['stone', 'peg', 'pin', 'post', 'wall', 'tree', 'other']).nullable(),
  note: z.string().max(LIMITS.noteLength),
  photoId: z.uuid().nullable(),
  recordedAt: timestampSchema,
  /** Null when there was no current fix. */
  measurement: latLonSchema
    .extend({ accuracyM: z.number().nonnegative(), offsetM: z.number().nonnegative() })
    .nullable(),
});
export type CornerRecord = z.infer<typeof cornerRecordSchema>;

/** The fields of a project item that its creator supplies. */
export type ItemDraft<Item> = Omit<Item, keyof ProjectItem>;

/** A project and its items that are not deleted, with geometry loaded. */
export interface ProjectContent {
  project: Project;
  parcels: ProjectParcel[];
  drawings: Drawing[];
  notes: Note[];
  attachments: Attachment[];
  cornerRecords: CornerRecord[];
}
