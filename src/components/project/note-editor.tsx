import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { createNoteWriter } from '@/application/project/note-writer';
import { LIMITS } from '@/domain/limits';
import { noteSchema, type Note } from '@/domain/project/entities';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { TextField } from '@/ui/text-field';
import { DiscardGuard } from '../shell/discard-guard';
import { SyncPill } from '../sync/sync-pill';

interface NoteEditorProps {
  projectId: string;
  /** Null for a new note, which is created when the user first types. */
  initialNote: Note | null;
}

function isValidText(text: string): boolean {
  return noteSchema.shape.text.safeParse(text).success;
}

export function NoteEditor({ projectId, initialNote }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const { notes } = useServices();
  const [writeText] = useState(() => createNoteWriter(notes, projectId, initialNote));
  const [text, setText] = useState(initialNote?.text ?? '');
  // The outcome of the last finished write, which stays on screen while the next one runs.
  const [lastWrite, setLastWrite] = useState<{ error: Error | null } | null>(null);
  const { mutate: saveText } = useMutation({
    mutationFn: (nextText: string) => writeText(nextText),
    onSuccess: () => setLastWrite({ error: null }),
    onError: (error) => setLastWrite({ error }),
    gcTime: 0,
  });

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (isValidText(nextText)) {
      saveText(nextText);
    }
  }

  const isTooLong = !isValidText(text);
  const writeError = isTooLong ? null : lastWrite?.error;
  const hasUnsavedText = isTooLong || Boolean(writeError);
  return (
    <Screen
      title={t('note.title')}
      headerActions={<SyncPill />}
      footer={
        <>
          {isTooLong && (
            <Notice tone="danger" message={t('note.tooLong', { limit: LIMITS.noteLength })} />
          )}
          {writeError && <Notice tone="danger" message={translateError(t, writeError)} />}
          {writeError ? (
            <Button label={t('common.tryAgain')} onPress={() => saveText(text)} />
          ) : (
            <Button label={t('common.done')} onPress={closeScreen} />
          )}
        </>
      }
    >
      {initialNote?.isConflictCopy && <Notice tone="warning" message={t('note.conflictMessage')} />}
      <TextField
        label={t('note.title')}
        isLabelHidden
        multiline
        scrollEnabled={false}
        autoFocus={!initialNote}
        placeholder={t('projectDetail.emptyMessage.notes')}
        hint={lastWrite && !hasUnsavedText ? t('note.saved') : undefined}
        value={text}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedText}
        title={t('note.discardTitle')}
        message={t('note.discardMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200, lineHeight: 23 } });
