import { expect, test } from 'vitest';
import {
  applyChoice,
  chooseEverything,
  SHAPES_ONLY_CHOICE,
} from '@/application/export/content-choice';
import {
  applySelection,
  createSelection,
  listPrivateTexts,
} from '@/domain/report/content-selection';
import { mergeDuplicateParcels } from '@/domain/report/merge-duplicate-parcels';
import { createTestParcel } from '../../support/test-parcels';
import { createTestContent, createTestCornerRecord } from '../../support/test-reports';

const subject = await createTestContent({
  parcels: [await createTestParcel(), await createTestParcel({ inspireId: '10000002' })],
  notes: [{ id: 'note', text: 'Hedge replanted' }],
  photos: [{ id: 'overview' }, { id: 'stone', caption: 'Disputed' }],
  createCornerRecords: (shapes) => [
    createTestCornerRecord(shapes[1], 1, { note: 'Under ivy', photoId: 'stone' }),
  ],
});

test('leaves out the corner records and photos of a deselected parcel', () => {
  const choice = { ...chooseEverything(subject), excludedItemIds: [subject.parcels[1].id] };

  expect(applyChoice(subject, choice)).toMatchObject({
    cornerRecords: [],
    photos: [{ id: 'overview' }],
  });
});

test('has no private text until one is selected', () => {
  expect(
    listPrivateTexts(applyChoice(subject, { ...SHAPES_ONLY_CHOICE, photoIds: ['stone'] })),
  ).toEqual([]);
});

test('deselects a note whose text sync has changed', () => {
  const syncedSubject = { ...subject, notes: [{ id: 'note', text: 'Would accept less' }] };

  expect(applyChoice(syncedSubject, chooseEverything(subject)).notes).toEqual([]);
});

test('passes on an item field that the selection does not know', () => {
  const content = {
    ...subject,
    parcels: subject.parcels.map((parcel) => ({ ...parcel, tenure: 'freehold' })),
  };

  const selected = applySelection(
    mergeDuplicateParcels(content),
    createSelection(applyChoice(content, SHAPES_ONLY_CHOICE)),
    [],
  );

  expect(selected.parcels).toEqual(content.parcels);
});

test('moves the corner records of a parcel that was added twice to its first item', () => {
  const [first, second] = subject.parcels;

  const merged = mergeDuplicateParcels({
    ...subject,
    parcels: [first, { ...second, snapshot: first.snapshot }],
  });

  expect(merged).toMatchObject({
    parcels: [{ id: first.id }],
    cornerRecords: [{ itemId: first.id }],
  });
});
