import { decodeDxfText } from '../formats/dxf-text';
import { computeBoundingBox } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import { hasUndecodedBytes } from './decode-text';
import { RADIANS_PER_DEGREE, readArc, readBulgedPath } from './dxf-curves';
import { readHatch } from './dxf-hatch';
import {
  getNumber,
  getPosition,
  getText,
  GROUP,
  splitRecord,
  type DxfBlock,
  type DxfRecord,
} from './dxf-records';
import {
  countPartVertices,
  createVertex,
  createVertexCounter,
  createVertices,
  type CountVertices,
  type GeometryPart,
  type Vertex,
} from './source-layer';

const POLYLINE_FLAGS = { closed: 1, mesh: 16 | 64 };
const SPLINE_FRAME_VERTEX_FLAG = 16;
/** A smaller block is the symbol of a point, such as a tree or a manhole. */
const MAX_SYMBOL_SIZE_M = 20;
const MAX_BLOCK_DEPTH = 16;
const MAX_TILT_ERROR = 1e-12;

function mapPartPositions(
  parts: readonly GeometryPart[],
  mapPosition: (position: Position) => Position,
): GeometryPart[] {
  return parts.map(({ geometryType, rings }) => ({
    geometryType,
    rings: rings.map((ring) =>
      ring.map(({ position, details }) => ({ position: mapPosition(position), details })),
    ),
  }));
}

function createPath(vertices: Vertex[], isClosed: boolean): GeometryPart[] {
  return [{ geometryType: isClosed ? 'polygon' : 'line', rings: [vertices] }];
}

function readLine(entity: DxfRecord): GeometryPart[] {
  const start = createVertex(getPosition(entity), getNumber(entity, GROUP.z));
  const end = createVertex(getPosition(entity, GROUP.endX), getNumber(entity, GROUP.endZ));
  return createPath([start, end], false);
}

function readPolyline(entity: DxfRecord, countVertices: CountVertices): GeometryPart[] {
  const flags = getNumber(entity, GROUP.flags);
  if (flags & POLYLINE_FLAGS.mesh) {
    return [];
  }
  const vertices =
    entity.type === 'LWPOLYLINE'
      ? splitRecord(entity, GROUP.x)
      : entity.children.filter(
          (vertex) => !(getNumber(vertex, GROUP.flags) & SPLINE_FRAME_VERTEX_FLAG),
        );
  const isClosed = Boolean(flags & POLYLINE_FLAGS.closed);
  const elevationM = getNumber(entity, GROUP.elevation);
  return createPath(readBulgedPath(vertices, isClosed, countVertices, elevationM), isClosed);
}

/** A survey point's first attribute is its number, and its block says what it marks. */
function readPoint(entity: DxfRecord): GeometryPart[] {
  const { position, details } = createVertex(getPosition(entity), getNumber(entity, GROUP.z));
  const name = entity.children.map((attribute) => getText(attribute, GROUP.text)).find(Boolean);
  const blockName = getText(entity, GROUP.name);
  const labels = {
    ...(name && { name: decodeDxfText(name) }),
    ...(blockName && !hasUndecodedBytes(blockName) && { code: decodeDxfText(blockName) }),
  };
  return [{ geometryType: 'points', rings: [[{ position, details: { ...details, ...labels } }]] }];
}

function measureSize(parts: readonly GeometryPart[]): number {
  const positions = parts.flatMap(({ rings }) => rings.flat()).map(({ position }) => position);
  // The base point counts, so geometry that is far from it is never a symbol.
  const [west, south, east, north] = computeBoundingBox([[0, 0], ...positions]);
  return Math.max(east - west, north - south);
}

function createInsertTransform(insert: DxfRecord): (position: Position) => Position {
  const [originX, originY] = getPosition(insert);
  const xScale = getNumber(insert, GROUP.xScale, 1);
  const yScale = getNumber(insert, GROUP.yScale, 1);
  const angleRad = getNumber(insert, GROUP.angle) * RADIANS_PER_DEGREE;
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return ([x, y]) => [
    originX + x * xScale * cosine - y * yScale * sine,
    originY + x * xScale * sine + y * yScale * cosine,
  ];
}

/** The result gives an entity's geometry in world coordinates; none for a text or a spline. */
export function createEntityReader(
  blocksByName: ReadonlyMap<string, DxfBlock>,
): (entity: DxfRecord) => GeometryPart[] {
  // Arcs and blocks are what can make more vertices than the file has lines.
  const countVertices = createVertexCounter();
  const contentsByBlockName = new Map<string, { parts: GeometryPart[]; size: number }>();

  /** The parts are relative to the block's base point. */
  function readBlock(name: string, depth: number): { parts: GeometryPart[]; size: number } {
    const block = blocksByName.get(name);
    let content = contentsByBlockName.get(name) ?? { parts: [], size: 0 };
    if (block && depth < MAX_BLOCK_DEPTH && !contentsByBlockName.has(name)) {
      // A block that inserts itself finds this empty content.
      contentsByBlockName.set(name, content);
      const [baseX, baseY] = block.basePosition;
      const parts = mapPartPositions(
        block.entities.flatMap((entity) => readEntity(entity, depth + 1)),
        ([x, y]) => [x - baseX, y - baseY],
      );
      content = { parts, size: measureSize(parts) };
      contentsByBlockName.set(name, content);
    }
    return content;
  }

  function readInsert(insert: DxfRecord, depth: number): GeometryPart[] {
    const { parts, size } = readBlock(getText(insert, GROUP.name), depth);
    if (size * Math.abs(getNumber(insert, GROUP.xScale, 1)) < MAX_SYMBOL_SIZE_M) {
      return readPoint(insert);
    }
    countVertices(parts.length + countPartVertices(parts));
    return mapPartPositions(parts, createInsertTransform(insert));
  }

  function readPlanarEntity(entity: DxfRecord, depth: number): GeometryPart[] {
    switch (entity.type) {
      case 'LWPOLYLINE':
      case 'POLYLINE':
        return readPolyline(entity, countVertices);
      case 'ARC':
        return createPath(createVertices(readArc(entity, countVertices)), false);
      case 'CIRCLE':
        return createPath(createVertices(readArc(entity, countVertices)).slice(1), true);
      case 'HATCH':
        return readHatch(entity, countVertices);
      case 'INSERT':
        return readInsert(entity, depth);
      default:
        return [];
    }
  }

  function readEntity(entity: DxfRecord, depth: number): GeometryPart[] {
    if (entity.type === 'POINT') {
      return readPoint(entity);
    }
    if (entity.type === 'LINE') {
      return readLine(entity);
    }
    // Other entities lie in their own plane, which faces down after mirroring, or can be tilted.
    const extrusionZ = getNumber(entity, GROUP.extrusionZ, 1);
    if (Math.abs(extrusionZ) < 1 - MAX_TILT_ERROR) {
      return [];
    }
    const parts = readPlanarEntity(entity, depth);
    return extrusionZ < 0 ? mapPartPositions(parts, ([x, y]) => [-x, y]) : parts;
  }

  return (entity) => readEntity(entity, 0);
}
