import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';

const NO_VALUE = '–';

interface MeasureReadoutsProps {
  isClosed: boolean;
  lengthM: number;
  /** Null for a closed drawing means that its sides cross. */
  areaM2: number | null;
  areaDetail?: string;
  /** An action in the notice about sides that cross. */
  children?: ReactNode;
}

export function MeasureReadouts({
  isClosed,
  lengthM,
  areaM2,
  areaDetail,
  children,
}: MeasureReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useFormatters();
  return (
    <>
      {isClosed && areaM2 === null && (
        <Notice
          tone="warning"
          title={t('measure.sidesCross')}
          message={t('measure.sidesCrossHint')}
        >
          {children}
        </Notice>
      )}
      <Row canWrap>
        <Readout
          label={t('common.area')}
          value={areaM2 === null ? NO_VALUE : formatArea(areaM2)}
          detail={areaDetail}
        />
        <Readout
          label={t(isClosed ? 'common.perimeter' : 'common.length')}
          value={formatLength(lengthM)}
        />
      </Row>
    </>
  );
}
