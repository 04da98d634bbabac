import type { LatLon } from '../geometry/geometry-types';
import { createScreenProjection, type ScreenPoint, type Size, type Viewport } from './viewport';

/** Android rasterises every marker view, which becomes slow beyond a few dozen. */
export const MAX_LABEL_COUNT = 40;
const LABEL_GAP_PX = 2;

/** `x` and `y` are the centre. */
type Rectangle = ScreenPoint & Size;

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP_PX &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + LABEL_GAP_PX
  );
}

/** Keeps up to `MAX_LABEL_COUNT` visible labels. Of two that overlap, the earlier one is kept. */
export function cullLabels<Label extends { point: LatLon }>(
  labels: readonly Label[],
  viewport: Viewport,
  getLabelSize: (label: Label) => Size,
): Label[] {
  const projectToScreen = createScreenProjection(viewport);
  const { width, height } = viewport;
  const screen = { x: width / 2, y: height / 2, width, height };
  const keptLabels: Label[] = [];
  const keptRectangles: Rectangle[] = [];
  for (const label of labels) {
    const rectangle = { ...projectToScreen(label.point), ...getLabelSize(label) };
    if (
      areOverlapping(rectangle, screen) &&
      !keptRectangles.some((keptRectangle) => areOverlapping(rectangle, keptRectangle))
    ) {
      keptLabels.push(label);
      keptRectangles.push(rectangle);
    }
    if (keptLabels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return keptLabels;
}
