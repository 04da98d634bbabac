import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { useStoredEdit } from '@/application/drawing/use-drawing-editor';
import { isDrawingClosed } from '@/domain/drawing/measure-drawing';
import type { DrawingShape } from '@/domain/shape/shape';
import { computeAreaUncertaintyM2 } from '@/domain/positioning/area-uncertainty';
import { formatAreaUncertainty } from '@/domain/positioning/format-uncertainty';
import { DetailRow } from '@/ui/detail-row';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { SPACING } from '@/ui/tokens';
import { ComparisonRow } from '../comparison/comparison-row';
import { CornerProgress } from '../field/corner-progress';
import { MeasureReadouts } from './measure-readouts';
import { BoundaryDetails } from '../shape/boundary-details';
import { CornerRow } from '../shape/corner-row';
import { getHighlightedParts } from '../shape/highlight';
import { NavigateButton } from '../shape/navigate-button';
import { getNavigatorHref } from '../shape/navigator-href';
import { ShapeActionList } from '../shape/shape-action-list';
import type { ShapeTabProps } from '../shape/shape-tab-props';

export function DrawingDataTab(props: ShapeTabProps & { shape: DrawingShape }): ReactElement {
  const { shape, highlight, onNavigate } = props;
  const { drawing, lengthM, areaM2 } = shape;
  const { t } = useTranslation();
  const { areaUnit } = usePreferences();
  const formatters = useFormatters();
  const storedEdit = useStoredEdit(drawing.id);
  const uncertaintyM2 = areaM2 === null ? null : computeAreaUncertaintyM2(drawing.points);
  const { corner } = getHighlightedParts(shape.boundary, highlight);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="sm">
        {drawing.connected && (
          <MeasureReadouts
            isClosed={isDrawingClosed(drawing)}
            lengthM={lengthM}
            areaM2={areaM2}
            areaDetail={
              uncertaintyM2 === null
                ? undefined
                : formatAreaUncertainty(uncertaintyM2, areaUnit, formatters)
            }
          />
        )}
        {!drawing.connected && corner && <CornerRow {...props} corner={corner} />}
        <Row>
          <NavigateButton {...props} />
        </Row>
        <CornerProgress
          shape={shape}
          onNavigate={(cornerNumber) => onNavigate(getNavigatorHref(shape, cornerNumber))}
        />
      </Column>
      <ListGroup>
        <ListRow
          glyph={PenTool}
          title={t('measure.edit')}
          description={storedEdit && t('common.unsavedChanges')}
          onPress={() => onNavigate({ pathname: '/measure', params: { drawingId: drawing.id } })}
        />
        <ComparisonRow drawingId={drawing.id} />
      </ListGroup>
      <Column style={styles.details}>
        <DetailRow label={t('common.source')} value={t(`shape.drawingKinds.${drawing.kind}`)} />
        <DetailRow label={t('shape.created')} value={formatters.formatDate(drawing.createdAt)} />
        <BoundaryDetails shape={shape} />
      </Column>
      <ShapeActionList {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.md },
  details: { paddingHorizontal: SPACING.sm },
});
