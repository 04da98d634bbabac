import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import type { SaveTarget } from '@/application/project/use-save-target';
import { canCloseDraft, canOpenDraft, closeDraft, openDraft } from '@/domain/drawing/measure-draft';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { SaveTargetLabel } from '../shell/save-target-label';
import { CornerActions } from './corner-actions';
import { DraftReadouts } from './draft-readouts';
import { MeasureMap, type MeasureSubject } from './measure-map';

interface MeasureToolProps extends MeasureSubject {
  title: string;
  target: SaveTarget;
  headerAction?: ReactNode;
  notice?: ReactNode;
  saveButton: ReactNode;
  /** The sheets of the screen. */
  children: ReactNode;
}

/** The Measure screen, for a new or a saved drawing. */
export function MeasureTool({
  title,
  target,
  headerAction,
  notice,
  saveButton,
  children,
  ...subject
}: MeasureToolProps): ReactElement {
  const { t } = useTranslation();
  const { editor, savedDrawing } = subject;
  const { draft, editDraft } = editor;
  const measurement = useDrawingMeasurement(draft, savedDrawing?.grid);
  const cornerCount = measurement.boundary.corners.length;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  if (selectedIndex !== null && selectedIndex >= cornerCount) {
    setSelectedIndex(null);
  }
  const isConnected = draft.connected !== false;

  return (
    <Screen
      title={title}
      subtitle={t(isConnected ? 'common.cornerCount' : 'common.pointCount', { count: cornerCount })}
      isScrollable={false}
      headerActions={
        <>
          {headerAction}
          <GuideButton article="measuring" />
        </>
      }
      footer={
        <>
          {notice}
          {isConnected && <DraftReadouts editor={editor} measurement={measurement} />}
          <SaveTargetLabel target={target} />
          {selectedIndex === null ? (
            <Row canWrap>
              {savedDrawing?.kind !== 'point' && (
                <Button
                  variant="secondary"
                  isFlexible
                  label={t(draft.closed ? 'measure.openShape' : 'measure.closeShape')}
                  isDisabled={!canOpenDraft(draft) && !canCloseDraft(draft)}
                  onPress={() => editDraft(draft.closed ? openDraft : closeDraft)}
                />
              )}
              {saveButton}
            </Row>
          ) : (
            <CornerActions
              editor={editor}
              cornerIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          )}
        </>
      }
    >
      <MeasureMap
        {...subject}
        measurement={measurement}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {children}
    </Screen>
  );
}
