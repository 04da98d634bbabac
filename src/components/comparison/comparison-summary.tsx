import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import type { AreaBetween, BoundaryComparison } from '@/domain/comparison/compare-with-boundary';
import {
  AREA_LABEL_KEYS,
  describeOffset,
  describeOffsetLocation,
  formatAreaBetween,
} from '@/domain/comparison/describe-offset';
import type { Parcel } from '@/domain/parcel/parcel';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { SimplifiedOutlineNote } from '../field/simplified-outline-note';

const SHADING_COLORS = { inside: 'success', outside: 'warning' } as const;
/** The stripe beside the figure has the colour of the area on the plan. */
function AreaReadout({ area, isDimmed }: { area: AreaBetween; isDimmed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { areaUnit } = usePreferences();
  const formatters = useFormatters();
  return (
    <Row isFlexible gap="xs" align="stretch">
      <Column padding="xs" radius="full" background={SHADING_COLORS[area.placement]} />
      <Readout
        label={t(AREA_LABEL_KEYS[area.placement])}
        value={formatAreaBetween(area, formatters)}
        detail={areaUnit === 'm2' ? undefined : formatters.formatArea(area.areaM2)}
        isDimmed={isDimmed}
      />
    </Row>
  );
}

interface ComparisonSummaryProps {
  parcel: Parcel;
  comparison: BoundaryComparison;
}

export function ComparisonSummary({
  parcel,
  comparison: { offsets, largestOffset, isWithinAccuracy, areas },
}: ComparisonSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Column gap="sm">
      <Readout
        label={t('comparison.largestOffset')}
        value={describeOffset(largestOffset, t, formatters)}
        detail={offsets.length > 1 ? describeOffsetLocation(largestOffset, t) : undefined}
      />
      {areas && (
        <>
          <Row align="stretch">
            {[areas.inside, areas.outside].map((area) => (
              <AreaReadout key={area.placement} area={area} isDimmed={isWithinAccuracy} />
            ))}
          </Row>
          <Text variant="secondary">{t('comparison.areaHint')}</Text>
          {isWithinAccuracy && (
            <Notice tone="warning" message={t('comparison.allWithinAccuracy')} />
          )}
        </>
      )}
      <Notice message={t('comparison.notice')} />
      <SimplifiedOutlineNote parcel={parcel} />
    </Column>
  );
}
