import type { ReadGridFile } from '../geodesy/grid-converter';
import { computeBoundary } from '../geometry/boundary';
import { computePointsBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { computeHaversineDistanceM } from '../navigation/corner-guidance';
import type { Parcel } from '../parcel/parcel';
import {
  correctScottishPoint,
  correctScottishSnapshot,
  isScottishParcel,
} from '../parcel/scottish-correction';
import type { CornerRecord, Drawing, ProjectContent } from '../project/entities';
import {
  canCopyParcelCorners,
  CORNER_TOLERANCE_M,
  correctScottishDrawings,
} from './correct-scottish-drawings';

const SCOTLAND_MIN_LAT = 54.6;

type CornerFields = Pick<CornerRecord, 'cornerNumber' | 'cornerPosition' | 'measurement'>;

/** Selects the parcels and drawings whose geometry is worth reading. */
export function mayBeScottish(
  { countryCode }: Pick<Parcel, 'countryCode'>,
  [, , , north]: BoundingBox,
): boolean {
  return countryCode === 'GB' && north >= SCOTLAND_MIN_LAT;
}

function findCornerIndex(corners: LatLon[], point: LatLon): number {
  return corners.findIndex(
    (corner) => computeHaversineDistanceM(corner, point) <= CORNER_TOLERANCE_M,
  );
}

/**
 * The corrected fields of a record that was made on the uncorrected form of `corners`, or else null.
 * Only such a record lands on a corner when it is shifted, so none is shifted twice.
 */
async function correctCornerFields(
  { cornerPosition, measurement }: CornerFields,
  corners: LatLon[],
  readGridFile: ReadGridFile,
): Promise<CornerFields | null> {
  const shiftedPosition = await correctScottishPoint(cornerPosition, readGridFile);
  const cornerIndex = findCornerIndex(corners, shiftedPosition);
  if (cornerIndex < 0 || findCornerIndex(corners, cornerPosition) >= 0) {
    return null;
  }
  const { lat, lon } = corners[cornerIndex];
  return {
    cornerNumber: cornerIndex + 1,
    cornerPosition: { lat, lon },
    measurement: measurement && {
      ...measurement,
      offsetM: computeHaversineDistanceM(measurement, { lat, lon }),
    },
  };
}

export async function correctScottishCorner(
  record: CornerFields,
  snapshot: Parcel,
  readGridFile: ReadGridFile,
): Promise<CornerFields | null> {
  return isScottishParcel(snapshot)
    ? correctCornerFields(record, computeBoundary(snapshot).corners, readGridFile)
    : null;
}

/** `drawing` is a result of `correctScottishDrawings`. */
export async function correctDrawingCorner(
  record: CornerFields,
  drawing: Drawing,
  readGridFile: ReadGridFile,
): Promise<CornerFields | null> {
  const { grid, points, holes } = drawing;
  const isCandidate =
    canCopyParcelCorners(drawing) && grid && mayBeScottish(grid, computePointsBoundingBox(points));
  return isCandidate ? correctCornerFields(record, [points, ...holes].flat(), readGridFile) : null;
}

/** For content of format 1 that is read but never rewritten, such as a public link's. */
export async function correctScottishContent<
  Content extends Pick<ProjectContent, 'parcels' | 'drawings' | 'cornerRecords'>,
>(content: Content, readGridFile: ReadGridFile): Promise<Content> {
  const parcels = await Promise.all(
    content.parcels.map(async (item) => ({
      ...item,
      snapshot: await correctScottishSnapshot(item.snapshot, readGridFile),
    })),
  );
  const snapshots = parcels.map(({ snapshot }) => snapshot);
  const drawings = await correctScottishDrawings(content.drawings, snapshots, readGridFile);
  const cornerRecords = await Promise.all(
    content.cornerRecords.map(async (record) => {
      const snapshot = parcels.find(({ id }) => id === record.itemId)?.snapshot;
      const drawing = drawings.find(({ id }) => id === record.itemId);
      return {
        ...record,
        ...(snapshot && (await correctScottishCorner(record, snapshot, readGridFile))),
        ...(drawing && (await correctDrawingCorner(record, drawing, readGridFile))),
      };
    }),
  );
  return { ...content, parcels, drawings, cornerRecords };
}
