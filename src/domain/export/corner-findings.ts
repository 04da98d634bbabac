import {
  convertWithinGrid,
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import type { GridPoint, LatLon } from '../geometry/geometry-types';
import { createLocalConverter } from '../geometry/local-converter';
import { summarizeInspection, type InspectionEntry } from '../navigation/boundary-inspection';
import type { CornerRecord } from '../project/entities';
import type { Shape } from '../shape/shape';

/** A position in degrees and, where the shape has one, in its grid. */
export interface Location extends LatLon {
  gridPoint: GridPoint | null;
}

export interface CornerFinding extends InspectionEntry {
  /** The measured position, or else the corner's. */
  location: Location;
  /** The offsets are from the corner, along the grid's axes, or true east and north without one. */
  measurement: (Location & { accuracyM: number; offsetEastM: number; offsetNorthM: number }) | null;
}

/** A shape with the newest record of each corner, followed by the records of former corners. */
export type ExportShape = Shape & { findings?: CornerFinding[] };

function locatePoint({ lat, lon }: LatLon, converter: GridConverter | null): Location {
  const gridPoint = converter && convertWithinGrid(() => converter.convertToGrid({ lat, lon }));
  return { lat, lon, gridPoint };
}

function computeGridOffset(from: Location, to: Location): GridPoint {
  return from.gridPoint && to.gridPoint
    ? {
        easting: to.gridPoint.easting - from.gridPoint.easting,
        northing: to.gridPoint.northing - from.gridPoint.northing,
      }
    : createLocalConverter(from).convertToGrid(to);
}

function createFinding(entry: InspectionEntry, converter: GridConverter | null): CornerFinding {
  const { record, corner } = entry;
  const cornerLocation = corner ?? locatePoint(record.cornerPosition, converter);
  if (!record.measurement) {
    return { ...entry, location: cornerLocation, measurement: null };
  }
  const location = locatePoint(record.measurement, converter);
  const offset = computeGridOffset(cornerLocation, location);
  const measurement = {
    ...location,
    accuracyM: record.measurement.accuracyM,
    offsetEastM: offset.easting,
    offsetNorthM: offset.northing,
  };
  return { ...entry, location, measurement };
}

export function attachCornerFindings(
  shapes: readonly Shape[],
  cornerRecords: readonly CornerRecord[],
  readGridFile: ReadGridFile,
): Promise<ExportShape[]> {
  async function attachFindings(shape: Shape): Promise<ExportShape> {
    const { item, grid, boundary } = shape;
    const records = cornerRecords.filter((record) => record.itemId === item?.id);
    if (records.length === 0) {
      return shape;
    }
    const converter =
      grid && (await loadGridConverter(grid.countryCode, grid.epsgCode, readGridFile));
    const { entries } = summarizeInspection(boundary, records);
    return { ...shape, findings: entries.map((entry) => createFinding(entry, converter)) };
  }
  return Promise.all(shapes.map(attachFindings));
}
