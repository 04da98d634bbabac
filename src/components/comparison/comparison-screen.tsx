import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  isComparisonReported,
  useComparison,
  useSetComparisonReported,
  type ParcelComparison,
} from '@/application/comparison/use-comparison';
import { useFormatters } from '@/application/core/use-preferences';
import { startAddingParcels } from '@/application/map/map-link';
import type { PointOffset } from '@/domain/comparison/compare-with-boundary';
import { describeOffset } from '@/domain/comparison/describe-offset';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import type { Drawing } from '@/domain/project/entities';
import { joinParts } from '@/domain/report/table';
import { getParcelTitle, type DrawingShape } from '@/domain/shape/shape';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Divider, ListGroup } from '@/ui/list-group';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { NumberBadge } from '@/ui/number-badge';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { SelectRow } from '@/ui/select-row';
import { SPACING } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';
import { GuideButton } from '../guide/guide-button';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { ComparisonPlan } from './comparison-plan';
import { ComparisonSummary } from './comparison-summary';

interface OffsetRowProps {
  offset: PointOffset;
  isZoomed: boolean;
  onZoom: (offset: PointOffset | null) => void;
}

function OffsetRow({ offset, isZoomed, onZoom }: OffsetRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { cornerNumber, name, accuracyM } = offset;
  const accuracy = accuracyM === undefined ? undefined : formatAccuracy(accuracyM, formatters);
  const details = [name, accuracy].filter(Boolean);
  return (
    <ListRow
      leading={<NumberBadge value={cornerNumber} isSelected={isZoomed} />}
      title={describeOffset(offset, t, formatters)}
      description={details.length > 0 ? details.join(' · ') : undefined}
      isSelected={isZoomed}
      onPress={() => onZoom(isZoomed ? null : offset)}
    />
  );
}

interface ComparisonResultProps extends ParcelComparison {
  drawing: Drawing;
  onSelectParcel: (itemId: string) => void;
}

function ComparisonResult({
  drawing,
  parcels,
  item,
  comparison,
  onSelectParcel,
}: ComparisonResultProps): ReactElement {
  const { t } = useTranslation();
  const setReported = useSetComparisonReported(drawing, item);
  const [zoomedOffset, setZoomedOffset] = useState<PointOffset | null>(null);
  const options = parcels.map((parcel) => ({
    value: parcel.itemId,
    label: joinParts([parcel.name, getParcelTitle(parcel)]),
  }));

  function handleReportChange(isReported: boolean): void {
    // The default parcel depends on this switch, so the one on screen becomes the user's choice.
    onSelectParcel(item.id);
    setReported(isReported);
  }

  return (
    <>
      <ComparisonPlan
        drawing={drawing}
        parcel={item.snapshot}
        comparison={comparison}
        zoomedOffset={zoomedOffset}
        onZoom={setZoomedOffset}
      />
      <VirtualList
        data={comparison.offsets}
        keyExtractor={({ cornerNumber }) => String(cornerNumber)}
        renderItem={({ item: offset }) => (
          <OffsetRow offset={offset} isZoomed={offset === zoomedOffset} onZoom={setZoomedOffset} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ComparisonSummary parcel={item.snapshot} comparison={comparison} />
            <ListGroup>
              <SelectRow
                glyph={LandPlot}
                title={t('common.parcel')}
                options={options}
                value={item.id}
                onChange={onSelectParcel}
              />
              <SwitchRow
                title={t('comparison.includeInReport')}
                isChecked={isComparisonReported(drawing, item)}
                onChange={handleReportChange}
              />
            </ListGroup>
          </Column>
        }
      />
    </>
  );
}

function LoadedScreen({ shape: { drawing, title } }: { shape: DrawingShape }): ReactElement {
  const { t } = useTranslation();
  const [parcelItemId, setParcelItemId] = useState<string | null>(null);
  const query = useComparison(drawing, parcelItemId);
  const { data } = query;
  return (
    <Screen
      title={t('comparison.title')}
      subtitle={title}
      isScrollable={!data}
      headerActions={<GuideButton article="measuring" />}
    >
      {data === undefined && <QueryFallback query={query} />}
      {data === null && (
        <EmptyState
          glyph={LandPlot}
          title={t('projectDetail.emptyTitle.parcels')}
          message={t('comparison.noParcelMessage')}
        >
          <Button
            label={t('projectDetail.addParcels')}
            onPress={() => startAddingParcels(drawing.projectId)}
          />
        </EmptyState>
      )}
      {data && (
        <ComparisonResult
          key={data.item.id}
          {...data}
          drawing={drawing}
          onSelectParcel={setParcelItemId}
        />
      )}
    </Screen>
  );
}

/** Compares the drawing `itemId` with a parcel of its project. */
export function ComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute
      title={t('comparison.title')}
      renderScreen={(shape) =>
        shape.drawing ? <LoadedScreen shape={shape} /> : <NotFoundScreen />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.md, paddingTop: 0 } });
