import type { Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import {
  getPosition,
  GROUP,
  splitRecord,
  type DxfBlock,
  type DxfDocument,
  type DxfRecord,
} from './dxf-records';

// Read as metres, a site plan in millimetres would be valid land, 1,000 times its size. $INSUNITS is
// often missing or left over from a template, so the size of the values decides.

const UNIT_CODES = { millimetres: 4, metres: 6 };
const MILLIMETRES_PER_METRE = 1000;
/** Most sides of a plan are longer than this in millimetres, and shorter in metres. */
const MIN_USUAL_SIDE_MM = 1500;
/** Unless the file says millimetres, one side must also be longer than any side in metres. */
const MIN_LONGEST_SIDE_MM = 5000;
/** No grid has such values in metres. */
const MIN_GRID_VALUE_MM = 40_000_000;
const PATH_TYPES = ['LINE', 'LWPOLYLINE', 'POLYLINE', 'HATCH'];
/** The group codes of coordinates, elevations and radii. */
const LENGTH_CODES = { first: GROUP.x, last: GROUP.radius };

/** Up to two. A POLYLINE and a HATCH start with a dummy position at the origin. */
function listFirstPositions(record: DxfRecord): Position[] {
  if (record.type === 'LINE') {
    return [getPosition(record), getPosition(record, GROUP.endX)];
  }
  return [...splitRecord(record, GROUP.x).slice(0, 3), ...record.children.slice(0, 2)]
    .map((vertex) => getPosition(vertex))
    .filter(([x, y]) => x !== 0 || y !== 0)
    .slice(0, PATH_TYPES.includes(record.type) ? 2 : 1);
}

function isTrueOfMost<Item>(items: readonly Item[], isTrue: (item: Item) => boolean): boolean {
  return items.filter(isTrue).length > items.length / 2;
}

function areMillimetres(samples: readonly Position[][], unitCode: number): boolean {
  const sideLengths = samples
    .filter((positions) => positions.length === 2)
    .map(([from, to]) => computePlanarDistance(from, to));
  const hasLongSides =
    isTrueOfMost(sideLengths, (length) => length > MIN_USUAL_SIDE_MM) &&
    (unitCode === UNIT_CODES.millimetres ||
      sideLengths.some((length) => length > MIN_LONGEST_SIDE_MM));
  return (
    hasLongSides ||
    isTrueOfMost(samples.flat(), (position) => Math.abs(position[0]) > MIN_GRID_VALUE_MM)
  );
}

/** A value that is not a number stays as it is, to be refused where it is used. */
function convertRecord(record: DxfRecord): DxfRecord {
  const values = record.values.map((value, index) => {
    const isLength =
      record.codes[index] >= LENGTH_CODES.first && record.codes[index] <= LENGTH_CODES.last;
    return isLength && Number(value) ? String(Number(value) / MILLIMETRES_PER_METRE) : value;
  });
  return { ...record, values, children: record.children.map(convertRecord) };
}

function convertBlock({ basePosition: [x, y], entities }: DxfBlock): DxfBlock {
  return {
    basePosition: [x / MILLIMETRES_PER_METRE, y / MILLIMETRES_PER_METRE],
    entities: entities.map(convertRecord),
  };
}

export function* convertToMetres(document: DxfDocument): Steps<DxfDocument> {
  const { unitCode, blocksByName, entities } = document;
  if (unitCode === UNIT_CODES.metres) {
    return document;
  }
  const samples = yield* scaleSteps(mapInSteps(entities, listFirstPositions), 0, 0.5);
  if (!areMillimetres(samples, unitCode)) {
    return document;
  }
  return {
    unitCode: UNIT_CODES.metres,
    blocksByName: new Map([...blocksByName].map(([name, block]) => [name, convertBlock(block)])),
    entities: yield* scaleSteps(mapInSteps(entities, convertRecord), 0.5, 1),
  };
}
