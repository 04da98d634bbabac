import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import type { DrawingMeasurement } from '@/domain/drawing/measure-drawing';
import { computeAreaUncertaintyM2 } from '@/domain/positioning/area-uncertainty';
import { formatAreaUncertainty } from '@/domain/positioning/format-uncertainty';
import type { DrawingPoint } from '@/domain/project/entities';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';

interface WalkTotalsProps {
  points: readonly DrawingPoint[];
  measurement: DrawingMeasurement;
}

/** The area with its uncertainty, and the length with the corner count. */
export function WalkTotals({ points, measurement }: WalkTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { areaUnit } = usePreferences();
  const formatters = useFormatters();
  const { areaM2, lengthM, hasCrossingSides } = measurement;
  const uncertaintyM2 = computeAreaUncertaintyM2(points);
  const isClosed = areaM2 !== null || hasCrossingSides;
  return (
    <Row canWrap>
      {areaM2 === null || uncertaintyM2 === null ? (
        <Readout label={t('common.area')} value={hasCrossingSides ? t('walk.sidesCross') : '–'} />
      ) : (
        <Readout
          label={t('common.area')}
          value={formatters.formatArea(areaM2)}
          detail={formatAreaUncertainty(uncertaintyM2, areaUnit, formatters)}
        />
      )}
      <Readout
        label={t(isClosed ? 'common.perimeter' : 'common.length')}
        value={formatters.formatLength(lengthM)}
        detail={t('common.cornerCount', { count: points.length })}
      />
    </Row>
  );
}
