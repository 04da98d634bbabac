import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters } from '@/application/core/use-preferences';
import { useLandData } from '@/application/land/use-land-data';
import { describeLandData, getLandDataAttribution } from '@/domain/land/describe-land-data';
import { isLandDataComplete, type LandData } from '@/domain/land/land-data';
import type { Parcel } from '@/domain/parcel/parcel';
import { LinkButton } from '@/ui/button';
import { DetailRow } from '@/ui/detail-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { LandDataStatus } from './land-data-status';

function LandDataRows({ landData }: { landData: LandData }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const attribution = getLandDataAttribution(landData);
  return (
    <>
      {describeLandData(landData, t, formatters).map(({ key, label, value }) => (
        <DetailRow key={key} label={label} value={value} />
      ))}
      {Array.isArray(landData.floodZones) && (
        <Text variant="metadata" color="textHint">
          {t('land.floodCaveat')}
        </Text>
      )}
      {attribution !== null && (
        <Text variant="metadata" color="textHint">
          {attribution}
        </Text>
      )}
    </>
  );
}

export function LandDataSection({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useLandData(parcel);
  const { landData, isLoading, retryRequest } = state;
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {t('land.title')}
      </Text>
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
