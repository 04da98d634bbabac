import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters } from '@/application/core/use-preferences';
import { useLandData } from '@/application/land/use-land-data';
import {
  describeConstraints,
  getConstraintCaveat,
  type ConstraintRow,
} from '@/domain/land/describe-constraints';
import {
  describeFloodZones,
  describeLandCharacter,
  getLandDataAttribution,
} from '@/domain/land/describe-land-data';
import { isLandDataComplete, type LandData, type LandDataRow } from '@/domain/land/land-data';
import type { Parcel } from '@/domain/parcel/parcel';
import { LinkButton } from '@/ui/button';
import { DetailRow } from '@/ui/detail-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { LandDataStatus } from './land-data-status';

interface RowGroupProps {
  title?: string;
  rows: (LandDataRow | ConstraintRow)[];
  footnote: string | null;
}

function RowGroup({ title, rows, footnote }: RowGroupProps): ReactElement | null {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label">
          {title}
        </Text>
      )}
      {rows.map((row) => (
        <DetailRow
          key={row.key}
          label={row.label}
          value={row.value}
          isMuted={'status' in row && row.status !== 'present'}
        />
      ))}
      {footnote !== null && <Text variant="metadata">{footnote}</Text>}
    </Column>
  );
}

function LandDataRows({ landData }: { landData: LandData }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      <RowGroup
        rows={describeFloodZones(landData, t, formatters)}
        footnote={Array.isArray(landData.floodZones) ? t('land.floodCaveat') : null}
      />
      <RowGroup
        title={t('land.planning')}
        rows={describeConstraints(landData, t)}
        footnote={getConstraintCaveat(landData, t)}
      />
      <RowGroup
        title={t('land.title')}
        rows={describeLandCharacter(landData, t, formatters)}
        footnote={getLandDataAttribution(landData)}
      />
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
