import {
  createDataView,
  SHP_FILE_CODE,
  SHP_HEADER_BYTES,
  SHP_HEADER_OFFSETS,
  SHP_PATH_OFFSETS,
  SHP_POSITION_BYTES,
  SHP_RECORD_HEADER_BYTES,
  SHP_TYPES,
  SHP_WORD_BYTES,
} from '../formats/shapefile-layout';
import { computeBoundingBox, mergeBoundingBoxes } from '../geometry/bounding-box';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import type { FeatureGeometry } from './shape-features';

export interface ShpRecord {
  shapeType: number;
  boundingBox: BoundingBox;
  content: Uint8Array;
}

const SHP_VERSION = 1000;

function writeDoubles(view: DataView, offset: number, values: readonly number[]): void {
  values.forEach((value, index) => view.setFloat64(offset + 8 * index, value, true));
}

function encodePoint(position: Position): ShpRecord {
  const content = new Uint8Array(4 + SHP_POSITION_BYTES);
  const view = createDataView(content);
  view.setInt32(0, SHP_TYPES.point, true);
  writeDoubles(view, 4, position);
  return { shapeType: SHP_TYPES.point, boundingBox: computeBoundingBox([position]), content };
}

function encodePaths(shapeType: number, paths: Position[][]): ShpRecord {
  const positions = paths.flat();
  const boundingBox = computeBoundingBox(positions);
  const positionsOffset = SHP_PATH_OFFSETS.partIndexes + 4 * paths.length;
  const content = new Uint8Array(positionsOffset + SHP_POSITION_BYTES * positions.length);
  const view = createDataView(content);
  view.setInt32(0, shapeType, true);
  writeDoubles(view, SHP_PATH_OFFSETS.box, boundingBox);
  view.setInt32(SHP_PATH_OFFSETS.partCount, paths.length, true);
  view.setInt32(SHP_PATH_OFFSETS.pointCount, positions.length, true);
  let startIndex = 0;
  paths.forEach((path, pathIndex) => {
    view.setInt32(SHP_PATH_OFFSETS.partIndexes + 4 * pathIndex, startIndex, true);
    startIndex += path.length;
  });
  positions.forEach((position, index) =>
    writeDoubles(view, positionsOffset + SHP_POSITION_BYTES * index, position),
  );
  return { shapeType, boundingBox, content };
}

export function encodeShpRecord({ type, coordinates }: FeatureGeometry): ShpRecord {
  if (type === 'Point') {
    return encodePoint(coordinates);
  }
  if (type === 'LineString') {
    return encodePaths(SHP_TYPES.line, [coordinates]);
  }
  const rings = type === 'Polygon' ? coordinates : coordinates.flat();
  // A Shapefile winds its rings the other way than RFC 7946.
  return encodePaths(
    SHP_TYPES.polygon,
    rings.map((ring) => [...ring].reverse()),
  );
}

/** A .shp or .shx file that has only its header filled in. */
function createFile(records: readonly ShpRecord[], contentBytes: number): Uint8Array {
  const recordHeaderBytes = SHP_RECORD_HEADER_BYTES * records.length;
  const bytes = new Uint8Array(SHP_HEADER_BYTES + recordHeaderBytes + contentBytes);
  const view = createDataView(bytes);
  view.setInt32(0, SHP_FILE_CODE);
  view.setInt32(SHP_HEADER_OFFSETS.fileLength, bytes.length / SHP_WORD_BYTES);
  view.setInt32(SHP_HEADER_OFFSETS.version, SHP_VERSION, true);
  view.setInt32(SHP_HEADER_OFFSETS.shapeType, records[0].shapeType, true);
  const boundingBox = mergeBoundingBoxes(records.map((record) => record.boundingBox));
  writeDoubles(view, SHP_HEADER_OFFSETS.box, boundingBox);
  return bytes;
}

/** The main file and its index. `records` must have one shape type and not be empty. */
export function encodeShp(records: readonly ShpRecord[]): { shp: Uint8Array; shx: Uint8Array } {
  const contentBytes = records.reduce((sum, { content }) => sum + content.length, 0);
  const shp = createFile(records, contentBytes);
  const shx = createFile(records, 0);
  const [shpView, shxView] = [shp, shx].map(createDataView);
  let offset = SHP_HEADER_BYTES;
  records.forEach(({ content }, index) => {
    const indexOffset = SHP_HEADER_BYTES + SHP_RECORD_HEADER_BYTES * index;
    shxView.setInt32(indexOffset, offset / SHP_WORD_BYTES);
    shxView.setInt32(indexOffset + 4, content.length / SHP_WORD_BYTES);
    shpView.setInt32(offset, index + 1);
    shpView.setInt32(offset + 4, content.length / SHP_WORD_BYTES);
    shp.set(content, offset + SHP_RECORD_HEADER_BYTES);
    offset += SHP_RECORD_HEADER_BYTES + content.length;
  });
  return { shp, shx };
}
