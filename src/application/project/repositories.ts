import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel, ParcelReference, ParcelSummary } from '@/domain/parcel/parcel';
import type {
  Attachment,
  CornerRecord,
  Drawing,
  ItemDraft,
  ItemLabel,
  Note,
  Project,
  ProjectContent,
  ProjectParcel,
} from '@/domain/project/entities';
import type { ProjectListing } from '@/domain/records/project-listing';
import type { ProjectSummary } from '@/domain/records/project-summary';
import type { RefusedRecord } from '@/domain/sync/pending-changes';
import type { SyncRecord } from '@/domain/records/records';

// Every repository acts on the account that is signed in when the method is called. A guest has no
// projects and can create none. A write resolves once it is on disk and needs no network. Adding to
// a missing or deleted project rejects with `project-not-found`, and updating a missing or deleted
// item with `item-not-found`. Treat returned objects as immutable.

export interface ProjectRepository {
  /** Most recently edited first. Reads no geometry. */
  listProjects(): Promise<ProjectSummary[]>;
  /** Resolves to null for a missing or deleted project. */
  getProject(projectId: string): Promise<Project | null>;
  /** Items are in creation order. Resolves to null for a missing or deleted project. */
  loadProjectContent(projectId: string): Promise<ProjectContent | null>;
  /** Like `loadProjectContent`, but reads no geometry. */
  loadProjectListing(projectId: string): Promise<ProjectListing | null>;
  /** One box for each parcel and drawing. Reads no geometry. */
  listItemBoundingBoxes(projectId: string): Promise<BoundingBox[]>;
  /** False when the account's plan allows no further project. */
  canCreateProject(): Promise<boolean>;
  /** Rejects with `project-limit-reached`. */
  createProject(name: string): Promise<Project>;
  /**
   * Stores `content` as a new project, entirely or not at all. Every entity gets a new id, and the
   * references between them follow. `getAttachmentUri` returns the file to copy for an attachment
   * of `content`, or null when there is none. Rejects with `project-limit-reached` or
   * `parcel-limit-reached`.
   */
  importProject(
    content: ProjectContent,
    getAttachmentUri: (attachment: Attachment) => string | null,
  ): Promise<Project>;
  renameProject(projectId: string, name: string): Promise<void>;
}

export interface SavedParcelSummary extends ParcelSummary, ItemLabel {
  itemId: string;
  projectId: string;
  boundingBox: BoundingBox;
}

/**
 * Parcels in projects. Coordinates are stored to 0.1 mm: 9 decimals of a degree, 4 of a metre.
 * Queries read only the geometry of their candidates and skip deleted projects. A parcel that is in
 * several projects is returned once, as its most recently added item, except by the lists of summaries.
 */
export interface SavedParcelRepository {
  /** Rejects with `parcel-limit-reached` or `parcel-already-saved`. */
  addParcel(projectId: string, parcel: Parcel): Promise<ProjectParcel>;
  /** A user's edit. */
  replaceSnapshot(itemId: string, snapshot: Parcel): Promise<void>;
  /** A background update, such as added land data. It never overrides another device's edit. */
  updateSnapshot(itemId: string, computeSnapshot: (snapshot: Parcel) => Parcel): Promise<void>;
  /** Resolves to null when `itemId` is not a parcel, or is deleted. */
  getParcel(itemId: string): Promise<ProjectParcel | null>;
  findByReference(reference: ParcelReference): Promise<ProjectParcel | null>;
  /** Every item that holds the parcel, in creation order. Reads no geometry. */
  listByReference(reference: ParcelReference): Promise<SavedParcelSummary[]>;
  /** The parcels that contain `point`, smallest first. */
  listAtPoint(point: LatLon): Promise<ProjectParcel[]>;
  listInBoundingBox(boundingBox: BoundingBox): Promise<ProjectParcel[]>;
  /** Every parcel item, of one project or of all. Reads no geometry. */
  listSummaries(projectId?: string): Promise<SavedParcelSummary[]>;
}

export interface DrawingSummary extends Omit<Drawing, 'id' | 'points' | 'holes'> {
  itemId: string;
  boundingBox: BoundingBox;
}

