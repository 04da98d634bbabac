import {
  Colors,
  LWPolylineFlags,
  MTextAttachmentPoint,
  point2d,
  point3d,
  type DxfWriter,
} from '@tarikjabiri/dxf';
import { clamp } from '../clamp';
import { formatDecimal } from '../geodesy/format-coordinate';
import type { Corner, Side } from '../geometry/boundary';
import type { Position } from '../geometry/geometry-types';
import { findLabelPosition } from '../geometry/interior-point';
import type { Shape } from '../shape/shape';
import { computeUprightRotationDeg } from '../plan/dimension-labels';
import { isRingClosed } from '../shape/plan-shape';
import { roundDecimal } from '../round-decimal';
import { encodeMTextLines } from './dxf-text';
import { METRE_DECIMAL_COUNT, requireGridPoint } from './file-encoder';

/** Layer names are fixed, because a parcel ID can hold characters that a layer name cannot. */
export const DXF_LAYER_COLORS = {
  BOUNDARIES: Colors.Red,
  CORNER_POINTS: Colors.White,
  CORNER_NUMBERS: Colors.White,
  SIDE_LENGTHS: Colors.Green,
  PARCEL_IDS: Colors.White,
  DRAWINGS: Colors.Blue,
  ATTRIBUTION: Colors.White,
};

interface TextOptions {
  layerName: keyof typeof DXF_LAYER_COLORS;
  attachmentPoint: MTextAttachmentPoint;
  rotation?: number;
}

const MIN_TEXT_HEIGHT_M = 0.1;
const MAX_TEXT_HEIGHT_M = 2.5;
const LINE_SPACING = 1.6;
const TITLE_HEIGHT_FACTOR = 1.6;

export function getGridPosition(corner: Corner, shape: Shape): Position {
  const { easting, northing } = requireGridPoint(corner, shape);
  return [roundDecimal(easting, METRE_DECIMAL_COUNT), roundDecimal(northing, METRE_DECIMAL_COUNT)];
}

/** A height in metres at which a side length fits along a side of average length. */
export function selectTextHeightM({ lengthM, boundary }: Shape): number {
  const meanSideLengthM = boundary.sides.length > 0 ? lengthM / boundary.sides.length : 10;
  return roundDecimal(clamp(meanSideLengthM / 20, MIN_TEXT_HEIGHT_M, MAX_TEXT_HEIGHT_M), 2);
}

/** Adds each paragraph below the previous one. */
export function addParagraphs(
  writer: DxfWriter,
  paragraphs: string[],
  [x, y]: Position,
  heightM: number,
  options: TextOptions,
): void {
  paragraphs.flatMap(encodeMTextLines).forEach((line, lineIndex) => {
    writer.addMText(point3d(x, y - lineIndex * LINE_SPACING * heightM), heightM, line, options);
  });
}

export function addOutline(writer: DxfWriter, shape: Shape): void {
  for (const ring of shape.boundary.rings.filter(({ sides }) => sides.length > 0)) {
    writer.addLWPolyline(
      ring.corners.map((corner) => ({ point: point2d(...getGridPosition(corner, shape)) })),
      {
        layerName: shape.parcel ? 'BOUNDARIES' : 'DRAWINGS',
        flags: isRingClosed(ring) ? LWPolylineFlags.Closed : LWPolylineFlags.None,
      },
    );
  }
}

export function addTitle(writer: DxfWriter, shape: Shape, textHeightM: number): void {
  const { parcel, title, outline, boundary } = shape;
  const position = outline?.nationalGeometry
    ? findLabelPosition(outline.nationalGeometry)
    : getGridPosition(boundary.corners[0], shape);
  addParagraphs(writer, [parcel?.inspireId ?? title], position, TITLE_HEIGHT_FACTOR * textHeightM, {
    layerName: parcel ? 'PARCEL_IDS' : 'DRAWINGS',
    attachmentPoint: outline ? MTextAttachmentPoint.MiddleCenter : MTextAttachmentPoint.TopLeft,
  });
}

export function addCorner(
  writer: DxfWriter,
  shape: Shape,
  corner: Corner,
  textHeightM: number,
): void {
  const position = getGridPosition(corner, shape);
  writer.addPoint(position[0], position[1], 0, { layerName: 'CORNER_POINTS' });
  addParagraphs(writer, [corner.name || String(corner.number)], position, textHeightM, {
    layerName: 'CORNER_NUMBERS',
    attachmentPoint: MTextAttachmentPoint.BottomLeft,
  });
}

/** The length is in metres, like the drawing, whatever unit the app displays. */
export function addSideLength(
  writer: DxfWriter,
  shape: Shape,
  side: Side,
  textHeightM: number,
): void {
  const from = getGridPosition(side.from, shape);
  const to = getGridPosition(side.to, shape);
  const [x, y] = [0, 1].map((axis) =>
    roundDecimal((from[axis] + to[axis]) / 2, METRE_DECIMAL_COUNT),
  );
  writer.addMText(point3d(x, y), textHeightM, formatDecimal(side.lengthM, 2), {
    layerName: 'SIDE_LENGTHS',
    attachmentPoint: MTextAttachmentPoint.BottomCenter,
    rotation: roundDecimal(computeUprightRotationDeg(from, to), 2),
  });
}
