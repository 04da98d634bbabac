import { router, type Href } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import { useAddParcelToProject } from '@/application/project/use-add-parcel-to-project';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { ParcelShape } from '@/domain/shape/shape';
import { BottomSheet } from '@/ui/bottom-sheet';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Divider } from '@/ui/list-group';
import { TabStrip } from '@/ui/tab-strip';
import { showToast } from '@/ui/toast';
import type { Sheet } from '@/ui/use-sheet';
import { ReliefView } from '../land/relief-view';
import { CornersTab } from '../shape/corners-tab';
import { ShapeActionList } from '../shape/shape-action-list';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { SidesTab } from '../shape/sides-tab';
import { NeighboursTab } from './neighbours-tab';
import { PanelFooter } from './panel-footer';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelDataTab } from './parcel-data-tab';
import { useDescribeParcel } from './use-describe-parcel';
import { PANEL_HEADER_HEIGHT, usePanelHeight } from './use-panel-height';

/** `actions` has no tab: the header's button shows it. */
type PanelPage = 'data' | 'corners' | 'sides' | 'neighbours' | 'relief' | 'actions';

interface ParcelPanelProps extends Pick<ShapeTabProps, 'highlight' | 'onHighlight'> {
  sheet: Sheet;
  shape: ParcelShape;
  localTapPoint?: LatLon;
  onRequestParcel: (request: ParcelRequest) => void;
  onClosed: () => void;
}

export function ParcelPanel({
  sheet,
  shape,
  localTapPoint,
  highlight,
  onHighlight,
  onRequestParcel,
  onClosed,
}: ParcelPanelProps): ReactElement {
  const { t } = useTranslation();
  const describeParcel = useDescribeParcel();
  const addParcelToProject = useAddParcelToProject();
  const contentHeight = usePanelHeight() - PANEL_HEADER_HEIGHT;
  const [page, setPage] = useState<PanelPage>('data');
  const { parcel } = shape;
  const tabProps = {
    shape,
    highlight,
    onHighlight,
    onNavigate: (href: Href) => sheet.close().then(() => router.push(href)),
    isInSheet: true,
  };

  async function addToProject(): Promise<void> {
    await sheet.close();
    if (await addParcelToProject(parcel)) {
      showToast('success', t('projects.parcelAdded'));
    }
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={shape.title}
      subtitle={describeParcel(parcel)}
      headerActions={
        <IconButton
          label={t('common.moreActions')}
          glyph={Ellipsis}
          onPress={() => setPage(page === 'actions' ? 'data' : 'actions')}
        />
      }
      isScrollable={false}
      hasClearBackdrop
      onClosed={onClosed}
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
        <Column isFlexible>
          {page === 'data' && (
            <ParcelDataTab
              {...tabProps}
              onAddToProject={addToProject}
              onShowOverlaps={() => setPage('neighbours')}
            />
          )}
          {page === 'corners' && <CornersTab {...tabProps} />}
          {page === 'sides' && <SidesTab {...tabProps} />}
          {page === 'neighbours' && (
            <NeighboursTab
              parcel={parcel}
              localTapPoint={localTapPoint}
              onRequestParcel={(request) => sheet.close().then(() => onRequestParcel(request))}
            />
          )}
          {page === 'relief' && (
            <PanelScrollView>
              <ReliefView parcel={parcel} />
            </PanelScrollView>
          )}
          {page === 'actions' && (
            <PanelScrollView>
              <ShapeActionList {...tabProps} />
            </PanelScrollView>
          )}
        </Column>
        <Divider />
        <PanelFooter parcel={parcel} />
      </View>
    </BottomSheet>
  );
}
