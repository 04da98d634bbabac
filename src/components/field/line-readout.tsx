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
import { DirectionDial } from './direction-dial';
import { DistanceReadout } from './distance-readout';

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
  return (
    <Column gap="sm">
      <Row gap="md">
        <DirectionDial
          tracker={tracker}
          bearingDeg={guidance?.bearingDeg}
          hasArrived={guidance?.isOnLine}
        />
        <Column isFlexible gap="none">
          <Row canWrap style={{ rowGap: 0 }}>
            <Text role="heading" variant="section" color="info">
              {side
                ? t('boundaryLine.side', { from: side.from.number, to: side.to.number })
                : t('boundaryLine.nearest')}
            </Text>
            {guidance?.placement && (
              <Text
                variant="section"
                color={guidance.placement === 'inside' ? 'success' : 'warning'}
              >
                {t(`boundaryLine.${guidance.placement}`)}
              </Text>
            )}
          </Row>
          <DistanceReadout
            distanceM={guidance?.distanceM}
            maxDecimalCount={2}
            position={position}
            successLabel={guidance?.isOnLine ? t('boundaryLine.onLine') : undefined}
          />
        </Column>
      </Row>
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