export interface DrawingRepository {
  addDrawing(projectId: string, draft: ItemDraft<Drawing>): Promise<Drawing>;
  /** Stores all of `drafts` or none. */
  addDrawings(projectId: string, drafts: ItemDraft<Drawing>[]): Promise<Drawing[]>;
  updateDrawing(itemId: string, changes: Partial<ItemDraft<Drawing>>): Promise<void>;
  /** Resolves to null when `itemId` is not a drawing, or is deleted. */
  getDrawing(itemId: string): Promise<Drawing | null>;
  listInBoundingBox(boundingBox: BoundingBox): Promise<Drawing[]>;
  /** The drawings of every project. Reads no geometry. */
  listSummaries(): Promise<DrawingSummary[]>;
}

export interface NoteRepository {
  addNote(projectId: string, text: string): Promise<Note>;
  /**
   * `previousText` is the text that the editor last loaded or saved. When sync has stored another
   * text meanwhile, that one is kept as a conflict copy; a note deleted meanwhile is restored.
   */
  updateNote(noteId: string, edit: { text: string; previousText: string }): Promise<void>;
  getNote(noteId: string): Promise<Note | null>;
}

export interface CornerRecordRepository {
  addCornerRecord(projectId: string, draft: ItemDraft<CornerRecord>): Promise<CornerRecord>;
  updateCornerRecord(recordId: string, changes: Partial<ItemDraft<CornerRecord>>): Promise<void>;
  /**
   * The records of one parcel or drawing, in creation order. Two devices can each add a record for
   * the same corner, and `photoId` can name a deleted photo.
   */
  listCornerRecords(itemId: string): Promise<CornerRecord[]>;
}

export interface AttachmentSource extends Pick<Attachment, 'type' | 'fileName' | 'mime'> {
  /** The file to copy. A photo must already be a JPEG from `photoPicker`. */
  uri: string;
}

export interface DeviceOnlyFiles {
  project: Project;
  fileCount: number;
  sizeBytes: number;
}

export interface AttachmentRepository {
  addAttachment(projectId: string, source: AttachmentSource): Promise<Attachment>;
  updateCaption(attachmentId: string, caption: string): Promise<void>;
  getAttachment(attachmentId: string): Promise<Attachment | null>;
  /** The path in `documentFiles`, or null when the file is not on this device. */
  getLocalPath(attachmentId: string): Promise<string | null>;
  /** For each project that has any, the files on this device that were never uploaded. */
  listDeviceOnlyFiles(): Promise<DeviceOnlyFiles[]>;
}

export interface DeletedRecord {
  record: SyncRecord;
  /** Null for a project. */
  projectName: string | null;
  remainingDayCount: number;
}

/** Operations on a project or an item of any type. */
export interface RecordRepository {
  /** Changes the given fields of parcels and drawings. `lot: undefined` takes them out of their lot. */
  updateLabels(itemIds: string[], changes: ItemLabel): Promise<void>;
  deleteRecord(recordId: string): Promise<void>;
  /** An item rejects like adding it would. The server decides whether the plan allows a project. */
  restoreRecord(recordId: string): Promise<void>;
  /** Deletes the files of a deleted record now. The next sync erases it on every device. */
  eraseRecord(recordId: string): Promise<void>;
  /**
   * Moves an item, or all items of a project, into another project under new ids, and deletes the
   * original. A parcel or drawing moves with its corner records and their photos.
   */
  moveRecord(recordId: string, projectId: string): Promise<void>;
  /** The records that can be restored, most recently deleted first. */
  listDeletedRecords(): Promise<DeletedRecord[]>;
  listRefusedRecords(): Promise<RefusedRecord[]>;
  /** The number of records that queries have found unreadable and left out. */
  countCorruptRecords(): Promise<number>;
}

export interface Repositories {
  projects: ProjectRepository;
  savedParcels: SavedParcelRepository;
  drawings: DrawingRepository;
  notes: NoteRepository;
  cornerRecords: CornerRecordRepository;
  attachments: AttachmentRepository;
  records: RecordRepository;
}
