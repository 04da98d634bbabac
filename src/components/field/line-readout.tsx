import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { PositionTracker } from '@/application/field/position-tracker';
import type { Corner, Side } from '@/domain/geometry/boundary';
import type { LineGuidance } from '@/domain/navigation/boundary-line-guidance';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import { Column, Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { SignalAdvice } from './signal-advice';
import { TargetReadout } from './target-readout';

const PLACEMENT_COLORS = { inside: 'success', outside: 'warning', uncertain: 'textHint' } as const;

interface CornerDistanceProps {
  corner: Corner;
  /** Along the side; negative past this end of it. */
  distanceM: number;
  isDimmed: boolean;
}

function CornerDistance({ corner, distanceM, isDimmed }: CornerDistanceProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const labelKey = distanceM < 0 ? 'boundaryLine.pastCorner' : 'guidance.fromCorner';
  return (
    <Readout
      label={t(labelKey, { number: corner.number })}
      value={formatLength(Math.abs(distanceM))}
      isDimmed={isDimmed}
    />
  );
}

interface LineReadoutProps {
  tracker: PositionTracker;
  /** Undefined while the nearest side is unknown. */
  side: Side | undefined;
  position: PositionEstimate | null;
  guidance: LineGuidance | null;
}

export function LineReadout({ tracker, side, position, guidance }: LineReadoutProps): ReactElement {
  const { t } = useTranslation();
  const isDimmed = position?.signal !== 'good';
  const placement = guidance?.placement;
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
        {placement && (
          <Text
            variant={placement === 'uncertain' ? 'secondaryStrong' : 'section'}
            color={isDimmed ? 'textHint' : PLACEMENT_COLORS[placement]}
          >
            {t(`boundaryLine.${placement}`)}
          </Text>
        )}
      </TargetReadout>
      <SignalAdvice tracker={tracker} />
      {guidance && (
        <Row>
          <CornerDistance
            corner={guidance.side.from}
            distanceM={guidance.alongM}
            isDimmed={isDimmed}
          />
          <CornerDistance
            corner={guidance.side.to}
            distanceM={guidance.side.lengthM - guidance.alongM}
            isDimmed={isDimmed}
          />
        </Row>
      )}
    </Column>
  );
}
