import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ParcelShape } from '@/domain/shape/shape';
import { Button, LinkButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/tokens';
import { LandDataSection } from '../land/land-data-section';
import { NavigateButton } from '../shape/navigate-button';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelActionList } from './parcel-action-list';
import { ParcelDetails } from './parcel-details';
import { ParcelProjectRow } from './parcel-project-row';
import { ParcelReadouts } from './parcel-readouts';
import { ParcelSourceNotes } from './parcel-source-notes';
import type { PanelActions } from './use-panel-actions';

interface ParcelDataTabProps extends ShapeTabProps {
  shape: ParcelShape;
  actions: PanelActions;
  onShowOverlaps: () => void;
}

export function ParcelDataTab({
  actions,
  onShowOverlaps,
  ...tabProps
}: ParcelDataTabProps): ReactElement {
  const { t } = useTranslation();
  const { shape } = tabProps;
  const { parcel, item } = shape;
  return (
    <PanelScrollView>
      <Column gap="sm">
        <ParcelReadouts parcel={parcel} />
        <Row canWrap>
          {!item && (
            <Button
              isFlexible
              glyph={Plus}
              label={t('parcelPanel.addToProject')}
              onPress={actions.addToProject}
            />
          )}
          <NavigateButton {...tabProps} variant={item ? 'primary' : 'secondary'} />
        </Row>
        {item && (
          <ListGroup>
            <ParcelProjectRow item={item} actions={actions} />
          </ListGroup>
        )}
        {parcel.overlappingIds.length > 0 && (
          <Notice message={t('parcelPanel.overlapCount', { count: parcel.overlappingIds.length })}>
            <Row>
              <LinkButton label={t('parcelPanel.showOverlaps')} onPress={onShowOverlaps} />
            </Row>
          </Notice>
        )}
      </Column>
      <Column gap="lg" style={styles.inset}>
        <LandDataSection parcel={parcel} />
        <ParcelDetails shape={shape} />
      </Column>
      <ParcelActionList shape={shape} actions={actions} />
      <Column style={styles.inset}>
        <ParcelSourceNotes shape={shape} />
      </Column>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.sm } });
