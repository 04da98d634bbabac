import {
  Colors,
  ExtendedData,
  type Dxfier,
  LWPolylineFlags,
  MTextAttachmentPoint,
  point2d,
  point3d,
  type DxfWriter,
  type LWPolyline,
  type Point,
} from '@tarikjabiri/dxf';
import { clamp } from '../clamp';
import { formatDecimal } from '../geodesy/format-coordinate';
import type { Corner, Side } from '../geometry/boundary';
import type { Position } from '../geometry/geometry-types';
import { findLabelPosition } from '../geometry/interior-point';
import type { Shape } from '../shape/shape';
import { computeUprightRotationDeg } from '../plan/label-geometry';
import { isRingClosed } from '../shape/plan-shape';
import { roundDecimal } from '../round-decimal';
import {
  DXF_APPLICATION_NAME,
  encodeDxfAttributes,
  encodeMTextLines,
  EXTENDED_DATA_GROUPS,
} from '../formats/dxf-text';
import type { DrawingPoint } from '../project/entities';
import { describeFinding, describePoint, describeShape, type Attributes } from './attributes';
import type { CornerFinding, Location } from './corner-findings';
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
  NAMES: Colors.White,
  POINTS: Colors.Cyan,
  CORNER_RECORDS: Colors.Magenta,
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

export function getGridPosition(location: Location, shape: Shape): Position {
  const { easting, northing } = requireGridPoint(location, shape);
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

/** The library's own `string` method drops the last character of every value. */
class ExtendedStrings extends ExtendedData {
  private readonly strings: string[];

  constructor(strings: string[]) {
    super(DXF_APPLICATION_NAME);
    this.strings = strings;
  }

  override dxfy(dxfier: Dxfier): void {
    dxfier.push(EXTENDED_DATA_GROUPS.applicationName, this.name);
    this.strings.forEach((text) => dxfier.push(EXTENDED_DATA_GROUPS.string, text));
  }
}

/** DXF has no attribute table and no CRS, so both go into the entity's extended data. */
function addAttributes(entity: LWPolyline | Point, shape: Shape, attributes: Attributes): void {
  const strings = encodeDxfAttributes({ ...attributes, epsg: shape.boundary.epsgCode });
  entity.xdatas.push(new ExtendedStrings(strings));
}

function formatAccuracy(accuracyM: number): string {
  return `±${formatDecimal(accuracyM, 2)} m`;
}

export function addOutline(writer: DxfWriter, shape: Shape): void {
  const { name, type, parcel_id, lot, outline } = describeShape(shape);
  for (const ring of shape.boundary.rings.filter(({ sides }) => sides.length > 0)) {
    const polyline = writer.addLWPolyline(
      ring.corners.map((corner) => ({ point: point2d(...getGridPosition(corner, shape)) })),
      {
        layerName: shape.parcel ? 'BOUNDARIES' : 'DRAWINGS',
        flags: isRingClosed(ring) ? LWPolylineFlags.Closed : LWPolylineFlags.None,
      },
    );
    const ring_type = ring.isHole ? 'hole' : undefined;
    addAttributes(polyline, shape, { name, type, parcel_id, lot, outline, ring_type });
  }
}

/** A parcel's ID or a drawing's name, and below it the parcel's name and the lot. */
export function addTitle(writer: DxfWriter, shape: Shape, textHeightM: number): void {
  const { parcel, title, outline, boundary, item } = shape;
  const [x, y] = outline?.nationalGeometry
    ? findLabelPosition(outline.nationalGeometry)
    : getGridPosition(boundary.corners[0], shape);
  const heightM = TITLE_HEIGHT_FACTOR * textHeightM;
  const attachmentPoint = outline
    ? MTextAttachmentPoint.MiddleCenter
    : MTextAttachmentPoint.TopLeft;
  addParagraphs(writer, [parcel?.inspireId ?? title], [x, y], heightM, {
    layerName: parcel ? 'PARCEL_IDS' : 'DRAWINGS',
    attachmentPoint,
  });
  const names = [parcel && item?.name, item?.lot?.name].flatMap((name) => (name ? [name] : []));
  addParagraphs(writer, names, [x, y - LINE_SPACING * heightM], heightM, {
    layerName: 'NAMES',
    attachmentPoint,
  });
}

/** `point` is the stored point of a drawing's corner. */
export function addCorner(
  writer: DxfWriter,
  shape: Shape,
  { corner, point }: { corner: Corner; point: DrawingPoint | undefined },
  textHeightM: number,
): void {
  const position = getGridPosition(corner, shape);
  // The title already names a single point.
  const isSinglePoint = shape.drawing?.kind === 'point';
  const entity = writer.addPoint(position[0], position[1], point?.heightM ?? 0, {
    layerName: isSinglePoint ? 'POINTS' : 'CORNER_POINTS',
  });
  if (point && shape.boundary.sides.length === 0) {
    addAttributes(entity, shape, describePoint(shape, point, corner.number));
  }
  const words = [
    ...(isSinglePoint ? [] : [corner.name || String(corner.number)]),
    ...(point?.code ? [point.code] : []),
    ...(point?.accuracyM === undefined ? [] : [formatAccuracy(point.accuracyM)]),
  ];
  addParagraphs(writer, words.length > 0 ? [words.join(' ')] : [], position, textHeightM, {
    layerName: isSinglePoint ? 'POINTS' : 'CORNER_NUMBERS',
    attachmentPoint: MTextAttachmentPoint.BottomLeft,
  });
}

export function addFinding(
  writer: DxfWriter,
  shape: Shape,
  finding: CornerFinding,
  textHeightM: number,
): void {
  const { record, location, measurement } = finding;
  const position = getGridPosition(location, shape);
  const entity = writer.addPoint(position[0], position[1], 0, { layerName: 'CORNER_RECORDS' });
  addAttributes(entity, shape, describeFinding(shape, finding));
  const paragraphs: string[] = [record.status];
  if (measurement) {
    const { offsetEastM, offsetNorthM, accuracyM } = measurement;
    const offsets = `dE ${formatDecimal(offsetEastM, 2)} dN ${formatDecimal(offsetNorthM, 2)}`;
    paragraphs.push(`${offsets} ${formatAccuracy(accuracyM)}`);
  }
  addParagraphs(writer, paragraphs, position, textHeightM, {
    layerName: 'CORNER_RECORDS',
    attachmentPoint: MTextAttachmentPoint.TopRight,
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
