import { abbreviateText } from '../format/abbreviate-text';
import type { Corner } from '../geometry/boundary';
import type { Position } from '../geometry/geometry-types';
import { computePlanarDistance, computeSignedArea } from '../geometry/planar';
import type { Label, LabelSpace } from './label-space';
import type { PlanShape } from '../shape/plan-shape';
import { estimateTextWidth } from './text-metrics';

/** A shape on a plan: `positions[corner.number - 1]` is the corner's position in plan units. */
export interface ProjectedShape extends PlanShape {
  positions: Position[];
}

interface CornerLabel {
  label: Label;
  cornerPosition: Position;
}

interface SideLabel {
  label: Label;
  endPositions: Position[];
}

interface CornerAnchor {
  corner: Corner;
  position: Position;
  /** Points away from the inside of the ring. */
  outwardRad: number;
}

const MAX_CORNER_LABEL_COUNT = 80;
/** Up to this many corner labels may cover a line where they fit nowhere else. */
const MAX_SPARSE_CORNER_COUNT = 12;
/** A longer name would rarely fit on a plan. */
export const MAX_LABEL_LENGTH = 30;
/** The clearance between a label and its corner or side, in plan units. */
export const LABEL_GAP = 3.5;
/** The directions in which a corner's label is tried, relative to the outward one. */
const CORNER_DIRECTIONS_RAD = [0, 1, -1, 4, 2, -2, 3, -3].map((octant) => (octant * Math.PI) / 4);

export function listPositions(shape: ProjectedShape, corners: readonly Corner[]): Position[] {
  return corners.map((corner) => shape.positions[corner.number - 1]);
}

function computeAngleRad(from: Position, to: Position): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

function movePosition([x, y]: Position, angleRad: number, distance: number): Position {
  return [x + Math.cos(angleRad) * distance, y + Math.sin(angleRad) * distance];
}

/** The rotation, within ±90°, of text that runs along a side. */
export function computeUprightRotationDeg(from: Position, to: Position): number {
  return (((computeAngleRad(from, to) * 180) / Math.PI + 270) % 180) - 90;
}

/** The quarter turn from the direction of travel along a ring to its outside. */
function getOutwardTurnRad(ringPositions: Position[]): number {
  return computeSignedArea(ringPositions) >= 0 ? -Math.PI / 2 : Math.PI / 2;
}

export function createLabelBeside(
  { text, fontSize }: Pick<Label, 'text' | 'fontSize'>,
  position: Position,
  angleRad: number,
  gap: number,
): Label {
  const halfExtent =
    (Math.abs(Math.cos(angleRad)) * (estimateTextWidth(text, fontSize) + fontSize / 2) +
      Math.abs(Math.sin(angleRad)) * fontSize) /
    2;
  return { text, fontSize, center: movePosition(position, angleRad, gap + halfExtent) };
}

function listCornerAnchors(shape: ProjectedShape, corners: ReadonlySet<Corner>): CornerAnchor[] {
  return shape.boundary.rings.flatMap((ring) => {
    const positions = listPositions(shape, ring.corners);
    const turnRad = getOutwardTurnRad(positions);
    return ring.corners
      .filter((corner) => corners.has(corner))
      .map((corner) => {
        const index = corner.number - ring.corners[0].number;
        const position = positions[index];
        const [previous, next] = [positions.length - 1, 1].map((step) => {
          const neighbour = positions[(index + step) % positions.length];
          return movePosition(position, computeAngleRad(position, neighbour), 1);
        });
        return { corner, position, outwardRad: computeAngleRad(previous, next) + turnRad };
      });
  });
}

function reserveCornerLabels(
  shape: ProjectedShape,
  corners: readonly Corner[],
  space: LabelSpace,
  fontSize: number,
): CornerLabel[] {
  const isSparse = corners.length <= MAX_SPARSE_CORNER_COUNT;
  return listCornerAnchors(shape, new Set(corners)).flatMap(({ corner, position, outwardRad }) => {
    const text = abbreviateText(corner.name || String(corner.number), MAX_LABEL_LENGTH);
    const candidates = CORNER_DIRECTIONS_RAD.map((directionRad) =>
      createLabelBeside({ text, fontSize }, position, outwardRad + directionRad, LABEL_GAP),
    );
    const fallbacks = isSparse
      ? candidates.map((label) => ({ ...label, mayCoverLines: true }))
      : [];
    const label = space.reserveLabel([...candidates, ...fallbacks]);
    return label ? [{ label, cornerPosition: position }] : [];
  });
}

/** Labels every corner if all labels fit, and otherwise those major corners whose labels fit. */
export function layOutCornerLabels(
  shape: ProjectedShape,
  space: LabelSpace,
  fontSize: number,
): CornerLabel[] {
  const { corners } = shape.boundary;
  const doAllFit =
    corners.length <= MAX_CORNER_LABEL_COUNT &&
    reserveCornerLabels(shape, corners, space.clone(), fontSize).length === corners.length;
  const eligibleCorners = doAllFit ? corners : corners.filter((corner) => corner.isMajor);
  const stride = Math.ceil(eligibleCorners.length / MAX_CORNER_LABEL_COUNT);
  const selectedCorners = eligibleCorners.filter((_corner, index) => index % stride === 0);
  return reserveCornerLabels(shape, selectedCorners, space, fontSize);
}

/** Writes the length along each side that is longer than its text. */
export function layOutSideLabels(
  shape: ProjectedShape,
  space: LabelSpace,
  fontSize: number,
  formatLength: (lengthM: number) => string,
): SideLabel[] {
  return shape.boundary.rings.flatMap((ring) => {
    const turnRad = getOutwardTurnRad(listPositions(shape, ring.corners));
    return ring.sides.flatMap((side) => {
      const from = shape.positions[side.from.number - 1];
      const to = shape.positions[side.to.number - 1];
      const sideLength = computePlanarDistance(from, to);
      const text = sideLength > 3 * fontSize ? formatLength(side.lengthM) : '';
      if (!text || estimateTextWidth(text, fontSize) > sideLength) {
        return [];
      }
      const midpoint: Position = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
      const outwardRad = computeAngleRad(from, to) + turnRad;
      const distance = 0.6 * fontSize + LABEL_GAP;
      const rotationDeg = computeUprightRotationDeg(from, to);
      const candidates = [distance, -distance].map((offset) => {
        return { text, fontSize, rotationDeg, center: movePosition(midpoint, outwardRad, offset) };
      });
      const label = space.reserveLabel(candidates);
      return label ? [{ label, endPositions: [from, to] }] : [];
    });
  });
}
