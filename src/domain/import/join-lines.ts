import type { Position } from '../geometry/geometry-types';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import type { GeometryPart, Vertex } from './source-layer';

/** The lines that end at one position. */
type Junction = Line[];

interface Line {
  vertices: Vertex[];
  start: Junction;
  end: Junction;
}

/** Ends that are within half of this of each other on both axes always meet. */
const CELL_SIZE_M = 0.002;

function createJunctionFinder(): (position: Position) => Junction {
  const junctionsByCell = new Map<number, Map<number, Junction>>();
  return (position) => {
    const x = position[0] / CELL_SIZE_M;
    const y = position[1] / CELL_SIZE_M;
    const findInColumn = (column: number): Junction | undefined => {
      const junctionsByRow = junctionsByCell.get(column);
      return junctionsByRow?.get(Math.floor(y)) ?? junctionsByRow?.get(Math.floor(y) + 1);
    };
    const junction = findInColumn(Math.floor(x)) ?? findInColumn(Math.floor(x) + 1) ?? [];
    const junctionsByRow = junctionsByCell.get(Math.round(x)) ?? new Map<number, Junction>();
    junctionsByCell.set(Math.round(x), junctionsByRow.set(Math.round(y), junction));
    return junction;
  };
}

/** Drawings often have a straight line twice, or one without a length. */
function isRedundant({ vertices, start, end }: Line): boolean {
  const [smaller, larger] = start.length <= end.length ? [start, end] : [end, start];
  const isSameSegment = (line: Line): boolean =>
    line.vertices.length === 2 && (line.start === larger || line.end === larger);
  return vertices.length === 2 && (start === end || smaller.some(isSameSegment));
}

/** Follows the unused lines from `start` up to a free end or a branch. The result omits `start`. */
function followLines(start: Junction, unusedLines: Set<Line>): Pick<Line, 'vertices' | 'end'> {
  const sections: Vertex[][] = [];
  let end = start;
  const findNextLine = (): Line | undefined =>
    end.length === 2 ? end.find((line) => unusedLines.has(line)) : undefined;
  for (let line = findNextLine(); line; line = findNextLine()) {
    const isForward = line.start === end;
    sections.push((isForward ? line.vertices : [...line.vertices].reverse()).slice(1));
    end = isForward ? line.end : line.start;
    unusedLines.delete(line);
  }
  return { vertices: sections.flat(), end };
}

function joinFrom(line: Line, unusedLines: Set<Line>): GeometryPart {
  unusedLines.delete(line);
  const after = followLines(line.end, unusedLines);
  const before = followLines(line.start, unusedLines);
  const vertices = before.vertices.reverse().concat(line.vertices, after.vertices);
  const isClosed = before.end === after.end && vertices.length > 3;
  return isClosed
    ? { geometryType: 'polygon', rings: [vertices.slice(0, -1)] }
    : { geometryType: 'line', rings: [vertices] };
}

/**
 * Joins paths in metres where exactly two of them end. A path that returns to its start becomes a
 * polygon. Every path must have a vertex.
 */
export function* joinLines(paths: readonly Vertex[][]): Steps<GeometryPart[]> {
  const findJunction = createJunctionFinder();
  const unusedLines = new Set<Line>();

  function addLine(vertices: Vertex[]): void {
    const start = findJunction(vertices[0].position);
    const end = findJunction(vertices[vertices.length - 1].position);
    const line = { vertices, start, end };
    if (!isRedundant(line)) {
      unusedLines.add(line);
      start.push(line);
      end.push(line);
    }
  }

  yield* scaleSteps(mapInSteps(paths, addLine), 0, 0.5);
  const joining = mapInSteps([...unusedLines], (line) =>
    unusedLines.has(line) ? [joinFrom(line, unusedLines)] : [],
  );
  return (yield* scaleSteps(joining, 0.5, 1)).flat();
}
