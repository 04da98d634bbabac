import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import type { MeasureDraft } from '@/domain/drawing/measure-draft';
import { MeasureReadouts } from '../drawing/measure-readouts';

interface DraftReadoutsProps {
  draft: MeasureDraft;
  lengthM: number;
}

/** An open draft shows the area that closing it would give. */
export function DraftReadouts({
  draft: { points, closed },
  lengthM,
}: DraftReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { areaM2, hasCrossingSides } = useDrawingMeasurement({ points, closed: true });
  const openDetail = t(hasCrossingSides ? 'measure.sidesCross' : 'measure.whenClosed');
  return (
    <MeasureReadouts
      isClosed={closed}
      lengthM={lengthM}
      areaM2={areaM2}
      areaDetail={closed ? undefined : openDetail}
    />
  );
}
