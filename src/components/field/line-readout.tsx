import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { PositionTracker } from '@/application/field/position-tracker';
import type { Side } from '@/domain/geometry/boundary';
import type { LineGuidance } from '@/domain/navigation/boundary-line-guidance';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import { Column, Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { TargetReadout } from './target-readout';

interface LineReadoutProps {
  tracker: PositionTracker;
  /** Undefined while the nearest side is unknown. */
  side: Side | undefined;
  position: PositionEstimate | null;
  guidance: LineGuidance | null;
}

export function LineReadout({ tracker, side, position, guidance }: LineReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const title = side
    ? t('boundaryLine.side', { from: side.from.number, to: side.to.number })
    : t('boundaryLine.nearest');
  return (
    <Column gap="sm">
      <TargetReadout
        tracker={tracker}
        title={title}
        guidance={guidance}
        position={position}
        maxDecimalCount={2}
        successLabel={guidance?.isOnLine ? t('boundaryLine.onLine') : undefined}
      >
        {guidance?.placement && (
          <Text variant="section" color={guidance.placement === 'inside' ? 'success' : 'warning'}>
            {t(`boundaryLine.${guidance.placement}`)}
          </Text>
        )}
      </TargetReadout>
      {guidance ? (
        <Row>
          <Readout
            label={t('guidance.fromCorner', { number: guidance.side.from.number })}
            value={formatLength(guidance.alongM)}
          />
          <Readout
            label={t('guidance.fromCorner', { number: guidance.side.to.number })}
            value={formatLength(guidance.side.lengthM - guidance.alongM)}
          />
        </Row>
      ) : (
        <Text color="textSecondary" isCentered>
          {t('gpsSignal.advice')}
        </Text>
      )}
    </Column>
  );
}
