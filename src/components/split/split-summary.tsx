import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplitFormatters } from '@/application/split/use-split-formatters';
import type { Split, SplitPart } from '@/domain/split/split-boundary';
import type { SplitUnit } from '@/domain/split/split-target';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';

function sumAreas(parts: SplitPart[]): number {
  return parts.reduce((totalM2, part) => totalM2 + part.areaM2, 0);
}

export function SplitSummary({
  split: { parts, offsetM },
  unit,
}: {
  split: Split;
  unit: SplitUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useSplitFormatters(unit);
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
