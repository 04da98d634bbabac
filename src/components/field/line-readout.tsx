import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { PositionTracker } from '@/application/field/position-tracker';
import type { Corner, Side } from '@/domain/geometry/boundary';
import type { LineGuidance } from '@/domain/navigation/boundary-line-guidance';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { TargetReadout } from './target-readout';

const PLACEMENT_COLORS = { inside: 'success', outside: 'warning', uncertain: 'textHint' } as const;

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
  const isDimmed = position?.signal !== 'good';
  const placement = guidance?.placement;
  const title = side
    ? t('boundaryLine.side', { from: side.from.number, to: side.to.number })
    : t('boundaryLine.nearest');

  /** `distanceM` is along the side, and negative past this end of it. */
  function renderCornerDistance({ number }: Corner, distanceM: number): ReactElement {
    return (
      <Readout
        label={t(distanceM < 0 ? 'boundaryLine.pastCorner' : 'guidance.fromCorner', { number })}
        value={formatLength(Math.abs(distanceM))}
        isDimmed={isDimmed}
      />
    );
  }

  return (
    <TargetReadout
      tracker={tracker}
      title={title}
      guidance={guidance}
      position={position}
      maxDecimalCount={2}
      successLabel={guidance?.isOnLine ? t('boundaryLine.onLine') : undefined}
      status={
        placement && (
          <Text
            variant={placement === 'uncertain' ? 'secondaryStrong' : 'section'}
            color={isDimmed ? 'textHint' : PLACEMENT_COLORS[placement]}
          >
            {t(`boundaryLine.${placement}`)}
          </Text>
        )
      }
    >
      {guidance && (
        <Row>
          {renderCornerDistance(guidance.side.from, guidance.alongM)}
          {renderCornerDistance(guidance.side.to, guidance.side.lengthM - guidance.alongM)}
        </Row>
      )}
    </TargetReadout>
  );
}
