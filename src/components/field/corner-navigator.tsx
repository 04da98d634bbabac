import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBoundaryInspection } from '@/application/field/use-boundary-inspection';
import { useFieldTracker } from '@/application/field/use-position-tracker';
import { useRecordCorner } from '@/application/field/use-record-corner';
import type { Corner } from '@/domain/geometry/boundary';
import { computePointsBoundingBox } from '@/domain/geometry/bounding-box';
import { describeCorner } from '@/domain/navigation/describe-corner';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import { computeCornerGuidance } from '@/domain/navigation/corner-guidance';
import { findNearestCorner, findNext, findPrevious } from '@/domain/navigation/corner-selection';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SIZES } from '@/ui/tokens';
import { GuideButton } from '../guide/guide-button';
import { CloseRangeView } from './close-range-view';
import { CornerProgress } from './corner-progress';
import { CornerReadout } from './corner-readout';
import { FieldIconButton } from './field-icon-button';
import { FieldMap } from './field-map';
import { CueToggles, FieldToggle } from './field-toggles';
import { NearestCornerButton } from './nearest-corner-button';
import { ReadoutPanel } from './readout-panel';
import { SimplifiedOutlineNote } from './simplified-outline-note';

interface CornerNavigatorProps {
  shape: Shape;
  corner: Corner;
  onSelectCorner: (cornerNumber: number) => void;
}

export function CornerNavigator({
  shape,
  corner,
  onSelectCorner,
}: CornerNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const recordCorner = useRecordCorner(shape, tracker);
  const { recordsByCorner } = useBoundaryInspection(shape);
  const [isMajorOnly, setIsMajorOnly] = useState(corner.isMajor);
  const hasPosition = useStore(tracker, ({ estimate }) => estimate !== null);
  const isCloseRange = useStore(
    tracker,
    ({ estimate }) => estimate !== null && computeCornerGuidance(estimate, corner).isCloseRange,
  );

  const { corners, sides } = shape.boundary;
  const majorCorners = corners.filter(({ isMajor }) => isMajor);
  const selectableCorners = isMajorOnly ? majorCorners : corners;
  const isPoint = shape.drawing?.kind === 'point';

  function selectNearestCorner(): void {
    const { estimate } = tracker.getState();
    if (estimate) {
      onSelectCorner(findNearestCorner(selectableCorners, estimate).number);
    }
  }

  return (
    <Screen
      title={t(isPoint ? 'point.navigate' : 'navigator.title')}
      subtitle={isPoint ? undefined : getShapeName(shape)}
      isScrollable={false}
      headerActions={<GuideButton article="finding-a-corner" />}
      footer={
        !isPoint && (
          <Row>
            <FieldIconButton
              label={t('navigator.previous')}
              glyph={ChevronLeft}
              onPress={() => onSelectCorner(findPrevious(selectableCorners, corner.number).number)}
            />
            <Button
              isLarge
              isFlexible
              label={t('navigator.record')}
              onPress={() => recordCorner(corner)}
            />
            <FieldIconButton
              label={t('navigator.next')}
              glyph={ChevronRight}
              onPress={() => onSelectCorner(findNext(selectableCorners, corner.number).number)}
            />
          </Row>
        )
      }
    >
      <ReadoutPanel>
        <CornerReadout
          tracker={tracker}
          title={isPoint ? getShapeName(shape) : describeCorner(corner, t)}
          corner={corner}
          record={recordsByCorner.get(corner.number)}
        />
        <CornerProgress
          shape={shape}
          currentCornerNumber={corner.number}
          onNavigate={onSelectCorner}
        />
        <SimplifiedOutlineNote parcel={shape.parcel} />
      </ReadoutPanel>
      <FieldMap
        tracker={tracker}
        subject={computePointsBoundingBox([corner])}
        overview={shape.boundingBox}
        boundary={shape.boundary}
        isDrawing={shape.drawing !== null}
        selectedCorner={corner}
        topInset={SIZES.touchTarget}
        onCornerPress={onSelectCorner}
        renderOverlay={(size) =>
          isCloseRange ? (
            <CloseRangeView tracker={tracker} size={size} corner={corner} sides={sides} />
          ) : (
            hasPosition && !isPoint && <NearestCornerButton onPress={selectNearestCorner} />
          )
        }
      >
        <CueToggles />
        {majorCorners.length < corners.length && (
          <FieldToggle
            label={t('shape.mainCorners')}
            glyph={Funnel}
            isChecked={isMajorOnly}
            onPress={() => setIsMajorOnly(!isMajorOnly)}
          />
        )}
      </FieldMap>
    </Screen>
  );
}
