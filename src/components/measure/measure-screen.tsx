import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import { useMeasureDraft } from '@/application/drawing/use-measure-draft';
import { useSaveMeasureDraft } from '@/application/drawing/use-save-measure-draft';
import { useShape } from '@/application/shape/use-shape';
import { canCloseDraft, closeDraft, createEmptyDraft } from '@/domain/drawing/measure-draft';
import type { Drawing } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { DrawingNameSheet } from '../drawing/drawing-name-sheet';
import { GuideButton } from '../guide/guide-button';
import { NotFoundScreen } from '../shell/not-found-screen';
import { DraftReadouts } from './draft-readouts';
import { MeasureMap } from './measure-map';
import { useMeasureCamera } from './use-measure-camera';

const paramsSchema = z.object({ projectId: z.uuid().optional() });

function MeasureTool({ projectId }: z.infer<typeof paramsSchema>): ReactElement {
  const { t } = useTranslation();
  const { data: openShape = null } = useShape(useLocalSearchParams());
  const { camera, leaveResumedDraft } = useMeasureCamera(projectId);
  const editor = useMeasureDraft();
  const { draft, editDraft } = editor;
  const { boundary, lengthM } = useDrawingMeasurement(draft);
  const saveDraft = useSaveMeasureDraft(projectId);
  const nameSheet = useSheet();
  const isEmpty = draft.points.length === 0;

  function clearDraft(): void {
    editDraft(createEmptyDraft);
    leaveResumedDraft();
  }

  function showSavedDrawing(drawing: Drawing | null): void {
    if (drawing) {
      showToast('success', t('measure.saved'));
      router.replace({ pathname: '/drawing', params: { itemId: drawing.id } });
    }
  }

  return (
    <Screen
      title={t('measure.title')}
      subtitle={t('common.cornerCount', { count: draft.points.length })}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            label={t('measure.clear')}
            glyph={Trash2}
            isDisabled={isEmpty}
            onPress={clearDraft}
          />
          <GuideButton article="measuring" />
        </>
      }
      footer={
        <>
          <DraftReadouts draft={draft} lengthM={lengthM} />
          <Row canWrap>
            {!draft.closed && (
              <Button
                variant="secondary"
                isFlexible
                label={t('measure.closeShape')}
                isDisabled={!canCloseDraft(draft)}
                onPress={() => editDraft(closeDraft)}
              />
            )}
            <Button
              isFlexible
              label={t('measure.save')}
              isDisabled={isEmpty}
              isBusy={saveDraft.isPending}
              onPress={nameSheet.open}
            />
          </Row>
        </>
      }
    >
      <MeasureMap camera={camera} editor={editor} boundary={boundary} openShape={openShape} />
      <DrawingNameSheet
        sheet={nameSheet}
        title={t('measure.save')}
        onSubmit={(name) => saveDraft.mutate(name, { onSuccess: showSavedDrawing })}
      />
    </Screen>
  );
}

export function MeasureScreen(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <MeasureTool {...params} /> : <NotFoundScreen />;
}
