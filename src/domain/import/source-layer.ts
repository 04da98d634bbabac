import { MIN_CLOSED_POINT_COUNT } from '../drawing/measure-drawing';
import { assertLimit } from '../errors/assert-limit';
import type { Position } from '../geometry/geometry-types';
import { isSamePosition } from '../geometry/positions';
import type { FileCrs } from './file-crs';
import type { ImportedShape, PointDetails } from './imported-shape';

// What every reader of a GIS or CAD format returns. It does not depend on the user's choices.

export interface Vertex {
  /** Longitude or easting first. */
  position: Position;
  details?: PointDetails;
}

export interface GeometryPart {
  geometryType: ImportedShape['geometryType'];
  /** Only a polygon has more than one: its exterior ring and its holes. */
  rings: Vertex[][];
}

export interface SourceFeature {
  attributes: Partial<Record<string, string>>;
  /** Not empty, and a polygon's rings do not repeat their first vertex. */
  parts: GeometryPart[];
  /** The parts and holes that had too few vertices, or 1 if there was no part at all. */
  skippedCount: number;
}

export interface SourceLayer {
  /** Empty in a format without layers. */
  name: string;
  /** Null when the file declares none. */
  crs: FileCrs | null;
  features: SourceFeature[];
}

const MIN_VERTEX_COUNTS = { points: 1, line: 2, polygon: MIN_CLOSED_POINT_COUNT };
/** Bounds the memory of a file of which the user imports only some layers. */
const MAX_LAYERED_VERTEX_COUNT = 500_000;

/** Formats write a height of 0 where there is none. */
export function createVertex(position: Position, heightM?: number): Vertex {
  return heightM && Number.isFinite(heightM) ? { position, details: { heightM } } : { position };
}

export function createVertices(positions: readonly Position[]): Vertex[] {
  return positions.map((position) => ({ position }));
}

function listDistinctRingVertices(ring: Vertex[]): Vertex[] {
  return ring.filter(
    ({ position }, index) => !isSamePosition(position, ring[(index + 1) % ring.length].position),
  );
}

export function createFeature(
  attributes: SourceFeature['attributes'],
  writtenParts: readonly GeometryPart[],
): SourceFeature {
  const parts: GeometryPart[] = [];
  let skippedCount = writtenParts.length === 0 ? 1 : 0;
  for (const { geometryType, rings: writtenRings } of writtenParts) {
    const distinctRings =
      geometryType === 'polygon' ? writtenRings.map(listDistinctRingVertices) : writtenRings;
    const rings = distinctRings.filter((ring) => ring.length >= MIN_VERTEX_COUNTS[geometryType]);
    if (rings.length > 0 && rings[0] === distinctRings[0]) {
      parts.push({ geometryType, rings });
      skippedCount += distinctRings.length - rings.length;
    } else {
      skippedCount += 1;
    }
  }
  return { attributes, parts, skippedCount };
}

/** Null selects every layer. */
export function selectLayers(
  layers: readonly SourceLayer[],
  layerNames: readonly string[] | null,
): SourceLayer[] {
  const selectedNames = layerNames && new Set(layerNames);
  return layers.filter(({ name }) => selectedNames?.has(name) ?? true);
}

export function listLayerParts({ features }: Pick<SourceLayer, 'features'>): GeometryPart[] {
  return features.flatMap(({ parts }) => parts);
}

export function countPartVertices(parts: readonly GeometryPart[]): number {
  return parts.flatMap(({ rings }) => rings).reduce((count, ring) => count + ring.length, 0);
}

export type CountVertices = (vertexCount: number) => void;

/** The result adds to a running total, and throws `import-too-many-points` above `limit`. */
export function createVertexCounter(limit = MAX_LAYERED_VERTEX_COUNT): CountVertices {
  let totalCount = 0;
  return (vertexCount) => {
    totalCount += vertexCount;
    assertLimit('import-too-many-points', 'pointCount', totalCount, limit);
  };
}
