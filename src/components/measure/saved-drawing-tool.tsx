import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDrawingEditor,
  useStoredEdit,
  type DrawingEditEntry,
} from '@/application/drawing/use-drawing-editor';
import { useSaveDrawingEdit } from '@/application/drawing/use-save-drawing-edit';
import { useProjectSaveTarget, type SaveTarget } from '@/application/project/use-save-target';
import { useShape } from '@/application/shape/use-shape';
import { canApplyDrawingEdit, createDrawingEdit } from '@/domain/drawing/drawing-edit';
import type { Drawing } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { closeScreen } from '@/ui/screen-header';
import { showToast } from '@/ui/toast';
import { DiscardGuard } from '../shell/discard-guard';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute } from '../shell/query-route';
import { MeasureTool } from './measure-tool';
import { useMeasureCamera } from './use-measure-camera';

interface LoadedToolProps {
  entry: DrawingEditEntry;
  /** Undefined when the drawing was deleted after the edit began. */
  drawing: Drawing | undefined;
  target: SaveTarget;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  onSave: () => void;
}

function LoadedTool({
  entry,
  drawing,
  target,
  hasUnsavedChanges,
  isSaving,
  onSave,
}: LoadedToolProps): ReactElement {
  const { t } = useTranslation();
  const { id, draft } = entry;
  const editor = useDrawingEditor(entry);
  const { camera } = useMeasureCamera(entry.projectId, draft.points);
  const isSavedAsCopy = !drawing || !canApplyDrawingEdit(drawing, draft);
  const { name } = drawing ?? draft.original;

  return (
    <MeasureTool
      title={name === '' ? t('shape.untitledDrawing') : name}
      editor={editor}
      camera={camera}
      target={target}
      savedDrawing={{ ...draft.original, id }}
      notice={isSavedAsCopy && <Notice tone="warning" message={t('measure.savedAsCopy')} />}
      saveButton={
        <Button
          isFlexible
          label={t('common.save')}
          isDisabled={!hasUnsavedChanges}
          isBusy={isSaving}
          onPress={onSave}
        />
      }
    >
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        title={t('unsavedChanges.title')}
        message={t('common.unsavedChanges')}
        onDiscard={editor.discardEdits}
      />
    </MeasureTool>
  );
}

export function SavedDrawingTool({ drawingId }: { drawingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useShape({ itemId: drawingId });
  const drawing = query.data?.drawing ?? undefined;
  const storedEntry = useStoredEdit(drawingId);
  const uneditedEntry = drawing && {
    id: drawing.id,
    projectId: drawing.projectId,
    draft: createDrawingEdit(drawing),
  };
  const entry = storedEntry ?? uneditedEntry;
  const target = useProjectSaveTarget(entry?.projectId ?? null);
  const { mutate: saveEdit, isPending, data: savedId } = useSaveDrawingEdit(target);

  useEffect(() => {
    if (!savedId) {
      return;
    }
    showToast('success', t('measure.saved'));
    if (savedId === drawingId) {
      closeScreen();
    } else {
      router.replace({ pathname: '/drawing', params: { itemId: savedId } });
    }
  }, [savedId, drawingId, t]);

  if (!entry || query.data === undefined) {
    return (
      <QueryRoute title={t('measure.edit')} query={query} renderScreen={() => <NotFoundScreen />} />
    );
  }
  return (
    <LoadedTool
      entry={entry}
      drawing={drawing}
      target={target}
      hasUnsavedChanges={storedEntry !== undefined}
      isSaving={isPending}
      onSave={() => saveEdit(entry)}
    />
  );
}
