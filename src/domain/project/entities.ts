import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { parcelReferenceSchema, parcelSchema } from '../parcel/parcel';
import { lotSchema } from './lots';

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

const itemNameSchema = z.string().trim().max(LIMITS.projectNameLength);

/** What the user calls a saved parcel or drawing. An empty name is no name. */
const itemLabelSchema = z.object({ name: itemNameSchema.optional(), lot: lotSchema.optional() });
export type ItemLabel = z.infer<typeof itemLabelSchema>;

export const projectParcelSchema = projectItemSchema.extend({
  ...itemLabelSchema.shape,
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
  heightM: z.number().optional(),
  /** The feature code of a surveyor's point list. */
  code: z.string().max(200).optional(),
});
export type DrawingPoint = z.infer<typeof drawingPointSchema>;

export const pointTypeSchema = z.enum(['gate', 'trough', 'tree', 'marker', 'other']);
export type PointType = z.infer<typeof pointTypeSchema>;

export const drawingSchema = projectItemSchema.extend({
  ...itemLabelSchema.shape,
  /** A `point` is one unconnected point with a `pointType`, and can have a note and a photo. */
  kind: z.enum(['measure', 'walk', 'import', 'split', 'point']),
  name: itemNameSchema,
  pointType: pointTypeSchema.optional(),
  note: z.string().max(LIMITS.noteLength).optional(),
  photoId: z.uuid().nullish(),
  /** The parcels of the same project whose comparison with this drawing is in the report. */
  comparedParcels: z.array(parcelReferenceSchema).max(LIMITS.parcelsPerProject).optional(),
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
  caption: z.string().trim().max(LIMITS.captionLength).optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const cornerRecordSchema = projectItemSchema.extend({
  /** The id of the project parcel or drawing that has the corner. */
  itemId: z.uuid(),
  cornerNumber: z.int().positive(),
  /** The corner's coordinates when it was inspected. */
  cornerPosition: latLonSchema,
  status: z.enum(['found', 'not-found', 'disturbed', 'marker-set']),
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
