import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { countDistanceDecimals, formatAccuracy } from '@/domain/positioning/format-uncertainty';
import { isWeakAccuracy } from '@/domain/positioning/signal-quality';
import type { CornerRecord } from '@/domain/project/entities';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';

interface MeasuredOffsetProps {
  measurement: NonNullable<CornerRecord['measurement']>;
}

export function MeasuredOffset({ measurement }: MeasuredOffsetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isWeak = isWeakAccuracy(measurement.accuracyM);
  return (
    <Row>
      <Readout
        label={t('cornerRecord.offset')}
        value={formatters.formatLength(measurement.offsetM, countDistanceDecimals(measurement))}
        isDimmed={isWeak}
      />
      <Readout
        label={t('common.accuracy')}
        value={formatAccuracy(measurement.accuracyM, formatters)}
        detail={isWeak ? t('gpsSignal.weak') : undefined}
      />
    </Row>
  );
}
