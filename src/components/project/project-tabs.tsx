import type { ReactElement } from 'react';
import type { Attachment } from '@/domain/project/entities';
import { isDuplicateParcel, type ProjectListing } from '@/domain/records/project-listing';
import { DocumentRow, DrawingRow, NoteRow, ParcelRow } from './item-rows';
import { PHOTO_COLUMN_COUNT, PhotoGridRow } from './photo-grid-row';
import { RECORD_GLYPHS } from './record-titles';
import type { DeletionTarget } from './use-deletion-prompt';

export const PROJECT_TABS = {
  parcels: { labelKey: 'common.parcels', glyph: RECORD_GLYPHS.parcel },
  drawings: { labelKey: 'common.drawings', glyph: RECORD_GLYPHS.drawing },
  photos: { labelKey: 'common.photos', glyph: RECORD_GLYPHS.photo },
  notes: { labelKey: 'common.notes', glyph: RECORD_GLYPHS.note },
  documents: { labelKey: 'projectDetail.documents', glyph: RECORD_GLYPHS.document },
} as const;
export type ProjectTab = keyof typeof PROJECT_TABS;
export const PROJECT_TAB_IDS = Object.keys(PROJECT_TABS) as ProjectTab[];

function createPhotoRows(photos: Attachment[]): ReactElement[] {
  return photos.flatMap(({ id }, index) =>
    index % PHOTO_COLUMN_COUNT === 0 ? (
      <PhotoGridRow
        key={id}
        photos={photos.slice(index, index + PHOTO_COLUMN_COUNT)}
        firstNumber={index + 1}
      />
    ) : (
      []
    ),
  );
}

/** One keyed element for each row of the tab's list. */
export function createTabRows(
  tab: ProjectTab,
  { parcels, drawings, notes, attachments }: ProjectListing,
  onDelete: (target: DeletionTarget) => void,
): ReactElement[] {
  switch (tab) {
    case 'parcels':
      return parcels.map((item, index) => (
        <ParcelRow
          key={item.id}
          item={item}
          number={index + 1}
          isDuplicate={isDuplicateParcel(parcels, index)}
          onDelete={onDelete}
        />
      ));
    case 'drawings':
      return drawings.map((item) => <DrawingRow key={item.id} item={item} onDelete={onDelete} />);
    case 'photos':
      return createPhotoRows(attachments.filter(({ type }) => type === 'photo'));
    case 'notes':
      return notes.map((item) => <NoteRow key={item.id} item={item} onDelete={onDelete} />);
    case 'documents':
      return attachments
        .filter(({ type }) => type === 'document')
        .map((item) => <DocumentRow key={item.id} item={item} onDelete={onDelete} />);
  }
}
