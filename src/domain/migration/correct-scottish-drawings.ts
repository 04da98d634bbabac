// A drawing does not record what it was snapped to. A copy of an uncorrected corner is recognised
// by its position: read as the service's degrees, it is on the corrected parcel, and as ETRS89 it
// is not. A corrected point fails that test, so none is moved twice.
import { createBoundaryLocator, type LocatePosition } from '../comparison/boundary-locator';
import { measureDrawing } from '../drawing/measure-drawing';
import { convertWithinGrid, type ReadGridFile } from '../geodesy/grid-converter';
import { computeBoundingBox, doBoundingBoxesIntersect } from '../geometry/bounding-box';
import type { BoundingBox, Position, Ring } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { closeRing, toLatLon, toLonLatPosition } from '../geometry/positions';
import type { Parcel } from '../parcel/parcel';
import {
  isScottishParcel,
  loadScottishConverter,
  type ScottishConverter,
} from '../parcel/scottish-correction';
import type { Drawing, DrawingPoint } from '../project/entities';
import type { ReportProgress } from '../shape/load-shapes';

/** The correction reproduces a corner to 1 mm. */
export const CORNER_TOLERANCE_M = 0.005;
/** The correction is not linear, so it bends a long side. */
const SIDE_TOLERANCE_M = 0.05;

/** A boundary at its registered position, in grid coordinates. */
interface Reference {
  boundingBox: BoundingBox;
  locatePosition: LocatePosition;
}

function createReference(polygons: Ring[][]): Reference {
  // Most parcels have no drawing near them, so the index is built on first use.
  let locator: LocatePosition | undefined;
  return {
    boundingBox: computeBoundingBox(polygons.flat(2)),
    locatePosition(position) {
      locator ??= createBoundaryLocator(polygons);
      return locator(position);
    },
  };
}

function listNearbyReferences(position: Position, references: Reference[]): Reference[] {
  const [x, y] = position;
  const searchBox: BoundingBox = [
    x - SIDE_TOLERANCE_M,
    y - SIDE_TOLERANCE_M,
    x + SIDE_TOLERANCE_M,
    y + SIDE_TOLERANCE_M,
  ];
  return references.filter(({ boundingBox }) => doBoundingBoxesIntersect(boundingBox, searchBox));
}

function isOnSide(position: Position | null, references: Reference[]): boolean {
  return (
    position !== null &&
    listNearbyReferences(position, references).some(
      ({ locatePosition }) => locatePosition(position).distance <= SIDE_TOLERANCE_M,
    )
  );
}

function findCorner(position: Position, references: Reference[]): Position | undefined {
  return listNearbyReferences(position, references)
    .map(({ locatePosition }) => locatePosition(position))
    .flatMap(({ ring, sideIndex }) => ring.slice(sideIndex, sideIndex + 2))
    .find((corner) => computePlanarDistance(corner, position) <= CORNER_TOLERANCE_M);
}

/** True when `projectPosition` puts every point of `drawing` on a side. */
function isOnSides(
  { points, holes }: Drawing,
  references: Reference[],
  projectPosition: (position: Position) => Position,
): boolean {
  return [points, ...holes].flat().every((point) =>
    isOnSide(
      convertWithinGrid(() => projectPosition(toLonLatPosition(point))),
      references,
    ),
  );
}

/** Leaves a drawing unchanged whose sides would cross afterwards. */
function movePoints(
  drawing: Drawing,
  converter: ScottishConverter,
  findGridPosition: (position: Position) => Position | undefined,
): Drawing {
  const rings = [drawing.points, ...drawing.holes];
  const movedRings = rings.map((ring) =>
    ring.map((point): DrawingPoint => {
      const gridPosition = findGridPosition(toLonLatPosition(point));
      return gridPosition
        ? { ...point, ...toLatLon(converter.unprojectPosition(gridPosition)) }
        : point;
    }),
  );
  const originalPoints = rings.flat();
  if (movedRings.flat().every((point, index) => point === originalPoints[index])) {
    return drawing;
  }
  const [points, ...holes] = movedRings;
  const { areaM2 } = measureDrawing({ ...drawing, points, holes }, converter);
  return areaM2 === null && drawing.areaM2 !== null
    ? drawing
    : { ...drawing, points, holes, areaM2 };
}

/** A part lies on the sides of what was split. It moves whole, which keeps its area, or not at all. */
function correctSplitPart(
  part: Drawing,
  references: Reference[],
  converter: ScottishConverter,
): Drawing {
  if (
    !isOnSides(part, references, converter.recoverPosition) ||
    isOnSides(part, references, converter.projectPosition)
  ) {
    return part;
  }
  return movePoints(part, converter, (position) => {
    const gridPosition = converter.recoverPosition(position);
    return findCorner(gridPosition, references) ?? gridPosition;
  });
}

function correctSnappedCorners(
  drawing: Drawing,
  references: Reference[],
  converter: ScottishConverter,
): Drawing {
  return movePoints(drawing, converter, (position) => {
    const corner = findCorner(converter.recoverPosition(position), references);
    const isCorrect = corner && findCorner(converter.projectPosition(position), references);
    return isCorrect ? undefined : corner;
  });
}

/** The corners of the other kinds were measured on the ground, or come from a file. */
export function canCopyParcelCorners({ kind }: Pick<Drawing, 'kind'>): boolean {
  return kind === 'measure' || kind === 'split';
}

/**
 * Moves what `drawings` copied from the uncorrected form of `snapshots`, which must be corrected.
 * `drawings` are in creation order, so that a part is corrected before what was copied from it.
 * A drawing that needs no correction is returned as the same object.
 */
export async function correctScottishDrawings(
  drawings: Drawing[],
  snapshots: Parcel[],
  readGridFile: ReadGridFile,
  reportProgress?: ReportProgress,
): Promise<Drawing[]> {
  const references = snapshots
    .filter(isScottishParcel)
    .flatMap(({ nationalGeometry }) =>
      nationalGeometry ? createReference(nationalGeometry.coordinates) : [],
    );
  if (references.length === 0) {
    return drawings;
  }
  const converter = await loadScottishConverter(readGridFile);
  const correctedDrawings = [...drawings];
  for (const [index, drawing] of drawings.entries()) {
    if (!canCopyParcelCorners(drawing)) {
      continue;
    }
    await reportProgress?.(index / drawings.length);
    const correctDrawing = drawing.kind === 'split' ? correctSplitPart : correctSnappedCorners;
    const corrected = correctDrawing(drawing, references, converter);
    if (corrected.closed && isOnSides(corrected, references, converter.projectPosition)) {
      const gridRings = [corrected.points, ...corrected.holes].map((ring) =>
        closeRing(ring.map(toLonLatPosition).map(converter.projectPosition)),
      );
      references.push(createReference([gridRings]));
    }
    correctedDrawings[index] = corrected;
  }
  return correctedDrawings;
}
