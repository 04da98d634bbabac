import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Move from 'lucide-react-native/icons/move';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { useStoredEdit } from '@/application/drawing/use-drawing-editor';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { formatCorner } from '@/domain/geodesy/format-coordinate';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import type { DrawingShape } from '@/domain/shape/shape';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { ComparisonRow } from '../comparison/comparison-row';
import { RecordPhoto } from '../field/record-photo';
import { MapCanvas } from '../map/map-canvas';
import { useDeletionPrompt } from '../project/use-deletion-prompt';
import { getNavigatorHref } from '../shape/navigator-href';
import { POINT_GLYPHS } from '../shape/point-glyphs';
import { ShapeActionList } from '../shape/shape-action-list';
import { useCopyText } from '../shape/use-copy-text';

const POINT_ZOOM = 18;

/** The Drawing screen of a saved point. */
export function PointDetail({ shape }: { shape: DrawingShape }): ReactElement {
  const { t } = useTranslation();
  const { coordDisplay } = usePreferences();
  const formatters = useFormatters();
  const copyText = useCopyText();
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const { boundary, drawing, title } = shape;
  const { id, pointType = 'other', note, photoId, createdAt } = drawing;
  const { lat, lon, accuracyM } = drawing.points[0];
  const coordinates = formatCorner(boundary.corners[0], coordDisplay, boundary.epsgCode);
  const { projectName } = useProjectSaveTarget(drawing.projectId);
  const storedEdit = useStoredEdit(id);
  const details = [t(`point.types.${pointType}`), formatters.formatDate(createdAt), projectName];

  return (
    <Screen
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      isScrollable={false}
      headerActions={
        <IconButton
          label={t('point.edit')}
          glyph={Pencil}
          onPress={() => router.push({ pathname: '/point', params: { itemId: id } })}
        />
      }
      footer={
        <Button
          label={t('point.navigate')}
          glyph={Navigation}
          onPress={() => router.push(getNavigatorHref(shape))}
        />
      }
    >
      <MapCanvas
        camera={{ center: { lat, lon }, zoom: POINT_ZOOM }}
        markers={[
          {
            id,
            kind: 'point',
            pointType,
            text: title,
            point: { lat, lon },
            accessibilityLabel: title,
          },
        ]}
        style={styles.map}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          <ListRow
            glyph={POINT_GLYPHS[pointType]}
            title={coordinates.replace(', ', ',\n')}
            description={
              accuracyM === undefined
                ? t('point.placedOnMap')
                : formatAccuracy(accuracyM, formatters)
            }
            trailing={
              <IconButton
                label={t('common.copy')}
                glyph={Copy}
                onPress={() => copyText({ text: coordinates, successMessage: t('common.copied') })}
              />
            }
          />
        </ListGroup>
        {Boolean(note) && <Text selectable>{note}</Text>}
        {photoId && <RecordPhoto photoId={photoId} />}
        <ShapeActionList shape={shape} onNavigate={router.push}>
          <ComparisonRow drawingId={id} />
          <ListRow
            glyph={Move}
            title={t('point.move')}
            description={storedEdit && t('common.unsavedChanges')}
            onPress={() => router.push({ pathname: '/measure', params: { drawingId: id } })}
          />
          <ListRow
            glyph={Trash2}
            title={t('deletion.deleteNamed', { name: title })}
            isDestructive
            onPress={() => requestDeletion({ id, name: title, closesScreen: true })}
          />
        </ShapeActionList>
      </ScrollView>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '35%' },
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
