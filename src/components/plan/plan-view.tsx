import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { measureDrawing, type DrawingGeometry } from '@/domain/drawing/measure-drawing';
import { computeBoundary } from '@/domain/geometry/boundary';
import { computePointsBoundingBox } from '@/domain/geometry/bounding-box';
import type { LatLon, Outline } from '@/domain/geometry/geometry-types';
import { drawPlan } from '@/domain/plan/draw-plan';
import type { ShadedArea } from '@/domain/plan/draw-shapes';
import { groupIntoSites } from '@/domain/plan/group-sites';
import { computePlanExtent, createFittedFrame } from '@/domain/plan/plan-frame';
import { getGeometryType, listShapeCorners, type PlanShape } from '@/domain/shape/plan-shape';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { PLAN_EDGE_COLOR, RADII, SPACING } from '@/ui/tokens';
import { PlanSvg } from './plan-svg';

type Decoration = Pick<
  PlanShape,
  'label' | 'shortLabel' | 'lot' | 'isHighlighted' | 'hasCornerLabels'
>;

interface SideEnds {
  from: LatLon;
  to: LatLon;
}

interface PlanViewProps {
  /** Edged red. A `Parcel` is an `Outline`. */
  parcels?: readonly (Outline & Decoration)[];
  /** Saved drawings or drafts, dashed blue. A highlighted shape is filled green. */
  drawings?: readonly (DrawingGeometry & Decoration)[];
  /** In points. The plan takes the width of its parent. */
  height?: number;
  /** Makes the plan a square of `height` without scale bar and north arrow, for a list row. */
  isThumbnail?: boolean;
  /** Omits the scale bar and north arrow and narrows the margin, for a small plan with labels. */
  isCompact?: boolean;
  /** Shows the number, or the name, of each corner whose label fits. */
  hasCornerLabels?: boolean;
  /** Drawn thick and green. Takes a `Side`. */
  highlightedSide?: SideEnds;
  /** Drawn thick in the danger colour. */
  errorSides?: readonly SideEnds[];
  shadedAreas?: readonly ShadedArea[];
  /** The plan is fitted to these points, and by default to the site with the most shapes. */
  focusPoints?: readonly LatLon[];
}

const DEFAULT_HEIGHT = 220;
/** The width that is drawn until the first layout. */
const INITIAL_WIDTH = 350;
const MARGIN = 30;
const COMPACT_MARGIN = 16;
const THUMBNAIL_MARGIN = 6;
const FONT_SIZE = 11;

function convertParcel(parcel: Outline & Decoration): PlanShape {
  return { ...parcel, kind: 'parcel', geometryType: 'polygon', boundary: computeBoundary(parcel) };
}

function convertDrawing(drawing: DrawingGeometry & Decoration): PlanShape {
  const { outline, boundary } = measureDrawing(drawing, null);
  return {
    ...drawing,
    kind: 'drawing',
    geometryType: getGeometryType({ outline, boundary }),
    boundary,
  };
}

function listSitesBySize(shapes: PlanShape[]): PlanShape[][] {
  const boxedShapes = shapes.map((shape) => ({
    ...shape,
    boundingBox: computePointsBoundingBox(shape.boundary.corners),
  }));
  return groupIntoSites(boxedShapes).sort((first, second) => second.length - first.length);
}

/** A north-up plan in the colours of the theme. Without a corner to show, it is an empty tile. */
export function PlanView({
  parcels,
  drawings,
  height = DEFAULT_HEIGHT,
  isThumbnail = false,
  isCompact = false,
  hasCornerLabels,
  highlightedSide,
  errorSides = [],
  shadedAreas,
  focusPoints,
}: PlanViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { lengthUnit } = usePreferences();
  const { formatLength } = useFormatters();
  const [measuredWidth, setMeasuredWidth] = useState(INITIAL_WIDTH);

  const shapes = [
    ...(parcels ?? []).map(convertParcel),
    ...(drawings ?? []).filter(({ points }) => points.length > 0).map(convertDrawing),
  ];
  const sites = focusPoints ? [shapes] : listSitesBySize(shapes);
  const size = isThumbnail
    ? { width: height, height, margin: THUMBNAIL_MARGIN }
    : { width: measuredWidth, height, margin: isCompact ? COMPACT_MARGIN : MARGIN };
  const plan =
    shapes.length > 0 &&
    drawPlan({
      frame: createFittedFrame(computePlanExtent(focusPoints ?? listShapeCorners(sites[0])), size),
      shapes: sites[0],
      hasCornerLabels,
      shadedAreas,
      markedSides: [
        ...(highlightedSide ? [{ ...highlightedSide, color: colors.success }] : []),
        ...errorSides.map((side) => ({ ...side, color: colors.danger })),
      ],
      marginalia: isThumbnail || isCompact ? undefined : { lengthUnit, formatLength },
      style: {
        fontSize: FONT_SIZE,
        backgroundColor: colors.surfaceSunken,
        textColor: colors.text,
        secondaryTextColor: colors.textSecondary,
        parcelColor: isDark ? colors.danger : PLAN_EDGE_COLOR,
        drawingColor: colors.info,
        highlightColor: colors.success,
        warningColor: colors.warning,
      },
    });

  return (
    <View
      accessible={!isThumbnail}
      aria-hidden={isThumbnail}
      role="img"
      aria-label={t('plan.title')}
      // A screen below the top of the stack reports a width of 0.
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      style={[
        styles.frame,
        { height, backgroundColor: colors.surfaceSunken },
        isThumbnail && { width: height, borderRadius: RADII.input },
      ]}
    >
      {plan && <PlanSvg plan={plan} />}
      {sites.length > 1 && !isThumbnail && (
        <Text variant="metadata" color="textSecondary" style={styles.siteLabel}>
          {t('report.siteNumber', { number: 1, total: sites.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.button, overflow: 'hidden' },
  siteLabel: { position: 'absolute', top: SPACING.xs, left: SPACING.sm },
});
