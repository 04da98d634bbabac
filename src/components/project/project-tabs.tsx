import type { ReactElement } from 'react';
import type { ProjectTotals } from '@/application/project/load-project-totals';
import type { Attachment } from '@/domain/project/entities';
import { groupAreaItems, numberParcels } from '@/domain/records/area-items';
import { isDuplicateParcel, type ProjectListing } from '@/domain/records/project-listing';
import type { GeometryRecord } from '@/domain/records/records';
import { DocumentRow, DrawingRow, NoteRow, ParcelRow } from './item-rows';
import { LotHeading } from './lot-heading';
import { PHOTO_COLUMN_COUNT, PhotoGridRow } from './photo-grid-row';
import { RECORD_GLYPHS } from './record-titles';
import type { ItemMenuTarget } from './use-item-menu';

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

interface TabContent {
  listing: ProjectListing;
  totals?: ProjectTotals;
  onOpenMenu: (target: ItemMenuTarget) => void;
}

/** A lot's closed drawings are listed with its parcels, because its subtotal includes them. */
function createParcelRows({ listing, totals, onOpenMenu }: TabContent): ReactElement[] {
  const { parcels } = listing;
  const groups = groupAreaItems(listing);
  const parcelNumbers = numberParcels(parcels);

  function createRow(item: GeometryRecord): ReactElement {
    return item.type === 'drawing' ? (
      <DrawingRow key={item.id} item={item} onOpenMenu={onOpenMenu} />
    ) : (
      <ParcelRow
        key={item.id}
        item={item}
        number={parcelNumbers[item.id]}
        isDuplicate={isDuplicateParcel(parcels, parcels.indexOf(item))}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  if (groups.every(({ lot }) => lot === null)) {
    return parcels.map(createRow);
  }
  return groups.flatMap((group) => [
    <LotHeading
      key={`lot-${group.items[0].id}`}
      group={group}
      subtotal={totals?.subtotals.get(group.lot?.name)}
    />,
    ...group.items.map(createRow),
  ]);
}

/** One keyed element for each row of the tab's list. */
export function createTabRows(tab: ProjectTab, content: TabContent): ReactElement[] {
  const { listing, onOpenMenu } = content;
  const { drawings, notes, attachments } = listing;
  switch (tab) {
    case 'parcels':
      return createParcelRows(content);
    case 'drawings':
      return drawings.map((item) => (
        <DrawingRow key={item.id} item={item} hasLotBadge onOpenMenu={onOpenMenu} />
      ));
    case 'photos':
      return createPhotoRows(attachments.filter(({ type }) => type === 'photo'));
    case 'notes':
      return notes.map((item) => <NoteRow key={item.id} item={item} onOpenMenu={onOpenMenu} />);
    case 'documents':
      return attachments
        .filter(({ type }) => type === 'document')
        .map((item) => <DocumentRow key={item.id} item={item} onOpenMenu={onOpenMenu} />);
  }
}
