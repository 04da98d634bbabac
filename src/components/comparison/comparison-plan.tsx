import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BoundaryComparison, PointOffset } from '@/domain/comparison/compare-with-boundary';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel } from '@/domain/parcel/parcel';
import { movePoint } from '@/domain/positioning/local-plane';
import type { Drawing } from '@/domain/project/entities';
import { IconButton } from '@/ui/icon-button';
import { SPACING } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const WINDOW_HEIGHT_SHARE = 0.32;
const ZOOM_MARGIN_M = 5;

interface ComparisonPlanProps {
  drawing: Drawing;
  parcel: Parcel;
  comparison: BoundaryComparison;
  /** The plan shows only this offset, because a strip of 2 m is a hairline beside a whole field. */
  zoomedOffset: PointOffset | null;
  onZoom: (offset: PointOffset | null) => void;
}

export function ComparisonPlan({
  drawing,
  parcel,
  comparison: { largestOffset, areas },
  zoomedOffset,
  onZoom,
}: ComparisonPlanProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const shadedAreas = areas ? [areas.inside, areas.outside] : [];

  function listFocusPoints(): LatLon[] | undefined {
    if (zoomedOffset) {
      const radiusM = zoomedOffset.offsetM + ZOOM_MARGIN_M;
      return [-radiusM, radiusM].map((offsetM) =>
        movePoint(zoomedOffset.point, { eastM: offsetM, northM: offsetM }),
      );
    }
    return areas
      ? [...drawing.points, ...shadedAreas.flatMap(({ rings }) => rings.flat())]
      : undefined;
  }

  return (
    <View style={styles.container}>
      <PlanView
        height={Math.round(WINDOW_HEIGHT_SHARE * height)}
        parcels={[parcel]}
        drawings={[{ ...drawing, lot: undefined, hasCornerLabels: true }]}
        shadedAreas={shadedAreas}
        focusPoints={listFocusPoints()}
      />
      <View style={styles.zoomButton}>
        <IconButton
          variant="floating"
          label={t('comparison.zoom')}
          glyph={zoomedOffset ? ZoomOut : ZoomIn}
          isChecked={zoomedOffset !== null}
          onPress={() => onZoom(zoomedOffset ? null : largestOffset)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
  zoomButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
