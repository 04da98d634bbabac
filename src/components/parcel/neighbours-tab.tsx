import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import type { ParcelQuery } from '@/domain/api/parcel-endpoints';
import type { Parcel, ParcelSummary } from '@/domain/parcel/parcel';
import { listNeighbours } from '@/domain/shape/list-neighbours';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { NeighbourRow } from './neighbour-row';
import { PagedListGroup } from './paged-list-group';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelSummaryList } from './parcel-summary-list';

interface NeighboursTabProps extends Pick<ShapeTabProps, 'highlight' | 'onHighlight'> {
  parcel: Parcel;
  onRequestParcel: (request: ParcelRequest) => void;
}

function createIdQuery({ countryCode, inspireId, lookupPoint }: ParcelSummary): ParcelQuery {
  return { kind: 'id', countryCode, inspireId, lookupPoint };
}

/** While it is mounted, the map marks the shared boundaries. */
export function NeighboursTab({
  parcel,
  highlight,
  onHighlight,
  onRequestParcel,
}: NeighboursTabProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { neighbourStatus, overlappingIds, relatedParcels } = parcel;
  const neighbours = listNeighbours(parcel);
  const selectedId = highlight?.kind === 'neighbours' ? highlight.inspireId : undefined;
  const refetchParcel = (): void =>
    onRequestParcel({ kind: 'remote', query: createIdQuery(parcel) });

  const changeHighlight = useEffectEvent(onHighlight);
  useEffect(() => {
    changeHighlight({ kind: 'neighbours' });
    return () => changeHighlight(null);
  }, []);

  return (
    <PanelScrollView>
      <ParcelSummaryList
        title={t('parcelPanel.overlappingTitles')}
        parcels={relatedParcels.filter(({ inspireId }) => overlappingIds.includes(inspireId))}
        onSelect={(summary) => onRequestParcel(createIdQuery(summary))}
      />
      <PagedListGroup
        title={overlappingIds.length > 0 ? t('parcelPanel.neighbours') : undefined}
        items={neighbours}
        renderRow={(neighbour, index) => {
          const { inspireId } = neighbour;
          const isSelected = inspireId === selectedId;
          return (
            <NeighbourRow
              key={inspireId}
              neighbour={neighbour}
              number={index + 1}
              isSelected={isSelected}
              onToggleSelection={() =>
                onHighlight({ kind: 'neighbours', inspireId: isSelected ? undefined : inspireId })
              }
              onOpen={() => onRequestParcel(createIdQuery(neighbour))}
            />
          );
        }}
      />
      {neighbours.some(({ sharedBoundary }) => !sharedBoundary) && (
        <LinkButton
          label={t('parcelPanel.loadSharedBoundaries')}
          isDisabled={!isOnline}
          onPress={refetchParcel}
        />
      )}
      {neighbourStatus === 'complete' && neighbours.length === 0 && (
        <Notice tone="neutral" message={t('parcelPanel.noNeighbours')} />
      )}
      {neighbourStatus === 'unsupported' && (
        <Notice message={t('parcelPanel.neighboursUnsupported')} />
      )}
      {neighbourStatus === 'unavailable' && (
        <Notice tone="warning" message={t('parcelPanel.neighboursUnavailable')}>
          <LinkButton label={t('common.tryAgain')} isDisabled={!isOnline} onPress={refetchParcel} />
        </Notice>
      )}
    </PanelScrollView>
  );
}
