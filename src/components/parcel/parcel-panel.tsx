import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import { getShapeName, type ParcelShape } from '@/domain/shape/shape';
import { BottomSheet } from '@/ui/bottom-sheet';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Divider } from '@/ui/list-group';
import { TabStrip } from '@/ui/tab-strip';
import type { Sheet } from '@/ui/use-sheet';
import { ReliefView } from '../land/relief-view';
import { CornersTab } from '../shape/corners-tab';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { SidesTab } from '../shape/sides-tab';
import { NeighboursTab } from './neighbours-tab';
import { PanelFooter } from './panel-footer';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelActionList } from './parcel-action-list';
import { ParcelDataTab } from './parcel-data-tab';
import { ChooseProjectRow } from './parcel-project-row';
import { useLocationText } from './use-location-text';
import { usePanelActions } from './use-panel-actions';
import { PANEL_HEADER_HEIGHT, usePanelHeight } from './use-panel-height';

/** `actions` has no tab: the header's button shows it until the panel closes. */
type PanelPage = 'data' | 'corners' | 'sides' | 'neighbours' | 'relief' | 'actions';

interface ParcelPanelProps extends Pick<ShapeTabProps, 'highlight' | 'onHighlight'> {
  sheet: Sheet;
  shape: ParcelShape;
  onRequestParcel: (request: ParcelRequest) => void;
  onClosed: () => void;
}

export function ParcelPanel({
  sheet,
  shape,
  highlight,
  onHighlight,
  onRequestParcel,
  onClosed,
}: ParcelPanelProps): ReactElement {
  const { t } = useTranslation();
  const { parcel } = shape;
  const locationText = useLocationText(parcel);
  const actions = usePanelActions(sheet, shape, onRequestParcel);
  const contentHeight = usePanelHeight() - PANEL_HEADER_HEIGHT;
  const [page, setPage] = useState<PanelPage>('data');
  const tabProps = {
    shape,
    highlight,
    onHighlight,
    onNavigate: actions.openScreen,
    isInSheet: true,
  };

  function handleClosed(): void {
    if (page === 'actions') {
      setPage('data');
    }
    onClosed();
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={getShapeName(shape)}
      subtitle={locationText}
      headerActions={
        <IconButton
          label={t('common.moreActions')}
          glyph={Ellipsis}
          onPress={() => setPage(page === 'actions' ? 'data' : 'actions')}
        />
      }
      isScrollable={false}
      hasClearBackdrop
      onClosed={handleClosed}
    >
      <View style={{ height: contentHeight }}>
        <TabStrip<PanelPage>
          tabs={[
            { value: 'data', label: t('shape.data') },
            { value: 'corners', label: t('common.corners') },
            { value: 'sides', label: t('common.sides') },
            { value: 'neighbours', label: t('parcelPanel.neighbours') },
            { value: 'relief', label: t('parcelPanel.relief') },
          ]}
          value={page}
          onChange={setPage}
        />
        <Column isFlexible gap="none">
          {page === 'data' && (
            <ParcelDataTab
              {...tabProps}
              actions={actions}
              onShowOverlaps={() => setPage('neighbours')}
            />
          )}
          {/* Each project has its own corner records. */}
          {page === 'corners' && actions.isInSeveralProjects && (
            <ChooseProjectRow onPress={actions.chooseProject} />
          )}
          {page === 'corners' && <CornersTab {...tabProps} />}
          {page === 'sides' && <SidesTab {...tabProps} />}
          {page === 'neighbours' && (
            <NeighboursTab
              parcel={parcel}
              highlight={highlight}
              onHighlight={onHighlight}
              onRequestParcel={actions.requestParcel}
            />
          )}
          {page === 'relief' && (
            <PanelScrollView>
              <ReliefView parcel={parcel} />
            </PanelScrollView>
          )}
          {page === 'actions' && (
            <PanelScrollView>
              <ParcelActionList shape={shape} actions={actions} />
            </PanelScrollView>
          )}
        </Column>
        <Divider />
        <PanelFooter parcel={parcel} />
      </View>
    </BottomSheet>
  );
}
