import type { GridPoint, LatLon, MultiPolygon, Position, Ring } from './geometry-types';

export function toLonLatPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

export function toLatLon(position: Position): LatLon {
  return { lat: position[1], lon: position[0] };
}

export function toGridPosition({ easting, northing }: GridPoint): Position {
  return [easting, northing];
}

export function toGridPoint(position: Position): GridPoint {
  return { easting: position[0], northing: position[1] };
}

export function isFinitePosition(position: Position): boolean {
  return Number.isFinite(position[0] + position[1]);
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Appends the first vertex. */
export function closeRing(vertices: readonly Position[]): Ring {
  return vertices.concat([vertices[0]]);
}

/** The vertices of a closed or unclosed ring, without the closing one and consecutive repeats. */
export function listDistinctVertices(ring: readonly Position[]): Position[] {
  return ring.filter((vertex, index) => !isSamePosition(vertex, ring[index + 1] ?? ring[0]));
}

export function mapRings(geometry: MultiPolygon, mapRing: (ring: Ring) => Ring): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: geometry.coordinates.map((part) => part.map(mapRing)),
  };
}

/** Converts each vertex once: the closing position of a ring is the converted first one. */
export function convertVertices(
  geometry: MultiPolygon,
  convertVertex: (vertex: Position) => Position,
): MultiPolygon {
  return mapRings(geometry, (ring) => {
    const vertexCount = ring.length - 1;
    const convertedRing = new Array<Position>(ring.length);
    for (let index = 0; index < vertexCount; index++) {
      convertedRing[index] = convertVertex(ring[index]);
    }
    convertedRing[vertexCount] = convertedRing[0];
    return convertedRing;
  });
}

/** The closing position of each ring is not counted. */
export function countVertices(geometry: MultiPolygon): number {
  return geometry.coordinates.flat().reduce((count, ring) => count + ring.length - 1, 0);
}
