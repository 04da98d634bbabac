import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMarkCorner } from '@/application/field/use-mark-corner';
import { useFieldTracker } from '@/application/field/use-position-tracker';
import { useWalk } from '@/application/field/use-walk';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import { computeWalkExtent } from '@/domain/navigation/frame-position';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { FieldMap } from './field-map';
import { ReadoutPanel } from './readout-panel';
import { WalkControls } from './walk-controls';
import { WalkReadout } from './walk-readout';
import { WalkTotals } from './walk-totals';

export function WalkRecorder({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const marker = useMarkCorner(tracker);
  const { points } = useWalk();
  const measurement = useDrawingMeasurement({ points, closed: true });
  const extent = useStore(
    tracker,
    useShallow(({ mapEstimate }) => computeWalkExtent(points, mapEstimate)),
  );

  return (
    <Screen
      title={t('walk.title')}
      isScrollable={false}
      headerActions={<GuideButton article="measuring" />}
      footer={<WalkControls marker={marker} cornerCount={points.length} />}
    >
      <ReadoutPanel>
        <Row canWrap justify="space-between">
          <WalkReadout tracker={tracker} points={points} />
          {points.length > 0 && (
            <Button
              isLarge
              variant="secondary"
              label={t('walk.finish')}
              isDisabled={marker.isMarking}
              onPress={onFinish}
            />
          )}
        </Row>
        {points.length > 0 && <WalkTotals points={points} measurement={measurement} />}
      </ReadoutPanel>
      {extent ? (
        <FieldMap tracker={tracker} subject={extent} boundary={measurement.boundary} isDrawing />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
