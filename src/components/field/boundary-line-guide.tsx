import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFieldTracker } from '@/application/field/use-position-tracker';
import type { Side } from '@/domain/geometry/boundary';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import type { LineGuide } from '@/domain/navigation/boundary-line-guidance';
import { findNext, findPrevious } from '@/domain/navigation/corner-selection';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { FieldIconButton } from './field-icon-button';
import { FieldMap } from './field-map';
import { CueToggles } from './field-toggles';
import { LineReadout } from './line-readout';
import { ReadoutPanel } from './readout-panel';
import { SimplifiedOutlineNote } from './simplified-outline-note';

interface BoundaryLineGuideProps {
  shape: Shape;
  computeGuidance: LineGuide;
  /** Null follows the nearest side. */
  chosenSide: Side | null;
  onChooseSide: (side: Side | null) => void;
}

export function BoundaryLineGuide({
  shape,
  computeGuidance,
  chosenSide,
  onChooseSide,
}: BoundaryLineGuideProps): ReactElement {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const position = useStore(tracker, (state) => state.estimate);
  const guidance = position && computeGuidance(position, chosenSide);

  const { sides } = shape.boundary;
  const side = chosenSide ?? guidance?.side;
  const sideNumber = side?.number ?? 0;
  return (
    <Screen
      title={t('boundaryLine.title')}
      subtitle={getShapeName(shape)}
      isScrollable={false}
      headerActions={<GuideButton article="survey-tools" />}
      footer={
        <Row>
          <FieldIconButton
            label={t('boundaryLine.previous')}
            glyph={ChevronLeft}
            onPress={() => onChooseSide(findPrevious(sides, sideNumber))}
          />
          <Button
            isLarge
            isFlexible
            label={t(chosenSide ? 'boundaryLine.nearest' : 'boundaryLine.keep')}
            isDisabled={!side}
            onPress={() => onChooseSide(chosenSide ? null : (side ?? null))}
          />
          <FieldIconButton
            label={t('boundaryLine.next')}
            glyph={ChevronRight}
            onPress={() => onChooseSide(findNext(sides, sideNumber))}
          />
        </Row>
      }
    >
      <ReadoutPanel>
        <LineReadout tracker={tracker} side={side} position={position} guidance={guidance} />
        <SimplifiedOutlineNote parcel={shape.parcel} />
      </ReadoutPanel>
      <FieldMap
        tracker={tracker}
        subject={shape.boundingBox}
        boundary={shape.boundary}
        isDrawing={shape.drawing !== null}
        selectedSide={side}
      >
        <CueToggles />
      </FieldMap>
    </Screen>
  );
}
