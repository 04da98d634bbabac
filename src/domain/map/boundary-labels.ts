import type { Corner } from '../geometry/boundary';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { LatLon } from '../geometry/geometry-types';
import { getMajorSideMidpoint, type MajorSide } from '../geometry/major-sides';
import { toLonLatPosition } from '../geometry/positions';
import { MAX_LABEL_COUNT } from './cull-labels';
import { getMetresPerPixel, getViewportBounds, type Viewport } from './viewport';

/** A shorter side has no space for its length between its two corner numbers. */
const MIN_LABELLED_SIDE_PX = 56;
/** More minor corners than this would hide the outline behind their numbers. */
const MAX_MINOR_CORNER_COUNT = MAX_LABEL_COUNT / 2;

/** A longer name, such as an imported description, does not fit a corner's disc. */
const MAX_CORNER_NAME_LENGTH = 4;

function hasShortName({ name = '' }: Corner): boolean {
  return name.length > 0 && name.length <= MAX_CORNER_NAME_LENGTH;
}

/** A short name, such as the A and B of a split, or else the number. */
export function getCornerLabel(corner: Corner): string {
  return String(hasShortName(corner) ? corner.name : corner.number);
}

function isProminent(corner: Corner): boolean {
  return corner.isMajor || hasShortName(corner);
}

/** What is labelled in view at the viewport's scale. A named corner counts as a major one. */
export function selectBoundaryLabels(
  { corners, sides }: { corners: Corner[]; sides: MajorSide[] },
  viewport: Viewport,
): { majorCorners: Corner[]; minorCorners: Corner[]; sides: MajorSide[] } {
  const bounds = getViewportBounds(viewport);
  const isVisible = (point: LatLon): boolean => isInBoundingBox(toLonLatPosition(point), bounds);
  const minSideLengthM = MIN_LABELLED_SIDE_PX * getMetresPerPixel(viewport);
  const visibleCorners = corners.filter(isVisible);
  const minorCorners = visibleCorners.filter((corner) => !isProminent(corner));
  return {
    majorCorners: visibleCorners.filter(isProminent),
    minorCorners: minorCorners.length > MAX_MINOR_CORNER_COUNT ? [] : minorCorners,
    sides: sides.filter(
      (side) => side.lengthM >= minSideLengthM && isVisible(getMajorSideMidpoint(side)),
    ),
  };
}
