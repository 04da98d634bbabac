import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { Screen } from '@/ui/screen';
import { NotFoundScreen } from '../shell/not-found-screen';
import { NoteEditor } from './note-editor';
import { QueryFallback } from './query-fallback';

const paramsSchema = z.object({ projectId: z.uuid(), noteId: z.uuid().optional() });

function StoredNoteScreen({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation();
  const { notes } = useServices();
  // Loaded once: a change that sync pulls must not close the editor or replace its text.
  const query = useQuery({
    queryKey: ['edited-note', noteId],
    queryFn: () => notes.getNote(noteId),
    staleTime: Infinity,
    gcTime: 0,
  });
  const note = query.data;
  if (note === undefined) {
    return (
      <Screen title={t('note.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return note ? <NoteEditor projectId={note.projectId} initialNote={note} /> : <NotFoundScreen />;
}

export function NoteScreen(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) {
    return <NotFoundScreen />;
  }
  return params.noteId ? (
    <StoredNoteScreen noteId={params.noteId} />
  ) : (
    <NoteEditor projectId={params.projectId} initialNote={null} />
  );
}
