import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/application/core/use-preferences';
import { createFormatters } from '@/domain/format/formatters';
import type { Split, SplitPart } from '@/domain/split/split-boundary';
import type { SplitUnit } from '@/domain/split/split-target';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';

function sumAreas(parts: SplitPart[]): number {
  return parts.reduce((totalM2, part) => totalM2 + part.areaM2, 0);
}

/** States the areas in the unit of the target. */
export function SplitSummary({
  split: { parts, offsetM },
  unit,
}: {
  split: Split;
  unit: SplitUnit;
}): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const areaUnit = unit === 'percent' ? preferences.areaUnit : unit;
  const { formatArea, formatLength } = createFormatters({ ...preferences, areaUnit });
  const cutAreaM2 = sumAreas(parts.filter((part) => part.isCutOff));
  return (
    <Column>
      <Row canWrap>
        <Readout label={t('split.cutOff')} value={formatArea(cutAreaM2)} />
        <Readout label={t('split.remainder')} value={formatArea(sumAreas(parts) - cutAreaM2)} />
        <Readout label={t('split.offset')} value={formatLength(Math.abs(offsetM))} />
      </Row>
      {parts.length > 2 && (
        <Notice tone="warning" message={t('split.manyParts', { count: parts.length })} />
      )}
    </Column>
  );
}
