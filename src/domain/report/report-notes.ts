import type { Report } from './report';

type NotedContent = Pick<Report, 'notes' | 'cornerRecords'>;

/** The project's notes and those taken at corners. The owner includes all of them or none. */
export function listNoteTexts({ notes, cornerRecords }: NotedContent): string[] {
  const texts = [...notes.map((note) => note.text), ...cornerRecords.map((record) => record.note)];
  return texts.map((text) => text.trim()).filter((text) => text !== '');
}

export function omitNotes<Content extends NotedContent>(content: Content): Content {
  const cornerRecords = content.cornerRecords.map((record) => ({ ...record, note: '' }));
  return { ...content, notes: [], cornerRecords };
}
