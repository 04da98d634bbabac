import { MIN_CLOSED_POINT_COUNT } from '../drawing/measure-drawing';
import { AppError } from '../errors/app-error';
import type { Grid } from '../geodesy/grids';
import { normalizeHeading } from './header-roles';
import type { ImportedPoint, ImportedShape } from './imported-shape';
import { getCellText } from './point-cells';
import { EXPORT_HEADINGS, isExportTable } from './point-table';

export interface PointRow {
  cells: string[];
  point: ImportedPoint & { name: string };
  grids: readonly Grid[];
}

/** The consecutive rows of one ring, line or point list of a Merestone CSV export. */
interface ExportedRing {
  name: string;
  ringNumber: string;
  ringType: string;
  rows: PointRow[];
}

function createPointListShape(name: string, rows: PointRow[]): ImportedShape {
  const grids = rows[0].grids.filter((grid) => rows.every((row) => row.grids.includes(grid)));
  if (rows[0].grids.length > 0 && grids.length === 0) {
    throw new AppError('import-zones-mixed', 'no single grid contains every point of the list');
  }
  return { name, geometryType: 'points', points: rows.map(({ point }) => point), holes: [], grids };
}

function listExportedRings(headings: string[], rows: PointRow[]): ExportedRing[] {
  const words = headings.map(normalizeHeading);
  const columnIndexes = [...EXPORT_HEADINGS, 'parcel name'].map((heading) =>
    words.indexOf(heading),
  );
  const rings: ExportedRing[] = [];
  for (const row of rows) {
    const [parcelId, drawingName, cornerNumber, ringNumber, ringType, parcelName] =
      columnIndexes.map((index) => getCellText(row.cells, index));
    const name = parcelName || parcelId || drawingName;
    const ring = rings.at(-1);
    // Two drawings can have the same name, so corner 1 always starts a ring.
    if (ring?.name === name && ring.ringNumber === ringNumber && cornerNumber !== '1') {
      ring.rows.push(row);
    } else {
      rings.push({ name, ringNumber, ringType, rows: [row] });
    }
  }
  return rings;
}

/** A ring of which too few rows remain, after the file was edited, is a point list. */
function selectGeometryType({ ringType, rows }: ExportedRing): ImportedShape['geometryType'] {
  if (['exterior', 'hole'].includes(ringType) && rows.length >= MIN_CLOSED_POINT_COUNT) {
    return 'polygon';
  }
  return ringType === 'line' && rows.length > 1 ? 'line' : 'points';
}

/** One point list, or the outlines, lines and point lists of a Merestone CSV export. */
export function assembleShapes(headings: string[], rows: PointRow[]): ImportedShape[] {
  if (!isExportTable(headings)) {
    return [createPointListShape('', rows)];
  }

  const shapes: ImportedShape[] = [];
  for (const ring of listExportedRings(headings, rows)) {
    const shape = createPointListShape(ring.name, ring.rows);
    const geometryType = selectGeometryType(ring);
    const isHole = ring.ringType === 'hole' && geometryType === 'polygon';
    const previousShape = shapes.at(-1);
    if (isHole && previousShape?.name === ring.name && previousShape.geometryType === 'polygon') {
      previousShape.holes.push(shape.points);
    } else {
      shapes.push({ ...shape, geometryType });
    }
  }
  return shapes;
}
