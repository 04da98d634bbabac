import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute } from '../shell/query-route';
import { NoteEditor } from './note-editor';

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
  return (
    <QueryRoute
      title={t('note.title')}
      query={query}
      renderScreen={(note) => <NoteEditor projectId={note.projectId} initialNote={note} />}
    />
  );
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
