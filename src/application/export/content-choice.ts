import { filterContent, listPrivateTexts } from '@/domain/report/content-selection';
import type { ExportSubject } from './export-subject';

/** The state of the selection control. */
export interface ContentChoice {
  /** Every other parcel and drawing is selected. */
  excludedItemIds: string[];
  /** Each selected text by record id. A text that sync changes afterwards is no longer selected. */
  texts: Record<string, string>;
  photoIds: string[];
}

/** Where a link and an email start: no note, caption or photo. */
export const SHAPES_ONLY_CHOICE: ContentChoice = { excludedItemIds: [], texts: {}, photoIds: [] };

export function chooseEverything(subject: ExportSubject): ContentChoice {
  return {
    excludedItemIds: [],
    texts: Object.fromEntries(listPrivateTexts(subject).map(({ id, text }) => [id, text])),
    photoIds: subject.photos.map(({ id }) => id),
  };
}

/** The part of `subject` that `choice` selects. */
export function applyChoice(subject: ExportSubject, choice: ContentChoice): ExportSubject {
  const excludedItemIds = new Set(choice.excludedItemIds);
  const photoIds = new Set(choice.photoIds);
  const textIds = new Set(
    listPrivateTexts(subject)
      .filter(({ id, text }) => choice.texts[id] === text)
      .map(({ id }) => id),
  );
  return filterContent(subject, {
    hasRecord: (id) => !excludedItemIds.has(id),
    hasPhoto: (id) => photoIds.has(id),
    hasText: (id) => textIds.has(id),
  });
}
