import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import type { ParcelQuery } from '@/domain/api/parcel-endpoints';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel, ParcelSummary } from '@/domain/parcel/parcel';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelSummaryList } from './parcel-summary-list';

interface NeighboursTabProps {
  parcel: Parcel;
  localTapPoint?: LatLon;
  onRequestParcel: (request: ParcelRequest) => void;
}

export function NeighboursTab({
  parcel,
  localTapPoint,
  onRequestParcel,
}: NeighboursTabProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { neighbourStatus, neighbourIds, overlappingIds, relatedParcels } = parcel;
  const listRelatedParcels = (ids: string[]): ParcelSummary[] =>
    relatedParcels.filter(({ inspireId }) => ids.includes(inspireId));
  const openRelatedParcel = (summary: ParcelSummary): void =>
    onRequestParcel(createIdQuery(summary));

  return (
    <PanelScrollView>
      <ParcelSummaryList
        title={t('parcelPanel.overlappingTitles')}
        parcels={listRelatedParcels(overlappingIds)}
        onSelect={openRelatedParcel}
      />
      <ParcelSummaryList
        title={t('parcelPanel.neighbours')}
        parcels={listRelatedParcels(neighbourIds.filter((id) => !overlappingIds.includes(id)))}
        onSelect={openRelatedParcel}
      />
      {neighbourStatus === 'complete' && neighbourIds.length === 0 && (
        <Notice tone="neutral" message={t('parcelPanel.noNeighbours')} />
      )}
      {neighbourStatus === 'unsupported' && (
        <Notice message={t('parcelPanel.neighboursUnsupported')} />
      )}
      {neighbourStatus === 'unavailable' && (
        <Notice tone="warning" message={t('parcelPanel.neighboursUnavailable')}>
          <LinkButton
            label={t('common.tryAgain')}
            isDisabled={!isOnline}
            onPress={() => onRequestParcel({ kind: 'remote', query: createIdQuery(parcel) })}
          />
        </Notice>
      )}
      {localTapPoint && isOnline && (
        <LinkButton
          label={t('parcelPanel.checkOverlaps')}
          onPress={() =>
            onRequestParcel({ kind: 'remote', query: { kind: 'point', point: localTapPoint } })
          }
        />
      )}
    </PanelScrollView>
  );
}

function createIdQuery({ countryCode, inspireId, lookupPoint }: ParcelSummary): ParcelQuery {
  return { kind: 'id', countryCode, inspireId, lookupPoint };
}
