import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { ParcelShape } from '@/domain/shape/shape';
import { Button, LinkButton } from '@/ui/button';
import { DetailRow } from '@/ui/detail-row';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/tokens';
import { LandDataSection } from '../land/land-data-section';
import { BoundaryDetails } from '../shape/boundary-details';
import { NavigateButton } from '../shape/navigate-button';
import { ShapeActionList } from '../shape/shape-action-list';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { PanelScrollView } from './panel-scroll-view';
import { ParcelReadouts } from './parcel-readouts';
import { ParcelSourceNotes } from './parcel-source-notes';

interface ParcelDataTabProps extends ShapeTabProps {
  shape: ParcelShape;
  onAddToProject: () => void;
  onShowOverlaps: () => void;
}

export function ParcelDataTab(props: ParcelDataTabProps): ReactElement {
  const { shape, onAddToProject, onShowOverlaps } = props;
  const { parcel } = shape;
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const isPerimeterInReadouts = parcel.registeredAreaM2 === undefined;
  const details = [
    {
      label: t('common.perimeter'),
      value: isPerimeterInReadouts ? undefined : formatLength(parcel.perimeterM),
    },
    { label: t('common.parcelId'), value: parcel.inspireId },
    { label: t('common.locality'), value: parcel.locality },
    { label: t('parcelPanel.landUse'), value: parcel.landUse },
  ];

  return (
    <PanelScrollView>
      <Column gap="sm">
        <ParcelReadouts parcel={parcel} />
        <Row canWrap>
          <Button
            isFlexible
            glyph={Plus}
            label={t('parcelPanel.addToProject')}
            onPress={onAddToProject}
          />
          <NavigateButton {...props} variant="secondary" />
        </Row>
        {parcel.overlappingIds.length > 0 && (
          <Notice message={t('parcelPanel.overlapCount', { count: parcel.overlappingIds.length })}>
            <Row>
              <LinkButton label={t('parcelPanel.showOverlaps')} onPress={onShowOverlaps} />
            </Row>
          </Notice>
        )}
      </Column>
      <Column gap="lg" style={styles.inset}>
        <Column>
          {details.map(
            ({ label, value }) =>
              value !== undefined && <DetailRow key={label} label={label} value={value} />,
          )}
          <BoundaryDetails shape={shape} />
        </Column>
        <LandDataSection parcel={parcel} />
      </Column>
      <ShapeActionList {...props} />
      <Column style={styles.inset}>
        <ParcelSourceNotes shape={shape} />
      </Column>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.sm } });
