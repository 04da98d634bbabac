import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters } from '@/application/core/use-preferences';
import { useLandData } from '@/application/land/use-land-data';
import {
  describeFloodZones,
  describeLandCharacter,
  getLandDataAttribution,
} from '@/domain/land/describe-land-data';
import { isLandDataComplete, type LandData } from '@/domain/land/land-data';
import type { Parcel } from '@/domain/parcel/parcel';
import { LinkButton } from '@/ui/button';
import { DetailRow } from '@/ui/detail-row';
import { Column } from '@/ui/layout';
import { ConstraintRows } from './constraint-rows';
import { LandDataStatus } from './land-data-status';
import { RowGroup } from './row-group';

function LandDataRows({ landData }: { landData: LandData }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const floodRows = describeFloodZones(landData, t, formatters);
  const attribution = getLandDataAttribution(landData);
  return (
    <>
      {floodRows.length > 0 && (
        <RowGroup footnote={Array.isArray(landData.floodZones) ? t('land.floodCaveat') : null}>
          {floodRows.map(({ key, label, value }) => (
            <DetailRow key={key} label={label} value={value} />
          ))}
        </RowGroup>
      )}
      <ConstraintRows landData={landData} />
      <RowGroup title={t('land.title')} footnote={attribution}>
        {describeLandCharacter(landData, t, formatters).map(({ key, label, value }) => (
          <DetailRow key={key} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

/** Flood zones, planning constraints and the other land data, in that order. */
export function LandDataSection({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useLandData(parcel);
  const { landData, isLoading, retryRequest } = state;
  return (
    <Column gap="lg">
      {landData ? (
        <LandDataRows landData={landData} />
      ) : (
        <LandDataStatus state={state} failureMessage={t('land.failed')} />
      )}
      {landData && isOnline && !isLandDataComplete(landData) && (
        <LinkButton
          label={isLoading ? t('common.loading') : t('common.tryAgain')}
          isDisabled={isLoading}
          onPress={retryRequest}
        />
      )}
    </Column>
  );
}
