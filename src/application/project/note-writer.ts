import pLimit from 'p-limit';
import type { Note } from '@/domain/project/entities';
import type { NoteRepository } from './repositories';

/**
 * Returns a function that saves the text of one editor, creating the note on its first call. Texts
 * that arrive during a write are merged into the next one.
 */
export function createNoteWriter(
  notes: NoteRepository,
  projectId: string,
  initialNote: Note | null,
): (text: string) => Promise<void> {
  const runSerially = pLimit(1);
  let noteId = initialNote?.id;
  let savedText = initialNote?.text ?? '';
  let latestText = savedText;

  async function saveLatestText(): Promise<void> {
    const text = latestText;
    if (text === savedText) {
      return;
    }
    if (noteId === undefined) {
      noteId = (await notes.addNote(projectId, text)).id;
    } else {
      await notes.updateNote(noteId, { text, previousText: savedText });
    }
    savedText = text;
  }

  return (text) => {
    latestText = text;
    return runSerially(saveLatestText);
  };
}
