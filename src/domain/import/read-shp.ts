import { AppError } from '../errors/app-error';
import { assertLimit } from '../errors/assert-limit';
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
import type { Position } from '../geometry/geometry-types';
import { nestRings } from './nest-rings';
import { createVertex, type CountVertices, type GeometryPart, type Vertex } from './source-layer';

const TYPE_BYTES = 4;
const HEIGHT_BYTES = 8;
const MULTI_PATCH_TYPE = 31;
const MULTI_POINT_OFFSETS = { pointCount: 36, positions: 40 };
/** The format's "no data" values are below the negative of this. */
const MAX_VALID_VALUE = 1e38;
const MAX_RECORD_COUNT = 100_000;

function assertWithin(view: DataView, endOffset: number): void {
  if (endOffset > view.byteLength) {
    const message = `endOffset=${endOffset} is beyond byteLength=${view.byteLength}`;
    throw new AppError('file-damaged', message);
  }
}

/** The content of each record of a .shp file. */
export function listShpRecords(bytes: Uint8Array): Uint8Array[] {
  const view = createDataView(bytes);
  assertWithin(view, SHP_HEADER_BYTES);
  if (view.getInt32(0) !== SHP_FILE_CODE) {
    throw new AppError('file-damaged', `.shp file does not start with fileCode=${SHP_FILE_CODE}`);
  }
  const fileBytes = view.getUint32(SHP_HEADER_OFFSETS.fileLength) * SHP_WORD_BYTES;
  const records: Uint8Array[] = [];
  let offset = SHP_HEADER_BYTES;
  while (offset < fileBytes) {
    const contentOffset = offset + SHP_RECORD_HEADER_BYTES;
    assertWithin(view, contentOffset);
    offset = contentOffset + view.getUint32(offset + 4) * SHP_WORD_BYTES;
    assertWithin(view, offset);
    records.push(bytes.subarray(contentOffset, offset));
    assertLimit('import-too-many-shapes', 'recordCount', records.length, MAX_RECORD_COUNT);
  }
  return records;
}

function splitPaths(view: DataView, vertices: Vertex[]): Vertex[][] {
  const startIndexes = Array.from(
    { length: view.getUint32(SHP_PATH_OFFSETS.partCount, true) },
    (_value, index) => view.getUint32(SHP_PATH_OFFSETS.partIndexes + 4 * index, true),
  );
  return startIndexes.map((startIndex, index) => {
    const endIndex = startIndexes[index + 1] ?? vertices.length;
    if (endIndex < startIndex) {
      throw new AppError('file-damaged', `startIndex=${startIndex} exceeds endIndex=${endIndex}`);
    }
    return vertices.slice(startIndex, endIndex);
  });
}

/** A null shape and a MultiPatch have no parts. */
export function readShpRecord(content: Uint8Array, countVertices: CountVertices): GeometryPart[] {
  const view = createDataView(content);
  const shapeType = content.length < TYPE_BYTES ? SHP_TYPES.null : view.getInt32(0, true);
  const planarType = shapeType === MULTI_PATCH_TYPE ? SHP_TYPES.null : shapeType % 10;
  const hasHeights = shapeType === planarType + 10;

  /** The heights follow the positions and, except for a single point, their own range. */
  function readVertices(offset: number, count: number): Vertex[] {
    const positionsEnd = offset + SHP_POSITION_BYTES * count;
    const heightsOffset = positionsEnd + (planarType === SHP_TYPES.point ? 0 : 2 * HEIGHT_BYTES);
    assertWithin(
      view,
      hasHeights && count > 0 ? heightsOffset + HEIGHT_BYTES * count : positionsEnd,
    );
    countVertices(count);
    return Array.from({ length: count }, (_value, index) => {
      const xOffset = offset + SHP_POSITION_BYTES * index;
      const position: Position = [
        view.getFloat64(xOffset, true),
        view.getFloat64(xOffset + 8, true),
      ];
      const heightM = hasHeights ? view.getFloat64(heightsOffset + HEIGHT_BYTES * index, true) : 0;
      return createVertex(position, Math.abs(heightM) < MAX_VALID_VALUE ? heightM : 0);
    });
  }

  if (planarType === SHP_TYPES.point) {
    // An empty point has NaN or "no data" coordinates.
    const vertices = readVertices(TYPE_BYTES, 1).filter(
      ({ position }) => Math.abs(position[0]) < MAX_VALID_VALUE,
    );
    return [{ geometryType: 'points', rings: [vertices] }];
  }
  if (planarType === SHP_TYPES.multiPoint) {
    assertWithin(view, MULTI_POINT_OFFSETS.positions);
    const pointCount = view.getUint32(MULTI_POINT_OFFSETS.pointCount, true);
    const vertices = readVertices(MULTI_POINT_OFFSETS.positions, pointCount);
    return [{ geometryType: 'points', rings: [vertices] }];
  }
  if (planarType === SHP_TYPES.line || planarType === SHP_TYPES.polygon) {
    assertWithin(view, SHP_PATH_OFFSETS.partIndexes);
    const partCount = view.getUint32(SHP_PATH_OFFSETS.partCount, true);
    const pointCount = view.getUint32(SHP_PATH_OFFSETS.pointCount, true);
    const vertices = readVertices(SHP_PATH_OFFSETS.partIndexes + 4 * partCount, pointCount);
    assertLimit('import-too-many-shapes', 'partCount', partCount, MAX_RECORD_COUNT);
    const paths = splitPaths(view, vertices);
    return planarType === SHP_TYPES.polygon
      ? nestRings(paths)
      : paths.map((path) => ({ geometryType: 'line', rings: [path] }));
  }
  return [];
}
