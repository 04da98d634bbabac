import { computeBoundingBox, expandBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import { toLatLon } from '../geometry/positions';
import { layOutLocalityLabels } from './context-labels';
import { drawContext } from './draw-context';
import { drawLabel } from './label-elements';
import { listBoxCorners } from './frame-tiles';
import { measureDiagonalM } from './group-sites';
import { LabelSpace } from './label-space';
import type { VisibleTile } from './load-plan-context';
import { createRectangleData } from './path-data';
import type { Plan, PlanStyle } from './plan';
import { computePlanExtent, createFittedFrame, type PlanFrame } from './plan-frame';

export const LOCATION_MAP_SIZE = { width: 144, height: 96, margin: 0 };
/** The least ground that is shown on each side of the site. */
const MIN_RADIUS_M = 900;
const MIN_MARKER_SIZE = 6;
const FONT_SIZE = 7;

/** `siteBox` is in degrees. */
export function createLocationFrame(siteBox: BoundingBox): PlanFrame {
  const box = expandBoundingBox(siteBox, Math.max(measureDiagonalM(siteBox), MIN_RADIUS_M));
  return createFittedFrame(computePlanExtent(listBoxCorners(box).map(toLatLon)), LOCATION_MAP_SIZE);
}

/** The roads, water and localities around a site, which a red rectangle marks. */
export function drawLocationMap(
  siteBox: BoundingBox,
  frame: PlanFrame,
  tiles: readonly VisibleTile[],
  style: PlanStyle,
): Plan {
  const { width, height } = frame;
  const [left, top, right, bottom] = computeBoundingBox(
    listBoxCorners(siteBox).map(toLatLon).map(frame.projectPoint),
  );
  const markerWidth = Math.max(right - left, MIN_MARKER_SIZE);
  const markerHeight = Math.max(bottom - top, MIN_MARKER_SIZE);
  const x = (left + right - markerWidth) / 2;
  const y = (top + bottom - markerHeight) / 2;
  const marker = {
    d: createRectangleData(x, y, markerWidth, markerHeight),
    fill: style.parcelColor,
    fillOpacity: 0.25,
    stroke: style.parcelColor,
    strokeWidth: 1.2,
  };

  const space = new LabelSpace(frame);
  space.reserveBox([x, y, x + markerWidth, y + markerHeight]);
  const labelStyle = {
    fill: style.textColor,
    fontWeight: '600',
    haloColor: style.backgroundColor,
  } as const;
  const d = createRectangleData(0, 0, width, height);
  return {
    width,
    height,
    elements: [
      { type: 'path', attributes: { d, fill: style.backgroundColor } },
      ...drawContext(tiles, frame, false),
      { type: 'path', attributes: marker },
      ...layOutLocalityLabels(tiles, frame, space, FONT_SIZE).flatMap((label) =>
        drawLabel(label, labelStyle),
      ),
      {
        type: 'path',
        attributes: { d, fill: 'none', stroke: style.secondaryTextColor, strokeWidth: 1 },
      },
    ],
  };
}
