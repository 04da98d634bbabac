import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { joinParts } from '@/domain/report/table';
import type { DrawingShape, Shape } from '@/domain/shape/shape';
import type { Viewport } from '@/domain/map/viewport';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { TabStrip } from '@/ui/tab-strip';
import { GuideButton } from '../guide/guide-button';
import { createHighlightLines } from '../map/highlight-features';
import type { Highlight } from '../shape/highlight';
import { MapCanvas } from '../map/map-canvas';
import { createShapeFeatures, mergeFeatures } from '../map/shape-features';
import { useBoundaryMarkers } from '../map/use-boundary-markers';
import { PointDetail } from '../point/point-detail';
import { CornersTab } from '../shape/corners-tab';
import { SidesTab } from '../shape/sides-tab';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { DrawingDataTab } from './drawing-data-tab';

type DrawingTab = 'data' | 'corners' | 'sides';

function DrawingDetail({ shape }: { shape: DrawingShape }): ReactElement {
  const { t } = useTranslation();
  const { boundary, boundingBox, drawing } = shape;
  const { projectName } = useProjectSaveTarget(drawing.projectId);
  const params = useLocalSearchParams();
  const initialCorner = boundary.corners.find(({ number }) => String(number) === params.corner);
  const [tab, setTab] = useState<DrawingTab>('data');
  const [highlight, setHighlight] = useState<Highlight | null>(
    initialCorner ? { kind: 'corner', number: initialCorner.number } : null,
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);

  const tabProps = { shape, highlight, onHighlight: setHighlight, onNavigate: router.push };
  const markers = useBoundaryMarkers({ ...tabProps, boundary, viewport, cornerKind: 'vertex' });
  const features = mergeFeatures([
    createShapeFeatures(shape),
    { lines: createHighlightLines(boundary, highlight) },
  ]);
  const tabs: Option<DrawingTab>[] = [
    { value: 'data', label: t('shape.data') },
    { value: 'corners', label: t('common.corners') },
    { value: 'sides', label: t('common.sides') },
  ];

  return (
    <Screen
      title={shape.title}
      subtitle={joinParts([projectName, drawing.lot?.name])}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            label={t('itemLabel.title')}
            glyph={Pencil}
            onPress={() => router.push({ pathname: '/item-label', params: { itemId: drawing.id } })}
          />
          <GuideButton article="measuring" />
        </>
      }
    >
      <MapCanvas
        {...features}
        camera={{ boundingBox }}
        markers={markers}
        onViewportChange={setViewport}
        style={styles.map}
      />
      <Column gap="none" background="surface" style={styles.details}>
        <TabStrip
          tabs={tabs.filter(({ value }) => value !== 'sides' || boundary.sides.length > 0)}
          value={tab}
          onChange={setTab}
        />
        {tab === 'data' && <DrawingDataTab {...tabProps} />}
        {tab === 'corners' && <CornersTab {...tabProps} />}
        {tab === 'sides' && <SidesTab {...tabProps} />}
      </Column>
    </Screen>
  );
}

function renderDetail(shape: Shape): ReactElement {
  if (!shape.drawing) {
    return <NotFoundScreen />;
  }
  return shape.drawing.kind === 'point' ? (
    <PointDetail shape={shape} />
  ) : (
    <DrawingDetail shape={shape} />
  );
}

/** The route parameter `corner` selects that corner. */
export function DrawingScreen(): ReactElement {
  const { t } = useTranslation();
  return <ShapeRoute title={t('common.drawings')} renderScreen={renderDetail} />;
}

const styles = StyleSheet.create({ map: { flex: 4 }, details: { flex: 5 } });
