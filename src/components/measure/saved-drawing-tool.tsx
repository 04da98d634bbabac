import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawingEditor, useSaveDrawingGeometry } from '@/application/drawing/use-drawing-editor';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { useShape } from '@/application/shape/use-shape';
import type { DrawingShape } from '@/domain/shape/shape';
import { Button } from '@/ui/button';
import { closeScreen } from '@/ui/screen-header';
import { showToast } from '@/ui/toast';
import { DiscardGuard } from '../shell/discard-guard';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute } from '../shell/query-route';
import { MeasureTool } from './measure-tool';
import { useMeasureCamera } from './use-measure-camera';

function LoadedTool({ shape: { drawing, title } }: { shape: DrawingShape }): ReactElement {
  const { t } = useTranslation();
  const editor = useDrawingEditor(drawing);
  const { camera } = useMeasureCamera(drawing.projectId, drawing.points);
  const target = useProjectSaveTarget(drawing.projectId);
  const { mutate: saveGeometry, isPending, isSuccess } = useSaveDrawingGeometry(drawing);

  useEffect(() => {
    if (isSuccess) {
      showToast('success', t('measure.saved'));
      closeScreen();
    }
  }, [isSuccess, t]);

  return (
    <MeasureTool
      title={title}
      editor={editor}
      camera={camera}
      target={target}
      savedDrawing={drawing}
      saveButton={
        <Button
          isFlexible
          label={t('common.save')}
          isDisabled={!editor.canUndo}
          isBusy={isPending || isSuccess}
          onPress={() => saveGeometry(editor.draft)}
        />
      }
    >
      <DiscardGuard
        hasUnsavedChanges={editor.canUndo && !isSuccess}
        title={t('unsavedChanges.title')}
        message={t('common.unsavedChanges')}
      />
    </MeasureTool>
  );
}

export function SavedDrawingTool({ drawingId }: { drawingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useShape({ itemId: drawingId });
  return (
    <QueryRoute
      title={t('measure.edit')}
      query={query}
      renderScreen={(shape) => (shape.drawing ? <LoadedTool shape={shape} /> : <NotFoundScreen />)}
    />
  );
}
