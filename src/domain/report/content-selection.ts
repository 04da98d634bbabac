import { z } from 'zod';
import { AppError } from '../errors/app-error';
import type { ReportContent } from './report';

/** Text that leaves the phone only when its owner selects it. `id` is that of its record. */
export interface PrivateText {
  id: string;
  kind: 'note' | 'corner' | 'point' | 'caption';
  text: string;
}

/** `version` describes what the preview showed, and changes when that is edited. */
const versionsSchema = z.record(z.uuid(), z.string());

/** Exactly what the owner previewed and selected, as versions by record id. */
export const selectionSchema = z.object({ records: versionsSchema, texts: versionsSchema });
export type Selection = z.infer<typeof selectionSchema>;

interface ContentFilter {
  /** Applies to parcels, drawings and corner records. */
  hasRecord(id: string): boolean;
  hasPhoto(id: string): boolean;
  hasText(id: string): boolean;
}

/** A new private field must be added here and in `filterContent`. Every other field is passed on. */
export function listPrivateTexts({
  notes,
  cornerRecords,
  drawings,
  photos,
}: ReportContent): PrivateText[] {
  const texts: PrivateText[] = [
    ...notes.map(({ id, text }) => ({ id, kind: 'note' as const, text })),
    ...cornerRecords.map(({ id, note }) => ({ id, kind: 'corner' as const, text: note })),
    ...drawings.map(({ id, note = '' }) => ({ id, kind: 'point' as const, text: note })),
    ...photos.map(({ id, caption = '' }) => ({ id, kind: 'caption' as const, text: caption })),
  ];
  return texts.filter(({ text }) => text.trim() !== '');
}

/** A parcel or drawing that is left out takes its corner records, notes and photos with it. */
export function filterContent<Content extends ReportContent>(
  content: Content,
  { hasRecord, hasPhoto, hasText }: ContentFilter,
): Content {
  const drawings = content.drawings.filter(({ id }) => hasRecord(id));
  const cornerRecords = content.cornerRecords.filter(
    ({ id, itemId }) => hasRecord(id) && hasRecord(itemId),
  );
  const ownedPhotoIds = new Set(
    [...content.drawings, ...content.cornerRecords].map(({ photoId }) => photoId),
  );
  const keptPhotoIds = new Set([...drawings, ...cornerRecords].map(({ photoId }) => photoId));
  const photos = content.photos.filter(
    ({ id }) => hasPhoto(id) && (keptPhotoIds.has(id) || !ownedPhotoIds.has(id)),
  );
  return {
    ...content,
    parcels: content.parcels.filter(({ id }) => id === undefined || hasRecord(id)),
    notes: content.notes.filter(({ id }) => hasText(id)),
    drawings: drawings.map((drawing) =>
      hasText(drawing.id) ? drawing : { ...drawing, note: undefined },
    ),
    cornerRecords: cornerRecords.map((record) =>
      hasText(record.id) ? record : { ...record, note: '' },
    ),
    photos: photos.map((photo) => (hasText(photo.id) ? photo : { ...photo, caption: undefined })),
  };
}

/** `updatedAt` is no version: the server clamps it, and background updates change it. */
export function createSelection(content: ReportContent): Selection {
  const recordFields = [
    ...content.parcels.map(({ id, name, lot, snapshot }) => [
      id,
      name,
      lot?.name,
      snapshot.fetchedAt,
    ]),
    ...content.drawings.map(({ id, name, lot, points, areaM2 }) => [
      id,
      name,
      lot?.name,
      points.length,
      areaM2,
    ]),
    ...content.cornerRecords.map(({ id, status, markerType, recordedAt }) => [
      id,
      status,
      markerType,
      recordedAt,
    ]),
  ];
  return {
    records: Object.fromEntries(
      recordFields.map(([id, ...fields]) => [id, JSON.stringify(fields)]),
    ),
    texts: Object.fromEntries(listPrivateTexts(content).map(({ id, text }) => [id, text])),
  };
}

/** Throws `selection-changed` when a selected record has been edited or deleted since its preview. */
export function applySelection<Content extends ReportContent>(
  content: Content,
  selection: Selection,
  photoIds: readonly string[],
): Content {
  const selectedContent = filterContent(content, {
    hasRecord: (id) => id in selection.records,
    hasText: (id) => id in selection.texts,
    hasPhoto: (id) => photoIds.includes(id),
  });
  const current = createSelection(selectedContent);
  const isUnchanged = (['records', 'texts'] as const).every((group) =>
    Object.entries(selection[group]).every(([id, version]) => current[group][id] === version),
  );
  if (!isUnchanged || selectedContent.photos.length !== photoIds.length) {
    throw new AppError(
      'selection-changed',
      'selection or photoIds do not match the synced records',
    );
  }
  return selectedContent;
}
