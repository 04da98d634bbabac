import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import { useMarkCorner } from '@/application/field/use-mark-corner';
import { useFieldTracker } from '@/application/field/use-position-tracker';
import { useUpdateWalk } from '@/application/field/use-walk';
import { computeWalkExtent } from '@/domain/navigation/frame-position';
import { removeCorner } from '@/domain/navigation/walk';
import type { DrawingPoint } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { useSheet } from '@/ui/use-sheet';
import { GuideButton } from '../guide/guide-button';
import { FieldMap } from './field-map';
import { ReadoutPanel } from './readout-panel';
import { SignalAdvice } from './signal-advice';
import { useMarkPrompts } from './use-mark-prompts';
import { WalkControls } from './walk-controls';
import { WalkCornerSheet } from './walk-corner-sheet';
import { WalkReadout } from './walk-readout';
import { WalkTotals } from './walk-totals';

interface WalkRecorderProps {
  projectId: string | null;
  projectName: string | undefined;
  points: DrawingPoint[];
  onFinish: () => void;
  onCloseOutline: () => void;
}

export function WalkRecorder({
  projectId,
  projectName,
  points,
  onFinish,
  onCloseOutline,
}: WalkRecorderProps): ReactElement {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const marker = useMarkCorner(tracker);
  const updateWalk = useUpdateWalk(projectId);
  const { submitMark, promptSheets } = useMarkPrompts(projectId, points, onCloseOutline);
  const cornerSheet = useSheet();
  const deletionSheet = useSheet();
  const [cornerIndex, setCornerIndex] = useState(0);
  const [isCornerSheetOpen, setIsCornerSheetOpen] = useState(false);
  const measurement = useDrawingMeasurement({ points, closed: true });
  const { boundary, crossingSides } = measurement;
  const extent = useStore(
    tracker,
    useShallow(({ mapEstimate }) => computeWalkExtent(points, mapEstimate)),
  );
  const hasCorners = points.length > 0;

  function editCorner(cornerNumber: number): void {
    // A mark can end with a prompt, and iOS presents one sheet at a time.
    if (!marker.isMarking) {
      setCornerIndex(cornerNumber - 1);
      setIsCornerSheetOpen(true);
      cornerSheet.open();
    }
  }

  function undoLastCorner(): void {
    setCornerIndex(points.length - 1);
    deletionSheet.open();
  }

  function startMark(replacedIndex?: number): void {
    marker.startMarking((point) => submitMark({ point, replacedIndex }));
  }

  return (
    <Screen
      title={t('walk.title')}
      subtitle={projectName}
      isScrollable={false}
      headerActions={<GuideButton article="measuring" />}
      footer={
        <WalkControls
          marker={marker}
          canUndo={hasCorners}
          onUndo={undoLastCorner}
          onMark={startMark}
        />
      }
    >
      <ReadoutPanel>
        <Row canWrap justify="space-between">
          <WalkReadout tracker={tracker} points={points} />
          {hasCorners && (
            <Button
              isLarge
              variant="secondary"
              label={t('walk.finish')}
              isDisabled={marker.isMarking}
              onPress={onFinish}
            />
          )}
        </Row>
        <SignalAdvice tracker={tracker} />
        {hasCorners && <WalkTotals points={points} measurement={measurement} />}
      </ReadoutPanel>
      {extent ? (
        <FieldMap
          tracker={tracker}
          subject={extent}
          boundary={boundary}
          crossingSides={crossingSides}
          selectedCorner={isCornerSheetOpen ? boundary.corners[cornerIndex] : undefined}
          isDrawing
          onCornerPress={editCorner}
        >
          <Button
            isFlexible
            variant="secondary"
            label={t('measure.edit')}
            glyph={Pencil}
            isDisabled={!hasCorners || marker.isMarking}
            onPress={() => editCorner(points.length)}
          />
        </FieldMap>
      ) : (
        <LoadingState />
      )}
      <WalkCornerSheet
        sheet={cornerSheet}
        points={points}
        cornerIndex={cornerIndex}
        onSelect={setCornerIndex}
        onClosed={() => setIsCornerSheetOpen(false)}
        onMarkAgain={() => startMark(cornerIndex)}
        onDelete={deletionSheet.open}
      />
      <ConfirmSheet
        sheet={deletionSheet}
        title={t('walk.undoTitle', { number: cornerIndex + 1 })}
        message={t('walk.undoMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => updateWalk((walk) => removeCorner(walk, cornerIndex))}
      />
      {promptSheets}
    </Screen>
  );
}
