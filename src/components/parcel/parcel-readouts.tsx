import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { createFormatters } from '@/domain/format/formatters';
import type { Parcel } from '@/domain/parcel/parcel';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';

function AreaReadout({ label, areaM2 }: { label: string; areaM2: number }): ReactElement {
  const preferences = usePreferences();
  const value = useFormatters().formatArea(areaM2);
  const metricValue = createFormatters({ ...preferences, areaUnit: 'm2' }).formatArea(areaM2);
  return (
    <Readout label={label} value={value} detail={metricValue === value ? undefined : metricValue} />
  );
}

/** The computed area, beside the registered area if there is one and otherwise the perimeter. */
export function ParcelReadouts({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  return (
    <Row canWrap>
      <AreaReadout label={t('common.area')} areaM2={parcel.areaM2} />
      {parcel.registeredAreaM2 === undefined ? (
        <Readout label={t('common.perimeter')} value={formatLength(parcel.perimeterM)} />
      ) : (
        <AreaReadout label={t('common.registeredArea')} areaM2={parcel.registeredAreaM2} />
      )}
    </Row>
  );
}
