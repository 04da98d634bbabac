import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { getDefaultUnits } from '@/domain/country/default-units';
import { createFormatters } from '@/domain/format/formatters';
import { selectSecondaryAreaUnit } from '@/domain/format/secondary-area-unit';
import type { Parcel } from '@/domain/parcel/parcel';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';

/** The computed area, beside the registered area if there is one and otherwise the perimeter. */
export function ParcelReadouts({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { formatArea, formatLength } = useFormatters();
  const { areaM2, registeredAreaM2, perimeterM, countryCode } = parcel;
  const localUnit = getDefaultUnits(countryCode).areaUnit;
  const areaUnit = selectSecondaryAreaUnit(areaM2, preferences.areaUnit, localUnit);
  const secondaryFormatters = areaUnit && createFormatters({ ...preferences, areaUnit });
  return (
    <Row canWrap>
      <Readout
        label={t('common.area')}
        value={formatArea(areaM2)}
        detail={secondaryFormatters?.formatArea(areaM2)}
      />
      {registeredAreaM2 === undefined ? (
        <Readout label={t('common.perimeter')} value={formatLength(perimeterM)} />
      ) : (
        <Readout
          label={t('common.registeredArea')}
          value={formatArea(registeredAreaM2)}
          detail={secondaryFormatters?.formatArea(registeredAreaM2)}
        />
      )}
    </Row>
  );
}
