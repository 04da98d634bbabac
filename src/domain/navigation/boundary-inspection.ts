import type { Boundary, Corner } from '../geometry/boundary';
import type { LatLon } from '../geometry/geometry-types';
import type { MeasuredPoint } from '../positioning/sensor-samples';
import type { CornerRecord } from '../project/entities';
import { computeHaversineDistanceM } from './corner-guidance';
import { findNearestCorner } from './corner-selection';

/** Covers a source that rounds its coordinates differently, but not a corner that it moved. */
const SAME_CORNER_TOLERANCE_M = 0.05;
/** Farther away, the user is writing the record up and the position says nothing about the marker. */
const MAX_MEASURED_OFFSET_M = 100;
const MARKED_STATUSES: readonly CornerRecord['status'][] = ['found', 'marker-set'];

export interface InspectionEntry {
  record: CornerRecord;
  /** Null when the outline has changed and no longer has a corner at `record.cornerPosition`. */
  corner: Corner | null;
}

export interface BoundaryInspection {
  /** The newest record of each corner in corner order, then the records of former corners. */
  entries: InspectionEntry[];
  /** The newest record by current corner number, which can differ from `record.cornerNumber`. */
  recordsByCorner: ReadonlyMap<number, CornerRecord>;
  /** The corners whose marker was found or has been set. */
  foundCount: number;
  /** The major corners, and the other corners that have a record. */
  totalCount: number;
  /** The major corners without a record, in corner order. */
  unvisitedCorners: Corner[];
}

/** A refreshed snapshot or an edited drawing can renumber corners, so records match by position. */
function isRecordAt(record: CornerRecord, position: LatLon): boolean {
  return computeHaversineDistanceM(position, record.cornerPosition) <= SAME_CORNER_TOLERANCE_M;
}

/** Null when the outline no longer has the corner. */
export function findRecordedCorner(
  corners: readonly Corner[],
  record: CornerRecord,
): Corner | null {
  const sameNumberCorner = corners.at(record.cornerNumber - 1);
  if (sameNumberCorner && isRecordAt(record, sameNumberCorner)) {
    return sameNumberCorner;
  }
  const nearestCorner = findNearestCorner(corners, record.cornerPosition);
  return isRecordAt(record, nearestCorner) ? nearestCorner : null;
}

/** The records of the corner at `position`, newest first. */
export function listCornerVisits(
  records: readonly CornerRecord[],
  position: LatLon,
): CornerRecord[] {
  return records
    .filter((record) => isRecordAt(record, position))
    .sort((first, second) => second.recordedAt - first.recordedAt);
}

/** `records` are those of the parcel or drawing that `boundary` describes. */
export function summarizeInspection(
  { corners }: Boundary,
  records: readonly CornerRecord[],
): BoundaryInspection {
  const recordsByCorner = new Map<number, CornerRecord>();
  const formerEntries: InspectionEntry[] = [];
  for (const record of [...records].sort((first, second) => first.recordedAt - second.recordedAt)) {
    const corner = findRecordedCorner(corners, record);
    if (corner) {
      recordsByCorner.set(corner.number, record);
    } else {
      formerEntries.push({ record, corner });
    }
  }

  const currentEntries = [...recordsByCorner]
    .map(([cornerNumber, record]) => ({ record, corner: corners[cornerNumber - 1] }))
    .sort((first, second) => first.corner.number - second.corner.number);
  const unvisitedCorners = corners.filter(
    (corner) => corner.isMajor && !recordsByCorner.has(corner.number),
  );
  return {
    entries: [...currentEntries, ...formerEntries],
    recordsByCorner,
    foundCount: currentEntries.filter(({ record }) => MARKED_STATUSES.includes(record.status))
      .length,
    totalCount: currentEntries.length + unvisitedCorners.length,
    unvisitedCorners,
  };
}

/** Null without a position, or when it is more than 100 m from `corner`. */
export function createCornerMeasurement(
  corner: Corner,
  position: MeasuredPoint | null,
): CornerRecord['measurement'] {
  if (!position) {
    return null;
  }
  const { lat, lon, accuracyM } = position;
  const offsetM = computeHaversineDistanceM(position, corner);
  return offsetM <= MAX_MEASURED_OFFSET_M ? { lat, lon, accuracyM, offsetM } : null;
}
