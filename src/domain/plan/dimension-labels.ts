import { abbreviateText } from '../format/abbreviate-text';
import type { Corner } from '../geometry/boundary';
import type { Position } from '../geometry/geometry-types';
import { listRingMajorSides, type MajorSide } from '../geometry/major-sides';
import { computeAngleRad, computeSignedArea } from '../geometry/planar';
import { interpolatePosition } from '../geometry/segment-projection';
import {
  computeUprightRotationDeg,
  createLabelBeside,
  LABEL_GAP,
  MAX_LABEL_LENGTH,
  movePosition,
  type Label,
} from './label-geometry';
import type { LabelSpace } from './label-space';
import { listPositions, type ProjectedShape } from './project-shape';
import { estimateTextWidth } from './text-metrics';

interface CornerLabel {
  label: Label;
  cornerPosition: Position;
  isMajor: boolean;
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
/** The directions in which a corner's label is tried, relative to the outward one. */
const CORNER_DIRECTIONS_RAD = [0, 1, -1, 4, 2, -2, 3, -3].map((octant) => (octant * Math.PI) / 4);

/** The positions along a side at which its length is tried, and the further gaps that clear its bends. */
const SIDE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const SIDE_GAPS = [0, 4, 10];
const MIN_SIDE_LENGTH_EM = 3.4;

/** The quarter turn from the direction of travel along a ring to its outside. */
function getOutwardTurnRad(ringPositions: Position[]): number {
  return computeSignedArea(ringPositions) >= 0 ? -Math.PI / 2 : Math.PI / 2;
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
    return label ? [{ label, cornerPosition: position, isMajor: corner.isMajor }] : [];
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

/** The position `distanceM` along `majorSide`, or its nearer end. */
function locateAlongSide(
  { positions }: ProjectedShape,
  { sides, to }: MajorSide,
  distanceM: number,
): Position {
  let remainingM = Math.max(distanceM, 0);
  for (const side of sides) {
    if (remainingM < side.lengthM) {
      return interpolatePosition(
        positions[side.from.number - 1],
        positions[side.to.number - 1],
        remainingM / side.lengthM,
      );
    }
    remainingM -= side.lengthM;
  }
  return positions[to.number - 1];
}

/** The text is parallel to the chord of the stretch of boundary that it spans. */
function* generateSideCandidates(
  shape: ProjectedShape,
  { side, turnRad }: { side: MajorSide; turnRad: number },
  text: Pick<Label, 'text' | 'fontSize'>,
  textLengthM: number,
): Generator<Label> {
  for (const gap of SIDE_GAPS) {
    for (const sign of [1, -1]) {
      for (const fraction of SIDE_FRACTIONS) {
        const [from, middle, to] = [-0.5, 0, 0.5].map((offset) =>
          locateAlongSide(shape, side, fraction * side.lengthM + offset * textLengthM),
        );
        const distance = sign * (0.6 * text.fontSize + LABEL_GAP + gap);
        const center = movePosition(middle, computeAngleRad(from, to) + turnRad, distance);
        yield { ...text, center, rotationDeg: computeUprightRotationDeg(from, to) };
      }
    }
  }
}

interface SideLabelOptions {
  fontSize: number;
  metresPerUnit: number;
  formatLength(lengthM: number): string;
  /** Beside minor corners, a length must name its ends, or it would read as that of one side. */
  namesEnds: boolean;
}

/** Writes the length of the longest major side, and of each other one that is about as long as its text. */
export function layOutSideLabels(
  shape: ProjectedShape,
  space: LabelSpace,
  { fontSize, metresPerUnit, formatLength, namesEnds }: SideLabelOptions,
): SideLabel[] {
  return shape.boundary.rings
    .flatMap((ring) => {
      const turnRad = getOutwardTurnRad(listPositions(shape, ring.corners));
      return listRingMajorSides(ring).map((side) => ({ side, turnRad }));
    })
    .sort((first, second) => second.side.lengthM - first.side.lengthM)
    .filter(
      ({ side }, index) =>
        index === 0 || side.lengthM / metresPerUnit >= MIN_SIDE_LENGTH_EM * fontSize,
    )
    .flatMap((orientedSide) => {
      const { from, to, sides, lengthM } = orientedSide.side;
      const prefix = namesEnds && sides.length > 1 ? `${from.number}–${to.number}: ` : '';
      const text = prefix + formatLength(lengthM);
      const textLengthM = estimateTextWidth(text, fontSize) * metresPerUnit;
      const label = space.reserveLabel(
        generateSideCandidates(shape, orientedSide, { text, fontSize }, textLengthM),
      );
      return label ? [{ label, endPositions: listPositions(shape, [from, to]) }] : [];
    });
}
