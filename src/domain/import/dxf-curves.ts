import { clamp } from '../clamp';
import type { Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { getNumber, getPosition, GROUP, type DxfRecord } from './dxf-records';
import { createVertex, createVertices, type CountVertices, type Vertex } from './source-layer';

export const RADIANS_PER_DEGREE = Math.PI / 180;
/** The greatest distance between an arc and its chords. */
const MAX_CHORD_ERROR_M = 0.005;
const MIN_CHORD_ANGLE_RAD = 0.1 * RADIANS_PER_DEGREE;
/** Keeps the area of a circle within 0.05%. */
const MAX_CHORD_ANGLE_RAD = 3 * RADIANS_PER_DEGREE;
/** A small circle, which is a symbol, has chords of this length, but at least 16 of them. */
const MIN_CHORD_M = 0.1;
const MAX_SYMBOL_CHORD_ANGLE_RAD = Math.PI / 8;
/** The centre of a flatter arc is too far away to compute with. */
const MIN_BULGE = 1e-6;

interface Arc {
  center: Position;
  radius: number;
  startRad: number;
  /** Positive when counter-clockwise. */
  sweepRad: number;
}

function selectChordAngleRad(radius: number): number {
  const idealAngleRad = 2 * Math.acos(clamp(1 - MAX_CHORD_ERROR_M / radius, 0, 1));
  return Math.max(
    clamp(idealAngleRad, MIN_CHORD_ANGLE_RAD, MAX_CHORD_ANGLE_RAD),
    Math.min(MIN_CHORD_M / radius, MAX_SYMBOL_CHORD_ANGLE_RAD),
  );
}

/** Includes both ends. */
function listArcPositions(arc: Arc, countVertices: CountVertices): Position[] {
  const { center, radius, startRad, sweepRad } = arc;
  const chordCount = Math.max(1, Math.ceil(Math.abs(sweepRad) / selectChordAngleRad(radius)));
  countVertices(chordCount);
  return Array.from({ length: chordCount + 1 }, (_value, index) => {
    const angleRad = startRad + (sweepRad * index) / chordCount;
    return [center[0] + radius * Math.cos(angleRad), center[1] + radius * Math.sin(angleRad)];
  });
}

/**
 * Reads an ARC, a CIRCLE or an arc edge of a HATCH. A clockwise edge also measures its angles
 * clockwise.
 */
export function readArc(
  record: DxfRecord,
  countVertices: CountVertices,
  isClockwise = false,
): Position[] {
  const startDeg = getNumber(record, GROUP.angle);
  const differenceDeg = (getNumber(record, GROUP.endAngle) - startDeg) % 360;
  const sweepDeg = differenceDeg > 0 ? differenceDeg : differenceDeg + 360;
  const unitRad = isClockwise ? -RADIANS_PER_DEGREE : RADIANS_PER_DEGREE;
  const arc = {
    center: getPosition(record),
    radius: getNumber(record, GROUP.radius),
    startRad: startDeg * unitRad,
    sweepRad: sweepDeg * unitRad,
  };
  return listArcPositions(arc, countVertices);
}

/** A bulge is the tangent of a quarter of the arc's sweep. */
function createBulgeArc(from: Position, to: Position, bulge: number): Arc {
  const offsetPerChord = (1 - bulge * bulge) / (4 * bulge);
  const center: Position = [
    (from[0] + to[0]) / 2 - offsetPerChord * (to[1] - from[1]),
    (from[1] + to[1]) / 2 + offsetPerChord * (to[0] - from[0]),
  ];
  return {
    center,
    radius: computePlanarDistance(center, from),
    startRad: Math.atan2(from[1] - center[1], from[0] - center[0]),
    sweepRad: 4 * Math.atan(bulge),
  };
}

/** Each of `vertices` has a position and may have the bulge of the side that follows it. */
export function readBulgedPath(
  vertices: readonly DxfRecord[],
  isClosed: boolean,
  countVertices: CountVertices,
  elevationM = 0,
): Vertex[] {
  const positions = vertices.map((vertex) => getPosition(vertex));
  return positions.flatMap((position, index) => {
    const nextPosition = positions[isClosed ? (index + 1) % positions.length : index + 1];
    const bulge = getNumber(vertices[index], GROUP.bulge);
    const vertex = createVertex(position, getNumber(vertices[index], GROUP.z, elevationM));
    if (!nextPosition || Math.abs(bulge) < MIN_BULGE) {
      return [vertex];
    }
    const arc = createBulgeArc(position, nextPosition, bulge);
    return [vertex, ...createVertices(listArcPositions(arc, countVertices).slice(1, -1))];
  });
}
