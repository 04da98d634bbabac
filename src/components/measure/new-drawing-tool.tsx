import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasureDraft } from '@/application/drawing/use-measure-draft';
import { useSaveMeasureDraft } from '@/application/drawing/use-save-measure-draft';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { useShape } from '@/application/shape/use-shape';
import { createEmptyDraft } from '@/domain/drawing/measure-draft';
import type { Drawing } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { IconButton } from '@/ui/icon-button';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { DrawingNameSheet } from './drawing-name-sheet';
import { MeasureTool } from './measure-tool';
import { useMeasureCamera } from './use-measure-camera';

/** `projectId` is null for a drawing that was started on the map. */
export function NewDrawingTool({ projectId }: { projectId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { data: openShape } = useShape(useLocalSearchParams());
  const editor = useMeasureDraft(projectId);
  const { camera, leaveInitialPoints } = useMeasureCamera(projectId, editor.draft.points);
  const target = useProjectSaveTarget(projectId);
  const saveDraft = useSaveMeasureDraft(projectId, target);
  const nameSheet = useSheet();
  const clearSheet = useSheet();
  const isEmpty = editor.draft.points.length === 0;

  function clearDraft(): void {
    editor.editDraft(createEmptyDraft);
    leaveInitialPoints();
  }

  function showSavedDrawing(drawing: Drawing | null): void {
    if (drawing) {
      showToast('success', t('measure.saved'));
      router.replace({ pathname: '/drawing', params: { itemId: drawing.id } });
    }
  }

  return (
    <MeasureTool
      title={t('measure.title')}
      editor={editor}
      camera={camera}
      target={target}
      openShape={openShape}
      headerAction={
        <IconButton
          label={t('measure.clear')}
          glyph={Trash2}
          isDisabled={isEmpty}
          onPress={clearSheet.open}
        />
      }
      saveButton={
        <Button
          isFlexible
          label={t('measure.save')}
          isDisabled={isEmpty}
          isBusy={saveDraft.isPending}
          onPress={nameSheet.open}
        />
      }
    >
      <DrawingNameSheet
        sheet={nameSheet}
        onSubmit={(name) => saveDraft.mutate(name, { onSuccess: showSavedDrawing })}
      />
      <ConfirmSheet
        sheet={clearSheet}
        title={t('measure.clear')}
        message={t('measure.clearMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={clearDraft}
      />
    </MeasureTool>
  );
}
